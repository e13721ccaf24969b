import re
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import text

from dev.mail_outbox import MailOutbox
from longeron.core.database import db
from longeron.core.realtime import emit_to_user
from tests.support.concurrency import run_concurrently
from tests.support.passkeys import create_registered_authenticator, sign_in_with_passkey

NEW_PASSWORD = "safety wire pliers"
UNKNOWN_EMAIL = "nobody@example.com"


@pytest.fixture
def outbox(dependencies, monkeypatch):
    monkeypatch.setattr(dependencies, "mail_sender", MailOutbox())
    return dependencies.mail_sender


@pytest.fixture
def code(client, user, outbox):
    request_code(client, user.email)
    return receive_code(outbox)


def request_code(client, email):
    return client.post("/auth/password-reset/request", json={"email": email})


def receive_code(outbox):
    return re.search(r"\d{8}", outbox.wait_for_message().body).group()


def reset_password(client, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirm", json=body)


def change_last_digit(code):
    return f"{code[:-1]}{(int(code[-1]) + 1) % 10}"


def test_reset_replaces_password(client, user, code):
    reset_password(client, user.email, code)

    assert user.sign_in(NEW_PASSWORD).status_code == 200
    assert user.sign_in(user.password).status_code == 401


def test_reset_signs_in(client, user, code):
    access_token = reset_password(client, user.email, code).json["accessToken"]

    response = client.get("/account", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json["id"] == user.id


def test_reset_signs_out_other_devices(client, user, code):
    reset_password(client, user.email, code)

    assert user.get("/account").status_code == 401


def test_reset_stops_events_to_open_sockets(client, user, code):
    connection = user.connect_socket()
    reset_password(client, user.email, code)

    emit_to_user(user.id, "own_event", {})

    assert [event["name"] for event in connection.get_received()] == ["reauthenticate"]


def test_reset_removes_passkeys(client, user, code):
    authenticator = create_registered_authenticator(user)

    reset_password(client, user.email, code)

    assert sign_in_with_passkey(client, authenticator).json["code"] == "unknown_passkey"


@pytest.mark.parametrize(
    "template", [" {}{}\n", "{} {}", "{}-{}", "\u200b{}\u00a0{}", "Your Longeron code is {}{}"]
)
def test_pasted_code_is_accepted(client, user, code, template):
    pasted_code = template.format(code[:4], code[4:])

    assert reset_password(client, user.email, pasted_code).status_code == 200


@pytest.mark.usefixtures("code")
def test_code_is_stored_as_hash(execute_sql):
    assert execute_sql("SELECT code_hash FROM password_reset_codes")[0][0].startswith("$argon2id$")


def test_simultaneous_uses_of_code_succeed_once(app, user, code):
    responses = run_concurrently(lambda: reset_password(app.test_client(), user.email, code), 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_code_expires_after_fifteen_minutes(client, user, code, set_time):
    set_time((datetime.now(UTC) + timedelta(minutes=15)).isoformat())

    assert reset_password(client, user.email, code).json["code"] == "invalid_reset_code"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, user, code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        reset_password(client, user.email, change_last_digit(code))

    assert reset_password(client, user.email, code).status_code == expected_status


def test_new_code_replaces_previous_one(client, user, code, outbox):
    request_code(client, user.email)
    new_code = receive_code(outbox)

    assert reset_password(client, user.email, code).status_code == 422
    assert reset_password(client, user.email, new_code).status_code == 200


def test_code_of_another_user_is_refused(client, code, create_user):
    assert reset_password(client, create_user().email, code).json["code"] == "invalid_reset_code"


def test_unknown_email_gets_same_response_and_no_message(client, user, outbox):
    responses = [request_code(client, email) for email in (UNKNOWN_EMAIL, user.email)]

    assert {(response.status_code, response.data) for response in responses} == {(204, b"")}
    assert outbox.wait_for_message().recipient == user.email


def test_unknown_email_and_wrong_code_get_same_response(client, user, code):
    wrong_code_response = reset_password(client, user.email, change_last_digit(code))

    assert reset_password(client, UNKNOWN_EMAIL, code).json == wrong_code_response.json


def test_response_does_not_wait_for_email_lookup(app, client, user, outbox):
    with app.app_context(), db.engine.begin() as connection:
        connection.execute(text("LOCK TABLE users"))

        assert request_code(client, user.email).status_code == 204

    assert outbox.wait_for_message().recipient == user.email


def test_sixth_request_in_hour_is_rate_limited(client):
    responses = [request_code(client, UNKNOWN_EMAIL) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_server_without_mail_sender_refuses(client, dependencies, monkeypatch):
    monkeypatch.setattr(dependencies, "mail_sender", None)

    assert request_code(client, UNKNOWN_EMAIL).json["code"] == "mail_unavailable"
