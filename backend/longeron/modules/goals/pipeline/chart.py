"""The chart of "Why this?": the forecast so far, then with and without the goal."""

from collections.abc import Sequence
from datetime import timedelta
from functools import cache

from longeron.core.areas import Area
from longeron.modules.goals.pipeline.feasibility import get_latest_due_date
from longeron.modules.goals.pipeline.selection import PlannedGoal
from longeron.modules.goals.recommendations.schemas import (
    ForecastChart,
    ForecastHistoryPoint,
    ForecastProjectionPoint,
)
from longeron.modules.goals.snapshot import LearnerSnapshot

HISTORY_DAY_COUNT = 15


def build_charts(
    snapshot: LearnerSnapshot, goals: Sequence[PlannedGoal]
) -> dict[str, ForecastChart]:
    """Return a chart by scope key. Each of `goals` has an expected gain in a measured area."""

    @cache
    def compute_idle_score(area: Area, day_offset: int) -> float:
        return snapshot.state.compute_forecast(area, snapshot.now + timedelta(day_offset)).score

    charts = {}
    for goal in goals:
        if area := goal.candidate.scope.area:
            day_count = snapshot.count_days_until(get_latest_due_date(snapshot, goal.candidate))
            idle_scores = [compute_idle_score(area, offset) for offset in range(day_count + 1)]
            charts[goal.candidate.scope.key] = ForecastChart(
                area=area,
                history=_list_history(snapshot, area),
                projection=_list_projection(snapshot, goal, idle_scores),
            )
    return charts


def _list_history(snapshot: LearnerSnapshot, area: Area) -> list[ForecastHistoryPoint]:
    return [
        ForecastHistoryPoint(day=item.day, score=round(item.forecast_score, 1))
        for item in snapshot.trends.get(area, [])[-HISTORY_DAY_COUNT:]
        if item.forecast_score is not None
    ]


def _list_projection(
    snapshot: LearnerSnapshot, goal: PlannedGoal, idle_scores: Sequence[float]
) -> list[ForecastProjectionPoint]:
    """Spread the expected gain evenly over the days up to the due date."""
    day_count = max(snapshot.count_days_until(goal.due_date), 1)
    return [
        ForecastProjectionPoint(
            day=snapshot.today + timedelta(days=offset),
            score_without_goal=round(score, 1),
            score_with_goal=round(score + goal.size.expected_gain * min(offset / day_count, 1), 1),
        )
        for offset, score in enumerate(idle_scores)
    ]
