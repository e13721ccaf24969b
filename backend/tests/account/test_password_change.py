from tests.support.passkeys import create_passkey_proof, create_registered_authenticator

NEW_PASSWORD = "safety wire pliers"


def change_password(user, proof):
    return user.put("/account/password", json={**proof, "newPassword": NEW_PASSWORD})


def test_new_password_signs_in(user):
    change_password(user, {"password": user.password})

    assert user.sign_in(NEW_PASSWORD).status_code == 200


def test_wrong_current_password_changes_nothing(user):
    change_password(user, {"password": "wrong"})

    assert user.sign_in(user.password).status_code == 200


def test_change_keeps_current_device_signed_in(user):
    change_password(user, {"password": user.password})

    assert user.get("/account").status_code == 200


def test_change_signs_out_other_devices(client, user):
    refresh_token = user.sign_in(user.password).json["refreshToken"]

    change_password(user, {"password": user.password})

    assert client.post("/auth/refresh", json={"refreshToken": refresh_token}).status_code == 401


def test_account_without_password_adds_one_with_passkey(user, execute_sql):
    authenticator = create_registered_authenticator(user)
    execute_sql("UPDATE users SET password_hash = NULL")

    change_password(user, create_passkey_proof(user, authenticator))

    assert user.sign_in(NEW_PASSWORD).status_code == 200
