"""Assembles what Progress Home shows."""

from collections.abc import Collection
from datetime import date, datetime

from longeron.core.areas import Area
from longeron.modules.content.catalog import Catalog
from longeron.modules.content.service import get_catalog
from longeron.modules.learner import service as learner
from longeron.modules.learner.schemas import AreaForecast, SubtopicMastery
from longeron.modules.learner.state import LearnerScores
from longeron.modules.milestones import service as milestones
from longeron.modules.progress.schemas import ExamCountdown, Progress, WeeklyPace
from longeron.modules.quotas import service as quotas
from longeron.modules.quotas.periods import get_week_period
from longeron.modules.sessions import refresher
from longeron.modules.sessions import service as sessions
from longeron.modules.sessions.schemas import SessionOverview
from longeron.modules.users import service as users
from longeron.modules.users.models import User


def build_progress(user: User, now: datetime) -> Progress:
    # No write can commit between the queries, so `recent_sessions` agrees with the scores.
    users.lock_user(user)
    refresher.record_activity(user, now)
    catalog = get_catalog()
    scores = learner.load_scores(user, catalog)
    usage = quotas.get_usage(user, now)
    today = user.get_local_date(now)
    return Progress(
        today=today,
        plan=usage.plan,
        target_areas=user.target_areas,
        passed_areas=user.passed_areas,
        readiness=scores.compute_readiness(user.target_areas),
        is_measured=scores.count_answers(user.target_areas) > 0,
        mastery=list_masteries(catalog, scores, list(Area)),
        forecasts=[
            AreaForecast.from_forecast(area, scores.compute_forecast(area, now))
            for area in user.target_areas
        ],
        countdowns=_list_countdowns(user, today),
        weekly_pace=_build_weekly_pace(user, now),
        session_quota=usage.sessions,
        diagnostic_quota=usage.diagnostics,
        last_diagnostic_at=sessions.find_last_diagnostic_time(user),
        open_sessions=[
            SessionOverview.model_validate(session) for session in sessions.list_open_sessions(user)
        ],
        recent_sessions=sessions.list_recent_sessions(user),
        refresher=refresher.find_offer(user),
        milestones=milestones.list_milestones(user, scores),
    )


def list_masteries(
    catalog: Catalog, scores: LearnerScores, areas: Collection[Area]
) -> list[SubtopicMastery]:
    def build_mastery(code: str) -> SubtopicMastery:
        subtopic, mastery = catalog.subtopics[code], scores.get_mastery(code)
        return SubtopicMastery(
            subtopic=code,
            area=subtopic.area,
            title=subtopic.title,
            short_title=subtopic.short_title,
            score=mastery.score,
            attempts=mastery.attempts,
            band=mastery.band,
            last_answered_at=mastery.last_answered_at,
            question_count=len(scores.bank.question_ids_by_subtopic[code]),
        )

    return [build_mastery(code) for code in scores.bank.list_subtopics(areas)]


def _list_countdowns(user: User, today: date) -> list[ExamCountdown]:
    return [
        ExamCountdown(area=area, date=exam_date, days_left=(exam_date - today).days)
        for area, exam_date in users.get_exam_dates(user).items()
        if area in user.target_areas and area not in user.passed_areas
    ]


def _build_weekly_pace(user: User, now: datetime) -> WeeklyPace:
    week = get_week_period(now, user.timezone)
    completed_count = sessions.count_completed_sessions(user, week.starts_at, week.ends_at)
    return WeeklyPace(week_key=week.key, completed_count=completed_count, goal=user.weekly_goal)
