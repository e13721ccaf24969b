"""Answer correctly the missed questions that are due for review."""

from collections import Counter
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import replace
from datetime import datetime

from longeron.core.areas import Area
from longeron.modules.goals.candidate import Candidate, Evidence, Explanation
from longeron.modules.goals.cost import Cost, compute_drill_length, estimate_drill_cost
from longeron.modules.goals.enums import EvidenceTopic, GoalKind, GoalStatus, GoalUnit
from longeron.modules.goals.kinds.base import StudyKindRules, UserFacts
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import NEAR_EXAM_DAY_COUNT, LearnerSnapshot
from longeron.modules.learner.answers import GradedAnswer
from longeron.modules.learner.standing import compute_expected_gain
from longeron.modules.learner.state import LearnerState
from longeron.modules.sessions.selection.focus import QuestionFocus

TARGETS = (5, 10, 20)
PREFERRED_TARGET = 5
PREFERRED_TARGET_NEAR_EXAM = 10
MIN_DUE_COUNT = 3
EVIDENCE_SUBTOPIC_COUNT = 3
# The reason names a subtopic only if it has more than this share of the due misses.
MIN_NAMED_SUBTOPIC_SHARE = 0.2
# New questions teach more than repeats do. Until an exam is near, the next review waits for this
# many days or this many completed goals, whichever comes first.
REVIEW_INTERVAL_DAYS = 28
REVIEW_INTERVAL_GOAL_COUNT = 10
# The model values every repeat alike, but a missed question has more left to teach.
MISS_GAIN_WEIGHT = 3


class ReviewMissedQuestions(StudyKindRules):
    kind = GoalKind.REVIEW_MISSED_QUESTIONS
    label = "Missed questions"
    unit = GoalUnit.QUESTION
    action_label = "Review misses"

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        was_reviewed = _was_reviewed_recently(snapshot)
        for area in snapshot.focus_areas:
            if was_reviewed and not snapshot.is_exam_within(area, NEAR_EXAM_DAY_COUNT):
                continue
            ids_by_subtopic = _group_due_misses(snapshot, area)
            if sum(map(len, ids_by_subtopic.values())) >= MIN_DUE_COUNT:
                yield self._build_candidate(snapshot, area, ids_by_subtopic)

    def estimate_cost(
        self, snapshot: LearnerSnapshot, scope: GoalScope, target_value: int, credits: Counter[str]
    ) -> Cost:
        return estimate_drill_cost(target_value - len(credits), is_premium=snapshot.is_premium)

    def list_answer_credits(self, scope: GoalScope, answers: Sequence[GradedAnswer]) -> list[str]:
        correct_ids = (answer.question.id for answer in answers if answer.is_correct)
        return [question_id for question_id in correct_ids if question_id in scope.question_ids]

    def measure_progress(self, goal: GoalRecord, facts: UserFacts) -> float:
        return len(goal.credits)

    def build_focus(self, goal: GoalRecord, state: LearnerState, now: datetime) -> QuestionFocus:
        return QuestionFocus(
            question_ids=tuple(key for key in goal.scope.question_ids if key not in goal.credits),
            question_count=compute_drill_length(goal.target_value - len(goal.credits)),
        )

    def _build_candidate(
        self, snapshot: LearnerSnapshot, area: Area, ids_by_subtopic: Mapping[str, list[str]]
    ) -> Candidate:
        due_ids = tuple(key for question_ids in ids_by_subtopic.values() for key in question_ids)
        scope = GoalScope(kind=self.kind, area=area, question_ids=due_ids)
        gain_per_question = _compute_total_gain(snapshot, area, ids_by_subtopic) / len(due_ids)
        sizes = [
            self.build_size(
                snapshot,
                scope,
                f"Clear {target} missed {area.label} questions",
                target,
                target * gain_per_question,
            )
            for target in sorted({min(target, len(due_ids)) for target in TARGETS})
        ]
        due_counts = Counter({code: len(keys) for code, keys in ids_by_subtopic.items() if keys})
        is_exam_near = snapshot.is_exam_within(area, NEAR_EXAM_DAY_COUNT)
        return Candidate(
            scope=scope,
            explanation=_explain_misses(snapshot, area, due_counts),
            sizes=sizes,
            preferred_target=PREFERRED_TARGET_NEAR_EXAM if is_exam_near else PREFERRED_TARGET,
            deadline=self.get_deadline(snapshot, scope),
            gain_weight=MISS_GAIN_WEIGHT,
        )


def _was_reviewed_recently(snapshot: LearnerSnapshot) -> bool:
    goals = snapshot.list_goals_closed_within(REVIEW_INTERVAL_DAYS)
    goals.sort(key=lambda goal: goal.closed_at or snapshot.now)
    completed_kinds = [goal.scope.kind for goal in goals if goal.status is GoalStatus.DONE]
    return GoalKind.REVIEW_MISSED_QUESTIONS in completed_kinds[-REVIEW_INTERVAL_GOAL_COUNT:]


def _group_due_misses(snapshot: LearnerSnapshot, area: Area) -> dict[str, list[str]]:
    """Return, for each subtopic, the due questions whose latest answer was wrong."""
    histories = snapshot.state.histories
    return {
        item.subtopic: [key for key in item.due_question_ids if not histories[key].correct_streak]
        for item in snapshot.standings[area]
    }


def _compute_total_gain(
    snapshot: LearnerSnapshot, area: Area, ids_by_subtopic: Mapping[str, list[str]]
) -> float:
    total_gain = 0.0
    for standing in snapshot.standings[area]:
        question_ids = ids_by_subtopic[standing.subtopic]
        counts = tuple(snapshot.state.histories[key].attempt_count for key in question_ids)
        total_gain += compute_expected_gain(replace(standing, attempt_counts=counts), len(counts))
    return total_gain


def _explain_misses(snapshot: LearnerSnapshot, area: Area, due_counts: Counter[str]) -> Explanation:
    largest_counts = [
        (snapshot.subtopics[code], count)
        for code, count in due_counts.most_common(EVIDENCE_SUBTOPIC_COUNT)
    ]
    (subtopic, largest_count), due_count = largest_counts[0], due_counts.total()
    if largest_count == due_count:
        distribution = f"all of them {subtopic.question_label} questions"
    elif largest_count > max(MIN_NAMED_SUBTOPIC_SHARE * due_count, 1):
        distribution = f"including {largest_count} {subtopic.question_label} questions"
    else:
        distribution = f"spread over {len(due_counts)} subjects"
    return Explanation(
        headline="Fix your misses",
        title=f"Missed {area.label} questions",
        reason=f"You have {due_count} misses due for another try, {distribution}.",
        advice="Go back over your misses, so they don’t cost you points twice.",
        evidence=[
            Evidence(EvidenceTopic.RESULTS, "Misses due for another try", str(due_count)),
            *(
                Evidence(EvidenceTopic.QUESTIONS, item.short_title, str(count))
                for item, count in largest_counts
            ),
        ],
    )
