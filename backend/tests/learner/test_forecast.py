from datetime import timedelta

import pytest

from longeron.core.areas import Area
from longeron.modules.learner.forecast import Forecast, ForecastLabel, compute_forecast
from longeron.modules.learner.ratings import AreaRating, get_ability, update_rating
from tests.learner.builders import NOW, answer_area, answer_unseen, build_state

GENERAL = Area.GENERAL


@pytest.mark.parametrize(("attempt_count", "expected"), [(19, False), (20, True)])
def test_forecast_is_measured_from_20_first_attempts(attempt_count, expected):
    state = build_state()
    answer_unseen(state, "AM.I.A", [True] * attempt_count)

    assert state.compute_forecast(GENERAL, NOW).is_measured is expected


def test_repeats_are_not_first_attempts():
    state = build_state()
    for _ in range(25):
        state.apply_answer(state.bank.questions["AM.I.A-00"], True, NOW)

    assert state.compute_forecast(GENERAL, NOW).label is ForecastLabel.NOT_MEASURED


@pytest.mark.parametrize(
    ("lower_bound", "upper_bound", "expected"),
    [(70, 84, "likely_pass"), (69, 83, "borderline"), (56, 70, "borderline"), (55, 69, "not_yet")],
)
def test_label_follows_the_range(lower_bound, upper_bound, expected):
    assert Forecast(70, lower_bound, upper_bound, 0.5, first_attempt_count=20).label == expected


def test_forecast_stays_above_the_guessing_floor():
    state = build_state()
    answer_area(state, GENERAL, [False] * 30)

    assert 100 / 3 < state.compute_forecast(GENERAL, NOW).score < 40


def test_range_narrows_with_more_answers():
    state = build_state()
    answer_area(state, GENERAL, [True, False, True])
    early = state.compute_forecast(GENERAL, NOW)
    answer_area(state, GENERAL, [True, False, True] * 5)
    late = state.compute_forecast(GENERAL, NOW)

    assert late.upper_bound - late.lower_bound < early.upper_bound - early.lower_bound


def test_shorter_test_has_a_wider_range():
    short, long = (compute_forecast(AreaRating(), {"S": 1}, length, NOW) for length in (10, 100))

    assert short.lower_bound < long.lower_bound


def test_memorizing_questions_raises_readiness_but_not_the_label():
    state = build_state()
    answer_area(state, GENERAL, [False, True, False, False, True, False])
    for question_id in list(state.histories) * 4:
        state.apply_answer(state.bank.questions[question_id], True, NOW)

    assert state.compute_readiness([GENERAL]) == 100
    assert state.compute_forecast(GENERAL, NOW).label is ForecastLabel.NOT_YET


def test_forecast_decays_with_time_away():
    state = build_state()
    answer_area(state, GENERAL, [True, True, False, True])

    later = state.compute_forecast(GENERAL, NOW + timedelta(days=21))

    assert later.score < state.compute_forecast(GENERAL, NOW).score - 1


def test_hard_question_answered_correctly_raises_ability_more_than_an_easy_one():
    easy, hard = (
        update_rating(
            AreaRating(),
            subtopic="S",
            difficulty=difficulty,
            is_correct=True,
            earlier_attempt_count=0,
            answered_at=NOW,
        )
        for difficulty in (1, 3)
    )

    assert get_ability(hard, "S").mean > get_ability(easy, "S").mean
