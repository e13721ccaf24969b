from uuid import UUID

import pytest

from dev.software_authenticator import SoftwareAuthenticator
from tests.support.concurrency import run_concurrently
from tests.support.passkeys import (
    create_registered_authenticator,
    register_passkey,
    sign_in_with_passkey,
    start_registration,
)


@pytest.fixture
def remove_password(execute_sql):
    return lambda: execute_sql("UPDATE users SET password_hash = NULL")


def list_passkeys(user):
    return user.get("/account/passkeys").json["items"]


def delete_passkey(user, passkey):
    return user.delete(f"/account/passkeys/{passkey['id']}")


def test_passkey_is_named_after_its_provider(user):
    authenticator = SoftwareAuthenticator()
    authenticator.aaguid = UUID("ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4")

    register_passkey(user, authenticator)

    assert list_passkeys(user)[0]["providerName"] == "Google Password Manager"


def test_sign_in_records_last_use(client, user):
    sign_in_with_passkey(client, create_registered_authenticator(user))

    assert list_passkeys(user)[0]["lastUsedAt"] is not None


def test_adding_passkey_requires_correct_password(user):
    response = user.post("/account/passkeys/options", json={"password": "wrong"})

    assert response.json["code"] == "incorrect_password"


def test_options_exclude_registered_passkeys(user):
    create_registered_authenticator(user)

    assert len(start_registration(user).json["options"]["excludeCredentials"]) == 1


def test_challenge_of_another_user_is_refused(user, create_user):
    attestation = SoftwareAuthenticator().create_attestation(start_registration(create_user()).json)

    assert user.post("/account/passkeys", json=attestation).json["code"] == "invalid_challenge"


def test_credential_belongs_to_one_user(user, create_user):
    authenticator = create_registered_authenticator(user)

    assert register_passkey(create_user(), authenticator).json["code"] == "duplicate_passkey"


def test_eleventh_passkey_is_refused(user):
    for _ in range(10):
        create_registered_authenticator(user)

    assert start_registration(user).json["code"] == "too_many_passkeys"


def test_removed_passkey_no_longer_signs_in(client, user):
    authenticator = create_registered_authenticator(user)

    delete_passkey(user, list_passkeys(user)[0])

    assert sign_in_with_passkey(client, authenticator).json["code"] == "unknown_passkey"


def test_passkey_of_another_user_cannot_be_removed(user, create_user):
    create_registered_authenticator(user)

    assert delete_passkey(create_user(), list_passkeys(user)[0]).status_code == 404


def test_only_sign_in_method_cannot_be_removed(user, remove_password):
    create_registered_authenticator(user)
    remove_password()

    assert delete_passkey(user, list_passkeys(user)[0]).json["code"] == "last_sign_in_method"


def test_simultaneous_removals_keep_one_sign_in_method(user, remove_password):
    create_registered_authenticator(user)
    create_registered_authenticator(user)
    remove_password()
    passkeys = list_passkeys(user)

    run_concurrently(lambda: delete_passkey(user, passkeys.pop()), 2)

    assert len(list_passkeys(user)) == 1
