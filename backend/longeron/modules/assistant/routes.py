from collections.abc import Iterator
from contextlib import closing
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from longeron.core.clock import get_current_time
from longeron.core.rate_limits import limiter
from longeron.core.schemas import CursorQuery
from longeron.modules.assistant import service, suggestions
from longeron.modules.assistant.schemas import (
    MessageList,
    MessageRequest,
    ReplyEvent,
    SuggestedQuestionList,
)
from longeron.modules.assistant.stream import ReplyStream
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.content.service import get_catalog

blueprint = APIBlueprint("assistant", __name__)

# These stop proxies from buffering or compressing the stream.
STREAM_HEADERS = {"Cache-Control": "no-cache, no-transform", "X-Accel-Buffering": "no"}

# A disconnect refunds its message, so the plan's quota alone does not bound the attempts.
MAX_ATTEMPTS_PER_DAY = 400
limit_attempts_per_user = limiter.limit(
    lambda: f"{MAX_ATTEMPTS_PER_DAY} per day", key_func=lambda: str(get_current_user().id)
)


@blueprint.post("/assistant/messages")
@blueprint.auth_required(token_auth)
@limit_attempts_per_user
@blueprint.input(MessageRequest, arg_name="request")
@blueprint.output(ReplyEvent, content_type="text/event-stream")
def send_message(request: MessageRequest) -> Response:
    """Stream the reply: `token` events, then `sources` and `done`, or `failed`."""
    reply = service.start_reply(get_current_user(), get_catalog(), request, get_current_time())
    body = _format_events(ReplyStream(reply))
    return Response(body, mimetype="text/event-stream", headers=STREAM_HEADERS)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.auth_required(token_auth)
@blueprint.input(CursorQuery, location="query", arg_name="query")
@blueprint.output(MessageList)
def list_messages(conversation_id: UUID, query: CursorQuery) -> MessageList:
    """Return the latest messages in chronological order. `nextCursor` leads to earlier ones."""
    cursor = int(query.cursor) if query.cursor else None
    return service.list_messages(get_current_user(), conversation_id, cursor, get_current_time())


@blueprint.get("/assistant/suggestions")
@blueprint.auth_required(token_auth)
@blueprint.output(SuggestedQuestionList)
def list_suggested_questions() -> SuggestedQuestionList:
    items = suggestions.list_suggestions(get_current_user(), get_catalog(), get_current_time())
    return SuggestedQuestionList(items=items, next_cursor=None)


def _format_events(stream: ReplyStream) -> Iterator[str]:
    with closing(stream.generate_events()) as events:
        for event in events:
            yield event.format_server_sent_event()
