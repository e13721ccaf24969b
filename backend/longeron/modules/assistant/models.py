from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.database import Base
from longeron.modules.users.models import UserId


class MessageRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"


class MessageStatus(StrEnum):
    STREAMING = "streaming"
    DONE = "done"
    FAILED = "failed"


class MessageRow(Base):
    """A user's message (a prompt) or its reply, which has the next `sequence_number`."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        Index(None, "status", "user_id"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    sequence_number: Mapped[int]
    role: Mapped[MessageRole]
    status: Mapped[MessageStatus]
    text: Mapped[str]
    created_at: Mapped[datetime]
    # Advances while a reply streams, so an old value identifies a terminated stream.
    updated_at: Mapped[datetime]

    # Prompts only: the bank question to explain, and the user's choice.
    question_id: Mapped[str | None]
    chosen_index: Mapped[int | None]

    # Replies only.
    prompt_id: Mapped[UUID | None]
    sources: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    follow_ups: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    dialogue_state: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    quota_period_key: Mapped[str | None]
