"""Request schemas of the sessions module."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from longeron.core.areas import Area
from longeron.core.schemas import RequestSchema
from longeron.modules.sessions.models import SessionKind

MIN_SESSION_LENGTH = 5
MAX_SESSION_LENGTH = 50
MAX_BATCH_SIZE = 200
MAX_ELAPSED_SECONDS = 7 * 24 * 60 * 60
_EARLIEST_CLIENT_TIME = datetime(2000, 1, 1, tzinfo=UTC)

QuestionId = Annotated[str, Field(min_length=1, max_length=64)]
SubtopicCode = Annotated[str, Field(min_length=1, max_length=20)]


class SessionStartRequest(RequestSchema):
    id: UUID
    kind: SessionKind
    areas: list[Area] | None = Field(default=None, max_length=3, description="Premium practice.")
    subtopics: list[SubtopicCode] | None = Field(
        default=None, max_length=100, description="Premium practice. Narrows their own areas."
    )
    is_random: bool | None = Field(default=None, description="Premium practice.")
    length: int | None = Field(
        default=None,
        ge=MIN_SESSION_LENGTH,
        le=MAX_SESSION_LENGTH,
        description="Practice and drills. Any length but 15 is premium.",
    )
    subtopic: SubtopicCode | None = Field(default=None, description="The tile of a drill.")
    focus_question_ids: list[QuestionId] | None = Field(
        default=None, max_length=MAX_BATCH_SIZE, description="A drill of missed or saved questions."
    )
    goal_id: UUID | None = None
    area: Area | None = Field(default=None, description="The area of a practice test.")
    started_at: AwareDatetime | None = Field(default=None, description="Offline starts only.")
    question_ids: list[QuestionId] | None = Field(
        default=None,
        min_length=1,
        max_length=MAX_SESSION_LENGTH,
        description="Offline starts only.",
    )


class AnswerSubmission(RequestSchema):
    question_id: QuestionId
    chosen_index: int = Field(ge=0, le=2, strict=True, description="In the bank's choice order.")
    at: AwareDatetime


class AnswerBatch(RequestSchema):
    answers: list[AnswerSubmission] = Field(max_length=MAX_BATCH_SIZE)


class SessionCompletionRequest(RequestSchema):
    answers: list[AnswerSubmission] | None = Field(
        default=None, max_length=MAX_BATCH_SIZE, description="Submitted before completing."
    )
    elapsed_seconds: int | None = Field(default=None, ge=0, le=MAX_ELAPSED_SECONDS)


def clamp_client_time(instant: datetime, now: datetime) -> datetime:
    """Clamp a time from a phone's clock, so that a wrong clock never loses a write."""
    return min(max(instant, _EARLIEST_CLIENT_TIME), now).astimezone(UTC)
