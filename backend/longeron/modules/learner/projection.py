"""The date on which the forecast is expected to reach READY_SCORE."""

import math
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from enum import StrEnum

from longeron.modules.learner.forecast import READY_SCORE, Forecast
from longeron.modules.learner.standing import (
    SubtopicStanding,
    compute_expected_gain,
    compute_marginal_gain,
)

PLANNING_BLOCK_SIZE = 5
# Later attempts at a question teach almost nothing.
MAX_ATTEMPTS_PER_QUESTION = 3
# Real sessions include reviews and stronger subtopics, so they need more than the best order does.
SELECTION_OVERHEAD_FACTOR = 1.1
MAX_PROJECTION_DAYS = 365


class ReadyStatus(StrEnum):
    PROJECTED = "projected"
    ALREADY_READY = "already_ready"
    NOT_MEASURED = "not_measured"
    NO_RECENT_PRACTICE = "no_recent_practice"
    PACE_TOO_LOW = "pace_too_low"
    NOT_ENOUGH_QUESTIONS = "not_enough_questions"


@dataclass(frozen=True)
class ReadyProjection:
    status: ReadyStatus
    # The questions that bring the forecast to `target_score`.
    required_question_count: int | None = None
    ready_date: date | None = None
    target_score: int = READY_SCORE


def project_ready_date(
    forecast: Forecast, standings: Sequence[SubtopicStanding], answers_per_day: float, today: date
) -> ReadyProjection:
    """Return the date on which the forecast reaches READY_SCORE, or the reason there is none."""
    if not forecast.is_measured:
        return ReadyProjection(ReadyStatus.NOT_MEASURED)
    if round(forecast.score) >= READY_SCORE:
        return ReadyProjection(ReadyStatus.ALREADY_READY)
    # Half a point below READY_SCORE rounds up to it.
    question_count = _count_required_questions(standings, READY_SCORE - 0.5 - forecast.score)
    if question_count is None:
        return _project_unseen_questions(forecast, standings)
    if answers_per_day <= 0:
        return ReadyProjection(ReadyStatus.NO_RECENT_PRACTICE, question_count)
    day_count = math.ceil(question_count / answers_per_day)
    if day_count > MAX_PROJECTION_DAYS:
        return ReadyProjection(ReadyStatus.PACE_TOO_LOW, question_count)
    return ReadyProjection(ReadyStatus.PROJECTED, question_count, today + timedelta(days=day_count))


def _count_required_questions(
    standings: Sequence[SubtopicStanding], required_gain: float
) -> int | None:
    """Return how many questions gain `required_gain`, or None if the bank cannot."""
    standings = [_include_repeats(standing) for standing in standings]
    planned_counts: Counter[int] = Counter()
    next_gains = [compute_expected_gain(standing, PLANNING_BLOCK_SIZE) for standing in standings]
    while required_gain > 0:
        best_gain = max(next_gains, default=0)
        if best_gain <= 0:
            return None
        index = next_gains.index(best_gain)
        required_gain -= best_gain
        planned_counts[index] += PLANNING_BLOCK_SIZE
        next_gains[index] = compute_marginal_gain(
            standings[index], planned_counts[index], PLANNING_BLOCK_SIZE
        )
    block_count = round(SELECTION_OVERHEAD_FACTOR * planned_counts.total() / PLANNING_BLOCK_SIZE)
    return block_count * PLANNING_BLOCK_SIZE


def _include_repeats(standing: SubtopicStanding) -> SubtopicStanding:
    """List each question once for every attempt that remains up to MAX_ATTEMPTS_PER_QUESTION."""
    attempt_counts = sorted(
        future_count
        for attempt_count in standing.attempt_counts
        for future_count in range(attempt_count, MAX_ATTEMPTS_PER_QUESTION)
    )
    return replace(standing, attempt_counts=tuple(attempt_counts))


def _project_unseen_questions(
    forecast: Forecast, standings: Sequence[SubtopicStanding]
) -> ReadyProjection:
    """Return the lower score that the unseen questions reach, if it is above the forecast."""
    gain = sum(compute_expected_gain(standing, standing.unseen_count) for standing in standings)
    target_score = round(forecast.score + gain)
    if target_score == round(forecast.score):
        return ReadyProjection(ReadyStatus.NOT_ENOUGH_QUESTIONS)
    question_count = sum(standing.unseen_count for standing in standings)
    return ReadyProjection(
        ReadyStatus.NOT_ENOUGH_QUESTIONS, question_count, target_score=target_score
    )
