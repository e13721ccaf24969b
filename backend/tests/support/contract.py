"""Facts about the API's routes, and a way to send a request without keeping its writes."""

from unittest.mock import patch

from sqlalchemy.orm import Session

PUBLIC_ROUTES = {
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /health",
    "GET /openapi.json",
    "POST /auth/login",
    "POST /auth/logout",
    "POST /auth/passkey/login",
    "POST /auth/passkey/login/options",
    "POST /auth/passkey/signup",
    "POST /auth/passkey/signup/options",
    "POST /auth/password-reset/confirm",
    "POST /auth/password-reset/request",
    "POST /auth/refresh",
    "POST /auth/signup",
}


def discard_commits():
    """Each statement still reaches PostgreSQL, and the end of the request rolls it back."""
    return patch.object(Session, "commit", Session.flush)
