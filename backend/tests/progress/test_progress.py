from tests.support.certification import set_exam_date
from tests.support.practice import (
    answer_session,
    get_progress,
    list_question_ids,
    practice_questions,
    start_session,
)


def test_new_user_has_readiness_50_and_is_not_measured(user):
    progress = get_progress(user)

    assert (progress["readiness"], progress["isMeasured"]) == (50, False)


def test_new_user_has_40_red_subtopics_without_attempts(user):
    tiles = [(item["band"], item["attempts"]) for item in get_progress(user)["mastery"]]

    assert tiles == [("red", 0)] * 40


def test_forecasts_are_null_until_measured(user):
    forecasts = [(item["score"], item["label"]) for item in get_progress(user)["forecasts"]]

    assert forecasts == [(None, "not_measured")] * 3


def test_diagnostic_measures_all_three_forecasts(user, catalog):
    answer_session(user, catalog, start_session(user, "diagnostic"))

    forecasts = get_progress(user)["forecasts"]

    assert [item["label"] for item in forecasts] == ["likely_pass"] * 3
    assert all(item["lowerBound"] < item["score"] < item["upperBound"] for item in forecasts)


def test_readiness_counts_only_target_areas(user, catalog):
    practice_questions(user, catalog, list_question_ids(catalog, "AM.I.A", 10))
    assert get_progress(user)["readiness"] > 50

    user.patch("/account", json={"targetAreas": ["A"]})

    assert get_progress(user)["readiness"] == 50


def test_weekly_pace_counts_completed_sessions_of_this_week(create_user, catalog, set_time):
    set_time("2027-01-10T23:00:00-06:00")
    user = create_user()
    answer_session(user, catalog, start_session(user))
    set_time("2027-01-11T08:00:00-06:00")
    answer_session(user, catalog, start_session(user))
    start_session(user)

    expected = {"weekKey": "2027-W02", "completedCount": 1, "goal": 3}
    assert get_progress(user)["weeklyPace"] == expected


def test_countdowns_use_the_local_date(user, set_time):
    set_exam_date(user, "A", "2027-02-01")
    set_exam_date(user, "P", "2027-01-10")
    set_time("2027-01-11T23:30:00-06:00")

    countdowns = [(item["area"], item["daysLeft"]) for item in get_progress(user)["countdowns"]]

    assert countdowns == [("P", -1), ("A", 21)]


def test_passed_area_has_no_countdown(user, execute_sql):
    set_exam_date(user, "G", "2027-02-01")
    execute_sql("UPDATE users SET passed_areas = '{G}'")

    assert get_progress(user)["countdowns"] == []


def test_recent_sessions_report_the_answers_included(user, catalog):
    completed = answer_session(user, catalog, start_session(user))
    active = start_session(user)

    assert get_progress(user)["recentSessions"] == [
        {"id": active["id"], "status": "active", "answerCount": 0},
        {"id": completed["id"], "status": "completed", "answerCount": 15},
    ]
