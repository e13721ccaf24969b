"""The core calls accept their smallest body and return the fields that every client relies on."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.support.assistant import parse_reply

LOG_FIELDS = {"date": "2025-03-04", "category": "airframe", "task": "Bled brakes", "hours": 2.5}


def post_json(user, path, body):
    response = user.post(path, json=body)
    assert response.status_code in (200, 201), response.text
    return response.json


def answer_every_question(user, session):
    at = datetime.now(UTC).isoformat()
    answers = [{"questionId": key, "chosenIndex": 0, "at": at} for key in session["questionIds"]]
    post_json(user, f"/sessions/{session['id']}/answers", {"answers": answers})


@pytest.fixture
def session(user):
    return post_json(user, "/sessions", {"id": str(uuid4()), "kind": "practice"})


@pytest.fixture
def measured_user(user):
    diagnostic = post_json(user, "/sessions", {"id": str(uuid4()), "kind": "diagnostic"})
    answer_every_question(user, diagnostic)
    return user


@pytest.fixture
def recommendation(measured_user):
    return post_json(measured_user, "/goals/recommend", {})["recommendations"][0]


@pytest.fixture
def log_entry(user):
    return post_json(user, "/log", {"id": str(uuid4()), **LOG_FIELDS})


def test_sign_up_returns_tokens_and_default_study_settings(client):
    body = {"email": "a@example.com", "password": "eight characters", "timezone": "UTC"}

    reply = post_json(client, "/auth/signup", body)

    assert reply.keys() == {"accessToken", "refreshToken", "user"}
    assert (reply["user"]["targetAreas"], reply["user"]["weeklyGoal"]) == (["G", "A", "P"], 3)


def test_question_sync_accepts_an_empty_cursor(user):
    assert user.get("/questions?since=").json.keys() >= {"questions", "removedIds", "cursor"}


def test_session_start_returns_question_ids(session):
    assert len(session["questionIds"]) == 15


def test_last_answer_completes_the_session(user, session):
    answer_every_question(user, session)

    assert user.get(f"/sessions/{session['id']}").json["status"] == "completed"


def test_completion_returns_the_summary(user, session):
    summary = post_json(user, f"/sessions/{session['id']}/complete", {})

    assert summary.keys() >= {"scorePercent", "results", "masteryChanges", "readinessAfter"}


def test_progress_returns_readiness_and_mastery(user):
    progress = user.get("/progress").json

    assert progress["readiness"] == 50
    assert progress["mastery"][0].keys() >= {"subtopic", "score", "attempts"}


def test_unmeasured_forecast_is_null(user):
    expected = {"area": "G", "score": None, "lowerBound": None, "upperBound": None}

    assert user.get("/progress").json["forecasts"][0].items() >= expected.items()


def test_measured_forecast_is_in_percent(measured_user):
    forecast = measured_user.get("/progress").json["forecasts"][0]

    assert 1 < forecast["lowerBound"] < forecast["score"] < forecast["upperBound"] <= 100


def test_recommendation_has_its_fields(recommendation):
    expected_names = {"id", "kind", "text", "reason", "dueDate", "targetValue", "subtopic"}

    assert recommendation.keys() >= expected_names


def test_acceptance_returns_the_goal(user, recommendation):
    goal = post_json(user, f"/goals/recommendations/{recommendation['id']}/accept", {})

    assert (goal["targetValue"], goal["progressValue"]) == (recommendation["targetValue"], 0)


@pytest.mark.parametrize(
    ("action", "status"), [("accept", "open"), ("accept", ""), ("dismiss", "dismissed")]
)
def test_decision_is_listed_by_status(user, recommendation, action, status):
    goal = post_json(user, f"/goals/recommendations/{recommendation['id']}/{action}", {})

    page = user.get(f"/goals?status={status}").json

    assert ([item["id"] for item in page["items"]], page["nextCursor"]) == ([goal["id"]], None)


def test_log_write_returns_the_entry(log_entry):
    assert log_entry.items() >= LOG_FIELDS.items()


@pytest.mark.parametrize(("export_format", "mimetype"), [("csv", "text/csv"), ("pdf", "text/html")])
def test_export_returns_the_document(user, log_entry, export_format, mimetype):
    response = user.post("/export", json={"format": export_format})

    assert response.mimetype == mimetype
    assert log_entry["task"] in response.text


def test_message_streams_tokens_then_sources_then_done(user):
    project = post_json(user, "/projects", {"name": "General"})
    conversation = post_json(user, "/conversations", {"projectId": project["id"]})
    body = {"conversationId": conversation["id"], "text": "What is tare weight?"}

    reply = parse_reply(user.post("/assistant/messages", json=body).text)

    assert list(dict.fromkeys(reply.event_names)) == ["token", "sources", "done"]
    assert reply.text
    assert reply.sources
