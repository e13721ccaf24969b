"""The date on which the forecast is expected to reach READY_SCORE."""

import math
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from longeron.modules.learner.forecast import READY_SCORE, Forecast
from longeron.modules.learner.standing import SubtopicStanding, compute_marginal_gain

PLANNING_BLOCK_SIZE = 5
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
    ready_date: date | None = None
    required_question_count: int | None = None


def count_required_questions(
    standings: Sequence[SubtopicStanding], required_gain: float
) -> int | None:
    """Return how many questions, best first, gain `required_gain`; None if the bank cannot."""
    planned_counts: Counter[int] = Counter()
    next_gains = [compute_marginal_gain(standing, 0, PLANNING_BLOCK_SIZE) for standing in standings]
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
    return planned_counts.total()


def project_ready_date(
    forecast: Forecast, standings: Sequence[SubtopicStanding], answers_per_day: float, today: date
) -> ReadyProjection:
    """Return the date on which the forecast reaches READY_SCORE, or the reason there is none."""
    if not forecast.is_measured:
        return ReadyProjection(ReadyStatus.NOT_MEASURED)
    if round(forecast.score) >= READY_SCORE:
        return ReadyProjection(ReadyStatus.ALREADY_READY)
    question_count = count_required_questions(standings, READY_SCORE - forecast.score)
    if question_count is None:
        return ReadyProjection(ReadyStatus.NOT_ENOUGH_QUESTIONS)
    if answers_per_day <= 0:
        return ReadyProjection(ReadyStatus.NO_RECENT_PRACTICE, None, question_count)
    day_count = math.ceil(question_count / answers_per_day)
    if day_count > MAX_PROJECTION_DAYS:
        return ReadyProjection(ReadyStatus.PACE_TOO_LOW, None, question_count)
    return ReadyProjection(ReadyStatus.PROJECTED, today + timedelta(days=day_count), question_count)
