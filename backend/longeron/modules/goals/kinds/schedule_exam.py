"""Book a test that the user is likely to pass and may take."""

from collections.abc import Iterator
from datetime import date

from longeron.core.areas import Area
from longeron.modules.goals.candidate import Candidate, Explanation, Priority
from longeron.modules.goals.enums import CloseReason, GoalActionType, GoalKind
from longeron.modules.goals.kinds.base import KindRules, UserFacts, find_area_close_reason
from longeron.modules.goals.kinds.evidence import list_forecast_evidence, list_window_evidence
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.learner.forecast import PASS_SCORE


class ScheduleExam(KindRules):
    kind = GoalKind.SCHEDULE_EXAM
    label = "Booking a test"
    action_type = GoalActionType.SET_EXAM_DATE
    action_label = "Set the date"

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        for area in snapshot.study_areas:
            may_take_now = snapshot.certification.written_tests[area].may_take_now
            if may_take_now and snapshot.is_likely_pass(area) and area not in snapshot.exam_dates:
                scope = GoalScope(kind=self.kind, area=area)
                yield Candidate(
                    scope=scope,
                    explanation=_explain_booking(snapshot, area),
                    sizes=[self.build_size(snapshot, scope, f"Book your {area.label} test")],
                    deadline=self.get_deadline(snapshot, scope),
                    priority=Priority.DEADLINE if snapshot.closing_window else Priority.HIGH,
                )

    def get_deadline(self, snapshot: LearnerSnapshot, scope: GoalScope) -> date | None:
        window = snapshot.certification.window
        return window.ends_on if window else None

    def measure_progress(self, goal: GoalRecord, facts: UserFacts) -> float:
        return int(goal.scope.area in facts.exam_dates)

    def find_close_reason(self, goal: GoalRecord, facts: UserFacts) -> CloseReason | None:
        area = goal.scope.area
        if area_reason := find_area_close_reason(area, facts):
            return area_reason
        may_take_now = area and facts.certification.written_tests[area].may_take_now
        return None if may_take_now else CloseReason.NOT_ELIGIBLE_TO_TEST


def _explain_booking(snapshot: LearnerSnapshot, area: Area) -> Explanation:
    return Explanation(
        headline="Ready to test",
        title=f"{area.label} written test",
        reason=(
            f"Even the low end of your forecast, {snapshot.forecasts[area].lower_bound}%, "
            f"makes the {PASS_SCORE}% pass mark, and you have no date yet."
        ),
        advice=f"Book {area.label} while it’s fresh.",
        evidence=list_forecast_evidence(snapshot, area) + list_window_evidence(snapshot),
    )
