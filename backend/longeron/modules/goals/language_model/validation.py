"""Checks the model's output against the candidates, and enforces each rule of the prompt again."""

import re
from collections.abc import Sequence
from dataclasses import replace

from longeron.modules.goals.candidate import Candidate
from longeron.modules.goals.language_model.output_schema import ModelChoice, ModelOutput
from longeron.modules.goals.pipeline.rendering import Advice
from longeron.modules.goals.pipeline.selection import PlannedGoal, schedule_goal
from longeron.modules.goals.snapshot import LearnerSnapshot

_SMALL_NUMBER_WORDS = (
    "two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen "
    "sixteen seventeen eighteen nineteen"
)
_TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety hundred"
# "One" is left out: it is mostly a pronoun.
_NUMBER_WORDS = {
    **{word: value for value, word in enumerate(_SMALL_NUMBER_WORDS.split(), start=2)},
    **{word: 10 * value for value, word in enumerate(_TENS_WORDS.split(), start=2)},
    "zero": 0,
    "dozen": 12,
    "thousand": 1000,
}
_NUMBER = re.compile(r"\d+(?:[.,]\d+)*")
_PERCENTAGE = re.compile(r"(\d+)(?=(?:[–-]\d+)? ?(?:%|percent))")
_RATIO = re.compile(r"(\d+) (?:out )?of (?:(?:your|the|last) )*(\d+)")
_FORBIDDEN_TEXT = re.compile(r"upgrad|premium|subscri|guarantee|https?:|www\.", re.IGNORECASE)


class InvalidModelOutputError(Exception):
    """The output has the right shape, but contradicts the candidates or does not fit."""


def validate_output(
    snapshot: LearnerSnapshot, candidates: Sequence[Candidate], default: Advice, output: ModelOutput
) -> list[PlannedGoal]:
    """Return the model's goals with its reasons. Raises `InvalidModelOutputError`."""
    unused_candidates = {candidate.scope.key: candidate for candidate in candidates}
    plan: list[PlannedGoal] = []
    for choice in output.goals:
        candidate = unused_candidates.pop(choice.candidate_id, None)
        plan.append(_schedule_choice(snapshot, plan, candidate, choice))

    for goal in default.plan:
        key = goal.candidate.scope.key
        if goal.candidate.is_deadline and key in unused_candidates:
            raise InvalidModelOutputError(f"goals omits the deadline candidate {key}")

    facts = [_list_facts(goal) for goal in plan]
    _validate_text(output.summary, "; ".join([default.summary, *facts]))
    for choice, goal_facts in zip(output.goals, facts, strict=True):
        _validate_text(choice.reason, goal_facts)
    return [_reword_goal(goal, choice) for goal, choice in zip(plan, output.goals, strict=True)]


def _schedule_choice(
    snapshot: LearnerSnapshot,
    plan: Sequence[PlannedGoal],
    candidate: Candidate | None,
    choice: ModelChoice,
) -> PlannedGoal:
    if candidate is None:
        raise InvalidModelOutputError("candidateId is unknown or repeated")
    size = candidate.find_size(choice.target_value)
    goal = schedule_goal(snapshot, plan, candidate, size) if size else None
    if goal is None:
        raise InvalidModelOutputError(
            f"targetValue {choice.target_value} of {candidate.scope.key} is not offered or feasible"
        )
    return goal


def _list_facts(goal: PlannedGoal) -> str:
    explanation, cost = goal.candidate.explanation, goal.size.cost
    rows = [f"{row.label}: {row.value}" for row in explanation.evidence]
    estimate = f"{cost.session_count} sessions, {cost.minutes} minutes"
    return "; ".join([goal.size.text, estimate, explanation.reason, *rows])


def _validate_text(text: str, facts: str) -> None:
    if forbidden := _FORBIDDEN_TEXT.search(text):
        raise InvalidModelOutputError(f"text contains {forbidden.group()!r}")
    if unsupported := _extract_quantities(text) - _extract_quantities(facts):
        raise InvalidModelOutputError(f"text has unsupported numbers {sorted(unsupported)}")


def _extract_quantities(text: str) -> set[str]:
    """Return each number, percentage and "4 of 11" ratio, so that a rearranged one differs too."""
    text = re.sub(r"[a-z]+", lambda word: str(_NUMBER_WORDS.get(word[0], word[0])), text.lower())
    return {
        *_NUMBER.findall(text),
        *(f"{number}%" for number in _PERCENTAGE.findall(text)),
        *("/".join(pair) for pair in _RATIO.findall(text)),
    }


def _reword_goal(goal: PlannedGoal, choice: ModelChoice) -> PlannedGoal:
    explanation = replace(goal.candidate.explanation, reason=choice.reason)
    return replace(goal, candidate=replace(goal.candidate, explanation=explanation))
