from datetime import date
from uuid import UUID

from sqlalchemy import delete, select

from longeron.core.areas import Area
from longeron.core.database import db, try_insert_row
from longeron.modules.users.models import ExamDate, User


def find_user(user_id: UUID) -> User | None:
    return db.session.get(User, user_id)


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def insert_user(user: User) -> bool:
    """Return False when `user.email` is already registered."""
    return try_insert_row(user)


def delete_user(user_id: UUID) -> None:
    db.session.execute(delete(User).where(User.id == user_id))


def lock_user(**column_values: object) -> User | None:
    """Lock the matching user and reload its attributes."""
    # key_share=True renders FOR NO KEY UPDATE, which does not block foreign key checks.
    statement = select(User).filter_by(**column_values).with_for_update(key_share=True)
    return db.session.scalar(statement.execution_options(populate_existing=True))


def get_exam_dates(user_id: UUID) -> dict[Area, date]:
    rows = db.session.execute(
        select(ExamDate.area, ExamDate.date)
        .where(ExamDate.user_id == user_id)
        .order_by(ExamDate.date, ExamDate.area)
    )
    return {row.area: row.date for row in rows}


def save_exam_date(user_id: UUID, area: Area, exam_date: date) -> None:
    db.session.merge(ExamDate(user_id=user_id, area=area, date=exam_date))


def delete_exam_date(user_id: UUID, area: Area) -> None:
    db.session.execute(delete(ExamDate).where(ExamDate.user_id == user_id, ExamDate.area == area))
