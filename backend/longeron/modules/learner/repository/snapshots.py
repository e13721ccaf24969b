from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import delete, select, union_all

from longeron.core.areas import Area
from longeron.core.database import db
from longeron.modules.learner.models import DailySnapshotRow
from longeron.modules.learner.repository.upsert import upsert_rows
from longeron.modules.learner.trend import TREND_DAY_COUNT, DailySnapshot


def list_recent_snapshots(user_id: UUID, today: date) -> list[DailySnapshot]:
    """Return each area's last TREND_DAY_COUNT snapshots before `today`, oldest first."""
    area_statements = (
        select(DailySnapshotRow)
        .filter_by(user_id=user_id, area=area)
        .where(DailySnapshotRow.day < today)
        .order_by(DailySnapshotRow.day.desc())
        .limit(TREND_DAY_COUNT)
        for area in Area
    )
    rows = db.session.connection().execute(union_all(*area_statements).order_by("day")).all()
    return [
        DailySnapshot(row.area, row.day, row.readiness, row.forecast_score, row.total_answer_count)
        for row in rows
    ]


def save_snapshots(user_id: UUID, snapshots: Iterable[DailySnapshot]) -> None:
    upsert_rows(DailySnapshotRow, user_id, (vars(snapshot) for snapshot in snapshots))


def delete_snapshots(user_id: UUID, area: Area) -> None:
    db.session.execute(delete(DailySnapshotRow).filter_by(user_id=user_id, area=area))
