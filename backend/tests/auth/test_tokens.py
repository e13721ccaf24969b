from longeron.core.realtime import emit_to_user, socketio


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_account(client, access_token):
    return client.get("/account", headers={"Authorization": f"Bearer {access_token}"})


def test_access_token_expires_after_fifteen_minutes(client, create_user, set_time):
    set_time("2027-01-09T12:00:00Z")
    user = create_user()
    set_time("2027-01-09T12:16:00Z")

    assert get_account(client, user.access_token).status_code == 401


def test_refresh_token_is_not_an_access_token(client, user):
    assert get_account(client, user.refresh_token).status_code == 401


def test_refresh_can_be_retried_after_lost_reply(client, user):
    refresh_tokens(client, user.refresh_token)

    tokens = refresh_tokens(client, user.refresh_token).json

    assert get_account(client, tokens["accessToken"]).status_code == 200


def test_refresh_token_is_rejected_once_its_successor_is_used(client, user):
    tokens = refresh_tokens(client, user.refresh_token).json
    get_account(client, tokens["accessToken"])

    assert refresh_tokens(client, user.refresh_token).status_code == 401


def test_reuse_of_rotated_token_revokes_login(client, user):
    tokens = refresh_tokens(client, user.refresh_token).json
    get_account(client, tokens["accessToken"])

    refresh_tokens(client, user.refresh_token)

    assert get_account(client, tokens["accessToken"]).status_code == 401


def test_sign_out_revokes_access_token(client, user):
    client.post("/auth/logout", json={"refreshToken": user.refresh_token})

    assert get_account(client, user.access_token).status_code == 401


def test_sign_out_keeps_other_device_signed_in(client, user):
    other_login = user.sign_in()

    client.post("/auth/logout", json={"refreshToken": user.refresh_token})

    assert get_account(client, other_login.json["accessToken"]).status_code == 200


def test_socket_with_invalid_token_is_refused(app):
    assert not socketio.test_client(app, auth={"token": "invalid"}).is_connected()


def test_socket_receives_only_its_own_users_events(user, create_user):
    connection = user.connect_socket()

    emit_to_user(create_user().id, "other_event", {})
    emit_to_user(user.id, "own_event", {})

    assert [event["name"] for event in connection.get_received()] == ["own_event"]


def test_socket_receives_no_user_events_after_sign_out(client, user):
    connection = user.connect_socket()
    client.post("/auth/logout", json={"refreshToken": user.refresh_token})

    emit_to_user(user.id, "own_event", {})

    assert [event["name"] for event in connection.get_received()] == ["reauthenticate"]
