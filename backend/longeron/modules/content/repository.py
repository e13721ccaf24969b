from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import inspect, select
from sqlalchemy.orm import selectinload

from longeron.core.database import db
from longeron.modules.content.models import ContentRevision, ContentRow, Question

RowT = TypeVar("RowT", bound=ContentRow)


def get_revision() -> int:
    return db.session.execute(select(ContentRevision.revision)).scalar_one()


def lock_content() -> None:
    """Block every other content change until the transaction ends."""
    db.session.execute(select(ContentRevision.revision).with_for_update())


def list_rows(model: type[RowT]) -> Sequence[RowT]:
    return db.session.scalars(select(model).order_by(*inspect(model).primary_key)).all()


def list_questions_with_relations() -> Sequence[Question]:
    return db.session.scalars(
        select(Question)
        .options(selectinload(Question.source), selectinload(Question.figure))
        .order_by(Question.id.collate("C"))
    ).all()


def save_rows(rows: Sequence[ContentRow]) -> None:
    db.session.add_all(rows)
    db.session.flush()
