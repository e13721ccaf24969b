"""Goals and preferences of the demo students, made by running the real services at past times."""

from datetime import datetime, timedelta
from uuid import UUID

from longeron.modules.goals import editing, preferences
from longeron.modules.goals.enums import GoalKind, GoalStatus
from longeron.modules.goals.recommendations.decisions import accept_recommendation
from longeron.modules.goals.recommendations.service import recommend_goals
from longeron.modules.goals.requests import (
    AcceptanceRequest,
    GoalChanges,
    GoalPreferencesChanges,
    NewGoal,
)
from longeron.modules.goals.tracking import refresh_open_goals
from longeron.modules.users.models import User

GOAL_DURATION = timedelta(days=6)


def accept_goal(user: User, kind: GoalKind, target_value: int, now: datetime) -> UUID | None:
    """Accept the best recommendation of `kind` that offers `target_value`, if there is one."""
    due_date = user.get_local_date(now) + GOAL_DURATION
    for card in recommend_goals(user, None, now).recommendations:
        for size in card.sizes:
            if card.kind is kind and size.target_value == target_value:
                due_date = min(max(due_date, size.earliest_due_date), size.latest_due_date)
                request = AcceptanceRequest(target_value=target_value, due_date=due_date)
                return accept_recommendation(user, card.id, request, now).id
    return None


def seed_own_goals(user: User, now: datetime) -> None:
    preferences.update_preferences(user, GoalPreferencesChanges(minutes_per_day=30))
    finished_goal = editing.create_goal(
        user, NewGoal(text="Register in IACRA"), now - timedelta(days=20)
    )
    editing.update_goal(
        user, finished_goal.id, GoalChanges(status=GoalStatus.DONE), now - timedelta(days=16)
    )
    due_date = user.get_local_date(now) + GOAL_DURATION
    editing.create_goal(user, NewGoal(text="Call the testing center", due_date=due_date), now)


def seed_log_goal(user: User, now: datetime) -> None:
    """A goal for the lagging category that is due tomorrow."""
    accept_goal(user, GoalKind.LOG_EXPERIENCE, 15, now - timedelta(days=5))
    refresh_open_goals(user, now)
