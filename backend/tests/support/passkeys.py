"""Passkey ceremonies, run through the API as the app runs them."""

from dev.software_authenticator import SoftwareAuthenticator


def start_registration(user):
    return user.post("/account/passkeys/options", json={"password": user.password})


def register_passkey(user, authenticator):
    attestation = authenticator.create_attestation(start_registration(user).json)
    return user.post("/account/passkeys", json=attestation)


def create_registered_authenticator(user):
    authenticator = SoftwareAuthenticator()
    response = register_passkey(user, authenticator)
    assert response.status_code == 201, response.json
    return authenticator


def create_sign_in_assertion(client, authenticator):
    return authenticator.create_assertion(client.post("/auth/passkey/login/options").json)


def sign_in_with_passkey(client, authenticator):
    return client.post("/auth/passkey/login", json=create_sign_in_assertion(client, authenticator))


def create_passkey_proof(user, authenticator):
    challenge = user.post("/auth/passkey/confirm/options").json
    return {"passkey": authenticator.create_assertion(challenge)}
