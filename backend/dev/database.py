"""Creates and drops development, test and benchmark databases."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

import flask_migrate
import psycopg
from flask import Flask
from psycopg.sql import SQL, Identifier
from sqlalchemy import URL
from sqlalchemy.exc import DatabaseError

from longeron.core.database import commit_transaction
from longeron.core.paths import CONTENT_DIRECTORY
from longeron.core.settings import get_settings
from longeron.modules.content.commands import read_valid_content
from longeron.modules.content.loader import load_content
from longeron.modules.content.repository import get_revision

POLL_INTERVAL_SECONDS = 0.5


def prepare_database(app: Flask) -> None:
    """Create the database of `app` if it is absent, migrate it and load the content."""
    with app.app_context():
        create_database(get_settings().sqlalchemy_url)
        flask_migrate.upgrade()
        load_content(read_valid_content(CONTENT_DIRECTORY))
        commit_transaction()


def wait_for_database(app: Flask) -> None:
    """Block until another process has completed `prepare_database`."""
    while not _has_content(app):
        time.sleep(POLL_INTERVAL_SECONDS)


def _has_content(app: Flask) -> bool:
    try:
        with app.app_context():
            return get_revision() > 0
    except DatabaseError:
        return False


def create_database(url: URL) -> None:
    with _connect_to_server(url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone() is None:
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(str(url.database))))


def drop_database(url: URL) -> None:
    with _connect_to_server(url) as connection:
        statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(Identifier(str(url.database))))


@contextmanager
def _connect_to_server(url: URL) -> Iterator[psycopg.Connection]:
    server_url = url.set(drivername="postgresql", database="postgres")
    try:
        connection = psycopg.connect(
            server_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url.set(drivername='postgresql')} ({cause})."
            " Start it, or set DATABASE_URL."
        ) from None
    with connection:
        yield connection
