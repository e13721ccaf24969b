"""Scenarios of the question bank, sessions and progress."""

from datetime import timedelta
from typing import Any
from uuid import uuid4

from dev.scenarios.client import ScenarioClient
from longeron.core.clock import get_current_time

ANSWERS_PATH = "/sessions/{session_id}/answers"
COMPLETION_PATH = "/sessions/{session_id}/complete"
OFFLINE_DURATION = timedelta(days=10)


def start_session(
    client: ScenarioClient, kind: str, variant: str | None = None, **fields: object
) -> Any:
    return client.post("/sessions", {"id": str(uuid4()), "kind": kind, **fields}, variant=variant)


def build_answer_batch(question_ids: list[str], age: timedelta = timedelta(0)) -> dict[str, Any]:
    at = (get_current_time() - age).isoformat()
    return {"answers": [{"questionId": key, "chosenIndex": 0, "at": at} for key in question_ids]}


def use_question_bank(client: ScenarioClient) -> None:
    bank = client.get("/questions", variant="first sync")
    client.get("/questions", query={"since": bank["cursor"]}, variant="unchanged")
    question_id = bank["questions"][0]["id"]
    client.put("/questions/{question_id}/saved", question_id=question_id)
    client.get("/questions/saved")
    client.delete("/questions/{question_id}/saved", question_id=question_id)
    report = {"id": str(uuid4()), "reason": "typo", "comment": client.private_text}
    client.post("/questions/{question_id}/reports", report, question_id=question_id)


def practice_online(client: ScenarioClient) -> None:
    session = start_session(client, "practice")
    session_id = session["id"]
    client.post(ANSWERS_PATH, build_answer_batch(session["questionIds"][:1]), session_id=session_id)
    for path in ("/sessions/open", "/progress", "/progress/report", "/questions/missed"):
        client.get(path)
    client.post(COMPLETION_PATH, {}, session_id=session_id)
    client.get("/sessions/{session_id}", session_id=session_id)
    client.get("/sessions/{session_id}/goals", session_id=session_id)
    client.delete("/refresher")


def practice_offline(client: ScenarioClient) -> None:
    question_ids = client.get("/sessions/offline")["weakAreaSessions"][0]["questionIds"]
    started_at = (get_current_time() - OFFLINE_DURATION).isoformat()
    session = start_session(
        client, "practice", "started offline", questionIds=question_ids, startedAt=started_at
    )
    batch = build_answer_batch(question_ids[:1], OFFLINE_DURATION)
    client.post(ANSWERS_PATH, batch, variant="10 days late", session_id=session["id"])


def take_diagnostic(client: ScenarioClient) -> None:
    session = start_session(client, "diagnostic", "diagnostic")
    batch = build_answer_batch(session["questionIds"])
    client.post(COMPLETION_PATH, batch, variant="diagnostic", session_id=session["id"])
    client.get("/sessions/exams")
