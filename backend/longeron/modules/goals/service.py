"""Reads goals. Writes are in editing.py, replanning.py, tracking.py and recommendations/."""

from collections import Counter
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from longeron.modules.goals import lifecycle, repository
from longeron.modules.goals.enums import GoalStatus
from longeron.modules.goals.facts import StoredUserFacts
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.models import GoalRow
from longeron.modules.goals.presentation import present_goal, present_goals
from longeron.modules.goals.requests import GoalListQuery
from longeron.modules.goals.schemas import AdvancedGoal, Goal, GoalList, SessionGoals
from longeron.modules.goals.tracking import close_obsolete_goals
from longeron.modules.sessions import service as sessions
from longeron.modules.users.models import User

# Every open goal is on the first page.
PAGE_SIZE = lifecycle.MAX_OPEN_GOAL_COUNT
_STATUSES_BY_FILTER = {
    "": list(GoalStatus),
    "closed": [GoalStatus.DONE, GoalStatus.DISMISSED],
    **{status.value: [status] for status in GoalStatus},
}


def list_goals(user: User, query: GoalListQuery, now: datetime) -> GoalList:
    close_obsolete_goals(user, now)
    offset = int(query.cursor or 0)
    goals = repository.list_goals(user.id, _STATUSES_BY_FILTER[query.status], offset, PAGE_SIZE + 1)
    counts = repository.count_goals_by_status(user.id)
    return GoalList(
        items=present_goals(user, goals[:PAGE_SIZE], now),
        next_cursor=str(offset + PAGE_SIZE) if len(goals) > PAGE_SIZE else None,
        today=user.get_local_date(now),
        open_count=counts[GoalStatus.OPEN],
        done_count=counts[GoalStatus.DONE],
        dismissed_count=counts[GoalStatus.DISMISSED],
    )


def get_goal(user: User, goal_id: UUID, now: datetime) -> Goal:
    close_obsolete_goals(user, now)
    return present_goal(user, lifecycle.get_goal_row(user, goal_id), now)


def find_next_goal(user: User, now: datetime) -> Goal | None:
    """Return the open goal that is due first, preferring a recommended one that can start today."""
    close_obsolete_goals(user, now)
    today = user.get_local_date(now)
    goal = min(
        repository.list_goals(user.id, [GoalStatus.OPEN], 0, PAGE_SIZE),
        key=lambda item: ((item.starts_on or today) > today, item.kind is None),
        default=None,
    )
    return present_goal(user, goal, now) if goal else None


def list_session_goals(user: User, session_id: UUID, now: datetime) -> SessionGoals:
    session = sessions.get_session(user, session_id)
    rows = repository.list_goals_credited_by(user.id, session.id)
    items = [
        AdvancedGoal(goal=goal, progress_before=_measure_without(user, row, session.id, now))
        for row, goal in zip(rows, present_goals(user, rows, now), strict=True)
        if goal.status is not GoalStatus.DISMISSED
    ]
    items.sort(key=lambda item: item.goal.status is not GoalStatus.DONE)
    return SessionGoals(items=items, next_goal=find_next_goal(user, now))


def _measure_without(user: User, goal: GoalRow, session_id: UUID, now: datetime) -> float:
    record = repository.build_record(goal)
    other_credits = record.credits - Counter(goal.credits_by_session[str(session_id)])
    progress_value = RULES_BY_KIND[record.scope.kind].measure_progress(
        replace(record, credits=other_credits), StoredUserFacts(user, now)
    )
    return min(progress_value, goal.target_value)
