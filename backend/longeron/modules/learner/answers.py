"""Graded answers, and their application to the learner state in one fixed order."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import date, datetime
from itertools import groupby
from uuid import UUID

from longeron.core.areas import Area
from longeron.modules.learner.bank import QuestionMetadata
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


def apply_area_answers(
    state: LearnerState,
    area: Area,
    answers: Iterable[GradedAnswer],
    get_local_date: Callable[[datetime], date],
) -> list[DailySnapshot]:
    """Apply one area's `answers` to `state` in order. Return a snapshot of each of their days."""
    ordered_answers = sorted(answers, key=lambda answer: answer.sort_key)
    snapshots = []
    for day, group in groupby(ordered_answers, lambda answer: get_local_date(answer.answered_at)):
        day_answers = list(group)
        for answer in day_answers:
            state.apply_answer(answer.question, answer.is_correct, answer.answered_at)
        snapshots.append(take_snapshot(state, area, day, day_answers[-1].answered_at))
    return snapshots
