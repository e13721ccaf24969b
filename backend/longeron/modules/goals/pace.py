"""Whether an open goal is on track."""

from datetime import date, timedelta

from longeron.modules.goals.enums import GoalPace
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.records import (
    EVERY_WEEKDAY,
    GoalRecord,
    StudyPreferences,
    count_weekdays,
)

# Progress arrives a session at a time, so it may trail the elapsed time by this share.
MAX_LAG_SHARE = 0.4


def compute_pace(goal: GoalRecord, preferences: StudyPreferences, today: date) -> GoalPace:
    """Compare the share of the work that is done with the share of the days that are over."""
    if today > goal.due_date:
        return GoalPace.OVERDUE
    is_study = RULES_BY_KIND[goal.scope.kind].is_study
    weekdays = preferences.study_days if is_study else EVERY_WEEKDAY
    starts_on = goal.starts_on or today
    elapsed_day_count = count_weekdays(weekdays, starts_on, today - timedelta(days=1))
    elapsed_share = elapsed_day_count / max(count_weekdays(weekdays, starts_on, goal.due_date), 1)
    planned_work = goal.target_value - goal.start_progress_value
    completed_share = max(goal.progress_value - goal.start_progress_value, 0) / planned_work
    return GoalPace.BEHIND if elapsed_share - completed_share > MAX_LAG_SHARE else GoalPace.ON_TRACK
