"""Response schemas of the sessions module."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from longeron.core.areas import Area
from longeron.core.schemas import ListSchema, ResponseSchema
from longeron.modules.sessions.models import SessionKind, SessionStatus


class SessionAnswer(ResponseSchema):
    question_id: str
    chosen_index: int
    correct: bool
    at: datetime


class RecentSession(ResponseSchema):
    id: UUID
    status: SessionStatus
    answer_count: int


class SessionOverview(RecentSession):
    kind: SessionKind
    question_ids: list[str]
    is_shortened: bool = Field(description="True when too few eligible questions remained.")
    area: Area | None
    subtopic: str | None
    goal_id: UUID | None
    started_at: datetime
    week_key: str
    month_key: str


class QuestionResult(ResponseSchema):
    question_id: str
    area: Area
    subtopic: str
    chosen_index: int | None = Field(description="Null for a blank, which is wrong.")
    correct: bool


class MasteryChange(ResponseSchema):
    subtopic: str
    score_before: float
    score_after: float


class AreaScore(ResponseSchema):
    area: Area
    correct_count: int
    question_count: int


class SubtopicScore(AreaScore):
    subtopic: str


class SessionResult(ResponseSchema):
    id: UUID
    kind: SessionKind
    area: Area | None
    completed_at: datetime
    elapsed_seconds: int | None
    correct_count: int
    question_count: int
    score_percent: int
    is_passed: bool | None = Field(description="Null unless the session is a practice test.")


class SessionSummary(SessionResult):
    goal_id: UUID | None
    results: list[QuestionResult]
    mastery_changes: list[MasteryChange] = Field(description="Largest change first.")
    readiness_before: int
    readiness_after: int
    area_scores: list[AreaScore]
    subtopic_scores: list[SubtopicScore]


class SessionDetail(SessionOverview):
    answers: list[SessionAnswer] = Field(description="Empty until an exam is completed.")
    summary: SessionSummary | None = Field(description="Null until the session is completed.")


class OpenSessionList(ListSchema[SessionDetail]): ...


class ExamHistory(ListSchema[SessionResult]): ...


class RefresherOffer(ResponseSchema):
    away_day_count: int
    question_count: int


class PreparedSession(ResponseSchema):
    question_ids: list[str]


class RecentCorrectAnswer(ResponseSchema):
    question_id: str
    last_correct_at: datetime


class OfflinePractice(ResponseSchema):
    weak_area_sessions: list[PreparedSession] = Field(description="They share no question.")
    refresher: PreparedSession | None
    recent_correct_answers: list[RecentCorrectAnswer] = Field(
        description="The questions that the seven-day rule excludes."
    )
