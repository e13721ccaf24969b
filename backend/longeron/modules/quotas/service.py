"""Counts usage against the limits of the user's plan."""

from datetime import datetime
from uuid import UUID

from longeron.core.errors import PlanLimitError
from longeron.modules.quotas import repository
from longeron.modules.quotas.limits import PLAN_LIMITS, PlanLimits, Quota, get_quota_period
from longeron.modules.quotas.periods import Period
from longeron.modules.quotas.schemas import QuotaUsage, Usage
from longeron.modules.users.models import Plan, User


def get_plan_limits(user: User, now: datetime) -> PlanLimits:
    return PLAN_LIMITS[user.get_effective_plan(now)]


def require_premium(user: User, feature_name: str, now: datetime) -> None:
    if user.get_effective_plan(now) is not Plan.PREMIUM:
        raise PlanLimitError("premium_required", f"{feature_name} requires the premium plan")


def try_consume_quota(user: User, quota: Quota, instant: datetime) -> bool:
    """Count one use in the period that contains `instant`. Return False when it is full."""
    period = get_quota_period(quota, instant, user.timezone)
    limit = get_plan_limits(user, instant).quotas[quota]
    return repository.increment_counter(user.id, quota, period.key, limit)


def consume_quota(user: User, quota: Quota, now: datetime) -> Period:
    """Count one use and return its period, or raise `PlanLimitError` with the reset time."""
    period = get_quota_period(quota, now, user.timezone)
    if not try_consume_quota(user, quota, now):
        limit = get_plan_limits(user, now).quotas[quota]
        raise PlanLimitError(
            f"{quota}_limit_reached",
            f"{quota} limit of {limit} is reached for {period.key}",
            reset_at=period.ends_at,
        )
    return period


def refund_quota(user_id: UUID, quota: Quota, period_key: str) -> None:
    """Reverse one `consume_quota`. The caller ensures that each use is refunded at most once."""
    repository.decrement_counter(user_id, quota, period_key)


def get_usage(user: User, now: datetime) -> Usage:
    limits = get_plan_limits(user, now)
    periods = {quota: get_quota_period(quota, now, user.timezone) for quota in Quota}
    used_counts = repository.get_used_counts(user.id, [period.key for period in periods.values()])

    def build_quota_usage(quota: Quota) -> QuotaUsage:
        limit, used_count = limits.quotas[quota], used_counts.get(quota, 0)
        return QuotaUsage(
            limit=limit,
            used_count=used_count,
            remaining_count=None if limit is None else max(limit - used_count, 0),
            reset_at=periods[quota].ends_at,
        )

    return Usage(
        plan=user.get_effective_plan(now),
        sessions=build_quota_usage(Quota.SESSION),
        diagnostics=build_quota_usage(Quota.DIAGNOSTIC),
        assistant_messages=build_quota_usage(Quota.ASSISTANT_MESSAGE),
        exports=build_quota_usage(Quota.EXPORT),
        project_limit=limits.project_count,
    )
