from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema

from longeron.core.schemas import ListSchema, RequestSchema, ResponseSchema
from longeron.modules.insights.topics import InsightTopic

# The schema is inline, because APIFlask does not resolve a $ref in a query parameter.
TopicFilter = Annotated[
    InsightTopic | None,
    WithJsonSchema({"type": "string", "enum": [topic.value for topic in InsightTopic]}),
]


class InsightQuery(RequestSchema):
    # A factory keeps "default: null", which the inline schema forbids, out of the OpenAPI file.
    topic: TopicFilter = Field(default_factory=lambda: None)
    cursor: str = Field(
        default="",
        pattern=r"^(-?[0-9]{1,16}_[0-9a-f]{32})?$",
        description="The nextCursor of the previous page. Empty for the first page.",
    )


class InsightSource(ResponseSchema):
    name: str
    url: str


class Insight(ResponseSchema):
    id: UUID
    topic: InsightTopic
    headline: str
    summary: str
    sentences: list[str] = Field(description="The sentences of `summary`.")
    sources: list[InsightSource]
    published_at: datetime = Field(
        description="The item's own date, in UTC. The first instant of a month means that month."
    )


class InsightList(ListSchema[Insight]): ...
