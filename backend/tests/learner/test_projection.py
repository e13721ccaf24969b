from datetime import timedelta

import pytest

from longeron.core.areas import Area
from longeron.modules.learner.projection import ReadyStatus, project_ready_date
from longeron.modules.learner.standing import (
    build_area_standings,
    build_standing,
    compute_expected_gain,
)
from tests.learner.builders import NOW, answer_area, answer_unseen, build_state

GENERAL = Area.GENERAL
BORDERLINE_RESULTS = [True, False, True]


def get_gain(state, subtopic, question_count):
    return compute_expected_gain(build_standing(state, subtopic, NOW), question_count)


def project_after(results, answers_per_day, questions_per_subtopic=30):
    state = build_state(questions_per_subtopic)
    answer_area(state, GENERAL, results)
    forecast = state.compute_forecast(GENERAL, NOW)
    standings = build_area_standings(state, GENERAL, NOW)
    return project_ready_date(forecast, standings, answers_per_day, NOW.date())


def test_weak_subtopic_gains_more_than_a_strong_one():
    state = build_state()
    answer_unseen(state, "AM.I.B", [True, False] * 5)
    answer_unseen(state, "AM.I.C", [True] * 10)

    assert get_gain(state, "AM.I.B", 10) > get_gain(state, "AM.I.C", 10)


def test_gain_is_proportional_to_test_weight():
    state = build_state()

    assert get_gain(state, "AM.I.A", 10) == pytest.approx(2 * get_gain(state, "AM.I.B", 10))


def test_questions_beyond_the_unseen_ones_gain_little():
    state = build_state()
    answer_unseen(state, "AM.I.B", [True, False, True, True, False] * 5)

    assert get_gain(state, "AM.I.B", 10) < 1.3 * get_gain(state, "AM.I.B", 5)


def test_faster_pace_gives_an_earlier_ready_date():
    fast, slow = (project_after(BORDERLINE_RESULTS, pace).ready_date for pace in (20, 5))

    assert NOW.date() < fast < slow < NOW.date() + timedelta(days=90)


@pytest.mark.parametrize(
    ("results", "answers_per_day", "questions_per_subtopic", "expected"),
    [
        ([True], 10, 30, ReadyStatus.NOT_MEASURED),
        ([True] * 5, 10, 30, ReadyStatus.ALREADY_READY),
        (BORDERLINE_RESULTS, 0, 30, ReadyStatus.NO_RECENT_PRACTICE),
        (BORDERLINE_RESULTS, 0.1, 30, ReadyStatus.PACE_TOO_LOW),
        ([False] * 3, 10, 4, ReadyStatus.NOT_ENOUGH_QUESTIONS),
    ],
)
def test_missing_ready_date_has_a_reason(
    results, answers_per_day, questions_per_subtopic, expected
):
    projection = project_after(results, answers_per_day, questions_per_subtopic)

    assert (projection.status, projection.ready_date) == (expected, None)


def test_repeats_count_toward_the_ready_date():
    projection = project_after(BORDERLINE_RESULTS, 10, questions_per_subtopic=16)

    unseen_count = 12 * (16 - len(BORDERLINE_RESULTS))
    assert projection.status is ReadyStatus.PROJECTED
    assert projection.required_question_count > unseen_count


def test_small_bank_reports_the_score_that_its_unseen_questions_reach():
    projection = project_after(BORDERLINE_RESULTS, 10, questions_per_subtopic=8)

    assert projection.required_question_count == 12 * (8 - len(BORDERLINE_RESULTS))
    assert 67 < projection.target_score < 80
