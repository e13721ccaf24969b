"""Online logistic ratings for one area, with their uncertainty.

A subtopic's ability, in logits, is the area rating plus the subtopic's offset. The area rating, the
user's learning rate and the offsets form one Gaussian vector that a Kalman filter updates after
each answer. This is an Elo update whose step size comes from the covariance.
"""

import math
from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

AREA_INDEX = 0
LEARNING_RATE_INDEX = 1
FIRST_OFFSET_INDEX = 2

PRIOR_AREA_RATING = -0.2
PRIOR_AREA_VARIANCE = 0.9**2
PRIOR_OFFSET_VARIANCE = 1.0
# Logits gained in a subtopic per new question studied.
PRIOR_LEARNING_RATE = 0.065
PRIOR_LEARNING_RATE_VARIANCE = 0.035**2
MIN_LEARNING_RATE = 0.02

GUESS_PROBABILITY = 1 / 3
LOGITS_PER_DIFFICULTY_LEVEL = 0.7
MEDIUM_DIFFICULTY = 2

# Each earlier attempt multiplies what a question teaches by this ratio.
REPEAT_LEARNING_RATIO = 0.25
REPEAT_EVIDENCE_WEIGHT = 0.2
# Probability that one earlier attempt lets the user answer from recall.
RECALL_PROBABILITY = 0.55

DECAY_GRACE_DAYS = 3
DECAY_TIME_CONSTANT_DAYS = 90
MAX_DECAY_LOGITS = 0.9
MAX_DECAY_VARIANCE = 0.3


@dataclass(frozen=True, eq=False)
class AreaRating:
    """`mean` holds the area rating, the learning rate, then one offset per item of `subtopics`."""

    subtopics: tuple[str, ...] = ()
    mean: NDArray[np.float64] = field(
        default_factory=lambda: np.array([PRIOR_AREA_RATING, PRIOR_LEARNING_RATE])
    )
    covariance: NDArray[np.float64] = field(
        default_factory=lambda: np.diag([PRIOR_AREA_VARIANCE, PRIOR_LEARNING_RATE_VARIANCE])
    )
    first_attempt_count: int = 0
    last_answered_at: datetime | None = None

    @property
    def learning_rate(self) -> float:
        return max(float(self.mean[LEARNING_RATE_INDEX]), MIN_LEARNING_RATE)


class Ability(NamedTuple):
    mean: float
    variance: float


class Prediction(NamedTuple):
    probability: float
    # Derivative of `probability` with respect to the ability's mean.
    slope: float


def predict_answer(
    ability: Ability, difficulty_logits: float = 0.0, floor: float = GUESS_PROBABILITY
) -> Prediction:
    """Return the probability of a correct answer, averaged over the ability's uncertainty."""
    # The probit approximation of a logistic function integrated over a Gaussian.
    scale = 1 / math.sqrt(1 + math.pi * ability.variance / 8)
    knowledge = 1 / (1 + math.exp(-scale * (ability.mean - difficulty_logits)))
    return Prediction(
        probability=floor + (1 - floor) * knowledge,
        slope=(1 - floor) * knowledge * (1 - knowledge) * scale,
    )


def get_ability(rating: AreaRating, subtopic: str) -> Ability:
    area_mean = rating.mean.item(AREA_INDEX)
    area_variance = rating.covariance.item(AREA_INDEX, AREA_INDEX)
    if subtopic not in rating.subtopics:
        return Ability(area_mean, area_variance + PRIOR_OFFSET_VARIANCE)
    index = get_offset_index(rating, subtopic)
    offset_variance = rating.covariance.item(index, index)
    cross_covariance = rating.covariance.item(AREA_INDEX, index)
    return Ability(
        area_mean + rating.mean.item(index), area_variance + offset_variance + 2 * cross_covariance
    )


def get_offset_index(rating: AreaRating, subtopic: str) -> int:
    return FIRST_OFFSET_INDEX + rating.subtopics.index(subtopic)


def include_subtopic(rating: AreaRating, subtopic: str) -> AreaRating:
    """Return `rating` with an offset for `subtopic`, at the prior if it had none."""
    if subtopic in rating.subtopics:
        return rating
    size = len(rating.mean) + 1
    covariance = np.zeros((size, size))
    covariance[:-1, :-1] = rating.covariance
    covariance[-1, -1] = PRIOR_OFFSET_VARIANCE
    return replace(
        rating,
        subtopics=(*rating.subtopics, subtopic),
        mean=np.append(rating.mean, 0.0),
        covariance=covariance,
    )


def apply_decay(rating: AreaRating, now: datetime) -> AreaRating:
    """Lower the area rating and widen its variance for the time since `last_answered_at`.

    Pass a stored rating: applying this function to its own result decays twice.
    """
    if rating.last_answered_at is None:
        return rating
    idle_days = (now - rating.last_answered_at) / timedelta(days=1) - DECAY_GRACE_DAYS
    if idle_days <= 0:
        return rating
    decay_fraction = 1 - math.exp(-idle_days / DECAY_TIME_CONSTANT_DAYS)
    mean, covariance = rating.mean.copy(), rating.covariance.copy()
    mean[AREA_INDEX] -= MAX_DECAY_LOGITS * decay_fraction
    covariance[AREA_INDEX, AREA_INDEX] += MAX_DECAY_VARIANCE * decay_fraction
    return replace(rating, mean=mean, covariance=covariance)


def update_rating(
    rating: AreaRating,
    *,
    subtopic: str,
    difficulty: int,
    is_correct: bool,
    earlier_attempt_count: int,
    answered_at: datetime,
) -> AreaRating:
    rating = include_subtopic(apply_decay(rating, answered_at), subtopic)
    rating = _apply_evidence(rating, subtopic, difficulty, is_correct, earlier_attempt_count)
    rating = _apply_learning(rating, subtopic, REPEAT_LEARNING_RATIO**earlier_attempt_count)
    return replace(
        rating,
        first_attempt_count=rating.first_attempt_count + (earlier_attempt_count == 0),
        last_answered_at=answered_at,
    )


def _apply_evidence(
    rating: AreaRating, subtopic: str, difficulty: int, is_correct: bool, earlier_attempt_count: int
) -> AreaRating:
    # Recall raises the floor of a repeat, so memorizing the bank does not raise the rating.
    no_recall_probability = (1 - RECALL_PROBABILITY) ** min(earlier_attempt_count, 3)
    probability, slope = predict_answer(
        get_ability(rating, subtopic),
        difficulty_logits=(difficulty - MEDIUM_DIFFICULTY) * LOGITS_PER_DIFFICULTY_LEVEL,
        floor=1 - (1 - GUESS_PROBABILITY) * no_recall_probability,
    )
    weight = REPEAT_EVIDENCE_WEIGHT if earlier_attempt_count else 1.0
    offset_index = get_offset_index(rating, subtopic)
    result_covariance = slope * (rating.covariance[AREA_INDEX] + rating.covariance[offset_index])
    kalman_gain = weight * result_covariance / (probability * (1 - probability))
    return replace(
        rating,
        mean=rating.mean + kalman_gain * (is_correct - probability),
        covariance=rating.covariance - np.outer(kalman_gain, result_covariance),
    )


def _apply_learning(rating: AreaRating, subtopic: str, learning_factor: float) -> AreaRating:
    """Add `learning_factor` × the learning rate to the offset of `subtopic`."""
    transition = np.eye(len(rating.mean))
    transition[get_offset_index(rating, subtopic), LEARNING_RATE_INDEX] = learning_factor
    return replace(
        rating,
        mean=transition @ rating.mean,
        covariance=transition @ rating.covariance @ transition.T,
    )
