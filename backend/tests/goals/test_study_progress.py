"""Study goals count their own progress."""

import pytest

from tests.support.certification import record_result, set_exam_date
from tests.support.goals import (
    HYDRAULICS,
    SUNDAY_NOON,
    accept_kind,
    build_results,
    get_date,
    get_evening,
    get_goal,
    list_cards,
    run_drill,
    update_account,
)
from tests.support.practice import (
    answer_session,
    complete_session,
    list_question_ids,
    practice_questions,
    request_session,
    start_session,
)


@pytest.fixture
def goal(student):
    return accept_kind(student, "practice_subtopic")


@pytest.fixture
def premium_student(create_student, weak_hydraulics_results):
    user = create_student(weak_hydraulics_results, plan="premium")
    set_exam_date(user, "A", get_date(10))
    return user


def test_each_session_reports_the_progress_that_it_made(student, catalog, goal):
    def run_and_report():
        summary = run_drill(student, catalog, goal)
        (item,) = student.get(f"/sessions/{summary['id']}/goals").json["items"]
        return item["progressBefore"], item["goal"]["progressValue"], item["goal"]["status"]

    assert [run_and_report(), run_and_report()] == [(0, 10, "open"), (10, 20, "done")]


@pytest.mark.parametrize(("answered_at", "expected"), [(get_evening(1), 3), (SUNDAY_NOON, 0)])
def test_late_answers_count_only_if_given_after_acceptance(
    student, catalog, goal, set_time, answered_at, expected
):
    set_time(get_evening(8))

    practice_questions(student, catalog, list_question_ids(catalog, HYDRAULICS, 3), at=answered_at)

    assert get_goal(student, goal)["progressValue"] == expected


def test_progress_is_announced_to_the_users_devices(student, catalog, goal, monkeypatch):
    events = []
    monkeypatch.setattr(
        "longeron.core.realtime.socketio.emit", lambda event, *_, **__: events.append(event)
    )

    run_drill(student, catalog, goal)

    assert events == ["goals_changed"]


def test_next_goal_is_the_one_due_first(student):
    goals = [accept_kind(student, "review_missed_questions", dueDate=get_date(1))]
    goals.append(accept_kind(student, "practice_subtopic"))

    assert student.get("/goals/next").json["goal"]["id"] == goals[0]["id"]


@pytest.mark.parametrize(("is_correct", "expected"), [(True, 10), (False, 0)])
def test_only_a_correct_answer_clears_a_miss(student, catalog, is_correct, expected):
    goal = accept_kind(student, "review_missed_questions", targetValue=10)

    run_drill(student, catalog, goal, is_correct=is_correct)

    assert get_goal(student, goal)["progressValue"] == expected


def test_diagnostic_completes_its_goal(user, catalog):
    goal = accept_kind(user, "take_diagnostic")

    answer_session(user, catalog, start_session(user, "diagnostic"))

    assert get_goal(user, goal)["status"] == "done"


def test_used_diagnostic_is_not_recommended_again_on_the_free_plan(create_student, set_time):
    user = create_student()
    complete_session(user, start_session(user, "diagnostic"))
    set_time(get_evening(15))

    assert list_cards(user, "take_diagnostic") == []


def test_session_counts_only_when_it_was_answered(user, catalog):
    goal = accept_kind(user, "complete_sessions")

    complete_session(user, start_session(user))
    run_drill(user, catalog, goal)

    assert get_goal(user, goal)["progressValue"] == 1


def test_undersampled_subtopics_are_covered_in_the_stated_sessions(create_student, catalog):
    gaps = {"AM.I.B": "", "AM.I.C": "", "AM.I.D": "", "AM.I.H": "1"}
    user = create_student(build_results(catalog, "G", "111", gaps))
    user.patch("/goals/preferences", json={"mutedKinds": ["practice_subtopic"]})
    (card,) = list_cards(user, "assess_undersampled_subtopics")
    goal = accept_kind(user, card["kind"])

    for _ in range(card["sessionCount"]):
        run_drill(user, catalog, goal)

    assert goal["text"] == "Try the 4 General subjects you’ve barely touched"
    assert get_goal(user, goal)["status"] == "done"


def test_reviewed_test_report_is_done_and_not_offered_again(student, catalog):
    codes = "AM.II.A.K1 AM.II.F.K1 AM.II.F.K3 AM.II.F.S2 AM.II.K.K2"
    record_result(student, "A", get_date(-1), is_passed=False, missedAcsCodes=codes)
    goal = accept_kind(student, "review_test_report")

    run_drill(student, catalog, goal, is_correct=False)

    assert get_goal(student, goal)["status"] == "done"
    assert list_cards(student, "review_test_report") == []


@pytest.mark.parametrize(("is_correct", "expected"), [(True, "done"), (False, "open")])
def test_practice_test_goal_needs_the_target_score(premium_student, catalog, is_correct, expected):
    goal = accept_kind(premium_student, "take_practice_test")

    session = start_session(premium_student, "practice_test", area=goal["action"]["area"])
    answer_session(premium_student, catalog, session, is_correct=is_correct)

    assert get_goal(premium_student, goal)["status"] == expected


def test_practice_test_goal_closes_when_premium_lapses(premium_student, execute_sql):
    goal = accept_kind(premium_student, "take_practice_test")

    execute_sql("UPDATE users SET plan_expires_at = created_at")

    assert get_goal(premium_student, goal)["closeReason"] == "premium_ended"


def test_pass_closes_the_areas_goal_with_the_reason(student, goal):
    record_result(student, "A", get_date(0))

    assert get_goal(student, goal)["closeMessage"] == "Closed because you passed the test."


def test_closed_goal_starts_no_drill(student, goal):
    update_account(student, targetAreas=["G"])

    assert request_session(student, "drill", goalId=goal["id"]).json["code"] == "goal_not_open"


def test_recommended_goal_cannot_be_marked_done_manually(student, goal):
    response = student.patch(f"/goals/{goal['id']}", json={"status": "done"})

    assert response.json["code"] == "goal_not_editable"


def test_dropped_goal_can_be_reopened_with_its_progress(student, catalog, goal):
    run_drill(student, catalog, goal)
    student.patch(f"/goals/{goal['id']}", json={"status": "dismissed"})

    reopened = student.patch(f"/goals/{goal['id']}", json={"status": "open"}).json

    assert (reopened["status"], reopened["progressValue"]) == ("open", 10)
