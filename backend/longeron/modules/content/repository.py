from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import ARRAY, Text, any_, delete, inspect, literal, select
from sqlalchemy.orm import selectinload

from longeron.core.database import db, fetch_rows
from longeron.modules.content.models import ContentRevision, ContentRow, Question, Source

RowT = TypeVar("RowT", bound=ContentRow)

_SELECT_REVISION = select(ContentRevision.revision)


def get_revision() -> int:
    return int(fetch_rows(_SELECT_REVISION)[0].revision)


def lock_content() -> None:
    """Block every other content change until the transaction ends."""
    db.session.execute(_SELECT_REVISION.with_for_update())


def list_rows(model: type[RowT]) -> Sequence[RowT]:
    return db.session.scalars(select(model).order_by(*inspect(model).primary_key)).all()


def list_questions_with_relations() -> Sequence[Question]:
    return db.session.scalars(
        select(Question)
        .options(selectinload(Question.source), selectinload(Question.figure))
        .order_by(Question.id.collate("C"))
    ).all()


def list_sources(id_prefixes: Sequence[str]) -> Sequence[Source]:
    starts_with = Source.id.bool_op("^@")
    prefix_array = literal(list(id_prefixes), ARRAY(Text))
    return db.session.scalars(select(Source).where(starts_with(any_(prefix_array)))).all()


def delete_uncited_sources(source_ids: Sequence[str]) -> int:
    """Keep the rows that a question cites. Return the number of deleted rows."""
    is_uncited = Source.id.not_in(select(Question.source_id))
    statement = delete(Source).where(Source.id.in_(source_ids), is_uncited)
    return len(db.session.scalars(statement.returning(Source.id)).all())


def save_rows(rows: Sequence[ContentRow]) -> None:
    db.session.add_all(rows)
    db.session.flush()
