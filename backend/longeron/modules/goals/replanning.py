"""Offers an open goal a size and due date that fit the time and quota that are left."""

from dataclasses import replace
from datetime import date, datetime, timedelta
from uuid import UUID

from longeron.core.errors import ConflictError
from longeron.modules.goals import lifecycle, repository
from longeron.modules.goals.candidate import DEFAULT_DURATION_DAYS
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.models import GoalRow
from longeron.modules.goals.pipeline import capacity
from longeron.modules.goals.presentation import present_goal
from longeron.modules.goals.requests import ReplanRequest
from longeron.modules.goals.schemas import Goal, GoalSizeOption, ReplanOptions
from longeron.modules.goals.size_options import resolve_size_and_due_date
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.goals.snapshot_builder import build_learner_snapshot
from longeron.modules.goals.wording import format_target
from longeron.modules.users import service as users
from longeron.modules.users.models import User

MAX_EXTENSION = timedelta(days=28)


def get_replan_options(user: User, goal_id: UUID, now: datetime) -> ReplanOptions:
    goal = lifecycle.get_open_recommended_goal(user, goal_id)
    return _build_options(build_learner_snapshot(user, now), goal)


def replan_goal(user: User, goal_id: UUID, request: ReplanRequest, now: datetime) -> Goal:
    """Change the size and due date. Progress is kept, and the pace is measured from now."""
    users.lock_user(user)
    goal = lifecycle.get_open_recommended_goal(user, goal_id)
    snapshot = build_learner_snapshot(user, now)
    options = _build_options(snapshot, goal)
    if options.suggested_target_value is None or options.suggested_due_date is None:
        raise ConflictError("goal_does_not_fit", f"no size of goal {goal_id} fits its deadline")
    option, goal.due_date = resolve_size_and_due_date(
        options.sizes, request, options.suggested_target_value, options.suggested_due_date
    )
    goal.target_value, goal.text = option.target_value, option.text
    goal.starts_on = capacity.get_start_date(snapshot, option.session_count)
    goal.start_progress_value = goal.progress_value
    lifecycle.announce_goal_change(user)
    return present_goal(user, goal, now)


def _build_options(snapshot: LearnerSnapshot, goal: GoalRow) -> ReplanOptions:
    """Suggest the largest size that fits a week, or else the smallest with a later date."""
    sizes = _list_size_options(snapshot, goal)
    if not sizes:
        return ReplanOptions(sizes=[], suggested_target_value=None, suggested_due_date=None)
    usual_date = max(snapshot.today + timedelta(DEFAULT_DURATION_DAYS), goal.due_date or date.min)
    fitting_sizes = [
        size
        for size in sizes
        if size.target_value <= goal.target_value and size.earliest_due_date <= usual_date
    ]
    size = fitting_sizes[-1] if fitting_sizes else sizes[0]
    due_date = min(max(usual_date, size.earliest_due_date + capacity.SLACK), size.latest_due_date)
    return ReplanOptions(
        sizes=sizes, suggested_target_value=size.target_value, suggested_due_date=due_date
    )


def _list_size_options(snapshot: LearnerSnapshot, goal: GoalRow) -> list[GoalSizeOption]:
    record = repository.build_record(goal)
    rules = RULES_BY_KIND[record.scope.kind]
    other_goals = [other for other in snapshot.open_goals if other.id != goal.id]
    commitments = capacity.list_open_commitments(replace(snapshot, goals=other_goals))
    eligible_count = rules.count_eligible_questions(snapshot, record.scope)
    latest_date = min(
        max(snapshot.today, record.due_date) + MAX_EXTENSION,
        rules.get_deadline(snapshot, record.scope) or date.max,
    )
    options = []
    for target_value in sorted(map(int, goal.texts_by_target)):
        if target_value <= goal.progress_value:
            continue
        cost = rules.estimate_cost(snapshot, record.scope, target_value, record.credits)
        earliest_date = capacity.find_earliest_due_date(snapshot, commitments, cost, latest_date)
        if earliest_date and cost.question_count <= eligible_count:
            option = GoalSizeOption(
                target_value=target_value,
                label=format_target(target_value, rules.unit),
                text=goal.texts_by_target[str(target_value)],
                session_count=cost.session_count,
                minutes=cost.minutes,
                expected_gain=None,
                earliest_due_date=earliest_date,
                latest_due_date=latest_date,
            )
            options.append(option)
    return options
