"""Stage 6: word the selected goals as cards, with their evidence and the adjustments on offer."""

from collections.abc import Sequence
from dataclasses import dataclass

from longeron.modules.goals.candidate import Candidate, Size
from longeron.modules.goals.enums import DismissReason, GoalKind, GoalUnit
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.pipeline.capacity import find_earliest_due_date, get_start_date
from longeron.modules.goals.pipeline.chart import build_charts
from longeron.modules.goals.pipeline.feasibility import get_latest_due_date
from longeron.modules.goals.pipeline.selection import PlannedGoal, list_commitments
from longeron.modules.goals.pipeline.summary import write_summary
from longeron.modules.goals.recommendations.schemas import (
    EvidenceRow,
    ForecastChart,
    RecommendationCard,
)
from longeron.modules.goals.schemas import GoalSizeOption
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.goals.wording import format_due_date, format_target

MIN_DISPLAYED_GAIN = 0.25


@dataclass(frozen=True)
class Advice:
    summary: str
    plan: Sequence[PlannedGoal]
    # One card for each goal of `plan`.
    cards: Sequence[RecommendationCard]


def render_recommendation_text(snapshot: LearnerSnapshot, plan: Sequence[PlannedGoal]) -> Advice:
    charts = build_charts(
        snapshot, [goal for goal in plan if _get_gain(snapshot, goal.candidate, goal.size)]
    )
    cards = [
        _render_card(snapshot, plan, goal, charts.get(goal.candidate.scope.key)) for goal in plan
    ]
    return Advice(write_summary(snapshot, plan), plan, cards)


def _render_card(
    snapshot: LearnerSnapshot,
    plan: Sequence[PlannedGoal],
    goal: PlannedGoal,
    chart: ForecastChart | None,
) -> RecommendationCard:
    candidate, size = goal.candidate, goal.size
    scope, explanation = candidate.scope, candidate.explanation
    return RecommendationCard(
        kind=scope.kind,
        area=scope.area,
        subtopic=scope.subtopic,
        headline=explanation.headline,
        title=explanation.title,
        text=f"{size.text} {format_due_date(goal.due_date, snapshot.today)}",
        reason=explanation.reason,
        starts_on=get_start_date(snapshot, size.cost.session_count),
        due_date=goal.due_date,
        target_value=size.target_value,
        unit=RULES_BY_KIND[scope.kind].unit,
        session_count=size.cost.session_count,
        minutes=size.cost.minutes,
        expected_gain=_get_gain(snapshot, candidate, size),
        evidence=[EvidenceRow(**row._asdict()) for row in explanation.evidence],
        sizes=_list_size_options(snapshot, plan, goal),
        chart=chart,
        dismiss_reasons=_list_dismiss_reasons(candidate),
    )


def _list_size_options(
    snapshot: LearnerSnapshot, plan: Sequence[PlannedGoal], goal: PlannedGoal
) -> list[GoalSizeOption]:
    """Return each size with the due dates at which it still fits beside the rest of `plan`."""
    candidate = goal.candidate
    commitments = list_commitments(snapshot, (other for other in plan if other is not goal))
    latest_date = get_latest_due_date(snapshot, candidate)
    return [
        GoalSizeOption(
            target_value=size.target_value,
            label=format_target(size.target_value, RULES_BY_KIND[candidate.scope.kind].unit),
            text=size.text,
            session_count=size.cost.session_count,
            minutes=size.cost.minutes,
            expected_gain=_get_gain(snapshot, candidate, size),
            earliest_due_date=earliest_date,
            latest_due_date=latest_date,
        )
        for size in candidate.sizes
        if (earliest_date := find_earliest_due_date(snapshot, commitments, size.cost, latest_date))
    ]


def _get_gain(snapshot: LearnerSnapshot, candidate: Candidate, size: Size) -> float | None:
    """Return None for a negligible gain, and for an area whose forecast is not measured."""
    area = candidate.scope.area
    if area is None or size.expected_gain < MIN_DISPLAYED_GAIN:
        return None
    return round(size.expected_gain, 1) if snapshot.forecasts[area].is_measured else None


def _list_dismiss_reasons(candidate: Candidate) -> list[DismissReason]:
    scope = candidate.scope
    reasons = [DismissReason.DEFERRED]
    if RULES_BY_KIND[scope.kind].unit is not GoalUnit.TASK and not scope.is_check:
        reasons.append(DismissReason.TOO_LARGE)
    if scope.kind is GoalKind.PRACTICE_SUBTOPIC and not scope.is_check:
        reasons.append(DismissReason.ALREADY_MASTERED)
    return [*reasons, DismissReason.NOT_RELEVANT]
