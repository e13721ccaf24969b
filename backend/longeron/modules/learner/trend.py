"""Daily snapshots of an area, and the trend and pace that follow from them."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta

from longeron.core.areas import Area
from longeron.modules.learner.mastery import INITIAL_READINESS
from longeron.modules.learner.state import LearnerScores

TREND_DAY_COUNT = 30
PACE_DAY_COUNT = 14
MIN_PACE_DAY_COUNT = 7


@dataclass(frozen=True)
class DailySnapshot:
    area: Area
    day: date
    readiness: int
    # None while the forecast is not measured.
    forecast_score: float | None
    total_answer_count: int


def take_snapshot(scores: LearnerScores, area: Area, day: date, now: datetime) -> DailySnapshot:
    forecast = scores.compute_forecast(area, now)
    return DailySnapshot(
        area=area,
        day=day,
        readiness=scores.compute_readiness([area]),
        forecast_score=forecast.score if forecast.is_measured else None,
        total_answer_count=scores.count_answers([area]),
    )


def build_trend(stored: Sequence[DailySnapshot], current: DailySnapshot) -> list[DailySnapshot]:
    """Return TREND_DAY_COUNT consecutive days that end with `current`.

    `stored` is in date order. A day without a snapshot repeats the latest one before it.
    """
    snapshots = [DailySnapshot(current.area, date.min, INITIAL_READINESS, None, 0), *stored]
    days = [snapshot.day for snapshot in snapshots]
    trend = []
    for day_offset in range(1 - TREND_DAY_COUNT, 0):
        day = current.day + timedelta(days=day_offset)
        latest = snapshots[bisect_right(days, day) - 1]
        trend.append(latest if latest.day == day else replace(latest, day=day))
    return [*trend, current]


def compute_answers_per_day(trend: Sequence[DailySnapshot]) -> float:
    """Return the pace of the last two weeks, or since the first answer but over a week at least."""
    baseline, *recent_days = trend[-PACE_DAY_COUNT - 1 :]
    day_count = sum(snapshot.total_answer_count > 0 for snapshot in recent_days)
    answer_count = recent_days[-1].total_answer_count - baseline.total_answer_count
    return answer_count / max(day_count, MIN_PACE_DAY_COUNT)
