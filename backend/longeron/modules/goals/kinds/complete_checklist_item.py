"""Complete a certification step that is unblocked, or that the 24-month window makes urgent."""

from collections import Counter
from collections.abc import Iterator
from datetime import date

from longeron.modules.certification.records import EligibilityBasis, StepKey
from longeron.modules.certification.steps import Step
from longeron.modules.goals.candidate import Candidate, Evidence, Explanation
from longeron.modules.goals.cost import Cost
from longeron.modules.goals.enums import CloseReason, EvidenceTopic, GoalActionType, GoalKind
from longeron.modules.goals.kinds import evidence
from longeron.modules.goals.kinds.base import KindRules, UserFacts
from longeron.modules.goals.kinds.checklist_tasks import find_step_task
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot


class CompleteChecklistItem(KindRules):
    kind = GoalKind.COMPLETE_CHECKLIST_ITEM
    label = "Certification steps"
    action_type = GoalActionType.OPEN_CHECKLIST_ITEM
    action_label = "Open step"
    max_recommendation_count = 2

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        for step in snapshot.certification.steps:
            task = find_step_task(snapshot, step)
            if task is None:
                continue
            scope = GoalScope(kind=self.kind, checklist_item_id=step.id)
            deadline = self.get_deadline(snapshot, scope)
            if step.planned_on and snapshot.today <= step.planned_on <= (deadline or date.max):
                continue
            yield Candidate(
                scope=scope,
                explanation=Explanation(
                    headline="Deadline" if snapshot.closing_window else "Certification",
                    title=step.label,
                    reason=task.reason,
                    advice=task.advice,
                    evidence=_list_evidence(snapshot, step),
                ),
                sizes=[self.build_size(snapshot, scope, task.text)],
                deadline=deadline,
                duration_days=task.duration_days,
                priority=task.priority,
            )

    def estimate_cost(
        self, snapshot: LearnerSnapshot, scope: GoalScope, target_value: int, credits: Counter[str]
    ) -> Cost:
        """The time depends on schools, inspectors and examiners, so there is no estimate."""
        return Cost(minutes=0)

    def get_deadline(self, snapshot: LearnerSnapshot, scope: GoalScope) -> date | None:
        """Return the end of the window, or the date of an earlier exam that the step blocks."""
        window = snapshot.certification.window
        dates = [
            snapshot.get_upcoming_exam_date(area)
            for area, test in snapshot.certification.written_tests.items()
            if scope.checklist_item_id in test.blocking_keys
        ]
        return min(filter(None, [*dates, window.ends_on if window else None]), default=None)

    def measure_progress(self, goal: GoalRecord, facts: UserFacts) -> float:
        step = _find_step(goal, facts)
        return int(step is not None and step.is_done)

    def find_close_reason(self, goal: GoalRecord, facts: UserFacts) -> CloseReason | None:
        return None if _find_step(goal, facts) else CloseReason.STEP_REMOVED


def _find_step(goal: GoalRecord, facts: UserFacts) -> Step | None:
    step_id = goal.scope.checklist_item_id
    return facts.certification.find_step(step_id) if step_id else None


def _list_evidence(snapshot: LearnerSnapshot, step: Step) -> list[Evidence]:
    status = snapshot.certification
    progress = f"{sum(item.is_done for item in status.steps)} of {len(status.steps)}"
    rows = [Evidence(EvidenceTopic.CHECKLIST, "Checklist steps done", progress)]
    is_apprentice = status.profile.eligibility_basis is EligibilityBasis.WORK_EXPERIENCE
    if step.key is StepKey.EXPERIENCE and is_apprentice:
        rows.append(evidence.build_experience_evidence(snapshot))
    if step.area:
        rows += evidence.list_forecast_evidence(snapshot, step.area)
    elif snapshot.next_area:
        rows += evidence.list_exam_date_evidence(snapshot, snapshot.next_area)
    return rows + evidence.list_window_evidence(snapshot)
