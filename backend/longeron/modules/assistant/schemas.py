from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from longeron.core.schemas import ListSchema, RequestSchema, ResponseSchema
from longeron.modules.assistant.models import MessageRole, MessageStatus


class MessageRequest(RequestSchema):
    conversation_id: UUID
    text: str = Field(min_length=1, max_length=2000)
    id: UUID | None = Field(
        default=None,
        description="The id of the user's message. Sending it again retries an unfinished reply,"
        " or replays a finished one without using the quota.",
    )
    question_id: str | None = Field(
        default=None, max_length=64, description="A bank question to explain."
    )
    chosen_index: int | None = Field(
        default=None, ge=0, le=2, description="The user's choice for `questionId`, in bank order."
    )


class MessageSource(ResponseSchema):
    title: str
    section: str
    url: str
    last_reviewed_at: date


class Message(ResponseSchema):
    id: UUID
    conversation_id: UUID
    prompt_id: UUID | None = Field(description="For a reply, the id of the user's message.")
    role: MessageRole
    status: MessageStatus
    text: str = Field(description="In a reply, `[n]` cites the nth source.")
    sources: list[MessageSource]
    follow_ups: list[str]
    created_at: datetime


class MessageList(ListSchema[Message]): ...


class SuggestedQuestion(ResponseSchema):
    text: str
    subtopic: str
    subtopic_title: str


class SuggestedQuestionList(ListSchema[SuggestedQuestion]): ...


class _ReplyEventBase(ResponseSchema):
    conversation_id: UUID
    prompt_id: UUID


class TokenEvent(_ReplyEventBase):
    type: Literal["token"]
    text: str
    index: int = Field(description="The position of this event among the reply's tokens, from 0.")


class SourcesEvent(_ReplyEventBase):
    type: Literal["sources"]
    sources: list[MessageSource]


class DoneEvent(_ReplyEventBase):
    type: Literal["done"]
    follow_ups: list[str]


class FailedEvent(_ReplyEventBase):
    type: Literal["failed"]


class ReplyEvent(RootModel[TokenEvent | SourcesEvent | DoneEvent | FailedEvent]):
    """The data of a server-sent event or Socket.IO event, whose name equals `type`."""

    def format_server_sent_event(self) -> str:
        return f"event: {self.root.type}\ndata: {self.model_dump_json(by_alias=True)}\n\n"
