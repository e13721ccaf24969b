from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Row, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from longeron.core.database import db, try_insert_row
from longeron.modules.sessions.models import (
    EXAM_KINDS,
    PendingRefresher,
    SessionKind,
    SessionStatus,
    StudySession,
)

_SELECT_SESSION = select(StudySession).filter_by(id=bindparam("session_id"))
_SELECT_OPEN_SESSIONS = (
    select(StudySession)
    .filter_by(user_id=bindparam("user_id"), status=SessionStatus.ACTIVE)
    .order_by(StudySession.started_at.desc())
)
_SELECT_RECENT_SESSIONS = (
    select(StudySession.id, StudySession.status, StudySession.answer_count)
    .filter_by(user_id=bindparam("user_id"))
    .order_by(StudySession.started_at.desc())
    .limit(bindparam("limit"))
)
_SELECT_COMPLETED_EXAMS = (
    select(StudySession)
    .filter_by(user_id=bindparam("user_id"))
    .where(StudySession.kind.in_(EXAM_KINDS), StudySession.completed_at.is_not(None))
    .order_by(StudySession.completed_at.desc(), StudySession.id)
    .offset(bindparam("offset"))
    .limit(bindparam("limit"))
)
_COUNT_COMPLETED_SESSIONS = select(func.count()).where(
    StudySession.user_id == bindparam("user_id"),
    StudySession.status == SessionStatus.COMPLETED,
    StudySession.kind != SessionKind.REFRESHER,
    StudySession.completed_at >= bindparam("starts_at"),
    StudySession.completed_at < bindparam("ends_at"),
)
_SELECT_LAST_DIAGNOSTIC_TIME = select(func.max(StudySession.completed_at)).where(
    StudySession.user_id == bindparam("user_id"), StudySession.kind == SessionKind.DIAGNOSTIC
)


def find_session(session_id: UUID) -> StudySession | None:
    return db.session.scalar(_SELECT_SESSION, {"session_id": session_id})


def insert_session(session: StudySession) -> bool:
    """Return False when `session.id` is taken."""
    return try_insert_row(session)


def list_open_sessions(user_id: UUID) -> Sequence[StudySession]:
    return db.session.scalars(_SELECT_OPEN_SESSIONS, {"user_id": user_id}).all()


def list_recent_sessions(user_id: UUID, limit: int) -> Sequence[Row[UUID, SessionStatus, int]]:
    return db.session.execute(_SELECT_RECENT_SESSIONS, {"user_id": user_id, "limit": limit}).all()


def list_completed_exams(user_id: UUID, offset: int, limit: int) -> Sequence[StudySession]:
    parameters = {"user_id": user_id, "offset": offset, "limit": limit}
    return db.session.scalars(_SELECT_COMPLETED_EXAMS, parameters).all()


def count_completed_sessions(user_id: UUID, starts_at: datetime, ends_at: datetime) -> int:
    parameters = {"user_id": user_id, "starts_at": starts_at, "ends_at": ends_at}
    return db.session.execute(_COUNT_COMPLETED_SESSIONS, parameters).scalar_one()


def find_last_diagnostic_time(user_id: UUID) -> datetime | None:
    return db.session.scalar(_SELECT_LAST_DIAGNOSTIC_TIME, {"user_id": user_id})


def find_pending_refresher(user_id: UUID) -> PendingRefresher | None:
    return db.session.get(PendingRefresher, user_id)


def save_pending_refresher(user_id: UUID, away_day_count: int) -> None:
    db.session.execute(
        insert(PendingRefresher)
        .values(user_id=user_id, away_day_count=away_day_count)
        .on_conflict_do_update(index_elements=["user_id"], set_={"away_day_count": away_day_count})
    )


def delete_pending_refresher(user_id: UUID) -> bool:
    """Return whether the user had one."""
    statement = delete(PendingRefresher).filter_by(user_id=user_id)
    return db.session.scalar(statement.returning(PendingRefresher.user_id)) is not None
