"""Restores the test database after each test. Tests commit for real, so locks are exercised."""

from contextlib import contextmanager
from functools import cache

from sqlalchemy import text

from longeron.core.database import commit_transaction, db
from longeron.core.paths import CONTENT_DIRECTORY
from longeron.modules.content.file_reader import read_content_files
from longeron.modules.content.loader import load_content
from longeron.modules.content.models import ContentRevision, ContentRow
from longeron.modules.content.repository import get_revision

CONTENT_TABLE_NAMES = [model.__tablename__ for model in ContentRow.__subclasses__()]


@cache
def read_shipped_content():
    return read_content_files(CONTENT_DIRECTORY)


@contextmanager
def isolate_database(app):
    with app.app_context():
        initial_revision = get_revision()
    yield
    with app.app_context():
        delete_statements = [
            f"DELETE FROM {table.name}"
            for table in reversed(db.metadata.sorted_tables)
            if table.name not in (*CONTENT_TABLE_NAMES, ContentRevision.__tablename__)
        ]
        db.session.execute(text(";".join(delete_statements)))
        if get_revision() != initial_revision:
            db.session.execute(text(f"TRUNCATE {', '.join(CONTENT_TABLE_NAMES)} CASCADE"))
            load_content(read_shipped_content())
        commit_transaction()
