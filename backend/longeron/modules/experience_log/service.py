"""Entries of the experience log. Every write is idempotent, because phones replay them."""

from collections.abc import Collection, Sequence
from datetime import date, datetime
from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from longeron.core.errors import ConflictError, InvalidInputError, NotFoundError
from longeron.modules.experience_log import repository
from longeron.modules.experience_log.models import ExperienceEntry
from longeron.modules.experience_log.schemas import (
    MAX_HOURS_PER_DAY,
    LogEntry,
    LogEntryContent,
    LogPage,
    NewLogEntry,
)
from longeron.modules.experience_log.signals import log_changed
from longeron.modules.experience_log.totals import LogCategory, LogTotals
from longeron.modules.users import service as users
from longeron.modules.users.models import User

MAX_ENTRY_COUNT = 20_000
PAGE_SIZE = 1000


def create_entry(user: User, new_entry: NewLogEntry, now: datetime) -> LogEntry:
    """Store `new_entry`. If its id exists, return the stored entry unchanged."""
    users.lock_user(user)
    entry = repository.find_entry(user.id, new_entry.id)
    if entry is None:
        if repository.is_entry_deleted(user.id, new_entry.id):
            raise ConflictError("log_entry_deleted", f"log entry {new_entry.id} was deleted")
        if repository.count_entries(user.id) >= MAX_ENTRY_COUNT:
            raise ConflictError("log_full", f"a log holds at most {MAX_ENTRY_COUNT} entries")
        entry = ExperienceEntry(user_id=user.id, id=new_entry.id, created_at=now)
        _save_content(user, entry, new_entry, now)
    return LogEntry.model_validate(entry)


def update_entry(user: User, entry_id: UUID, content: LogEntryContent, now: datetime) -> LogEntry:
    """Replace the entry's content, unless the stored edit is later. Return the stored entry."""
    users.lock_user(user)
    entry = repository.find_entry(user.id, entry_id)
    if entry is None:
        raise NotFoundError("log entry", entry_id)
    if _get_edit_time(content, now) > entry.updated_at:
        _save_content(user, entry, content, now)
    return LogEntry.model_validate(entry)


def delete_entry(user: User, entry_id: UUID, now: datetime) -> None:
    users.lock_user(user)
    entry = repository.find_entry(user.id, entry_id)
    if entry is not None:
        repository.delete_entry(entry)
        log_changed.send(user, now=now)
    elif not repository.is_entry_deleted(user.id, entry_id):
        raise NotFoundError("log entry", entry_id)


def list_changes(user: User, synced_revision: int) -> LogPage:
    """Return one page of the changes after `synced_revision`, oldest first."""
    # Both queries share this upper bound, so a write that commits between them is not skipped.
    latest_revision = repository.get_latest_revision(user.id)
    first_revision = synced_revision + 1
    entries = repository.list_changed_entries(user.id, first_revision, latest_revision, PAGE_SIZE)
    last_revision = entries[-1].revision if len(entries) == PAGE_SIZE else latest_revision
    return LogPage(
        items=[LogEntry.model_validate(entry) for entry in entries],
        removed_ids=repository.list_deleted_ids(user.id, first_revision, last_revision),
        next_cursor=str(last_revision) if last_revision < latest_revision else None,
        sync_cursor=str(last_revision),
    )


def list_entries_between(user: User, start_date: date, end_date: date) -> Sequence[ExperienceEntry]:
    """Return the entries dated in the inclusive range, oldest first."""
    return repository.list_entries_between(user.id, start_date, end_date)


def load_log_totals(user: User) -> LogTotals:
    return repository.load_totals(user.id)


def sum_hours_created_since(user: User, since: datetime, category: LogCategory | None) -> Decimal:
    """Sum the current hours of the entries received since `since`. None is every category."""
    categories = [category] if category else list(LogCategory)
    return repository.sum_hours_created_since(user.id, since, categories)


def list_entry_ids_without_supervisor(user: User, limit: int) -> list[UUID]:
    """Return at most `limit` ids, newest entry first."""
    return repository.list_entry_ids_without_supervisor(user.id, limit)


def get_supervisor_presence(user: User, entry_ids: Collection[UUID]) -> dict[UUID, bool]:
    """Map each of `entry_ids` that still exists to whether its entry names a supervisor."""
    return repository.get_supervisor_presence(user.id, entry_ids)


def _get_edit_time(content: LogEntryContent, now: datetime) -> datetime:
    """Clamp to `now`, so that a phone with a fast clock cannot block later edits."""
    return min(content.updated_at or now, now)


def _save_content(
    user: User, entry: ExperienceEntry, content: LogEntryContent, now: datetime
) -> None:
    hours = Decimal(str(content.hours)).quantize(Decimal("0.01"), ROUND_HALF_UP)
    _validate_date(content.date, user.get_local_date(now))
    _validate_day_total(hours + repository.sum_hours_on_date(user.id, content.date, entry.id))

    entry.date = content.date
    entry.category = content.category
    entry.task = content.task
    entry.aircraft = content.aircraft or None
    entry.hours = hours
    entry.supervisor = content.supervisor or None
    entry.notes = content.notes or None
    entry.updated_at = _get_edit_time(content, now)
    repository.save_entry(entry)
    log_changed.send(user, now=now)


def _validate_date(entry_date: date, today: date) -> None:
    if entry_date > today:
        message = f"date must be {today} or earlier, got {entry_date}"
        raise InvalidInputError("log_date_in_future", message, field="date")


def _validate_day_total(total_hours: Decimal) -> None:
    if total_hours > MAX_HOURS_PER_DAY:
        message = f"hours of one date must total at most {MAX_HOURS_PER_DAY}, got {total_hours}"
        raise InvalidInputError("log_day_hours_exceeded", message, field="hours")
