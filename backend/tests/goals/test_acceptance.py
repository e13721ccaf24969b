import pytest

from tests.support.certification import record_result
from tests.support.concurrency import run_concurrently
from tests.support.goals import (
    accept_card,
    accept_kind,
    get_date,
    get_evening,
    get_goal,
    list_cards,
    recommend,
    request_acceptance,
    run_drill,
)
from tests.support.practice import answer_session, start_session


def get_stored_set(user):
    return user.get("/goals/recommendations").json


@pytest.mark.parametrize("day_offset", range(7))
def test_first_session_leads_to_a_goal_that_one_drill_completes(
    create_user, catalog, set_time, day_offset
):
    set_time(get_evening(day_offset))
    user = create_user()
    summary = answer_session(user, catalog, start_session(user), is_correct=day_offset % 2 == 0)

    goal = accept_kind(user, "practice_subtopic")
    run_drill(user, catalog, goal, is_correct=False)

    assert goal["subtopic"] in {result["subtopic"] for result in summary["results"]}
    assert get_goal(user, goal)["status"] == "done"


def test_same_data_gives_the_same_recommendations(student):
    assert list_cards(student) == list_cards(student)


def test_recommendations_are_stored(student):
    assert recommend(student) == get_stored_set(student)


def test_unchanged_recommendations_are_stored_with_the_new_generation_time(student, set_time):
    first_set = recommend(student)
    set_time(f"{get_date(0)}T18:01:00-06:00")

    second_set = recommend(student)

    assert get_stored_set(student) == first_set | {"generatedAt": second_set["generatedAt"]}


def test_stored_set_is_empty_and_outdated_before_the_first_request(user):
    stored = get_stored_set(user)

    assert (stored["recommendations"], stored["isOutdated"]) == ([], True)


def test_accepted_goal_has_the_task_without_the_due_date(student):
    card = list_cards(student)[0]

    assert card["text"] == "Answer 20 hydraulics questions by Friday"
    assert accept_card(student, card)["text"] == "Answer 20 hydraulics questions"


def test_concurrent_accepts_create_one_goal(student):
    card = list_cards(student)[0]

    run_concurrently(lambda: accept_card(student, card), 4)

    assert student.get("/goals").json["openCount"] == 1


def test_size_date_and_reminder_can_be_changed_on_acceptance(student):
    fields = {
        "targetValue": 10,
        "dueDate": get_date(2),
        "reminder": {"days": [1, 3], "time": "19:00"},
    }

    goal = accept_kind(student, "practice_subtopic", **fields)

    assert {name: goal[name] for name in fields} == fields


def test_larger_size_costs_more_and_gains_more(student):
    sizes = list_cards(student)[0]["sizes"]

    assert [size["sessionCount"] for size in sizes] == [1, 2, 3]
    assert sizes[0]["expectedGain"] < sizes[1]["expectedGain"] < sizes[2]["expectedGain"]


def test_chart_reaches_the_expected_gain_on_the_due_date(student):
    card = list_cards(student)[0]

    point = next(item for item in card["chart"]["projection"] if item["day"] == card["dueDate"])

    gain = point["scoreWithGoal"] - point["scoreWithoutGoal"]
    assert gain == pytest.approx(card["expectedGain"], abs=0.11)


def test_unmeasured_area_shows_no_gain_or_chart(user, catalog):
    answer_session(user, catalog, start_session(user))

    card = list_cards(user, "practice_subtopic")[0]

    assert (card["expectedGain"], card["chart"]) == (None, None)


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"targetValue": 11}, "size_not_offered"),
        ({"dueDate": get_date(-1)}, "due_date_out_of_range"),
        ({"targetValue": 30, "dueDate": get_date(0)}, "due_date_out_of_range"),
    ],
)
def test_adjustment_that_was_not_offered_is_refused(student, fields, expected_code):
    response = request_acceptance(student, list_cards(student)[0], **fields)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_accepting_one_at_its_largest_size_leaves_the_others_pending(student):
    accept_card(student, list_cards(student)[0], targetValue=30)

    statuses = [card["status"] for card in get_stored_set(student)["recommendations"]]

    assert statuses == ["accepted", "pending", "pending"]


def test_two_adjustments_that_do_not_fit_together_are_refused(student):
    first_card, second_card, _ = list_cards(student)
    accept_card(student, first_card, targetValue=10, dueDate=get_date(0))

    response = request_acceptance(student, second_card, dueDate=get_date(0))

    assert response.json["code"] == "goal_does_not_fit"


def test_recommendation_is_stale_after_its_area_is_passed(student):
    card = list_cards(student)[0]
    record_result(student, "A", get_date(0))

    response = request_acceptance(student, card)

    assert (response.status_code, response.json["code"]) == (409, "recommendation_stale")
    assert get_stored_set(student)["isOutdated"]


def test_recommendation_is_stale_after_its_due_date(student, set_time):
    card = list_cards(student)[0]
    set_time(get_evening(7))

    assert request_acceptance(student, card).json["code"] == "recommendation_stale"


def test_superseded_recommendation_is_stale(student, set_time):
    card = list_cards(student)[0]
    set_time(get_evening(1))
    recommend(student)

    assert request_acceptance(student, card).json["code"] == "recommendation_stale"


def test_recommendation_can_still_be_accepted_on_the_next_day(student, set_time):
    card = list_cards(student)[0]
    set_time(get_evening(1))

    assert request_acceptance(student, card).status_code == 200


@pytest.mark.parametrize("decision", ["accept", "dismiss"])
def test_recommendation_of_another_user_returns_404(student, create_user, decision):
    path = f"/goals/recommendations/{list_cards(student)[0]['id']}/{decision}"

    assert create_user().post(path, json={}).status_code == 404
