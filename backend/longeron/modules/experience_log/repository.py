from collections.abc import Collection, Sequence
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select

from longeron.core.database import db, fetch_rows
from longeron.modules.experience_log.models import ExperienceEntry as Entry
from longeron.modules.experience_log.models import ExperienceEntryDeletion as Deletion
from longeron.modules.experience_log.totals import LogCategory, LogTotals

_LACKS_SUPERVISOR = Entry.supervisor.is_(None)
_TOTAL_HOURS = func.sum(Entry.hours)
_SELECT_IDS_WITHOUT_SUPERVISOR = (
    select(Entry.id)
    .where(Entry.user_id == bindparam("user_id"), _LACKS_SUPERVISOR)
    .order_by(Entry.date.desc(), Entry.created_at.desc())
    .limit(bindparam("limit"))
)
_SELECT_CATEGORY_TOTALS = (
    select(
        Entry.category,
        _TOTAL_HOURS.label("hours"),
        func.count().label("entry_count"),
        func.max(Entry.date).label("last_entry_date"),
        func.count().filter(_LACKS_SUPERVISOR).label("entry_count_without_supervisor"),
        func.coalesce(_TOTAL_HOURS.filter(_LACKS_SUPERVISOR), 0).label("hours_without_supervisor"),
    )
    .where(Entry.user_id == bindparam("user_id"))
    .group_by(Entry.category)
)


def find_entry(user_id: UUID, entry_id: UUID) -> Entry | None:
    return db.session.get(Entry, {"user_id": user_id, "id": entry_id})


def is_entry_deleted(user_id: UUID, entry_id: UUID) -> bool:
    return db.session.get(Deletion, {"user_id": user_id, "entry_id": entry_id}) is not None


def save_entry(entry: Entry) -> None:
    entry.revision = get_latest_revision(entry.user_id) + 1
    db.session.add(entry)
    db.session.flush()


def delete_entry(entry: Entry) -> None:
    revision = get_latest_revision(entry.user_id) + 1
    db.session.add(Deletion(user_id=entry.user_id, entry_id=entry.id, revision=revision))
    db.session.delete(entry)
    db.session.flush()


def get_latest_revision(user_id: UUID) -> int:
    entry_revision = select(func.max(Entry.revision)).where(Entry.user_id == user_id)
    deletion_revision = select(func.max(Deletion.revision)).where(Deletion.user_id == user_id)
    revision = func.greatest(entry_revision.scalar_subquery(), deletion_revision.scalar_subquery())
    return db.session.scalar(select(revision)) or 0


def list_changed_entries(
    user_id: UUID, first_revision: int, last_revision: int, limit: int
) -> Sequence[Entry]:
    return db.session.scalars(
        select(Entry)
        .where(Entry.user_id == user_id, Entry.revision.between(first_revision, last_revision))
        .order_by(Entry.revision)
        .limit(limit)
    ).all()


def list_deleted_ids(user_id: UUID, first_revision: int, last_revision: int) -> list[UUID]:
    statement = select(Deletion.entry_id).where(
        Deletion.user_id == user_id, Deletion.revision.between(first_revision, last_revision)
    )
    return list(db.session.scalars(statement))


def list_entries_between(user_id: UUID, start_date: date, end_date: date) -> Sequence[Entry]:
    return db.session.scalars(
        select(Entry)
        .where(Entry.user_id == user_id, Entry.date.between(start_date, end_date))
        .order_by(Entry.date, Entry.created_at, Entry.id)
    ).all()


def count_entries(user_id: UUID) -> int:
    return db.session.execute(select(func.count()).where(Entry.user_id == user_id)).scalar_one()


def sum_hours_on_date(user_id: UUID, entry_date: date, excluded_entry_id: UUID) -> Decimal:
    statement = select(func.sum(Entry.hours)).where(
        Entry.user_id == user_id, Entry.date == entry_date, Entry.id != excluded_entry_id
    )
    return db.session.scalar(statement) or Decimal(0)


def sum_hours_created_since(
    user_id: UUID, since: datetime, categories: Collection[LogCategory]
) -> Decimal:
    statement = select(func.sum(Entry.hours)).where(
        Entry.user_id == user_id, Entry.created_at >= since, Entry.category.in_(categories)
    )
    return db.session.scalar(statement) or Decimal(0)


def list_entry_ids_without_supervisor(user_id: UUID, limit: int) -> list[UUID]:
    rows = fetch_rows(_SELECT_IDS_WITHOUT_SUPERVISOR, user_id=user_id, limit=limit)
    return [row.id for row in rows]


def get_supervisor_presence(user_id: UUID, entry_ids: Collection[UUID]) -> dict[UUID, bool]:
    rows = db.session.execute(
        select(Entry.id, Entry.supervisor).where(Entry.user_id == user_id, Entry.id.in_(entry_ids))
    )
    return {row.id: row.supervisor is not None for row in rows}


def load_totals(user_id: UUID) -> LogTotals:
    rows = fetch_rows(_SELECT_CATEGORY_TOTALS, user_id=user_id)
    zero_hours = dict.fromkeys(LogCategory, Decimal(0))
    return LogTotals(
        hours_by_category=zero_hours | {row.category: row.hours for row in rows},
        entry_count=sum(row.entry_count for row in rows),
        last_entry_date=max((row.last_entry_date for row in rows), default=None),
        entry_count_without_supervisor=sum(row.entry_count_without_supervisor for row in rows),
        hours_without_supervisor=sum((row.hours_without_supervisor for row in rows), Decimal(0)),
    )
