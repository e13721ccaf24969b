import pytest

from tests.support.practice import (
    get_progress,
    get_remaining_session_count,
    list_question_ids,
    practice_questions,
    request_offline_session,
    request_session,
    start_session,
)

LAST_WEEK = "2027-01-22T12:00:00-06:00"


@pytest.fixture
def user(create_user, set_time):
    """A free user who signed up on January 4. It is now Tuesday of week 2027-W04."""
    set_time("2027-01-04T12:00:00-06:00")
    user = create_user()
    set_time("2027-01-26T12:00:00-06:00")
    return user


@pytest.fixture
def question_ids(catalog):
    return list_question_ids(catalog, "AM.I.A", 15)


def test_prepared_sessions_are_disjoint_and_use_no_quota(user):
    sessions = user.get("/sessions/offline").json["weakAreaSessions"]

    assert len({key for session in sessions for key in session["questionIds"]}) == 45
    assert get_remaining_session_count(user) == 3


def test_offline_data_lists_correct_answers_of_the_last_seven_days(user, catalog, question_ids):
    practice_questions(user, catalog, question_ids[:1], at="2027-01-18T12:00:00-06:00")
    practice_questions(user, catalog, question_ids[1:2], at=LAST_WEEK)
    practice_questions(user, catalog, question_ids[2:3], is_correct=False)

    assert user.get("/sessions/offline").json["recentCorrectAnswers"] == [
        {"questionId": question_ids[1], "lastCorrectAt": "2027-01-22T18:00:00Z"}
    ]


def test_offline_session_counts_in_the_week_it_started(user, catalog, question_ids):
    practice_questions(user, catalog, question_ids, at=LAST_WEEK)

    assert get_remaining_session_count(user) == 3
    assert get_progress(user)["weeklyPace"]["completedCount"] == 0


def test_offline_sessions_overflow_into_the_current_week_then_get_402(user, question_ids):
    bodies = [request_offline_session(user, question_ids, LAST_WEEK).json for _ in range(7)]

    assert [body["weekKey"] for body in bodies[:6]] == ["2027-W03"] * 3 + ["2027-W04"] * 3
    assert bodies[6]["code"] == "session_limit_reached"


def test_refused_offline_session_is_accepted_after_the_reset(user, question_ids, set_time):
    for _ in range(3):
        start_session(user)
    started_at = "2027-01-26T09:00:00-06:00"
    assert request_offline_session(user, question_ids, started_at).status_code == 402

    set_time("2027-02-01T08:00:00-06:00")

    assert request_offline_session(user, question_ids, started_at).json["weekKey"] == "2027-W05"


@pytest.mark.parametrize("started_at", ["2027-01-11T12:00:00-06:00", "2027-03-01T12:00:00-06:00"])
def test_start_over_14_days_old_or_in_the_future_counts_this_week(user, question_ids, started_at):
    assert request_offline_session(user, question_ids, started_at).json["weekKey"] == "2027-W04"


def test_start_before_sign_up_counts_this_week(create_user, set_time, question_ids):
    set_time("2027-01-26T12:00:00-06:00")

    response = request_offline_session(create_user(), question_ids, LAST_WEEK)

    assert response.json["weekKey"] == "2027-W04"


def test_free_offline_session_is_held_to_15_questions(user, catalog):
    response = request_offline_session(user, list_question_ids(catalog, "AM.I.A", 16))

    assert (response.status_code, response.json["code"]) == (402, "premium_required")


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "diagnostic"},
        {"kind": "refresher"},
        {"startedAt": None},
        {"questionIds": []},
        {"questionIds": ["am-i-a-999"]},
        {"questionIds": ["am-i-a-001", "am-i-a-001"]},
    ],
)
def test_invalid_offline_start_returns_422(user, question_ids, fields):
    body = {"startedAt": LAST_WEEK, "questionIds": question_ids} | fields

    assert request_session(user, **body).status_code == 422


def test_earlier_offline_session_does_not_abandon_the_open_one(user, question_ids):
    session = start_session(user)

    request_offline_session(user, question_ids, LAST_WEEK)

    assert [item["id"] for item in get_progress(user)["openSessions"]] == [session["id"]]


def test_offline_retry_after_a_lost_reply_keeps_the_phones_questions(user, question_ids):
    session = start_session(user)

    response = request_offline_session(user, question_ids, id=session["id"])

    assert response.json["questionIds"] == question_ids
    assert get_remaining_session_count(user) == 2
