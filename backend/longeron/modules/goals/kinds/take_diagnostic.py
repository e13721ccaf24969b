"""Take the diagnostic when the evidence on the next test is thin or old."""

from collections import Counter
from collections.abc import Iterator

from longeron.core.areas import Area
from longeron.modules.goals.candidate import Candidate, Evidence, Explanation, Priority
from longeron.modules.goals.cost import Cost, estimate_minutes
from longeron.modules.goals.enums import EvidenceTopic, GoalActionType, GoalKind
from longeron.modules.goals.kinds.base import SessionOutcome, StudyKindRules
from longeron.modules.goals.records import GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.goals.wording import format_count, format_date
from longeron.modules.learner.forecast import MIN_FIRST_ATTEMPTS
from longeron.modules.sessions.models import SessionKind
from longeron.modules.sessions.selection.exams import DIAGNOSTIC_QUESTIONS_PER_AREA

STALE_EVIDENCE_DAYS = 30
MIN_INTERVAL_DAYS = 14


class TakeDiagnostic(StudyKindRules):
    kind = GoalKind.TAKE_DIAGNOSTIC
    label = "The diagnostic"
    action_type = GoalActionType.START_DIAGNOSTIC
    action_label = "Start diagnostic"
    conflicting_kinds = (GoalKind.ASSESS_UNDERSAMPLED_SUBTOPICS, GoalKind.TAKE_PRACTICE_TEST)

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        area, latest = snapshot.next_area, snapshot.find_latest_exam(None)
        # The diagnostic covers all three areas, so it would spend time on a passed one.
        if area is None or snapshot.passed_areas or not snapshot.can_start_diagnostic:
            return
        if latest and (snapshot.today - latest.completed_on).days < MIN_INTERVAL_DAYS:
            return
        is_stale = (snapshot.idle_day_count or 0) >= STALE_EVIDENCE_DAYS
        if is_stale or not snapshot.forecasts[area].is_measured:
            scope = GoalScope(kind=self.kind)
            has_forecast = any(forecast.is_measured for forecast in snapshot.forecasts.values())
            yield Candidate(
                scope=scope,
                explanation=_explain_diagnostic(snapshot, area),
                sizes=[self.build_size(snapshot, scope, "Take the diagnostic")],
                deadline=self.get_deadline(snapshot, scope),
                priority=Priority.MEDIUM if has_forecast else Priority.HIGH,
            )

    def estimate_cost(
        self, snapshot: LearnerSnapshot, scope: GoalScope, target_value: int, credits: Counter[str]
    ) -> Cost:
        question_count = DIAGNOSTIC_QUESTIONS_PER_AREA * len(snapshot.state.bank.blueprints)
        return Cost(estimate_minutes(question_count), question_count)

    def count_eligible_questions(self, snapshot: LearnerSnapshot, scope: GoalScope) -> int:
        """The diagnostic draws on the whole bank, and the seven-day rule does not shorten it."""
        return len(snapshot.state.bank.questions)

    def list_session_credits(self, scope: GoalScope, outcome: SessionOutcome) -> list[str]:
        return [outcome.kind] if outcome.kind is SessionKind.DIAGNOSTIC else []


def _explain_diagnostic(snapshot: LearnerSnapshot, area: Area) -> Explanation:
    forecast, latest = snapshot.forecasts[area], snapshot.find_latest_exam(None)
    benefit = f"It covers all {len(snapshot.subtopics)} subjects"
    if not snapshot.is_premium:
        benefit += " without using a weekly session"
    if forecast.is_measured:
        reason = f"{benefit}. Your forecast rests on answers {snapshot.idle_day_count} days old."
    elif forecast.first_attempt_count:
        tried = format_count(forecast.first_attempt_count, f"{area.label} question")
        reason = f"{benefit}. You’ve tried {tried}, and a forecast needs {MIN_FIRST_ATTEMPTS}."
    elif snapshot.idle_day_count is None:
        reason = f"{benefit}, and gives you a forecast for each test."
    else:
        reason = f"{benefit}, and gives you your first {area.label} forecast."
    latest_date = format_date(latest.completed_on, snapshot.today) if latest else "None yet"
    return Explanation(
        headline="Find your level",
        title="The diagnostic",
        reason=reason,
        advice="The diagnostic is the quickest way to see where you stand.",
        evidence=[
            *(
                Evidence(
                    EvidenceTopic.QUESTIONS,
                    f"{study_area.label} questions tried",
                    str(area_forecast.first_attempt_count),
                )
                for study_area, area_forecast in snapshot.forecasts.items()
            ),
            Evidence(EvidenceTopic.DATE, "Last diagnostic", latest_date),
        ],
    )
