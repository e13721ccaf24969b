"""What one user has done with one question, and when FSRS schedules a miss for review."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from fsrs import Card, Rating, Scheduler, State

REPEAT_INTERVAL = timedelta(days=7)
# A missed question leaves the review schedule after this many consecutive correct answers.
CORRECT_STREAK_TO_CLEAR = 2

# Without learning steps every interval is a whole number of days.
_scheduler = Scheduler(learning_steps=(), relearning_steps=(), enable_fuzzing=False)


class QuestionHistory(NamedTuple):
    attempt_count: int
    miss_count: int
    correct_streak: int
    last_seen_at: datetime
    last_correct_at: datetime | None = None
    # The FSRS card. All three are None when the question needs no review.
    due_at: datetime | None = None
    review_stability: float | None = None
    review_difficulty: float | None = None

    def is_due(self, now: datetime) -> bool:
        """Return whether a review is due. The seven-day rule overrides `due_at`."""
        return (
            self.due_at is not None
            and self.due_at <= now
            and is_eligible(self.last_correct_at, now)
        )


def is_eligible(last_correct_at: datetime | None, now: datetime) -> bool:
    """Apply the seven-day rule: a question answered correctly is not repeated for seven days."""
    return last_correct_at is None or now - last_correct_at >= REPEAT_INTERVAL


def update_history(
    history: QuestionHistory | None, is_correct: bool, answered_at: datetime
) -> QuestionHistory:
    previous = history or QuestionHistory(0, 0, 0, answered_at)
    updated = QuestionHistory(
        attempt_count=previous.attempt_count + 1,
        miss_count=previous.miss_count + (not is_correct),
        correct_streak=previous.correct_streak + 1 if is_correct else 0,
        last_seen_at=answered_at,
        last_correct_at=answered_at if is_correct else previous.last_correct_at,
    )
    if updated.miss_count == 0 or updated.correct_streak >= CORRECT_STREAK_TO_CLEAR:
        return updated
    card, _ = _scheduler.review_card(
        _build_card(previous),
        Rating.Good if is_correct else Rating.Again,
        answered_at.astimezone(UTC),
    )
    return updated._replace(
        due_at=card.due, review_stability=card.stability, review_difficulty=card.difficulty
    )


def _build_card(history: QuestionHistory) -> Card:
    # Without card_id and due, the constructor reads the system clock and sleeps.
    if history.due_at is None:
        return Card(card_id=0, due=history.last_seen_at)
    return Card(
        card_id=0,
        state=State.Review,
        stability=history.review_stability,
        difficulty=history.review_difficulty,
        due=history.due_at,
        last_review=history.last_seen_at,
    )
