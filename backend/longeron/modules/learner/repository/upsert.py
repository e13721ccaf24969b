"""Writes an area's changes to four tables in one statement."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import CTE, JSON, Text, bindparam, cast, func, inspect, literal_column, select

from longeron.core.database import Base, build_upsert, db
from longeron.modules.learner.answers import Checkpoint
from longeron.modules.learner.history import QuestionHistory
from longeron.modules.learner.mastery import Mastery
from longeron.modules.learner.models import (
    DailySnapshotRow,
    MasteryRow,
    QuestionHistoryRow,
    RatingRow,
)
from longeron.modules.learner.repository.rating_columns import encode_rating
from longeron.modules.learner.trend import DailySnapshot

_ROWS_ADAPTER = TypeAdapter(list[dict[str, object]])


def _build_json_upsert(model: type[Base]) -> CTE:
    """Upsert the rows of a JSON array, whose parameter has the name of the table."""
    table_name, column_names = model.__tablename__, inspect(model).columns.keys()
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{table_name}"), cast(bindparam(table_name, type_=Text), JSON)
    ).table_valued(*column_names)
    return build_upsert(model).from_select(column_names, select(rows)).cte()


_UPSERT_AREA_CHANGES = select(1).add_cte(
    *map(_build_json_upsert, (MasteryRow, RatingRow, QuestionHistoryRow, DailySnapshotRow))
)


def save_area_changes(
    user_id: UUID,
    masteries: Mapping[str, Mastery],
    histories: Mapping[str, QuestionHistory],
    daily_results: Sequence[tuple[DailySnapshot, Checkpoint]],
) -> None:
    """The last item of `daily_results` holds the area's current rating."""
    last_snapshot, last_checkpoint = daily_results[-1]
    rows_by_model: dict[type[Base], list[dict[str, object]]] = {
        MasteryRow: [{"subtopic": key, **vars(item)} for key, item in masteries.items()],
        RatingRow: [{"area": last_snapshot.area, **encode_rating(last_checkpoint)}],
        QuestionHistoryRow: [
            {"question_id": key, **item._asdict()} for key, item in histories.items()
        ],
        DailySnapshotRow: [
            {**vars(snapshot), **encode_rating(checkpoint), "masteries": checkpoint.masteries}
            for snapshot, checkpoint in daily_results
        ],
    }
    parameters = {
        model.__tablename__: _serialize_rows(user_id, rows) for model, rows in rows_by_model.items()
    }
    db.session.connection().execute(_UPSERT_AREA_CHANGES, parameters).close()


def _serialize_rows(user_id: UUID, rows: Sequence[Mapping[str, object]]) -> str:
    return _ROWS_ADAPTER.dump_json([{**row, "user_id": user_id} for row in rows]).decode()
