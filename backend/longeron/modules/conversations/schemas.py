from datetime import datetime
from uuid import UUID

from pydantic import Field

from longeron.core.schemas import ListSchema, RequestSchema, ResponseSchema

MAX_NAME_LENGTH = 60


class ProjectRequest(RequestSchema):
    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)


class Project(ResponseSchema):
    id: UUID
    name: str
    created_at: datetime
    updated_at: datetime = Field(description="The time of the latest message, or `createdAt`.")
    conversation_count: int


class ProjectList(ListSchema[Project]): ...


class ConversationRequest(RequestSchema):
    id: UUID | None = Field(default=None, description="Makes the request idempotent.")
    project_id: UUID | None = Field(
        default=None,
        description="Defaults to the most recent project, which is created if there is none.",
    )


class ConversationChanges(RequestSchema):
    title: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)


class ConversationQuery(RequestSchema):
    project_id: UUID


class Conversation(ResponseSchema):
    id: UUID
    project_id: UUID
    title: str
    updated_at: datetime


class ConversationList(ListSchema[Conversation]): ...
