"""The log as the HTML that the phone prints to PDF."""

from collections.abc import Sequence
from datetime import date

from flask import render_template

from longeron.modules.experience_log.models import ExperienceEntry
from longeron.modules.exports.hours import count_decimal_places, sum_hours_by_category
from longeron.modules.exports.pagination import build_pages
from longeron.modules.exports.schemas import ExportRequest
from longeron.modules.exports.supervisors import build_supervisor_subtotals


def render_html(
    entries: Sequence[ExperienceEntry],
    request: ExportRequest,
    mechanic_name: str | None,
    today: date,
) -> str:
    """`entries` is sorted oldest first and is not empty."""
    decimal_places = count_decimal_places(entries)
    return render_template(
        "experience_record.html",
        mechanic_name=mechanic_name,
        start_date=request.start_date or entries[0].date,
        end_date=request.end_date or entries[-1].date,
        today=today,
        entry_count=len(entries),
        hours_by_category=sum_hours_by_category(entries),
        pages=build_pages(entries, build_supervisor_subtotals(entries)),
        format_date=_format_date,
        format_hours=lambda hours: f"{hours:,.{decimal_places}f}",
    )


def _format_date(value: date) -> str:
    return f"{value:%b} {value.day}, {value.year}"
