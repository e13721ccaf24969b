"""Calls to the goals API, and study histories that lead to known recommendations."""

from datetime import date, timedelta

from tests.support.practice import (
    answer_session,
    build_answer,
    complete_session,
    list_question_ids,
    request_offline_session,
    start_session,
)

SUNDAY_NOON = "2027-01-10T12:00:00-06:00"
MONDAY = date(2027, 1, 11)
HYDRAULICS = "AM.II.F"
MAX_SESSION_LENGTH = 50


def get_date(day_offset):
    """Return the ISO date `day_offset` days after MONDAY."""
    return (MONDAY + timedelta(days=day_offset)).isoformat()


def get_evening(day_offset):
    return f"{get_date(day_offset)}T18:00:00-06:00"


def recommend(user, **fields):
    response = user.post("/goals/recommend", json=fields)
    assert response.status_code == 200, response.json
    return response.json


def list_cards(user, kind=None):
    return [card for card in recommend(user)["recommendations"] if kind in (None, card["kind"])]


def list_kinds(advice):
    return [card["kind"] for card in advice["recommendations"]]


def request_acceptance(user, card, **fields):
    return user.post(f"/goals/recommendations/{card['id']}/accept", json=fields)


def accept_card(user, card, **fields):
    response = request_acceptance(user, card, **fields)
    assert response.status_code == 200, response.json
    return response.json


def accept_kind(user, kind, **fields):
    return accept_card(user, list_cards(user, kind)[0], **fields)


def dismiss_card(user, card, **fields):
    response = user.post(f"/goals/recommendations/{card['id']}/dismiss", json=fields)
    assert response.status_code == 200, response.json
    return response.json


def get_goal(user, goal):
    return user.get(f"/goals/{goal['id']}").json


def run_drill(user, catalog, goal, **options):
    session = start_session(user, "drill", goalId=goal["id"])
    return answer_session(user, catalog, session, **options)


def update_account(user, **changes):
    response = user.patch("/account", json=changes)
    assert response.status_code == 200, response.json


def build_results(catalog, area, pattern, exceptions=None):
    """Map question ids to results. A pattern such as "110" is right, right, wrong in a subtopic."""
    patterns = {code: pattern for code, item in catalog.subtopics.items() if item.area == area}
    return {
        question_id: symbol == "1"
        for code, symbols in (patterns | (exceptions or {})).items()
        for question_id, symbol in zip(
            list_question_ids(catalog, code, len(symbols)), symbols, strict=True
        )
    }


def answer_questions(user, catalog, results):
    """Answer `results` in sessions of up to 50 questions, which takes a premium `user`."""
    question_ids = list(results)
    for index in range(0, len(question_ids), MAX_SESSION_LENGTH):
        batch = question_ids[index : index + MAX_SESSION_LENGTH]
        session = request_offline_session(user, batch).json
        answers = [build_answer(catalog, key, is_correct=results[key]) for key in batch]
        complete_session(user, session, answers=answers)
