from datetime import date, datetime

from pydantic import Field

from longeron.core.areas import Area
from longeron.core.schemas import ResponseSchema
from longeron.modules.learner.projection import ReadyStatus
from longeron.modules.learner.schemas import AreaForecast, SubtopicMastery
from longeron.modules.milestones.schemas import AreaMilestone
from longeron.modules.quotas.schemas import QuotaUsage
from longeron.modules.sessions.schemas import RecentSession, RefresherOffer, SessionOverview
from longeron.modules.users.models import Plan


class ExamCountdown(ResponseSchema):
    area: Area
    date: date
    days_left: int = Field(description="Negative once the date has passed.")


class WeeklyPace(ResponseSchema):
    week_key: str
    completed_count: int
    goal: int


class Progress(ResponseSchema):
    today: date
    plan: Plan
    target_areas: list[Area]
    passed_areas: list[Area]
    readiness: int
    is_measured: bool = Field(description="False before any answer in a target area.")
    mastery: list[SubtopicMastery] = Field(description="Every subtopic, in ACS order.")
    forecasts: list[AreaForecast] = Field(description="One per target area.")
    countdowns: list[ExamCountdown] = Field(
        description="Exam dates of the target areas that are not passed, earliest first."
    )
    weekly_pace: WeeklyPace
    session_quota: QuotaUsage
    diagnostic_quota: QuotaUsage
    last_diagnostic_at: datetime | None
    open_sessions: list[SessionOverview]
    recent_sessions: list[RecentSession] = Field(
        description="The 10 latest. They tell the phone which of its writes this reply includes."
    )
    refresher: RefresherOffer | None
    milestones: list[AreaMilestone] = Field(description="Empty when every target area is passed.")


class TrendPoint(ResponseSchema):
    date: date
    readiness: int
    forecast_score: float | None


class ReadinessProjection(ResponseSchema):
    status: ReadyStatus = Field(description="`projected`, or the reason that there is no date.")
    ready_date: date | None
    required_question_count: int | None = Field(description="Questions to reach `targetScore`.")
    target_score: int = Field(description="80, or less with the status `not_enough_questions`.")
    questions_per_week: int = Field(description="The user's recent pace in this area.")
    sessions_per_week: int = Field(description="The same pace in 15-question sessions.")


class AreaReport(ResponseSchema):
    area: Area
    is_passed: bool
    exam_date: date | None
    readiness: int
    readiness_change: int = Field(description="From the first day of `trend` to the last.")
    answer_count: int
    subtopic_count: int
    green_subtopic_count: int
    forecast: AreaForecast
    trend: list[TrendPoint] = Field(description="30 consecutive days that end today.")
    weakest_subtopics: list[SubtopicMastery]
    projection: ReadinessProjection


class CoachReport(ResponseSchema):
    areas: list[AreaReport]
