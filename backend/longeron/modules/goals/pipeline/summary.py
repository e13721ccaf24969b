"""The two sentences above the cards: where the user stands, and what to do about it."""

from collections.abc import Sequence

from longeron.modules.goals.enums import GoalPace
from longeron.modules.goals.feedback import HIDDEN_DAY_COUNT
from longeron.modules.goals.pace import compute_pace
from longeron.modules.goals.pipeline.selection import PlannedGoal
from longeron.modules.goals.pipeline.situation import describe_situation
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.learner.forecast import ForecastLabel

_QUOTA_ADVICE = (
    "Your free sessions return on Monday; until then, reread the explanations of your misses."
)


def write_summary(snapshot: LearnerSnapshot, plan: Sequence[PlannedGoal]) -> str:
    return f"{describe_situation(snapshot)} {_write_advice(snapshot, plan)}"


def _write_advice(snapshot: LearnerSnapshot, plan: Sequence[PlannedGoal]) -> str:
    if plan:
        best = plan[0].candidate
        needs_sessions = any(goal.size.cost.session_count for goal in plan)
        if needs_sessions and snapshot.is_session_quota_used and not best.is_deadline:
            return _QUOTA_ADVICE
        return best.explanation.advice
    if snapshot.open_goals:
        return _advise_on_open_goals(snapshot)
    if snapshot.is_exam_within(snapshot.next_area, 1):
        return "Skip the cramming, and arrive rested."
    area = snapshot.next_area
    if area and not any(standing.unseen_count for standing in snapshot.standings[area]):
        return f"You’ve seen every {area.label} question here, so turn to the FAA handbook next."
    if area and snapshot.is_session_quota_used:
        return _QUOTA_ADVICE
    recent_goals = snapshot.list_goals_closed_within(HIDDEN_DAY_COUNT)
    if snapshot.preferences.muted_kinds or any(goal.dismiss_reason for goal in recent_goals):
        return "There’s nothing to add beyond what you’ve dismissed or turned off."
    return "There’s nothing to add this week."


def _advise_on_open_goals(snapshot: LearnerSnapshot) -> str:
    goals = snapshot.open_goals
    paces = {compute_pace(goal, snapshot.preferences, snapshot.today) for goal in goals}
    noun = "goal" if len(goals) == 1 else "goals"
    if GoalPace.OVERDUE in paces:
        return "Re-plan or drop what’s overdue before you add more."
    if GoalPace.BEHIND in paces:
        return f"Catch up on your open {noun} before you add more."
    area = snapshot.next_area
    if area and snapshot.forecasts[area].label is ForecastLabel.NOT_YET:
        return f"Finish your open {noun} before you add more."
    return f"You’re on track; finish your open {noun}."
