"""Splits the printed log into pages.

WebKit, which prints on iOS, repeats no table header after a page break, so every page is its own
table. Sizes are CSS pixels and follow templates/experience_record.css. They assume a content box
of 675 x 900, a little under the 720 x 960 that Chromium gives a Letter page.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from functools import lru_cache
from textwrap import wrap
from unicodedata import east_asian_width

from longeron.modules.experience_log.models import ExperienceEntry
from longeron.modules.exports.hours import sum_hours
from longeron.modules.exports.supervisors import SupervisorSubtotal

# The page, less its running header, table header and totals.
_BODY_HEIGHT = 810
_SUMMARY_HEIGHT = 290
_VERIFICATION_HEADING_HEIGHT = 40
_SUBTOTAL_HEIGHT = 150
_LINE_HEIGHT = 14
_ROW_PADDING = 9
_FONT_SIZE = 11
_TASK_WIDTH = 240
_AIRCRAFT_WIDTH = 118
_SUPERVISOR_WIDTH = 88


@dataclass
class Page:
    hours_brought_forward: Decimal
    free_height: int = _BODY_HEIGHT
    entries: list[ExperienceEntry] = field(default_factory=list)
    subtotals: list[SupervisorSubtotal] = field(default_factory=list)

    @property
    def hours(self) -> Decimal:
        return sum_hours(self.entries)

    @property
    def running_hours(self) -> Decimal:
        return self.hours_brought_forward + self.hours


def build_pages(
    entries: Sequence[ExperienceEntry], subtotals: Sequence[SupervisorSubtotal]
) -> list[Page]:
    pages = [Page(Decimal(0), free_height=_BODY_HEIGHT - _SUMMARY_HEIGHT)]

    def reserve_height(height: int) -> Page:
        if height > pages[-1].free_height:
            pages.append(Page(pages[-1].running_hours))
        pages[-1].free_height -= height
        return pages[-1]

    for entry in entries:
        reserve_height(_estimate_row_height(entry)).entries.append(entry)
    pages[-1].free_height -= _VERIFICATION_HEADING_HEIGHT
    for subtotal in subtotals:
        reserve_height(_SUBTOTAL_HEIGHT).subtotals.append(subtotal)
    return pages


def _estimate_row_height(entry: ExperienceEntry) -> int:
    line_count = max(
        _count_lines(entry.task, _TASK_WIDTH) + _count_lines(entry.notes, _TASK_WIDTH),
        _count_lines(entry.aircraft, _AIRCRAFT_WIDTH),
        _count_lines(entry.supervisor, _SUPERVISOR_WIDTH),
    )
    return line_count * _LINE_HEIGHT + _ROW_PADDING


def _count_lines(text: str | None, column_width: int) -> int:
    if not text:
        return 0
    mean_character_width = _FONT_SIZE * sum(map(_estimate_em_width, text)) / len(text)
    line_length = int(column_width / mean_character_width)
    return sum(
        len(wrap(line, line_length)) if len(line) > line_length else 1 for line in text.splitlines()
    )


@lru_cache(maxsize=1024)
def _estimate_em_width(character: str) -> float:
    """Approximate the width of `character` in Helvetica, Arial and Roboto."""
    if character in "MWm@%" or east_asian_width(character) in ("W", "F"):
        return 1.0
    if character in " .,:;/'fijlrtI":
        return 0.3
    return 0.72 if character.isupper() or character == "w" else 0.57
