from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, delete, select

from longeron.core.areas import Area
from longeron.core.database import db, fetch_rows, try_insert_row
from longeron.modules.users.models import ExamDate, User

# key_share=True renders FOR NO KEY UPDATE, which does not block foreign key checks.
_LOCK_USER = select(User).with_for_update(key_share=True).execution_options(populate_existing=True)
_LOCK_USER_BY_ID = _LOCK_USER.filter_by(id=bindparam("user_id"))
_SELECT_EXAM_DATES = (
    select(ExamDate.area, ExamDate.date)
    .filter_by(user_id=bindparam("user_id"))
    .order_by(ExamDate.date, ExamDate.area)
)


def find_user(user_id: UUID) -> User | None:
    return db.session.get(User, user_id)


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def insert_user(user: User) -> bool:
    """Return False when `user.email` is already registered."""
    return try_insert_row(user)


def delete_user(user_id: UUID) -> None:
    db.session.execute(delete(User).where(User.id == user_id))


def lock_user(user_id: UUID) -> User | None:
    """Lock the user and reload its attributes."""
    return db.session.scalar(_LOCK_USER_BY_ID, {"user_id": user_id})


def lock_user_by_email(email: str) -> User | None:
    return db.session.scalar(_LOCK_USER.filter_by(email=email))


def get_exam_dates(user_id: UUID) -> dict[Area, date]:
    return {row.area: row.date for row in fetch_rows(_SELECT_EXAM_DATES, user_id=user_id)}


def save_exam_date(user_id: UUID, area: Area, exam_date: date) -> None:
    db.session.merge(ExamDate(user_id=user_id, area=area, date=exam_date))


def delete_exam_date(user_id: UUID, area: Area) -> None:
    db.session.execute(delete(ExamDate).where(ExamDate.user_id == user_id, ExamDate.area == area))
