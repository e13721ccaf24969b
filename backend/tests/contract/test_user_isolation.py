"""A second user repeats each authenticated request of a scenario, with the owner's ids."""

import json
import re
from dataclasses import replace

import pytest
from sqlalchemy import text

from dev.scenarios.registry import create_premium_client
from longeron.core.database import db
from tests.support.contract import PUBLIC_ROUTES, discard_commits

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")

# The routes that do not return 404 for an id that the user does not own.
STATUS_EXCEPTIONS = {
    "GET /insights/{insight_id}": 200,
    "POST /account/passkeys": 422,
    "POST /billing/verify": 409,
    "POST /export/{export_id}/refund": 204,
}


@pytest.fixture
def send_as_other_user(scenario_app):
    """The other user's own text replaces the owner's, so that an overwrite is detectable."""
    other_user = create_premium_client(scenario_app)

    def send(owner, request):
        body_text = json.dumps(request.body).replace(owner.private_text, other_user.private_text)
        return other_user.open_request(replace(request, body=json.loads(body_text)))

    return send


def dump_rows(owner):
    statements = [
        f"SELECT '{table.name}', row::text FROM {table.name} AS row WHERE user_id = :id"
        for table in db.metadata.sorted_tables
        if "user_id" in table.columns
    ]
    statements.append("SELECT 'users', users::text FROM users WHERE id = :id")
    with owner.app.app_context():
        rows = db.session.execute(text(" UNION ALL ".join(statements)), {"id": owner.user_id})
        return sorted(f"{table_name} {row_text}" for table_name, row_text in rows)


def find_uuids(value):
    return set(UUID_PATTERN.findall(str(value)))


def get_client_made_id(request):
    return (request.body or {}).get("id")


def intercept_with(check):
    """Run `check` before each request, or after it when the check should collide with its id."""

    def intercept(owner, request):
        if request.route in PUBLIC_ROUTES:
            return owner.open_request(request)
        if get_client_made_id(request) is None:
            check(owner, request)
            return owner.open_request(request)
        response = owner.open_request(request)
        check(owner, request)
        return response

    return intercept


def test_other_user_changes_no_row(scenario, run_scenario, send_as_other_user):
    def check_rows(owner, request):
        expected_rows = dump_rows(owner)
        send_as_other_user(owner, request)
        assert dump_rows(owner) == expected_rows, request.name

    run_scenario(scenario, intercept_with(check_rows))


def test_other_user_reads_no_id_or_text(scenario, run_scenario, send_as_other_user):
    def check_response(owner, request):
        private_values = find_uuids(dump_rows(owner)) - find_uuids(request) | {owner.private_text}
        with discard_commits():
            response_text = send_as_other_user(owner, request).text
        assert [value for value in private_values if value in response_text] == [], request.name

    run_scenario(scenario, intercept_with(check_response))


def test_reference_to_row_of_other_user_returns_404(scenario, run_scenario, send_as_other_user):
    def check_status(owner, request):
        if find_uuids(request) - {get_client_made_id(request)}:
            status = send_as_other_user(owner, request).status_code
            assert status == STATUS_EXCEPTIONS.get(request.route, 404), request.name

    run_scenario(scenario, intercept_with(check_status))


@pytest.mark.parametrize(
    ("path", "fields"), [("/sessions", {"kind": "practice"}), ("/conversations", {})]
)
def test_colliding_id_in_a_global_key_returns_404(user, create_user, path, fields):
    body = {"id": "00000000-0000-4000-8000-000000000001", **fields}
    user.post(path, json=body)

    assert create_user().post(path, json=body).status_code == 404
