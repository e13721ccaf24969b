"""The log as CSV that a spreadsheet opens intact."""

import csv
import re
from collections.abc import Sequence
from io import StringIO

from longeron.modules.experience_log.models import ExperienceEntry
from longeron.modules.exports.hours import count_decimal_places

COLUMN_NAMES = ("date", "category", "task", "aircraft", "hours", "supervisor", "notes")

# Without it, Excel decodes the file in the system's legacy code page.
_BYTE_ORDER_MARK = "\ufeff"

_CONVERTIBLE_TEXT = re.compile(
    r"""
    [=+\-@]                    # a formula
    | \d{1,2}[-/:]\d{1,4}$     # a date or a time, such as the size 3/8
    | 0\d+$ | \d+[eE]\d+$      # a number, such as the part number 0541
    """,
    re.VERBOSE,
)


def render_csv(entries: Sequence[ExperienceEntry]) -> str:
    decimal_places = count_decimal_places(entries)
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(COLUMN_NAMES)
    writer.writerows(
        (
            entry.date,
            entry.category,
            _escape_text(entry.task),
            _escape_text(entry.aircraft),
            f"{entry.hours:.{decimal_places}f}",
            _escape_text(entry.supervisor),
            _escape_text(entry.notes),
        )
        for entry in entries
    )
    return _BYTE_ORDER_MARK + output.getvalue()


def _escape_text(text: str | None) -> str | None:
    """Prefix an apostrophe to `text` that a spreadsheet would evaluate or convert."""
    return f"'{text}" if text and _CONVERTIBLE_TEXT.match(text) else text
