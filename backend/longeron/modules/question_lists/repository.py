from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from longeron.core.database import db
from longeron.modules.question_lists.models import QuestionBookmark, QuestionReport


def list_bookmarks(user_id: UUID) -> Sequence[QuestionBookmark]:
    statement = select(QuestionBookmark).filter_by(user_id=user_id)
    return db.session.scalars(statement.order_by(QuestionBookmark.saved_at.desc())).all()


def insert_bookmark(user_id: UUID, question_id: str, now: datetime) -> None:
    db.session.execute(
        insert(QuestionBookmark)
        .values(user_id=user_id, question_id=question_id, saved_at=now)
        .on_conflict_do_nothing()
    )


def delete_bookmark(user_id: UUID, question_id: str) -> None:
    db.session.execute(delete(QuestionBookmark).filter_by(user_id=user_id, question_id=question_id))


def find_report(user_id: UUID, report_id: UUID) -> QuestionReport | None:
    return db.session.get(QuestionReport, {"user_id": user_id, "id": report_id})


def count_open_reports(user_id: UUID) -> int:
    return db.session.execute(
        select(func.count()).where(
            QuestionReport.user_id == user_id, QuestionReport.resolved_at.is_(None)
        )
    ).scalar_one()


def insert_report(report: QuestionReport) -> None:
    db.session.add(report)
