"""Practice the ACS codes that a test report lists as missed. The oral test asks them again."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from string import ascii_lowercase

from longeron.modules.certification.records import WrittenResult
from longeron.modules.goals.candidate import Candidate, Evidence, Explanation, Priority
from longeron.modules.goals.cost import compute_drill_length
from longeron.modules.goals.enums import CloseReason, EvidenceTopic, GoalKind, GoalUnit
from longeron.modules.goals.kinds import coverage
from longeron.modules.goals.kinds.base import UserFacts
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import FINAL_WEEK_DAY_COUNT, LearnerSnapshot
from longeron.modules.goals.wording import format_count, format_date
from longeron.modules.learner.answers import GradedAnswer
from longeron.modules.learner.state import LearnerState
from longeron.modules.sessions.selection.focus import QuestionFocus

QUESTIONS_PER_CODE = 2
# One spare question keeps a code reviewable when another is unpublished.
POOL_SIZE = 3
PREFERRED_QUESTION_COUNT = 20


class ReviewTestReport(coverage.CoverageKindRules):
    kind = GoalKind.REVIEW_TEST_REPORT
    label = "Test report reviews"
    unit = GoalUnit.TOPIC
    action_label = "Start review"

    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        is_final_week = snapshot.is_exam_within(snapshot.next_area, FINAL_WEEK_DAY_COUNT)
        is_oral_next = not snapshot.certification.is_oral_done and not is_final_week
        for test in snapshot.certification.written_tests.values():
            is_useful = is_oral_next if test.is_passed else test.area in snapshot.focus_areas
            if test.is_required and test.latest_result and is_useful:
                pools = _build_question_pools(snapshot, test.latest_result)
                if pools:
                    yield self._build_candidate(snapshot, test.latest_result, pools)

    def list_answer_credits(self, scope: GoalScope, answers: Sequence[GradedAnswer]) -> list[str]:
        pools = scope.question_pools.items()
        return [code for answer in answers for code, pool in pools if answer.question.id in pool]

    def find_close_reason(self, goal: GoalRecord, facts: UserFacts) -> CloseReason | None:
        for test in facts.certification.written_tests.values():
            result = test.latest_result
            if result and result.id == goal.scope.test_result_id:
                if test.is_passed and facts.certification.is_oral_done:
                    return CloseReason.ORAL_TEST_DONE
                if set(goal.scope.required_counts).issubset(result.missed_acs_codes):
                    return None
        return CloseReason.TEST_RESULT_CHANGED

    def build_focus(self, goal: GoalRecord, state: LearnerState, now: datetime) -> QuestionFocus:
        counts = coverage.get_remaining_counts(goal.scope, goal.target_value, goal.credits)
        question_ids: list[str] = []
        for code, count in counts.items():
            pool = [
                question_id
                for question_id in goal.scope.question_pools[code]
                if question_id in state.bank.questions and state.is_eligible(question_id, now)
            ]
            pool.sort(key=lambda question_id: _was_answered(goal, state, question_id))
            question_ids += pool[:count]
        question_count = compute_drill_length(len(question_ids))
        return QuestionFocus(question_ids=tuple(question_ids), question_count=question_count)

    def _build_candidate(
        self, snapshot: LearnerSnapshot, result: WrittenResult, pools: dict[str, tuple[str, ...]]
    ) -> Candidate:
        scope = GoalScope(
            kind=self.kind,
            area=result.area,
            test_result_id=result.id,
            question_ids=tuple(key for pool in pools.values() for key in pool),
            question_pools=pools,
            required_counts={code: min(len(pools[code]), QUESTIONS_PER_CODE) for code in pools},
        )
        can_wait = result.is_passed and bool(snapshot.study_areas)
        return Candidate(
            scope=scope,
            explanation=_explain_report(snapshot, result),
            sizes=[
                self.build_size(snapshot, scope, _format_task(result, target), target)
                for target in coverage.list_targets(scope)
            ],
            preferred_target=coverage.count_groups_within(scope, PREFERRED_QUESTION_COUNT),
            deadline=self.get_deadline(snapshot, scope),
            priority=Priority.LOW if can_wait else Priority.HIGH,
        )


def _build_question_pools(
    snapshot: LearnerSnapshot, result: WrittenResult
) -> dict[str, tuple[str, ...]]:
    """Give each unreviewed code its own questions, then others of its subtopic. None is shared."""
    state = snapshot.state
    reviewed_codes = {
        code
        for goal in snapshot.goals
        if goal.scope.test_result_id == result.id
        for code in coverage.list_covered_groups(goal.scope, goal.credits)
    }
    pools: dict[str, list[str]] = {
        code: [] for code in result.missed_acs_codes if code not in reviewed_codes
    }
    assigned_ids: set[str] = set()
    for requires_code_match in (True, False):
        for code, pool in pools.items():
            subtopic_ids = state.bank.question_ids_by_subtopic.get(code.rpartition(".")[0], [])
            available_ids = [
                key
                for key in subtopic_ids
                if key not in assigned_ids
                and state.is_eligible(key, snapshot.now)
                and (not requires_code_match or _is_same_element(state, key, code))
            ]
            pool += available_ids[: POOL_SIZE - len(pool)]
            assigned_ids.update(pool)
    return {code: tuple(pool) for code, pool in pools.items() if pool}


def _is_same_element(state: LearnerState, question_id: str, acs_code: str) -> bool:
    """A code such as AM.I.A.K7 includes its lettered sub-codes."""
    question_code = state.bank.questions[question_id].acs_code
    return acs_code in (question_code, question_code.rstrip(ascii_lowercase))


def _was_answered(goal: GoalRecord, state: LearnerState, question_id: str) -> bool:
    history = state.histories.get(question_id)
    return history is not None and history.last_seen_at >= goal.created_at


def _format_task(result: WrittenResult, target: int) -> str:
    topics = format_count(target, "topic")
    if target == len(result.missed_acs_codes):
        topics = "the topic" if target == 1 else f"the {topics}"
    return f"Review {topics} on your {result.area.label} test report"


def _explain_report(snapshot: LearnerSnapshot, result: WrittenResult) -> Explanation:
    code_count = len(result.missed_acs_codes)
    taken_on = format_date(result.taken_on, snapshot.today)
    report = f"Your report of {taken_on} lists {format_count(code_count, 'missed code')}"
    evidence = [
        Evidence(EvidenceTopic.RESULTS, "Missed ACS codes", str(code_count)),
        Evidence(EvidenceTopic.DATE, "Test taken", taken_on),
    ]
    if result.score is not None:
        evidence.append(Evidence(EvidenceTopic.FORECAST, "Your score", f"{result.score}%"))
    if result.is_passed:
        headline = "Before the oral"
        reason = f"{report}. Your examiner sees that report and will ask about what you missed."
        advice = "The oral goes back to what you missed, so start there."
    else:
        headline = "Before the retest"
        reason = f"{report}. That’s the best guide you have to where the points went."
        advice = "Your test report shows exactly where to start."
    return Explanation(headline, f"{result.area.label} test report", reason, advice, evidence)
