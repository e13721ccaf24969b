from dataclasses import fields
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select, union_all

from longeron.core.areas import Area
from longeron.core.database import db
from longeron.modules.learner.answers import Checkpoint
from longeron.modules.learner.models import DailySnapshotRow
from longeron.modules.learner.repository.rating_columns import decode_last_sort_key, decode_rating
from longeron.modules.learner.repository.scores import MASTERIES_ADAPTER
from longeron.modules.learner.trend import TREND_DAY_COUNT, DailySnapshot

_SNAPSHOT_COLUMNS = [getattr(DailySnapshotRow, field.name) for field in fields(DailySnapshot)]
_SELECT_RECENT_SNAPSHOTS = union_all(
    *(
        select(*_SNAPSHOT_COLUMNS)
        .filter_by(user_id=bindparam("user_id"), area=area)
        .where(DailySnapshotRow.day < bindparam("today"))
        .order_by(DailySnapshotRow.day.desc())
        .limit(TREND_DAY_COUNT)
        for area in Area
    )
).order_by("day")


def list_recent_snapshots(user_id: UUID, today: date) -> list[DailySnapshot]:
    """Return each area's last TREND_DAY_COUNT snapshots before `today`, oldest first."""
    parameters = {"user_id": user_id, "today": today}
    rows = db.session.connection().execute(_SELECT_RECENT_SNAPSHOTS, parameters).all()
    return [DailySnapshot(*row) for row in rows]


def delete_snapshots_since(user_id: UUID, area: Area, since: datetime) -> None:
    db.session.execute(
        delete(DailySnapshotRow)
        .filter_by(user_id=user_id, area=area)
        .where(DailySnapshotRow.last_answered_at >= since)
    )


def find_latest_checkpoint(user_id: UUID, area: Area) -> Checkpoint | None:
    # After a change of time zone, `day` is not always in the order of the answers.
    statement = (
        select(DailySnapshotRow)
        .filter_by(user_id=user_id, area=area)
        .order_by(DailySnapshotRow.total_answer_count.desc())
        .limit(1)
    )
    row = db.session.connection().execute(statement).first()
    if row is None:
        return None
    masteries = MASTERIES_ADAPTER.validate_python(row.masteries)
    return Checkpoint(decode_rating(row), masteries, decode_last_sort_key(row))
