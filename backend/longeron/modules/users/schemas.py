from datetime import date, datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, Field

from longeron.core.areas import Area
from longeron.core.schemas import RequestSchema, ResponseSchema
from longeron.modules.users.models import Plan

_TIMEZONE_NAMES = frozenset(available_timezones())


def _validate_timezone_name(name: str) -> str:
    if name not in _TIMEZONE_NAMES:
        raise ValueError(f"timezone must be an IANA time zone name, got {name!r}")
    return name


TimezoneName = Annotated[
    str,
    Field(max_length=64, examples=["America/Chicago"]),
    AfterValidator(_validate_timezone_name),
]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class AreaExamDate(ResponseSchema):
    area: Area
    date: date


class Account(ResponseSchema):
    id: UUID
    email: str
    full_name: str | None
    has_password: bool
    created_at: datetime
    last_active_at: datetime
    timezone: str
    is_onboarded: bool
    plan: Plan
    plan_expires_at: datetime | None
    trial_used: bool
    weekly_goal: int
    target_areas: list[Area]
    passed_areas: list[Area]
    exam_dates: list[AreaExamDate]


class ExamDateChange(RequestSchema):
    """A null `date` removes the area's exam date."""

    area: Area
    date: date | None


class AccountChanges(RequestSchema):
    """An absent or null field, and an area absent from `examDates`, keeps its value."""

    full_name: str | None = Field(default=None, min_length=1, max_length=100)
    timezone: TimezoneName | None = None
    is_onboarded: bool | None = None
    weekly_goal: int | None = Field(default=None, ge=1, le=7)
    target_areas: list[Area] | None = Field(default=None, min_length=1, max_length=3)
    exam_dates: list[ExamDateChange] | None = Field(default=None, max_length=3)
