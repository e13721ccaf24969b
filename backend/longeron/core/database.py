"""The SQLAlchemy session, the model base class and the transaction boundary."""

from collections.abc import Callable, Sequence
from datetime import datetime
from enum import StrEnum
from typing import Any

from flask import Response, current_app
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, Executable, MetaData, Row, Text, inspect, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.exc import IntegrityError, SQLAlchemyError
from sqlalchemy.orm import DeclarativeBase, registry

AnyRow = Row[*tuple[Any, ...]]

_AFTER_COMMIT_KEY = "after_commit_callbacks"


def create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Return a column type that stores the values of `enum_class` as text."""
    return Enum(
        enum_class,
        native_enum=False,
        length=40,
        values_callable=lambda members: [member.value for member in members],
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: create_enum_type(StrEnum),
        },
    )


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def ping_database() -> None:
    db.session.execute(select(1))


def fetch_rows(statement: Executable, **parameters: object) -> Sequence[AnyRow]:
    """Flush pending changes, then return plain rows, which load faster than ORM instances."""
    db.session.flush()
    return db.session.connection().execute(statement, parameters).all()


def build_upsert(model: type[Base]) -> Insert:
    """Return an INSERT that replaces any row with the same primary key."""
    mapper, statement = inspect(model), insert(model)
    return statement.on_conflict_do_update(
        index_elements=mapper.primary_key,
        set_={
            column.name: statement.excluded[column.name]
            for column in mapper.columns
            if not column.primary_key
        },
    )


def try_insert_row(row: Base) -> bool:
    """Return False when `row` violates a constraint. The transaction must then be rolled back."""
    db.session.add(row)
    try:
        db.session.flush()
    except IntegrityError:
        return False
    return True


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` until `commit_transaction`. A rollback discards it."""
    db.session.info.setdefault(_AFTER_COMMIT_KEY, []).append(callback)


def commit_transaction() -> None:
    db.session.commit()
    for callback in db.session.info.pop(_AFTER_COMMIT_KEY, []):
        callback()


def roll_back_transaction() -> None:
    db.session.rollback()
    db.session.info.pop(_AFTER_COMMIT_KEY, None)


def end_request_transaction(response: Response) -> Response:
    """Commit once per successful request, so that a refused request changes nothing."""
    try:
        if response.status_code < 400:
            commit_transaction()
        else:
            roll_back_transaction()
    except SQLAlchemyError as error:
        # Flask does not pass the error of an after-request function to the error handlers.
        return current_app.make_response(current_app.handle_user_exception(error))
    return response
