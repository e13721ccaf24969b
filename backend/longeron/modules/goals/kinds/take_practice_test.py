"""Reach a score on a full-length practice test shortly before the exam. Premium only."""

from collections import Counter
from collections.abc import Iterator

from longeron.core.areas import Area
from longeron.modules.goals.candidate import Candidate, Explanation, Priority
from longeron.modules.goals.cost import Cost, estimate_minutes
from longeron.modules.goals.enums import CloseReason, GoalActionType, GoalKind, GoalUnit
from longeron.modules.goals.kinds.base import SessionOutcome, StudyKindRules, UserFacts
from longeron.modules.goals.kinds.evidence import list_exam_date_evidence, list_forecast_evidence
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.goals.wording import format_date
from longeron.modules.learner.forecast import PASS_SCORE, READY_SCORE, ForecastLabel
from longeron.modules.sessions.models import SessionKind

MAX_DAYS_BEFORE_EXAM = 21
RETRY_INTERVAL_DAYS = 4
READY_INTERVAL_DAYS = 14


class TakePracticeTest(StudyKindRules):
    kind = GoalKind.TAKE_PRACTICE_TEST
    label = "Practice tests"
    unit = GoalUnit.PERCENT
    action_type = GoalActionType.START_PRACTICE_TEST
    action_label = "Start test"
    conflicting_kinds = (GoalKind.TAKE_DIAGNOSTIC, GoalKind.ASSESS_UNDERSAMPLED_SUBTOPICS)

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        for area in snapshot.focus_areas:
            if snapshot.is_premium and _is_test_useful(snapshot, area):
                yield self._build_candidate(snapshot, area)

    def estimate_cost(
        self, snapshot: LearnerSnapshot, scope: GoalScope, target_value: int, credits: Counter[str]
    ) -> Cost:
        question_count = snapshot.state.bank.blueprints[scope.area].test_length if scope.area else 0
        return Cost(estimate_minutes(question_count), question_count, session_count=1)

    def list_session_credits(self, scope: GoalScope, outcome: SessionOutcome) -> list[str]:
        is_match = outcome.kind is SessionKind.PRACTICE_TEST and outcome.area is scope.area
        return [str(outcome.score_percent)] if is_match else []

    def measure_progress(self, goal: GoalRecord, facts: UserFacts) -> float:
        """Return the best score since acceptance."""
        return max(map(int, goal.credits), default=0)

    def find_close_reason(self, goal: GoalRecord, facts: UserFacts) -> CloseReason | None:
        if not facts.is_premium:
            return CloseReason.PREMIUM_ENDED
        return super().find_close_reason(goal, facts)

    def _build_candidate(self, snapshot: LearnerSnapshot, area: Area) -> Candidate:
        scope = GoalScope(kind=self.kind, area=area)
        return Candidate(
            scope=scope,
            explanation=_explain_test(snapshot, area),
            sizes=[
                self.build_size(
                    snapshot, scope, f"Score {score}% on a full {area.label} test", score
                )
                for score in (PASS_SCORE, READY_SCORE)
            ],
            preferred_target=_choose_target_score(snapshot, area),
            deadline=self.get_deadline(snapshot, scope),
            priority=Priority.MEDIUM,
        )


def _choose_target_score(snapshot: LearnerSnapshot, area: Area) -> int:
    latest = snapshot.find_latest_exam(area)
    has_passed_latest = latest is not None and latest.score_percent >= PASS_SCORE
    is_ready_score_in_range = snapshot.forecasts[area].upper_bound >= READY_SCORE
    return READY_SCORE if has_passed_latest or is_ready_score_in_range else PASS_SCORE


def _is_test_useful(snapshot: LearnerSnapshot, area: Area) -> bool:
    """A test is of no use to a user whose whole forecast range is below the pass mark."""
    label = snapshot.forecasts[area].label
    if label not in (ForecastLabel.BORDERLINE, ForecastLabel.LIKELY_PASS):
        return False
    if latest := snapshot.find_latest_exam(area):
        was_ready = latest.score_percent >= READY_SCORE
        interval_days = READY_INTERVAL_DAYS if was_ready else RETRY_INTERVAL_DAYS
        if (snapshot.today - latest.completed_on).days < interval_days:
            return False
    return snapshot.is_exam_within(area, MAX_DAYS_BEFORE_EXAM)


def _explain_test(snapshot: LearnerSnapshot, area: Area) -> Explanation:
    if latest := snapshot.find_latest_exam(area):
        reason = (
            f"You scored {latest.score_percent}% on "
            f"{format_date(latest.completed_on, snapshot.today)}. "
            "Another timed run shows what has changed while there’s time to act on it."
        )
    else:
        question_count = snapshot.state.bank.blueprints[area].test_length
        reason = (
            f"You haven’t taken all {question_count} questions against the clock yet. "
            "Do it once here, so that test day isn’t the first time."
        )
    return Explanation(
        headline="Dress rehearsal",
        title=f"{area.label} practice test",
        reason=reason,
        advice="A full practice test will show how you hold up against the clock.",
        evidence=list_exam_date_evidence(snapshot, area) + list_forecast_evidence(snapshot, area),
    )
