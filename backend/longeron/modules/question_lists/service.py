"""Every write is idempotent, so the phone's write queue can retry it."""

from datetime import datetime

from longeron.core.errors import ConflictError, NotFoundError
from longeron.modules.content.service import get_catalog
from longeron.modules.learner import service as learner
from longeron.modules.question_lists import repository
from longeron.modules.question_lists.models import QuestionReport
from longeron.modules.question_lists.schemas import (
    MissedQuestion,
    QuestionReportRequest,
    SavedQuestion,
)
from longeron.modules.users import service as users
from longeron.modules.users.models import User

MAX_OPEN_REPORTS = 200


def list_missed_questions(user: User, now: datetime) -> list[MissedQuestion]:
    """Return the published questions whose latest answer was wrong, latest first."""
    questions = get_catalog().questions
    missed_questions = [
        MissedQuestion(
            question_id=question_id,
            miss_count=history.miss_count,
            last_missed_at=history.last_seen_at,
            is_due=history.is_due(now),
        )
        for question_id, history in learner.load_missed_histories(user).items()
        if questions[question_id].published
    ]
    return sorted(
        missed_questions, key=lambda item: (item.last_missed_at, item.question_id), reverse=True
    )


def list_saved_questions(user: User) -> list[SavedQuestion]:
    questions = get_catalog().questions
    return [
        SavedQuestion.model_validate(bookmark)
        for bookmark in repository.list_bookmarks(user.id)
        if questions[bookmark.question_id].published
    ]


def save_question(user: User, question_id: str, now: datetime) -> None:
    _require_question(question_id)
    repository.insert_bookmark(user.id, question_id, now)


def unsave_question(user: User, question_id: str) -> None:
    _require_question(question_id)
    repository.delete_bookmark(user.id, question_id)


def report_question(
    user: User, question_id: str, request: QuestionReportRequest, now: datetime
) -> None:
    _require_question(question_id)
    users.lock_user(user)
    if repository.find_report(user.id, request.id) is not None:
        return
    if repository.count_open_reports(user.id) >= MAX_OPEN_REPORTS:
        message = f"a user may have at most {MAX_OPEN_REPORTS} unresolved reports"
        raise ConflictError("too_many_open_reports", message)
    repository.insert_report(
        QuestionReport(
            id=request.id,
            user_id=user.id,
            question_id=question_id,
            reason=request.reason,
            comment=request.comment or None,
            created_at=now,
        )
    )


def _require_question(question_id: str) -> None:
    if question_id not in get_catalog().questions:
        raise NotFoundError("question", question_id)
