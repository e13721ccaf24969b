from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Boolean, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.areas import Area
from longeron.core.database import Base
from longeron.modules.users.models import UserId


class AnswerRow(Base):
    """The log from which every other table of this module can be rebuilt."""

    __tablename__ = "answers"
    __table_args__ = (Index(None, "user_id", "answered_at"), Index(None, "user_id", "question_id"))

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    question_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    chosen_index: Mapped[int]
    is_correct: Mapped[bool]
    answered_at: Mapped[datetime]
    # Copied from the question, so that a later edit of it does not change a replay.
    area: Mapped[Area]
    subtopic: Mapped[str]
    acs_code: Mapped[str]
    difficulty: Mapped[int]


class MasteryRow(Base):
    __tablename__ = "masteries"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    subtopic: Mapped[str] = mapped_column(primary_key=True)
    score: Mapped[float]
    attempts: Mapped[int]
    last_answered_at: Mapped[datetime]
    recent_results: Mapped[list[bool]] = mapped_column(ARRAY(Boolean, dimensions=1))


class RatingColumns:
    subtopics: Mapped[list[str]] = mapped_column(ARRAY(Text, dimensions=1))
    # Little-endian float64 values; the covariance matrix is in row-major order.
    mean: Mapped[bytes]
    covariance: Mapped[bytes]
    first_attempt_count: Mapped[int]
    # The sort key of the area's latest answer. An answer with a smaller key is late.
    last_answered_at: Mapped[datetime]
    last_session_id: Mapped[UUID]
    last_question_id: Mapped[str]


class RatingRow(RatingColumns, Base):
    __tablename__ = "ratings"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    area: Mapped[Area] = mapped_column(primary_key=True)


class QuestionHistoryRow(Base):
    __tablename__ = "question_histories"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    question_id: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    miss_count: Mapped[int]
    correct_streak: Mapped[int]
    last_seen_at: Mapped[datetime]
    last_correct_at: Mapped[datetime | None]
    due_at: Mapped[datetime | None]
    review_stability: Mapped[float | None]
    review_difficulty: Mapped[float | None]


class DailySnapshotRow(RatingColumns, Base):
    """An area's state after the last answer of a day in the user's time zone."""

    __tablename__ = "daily_snapshots"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    area: Mapped[Area] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    readiness: Mapped[int]
    forecast_score: Mapped[float | None]
    total_answer_count: Mapped[int]
    # With the rating columns, the checkpoint from which a replay starts.
    masteries: Mapped[dict[str, Any]] = mapped_column(JSONB)
