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
from longeron.modules.learner.forecast import READY_SCORE
from longeron.modules.learner.standing import SubtopicStanding, compute_expected_gain
from longeron.modules.learner.state import LearnerState
from longeron.modules.sessions.selection.focus import QuestionFocus

TARGETS = (10, 20, 30)
REDUCED_TARGETS = (5, 10, 20)
CHECK_TARGET = 5
CHECK_PASS_COUNT = 4
# A subtopic that the user claimed to know, and then failed the check on, ranks higher.
FAILED_CHECK_WEIGHT = 2
CANDIDATES_PER_AREA = 4
# A second drill is recommended in advance only for a subtopic that is reliably weak.
MIN_ATTEMPTS_FOR_LARGER_TARGET = 8
MIN_WEAKNESS_FOR_LARGER_TARGET = 1.2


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
        def compute_value(standing: SubtopicStanding) -> float:
            gain = compute_expected_gain(standing, TARGETS[0])
            return gain * _compute_gain_weight(snapshot, standing)

        standings = [item for item in snapshot.standings[area] if _needs_drill(snapshot, item)]
        is_first = True
        for standing in sorted(standings, key=compute_value, reverse=True):
            scope = self._find_scope(snapshot, standing)
            if scope and not is_hidden(snapshot, scope):
                yield self._build_candidate(snapshot, scope, standing, is_first)
                is_first = False

    def _find_scope(
        self, snapshot: LearnerSnapshot, standing: SubtopicStanding
    ) -> GoalScope | None:
        """After `already_mastered`, return a short check; after a passed check, None."""
        scope = GoalScope(kind=self.kind, area=standing.area, subtopic=standing.subtopic)
        claims = list_dismissals(snapshot, DismissReason.ALREADY_MASTERED)
        if all(goal.scope.subtopic != standing.subtopic for goal in claims):
            return scope
        if not _was_checked(snapshot, standing):
            return scope.model_copy(update={"is_check": True})
        is_confirmed = sum(standing.mastery.recent_results[-CHECK_TARGET:]) >= CHECK_PASS_COUNT
        return None if is_confirmed else scope

    def _build_candidate(
        self,
        snapshot: LearnerSnapshot,
        scope: GoalScope,
        standing: SubtopicStanding,
        is_first: bool,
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
        supports_larger_target = (
            snapshot.forecasts[standing.area].is_measured
            and not snapshot.is_back_after_gap
            and mastery.attempts >= MIN_ATTEMPTS_FOR_LARGER_TARGET
            and _compute_weakness(snapshot, standing) >= MIN_WEAKNESS_FOR_LARGER_TARGET
            and standing.unseen_count >= TARGETS[1]
        )
        return Candidate(
            scope=scope,
            explanation=explain_subtopic(
                snapshot, standing, is_check=scope.is_check, is_first=is_first
            ),
            sizes=sizes,
            preferred_target=TARGETS[1] if supports_larger_target else TARGETS[0],
            deadline=self.get_deadline(snapshot, scope),
            gain_weight=_compute_gain_weight(snapshot, standing),
        )


def _needs_drill(snapshot: LearnerSnapshot, standing: SubtopicStanding) -> bool:
    """Exclude an untried subtopic, and one that is at READY_SCORE in an area that is too."""
    lowest_score = min(standing.expected_score, snapshot.forecasts[standing.area].score)
    is_ready = snapshot.is_likely_pass(standing.area) and lowest_score >= READY_SCORE
    return standing.mastery.attempts > 0 and not is_ready


def _was_checked(snapshot: LearnerSnapshot, standing: SubtopicStanding) -> bool:
    return any(
        goal.scope.is_check and goal.scope.subtopic == standing.subtopic
        for goal in snapshot.list_goals_closed_within(FEEDBACK_DAY_COUNT)
        if goal.status is GoalStatus.DONE
    )


def _compute_gain_weight(snapshot: LearnerSnapshot, standing: SubtopicStanding) -> float:
    """Return a ranking factor that favors weak subtopics.

    Gains differ little between subtopics, and a weak one costs more than its points: the oral test
    returns to every topic that was missed on the written.
    """
    check_weight = FAILED_CHECK_WEIGHT if _was_checked(snapshot, standing) else 1
    return check_weight * _compute_weakness(snapshot, standing) ** 2


def _compute_weakness(snapshot: LearnerSnapshot, standing: SubtopicStanding) -> float:
    """Return the subtopic's expected miss rate relative to its area's."""
    return (100 - standing.expected_score) / (100 - snapshot.forecasts[standing.area].score)


def _list_targets(snapshot: LearnerSnapshot, scope: GoalScope) -> Sequence[int]:
    if scope.is_check:
        return (CHECK_TARGET,)
    return REDUCED_TARGETS if list_dismissals(snapshot, DismissReason.TOO_LARGE) else TARGETS
