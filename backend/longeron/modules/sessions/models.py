from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.areas import Area
from longeron.core.database import Base
from longeron.modules.users.models import UserId


class SessionKind(StrEnum):
    PRACTICE = "practice"
    DRILL = "drill"
    REFRESHER = "refresher"
    DIAGNOSTIC = "diagnostic"
    PRACTICE_TEST = "practice_test"


# Kinds whose answers are drafts until the session is completed.
EXAM_KINDS = (SessionKind.DIAGNOSTIC, SessionKind.PRACTICE_TEST)


class SessionStatus(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    ABANDONED = "abandoned"


class StudySession(Base):
    __tablename__ = "sessions"
    __table_args__ = (
        Index(None, "user_id", "status", "completed_at"),
        Index(None, "user_id", "started_at"),
        Index(None, "user_id", "kind", "completed_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    kind: Mapped[SessionKind]
    status: Mapped[SessionStatus]
    question_ids: Mapped[list[str]] = mapped_column(ARRAY(Text, dimensions=1))
    # Questions that were unpublished and unanswered at completion. The score excludes them.
    skipped_question_ids: Mapped[list[str]] = mapped_column(ARRAY(Text, dimensions=1), default=list)
    is_shortened: Mapped[bool]
    area: Mapped[Area | None]
    subtopic: Mapped[str | None]
    # Not a foreign key: a session that was started offline may outlive its goal.
    goal_id: Mapped[UUID | None]
    started_at: Mapped[datetime]
    # The quota periods in which the session was counted.
    week_key: Mapped[str]
    month_key: Mapped[str]
    last_answered_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    elapsed_seconds: Mapped[int | None]
    answer_count: Mapped[int] = mapped_column(default=0)
    correct_count: Mapped[int] = mapped_column(default=0)
    # An open exam's submitted answers, keyed by question id.
    draft_answers: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    # Each subtopic's score before the session's first answer in it, and after its last.
    scores_before: Mapped[dict[str, float]] = mapped_column(JSONB, default=dict)
    scores_after: Mapped[dict[str, float]] = mapped_column(JSONB, default=dict)
    readiness_before: Mapped[int | None]
    readiness_after: Mapped[int | None]

    @property
    def is_exam(self) -> bool:
        return self.kind in EXAM_KINDS


class PendingRefresher(Base):
    """A refresher offer. The row exists until the refresher is started or dismissed."""

    __tablename__ = "pending_refreshers"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    away_day_count: Mapped[int]
