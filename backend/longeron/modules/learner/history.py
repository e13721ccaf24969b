"""What one user has done with one question."""

from datetime import datetime, timedelta
from typing import NamedTuple

from longeron.modules.learner.reviews import Review, schedule_review

REPEAT_INTERVAL = timedelta(days=7)


class QuestionHistory(NamedTuple):
    attempt_count: int
    miss_count: int
    last_seen_at: datetime
    last_correct_at: datetime | None
    # Whether the latest answer was wrong.
    is_missed: bool
    review: Review | None


def update_history(
    history: QuestionHistory | None, is_correct: bool, answered_at: datetime
) -> QuestionHistory:
    previous = history or QuestionHistory(0, 0, answered_at, None, False, None)
    return QuestionHistory(
        attempt_count=previous.attempt_count + 1,
        miss_count=previous.miss_count + (not is_correct),
        last_seen_at=answered_at,
        last_correct_at=answered_at if is_correct else previous.last_correct_at,
        is_missed=not is_correct,
        review=schedule_review(previous.review, is_correct, answered_at),
    )


def is_eligible(last_correct_at: datetime | None, now: datetime) -> bool:
    """Apply the seven-day rule: a question answered correctly is not repeated for seven days."""
    return last_correct_at is None or now - last_correct_at >= REPEAT_INTERVAL
