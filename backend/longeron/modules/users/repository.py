from datetime import date
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from longeron.core.areas import Area
from longeron.core.database import db
from longeron.modules.users.models import ExamDate, User


def find_user(user_id: UUID) -> User | None:
    return db.session.get(User, user_id)


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def insert_user(user: User) -> bool:
    """Return False when `user.email` is already registered."""
    try:
        with db.session.begin_nested():
            db.session.add(user)
    except IntegrityError:
        return False
    return True


def delete_user(user_id: UUID) -> None:
    db.session.execute(delete(User).where(User.id == user_id))


def lock_user(user_id: UUID) -> None:
    # key_share=True renders FOR NO KEY UPDATE, which does not block foreign key checks.
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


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
