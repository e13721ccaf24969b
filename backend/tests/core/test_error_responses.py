from sqlalchemy import text
from sqlalchemy.orm import Session


def test_health_check_returns_ok(client):
    assert client.get("/health").json == {"status": "ok"}


def test_unknown_path_uses_error_shape(client):
    assert client.get("/unknown").json == {"code": "not_found", "message": "Not Found"}


def test_invalid_field_is_named(user):
    response = user.patch("/account", json={"weeklyGoal": 8})

    assert response.status_code == 422
    assert list(response.json["fieldErrors"]) == ["weeklyGoal"]


def test_nul_character_returns_422(user):
    assert user.patch("/account", json={"fullName": "a\x00b"}).status_code == 422


def test_connection_loss_at_commit_returns_503(user, monkeypatch):
    def terminate_connection(session):
        session.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    with monkeypatch.context() as patch:
        patch.setattr(Session, "commit", terminate_connection)
        response = user.patch("/account", json={"weeklyGoal": 7})

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")


def test_refused_request_changes_nothing(user):
    past_exam = {"area": "G", "date": "2001-01-01"}

    user.patch("/account", json={"weeklyGoal": 7, "examDates": [past_exam]})

    assert user.get("/account").json["weeklyGoal"] == 3
