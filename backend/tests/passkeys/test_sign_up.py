from uuid import UUID

from webauthn.helpers import base64url_to_bytes

from dev.software_authenticator import SoftwareAuthenticator
from tests.support.passkeys import sign_in_with_passkey

EMAIL = "ada@example.com"


def start_sign_up(client, email=EMAIL):
    return client.post("/auth/passkey/signup/options", json={"email": email})


def finish_sign_up(client, authenticator, challenge):
    attestation = authenticator.create_attestation(challenge)
    body = {**attestation, "email": EMAIL, "timezone": "America/Chicago"}
    return client.post("/auth/passkey/signup", json=body)


def sign_up(client, authenticator):
    return finish_sign_up(client, authenticator, start_sign_up(client).json)


def test_sign_up_creates_account_without_password(client):
    account = sign_up(client, SoftwareAuthenticator()).json["user"]

    assert (account["email"], account["hasPassword"]) == (EMAIL, False)


def test_sign_up_passkey_signs_in(client):
    authenticator = SoftwareAuthenticator()
    sign_up(client, authenticator)

    assert sign_in_with_passkey(client, authenticator).json["user"]["email"] == EMAIL


def test_user_handle_is_user_id(client):
    challenge = start_sign_up(client).json

    account = finish_sign_up(client, SoftwareAuthenticator(), challenge).json["user"]

    assert base64url_to_bytes(challenge["options"]["user"]["id"]) == UUID(account["id"]).bytes


def test_registered_email_is_refused_before_ceremony(client, user):
    assert start_sign_up(client, f" {user.email.upper()}").json["code"] == "email_taken"


def test_failed_verification_creates_no_user(client, execute_sql):
    authenticator = SoftwareAuthenticator()
    authenticator.origin = "https://other.test"

    assert sign_up(client, authenticator).json["code"] == "invalid_passkey"
    assert execute_sql("SELECT id FROM users") == []


def test_server_without_passkey_domain_refuses(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "passkey_domain", None)

    assert start_sign_up(client).json["code"] == "passkeys_unavailable"
