from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update

from longeron.core.database import db
from longeron.modules.assistant.models import MessageRow, MessageStatus


def list_latest_messages(
    conversation_id: UUID, limit: int, before_sequence_number: int | None = None
) -> list[MessageRow]:
    """Return up to `limit` messages in chronological order."""
    statement = select(MessageRow).filter_by(conversation_id=conversation_id)
    if before_sequence_number is not None:
        statement = statement.where(MessageRow.sequence_number < before_sequence_number)
    rows = db.session.scalars(statement.order_by(MessageRow.sequence_number.desc()).limit(limit))
    return list(rows)[::-1]


def find_message(conversation_id: UUID, message_id: UUID) -> MessageRow | None:
    return db.session.get(MessageRow, {"conversation_id": conversation_id, "id": message_id})


def lock_reply(prompt: MessageRow) -> MessageRow:
    return db.session.scalars(
        select(MessageRow)
        .filter_by(
            conversation_id=prompt.conversation_id, sequence_number=prompt.sequence_number + 1
        )
        .with_for_update()
    ).one()


def list_stale_replies(user_id: UUID | None, updated_before: datetime) -> Sequence[MessageRow]:
    """A `user_id` of None is every user."""
    statement = select(MessageRow).where(
        MessageRow.status == MessageStatus.STREAMING, MessageRow.updated_at < updated_before
    )
    if user_id is not None:
        statement = statement.filter_by(user_id=user_id)
    return db.session.scalars(statement.order_by(MessageRow.id)).all()


def add_message(message: MessageRow) -> None:
    db.session.add(message)
    db.session.flush()


def delete_message(message: MessageRow) -> None:
    db.session.delete(message)
    db.session.flush()


def update_streaming_reply(reply: MessageRow, **values: object) -> bool:
    """Return False, and change nothing, when `reply` has already ended or was deleted."""
    updated_id = db.session.scalar(
        update(MessageRow)
        .filter_by(
            conversation_id=reply.conversation_id, id=reply.id, status=MessageStatus.STREAMING
        )
        .values(**values)
        .returning(MessageRow.id)
    )
    return updated_id is not None
