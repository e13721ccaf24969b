"""The forecast of the score on the real test, in percent."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

import numpy as np

from longeron.modules.learner.ratings import (
    AREA_INDEX,
    Ability,
    AreaRating,
    Prediction,
    apply_decay,
    get_ability,
    get_offset_index,
    include_subtopic,
    predict_answer,
)

PASS_SCORE = 70
READY_SCORE = 80
MIN_FIRST_ATTEMPTS = 20
# Half-width of a central 80% normal interval, in standard deviations.
RANGE_Z_SCORE = 1.2816
# Variance, in logits, of the difficulty of a test's questions.
TEST_DIFFICULTY_VARIANCE = 0.35


class ForecastLabel(StrEnum):
    LIKELY_PASS = "likely_pass"
    BORDERLINE = "borderline"
    NOT_YET = "not_yet"
    NOT_MEASURED = "not_measured"


@dataclass(frozen=True)
class Forecast:
    """The bounds are whole percents, so that the label agrees with the range that users see.

    With the label NOT_MEASURED the numbers are mostly the prior and must not be shown.
    """

    score: float
    lower_bound: int
    upper_bound: int
    pass_probability: float
    first_attempt_count: int

    @property
    def is_measured(self) -> bool:
        return self.first_attempt_count >= MIN_FIRST_ATTEMPTS

    @property
    def label(self) -> ForecastLabel:
        if not self.is_measured:
            return ForecastLabel.NOT_MEASURED
        if self.lower_bound >= PASS_SCORE:
            return ForecastLabel.LIKELY_PASS
        if self.upper_bound < PASS_SCORE:
            return ForecastLabel.NOT_YET
        return ForecastLabel.BORDERLINE


def predict_test_answer(ability: Ability, added_logits: float = 0.0) -> Prediction:
    """Predict the answer to an unseen test question of unknown difficulty."""
    return predict_answer(
        Ability(ability.mean + added_logits, ability.variance + TEST_DIFFICULTY_VARIANCE)
    )


def compute_forecast(
    rating: AreaRating, test_weights: Mapping[str, float], test_length: int, now: datetime
) -> Forecast:
    """Forecast a test of `test_length` questions. `test_weights` maps subtopics to shares of 1."""
    rating = apply_decay(rating, now)
    for subtopic in test_weights:
        rating = include_subtopic(rating, subtopic)

    score = 0.0
    gradient = np.zeros(len(rating.mean))
    for subtopic, weight in test_weights.items():
        probability, slope = predict_test_answer(get_ability(rating, subtopic))
        score += weight * probability
        gradient[get_offset_index(rating, subtopic)] = weight * slope
    gradient[AREA_INDEX] = gradient.sum()

    rating_variance = float(gradient @ rating.covariance @ gradient)
    sampling_variance = score * (1 - score) / test_length
    deviation = math.sqrt(rating_variance + sampling_variance)
    return Forecast(
        score=100 * score,
        lower_bound=round(100 * max(score - RANGE_Z_SCORE * deviation, 0)),
        upper_bound=round(100 * min(score + RANGE_Z_SCORE * deviation, 1)),
        pass_probability=math.erfc((PASS_SCORE / 100 - score) / (deviation * math.sqrt(2))) / 2,
        first_attempt_count=rating.first_attempt_count,
    )
