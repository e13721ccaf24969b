"""Runs sessions through the HTTP API."""

from datetime import UTC, datetime


def request_session(user, kind="practice", **fields):
    return user.post("/sessions", json={"id": user.create_id(), "kind": kind, **fields})


def start_session(user, kind="practice", **fields):
    response = request_session(user, kind, **fields)
    assert response.status_code == 201, response.json
    return response.json


def request_offline_session(user, question_ids, started_at=None, **fields):
    started_at = started_at or datetime.now(UTC).isoformat()
    return request_session(user, questionIds=question_ids, startedAt=started_at, **fields)


def list_question_ids(catalog, subtopic, count):
    return [item.id for item in catalog.questions.values() if item.subtopic == subtopic][:count]


def build_answer(catalog, question_id, *, is_correct=True, at=None):
    correct_index = catalog.questions[question_id].correct_index
    return {
        "questionId": question_id,
        "chosenIndex": correct_index if is_correct else (correct_index + 1) % 3,
        "at": at or datetime.now(UTC).isoformat(),
    }


def build_answers(catalog, question_ids, **options):
    return [build_answer(catalog, question_id, **options) for question_id in question_ids]


def submit_answers(user, session, answers):
    return user.post(f"/sessions/{session['id']}/answers", json={"answers": answers})


def complete_session(user, session, **fields):
    response = user.post(f"/sessions/{session['id']}/complete", json=fields)
    assert response.status_code == 200, response.json
    return response.json


def answer_session(user, catalog, session, **options):
    """Answer every question of `session`, and return its summary."""
    answers = build_answers(catalog, session["questionIds"], **options)
    return complete_session(user, session, answers=answers)


def practice_questions(user, catalog, question_ids, *, is_correct=True, at=None):
    """Answer exactly `question_ids` in a session of their own, and return its summary."""
    response = request_offline_session(user, question_ids, at)
    assert response.status_code == 201, response.json
    return answer_session(user, catalog, response.json, is_correct=is_correct, at=at)


def get_progress(user):
    return user.get("/progress").json


def get_mastery(user, subtopic):
    return next(item for item in get_progress(user)["mastery"] if item["subtopic"] == subtopic)


def get_remaining_session_count(user):
    return get_progress(user)["sessionQuota"]["remainingCount"]
