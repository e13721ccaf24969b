"""Review scheduling of missed questions with FSRS."""

from datetime import UTC, datetime
from typing import NamedTuple

from fsrs import Card, Rating, Scheduler, State

# A missed question leaves the schedule after this many consecutive correct answers.
CORRECT_STREAK_TO_CLEAR = 2

# Without learning steps every interval is a whole number of days.
_scheduler = Scheduler(learning_steps=(), relearning_steps=(), enable_fuzzing=False)


class Review(NamedTuple):
    stability: float
    difficulty: float
    reviewed_at: datetime
    due_at: datetime
    correct_streak: int


def schedule_review(
    review: Review | None, is_correct: bool, answered_at: datetime
) -> Review | None:
    """Return the question's review after an answer, or None if it needs no review."""
    if is_correct and (review is None or review.correct_streak + 1 >= CORRECT_STREAK_TO_CLEAR):
        return None
    card, _ = _scheduler.review_card(
        _build_card(review, answered_at),
        Rating.Good if is_correct else Rating.Again,
        answered_at.astimezone(UTC),
    )
    assert card.stability is not None
    assert card.difficulty is not None
    return Review(
        stability=card.stability,
        difficulty=card.difficulty,
        reviewed_at=answered_at,
        due_at=card.due,
        correct_streak=review.correct_streak + 1 if review and is_correct else 0,
    )


def _build_card(review: Review | None, answered_at: datetime) -> Card:
    # Without card_id and due, the constructor reads the system clock and sleeps.
    if review is None:
        return Card(card_id=0, due=answered_at)
    return Card(
        card_id=0,
        state=State.Review,
        stability=review.stability,
        difficulty=review.difficulty,
        due=review.due_at,
        last_review=review.reviewed_at,
    )
