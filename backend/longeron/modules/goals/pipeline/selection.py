"""Stage 5: choose up to three goals, with sizes and due dates, that fit together."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta

from longeron.modules.goals.candidate import Candidate, Size
from longeron.modules.goals.enums import GoalKind
from longeron.modules.goals.feedback import compute_target_limit
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.pipeline import capacity
from longeron.modules.goals.pipeline.capacity import Commitment
from longeron.modules.goals.pipeline.feasibility import get_latest_due_date
from longeron.modules.goals.snapshot import NEAR_EXAM_DAY_COUNT, LearnerSnapshot

MAX_RECOMMENDATION_COUNT = 3
# With this many goals due within a week, only a deadline is worth another.
FULL_WEEK_GOAL_COUNT = 3
MIN_SESSION_BUDGET_NEAR_EXAM = 3
SESSION_BUDGET_AFTER_GAP = 1
FIRST_STUDY_GOAL_DURATION = timedelta(days=4)


@dataclass(frozen=True)
class PlannedGoal:
    candidate: Candidate
    size: Size
    due_date: date


def select_recommendations(
    snapshot: LearnerSnapshot, ranked_candidates: Iterable[Candidate]
) -> list[PlannedGoal]:
    """Take each candidate in turn, at the largest size up to its preferred one that still fits."""
    plan: list[PlannedGoal] = []
    for candidate in ranked_candidates:
        limit = compute_target_limit(snapshot, candidate)
        sizes = [size for size in candidate.sizes if size.target_value <= limit]
        for size in reversed(sizes or candidate.sizes[:1]):
            if goal := schedule_goal(snapshot, plan, candidate, size):
                plan.append(goal)
                break
    return _stagger_due_dates(snapshot, plan)


def schedule_goal(
    snapshot: LearnerSnapshot, plan: Sequence[PlannedGoal], candidate: Candidate, size: Size
) -> PlannedGoal | None:
    """Return the goal with a due date, or None unless it fits beside `plan` and the open goals."""
    if not _is_within_goal_limits(snapshot, plan, candidate):
        return None
    kind, commitments = candidate.scope.kind, list_commitments(snapshot, plan)
    if any(item.kind in RULES_BY_KIND[kind].conflicting_kinds for item in commitments):
        return None
    if not _is_within_session_budget(snapshot, commitments, kind, size.cost.session_count):
        return None
    due_date = _choose_due_date(snapshot, candidate)
    if not capacity.is_feasible(snapshot, commitments, size.cost, due_date):
        return None
    return PlannedGoal(candidate, size, due_date)


def list_commitments(snapshot: LearnerSnapshot, plan: Iterable[PlannedGoal]) -> list[Commitment]:
    """Return the work of the open goals and of `plan`."""
    return capacity.list_open_commitments(snapshot) + [
        Commitment(goal.candidate.scope.kind, goal.size.cost, goal.due_date) for goal in plan
    ]


def get_session_budget(snapshot: LearnerSnapshot) -> int:
    """Return the most sessions that open and recommended goals may ask for together."""
    if snapshot.is_exam_within(snapshot.next_area, NEAR_EXAM_DAY_COUNT):
        return max(snapshot.weekly_goal, MIN_SESSION_BUDGET_NEAR_EXAM)
    if snapshot.study_areas and snapshot.is_back_after_gap:
        return SESSION_BUDGET_AFTER_GAP
    return snapshot.weekly_goal


def _is_within_goal_limits(
    snapshot: LearnerSnapshot, plan: Sequence[PlannedGoal], candidate: Candidate
) -> bool:
    kind = candidate.scope.kind
    kind_count = sum(goal.candidate.scope.kind is kind for goal in plan)
    due_count = sum(snapshot.count_days_until(goal.due_date) <= 7 for goal in snapshot.open_goals)
    return (
        len(plan) < MAX_RECOMMENDATION_COUNT
        and kind_count < RULES_BY_KIND[kind].max_recommendation_count
        and (due_count < FULL_WEEK_GOAL_COUNT or candidate.is_deadline)
    )


def _is_within_session_budget(
    snapshot: LearnerSnapshot, commitments: Sequence[Commitment], kind: GoalKind, session_count: int
) -> bool:
    """Drills count toward `complete_sessions`, which is therefore of use only beyond them."""
    drill_count = sum(
        item.cost.session_count
        for item in commitments
        if item.kind is not GoalKind.COMPLETE_SESSIONS
    )
    if kind is GoalKind.COMPLETE_SESSIONS:
        return session_count > drill_count
    return session_count == 0 or drill_count + session_count <= get_session_budget(snapshot)


def _choose_due_date(snapshot: LearnerSnapshot, candidate: Candidate) -> date:
    """Return the usual due date, or a later one if the quota or the study days require it."""
    latest_date = get_latest_due_date(snapshot, candidate)
    smallest_cost = candidate.sizes[0].cost
    earliest_date = capacity.find_earliest_due_date(snapshot, [], smallest_cost, latest_date)
    usual_date = snapshot.today + timedelta(days=candidate.duration_days)
    return min(max(usual_date, (earliest_date or latest_date) + capacity.SLACK), latest_date)


def _stagger_due_dates(snapshot: LearnerSnapshot, plan: list[PlannedGoal]) -> list[PlannedGoal]:
    """Make the best of several study goals due first, so that the dates give an order."""
    study_goals = [goal for goal in plan if goal.size.cost.study_minutes]
    if len(study_goals) < 2:
        return plan
    first = study_goals[0]
    commitments = list_commitments(snapshot, study_goals[1:])
    earliest_date = capacity.find_earliest_due_date(
        snapshot, commitments, first.size.cost, first.due_date
    )
    relaxed_date = (earliest_date or first.due_date) + capacity.SLACK
    due_date = min(max(snapshot.today + FIRST_STUDY_GOAL_DURATION, relaxed_date), first.due_date)
    return [replace(goal, due_date=due_date) if goal is first else goal for goal in plan]
