"""Stage 1, the only one that reads the database. Its query count does not grow with the data."""

from datetime import datetime

from longeron.modules.certification.service import load_certification_status
from longeron.modules.content.catalog import Catalog
from longeron.modules.content.service import get_catalog
from longeron.modules.experience_log import service as experience_log
from longeron.modules.goals import repository
from longeron.modules.goals.snapshot import CompletedExam, LearnerSnapshot, SessionQuota
from longeron.modules.learner import service as learner
from longeron.modules.quotas import service as quotas
from longeron.modules.quotas.periods import get_week_period
from longeron.modules.quotas.schemas import QuotaUsage
from longeron.modules.sessions import service as sessions
from longeron.modules.sessions.models import SessionKind
from longeron.modules.users import service as users
from longeron.modules.users.models import Plan, User

MAX_GOAL_COUNT = 50
MAX_LOG_ENTRY_COUNT = 100


def build_learner_snapshot(user: User, now: datetime) -> LearnerSnapshot:
    catalog, today = get_catalog(), user.get_local_date(now)
    state = learner.load_state(user, catalog)
    usage = quotas.get_usage(user, now)
    week = get_week_period(now, user.timezone)
    goals = repository.list_recommended_goals(user.id, MAX_GOAL_COUNT)
    entry_ids = experience_log.list_entry_ids_without_supervisor(user, MAX_LOG_ENTRY_COUNT)
    return LearnerSnapshot(
        now=now,
        today=today,
        signed_up_on=user.get_local_date(user.created_at),
        is_premium=usage.plan is Plan.PREMIUM,
        session_quota=_build_session_quota(usage.sessions),
        can_start_diagnostic=usage.diagnostics.remaining_count != 0 or _has_open_diagnostic(user),
        weekly_goal=user.weekly_goal,
        week_session_count=sessions.count_completed_sessions(user, week.starts_at, week.ends_at),
        target_areas=user.target_areas,
        passed_areas=user.passed_areas,
        exam_dates=users.get_exam_dates(user),
        subtopics=catalog.subtopics,
        state=state,
        trends=learner.load_trends(user, state, now),
        completed_exams=_list_completed_exams(user, catalog),
        certification=load_certification_status(user, today),
        log_totals=experience_log.load_log_totals(user),
        entry_ids_without_supervisor=entry_ids,
        goals=[repository.build_record(goal) for goal in goals],
        preferences=repository.get_preferences(user.id),
    )


def _build_session_quota(usage: QuotaUsage) -> SessionQuota | None:
    if usage.limit is None or usage.remaining_count is None:
        return None
    return SessionQuota(usage.limit, usage.remaining_count)


def _has_open_diagnostic(user: User) -> bool:
    return any(item.kind is SessionKind.DIAGNOSTIC for item in sessions.list_open_sessions(user))


def _list_completed_exams(user: User, catalog: Catalog) -> list[CompletedExam]:
    return [
        CompletedExam(result.area, result.score_percent, user.get_local_date(result.completed_at))
        for result in sessions.list_exam_results(user, catalog).items
        if result.completed_at
    ]
