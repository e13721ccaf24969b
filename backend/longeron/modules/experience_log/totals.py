"""Categories of work and the totals of a log."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum


class LogCategory(StrEnum):
    GENERAL = "general"
    AIRFRAME = "airframe"
    POWERPLANT = "powerplant"


@dataclass(frozen=True)
class LogTotals:
    """`hours_by_category` contains every category."""

    hours_by_category: Mapping[LogCategory, Decimal]
    entry_count: int
    last_entry_date: date | None
    entry_count_without_supervisor: int
    hours_without_supervisor: Decimal
