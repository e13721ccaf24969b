"""Shared fixtures. Each pytest process has its own PostgreSQL database with the real content."""

from datetime import datetime
from itertools import count
from uuid import uuid4

import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.app import load_development_settings
from dev.database import drop_database, prepare_database
from dev.mail_outbox import MailOutbox
from longeron.app import create_app
from longeron.core.database import db
from longeron.core.rate_limits import limiter
from longeron.core.settings import Settings
from longeron.dependencies import Dependencies
from longeron.modules.content.service import get_catalog
from longeron.modules.llm.chat_completions import ChatCompletionsModel
from tests.support.api_user import ApiUser
from tests.support.database import isolate_database, save_content_snapshot
from tests.support.language_model_stub import LanguageModelStub
from tests.support.local_server import serve_wsgi_app

# The clock of every test that uses `app` starts here, so that none depends on the real date.
INITIAL_TIME = "2027-01-09T12:00:00-06:00"

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    server_url = load_development_settings().sqlalchemy_url
    database_url = server_url.set(database=f"longeron_test_{uuid4().hex}")
    return Settings(
        database_url=database_url.render_as_string(hide_password=False),
        jwt_secret="test-secret-0123456789abcdef0123456789",
        redis_url=None,
        passkey_domain="longeron.test",
    )


@pytest.fixture(scope="session")
def dependencies():
    """Replace a field for one test with `monkeypatch.setattr(dependencies, name, value)`."""
    return Dependencies(language_model=None, mail_sender=MailOutbox(), receipt_verifiers={})


@pytest.fixture(scope="session")
def shared_app(settings, dependencies):
    app = create_app(settings, dependencies)
    app.testing = True
    try:
        prepare_database(app)
        save_content_snapshot(app)
        yield app
    finally:
        drop_database(settings.sqlalchemy_url)


@pytest.fixture
def app(shared_app, set_time):
    limiter.reset()
    with isolate_database(shared_app):
        yield shared_app


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def execute_sql(app):
    """Run and commit one statement, as in a database console. Return its rows."""

    def execute_statement(statement, **parameters):
        with app.app_context(), db.engine.begin() as connection:
            result = connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else []

    return execute_statement


@pytest.fixture
def create_user(app, execute_sql):
    user_numbers = count(1)

    def sign_up_user(*, timezone="America/Chicago", plan="free"):
        user = ApiUser(app, f"user{next(user_numbers)}@example.com", timezone)
        execute_sql("UPDATE users SET plan = :plan WHERE id = :id", plan=plan, id=user.id)
        return user

    return sign_up_user


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def premium_user(create_user):
    return create_user(plan="premium")


@pytest.fixture
def catalog(app):
    with app.app_context():
        return get_catalog()


@pytest.fixture
def set_time(time_machine):
    """Move the clock to an ISO 8601 timestamp with an offset. It keeps running from there."""

    def move_clock(timestamp):
        time_machine.move_to(datetime.fromisoformat(timestamp).timestamp(), tick=True)

    move_clock(INITIAL_TIME)
    return move_clock


@pytest.fixture
def language_model_stub(dependencies, monkeypatch):
    """Configure the real adapter with a local chat-completions server."""
    stub = LanguageModelStub()
    with serve_wsgi_app(stub.app) as base_url:
        model = ChatCompletionsModel(f"{base_url}/v1", "stub-model", "stub-key")
        monkeypatch.setattr(dependencies, "language_model", model)
        yield stub
        stub.release_stalled_requests()
