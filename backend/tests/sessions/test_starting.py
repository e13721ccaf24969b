from collections import Counter
from uuid import uuid4

import pytest

from longeron.modules.sessions.selection.focus import QuestionFocus
from tests.support.practice import (
    get_remaining_session_count,
    list_question_ids,
    practice_questions,
    request_session,
    start_session,
)

HYDRAULICS = "AM.II.F"
SMALLEST_SUBTOPIC = "AM.II.O"


def count_subtopics(catalog, session):
    return Counter(catalog.questions[key].subtopic for key in session["questionIds"])


def get_areas(catalog, session):
    return {catalog.questions[key].area for key in session["questionIds"]}


def get_status(user, session):
    return user.get(f"/sessions/{session['id']}").json["status"]


def test_weak_area_session_skips_passed_and_untargeted_areas(user, catalog, execute_sql):
    execute_sql("UPDATE users SET target_areas = '{G,A}', passed_areas = '{G}'")

    assert get_areas(catalog, start_session(user)) == {"A"}


def test_free_drill_has_10_questions_from_the_tile_and_uses_a_session(user, catalog):
    counts = count_subtopics(catalog, start_session(user, "drill", subtopic=HYDRAULICS))

    assert (counts[HYDRAULICS], counts.total()) == (10, 15)
    assert get_remaining_session_count(user) == 2


def test_premium_drill_stays_in_the_subtopic(premium_user, catalog):
    session = start_session(premium_user, "drill", subtopic=HYDRAULICS)

    assert count_subtopics(catalog, session) == {HYDRAULICS: 15}


def test_short_pool_shortens_the_session_and_says_so(premium_user, catalog):
    question_ids = list_question_ids(catalog, SMALLEST_SUBTOPIC, 50)
    practice_questions(premium_user, catalog, question_ids[2:])

    session = start_session(premium_user, "drill", subtopic=SMALLEST_SUBTOPIC)

    assert (sorted(session["questionIds"]), session["isShortened"]) == (question_ids[:2], True)


def test_empty_pool_is_refused(premium_user, catalog):
    practice_questions(premium_user, catalog, list_question_ids(catalog, SMALLEST_SUBTOPIC, 50))

    response = request_session(premium_user, "drill", subtopic=SMALLEST_SUBTOPIC)

    assert (response.status_code, response.json["code"]) == (409, "no_eligible_questions")


def test_goal_drill_uses_the_resolved_focus(app, user, catalog, monkeypatch):
    focus = QuestionFocus(subtopics=(HYDRAULICS,), question_count=7)
    monkeypatch.setitem(app.extensions, "goal_focus_resolver", lambda *_: focus)

    counts = count_subtopics(catalog, start_session(user, "drill", goalId=str(uuid4())))

    assert (counts[HYDRAULICS], counts.total()) == (7, 15)


def test_premium_drill_of_listed_questions_has_exactly_those(premium_user, catalog):
    question_ids = list_question_ids(catalog, HYDRAULICS, 3)

    session = start_session(premium_user, "drill", focusQuestionIds=question_ids)

    assert (sorted(session["questionIds"]), session["isShortened"]) == (question_ids, False)


def test_chosen_subtopics_narrow_their_area(premium_user, catalog):
    session = start_session(premium_user, areas=["A"], subtopics=[HYDRAULICS, "AM.II.A"], length=8)

    assert count_subtopics(catalog, session) == {HYDRAULICS: 4, "AM.II.A": 4}


def test_random_session_has_the_chosen_area_and_length(premium_user, catalog):
    session = start_session(premium_user, isRandom=True, areas=["P"], length=50)

    assert (get_areas(catalog, session), len(set(session["questionIds"]))) == ({"P"}, 50)


@pytest.mark.parametrize(
    "fields",
    [
        {"areas": ["A"]},
        {"subtopics": [HYDRAULICS]},
        {"isRandom": True},
        {"length": 30},
        {"kind": "drill", "subtopic": HYDRAULICS, "length": 50},
        {"kind": "practice_test", "area": "G"},
    ],
)
def test_premium_choice_on_free_plan_returns_402(user, fields):
    response = request_session(user, **fields)

    assert (response.status_code, response.json["code"]) == (402, "premium_required")
    assert get_remaining_session_count(user) == 3


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"length": 4}, "length"),
        ({"length": 51}, "length"),
        ({"kind": "quiz"}, "kind"),
        ({"subtopics": ["AM.IV.A"]}, "subtopics"),
        ({"kind": "drill"}, "subtopic"),
        ({"kind": "drill", "subtopic": "AM.IV.A"}, "subtopic"),
        ({"kind": "practice_test"}, "area"),
    ],
)
def test_invalid_start_names_the_field(premium_user, fields, expected_field):
    response = request_session(premium_user, **fields)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [expected_field])


def test_id_of_another_users_session_returns_404(user, create_user):
    session = start_session(create_user())

    assert request_session(user, id=session["id"]).status_code == 404


def test_new_session_abandons_the_open_one(user):
    first = start_session(user)
    start_session(user)

    assert get_status(user, first) == "abandoned"


def test_refused_start_keeps_the_open_session(user):
    sessions = [start_session(user) for _ in range(3)]
    request_session(user)

    assert get_status(user, sessions[-1]) == "active"


def test_open_diagnostic_survives_a_practice_session(user):
    start_session(user, "diagnostic")
    start_session(user)

    open_sessions = user.get("/sessions/open").json["items"]

    assert [session["kind"] for session in open_sessions] == ["practice", "diagnostic"]
