"""Answer a few questions in each subtopic of the next test that has too few attempts to judge."""

from collections import Counter
from collections.abc import Iterator, Sequence
from datetime import datetime

from longeron.core.areas import Area
from longeron.modules.goals.candidate import Candidate, Evidence, Explanation, Size
from longeron.modules.goals.cost import compute_drill_length
from longeron.modules.goals.enums import EvidenceTopic, GoalKind, GoalUnit
from longeron.modules.goals.kinds import coverage
from longeron.modules.goals.kinds.evidence import list_exam_date_evidence
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.learner.answers import GradedAnswer
from longeron.modules.learner.mastery import MIN_RELIABLE_ATTEMPTS
from longeron.modules.learner.standing import compute_expected_gain
from longeron.modules.learner.state import LearnerState
from longeron.modules.sessions.selection.focus import QuestionFocus

PREFERRED_QUESTION_COUNT = 20


class AssessUndersampledSubtopics(coverage.CoverageKindRules):
    kind = GoalKind.ASSESS_UNDERSAMPLED_SUBTOPICS
    label = "Subjects you’ve barely tried"
    unit = GoalUnit.SUBJECT
    action_label = "Start session"
    conflicting_kinds = (GoalKind.TAKE_DIAGNOSTIC, GoalKind.TAKE_PRACTICE_TEST)

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        area = snapshot.next_area
        if area is None:
            return
        required_counts = {
            standing.subtopic: MIN_RELIABLE_ATTEMPTS - standing.mastery.attempts
            for standing in snapshot.standings[area]
            if 0 < MIN_RELIABLE_ATTEMPTS - standing.mastery.attempts <= standing.eligible_count
        }
        if not required_counts:
            return
        scope = GoalScope(kind=self.kind, area=area, required_counts=required_counts)
        targets = coverage.list_targets(scope)
        yield Candidate(
            scope=scope,
            explanation=_explain_gaps(snapshot, area, list(required_counts)),
            sizes=[self._build_coverage_size(snapshot, scope, area, target) for target in targets],
            preferred_target=coverage.count_groups_within(scope, PREFERRED_QUESTION_COUNT),
            deadline=self.get_deadline(snapshot, scope),
        )

    def list_answer_credits(self, scope: GoalScope, answers: Sequence[GradedAnswer]) -> list[str]:
        subtopics = (answer.question.subtopic for answer in answers)
        return [subtopic for subtopic in subtopics if subtopic in scope.required_counts]

    def build_focus(self, goal: GoalRecord, state: LearnerState, now: datetime) -> QuestionFocus:
        counts = coverage.get_remaining_counts(goal.scope, goal.target_value, goal.credits)
        return QuestionFocus(
            subtopics=tuple(counts),
            subtopic_counts=counts,
            prefers_unseen=True,
            question_count=compute_drill_length(sum(counts.values())),
        )

    def _build_coverage_size(
        self, snapshot: LearnerSnapshot, scope: GoalScope, area: Area, target: int
    ) -> Size:
        counts = coverage.get_remaining_counts(scope, target, Counter())
        gain = sum(
            compute_expected_gain(standing, counts[standing.subtopic])
            for standing in snapshot.standings[area]
            if standing.subtopic in counts
        )
        article = "the " if target == len(scope.required_counts) else ""
        subjects = f"{area.label} subject" if target == 1 else f"{target} {area.label} subjects"
        text = f"Try {article}{subjects} you’ve barely touched"
        return self.build_size(snapshot, scope, text, target, gain)


def _explain_gaps(snapshot: LearnerSnapshot, area: Area, subtopics: Sequence[str]) -> Explanation:
    share = f"{round(100 * sum(map(snapshot.state.bank.get_test_weight, subtopics)))}%"
    subject_count = len(snapshot.standings[area])
    too_few = f"fewer than {MIN_RELIABLE_ATTEMPTS} answers"
    if len(subtopics) == subject_count:
        reason = f"Each of the {subject_count} subjects has {too_few}, so any could be a weak spot."
    elif len(subtopics) == 1:
        title = snapshot.subtopics[subtopics[0]].title
        reason = f"You have {too_few} in {title}, which is about {share} of the test."
    else:
        reason = f"You have {too_few} in {len(subtopics)} subjects worth about {share} of the test."
    return Explanation(
        headline="Blind spots",
        title=f"Barely tried {area.label} subjects",
        reason=reason,
        advice="A few answers in each subject will show where to spend your time.",
        evidence=[
            Evidence(
                EvidenceTopic.UNSEEN,
                "Subjects barely tried",
                f"{len(subtopics)} of {subject_count}",
            ),
            Evidence(EvidenceTopic.TEST_SHARE, f"Share of the {area.label} test", share),
            *list_exam_date_evidence(snapshot, area),
        ],
    )
