"""Move a near test that the user is unlikely to pass. Quota is never a cause."""

from collections.abc import Iterator
from datetime import date, timedelta

from longeron.core.areas import Area
from longeron.modules.certification.records import RETEST_WAIT_DAY_COUNT
from longeron.modules.goals.candidate import Candidate, Explanation, Priority
from longeron.modules.goals.enums import CloseReason, GoalActionType, GoalKind, GoalStatus
from longeron.modules.goals.feedback import HIDDEN_DAY_COUNT
from longeron.modules.goals.kinds import evidence
from longeron.modules.goals.kinds.base import KindRules, UserFacts, find_area_close_reason
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import NEAR_EXAM_DAY_COUNT, LearnerSnapshot
from longeron.modules.goals.wording import format_date
from longeron.modules.learner.forecast import PASS_SCORE, ForecastLabel

MIN_FIRST_ATTEMPT_COUNT = 60
DECISION_DAYS = 3
# The goal is due this long before the exam, since testing centers ask for notice.
NOTICE_DAYS = 2


class RescheduleExam(KindRules):
    kind = GoalKind.RESCHEDULE_EXAM
    label = "Moving a test date"
    action_type = GoalActionType.SET_EXAM_DATE
    action_label = "Change the date"
    max_recommendation_count = 2

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        for area, forecast in snapshot.forecasts.items():
            if (
                snapshot.is_exam_within(area, NEAR_EXAM_DAY_COUNT)
                and forecast.label is ForecastLabel.NOT_YET
                and forecast.first_attempt_count >= MIN_FIRST_ATTEMPT_COUNT
                and not _was_moved_recently(snapshot, area)
            ):
                scope = GoalScope(kind=self.kind, area=area, exam_date=snapshot.exam_dates[area])
                text = f"Consider moving your {area.label} test"
                yield Candidate(
                    scope=scope,
                    explanation=_explain_move(snapshot, area),
                    sizes=[self.build_size(snapshot, scope, text)],
                    deadline=self.get_deadline(snapshot, scope),
                    duration_days=DECISION_DAYS,
                    priority=Priority.DEADLINE,
                )

    def get_deadline(self, snapshot: LearnerSnapshot, scope: GoalScope) -> date | None:
        exam_date = snapshot.get_upcoming_exam_date(scope.area)
        return max(exam_date - timedelta(NOTICE_DAYS), snapshot.today) if exam_date else None

    def measure_progress(self, goal: GoalRecord, facts: UserFacts) -> float:
        """The goal is met by a later date, or by removing the date."""
        return int(_get_current_date(goal, facts) > (goal.scope.exam_date or date.min))

    def find_close_reason(self, goal: GoalRecord, facts: UserFacts) -> CloseReason | None:
        area = goal.scope.area
        if area_reason := find_area_close_reason(area, facts):
            return area_reason
        if _get_current_date(goal, facts) < facts.today:
            return CloseReason.EXAM_DATE_PASSED
        is_unlikely = area and facts.compute_forecast(area).label is ForecastLabel.NOT_YET
        return None if is_unlikely else CloseReason.FORECAST_IMPROVED


def _was_moved_recently(snapshot: LearnerSnapshot, area: Area) -> bool:
    key = GoalScope(kind=GoalKind.RESCHEDULE_EXAM, area=area).key
    goals = snapshot.list_goals_closed_within(HIDDEN_DAY_COUNT)
    return any(goal.scope.key == key and goal.status is GoalStatus.DONE for goal in goals)


def _get_current_date(goal: GoalRecord, facts: UserFacts) -> date:
    """Return the exam date of the goal's area, or `date.max` when it has none."""
    return facts.exam_dates.get(goal.scope.area, date.max) if goal.scope.area else date.max


def _explain_move(snapshot: LearnerSnapshot, area: Area) -> Explanation:
    forecast = snapshot.forecasts[area]
    reason = (
        f"Your answers point to {forecast.lower_bound}–{forecast.upper_bound}%, and passing takes "
        f"{PASS_SCORE}%. A fail means another fee and up to {RETEST_WAIT_DAY_COUNT} days’ wait."
    )
    if window := snapshot.closing_window:
        last_date = format_date(window.ends_on, snapshot.today)
        reason += f" Leave time to finish every test by {last_date}."
    return Explanation(
        headline="Your call",
        title=f"{area.label} test date",
        reason=reason,
        advice="More time would give you a much better chance.",
        evidence=[
            *evidence.list_exam_date_evidence(snapshot, area),
            *evidence.list_forecast_evidence(snapshot, area),
            *evidence.list_window_evidence(snapshot),
        ],
    )
