import pytest

from tests.support.certification import set_exam_date
from tests.support.goals import accept_kind, get_date, get_evening, get_goal, run_drill
from tests.support.practice import start_session


@pytest.fixture
def goal(student):
    """20 questions, accepted on Monday and due on Friday."""
    return accept_kind(student, "practice_subtopic")


def replan_goal(user, goal, **fields):
    return user.post(f"/goals/{goal['id']}/replan", json=fields).json


@pytest.mark.parametrize(
    ("day_offset", "expected"), [(1, "on_track"), (4, "behind"), (5, "overdue")]
)
def test_pace_of_a_goal_without_progress(student, goal, set_time, day_offset, expected):
    set_time(get_evening(day_offset))

    assert get_goal(student, goal)["pace"] == expected


def test_goal_is_not_behind_before_the_users_study_day(student, goal, set_time):
    student.patch("/goals/preferences", json={"studyDays": [5]})
    set_time(get_evening(4))

    assert get_goal(student, goal)["pace"] == "on_track"


def test_goal_is_not_behind_while_it_waits_for_the_quota(student, set_time):
    for _ in range(3):
        start_session(student)
    goal = accept_kind(student, "practice_subtopic")
    set_time(get_evening(7))

    assert get_goal(student, goal)["pace"] == "on_track"


def test_replanned_overdue_goal_is_on_track_with_its_progress(student, catalog, goal, set_time):
    run_drill(student, catalog, goal)
    set_time(get_evening(9))

    replanned = replan_goal(student, goal)

    assert (replanned["pace"], replanned["progressValue"]) == ("on_track", 10)


def test_replan_shrinks_the_goal_to_fit_before_the_exam(student, goal, set_time):
    set_time(get_evening(5))
    set_exam_date(student, "A", get_date(6))

    replanned = replan_goal(student, goal)

    assert replanned["text"] == "Answer 10 hydraulics questions"
    assert replanned["dueDate"] == get_date(5)


def test_replan_offers_no_size_that_is_already_reached(student, catalog, goal):
    run_drill(student, catalog, goal)

    sizes = student.get(f"/goals/{goal['id']}/replan").json["sizes"]

    assert [size["targetValue"] for size in sizes] == [20, 30]


def test_replan_is_refused_when_nothing_fits(student, goal):
    set_exam_date(student, "A", get_date(0))

    assert replan_goal(student, goal)["code"] == "goal_does_not_fit"
