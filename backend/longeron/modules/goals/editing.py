"""Adds, edits and deletes goals."""

from datetime import date, datetime
from uuid import UUID, uuid4

from longeron.core.errors import ConflictError, InvalidInputError
from longeron.modules.goals import lifecycle, repository
from longeron.modules.goals.enums import DismissReason, GoalStatus
from longeron.modules.goals.models import GoalRow
from longeron.modules.goals.presentation import present_goal
from longeron.modules.goals.records import GoalScope
from longeron.modules.goals.requests import GoalChanges, NewGoal
from longeron.modules.goals.schemas import Goal
from longeron.modules.goals.tracking import refresh_open_goals
from longeron.modules.users import service as users
from longeron.modules.users.models import User

MAX_YEARS_UNTIL_DUE = 10


def create_goal(user: User, request: NewGoal, now: datetime) -> Goal:
    """Store the user's own goal. If `request.id` exists, return that goal unchanged."""
    users.lock_user(user)
    goal_id = request.id or uuid4()
    goal = repository.find_goal(user.id, goal_id)
    if goal is None:
        _validate_due_date(request.due_date, user.get_local_date(now))
        lifecycle.enforce_open_goal_limit(user)
        goal = GoalRow(
            user_id=user.id,
            id=goal_id,
            text=request.text,
            status=GoalStatus.OPEN,
            due_date=request.due_date,
            reminder=request.reminder.model_dump() if request.reminder else None,
            created_at=now,
        )
        repository.insert_goal(goal)
        lifecycle.announce_goal_change(user)
    return present_goal(user, goal, now)


def update_goal(user: User, goal_id: UUID, changes: GoalChanges, now: datetime) -> Goal:
    users.lock_user(user)
    goal = lifecycle.get_goal_row(user, goal_id)
    if changes.text is not None and changes.text != goal.text:
        _require_own_goal(goal, "text")
        goal.text = changes.text
    if "due_date" in changes.model_fields_set and changes.due_date != goal.due_date:
        _require_own_goal(goal, "dueDate")
        _validate_due_date(changes.due_date, user.get_local_date(now))
        goal.due_date = changes.due_date
    if "reminder" in changes.model_fields_set:
        goal.reminder = changes.reminder.model_dump() if changes.reminder else None
    if changes.status is not None and changes.status is not goal.status:
        _change_status(user, goal, changes.status, now)
    lifecycle.announce_goal_change(user)
    return present_goal(user, goal, now)


def delete_goal(user: User, goal_id: UUID) -> None:
    users.lock_user(user)
    repository.delete_goal(lifecycle.get_goal_row(user, goal_id))
    lifecycle.announce_goal_change(user)


def _change_status(user: User, goal: GoalRow, status: GoalStatus, now: datetime) -> None:
    if status is GoalStatus.OPEN:
        lifecycle.enforce_open_goal_limit(user)
    if goal.is_accepted and (goal.status, status) == (GoalStatus.OPEN, GoalStatus.DISMISSED):
        goal.dismiss_reason = DismissReason.DEFERRED
        lifecycle.set_status(goal, status, now)
    elif goal.is_accepted and goal.dismiss_reason and status is GoalStatus.OPEN:
        _reopen_dropped_goal(user, goal, now)
    else:
        _require_own_goal(goal, "status")
        goal.progress_value = int(status is GoalStatus.DONE)
        lifecycle.set_status(goal, status, now)


def _reopen_dropped_goal(user: User, goal: GoalRow, now: datetime) -> None:
    key = GoalScope.model_validate(goal.scope).key
    open_goals = repository.list_open_recommended_goals(user.id)
    if any(GoalScope.model_validate(other.scope).key == key for other in open_goals):
        raise ConflictError("goal_already_open", f"another goal with key {key} is open")
    goal.dismiss_reason = None
    lifecycle.set_status(goal, GoalStatus.OPEN, now)
    refresh_open_goals(user, now)


def _require_own_goal(goal: GoalRow, field: str) -> None:
    if goal.kind is not None:
        message = f"{field} of recommended goal {goal.id} cannot take this value"
        raise ConflictError("goal_not_editable", message, field=field)


def _validate_due_date(due_date: date | None, today: date) -> None:
    last_year = today.year + MAX_YEARS_UNTIL_DUE
    if due_date is not None and (due_date < today or due_date.year > last_year):
        message = f"dueDate must be between {today} and the end of {last_year}, got {due_date}"
        raise InvalidInputError("due_date_out_of_range", message, field="dueDate")
