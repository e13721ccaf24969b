"""Advice agrees with what the user has just done, and with the test that comes next."""

from tests.support.certification import set_exam_date
from tests.support.goals import (
    HYDRAULICS,
    accept_kind,
    answer_questions,
    build_results,
    get_date,
    get_evening,
    list_cards,
    recommend,
    request_acceptance,
    run_drill,
    update_account,
)
from tests.support.practice import build_answers, complete_session, list_question_ids, start_session


def test_strong_subtopics_of_a_likely_pass_get_no_drill(create_student, catalog):
    user = create_student(build_results(catalog, "G", "1111011111"))

    assert list_cards(user, "practice_subtopic") == []


def test_booked_borderline_test_outranks_a_weaker_later_one(create_student, catalog):
    user = create_student(build_results(catalog, "G", "1101") | build_results(catalog, "P", "0101"))
    set_exam_date(user, "G", get_date(30))

    assert {card["area"] for card in list_cards(user, "practice_subtopic")} == {"G"}


def test_free_goal_drill_stays_in_the_goals_area(student, catalog):
    goal = accept_kind(student, "practice_subtopic")

    session = start_session(student, "drill", goalId=goal["id"])

    assert {catalog.questions[key].area for key in session["questionIds"]} == {"A"}


def test_user_back_after_a_gap_gets_one_drill(student, set_time):
    set_time(get_evening(20))

    kinds = [card["kind"] for card in list_cards(student)]

    assert kinds == ["complete_sessions", "practice_subtopic"]


def test_moved_exam_is_not_questioned_again_that_week(create_student, catalog):
    user = create_student(build_results(catalog, "P", "010010"))
    set_exam_date(user, "P", get_date(7))
    accept_kind(user, "reschedule_exam")

    set_exam_date(user, "P", get_date(8))

    assert list_cards(user, "reschedule_exam") == []


def test_user_far_from_passing_is_not_called_on_track(create_student, catalog):
    user = create_student(build_results(catalog, "P", "010010"))
    update_account(user, targetAreas=["P"])
    for card in list_cards(user):
        request_acceptance(user, card)

    assert recommend(user)["summary"].endswith("Finish your open goals before you add more.")


def test_review_is_larger_near_the_exam(student):
    student.patch("/goals/preferences", json={"mutedKinds": ["practice_subtopic"]})
    (early_card,) = list_cards(student, "review_missed_questions")

    set_exam_date(student, "A", get_date(10))

    (late_card,) = list_cards(student, "review_missed_questions")
    assert (early_card["targetValue"], late_card["targetValue"]) == (5, 10)


def test_completed_review_is_not_offered_again_at_once(student, catalog):
    run_drill(student, catalog, accept_kind(student, "review_missed_questions"))

    assert list_cards(student, "review_missed_questions") == []


def test_completed_review_is_offered_again_near_the_exam(student, catalog):
    run_drill(student, catalog, accept_kind(student, "review_missed_questions"))
    student.patch("/goals/preferences", json={"mutedKinds": ["practice_subtopic"]})

    set_exam_date(student, "A", get_date(10))

    assert len(list_cards(student, "review_missed_questions")) == 1


def test_miss_that_becomes_due_does_not_make_a_review_stale(create_student, catalog, set_time):
    *earlier_ids, later_id = list_question_ids(catalog, HYDRAULICS, 7)
    user = create_student(dict.fromkeys(earlier_ids, False), plan="premium")
    answer_questions(user, catalog, {later_id: False})
    set_time(f"{get_date(1)}T17:55:00-06:00")
    user.patch("/goals/preferences", json={"mutedKinds": ["take_diagnostic", "practice_subtopic"]})
    (card,) = list_cards(user, "review_missed_questions")

    set_time(f"{get_date(1)}T18:05:00-06:00")

    assert request_acceptance(user, card).status_code == 200


def test_practice_test_target_rises_after_a_passing_score(create_student, catalog, set_time):
    user = create_student(build_results(catalog, "A", "101101"), plan="premium")
    set_exam_date(user, "A", get_date(15))
    session = start_session(user, "practice_test", area="A")
    answers = build_answers(catalog, session["questionIds"][:71])
    answers += build_answers(catalog, session["questionIds"][71:], is_correct=False)
    complete_session(user, session, answers=answers)
    set_time(get_evening(5))

    (card,) = list_cards(user, "take_practice_test")

    assert card["targetValue"] == 80
