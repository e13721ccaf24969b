import re
from uuid import uuid4

import pytest

from tests.support.contract import PUBLIC_ROUTES


def list_accessible_routes(app, headers):
    accessible_routes = set()
    for rule in app.url_map.iter_rules():
        path = re.sub(r"<[^>]+>", str(uuid4()), rule.rule)
        for method in rule.methods - {"HEAD", "OPTIONS"}:
            response = app.test_client().open(path, method=method, json={}, headers=headers)
            if response.status_code != 401:
                accessible_routes.add(f"{method} {rule.rule}")
    return accessible_routes


def test_only_public_routes_accept_a_request_without_a_token(app):
    assert list_accessible_routes(app, {}) == PUBLIC_ROUTES


@pytest.mark.parametrize("header", ["Bearer a.b.c", "Bearer é"])
def test_only_public_routes_accept_a_malformed_token(app, header):
    assert list_accessible_routes(app, {"Authorization": header}) == PUBLIC_ROUTES


def test_only_public_routes_accept_a_refresh_token(app, user):
    headers = {"Authorization": f"Bearer {user.refresh_token}"}

    assert list_accessible_routes(app, headers) == PUBLIC_ROUTES


def test_authenticated_response_is_not_cacheable(user):
    assert user.get("/account").headers["Cache-Control"] == "no-store"
