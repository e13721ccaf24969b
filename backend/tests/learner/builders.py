"""In-memory banks and learner states for tests of the pure functions."""

from datetime import UTC, datetime

from longeron.core.areas import Area
from longeron.modules.learner.bank import Blueprint, QuestionBank, QuestionMetadata
from longeron.modules.learner.state import LearnerState

NOW = datetime(2027, 1, 9, 12, tzinfo=UTC)

_SUBTOPICS = {
    Area.GENERAL: [f"AM.I.{letter}" for letter in "ABCDEFGHIJKL"],
    Area.AIRFRAME: [f"AM.II.{letter}" for letter in "ABCDEFGHIJKLMNO"],
    Area.POWERPLANT: [f"AM.III.{letter}" for letter in "ABCDEFGHIJKLM"],
}


def build_state(questions_per_subtopic: int = 30) -> LearnerState:
    """Return a new user's state. The first subtopic of each area has twice the test weight."""
    blueprints = {
        area: Blueprint(
            {code: (2 if code == codes[0] else 1) / (len(codes) + 1) for code in codes},
            test_length=60 if area is Area.GENERAL else 100,
        )
        for area, codes in _SUBTOPICS.items()
    }
    questions = [
        QuestionMetadata(
            f"{code}-{index:02}", area, code, f"{code}.K{index % 5 + 1}", index % 3 + 1
        )
        for area, codes in _SUBTOPICS.items()
        for code in codes
        for index in range(questions_per_subtopic)
    ]
    return LearnerState(QuestionBank(blueprints, questions))


def answer_unseen(
    state: LearnerState, subtopic: str, results: list[bool], answered_at: datetime = NOW
) -> list[str]:
    """Answer the next unseen questions of `subtopic` with `results`, and return their ids."""
    question_ids = [
        question_id
        for question_id in state.bank.question_ids_by_subtopic[subtopic]
        if question_id not in state.histories
    ][: len(results)]
    for question_id, is_correct in zip(question_ids, results, strict=True):
        state.apply_answer(state.bank.questions[question_id], is_correct, answered_at)
    return question_ids


def answer_area(
    state: LearnerState, area: Area, results: list[bool], answered_at: datetime = NOW
) -> None:
    for subtopic in state.bank.list_subtopics([area]):
        answer_unseen(state, subtopic, results, answered_at)


def count_due(state: LearnerState, question_ids: list[str]) -> int:
    return sum(state.is_due(question_id, NOW) for question_id in question_ids)
