"""Grading, mastery and readiness. The app repeats these rules; see test-vectors/practice.json.

The arithmetic runs on integer ten-thousandths, so that halves round up identically in every
language.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

INITIAL_SCORE = 0.5
INITIAL_READINESS = 50
AMBER_THRESHOLD = 0.6
GREEN_THRESHOLD = 0.8
MIN_RELIABLE_ATTEMPTS = 3
RECENT_RESULT_COUNT = 15
SCORE_SCALE = 10_000


class MasteryBand(StrEnum):
    RED = "red"
    AMBER = "amber"
    GREEN = "green"


@dataclass(frozen=True)
class Mastery:
    score: float = INITIAL_SCORE
    attempts: int = 0
    last_answered_at: datetime | None = None
    # Whether each of the last RECENT_RESULT_COUNT answers was correct, oldest first.
    recent_results: tuple[bool, ...] = ()

    @property
    def band(self) -> MasteryBand:
        return get_band(self.score)

    @property
    def is_weak(self) -> bool:
        return self.score < AMBER_THRESHOLD or self.attempts < MIN_RELIABLE_ATTEMPTS


def grade_answer(chosen_index: int | None, correct_index: int) -> bool:
    """Return whether the answer is correct. A blank (`chosen_index` None) is wrong."""
    return chosen_index == correct_index


def compute_next_score(score: float, is_correct: bool) -> float:
    """Return 0.7 × score + 0.3 × result, rounded to four decimals."""
    weighted_sum = 7 * round(score * SCORE_SCALE) + 3 * SCORE_SCALE * is_correct
    return divide_half_up(weighted_sum, 10) / SCORE_SCALE


def update_mastery(mastery: Mastery, is_correct: bool, answered_at: datetime) -> Mastery:
    return Mastery(
        score=compute_next_score(mastery.score, is_correct),
        attempts=mastery.attempts + 1,
        last_answered_at=answered_at,
        recent_results=(*mastery.recent_results, is_correct)[-RECENT_RESULT_COUNT:],
    )


def get_band(score: float) -> MasteryBand:
    if score >= GREEN_THRESHOLD:
        return MasteryBand.GREEN
    if score >= AMBER_THRESHOLD:
        return MasteryBand.AMBER
    return MasteryBand.RED


def compute_readiness(scores_and_question_counts: Iterable[tuple[float, int]]) -> int:
    """Return the mean score weighted by published question count, from 0 to 100."""
    weighted_sum = total_question_count = 0
    for score, question_count in scores_and_question_counts:
        weighted_sum += round(score * SCORE_SCALE) * question_count
        total_question_count += question_count
    if total_question_count == 0:
        return INITIAL_READINESS
    return divide_half_up(100 * weighted_sum, SCORE_SCALE * total_question_count)


def divide_half_up(dividend: int, divisor: int) -> int:
    return (2 * dividend + divisor) // (2 * divisor)
