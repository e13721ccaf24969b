import pytest

from tests.support.concurrency import run_concurrently
from tests.support.practice import (
    answer_session,
    get_progress,
    get_remaining_session_count,
    list_question_ids,
    request_offline_session,
    request_session,
    start_session,
)


@pytest.fixture
def set_days_away(execute_sql):
    statement = "UPDATE users SET last_active_at = last_active_at - make_interval(days => :days)"
    return lambda day_count: execute_sql(statement, days=day_count)


def test_refresher_is_offered_after_eight_days(user, set_days_away):
    set_days_away(8)

    assert get_progress(user)["refresher"] == {"awayDayCount": 8, "questionCount": 5}


def test_refresher_is_not_offered_after_six_days(user, set_days_away):
    set_days_away(6)

    assert get_progress(user)["refresher"] is None


def test_offer_stays_after_other_activity(user, set_days_away):
    set_days_away(8)
    start_session(user)
    get_progress(user)

    assert get_progress(user)["refresher"] is not None


def test_dismissed_offer_is_gone(user, set_days_away):
    set_days_away(8)

    assert user.delete("/refresher").status_code == 204
    assert get_progress(user)["refresher"] is None


def test_offer_can_be_taken_once(user, set_days_away):
    set_days_away(8)
    start_session(user, "refresher")

    response = request_session(user, "refresher")

    assert (response.status_code, response.json["code"]) == (409, "refresher_not_offered")


def test_simultaneous_starts_take_the_offer_once(user, set_days_away):
    set_days_away(8)

    statuses = run_concurrently(lambda: request_session(user, "refresher").status_code, 4)

    assert sorted(statuses) == [201, 409, 409, 409]


def test_refresher_has_five_missed_questions(user, catalog, set_days_away):
    missed_session = start_session(user)
    answer_session(user, catalog, missed_session, is_correct=False)
    set_days_away(8)

    question_ids = start_session(user, "refresher")["questionIds"]

    assert len(set(question_ids) & set(missed_session["questionIds"])) == 5


def test_refresher_counts_toward_neither_quota_nor_pace(user, catalog, set_days_away):
    set_days_away(8)

    answer_session(user, catalog, start_session(user, "refresher"))

    assert get_remaining_session_count(user) == 3
    assert get_progress(user)["weeklyPace"]["completedCount"] == 0


def test_offline_refresher_without_an_offer_uses_a_weekly_session(user, catalog):
    request_offline_session(user, list_question_ids(catalog, "AM.I.A", 5), kind="refresher")

    assert get_remaining_session_count(user) == 2
