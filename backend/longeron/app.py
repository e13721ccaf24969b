"""The application factory."""

from apiflask import APIFlask
from flask import Response
from flask_compress import Compress
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from longeron.core.database import db, end_request_transaction
from longeron.core.error_handlers import register_error_handlers
from longeron.core.openapi import configure_openapi
from longeron.core.paths import MIGRATIONS_DIRECTORY
from longeron.core.rate_limits import limiter
from longeron.core.realtime import socketio
from longeron.core.request_limits import MAX_REQUEST_BYTES, register_request_limits
from longeron.core.request_logging import register_request_logging
from longeron.core.settings import Settings
from longeron.dependencies import Dependencies
from longeron.registry import register_modules


def create_app(settings: Settings, dependencies: Dependencies) -> APIFlask:
    app = APIFlask("longeron", title="Longeron API", docs_path=None, static_folder=None)  # type: ignore[arg-type]  # Flask accepts None.
    app.extensions["settings"] = settings
    app.extensions["dependencies"] = dependencies
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "pool_size": 10,
            # Below the app's 15-second timeout, so that an overload does not queue dead requests.
            "pool_timeout": 10,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
        },
    )

    # Flask runs after-request functions in reverse order: commit first, log last.
    register_request_logging(app)
    app.after_request(_forbid_caching)
    Compress(app)
    limiter.init_app(app)
    app.after_request(end_request_transaction)

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    register_error_handlers(app)
    configure_openapi(app)
    # Connections authenticate with a token and no cookie, so the Origin header protects nothing.
    socketio.init_app(
        app,
        async_mode="threading",
        message_queue=settings.redis_url,
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_REQUEST_BYTES,
    )
    register_request_limits(app)
    register_modules(app)

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _forbid_caching(response: Response) -> Response:
    """A phone's HTTP cache would otherwise keep a user's data on disk after sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response
