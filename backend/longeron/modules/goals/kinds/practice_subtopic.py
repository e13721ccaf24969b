"""Answer questions in the subtopic with the largest expected gain."""

from collections import Counter
from collections.abc import Iterator, Sequence
from datetime import datetime
from itertools import islice

from longeron.core.areas import Area
from longeron.modules.goals.candidate import Candidate
from longeron.modules.goals.cost import Cost, compute_drill_length, estimate_drill_cost
from longeron.modules.goals.enums import DismissReason, GoalKind, GoalStatus, GoalUnit
from longeron.modules.goals.feedback import FEEDBACK_DAY_COUNT, is_hidden, list_dismissals
from longeron.modules.goals.kinds.base import StudyKindRules
from longeron.modules.goals.kinds.practice_subtopic_text import explain_subtopic, format_task
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.learner.answers import GradedAnswer
from longeron.modules.learner.standing import SubtopicStanding, compute_expected_gain
from longeron.modules.learner.state import LearnerState
from longeron.modules.sessions.selection.focus import QuestionFocus

TARGETS = (10, 20, 30)
REDUCED_TARGETS = (5, 10, 20)
CHECK_TARGET = 5
CHECK_PASS_COUNT = 4
CANDIDATES_PER_AREA = 4
# Below this many attempts, one drill shows whether a second is worth its time.
MIN_ATTEMPTS_FOR_LARGER_TARGET = 5
# Until an area is measured, a recorded miss is better evidence than the ratings are.
NO_MISS_GAIN_WEIGHT = 0.4


class PracticeSubtopic(StudyKindRules):
    kind = GoalKind.PRACTICE_SUBTOPIC
    label = "Subject drills"
    unit = GoalUnit.QUESTION
    action_label = "Start drill"
    max_recommendation_count = 2

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        for area in snapshot.focus_areas:
            yield from islice(self._generate_for_area(snapshot, area), CANDIDATES_PER_AREA)

    def estimate_cost(
        self, snapshot: LearnerSnapshot, scope: GoalScope, target_value: int, credits: Counter[str]
    ) -> Cost:
        return estimate_drill_cost(target_value - credits.total(), is_premium=snapshot.is_premium)

    def list_answer_credits(self, scope: GoalScope, answers: Sequence[GradedAnswer]) -> list[str]:
        questions = (answer.question for answer in answers)
        return [question.id for question in questions if question.subtopic == scope.subtopic]

    def build_focus(self, goal: GoalRecord, state: LearnerState, now: datetime) -> QuestionFocus:
        return QuestionFocus(
            subtopics=(goal.scope.subtopic,) if goal.scope.subtopic else (),
            prefers_unseen=True,
            question_count=compute_drill_length(goal.target_value - goal.credits.total()),
        )

    def _generate_for_area(self, snapshot: LearnerSnapshot, area: Area) -> Iterator[Candidate]:
        standings = [item for item in snapshot.standings[area] if item.mastery.attempts > 0]
        standings.sort(key=lambda item: compute_expected_gain(item, TARGETS[0]), reverse=True)
        for standing in standings:
            scope = self._find_scope(snapshot, standing)
            if scope and not is_hidden(snapshot, scope):
                is_largest_gain = standing is standings[0] and area is snapshot.next_area
                yield self._build_candidate(snapshot, scope, standing, is_largest_gain)

    def _find_scope(
        self, snapshot: LearnerSnapshot, standing: SubtopicStanding
    ) -> GoalScope | None:
        """After `already_mastered`, return a short check; after a passed check, None."""
        scope = GoalScope(kind=self.kind, area=standing.area, subtopic=standing.subtopic)
        claims = list_dismissals(snapshot, DismissReason.ALREADY_MASTERED)
        if all(goal.scope.subtopic != standing.subtopic for goal in claims):
            return scope
        check_scope = scope.model_copy(update={"is_check": True})
        is_checked = any(
            goal.scope == check_scope and goal.status is GoalStatus.DONE
            for goal in snapshot.list_goals_closed_within(FEEDBACK_DAY_COUNT)
        )
        if not is_checked:
            return check_scope
        is_confirmed = sum(standing.mastery.recent_results[-CHECK_TARGET:]) >= CHECK_PASS_COUNT
        return None if is_confirmed else scope

    def _build_candidate(
        self,
        snapshot: LearnerSnapshot,
        scope: GoalScope,
        standing: SubtopicStanding,
        is_largest_gain: bool,
    ) -> Candidate:
        subtopic, mastery = snapshot.subtopics[standing.subtopic], standing.mastery
        sizes = [
            self.build_size(
                snapshot,
                scope,
                format_task(subtopic, target, is_check=scope.is_check),
                target,
                compute_expected_gain(standing, target),
            )
            for target in _list_targets(snapshot, scope)
        ]
        is_measured = snapshot.forecasts[standing.area].is_measured
        supports_larger_target = (
            is_measured
            and mastery.attempts >= MIN_ATTEMPTS_FOR_LARGER_TARGET
            and standing.unseen_count >= TARGETS[1]
        )
        has_evidence = is_measured or not all(mastery.recent_results)
        return Candidate(
            scope=scope,
            explanation=explain_subtopic(
                snapshot, standing, is_check=scope.is_check, is_largest_gain=is_largest_gain
            ),
            sizes=sizes,
            preferred_target=TARGETS[1] if supports_larger_target else TARGETS[0],
            deadline=self.get_deadline(snapshot, scope),
            gain_weight=1 if has_evidence else NO_MISS_GAIN_WEIGHT,
        )


def _list_targets(snapshot: LearnerSnapshot, scope: GoalScope) -> Sequence[int]:
    if scope.is_check:
        return (CHECK_TARGET,)
    return REDUCED_TARGETS if list_dismissals(snapshot, DismissReason.TOO_LARGE) else TARGETS
