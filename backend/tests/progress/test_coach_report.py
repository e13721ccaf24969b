from datetime import date, timedelta

from tests.support.practice import (
    build_answer,
    list_question_ids,
    practice_questions,
    start_session,
    submit_answers,
)


def get_general_report(user):
    return user.get("/progress/report").json["areas"][0]


def practice_general(user, catalog):
    """Answer 45 General questions, two thirds of them correctly."""
    session = start_session(user, areas=["G"], length=45)
    answers = [
        build_answer(catalog, question_id, is_correct=index % 3 > 0)
        for index, question_id in enumerate(session["questionIds"])
    ]
    submit_answers(user, session, answers)


def test_free_plan_gets_402(user):
    response = user.get("/progress/report")

    assert (response.status_code, response.json["code"]) == (402, "premium_required")


def test_trend_has_30_consecutive_dates_after_daylight_saving_starts(create_user, set_time):
    set_time("2027-03-15T00:30:00-05:00")

    trend = get_general_report(create_user(plan="premium"))["trend"]

    expected = [str(date(2027, 2, 14) + timedelta(days=offset)) for offset in range(30)]
    assert [point["date"] for point in trend] == expected


def test_trend_carries_readiness_over_days_without_practice(create_user, catalog, set_time):
    set_time("2027-01-04T12:00:00-06:00")
    user = create_user(plan="premium")
    practice_questions(user, catalog, list_question_ids(catalog, "AM.I.A", 5))
    earlier_readiness = get_general_report(user)["readiness"]
    set_time("2027-03-01T23:30:00-06:00")
    practice_questions(user, catalog, list_question_ids(catalog, "AM.I.B", 5))
    set_time("2027-03-05T12:00:00-06:00")

    report = get_general_report(user)

    expected = [earlier_readiness] * 25 + [report["readiness"]] * 5
    assert [point["readiness"] for point in report["trend"]] == expected
    assert report["readinessChange"] == report["readiness"] - earlier_readiness > 0


def test_weakest_five_start_with_the_lowest_score(premium_user, catalog):
    question_ids = list_question_ids(catalog, "AM.I.K", 2) + list_question_ids(catalog, "AM.I.H", 1)
    practice_questions(premium_user, catalog, question_ids, is_correct=False)

    weakest = [item["subtopic"] for item in get_general_report(premium_user)["weakestSubtopics"]]

    assert (weakest[:2], len(weakest)) == (["AM.I.K", "AM.I.H"], 5)


def test_ready_date_is_projected_from_the_recent_pace(premium_user, catalog):
    practice_general(premium_user, catalog)

    report = get_general_report(premium_user)

    assert report["projection"]["sessionsPerWeek"] == 3
    assert report["projection"]["readyDate"] > report["trend"][-1]["date"]


def test_three_weeks_away_leave_no_ready_date(create_user, catalog, set_time):
    set_time("2027-01-04T12:00:00-06:00")
    user = create_user(plan="premium")
    practice_general(user, catalog)
    set_time("2027-01-25T12:00:00-06:00")

    projection = get_general_report(user)["projection"]

    assert (projection["status"], projection["readyDate"]) == ("no_recent_practice", None)
