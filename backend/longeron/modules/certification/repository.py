from dataclasses import asdict
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from longeron.core.database import db, fetch_rows
from longeron.modules.certification.models import ChecklistItemRow, ProfileRow, WrittenResultRow
from longeron.modules.certification.records import ChecklistEntry, Profile, WrittenResult

_SELECT_PROFILE = select(ProfileRow).filter_by(user_id=bindparam("user_id"))
_SELECT_ENTRIES = (
    select(ChecklistItemRow)
    .filter_by(user_id=bindparam("user_id"))
    .order_by(ChecklistItemRow.created_at, ChecklistItemRow.id)
)
_SELECT_RESULTS = (
    select(WrittenResultRow)
    .filter_by(user_id=bindparam("user_id"))
    .order_by(WrittenResultRow.created_at, WrittenResultRow.id)
)


def get_profile(user_id: UUID) -> Profile:
    rows = fetch_rows(_SELECT_PROFILE, user_id=user_id)
    if not rows:
        return Profile()
    (row,) = rows
    return Profile(
        row.eligibility_basis,
        row.has_jsamtcc_certificate,
        row.held_rating,
        row.prior_experience_months,
    )


def save_profile(user_id: UUID, profile: Profile) -> None:
    db.session.merge(ProfileRow(user_id=user_id, **asdict(profile)))


def list_entries(user_id: UUID) -> list[ChecklistEntry]:
    rows = fetch_rows(_SELECT_ENTRIES, user_id=user_id)
    return [
        ChecklistEntry(row.id, row.key, row.status, row.done_at, row.planned_on, row.label)
        for row in rows
    ]


def save_entry(user_id: UUID, entry: ChecklistEntry, now: datetime) -> None:
    _upsert_row(ChecklistItemRow, user_id, asdict(entry), now)


def delete_entry(user_id: UUID, entry_id: str) -> None:
    db.session.execute(delete(ChecklistItemRow).filter_by(user_id=user_id, id=entry_id))


def list_results(user_id: UUID) -> list[WrittenResult]:
    rows = fetch_rows(_SELECT_RESULTS, user_id=user_id)
    return [
        WrittenResult(
            row.id, row.area, row.taken_on, row.is_passed, row.score, tuple(row.missed_acs_codes)
        )
        for row in rows
    ]


def save_result(user_id: UUID, result: WrittenResult, now: datetime) -> None:
    _upsert_row(WrittenResultRow, user_id, asdict(result), now)


def save_cleared_exam_date(user_id: UUID, result_id: UUID, exam_date: date) -> None:
    statement = update(WrittenResultRow).filter_by(user_id=user_id, id=result_id)
    db.session.execute(statement.values(cleared_exam_date=exam_date))


def delete_result(user_id: UUID, result_id: UUID) -> date | None:
    """Return the `cleared_exam_date` of the deleted row."""
    statement = delete(WrittenResultRow).filter_by(user_id=user_id, id=result_id)
    return db.session.scalar(statement.returning(WrittenResultRow.cleared_exam_date))


def _upsert_row(
    model: type[ChecklistItemRow | WrittenResultRow],
    user_id: UUID,
    values: dict[str, object],
    now: datetime,
) -> None:
    db.session.execute(
        insert(model)
        .values(user_id=user_id, created_at=now, **values)
        .on_conflict_do_update(index_elements=["user_id", "id"], set_=values)
    )
