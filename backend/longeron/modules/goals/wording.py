"""Formatting of the numbers and dates in user-facing text."""

from datetime import date
from decimal import Decimal

from longeron.modules.goals.enums import CloseReason, GoalUnit

_IRREGULAR_PLURALS = {"entry": "entries", "log entry": "log entries"}

CLOSE_MESSAGES = {
    CloseReason.AREA_PASSED: "Closed because you passed the test.",
    CloseReason.AREA_NOT_TARGETED: "Closed because you’re no longer studying for this test.",
    CloseReason.EXAM_DATE_PASSED: "Closed because the test date has passed.",
    CloseReason.FORECAST_IMPROVED: "Closed because your forecast improved.",
    CloseReason.NOT_ELIGIBLE_TO_TEST: "Closed because you can’t take this test yet.",
    CloseReason.PREMIUM_ENDED: "Closed because practice tests aren’t part of your plan.",
    CloseReason.TEST_RESULT_CHANGED: "Closed because the test result changed.",
    CloseReason.ORAL_TEST_DONE: "Closed because your oral tests are done.",
    CloseReason.STEP_REMOVED: "Closed because this step is no longer on your checklist.",
    CloseReason.EXPERIENCE_NOT_NEEDED: "Closed because you no longer need these hours to qualify.",
    CloseReason.ENTRIES_DELETED: "Closed because those log entries were deleted.",
}


def format_count(count: int, noun: str) -> str:
    return f"1 {noun}" if count == 1 else f"{count} {_IRREGULAR_PLURALS.get(noun, f'{noun}s')}"


def format_hours(hours: Decimal) -> str:
    return "1 hour" if hours == 1 else f"{hours.normalize():,f} hours"


def format_target(target_value: int, unit: GoalUnit) -> str:
    return f"{target_value}%" if unit is GoalUnit.PERCENT else format_count(target_value, unit)


def format_date(day: date, today: date) -> str:
    month_and_day = f"{day:%b} {day.day}"
    return month_and_day if day.year == today.year else f"{month_and_day}, {day.year}"


def format_due_date(due_date: date, today: date) -> str:
    """Return "today", "by Thursday" within six days, or "by Jan 20"."""
    if due_date == today:
        return "today"
    is_within_week = (due_date - today).days < 7
    return f"by {due_date:%A}" if is_within_week else f"by {format_date(due_date, today)}"


def format_days_until(day_count: int) -> str:
    return {0: "today", 1: "tomorrow"}.get(day_count, f"in {day_count} days")
