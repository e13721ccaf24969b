"""The one generator of a reply's events, for the HTTP response and for Socket.IO."""

import logging
from collections.abc import Generator, Iterator, Sequence
from contextlib import closing, contextmanager
from dataclasses import dataclass
from datetime import timedelta
from itertools import chain

from flask import current_app

from longeron.core.clock import get_current_time
from longeron.core.database import commit_transaction
from longeron.core.realtime import emit_to_user
from longeron.modules.assistant import repository
from longeron.modules.assistant.failures import fail_reply
from longeron.modules.assistant.models import MessageRow, MessageStatus
from longeron.modules.assistant.schemas import ReplyEvent
from longeron.modules.assistant.writers import ReplyWriter

logger = logging.getLogger(__name__)

CHECKPOINT_INTERVAL = timedelta(seconds=1)


class ReplyCancelledError(Exception):
    """The reply was deleted, replaced by a retry or failed as stale while it streamed."""


@dataclass(frozen=True)
class PendingReply:
    row: MessageRow
    writer: ReplyWriter
    follow_ups: Sequence[str]
    closing_note: str | None = None


class ReplyStream:
    """Runs after the request's transaction. Each write has a short transaction of its own."""

    def __init__(self, reply: PendingReply) -> None:
        self._create_app_context = current_app.app_context
        self._reply = reply
        self._text = ""

    def generate_events(self) -> Generator[ReplyEvent, None, None]:
        try:
            yield from self._generate_tokens()
            sources = self._reply.writer.list_sources()
            self._save_progress(
                status=MessageStatus.DONE,
                sources=[source.model_dump(mode="json") for source in sources],
                follow_ups=list(self._reply.follow_ups),
            )
        except GeneratorExit:
            # The WSGI server closes the generator when the client disconnects.
            self._record_failure()
            raise
        except Exception:
            # The response has started, so no error handler can report the failure.
            logger.exception("reply %s failed", self._reply.row.id)
            yield self._record_failure()
            return
        # Both are published first, so that a disconnect here does not affect the other devices.
        yield from [
            self._publish_event(type="sources", sources=sources),
            self._publish_event(type="done", follow_ups=self._reply.follow_ups),
        ]

    def _generate_tokens(self) -> Iterator[ReplyEvent]:
        note = self._reply.closing_note
        checkpoint_time = get_current_time()
        with closing(self._reply.writer.generate_chunks()) as chunks:
            all_chunks = chain(filter(None, chunks), [f"\n\n{note}"] if note else [])
            for index, chunk in enumerate(all_chunks):
                self._text += chunk
                if get_current_time() - checkpoint_time >= CHECKPOINT_INTERVAL:
                    self._save_progress()
                    checkpoint_time = get_current_time()
                yield self._publish_event(type="token", text=chunk, index=index)

    def _save_progress(self, **values: object) -> None:
        row = self._reply.row
        if row.status is MessageStatus.DONE:
            return  # A replay of a stored reply.
        with self._open_transaction():
            if not repository.update_streaming_reply(
                row, text=self._text, updated_at=get_current_time(), **values
            ):
                raise ReplyCancelledError(f"reply {row.id} is no longer streaming")

    def _record_failure(self) -> ReplyEvent:
        with self._open_transaction():
            fail_reply(self._reply.row, self._text)
        return self._publish_event(type="failed")

    def _publish_event(self, **fields: object) -> ReplyEvent:
        row = self._reply.row
        event = ReplyEvent.model_validate(
            {"conversation_id": row.conversation_id, "prompt_id": row.prompt_id, **fields}
        )
        emit_to_user(row.user_id, event.root.type, event.model_dump(mode="json", by_alias=True))
        return event

    @contextmanager
    def _open_transaction(self) -> Iterator[None]:
        with self._create_app_context():
            yield
            commit_transaction()
