"""Log work hours, for a user who qualifies by experience, when a category lags or logging stops."""

import math
from collections import Counter
from collections.abc import Iterator
from decimal import Decimal

from longeron.modules.certification.records import EligibilityBasis, StepKey
from longeron.modules.certification.status import CertificationStatus
from longeron.modules.experience_log.totals import LogCategory
from longeron.modules.goals.candidate import Candidate, Evidence, Explanation, Priority
from longeron.modules.goals.cost import Cost
from longeron.modules.goals.enums import (
    CloseReason,
    EvidenceTopic,
    GoalActionType,
    GoalKind,
    GoalUnit,
)
from longeron.modules.goals.feedback import was_completed_within
from longeron.modules.goals.kinds.base import TASK_MINUTES, KindRules, UserFacts
from longeron.modules.goals.kinds.evidence import build_experience_evidence
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.goals.wording import format_hours

TARGETS = (8, 15, 30)
PREFERRED_TARGET = 15
WORK_HOURS_PER_DAY = 8
STOPPED_DAY_COUNT = 14
MIN_INTERVAL_DAYS = 5
# A rating's category lags below this share of all logged hours.
MIN_CATEGORY_SHARE = Decimal("0.25")
MIN_HOURS_TO_COMPARE = 40


class LogExperience(KindRules):
    kind = GoalKind.LOG_EXPERIENCE
    label = "Logging hours"
    unit = GoalUnit.HOUR
    action_type = GoalActionType.OPEN_LOG_FORM
    action_label = "Log hours"

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        if not _needs_experience(snapshot.certification) or snapshot.experience.is_met:
            return
        category = _find_lagging_category(snapshot)
        reason = _write_reason(snapshot, category)
        if reason is None or was_completed_within(snapshot, self.kind, MIN_INTERVAL_DAYS):
            return
        scope = GoalScope(kind=self.kind, log_category=category)
        noun = f"{category} hours" if category else "hours of work"
        yield Candidate(
            scope=scope,
            explanation=_explain_hours(snapshot, reason),
            sizes=[self.build_size(snapshot, scope, f"Log {n} {noun}", n) for n in TARGETS],
            preferred_target=PREFERRED_TARGET,
            priority=Priority.MEDIUM,
        )

    def estimate_cost(
        self, snapshot: LearnerSnapshot, scope: GoalScope, target_value: int, credits: Counter[str]
    ) -> Cost:
        return Cost(TASK_MINUTES, min_day_count=math.ceil(target_value / WORK_HOURS_PER_DAY))

    def measure_progress(self, goal: GoalRecord, facts: UserFacts) -> float:
        return float(facts.sum_logged_hours(goal.created_at, goal.scope.log_category))

    def find_close_reason(self, goal: GoalRecord, facts: UserFacts) -> CloseReason | None:
        return None if _needs_experience(facts.certification) else CloseReason.EXPERIENCE_NOT_NEEDED


def _needs_experience(status: CertificationStatus) -> bool:
    is_apprentice = status.profile.eligibility_basis is EligibilityBasis.WORK_EXPERIENCE
    return is_apprentice and any(StepKey.EXPERIENCE in step.blocking_keys for step in status.steps)


def _find_lagging_category(snapshot: LearnerSnapshot) -> LogCategory | None:
    hours = snapshot.log_totals.hours_by_category
    total_hours = sum(hours.values())
    categories = [LogCategory[rating.name] for rating in snapshot.certification.sought_ratings]
    category = min(categories, key=lambda item: hours[item])
    is_lagging = hours[category] < MIN_CATEGORY_SHARE * total_hours
    return category if is_lagging and total_hours >= MIN_HOURS_TO_COMPARE else None


def _write_reason(snapshot: LearnerSnapshot, lagging_category: LogCategory | None) -> str | None:
    """Return None when the log is balanced and current."""
    totals = snapshot.log_totals
    if totals.last_entry_date is None:
        if snapshot.experience.earned_months:
            return "Your log is empty, and the months you still need count only with a record."
        month_count = snapshot.certification.required_experience_months
        return f"Your log is empty, and an inspector will want records for {month_count} months."
    if lagging_category:
        hours = totals.hours_by_category[lagging_category]
        total_hours = format_hours(sum(totals.hours_by_category.values(), Decimal(0)))
        amount = f"only {format_hours(hours)}" if hours else "none"
        return (
            f"Your log has {total_hours}, with {amount} in {lagging_category}. "
            "You need more for that rating, so ask your shop for those jobs."
        )
    idle_day_count = (snapshot.today - totals.last_entry_date).days
    if idle_day_count < STOPPED_DAY_COUNT:
        return None
    return f"Your last entry was {idle_day_count} days ago. Catch up while the jobs are fresh."


def _explain_hours(snapshot: LearnerSnapshot, reason: str) -> Explanation:
    hour_rows = [
        Evidence(EvidenceTopic.HOURS, f"{category.capitalize()} work", format_hours(hours))
        for category, hours in snapshot.log_totals.hours_by_category.items()
    ]
    return Explanation(
        headline="Experience",
        title="Your experience log",
        reason=reason,
        advice="Your log is what gets you to the tests, so keep it growing.",
        evidence=[build_experience_evidence(snapshot), *hour_rows],
    )
