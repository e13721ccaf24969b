"""Bounds on the size and depth of a request body, and on open Socket.IO connections."""

from collections.abc import Iterable
from threading import BoundedSemaphore
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, request
from flask.json.provider import DefaultJSONProvider
from werkzeug.exceptions import RequestEntityTooLarge, ServiceUnavailable

MAX_REQUEST_BYTES = 256 * 1024
MAX_SOCKET_COUNT = 400


def register_request_limits(app: Flask) -> None:
    """Call this after `socketio.init_app`, whose middleware it wraps."""
    # Werkzeug truncates a chunked body at this length, so the extra byte reveals the excess.
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES + 1
    app.before_request(_read_body)
    app.json = _DepthLimitedJsonProvider(app)
    app.wsgi_app = SocketLimiter(app.wsgi_app, MAX_SOCKET_COUNT)  # type: ignore[method-assign]


def _read_body() -> None:
    """Run before authentication, so that a slow upload holds no database connection."""
    if len(request.get_data()) > MAX_REQUEST_BYTES:
        raise RequestEntityTooLarge


class _DepthLimitedJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            raise ValueError("JSON nesting exceeds the recursion limit") from None


class SocketLimiter:
    """Each open WebSocket occupies a server thread. The limit leaves threads for HTTP requests."""

    def __init__(self, wsgi_app: WSGIApplication, max_socket_count: int) -> None:
        self._wsgi_app = wsgi_app
        self._semaphore = BoundedSemaphore(max_socket_count)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io/"):
            return self._wsgi_app(environ, start_response)
        if not self._semaphore.acquire(blocking=False):
            return ServiceUnavailable("too many Socket.IO connections")(environ, start_response)
        try:
            return self._wsgi_app(environ, start_response)
        finally:
            self._semaphore.release()
