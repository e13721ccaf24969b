from datetime import UTC, datetime, timedelta

import pytest

from dev.software_authenticator import USER_PRESENT_FLAG, SoftwareAuthenticator
from tests.support.concurrency import run_concurrently
from tests.support.passkeys import (
    create_passkey_proof,
    create_registered_authenticator,
    create_sign_in_assertion,
    sign_in_with_passkey,
)


@pytest.fixture
def authenticator(user):
    return create_registered_authenticator(user)


def send_assertion(client, assertion):
    return client.post("/auth/passkey/login", json=assertion)


def test_passkey_signs_in_its_owner(client, user, authenticator):
    assert sign_in_with_passkey(client, authenticator).json["user"]["id"] == user.id


def test_simultaneous_uses_of_challenge_sign_in_once(app, client, authenticator):
    assertion = create_sign_in_assertion(client, authenticator)

    responses = run_concurrently(lambda: send_assertion(app.test_client(), assertion), 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_failed_attempt_consumes_challenge(client, authenticator):
    challenge = client.post("/auth/passkey/login/options").json
    send_assertion(client, SoftwareAuthenticator().create_assertion(challenge))

    response = send_assertion(client, authenticator.create_assertion(challenge))

    assert response.json["code"] == "invalid_challenge"


def test_challenge_expires_after_five_minutes(client, authenticator, set_time):
    assertion = create_sign_in_assertion(client, authenticator)

    set_time((datetime.now(UTC) + timedelta(minutes=5)).isoformat())

    assert send_assertion(client, assertion).json["code"] == "invalid_challenge"


def test_new_challenge_deletes_expired_ones(client, set_time, execute_sql):
    set_time("2027-01-09T12:00:00Z")
    client.post("/auth/passkey/login/options")
    set_time("2027-01-09T12:10:00Z")

    client.post("/auth/passkey/login/options")

    assert len(execute_sql("SELECT id FROM passkey_challenges")) == 1


def test_challenge_of_another_purpose_is_refused(client, user, authenticator):
    assertion = create_passkey_proof(user, authenticator)["passkey"]

    assert send_assertion(client, assertion).json["code"] == "invalid_challenge"


def test_unregistered_passkey_is_refused(client):
    assert sign_in_with_passkey(client, SoftwareAuthenticator()).json["code"] == "unknown_passkey"


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://other.test"),
        ("flags", USER_PRESENT_FLAG),
        ("private_key", SoftwareAuthenticator().private_key),
    ],
)
def test_assertion_with_wrong_attribute_is_refused(client, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert sign_in_with_passkey(client, authenticator).json["code"] == "invalid_passkey"


def test_repeated_sign_count_is_refused(client, authenticator):
    authenticator.sign_count = 2**32 - 1
    assert sign_in_with_passkey(client, authenticator).status_code == 200

    assert sign_in_with_passkey(client, authenticator).json["code"] == "invalid_passkey"


@pytest.mark.parametrize("field", ["clientDataJSON", "authenticatorData", "signature"])
@pytest.mark.parametrize("value", ["A", "AAAA"])
def test_malformed_assertion_is_refused(client, authenticator, field, value):
    assertion = create_sign_in_assertion(client, authenticator)
    assertion["credential"]["response"][field] = value

    assert send_assertion(client, assertion).json["code"] == "invalid_passkey"
