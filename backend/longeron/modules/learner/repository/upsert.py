from collections.abc import Iterable, Mapping
from functools import cache
from uuid import UUID

from sqlalchemy import inspect
from sqlalchemy.dialects.postgresql import Insert, insert

from longeron.core.database import Base, db


def upsert_rows(model: type[Base], user_id: UUID, rows: Iterable[Mapping[str, object]]) -> None:
    """Insert the user's `rows`, replacing any row that has the same primary key."""
    parameters = [{**row, "user_id": user_id} for row in rows]
    db.session.connection().execute(_build_upsert(model), parameters)


@cache
def _build_upsert(model: type[Base]) -> Insert:
    mapper, statement = inspect(model), insert(model)
    return statement.on_conflict_do_update(
        index_elements=mapper.primary_key,
        set_={
            column.name: statement.excluded[column.name]
            for column in mapper.columns
            if not column.primary_key
        },
    )
