import flask_migrate
import pytest
from flask import Flask
from sqlalchemy import inspect

from dev.database import create_database, drop_database
from longeron.core.database import db
from longeron.core.paths import MIGRATIONS_DIRECTORY


@pytest.fixture
def migrated_app(settings):
    """An application whose own database is at the latest revision. Its context is active."""
    url = settings.sqlalchemy_url.set(database=f"{settings.sqlalchemy_url.database}_migrations")
    app = Flask(__name__)
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    db.init_app(app)
    flask_migrate.Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    create_database(url)
    with app.app_context():
        flask_migrate.upgrade()
        yield app
    drop_database(url)


def check_schema(app):
    return app.test_cli_runner().invoke(args=["db", "check"])


def test_migrations_match_models(app):
    with app.app_context():
        result = check_schema(app)

    assert result.exit_code == 0, result.output


@pytest.mark.usefixtures("migrated_app")
def test_downgrade_drops_every_table():
    flask_migrate.downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_upgrade_after_downgrade_restores_the_schema(migrated_app):
    flask_migrate.downgrade(revision="base")
    flask_migrate.upgrade()

    assert check_schema(migrated_app).exit_code == 0
