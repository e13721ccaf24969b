"""Prepares sessions for offline use, and checks those that were started offline."""

from datetime import datetime, timedelta

from longeron.core.errors import InvalidInputError
from longeron.modules.content.catalog import Catalog
from longeron.modules.content.service import get_catalog
from longeron.modules.learner.history import is_eligible
from longeron.modules.quotas import service as quotas
from longeron.modules.sessions import refresher
from longeron.modules.sessions.models import EXAM_KINDS, SessionKind
from longeron.modules.sessions.planning import SessionPlan, create_picker
from longeron.modules.sessions.requests import SessionStartRequest
from longeron.modules.sessions.schemas import OfflinePractice, PreparedSession, RecentCorrectAnswer
from longeron.modules.sessions.selection.practice import REFRESHER_LENGTH, select_refresher
from longeron.modules.sessions.selection.weak_areas import (
    STANDARD_SESSION_LENGTH,
    select_weak_area_session,
)
from longeron.modules.users import service as users
from longeron.modules.users.models import User

PREPARED_SESSION_COUNT = 3
MAX_BACKDATING = timedelta(days=14)


def prepare_offline_practice(user: User, now: datetime) -> OfflinePractice:
    users.lock_user(user)
    refresher.record_activity(user, now)
    picker = create_picker(user, get_catalog(), user.id.int, now)
    refresher_ids = select_refresher(picker) if refresher.find_offer(user) else []
    sessions = [select_weak_area_session(picker) for _ in range(PREPARED_SESSION_COUNT)]
    return OfflinePractice(
        weak_area_sessions=[PreparedSession(question_ids=ids) for ids in sessions if ids],
        refresher=PreparedSession(question_ids=refresher_ids) if refresher_ids else None,
        recent_correct_answers=[
            RecentCorrectAnswer(question_id=question_id, last_correct_at=history.last_correct_at)
            for question_id, history in picker.state.histories.items()
            if history.last_correct_at and not is_eligible(history.last_correct_at, now)
        ],
    )


def get_quota_time(user: User, started_at: datetime, now: datetime) -> datetime:
    """Return `started_at`, or `now` when it is over 14 days old or before sign-up."""
    is_plausible = started_at >= max(user.created_at, now - MAX_BACKDATING)
    return started_at if is_plausible else now


def plan_offline_session(
    user: User, catalog: Catalog, request: SessionStartRequest, quota_time: datetime
) -> SessionPlan:
    """Accept the phone's questions, including any that were unpublished since it cached them."""
    question_ids = request.question_ids or []
    length = len(question_ids)
    if request.started_at is None:
        raise InvalidInputError(
            "invalid_input", "questionIds requires startedAt", field="startedAt"
        )
    if request.kind in EXAM_KINDS:
        raise _build_question_ids_error(f"is not allowed for kind {request.kind}")
    if len(set(question_ids)) < length:
        raise _build_question_ids_error("must be distinct")
    if unknown_ids := [item for item in question_ids if item not in catalog.questions]:
        raise _build_question_ids_error(f"must be in the question bank, got {unknown_ids[0]!r}")
    if request.kind is SessionKind.REFRESHER and length > REFRESHER_LENGTH:
        raise _build_question_ids_error(
            f"of a refresher has at most {REFRESHER_LENGTH} items, got {length}"
        )
    if length > STANDARD_SESSION_LENGTH:
        quotas.require_premium(user, f"a session of {length} questions", quota_time)
    return SessionPlan(question_ids, length)


def _build_question_ids_error(problem: str) -> InvalidInputError:
    return InvalidInputError("invalid_input", f"questionIds {problem}", field="questionIds")
