"""Whether a set of goals fits into the user's study time and weekly sessions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from longeron.modules.goals.cost import SECONDS_PER_QUESTION, Cost
from longeron.modules.goals.enums import GoalKind
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.records import count_weekdays
from longeron.modules.goals.snapshot import LearnerSnapshot, SessionQuota
from longeron.modules.sessions.selection.weak_areas import STANDARD_SESSION_LENGTH

SECONDS_PER_SESSION = STANDARD_SESSION_LENGTH * SECONDS_PER_QUESTION
# A suggested due date is at least this far after the earliest feasible one, if the deadline allows.
SLACK = timedelta(days=2)


@dataclass(frozen=True)
class Commitment:
    kind: GoalKind
    cost: Cost
    due_date: date


def list_open_commitments(snapshot: LearnerSnapshot) -> list[Commitment]:
    """Return the work that remains in each open goal."""
    return [
        Commitment(
            goal.scope.kind,
            RULES_BY_KIND[goal.scope.kind].estimate_cost(
                snapshot, goal.scope, goal.target_value, goal.credits
            ),
            goal.due_date,
        )
        for goal in snapshot.open_goals
    ]


def is_feasible(
    snapshot: LearnerSnapshot, commitments: Sequence[Commitment], cost: Cost, due_date: date
) -> bool:
    """Return whether `cost` fits by `due_date` without making a later commitment late.

    This is the earliest-deadline-first test: at each due date, the work due by then must fit.
    """
    if snapshot.count_days_until(due_date) + 1 < cost.min_day_count:
        return False
    if not cost.study_minutes:
        return True
    later_dates = {item.due_date for item in commitments if item.due_date > due_date}
    return all(
        _has_capacity(
            snapshot, [cost, *(item.cost for item in commitments if item.due_date <= day)], day
        )
        for day in (due_date, *later_dates)
    )


def find_earliest_due_date(
    snapshot: LearnerSnapshot, commitments: Sequence[Commitment], cost: Cost, latest_date: date
) -> date | None:
    """Return the first feasible date up to `latest_date`. Every later date is feasible too."""
    offsets = range(snapshot.count_days_until(latest_date) + 1)
    dates = (snapshot.today + timedelta(days=offset) for offset in offsets)
    return next((day for day in dates if is_feasible(snapshot, commitments, cost, day)), None)


def get_start_date(snapshot: LearnerSnapshot, session_count: int) -> date:
    """Return the first date on which the quota lets the user work on a goal."""
    must_wait = session_count > 0 and snapshot.is_session_quota_used
    return snapshot.next_monday if must_wait else snapshot.today


def _has_capacity(snapshot: LearnerSnapshot, costs: Sequence[Cost], last_date: date) -> bool:
    available_minutes = _count_study_minutes(snapshot, snapshot.today, last_date)
    if sum(cost.study_minutes for cost in costs) > available_minutes:
        return False
    quota, session_count = snapshot.session_quota, sum(cost.session_count for cost in costs)
    return quota is None or session_count <= _count_usable_sessions(snapshot, quota, last_date)


def _count_usable_sessions(snapshot: LearnerSnapshot, quota: SessionQuota, last_date: date) -> int:
    """A week's sessions do not carry over, so each needs study time within its own week."""
    session_count, allowance = 0, quota.remaining_count
    first_date, reset_date = snapshot.today, snapshot.next_monday
    while first_date <= last_date:
        sunday = reset_date - timedelta(days=1)
        minutes = _count_study_minutes(snapshot, first_date, min(sunday, last_date))
        session_count += min(allowance, minutes * 60 // SECONDS_PER_SESSION)
        first_date, reset_date = reset_date, reset_date + timedelta(weeks=1)
        allowance = quota.weekly_limit
    return session_count


def _count_study_minutes(snapshot: LearnerSnapshot, first_date: date, last_date: date) -> int:
    preferences = snapshot.preferences
    day_count = count_weekdays(preferences.study_days, first_date, last_date)
    return day_count * preferences.minutes_per_day
