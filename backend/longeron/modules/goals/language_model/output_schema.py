"""The JSON that the language model must return."""

from pydantic import Field

from longeron.core.schemas import RequestSchema
from longeron.modules.goals.pipeline.selection import MAX_RECOMMENDATION_COUNT

MAX_TEXT_LENGTH = 280
# One line without control characters or markup.
_PLAIN_TEXT_PATTERN = r"^[^\x00-\x1f<>\[\]{}*`#]+$"


class ModelChoice(RequestSchema):
    candidate_id: str
    target_value: int
    reason: str = Field(max_length=MAX_TEXT_LENGTH, pattern=_PLAIN_TEXT_PATTERN)


class ModelOutput(RequestSchema):
    summary: str = Field(max_length=MAX_TEXT_LENGTH, pattern=_PLAIN_TEXT_PATTERN)
    goals: list[ModelChoice] = Field(min_length=1, max_length=MAX_RECOMMENDATION_COUNT)
