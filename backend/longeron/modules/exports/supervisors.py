"""The work that each supervisor is asked to sign for."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from statistics import mode
from unicodedata import normalize

from longeron.modules.experience_log.models import ExperienceEntry
from longeron.modules.experience_log.totals import LogCategory
from longeron.modules.exports.hours import sum_hours_by_category


@dataclass(frozen=True)
class SupervisorSubtotal:
    # None for the entries that name no supervisor.
    name: str | None
    entry_count: int
    first_date: date
    last_date: date
    hours_by_category: Mapping[LogCategory, Decimal]


def build_supervisor_subtotals(entries: Sequence[ExperienceEntry]) -> list[SupervisorSubtotal]:
    """Group `entries` (oldest first) by supervisor, ignoring case. The unnamed group is last."""
    groups: defaultdict[str, list[ExperienceEntry]] = defaultdict(list)
    for entry in entries:
        groups[normalize("NFKC", entry.supervisor or "").casefold()].append(entry)
    subtotals = [
        SupervisorSubtotal(
            name=mode(entry.supervisor for entry in group),
            entry_count=len(group),
            first_date=group[0].date,
            last_date=group[-1].date,
            hours_by_category=sum_hours_by_category(group),
        )
        for group in groups.values()
    ]
    return sorted(subtotals, key=lambda subtotal: subtotal.name is None)
