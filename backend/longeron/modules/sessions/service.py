"""Reads sessions. Writes are in starting.py, answering.py and refresher.py."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from longeron.core.errors import NotFoundError
from longeron.modules.content.catalog import Catalog
from longeron.modules.learner import service as learner
from longeron.modules.sessions import repository
from longeron.modules.sessions.models import StudySession
from longeron.modules.sessions.schemas import (
    ExamHistory,
    RecentSession,
    SessionAnswer,
    SessionDetail,
    SessionOverview,
    SessionSummary,
)
from longeron.modules.sessions.summary import build_result, build_summary
from longeron.modules.users.models import User

EXAM_PAGE_SIZE = 30
RECENT_SESSION_COUNT = 10


def get_session(user: User, session_id: UUID) -> StudySession:
    session = repository.find_session(session_id)
    if session is None or session.user_id != user.id:
        raise NotFoundError("session", session_id)
    return session


def list_open_sessions(user: User) -> Sequence[StudySession]:
    """Return at most one exam and one other session, latest first."""
    return repository.list_open_sessions(user.id)


def list_recent_sessions(user: User) -> list[RecentSession]:
    rows = repository.list_recent_sessions(user.id, RECENT_SESSION_COUNT)
    return [RecentSession.model_validate(row) for row in rows]


def load_detail(catalog: Catalog, session: StudySession) -> SessionDetail:
    answers = learner.list_session_answers(session.id) if session.answer_count else []
    return SessionDetail(
        **dict(SessionOverview.model_validate(session)),
        answers=[
            SessionAnswer(
                question_id=answer.question.id,
                chosen_index=answer.chosen_index,
                correct=answer.is_correct,
                at=answer.answered_at,
            )
            for answer in answers
        ],
        summary=build_summary(catalog, session, answers) if session.completed_at else None,
    )


def load_summary(catalog: Catalog, session: StudySession) -> SessionSummary:
    return build_summary(catalog, session, learner.list_session_answers(session.id))


def list_exam_results(user: User, catalog: Catalog, offset: int = 0) -> ExamHistory:
    """Return a page of completed diagnostics and practice tests, latest first."""
    sessions = repository.list_completed_exams(user.id, offset, EXAM_PAGE_SIZE + 1)
    return ExamHistory(
        items=[build_result(catalog, session) for session in sessions[:EXAM_PAGE_SIZE]],
        next_cursor=str(offset + EXAM_PAGE_SIZE) if len(sessions) > EXAM_PAGE_SIZE else None,
    )


def count_completed_sessions(user: User, starts_at: datetime, ends_at: datetime) -> int:
    """Count the sessions completed from `starts_at` to before `ends_at`, except refreshers."""
    return repository.count_completed_sessions(user.id, starts_at, ends_at)


def find_last_diagnostic_time(user: User) -> datetime | None:
    return repository.find_last_diagnostic_time(user.id)
