"""The premium coach report."""

from collections.abc import Sequence
from datetime import datetime

from longeron.core.areas import Area
from longeron.modules.content.service import get_catalog
from longeron.modules.learner import service as learner
from longeron.modules.learner.forecast import Forecast
from longeron.modules.learner.mastery import MasteryBand
from longeron.modules.learner.projection import project_ready_date
from longeron.modules.learner.schemas import AreaForecast
from longeron.modules.learner.standing import SubtopicStanding, build_area_standings
from longeron.modules.learner.trend import DailySnapshot, compute_answers_per_day
from longeron.modules.progress.schemas import (
    AreaReport,
    CoachReport,
    ReadinessProjection,
    TrendPoint,
)
from longeron.modules.progress.service import list_masteries
from longeron.modules.quotas import service as quotas
from longeron.modules.sessions.selection.weak_areas import STANDARD_SESSION_LENGTH
from longeron.modules.users import service as users
from longeron.modules.users.models import User

WEAKEST_SUBTOPIC_COUNT = 5


def build_coach_report(user: User, now: datetime) -> CoachReport:
    quotas.require_premium(user, "the coach report", now)
    catalog = get_catalog()
    state = learner.load_state(user, catalog)
    trends = learner.load_trends(user, state, now)
    exam_dates = users.get_exam_dates(user)

    def build_area_report(area: Area) -> AreaReport:
        trend, forecast = trends[area], state.compute_forecast(area, now)
        masteries = sorted(list_masteries(catalog, state, [area]), key=lambda item: item.score)
        return AreaReport(
            area=area,
            is_passed=area in user.passed_areas,
            exam_date=exam_dates.get(area),
            readiness=trend[-1].readiness,
            readiness_change=trend[-1].readiness - trend[0].readiness,
            answer_count=trend[-1].total_answer_count,
            subtopic_count=len(masteries),
            green_subtopic_count=sum(item.band is MasteryBand.GREEN for item in masteries),
            forecast=AreaForecast.from_forecast(area, forecast),
            trend=[_build_trend_point(snapshot) for snapshot in trend],
            weakest_subtopics=masteries[:WEAKEST_SUBTOPIC_COUNT],
            projection=_build_projection(forecast, build_area_standings(state, area, now), trend),
        )

    return CoachReport(areas=[build_area_report(area) for area in user.target_areas])


def _build_trend_point(snapshot: DailySnapshot) -> TrendPoint:
    score = snapshot.forecast_score
    return TrendPoint(
        date=snapshot.day,
        readiness=snapshot.readiness,
        forecast_score=None if score is None else round(score, 1),
    )


def _build_projection(
    forecast: Forecast, standings: Sequence[SubtopicStanding], trend: Sequence[DailySnapshot]
) -> ReadinessProjection:
    answers_per_day = compute_answers_per_day(trend)
    projection = project_ready_date(forecast, standings, answers_per_day, today=trend[-1].day)
    return ReadinessProjection(
        status=projection.status,
        ready_date=projection.ready_date,
        required_question_count=projection.required_question_count,
        target_score=projection.target_score,
        questions_per_week=round(7 * answers_per_day),
        sessions_per_week=round(7 * answers_per_day / STANDARD_SESSION_LENGTH),
    )
