"""Converts stored goals to the API's `Goal`."""

from collections.abc import Iterable
from datetime import date, datetime

from longeron.modules.goals import repository
from longeron.modules.goals.enums import GoalPace, GoalSource, GoalStatus, GoalUnit
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.models import GoalRow
from longeron.modules.goals.pace import compute_pace
from longeron.modules.goals.records import GoalScope, StudyPreferences
from longeron.modules.goals.schemas import Goal, GoalAction, GoalReminder
from longeron.modules.goals.wording import CLOSE_MESSAGES
from longeron.modules.users.models import User


def present_goals(user: User, goals: Iterable[GoalRow], now: datetime) -> list[Goal]:
    preferences, today = repository.get_preferences(user.id), user.get_local_date(now)
    return [_build_goal(goal, preferences, today) for goal in goals]


def present_goal(user: User, goal: GoalRow, now: datetime) -> Goal:
    return present_goals(user, [goal], now)[0]


def _build_goal(goal: GoalRow, preferences: StudyPreferences, today: date) -> Goal:
    scope = GoalScope.model_validate(goal.scope) if goal.kind else None
    is_open = goal.status is GoalStatus.OPEN
    return Goal(
        id=goal.id,
        source=GoalSource.AI if scope else GoalSource.USER,
        kind=goal.kind,
        area=scope.area if scope else None,
        subtopic=scope.subtopic if scope else None,
        text=goal.text,
        status=goal.status,
        pace=_get_pace(goal, preferences, today) if is_open else None,
        starts_on=goal.starts_on,
        due_date=goal.due_date,
        unit=RULES_BY_KIND[scope.kind].unit if scope else GoalUnit.TASK,
        target_value=goal.target_value,
        progress_value=goal.progress_value,
        action=_build_action(scope) if scope and is_open else None,
        reminder=GoalReminder.model_validate(goal.reminder) if goal.reminder else None,
        created_at=goal.created_at,
        closed_at=goal.closed_at,
        dismiss_reason=goal.dismiss_reason,
        close_reason=goal.close_reason,
        close_message=CLOSE_MESSAGES[goal.close_reason] if goal.close_reason else None,
    )


def _get_pace(goal: GoalRow, preferences: StudyPreferences, today: date) -> GoalPace | None:
    if goal.kind:
        return compute_pace(repository.build_record(goal), preferences, today)
    return GoalPace.OVERDUE if goal.due_date and goal.due_date < today else None


def _build_action(scope: GoalScope) -> GoalAction:
    rules = RULES_BY_KIND[scope.kind]
    return GoalAction(
        type=rules.action_type,
        label=rules.action_label,
        area=scope.area,
        checklist_item_id=scope.checklist_item_id,
        log_category=scope.log_category,
    )
