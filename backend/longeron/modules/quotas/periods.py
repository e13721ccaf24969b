"""Days, ISO weeks and months in a user's time zone."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta


@dataclass(frozen=True)
class Period:
    """`key` names the calendar period without a zone, so a zone change grants no second quota."""

    key: str
    starts_at: datetime
    ends_at: datetime


def get_day_period(instant: datetime, timezone: str) -> Period:
    day = instant.astimezone(ZoneInfo(timezone)).date()
    return _build_period(day.isoformat(), day, day + timedelta(days=1), timezone)


def get_week_period(instant: datetime, timezone: str) -> Period:
    year, week, _ = instant.astimezone(ZoneInfo(timezone)).isocalendar()
    monday = date.fromisocalendar(year, week, 1)
    return _build_period(f"{year}-W{week:02d}", monday, monday + timedelta(weeks=1), timezone)


def get_month_period(instant: datetime, timezone: str) -> Period:
    first_day = instant.astimezone(ZoneInfo(timezone)).date().replace(day=1)
    next_first_day = first_day + relativedelta(months=1)
    return _build_period(f"{first_day:%Y-%m}", first_day, next_first_day, timezone)


def _build_period(key: str, start_date: date, end_date: date, timezone: str) -> Period:
    midnight = time(tzinfo=ZoneInfo(timezone))
    return Period(key, datetime.combine(start_date, midnight), datetime.combine(end_date, midnight))
