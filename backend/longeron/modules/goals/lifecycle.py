"""Lookups and status changes that every write to a goal shares."""

from datetime import datetime
from uuid import UUID

from longeron.core.errors import ConflictError, NotFoundError
from longeron.core.realtime import announce_change
from longeron.modules.goals import repository
from longeron.modules.goals.enums import GoalStatus
from longeron.modules.goals.models import GoalRow
from longeron.modules.users.models import User

MAX_OPEN_GOAL_COUNT = 100


def get_goal_row(user: User, goal_id: UUID) -> GoalRow:
    goal = repository.find_goal(user.id, goal_id)
    if goal is None:
        raise NotFoundError("goal", goal_id)
    return goal


def get_open_recommended_goal(user: User, goal_id: UUID) -> GoalRow:
    goal = get_goal_row(user, goal_id)
    if goal.kind is None:
        raise ConflictError("goal_not_recommended", f"goal {goal_id} has source user")
    if goal.status is not GoalStatus.OPEN:
        raise ConflictError("goal_not_open", f"goal {goal_id} has status {goal.status}")
    return goal


def enforce_open_goal_limit(user: User) -> None:
    if repository.count_goals_by_status(user.id)[GoalStatus.OPEN] >= MAX_OPEN_GOAL_COUNT:
        raise ConflictError("too_many_goals", f"at most {MAX_OPEN_GOAL_COUNT} goals may be open")


def set_status(goal: GoalRow, status: GoalStatus, now: datetime) -> None:
    goal.status = status
    goal.closed_at = None if status is GoalStatus.OPEN else now


def announce_goal_change(user: User) -> None:
    announce_change(user.id, "goals_changed")
