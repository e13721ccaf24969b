"""Exports of the experience log, counted against the plan's monthly quota."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from longeron.core.errors import ConflictError, InvalidInputError
from longeron.modules.experience_log import service as experience_log
from longeron.modules.exports import repository
from longeron.modules.exports.csv_document import render_csv
from longeron.modules.exports.html_document import render_html
from longeron.modules.exports.models import LogExport
from longeron.modules.exports.schemas import ExportFormat, ExportRequest
from longeron.modules.quotas import service as quotas
from longeron.modules.quotas.limits import Quota
from longeron.modules.users import service as users
from longeron.modules.users.models import User

# The server cannot verify a failure on the phone, so refunds have a limit of their own.
MAX_REFUNDS_PER_MONTH = 5


@dataclass(frozen=True)
class ExportDocument:
    text: str
    media_type: str


def export_log(user: User, request: ExportRequest, now: datetime) -> ExportDocument:
    start_date, end_date = request.start_date or date.min, request.end_date or date.max
    if end_date < start_date:
        message = f"endDate must be {start_date} or later, got {end_date}"
        raise InvalidInputError("export_range_reversed", message, field="endDate")
    entries = experience_log.list_entries_between(user, start_date, end_date)
    if not entries:
        raise InvalidInputError("nothing_to_export", "the date range contains no log entry")

    _count_export(user, request.id, now)
    if request.format is ExportFormat.CSV:
        return ExportDocument(render_csv(entries), "text/csv")
    html = render_html(entries, request, user.full_name, user.get_local_date(now))
    return ExportDocument(html, "text/html")


def refund_export(user: User, export_id: UUID) -> None:
    """Reverse the count of a failed export. An unknown or refunded `export_id` has no effect."""
    users.lock_user(user)
    export = repository.find_export(user.id, export_id)
    if export is None or export.is_refunded:
        return
    if repository.count_refunds(user.id, export.period_key) < MAX_REFUNDS_PER_MONTH:
        export.is_refunded = True
        quotas.refund_quota(user.id, Quota.EXPORT, export.period_key)


def _count_export(user: User, export_id: UUID, now: datetime) -> None:
    users.lock_user(user)
    if repository.find_export(user.id, export_id) is not None:
        raise ConflictError("export_id_used", f"export {export_id} already exists", field="id")
    period = quotas.consume_quota(user, Quota.EXPORT, now)
    repository.insert_export(LogExport(user_id=user.id, id=export_id, period_key=period.key))
