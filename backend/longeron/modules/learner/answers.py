"""Graded answers, and their application to the learner state in one fixed order."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date, datetime
from itertools import groupby
from uuid import UUID

from longeron.core.areas import Area
from longeron.modules.learner.bank import QuestionMetadata
from longeron.modules.learner.mastery import Mastery
from longeron.modules.learner.ratings import AreaRating
from longeron.modules.learner.state import LearnerState
from longeron.modules.learner.trend import DailySnapshot, take_snapshot

# The answer's time, session id and question id.
AnswerSortKey = tuple[datetime, UUID, str]


@dataclass(frozen=True)
class GradedAnswer:
    session_id: UUID
    question: QuestionMetadata
    chosen_index: int
    is_correct: bool
    answered_at: datetime

    @property
    def sort_key(self) -> AnswerSortKey:
        return self.answered_at, self.session_id, self.question.id


@dataclass(frozen=True)
class Checkpoint:
    """One area's scores after the answer with `last_sort_key`."""

    rating: AreaRating
    masteries: dict[str, Mastery]
    last_sort_key: AnswerSortKey


def apply_area_answers(
    state: LearnerState,
    area: Area,
    answers: Iterable[GradedAnswer],
    get_local_date: Callable[[datetime], date],
) -> list[tuple[DailySnapshot, Checkpoint]]:
    """Apply one area's `answers` to `state` in order. Return the result of each of their days."""
    ordered_answers = sorted(answers, key=lambda answer: answer.sort_key)
    subtopics = state.bank.blueprints[area].test_weights
    daily_results = []
    for day, group in groupby(ordered_answers, lambda answer: get_local_date(answer.answered_at)):
        day_answers = list(group)
        for answer in day_answers:
            state.apply_answer(answer.question, answer.is_correct, answer.answered_at)
        masteries = {code: item for code, item in state.masteries.items() if code in subtopics}
        checkpoint = Checkpoint(state.ratings[area], masteries, day_answers[-1].sort_key)
        snapshot = take_snapshot(state, area, day, day_answers[-1].answered_at)
        daily_results.append((snapshot, checkpoint))
    return daily_results
