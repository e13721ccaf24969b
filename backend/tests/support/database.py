"""Restores the test database after each test. Tests commit for real, so locks are exercised."""

from contextlib import contextmanager

from sqlalchemy import text

from longeron.core.database import commit_transaction, db
from longeron.modules.content.models import ContentRevision, ContentRow
from longeron.modules.content.repository import get_revision
from longeron.modules.retrieval.service import refresh_imported_index

CONTENT_TABLE_NAMES = [model.__tablename__ for model in ContentRow.__subclasses__()]


def save_content_snapshot(app):
    statements = [f"CREATE TABLE snapshot.{name} AS TABLE {name}" for name in CONTENT_TABLE_NAMES]
    with app.app_context():
        _commit_statements(["CREATE SCHEMA snapshot", *statements])


@contextmanager
def isolate_database(app):
    with app.app_context():
        initial_revision = get_revision()
    yield
    with app.app_context():
        _commit_statements(
            f"DELETE FROM {table.name}"
            for table in reversed(db.metadata.sorted_tables)
            if table.name not in (*CONTENT_TABLE_NAMES, ContentRevision.__tablename__)
        )
        if get_revision() != initial_revision:
            _restore_content_snapshot()
            refresh_imported_index()


def _restore_content_snapshot():
    """Write only the rows that differ, which is much faster than loading the content again."""
    upserts, deletes = [], []
    for table in db.metadata.sorted_tables:
        if table.name not in CONTENT_TABLE_NAMES:
            continue
        (key,) = table.primary_key.columns.keys()
        column_names = [column.name for column in table.columns if column.name != "revision"]
        columns = ", ".join(column_names)
        assignments = ", ".join(f"{name} = excluded.{name}" for name in column_names)
        upserts.append(
            f"INSERT INTO {table} ({columns})"
            f" SELECT {columns} FROM snapshot.{table} EXCEPT SELECT {columns} FROM {table}"
            f" ON CONFLICT ({key}) DO UPDATE SET {assignments}"
        )
        deletes.append(
            f"DELETE FROM {table} WHERE {key} NOT IN (SELECT {key} FROM snapshot.{table})"
        )
    _commit_statements(
        [
            *upserts,
            "ALTER TABLE questions DISABLE TRIGGER reject_delete",
            *reversed(deletes),
            "ALTER TABLE questions ENABLE TRIGGER reject_delete",
        ]
    )


def _commit_statements(statements):
    db.session.execute(text(";".join(statements)))
    commit_transaction()
