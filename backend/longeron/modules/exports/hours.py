"""Exact sums of logged hours."""

from collections.abc import Iterable, Sequence
from decimal import Decimal

from longeron.modules.experience_log.models import ExperienceEntry
from longeron.modules.experience_log.totals import LogCategory


def sum_hours(entries: Iterable[ExperienceEntry]) -> Decimal:
    return sum((entry.hours for entry in entries), Decimal(0))


def sum_hours_by_category(entries: Sequence[ExperienceEntry]) -> dict[LogCategory, Decimal]:
    return {
        category: sum_hours(entry for entry in entries if entry.category is category)
        for category in LogCategory
    }


def count_decimal_places(entries: Iterable[ExperienceEntry]) -> int:
    """Return 1, or 2 if the hours of any entry need it. One count keeps a column aligned."""
    return 2 if any(entry.hours % Decimal("0.1") for entry in entries) else 1
