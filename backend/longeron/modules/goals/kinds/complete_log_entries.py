"""Add a supervisor to the log entries that have none."""

from collections.abc import Iterator

from longeron.modules.certification.records import EligibilityBasis
from longeron.modules.experience_log.totals import LogTotals
from longeron.modules.goals.candidate import Candidate, Evidence, Explanation, Priority
from longeron.modules.goals.enums import (
    CloseReason,
    EvidenceTopic,
    GoalActionType,
    GoalKind,
    GoalUnit,
)
from longeron.modules.goals.kinds.base import KindRules, UserFacts
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.goals.wording import format_count, format_hours

TARGETS = (5, 10, 20)
PREFERRED_TARGET = 10


class CompleteLogEntries(KindRules):
    kind = GoalKind.COMPLETE_LOG_ENTRIES
    label = "Entries without a supervisor"
    unit = GoalUnit.ENTRY
    action_type = GoalActionType.OPEN_LOG_ENTRIES
    action_label = "Open entries"

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        entry_ids, status = snapshot.entry_ids_without_supervisor, snapshot.certification
        if not entry_ids or status.is_certificate_earned:
            return
        scope = GoalScope(kind=self.kind, log_entry_ids=tuple(entry_ids))
        is_apprentice = status.profile.eligibility_basis is EligibilityBasis.WORK_EXPERIENCE
        yield Candidate(
            scope=scope,
            explanation=_explain_entries(snapshot.log_totals),
            sizes=[
                self.build_size(snapshot, scope, _format_task(target), target)
                for target in sorted({min(target, len(entry_ids)) for target in TARGETS})
            ],
            preferred_target=PREFERRED_TARGET,
            priority=Priority.MEDIUM if is_apprentice else Priority.LOW,
        )

    def measure_progress(self, goal: GoalRecord, facts: UserFacts) -> float:
        """The goal is also met when deletions leave fewer entries, each with a supervisor."""
        presence = facts.get_supervisor_presence(goal.scope.log_entry_ids).values()
        return goal.target_value if all(presence) else sum(presence)

    def find_close_reason(self, goal: GoalRecord, facts: UserFacts) -> CloseReason | None:
        has_entries = facts.get_supervisor_presence(goal.scope.log_entry_ids)
        return None if has_entries else CloseReason.ENTRIES_DELETED


def _format_task(entry_count: int) -> str:
    return f"Add a supervisor to {format_count(entry_count, 'log entry')}"


def _explain_entries(totals: LogTotals) -> Explanation:
    hours = format_hours(totals.hours_without_supervisor)
    entries = f"{totals.entry_count_without_supervisor} of {totals.entry_count}"
    return Explanation(
        headline="Make your hours count",
        title="Entries without a supervisor",
        reason=f"You have {hours} with nobody to vouch for the work, and an inspector may ask.",
        advice="Put names in your log while you still remember who was there.",
        evidence=[
            Evidence(EvidenceTopic.SUPERVISOR, "Entries without a supervisor", entries),
            Evidence(EvidenceTopic.HOURS, "Work in those entries", hours),
        ],
    )
