from collections import Counter
from uuid import uuid4

from tests.support.concurrency import run_concurrently
from tests.support.practice import (
    get_progress,
    get_remaining_session_count,
    request_session,
    start_session,
)


def start_sessions(user, count):
    """Return how many of `count` starts were accepted."""
    return sum(request_session(user).status_code == 201 for _ in range(count))


def test_first_session_has_15_questions_and_leaves_two(user):
    session = start_session(user)

    assert len(set(session["questionIds"])) == 15
    assert get_remaining_session_count(user) == 2


def test_fourth_session_in_week_returns_402_with_next_monday(create_user, set_time):
    set_time("2027-01-06T12:00:00-06:00")
    user = create_user()
    start_sessions(user, 3)

    response = request_session(user)

    assert (response.status_code, response.json["code"]) == (402, "session_limit_reached")
    assert response.json["resetAt"] == "2027-01-11T00:00:00-06:00"


def test_ten_simultaneous_starts_give_three_sessions(user):
    statuses = run_concurrently(lambda: request_session(user).status_code, 10)

    assert Counter(statuses) == {201: 3, 402: 7}
    assert len(get_progress(user)["openSessions"]) == 1


def test_start_sent_twice_makes_one_session(user):
    session_id = str(uuid4())

    first, second = run_concurrently(lambda: start_session(user, id=session_id), 2)

    assert first == second
    assert get_remaining_session_count(user) == 2


def test_new_year_does_not_reset_iso_week_53(create_user, set_time):
    set_time("2026-12-31T12:00:00-06:00")
    user = create_user()
    start_sessions(user, 3)
    set_time("2027-01-01T12:00:00-06:00")

    assert request_session(user).json["resetAt"] == "2027-01-04T00:00:00-06:00"


def test_quota_resets_at_local_midnight_after_daylight_saving_ends(create_user, set_time):
    set_time("2027-11-07T23:30:00-06:00")
    user = create_user()

    assert start_sessions(user, 4) == 3
    set_time("2027-11-08T00:00:00-06:00")
    assert start_sessions(user, 1) == 1


def test_changing_time_zone_and_back_gives_one_reset(create_user, set_time):
    set_time("2027-01-10T22:00:00-08:00")
    user = create_user(timezone="America/Los_Angeles")
    accepted_count = start_sessions(user, 3)

    for timezone in ("America/New_York", "America/Los_Angeles"):
        user.patch("/account", json={"timezone": timezone})
        accepted_count += start_sessions(user, 4)
    set_time("2027-01-11T08:00:00-08:00")
    accepted_count += start_sessions(user, 1)

    assert accepted_count == 6


def test_premium_sessions_are_unlimited(premium_user):
    assert start_sessions(premium_user, 5) == 5


def test_second_diagnostic_in_month_returns_402_with_first_of_next_month(create_user, set_time):
    set_time("2027-01-02T12:00:00-06:00")
    user = create_user()
    start_session(user, "diagnostic")
    set_time("2027-01-20T12:00:00-06:00")

    response = request_session(user, "diagnostic")

    assert (response.status_code, response.json["code"]) == (402, "diagnostic_limit_reached")
    assert response.json["resetAt"] == "2027-02-01T00:00:00-06:00"


def test_diagnostic_uses_no_weekly_session(user):
    start_session(user, "diagnostic")

    assert get_remaining_session_count(user) == 3
