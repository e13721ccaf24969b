"""Graded answers, and their application to the learner state in one fixed order."""

from collections import Counter
from collections.abc import Callable, Iterable, Mapping
from dataclasses import dataclass
from datetime import date, datetime
from itertools import groupby
from uuid import UUID

from longeron.core.areas import Area
from longeron.modules.learner.bank import QuestionMetadata
from longeron.modules.learner.history import QuestionHistory, update_history
from longeron.modules.learner.mastery import Mastery
from longeron.modules.learner.ratings import AreaRating
from longeron.modules.learner.state import LearnerScores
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
    scores: LearnerScores,
    area: Area,
    answers: Iterable[GradedAnswer],
    earlier_attempt_counts: Mapping[str, int],
    get_local_date: Callable[[datetime], date],
) -> list[tuple[DailySnapshot, Checkpoint]]:
    """Apply one area's `answers` to `scores` in order. Return the result of each of their days."""
    ordered_answers = sorted(answers, key=lambda answer: answer.sort_key)
    subtopics = scores.bank.blueprints[area].test_weights
    attempt_counts = Counter(earlier_attempt_counts)
    daily_results = []
    for day, group in groupby(ordered_answers, lambda answer: get_local_date(answer.answered_at)):
        day_answers = list(group)
        for answer in day_answers:
            question = answer.question
            scores.score_answer(
                question, answer.is_correct, answer.answered_at, attempt_counts[question.id]
            )
            attempt_counts[question.id] += 1
        masteries = {code: item for code, item in scores.masteries.items() if code in subtopics}
        checkpoint = Checkpoint(scores.ratings[area], masteries, day_answers[-1].sort_key)
        snapshot = take_snapshot(scores, area, day, day_answers[-1].answered_at)
        daily_results.append((snapshot, checkpoint))
    return daily_results


def extend_histories(
    histories: Mapping[str, QuestionHistory], answers: Iterable[GradedAnswer]
) -> dict[str, QuestionHistory]:
    """Return `histories` with the later `answers` applied in order."""
    extended = dict(histories)
    for answer in sorted(answers, key=lambda answer: answer.sort_key):
        extended[answer.question.id] = update_history(
            extended.get(answer.question.id), answer.is_correct, answer.answered_at
        )
    return extended
