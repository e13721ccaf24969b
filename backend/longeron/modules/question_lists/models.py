from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.database import Base
from longeron.modules.users.models import UserId


class QuestionBookmark(Base):
    __tablename__ = "question_bookmarks"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    question_id: Mapped[str] = mapped_column(ForeignKey("questions.id"), primary_key=True)
    saved_at: Mapped[datetime]


class QuestionProblem(StrEnum):
    WRONG_ANSWER = "wrong_answer"
    UNCLEAR = "unclear"
    TYPO = "typo"
    FIGURE = "figure"
    REFERENCE = "reference"
    OTHER = "other"


class QuestionReport(Base):
    """The content editor reads these rows in the database console and sets `resolved_at`."""

    __tablename__ = "question_reports"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    question_id: Mapped[str] = mapped_column(ForeignKey("questions.id"))
    reason: Mapped[QuestionProblem]
    comment: Mapped[str | None]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
