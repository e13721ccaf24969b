"""Response schemas of recommendations."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from longeron.core.areas import Area
from longeron.core.schemas import ResponseSchema
from longeron.modules.goals.enums import DismissReason, EvidenceTopic, GoalKind, GoalUnit
from longeron.modules.goals.schemas import GoalSizeOption


class RecommendationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DISMISSED = "dismissed"
    STALE = "stale"


class EvidenceRow(ResponseSchema):
    topic: EvidenceTopic
    label: str
    value: str


class ForecastHistoryPoint(ResponseSchema):
    day: date
    score: float


class ForecastProjectionPoint(ResponseSchema):
    day: date
    score_without_goal: float
    score_with_goal: float = Field(description="At the recommended size and due date.")


class ForecastChart(ResponseSchema):
    """`history` ends today. `projection` has every day from today to the latest due date."""

    area: Area
    history: list[ForecastHistoryPoint]
    projection: list[ForecastProjectionPoint]


class RecommendationCard(ResponseSchema):
    kind: GoalKind
    area: Area | None
    subtopic: str | None
    headline: str = Field(description="The card's overline.")
    title: str = Field(description="The heading of the evidence.")
    text: str = Field(description="The task with its due date.")
    reason: str
    starts_on: date = Field(description="After today when the goal waits for the weekly quota.")
    due_date: date
    target_value: int
    unit: GoalUnit
    session_count: int
    minutes: int = Field(description="0 when there is no estimate.")
    expected_gain: float | None = Field(description="In test points.")
    evidence: list[EvidenceRow]
    sizes: list[GoalSizeOption]
    chart: ForecastChart | None
    dismiss_reasons: list[DismissReason]


class Recommendation(RecommendationCard):
    id: UUID = Field(description="Also the id of the goal that accepting or dismissing creates.")
    status: RecommendationStatus


class RecommendationSet(ResponseSchema):
    """`summary` and `generatedAt` are null before the first request for recommendations."""

    summary: str | None
    recommendations: list[Recommendation]
    generated_at: datetime | None
    is_outdated: bool = Field(description="None is stored for today, or a pending one is stale.")
    is_note_available: bool = Field(description="Whether a language model is configured.")
    is_model_worded: bool = Field(description="False when the built-in result was served.")
