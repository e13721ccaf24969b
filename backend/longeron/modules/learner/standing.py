"""A user's standing in one subtopic, and what more questions in it are expected to gain."""

from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

from longeron.core.areas import Area
from longeron.modules.learner.forecast import predict_test_answer
from longeron.modules.learner.history import is_eligible
from longeron.modules.learner.mastery import Mastery
from longeron.modules.learner.ratings import (
    REPEAT_LEARNING_RATIO,
    Ability,
    apply_decay,
    get_ability,
)
from longeron.modules.learner.state import LearnerState


@dataclass(frozen=True)
class SubtopicStanding:
    subtopic: str
    area: Area
    test_weight: float
    mastery: Mastery
    ability: Ability
    learning_rate: float
    # Attempts at each published question of the subtopic, in ascending order.
    attempt_counts: tuple[int, ...]
    # Questions that the seven-day rule allows now.
    eligible_count: int
    due_question_ids: tuple[str, ...]

    @property
    def question_count(self) -> int:
        return len(self.attempt_counts)

    @property
    def unseen_count(self) -> int:
        return self.attempt_counts.count(0)

    @cached_property
    def expected_score(self) -> float:
        """The expected percent score on this subtopic's questions in the real test."""
        return 100 * predict_test_answer(self.ability).probability


def build_standing(state: LearnerState, subtopic: str, now: datetime) -> SubtopicStanding:
    question_ids = state.bank.question_ids_by_subtopic[subtopic]
    attempt_counts, due_question_ids, ineligible_count = [], [], 0
    for question_id in question_ids:
        history = state.histories.get(question_id)
        attempt_counts.append(history.attempt_count if history else 0)
        if history and not is_eligible(history.last_correct_at, now):
            ineligible_count += 1
        elif history and history.is_due(now):
            due_question_ids.append(question_id)

    area = state.bank.area_by_subtopic[subtopic]
    rating = apply_decay(state.get_rating(area), now)
    return SubtopicStanding(
        subtopic=subtopic,
        area=area,
        test_weight=state.bank.get_test_weight(subtopic),
        mastery=state.get_mastery(subtopic),
        ability=get_ability(rating, subtopic),
        learning_rate=rating.learning_rate,
        attempt_counts=tuple(sorted(attempt_counts)),
        eligible_count=len(question_ids) - ineligible_count,
        due_question_ids=tuple(due_question_ids),
    )


def build_area_standings(state: LearnerState, area: Area, now: datetime) -> list[SubtopicStanding]:
    return [build_standing(state, subtopic, now) for subtopic in state.bank.list_subtopics([area])]


def compute_expected_gain(standing: SubtopicStanding, question_count: int) -> float:
    """Return the test points that `question_count` more questions are expected to add.

    Unseen questions teach in full. Once they run out, each repeat teaches a fraction.
    """
    effective_count = sum(
        REPEAT_LEARNING_RATIO**attempt_count
        for attempt_count in standing.attempt_counts[:question_count]
    )
    prediction = predict_test_answer(standing.ability, standing.learning_rate * effective_count)
    return standing.test_weight * (100 * prediction.probability - standing.expected_score)


def compute_marginal_gain(
    standing: SubtopicStanding, planned_count: int, question_count: int
) -> float:
    """Return the expected gain of `question_count` questions that follow `planned_count` others."""
    total_gain = compute_expected_gain(standing, planned_count + question_count)
    return total_gain - compute_expected_gain(standing, planned_count)
