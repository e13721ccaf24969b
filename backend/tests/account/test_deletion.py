from sqlalchemy import func, select

from dev.seed.accounts import DEMO_ACCOUNTS, DEMO_PASSWORD, seed_demo_accounts
from longeron.core.clock import get_current_time
from longeron.core.database import db
from longeron.core.realtime import emit_to_user
from tests.support.concurrency import run_during_transaction
from tests.support.database import CONTENT_TABLE_NAMES
from tests.support.passkeys import create_passkey_proof, create_registered_authenticator

# Tables that hold no user's data. Every other table must be emptied by deleting its users.
SHARED_TABLE_NAMES = {*CONTENT_TABLE_NAMES, "content_revision", "insights"}


def list_user_owned_tables():
    return [table for table in db.metadata.sorted_tables if table.name not in SHARED_TABLE_NAMES]


def is_deleted_with_user(table):
    """Return whether a chain of cascading foreign keys leads from `table` to users."""
    return table.name == "users" or any(
        key.ondelete == "CASCADE"
        and key.column.table is not table
        and is_deleted_with_user(key.column.table)
        for key in table.foreign_keys
    )


def list_populated_table_names(app):
    with app.app_context():
        return [
            table.name
            for table in list_user_owned_tables()
            if db.session.scalar(select(func.count()).select_from(table))
        ]


def delete_account(user):
    return user.delete("/account", json={"password": user.password})


def delete_demo_account(client, email):
    credentials = {"email": email, "password": DEMO_PASSWORD}
    access_token = client.post("/auth/login", json=credentials).json["accessToken"]
    headers = {"Authorization": f"Bearer {access_token}"}
    client.delete("/account", json={"password": DEMO_PASSWORD}, headers=headers)


def test_every_user_owned_table_cascades_from_users():
    tables = list_user_owned_tables()

    assert [table.name for table in tables if not is_deleted_with_user(table)] == []


def test_deleting_all_demo_accounts_empties_every_user_owned_table(app, client):
    with app.app_context():
        seed_demo_accounts(get_current_time())
    assert len(list_populated_table_names(app)) > 5

    for account in DEMO_ACCOUNTS:
        delete_demo_account(client, account.email)

    assert list_populated_table_names(app) == []


def test_deletion_keeps_other_users(user, create_user):
    delete_account(create_user())

    assert user.get("/account").status_code == 200


def test_deletion_revokes_access_and_refresh_tokens(client, user):
    delete_account(user)

    assert user.get("/account").status_code == 401
    assert (
        client.post("/auth/refresh", json={"refreshToken": user.refresh_token}).status_code == 401
    )


def test_write_that_is_concurrent_with_deletion_returns_401(app, user):
    response = run_during_transaction(
        app, "DELETE FROM users", lambda: user.post("/projects", json={"name": "General"})
    )

    assert response.status_code == 401


def test_deletion_stops_events_to_open_sockets(user):
    connection = user.connect_socket()
    delete_account(user)

    emit_to_user(user.id, "own_event", {})

    assert [event["name"] for event in connection.get_received()] == ["reauthenticate"]


def test_deleted_user_cannot_open_socket(user):
    delete_account(user)

    assert not user.connect_socket().is_connected()


def test_passkey_confirms_deletion(app, user):
    proof = create_passkey_proof(user, create_registered_authenticator(user))

    user.delete("/account", json=proof)

    assert list_populated_table_names(app) == []


def test_passkey_of_another_user_does_not_confirm_deletion(user, create_user):
    proof = create_passkey_proof(user, create_registered_authenticator(create_user()))

    assert user.delete("/account", json=proof).json["code"] == "unknown_passkey"


def test_wrong_password_is_not_reported_as_expired_token(user):
    response = user.delete("/account", json={"password": "wrong"})

    assert (response.status_code, response.json["code"]) == (422, "incorrect_password")


def test_deletion_without_proof_is_refused(user):
    assert user.delete("/account", json={}).json["code"] == "invalid_input"


def test_eleventh_password_guess_is_rate_limited_for_that_user_only(user, create_user):
    for _ in range(10):
        user.delete("/account", json={"password": "wrong"})

    assert delete_account(user).status_code == 429
    assert delete_account(create_user()).status_code == 204
