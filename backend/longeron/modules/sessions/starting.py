"""Starts sessions: idempotency, quota and abandoning the previous session."""

from datetime import datetime

from longeron.core.errors import ConflictError, InvalidInputError, NotFoundError
from longeron.modules.content.catalog import Catalog
from longeron.modules.quotas import service as quotas
from longeron.modules.quotas.limits import Quota
from longeron.modules.quotas.periods import get_month_period, get_week_period
from longeron.modules.sessions import offline, refresher, repository
from longeron.modules.sessions.models import SessionKind, SessionStatus, StudySession
from longeron.modules.sessions.planning import plan_session
from longeron.modules.sessions.requests import SessionStartRequest, clamp_client_time
from longeron.modules.users import service as users
from longeron.modules.users.models import User


def start_session(
    user: User, catalog: Catalog, request: SessionStartRequest, now: datetime
) -> StudySession:
    """Start a session, or return the one that an earlier request with `request.id` started."""
    users.lock_user(user)
    refresher.record_activity(user, now)
    session = repository.find_session(request.id)
    if session is None:
        return _create_session(user, catalog, request, now)
    if session.user_id != user.id:
        raise NotFoundError("session", request.id)
    if _is_offline_retry(session, request):
        plan = offline.plan_offline_session(user, catalog, request, session.started_at)
        session.question_ids = plan.question_ids
    return session


def _is_offline_retry(session: StudySession, request: SessionStartRequest) -> bool:
    """Return whether the phone lost the first reply and then chose the questions itself."""
    return (
        request.question_ids is not None
        and request.kind is session.kind
        and session.answer_count == 0
        and session.status is not SessionStatus.COMPLETED
    )


def _create_session(
    user: User, catalog: Catalog, request: SessionStartRequest, now: datetime
) -> StudySession:
    _validate_subtopics(catalog, request)
    if request.question_ids is None:
        started_at = quota_time = now
        plan = plan_session(user, catalog, request, now)
    else:
        started_at = clamp_client_time(request.started_at or now, now)
        quota_time = offline.get_quota_time(user, started_at, now)
        plan = offline.plan_offline_session(user, catalog, request, quota_time)
    counted_at = _consume_offer_or_quota(user, request, quota_time, now)

    session = StudySession(
        id=request.id,
        user_id=user.id,
        kind=request.kind,
        status=SessionStatus.ACTIVE,
        question_ids=plan.question_ids,
        is_shortened=len(plan.question_ids) < plan.requested_length,
        area=request.area if request.kind is SessionKind.PRACTICE_TEST else None,
        subtopic=request.subtopic if request.kind is SessionKind.DRILL else None,
        goal_id=request.goal_id,
        started_at=started_at,
        week_key=get_week_period(counted_at, user.timezone).key,
        month_key=get_month_period(counted_at, user.timezone).key,
    )
    _abandon_superseded_sessions(session)
    if not repository.insert_session(session):
        raise NotFoundError("session", request.id)
    return session


def _validate_subtopics(catalog: Catalog, request: SessionStartRequest) -> None:
    codes_by_field = {
        "subtopic": [request.subtopic] if request.subtopic else [],
        "subtopics": request.subtopics or [],
    }
    for field, codes in codes_by_field.items():
        if unknown_codes := [code for code in codes if code not in catalog.subtopics]:
            message = f"{field} must name an existing subtopic, got {unknown_codes[0]!r}"
            raise InvalidInputError("unknown_subtopic", message, field=field)


def _consume_offer_or_quota(
    user: User, request: SessionStartRequest, quota_time: datetime, now: datetime
) -> datetime:
    """Use the refresher offer or a quota. Return a time in the period that was charged."""
    if request.kind is SessionKind.REFRESHER:
        if repository.delete_pending_refresher(user.id):
            return quota_time
        # An offline refresher whose offer is gone uses a weekly session and keeps its answers.
        if request.question_ids is None:
            raise ConflictError("refresher_not_offered", "the user has no pending refresher offer")
    quota = Quota.DIAGNOSTIC if request.kind is SessionKind.DIAGNOSTIC else Quota.SESSION
    if quota_time < now and quotas.try_consume_quota(user, quota, quota_time):
        return quota_time
    quotas.consume_quota(user, quota, now)
    return now


def _abandon_superseded_sessions(session: StudySession) -> None:
    """Abandon the earlier of two open sessions, unless it is an exam and the later one is not."""
    for open_session in repository.list_open_sessions(session.user_id):
        earlier, later = sorted([open_session, session], key=lambda item: item.started_at)
        if later.is_exam or not earlier.is_exam:
            earlier.status = SessionStatus.ABANDONED
