"""The limits of each plan."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from longeron.modules.quotas.periods import (
    Period,
    get_day_period,
    get_month_period,
    get_week_period,
)
from longeron.modules.users.models import Plan


class Quota(StrEnum):
    SESSION = "session"
    DIAGNOSTIC = "diagnostic"
    ASSISTANT_MESSAGE = "assistant_message"
    EXPORT = "export"


@dataclass(frozen=True)
class PlanLimits:
    """A quota of None is unlimited."""

    quotas: Mapping[Quota, int | None]
    project_count: int


PLAN_LIMITS = {
    Plan.FREE: PlanLimits(
        quotas={
            Quota.SESSION: 3,
            Quota.DIAGNOSTIC: 1,
            Quota.ASSISTANT_MESSAGE: 20,
            Quota.EXPORT: 2,
        },
        project_count=3,
    ),
    Plan.PREMIUM: PlanLimits(
        quotas={
            Quota.SESSION: None,
            Quota.DIAGNOSTIC: None,
            Quota.ASSISTANT_MESSAGE: 200,
            Quota.EXPORT: 30,
        },
        project_count=50,
    ),
}

_PERIOD_FUNCTIONS: dict[Quota, Callable[[datetime, str], Period]] = {
    Quota.SESSION: get_week_period,
    Quota.DIAGNOSTIC: get_month_period,
    Quota.ASSISTANT_MESSAGE: get_day_period,
    Quota.EXPORT: get_month_period,
}


def get_quota_period(quota: Quota, instant: datetime, timezone: str) -> Period:
    return _PERIOD_FUNCTIONS[quota](instant, timezone)
