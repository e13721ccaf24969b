"""Dismissals and preferences change later advice."""

import pytest

from tests.support.certification import set_exam_date
from tests.support.goals import (
    HYDRAULICS,
    accept_card,
    accept_kind,
    dismiss_card,
    get_date,
    get_evening,
    list_cards,
    run_drill,
)


def list_subtopics(user):
    return [card["subtopic"] for card in list_cards(user, "practice_subtopic")]


def update_preferences(user, **changes):
    return user.patch("/goals/preferences", json=changes)


def test_dismissed_recommendation_is_in_the_history(student):
    dismiss_card(student, list_cards(student)[0])

    (goal,) = student.get("/goals?status=dismissed").json["items"]

    assert (goal["subtopic"], goal["dismissReason"]) == (HYDRAULICS, "deferred")


@pytest.mark.parametrize(("day_offset", "is_offered"), [(6, False), (8, True)])
def test_deferred_goal_is_hidden_for_seven_days(student, set_time, day_offset, is_offered):
    dismiss_card(student, list_cards(student)[0])
    set_time(get_evening(day_offset))

    assert (HYDRAULICS in list_subtopics(student)) is is_offered


def test_too_large_shrinks_later_goals(student):
    set_exam_date(student, "A", get_date(10))
    update_preferences(student, mutedKinds=["complete_checklist_item"])
    cards = list_cards(student)

    dismiss_card(student, cards[0], reason="too_large")

    assert [card["targetValue"] for card in cards[:2]] == [20, 10]
    assert [card["targetValue"] for card in list_cards(student)[:2]] == [10, 5]


def test_already_mastered_offers_a_short_check(student):
    dismiss_card(student, list_cards(student)[0], reason="already_mastered")

    assert list_cards(student)[0]["text"].startswith("Take a 5-question hydraulics check")


@pytest.mark.parametrize(("is_correct", "is_offered"), [(True, False), (False, True)])
def test_check_result_decides_whether_the_subtopic_returns(
    student, catalog, set_time, is_correct, is_offered
):
    dismiss_card(student, list_cards(student)[0], reason="already_mastered")
    run_drill(student, catalog, accept_kind(student, "practice_subtopic"), is_correct=is_correct)
    # The dismissal has expired, and the user has not been away long enough to get only one drill.
    set_time(f"{get_date(8)}T09:00:00-06:00")

    assert (HYDRAULICS in list_subtopics(student)) is is_offered


def test_not_relevant_given_after_the_dismissal_mutes_the_kind(student, set_time):
    card = list_cards(student)[0]
    dismiss_card(student, card)
    dismiss_card(student, card, reason="not_relevant")
    set_time(get_evening(60))

    assert list_subtopics(student) == []


def test_unmuted_kind_is_offered_again(student):
    dismiss_card(student, list_cards(student)[0], reason="not_relevant")

    update_preferences(student, mutedKinds=[])

    assert HYDRAULICS in list_subtopics(student)


def test_undo_restores_the_recommendations(student):
    cards = list_cards(student)
    dismiss_card(student, cards[0], reason="not_relevant")

    student.delete(f"/goals/recommendations/{cards[0]['id']}/dismiss")

    assert list_cards(student) == cards


def test_accepted_recommendation_cannot_be_dismissed(student):
    goal = accept_card(student, list_cards(student)[0])

    response = student.post(f"/goals/recommendations/{goal['id']}/dismiss", json={})

    assert response.json["code"] == "recommendation_accepted"


def test_one_short_study_day_gets_one_small_goal(student):
    update_preferences(student, studyDays=[6], minutesPerDay=15)

    (card,) = [card for card in list_cards(student) if card["sessionCount"]]

    assert card["minutes"] == 15
    assert card["dueDate"] >= get_date(5)


def test_skipping_the_preferences_records_the_prompt(user):
    before = user.get("/goals/preferences").json

    assert not before["wasPrompted"]
    assert update_preferences(user).json == {**before, "wasPrompted": True}


@pytest.mark.parametrize(
    "changes", [{"studyDays": []}, {"studyDays": [0]}, {"minutesPerDay": 0}, {"mutedKinds": ["x"]}]
)
def test_invalid_preferences_return_422(user, changes):
    assert update_preferences(user, **changes).status_code == 422
