import pytest

from tests.support.concurrency import run_concurrently, run_during_transaction

CREDENTIALS = {"email": "ada@example.com", "password": "torque wrench"}


def sign_up(client, **overrides):
    body = {**CREDENTIALS, "timezone": "America/Chicago", **overrides}
    return client.post("/auth/signup", json=body)


def sign_in(client, **overrides):
    return client.post("/auth/login", json={**CREDENTIALS, **overrides})


def test_new_user_has_default_study_settings(client):
    account = sign_up(client).json["user"]

    assert (account["targetAreas"], account["weeklyGoal"]) == (["G", "A", "P"], 3)


def test_password_is_stored_as_argon2id_hash(client, execute_sql):
    sign_up(client)

    assert execute_sql("SELECT password_hash FROM users")[0][0].startswith("$argon2id$")


@pytest.mark.parametrize(
    ("field", "value"), [("email", "ada"), ("password", "1234567"), ("timezone", "Mars/Olympus")]
)
def test_sign_up_names_invalid_field(client, field, value):
    assert list(sign_up(client, **{field: value}).json["fieldErrors"]) == [field]


def test_sign_up_with_registered_email_in_other_case_is_refused(client):
    sign_up(client)

    assert sign_up(client, email="ADA@example.com").json["code"] == "email_taken"


def test_simultaneous_sign_ups_create_one_user(app):
    responses = run_concurrently(lambda: sign_up(app.test_client()), 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_sign_in_ignores_email_case_and_surrounding_spaces(client):
    sign_up(client)

    assert sign_in(client, email="  Ada@Example.COM ").status_code == 200


def test_spaces_around_password_are_significant(client):
    sign_up(client, password=" torque wrench ")

    assert sign_in(client, password="torque wrench").status_code == 401


def test_password_matches_across_unicode_normalization_forms(client):
    sign_up(client, password="contrase\u00f1a")

    assert sign_in(client, password="contrasen\u0303a").status_code == 200


def test_unknown_email_and_wrong_password_get_same_response(client):
    sign_up(client)

    assert sign_in(client, email="bob@example.com").json == sign_in(client, password="wrong").json


def test_eleventh_password_guess_is_rate_limited(client):
    sign_up(client)
    for _ in range(10):
        sign_in(client, password="wrong")

    assert sign_in(client, email=" ADA@example.com").status_code == 429


def test_simultaneous_password_guesses_are_rate_limited(app):
    responses = run_concurrently(lambda: sign_in(app.test_client(), password="wrong"), 11)

    assert {response.status_code for response in responses} == {401, 429}


def test_successful_sign_ins_are_not_rate_limited(client):
    sign_up(client)

    assert {sign_in(client).status_code for _ in range(11)} == {200}


def test_old_password_does_not_sign_in_during_a_password_change(app, client):
    sign_up(client)

    response = run_during_transaction(
        app, "UPDATE users SET password_hash = NULL", lambda: sign_in(client)
    )

    assert response.status_code == 401


def test_guesses_at_one_account_do_not_block_another(client, user):
    for _ in range(11):
        sign_in(client, password="wrong")

    assert sign_in(client, email=user.email, password=user.password).status_code == 200


def test_class_of_forty_signs_up_from_one_address(client):
    responses = [sign_up(client, email=f"student{number}@example.com") for number in range(40)]

    assert {response.status_code for response in responses} == {201}


def test_sign_up_past_hourly_limit_is_rate_limited(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "signups_per_hour", 1)
    sign_up(client)

    assert sign_up(client, email="bob@example.com").status_code == 429
