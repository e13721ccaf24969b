from uuid import UUID

from sqlalchemy import func, select

from longeron.core.database import db
from longeron.modules.exports.models import LogExport


def find_export(user_id: UUID, export_id: UUID) -> LogExport | None:
    return db.session.get(LogExport, {"user_id": user_id, "id": export_id})


def insert_export(export: LogExport) -> None:
    db.session.add(export)


def count_refunds(user_id: UUID, period_key: str) -> int:
    statement = select(func.count()).where(
        LogExport.user_id == user_id, LogExport.period_key == period_key, LogExport.is_refunded
    )
    return db.session.execute(statement).scalar_one()
