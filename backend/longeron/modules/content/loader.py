"""Writes validated content files to the database without overwriting the editor's changes.

Each loaded row stores a checksum of the values written. A row whose values no longer match that
checksum was changed in the console and is skipped.
"""

import json
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from datetime import UTC, date, datetime
from enum import StrEnum
from hashlib import sha256

from longeron.modules.content import repository
from longeron.modules.content.file_reader import ContentFiles
from longeron.modules.content.file_schemas import QuestionRecord, SourceRecord
from longeron.modules.content.models import (
    AcsElement,
    ContentRow,
    Figure,
    KnowledgeTest,
    Question,
    Source,
    Subtopic,
)

ColumnValues = Mapping[str, object]


class LoadOutcome(StrEnum):
    INSERTED = "inserted"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REMOVED = "removed"
    SKIPPED = "skipped (edited in the database)"


def load_content(files: ContentFiles) -> dict[str, Counter[LoadOutcome]]:
    """Return the outcome counts by table name. The caller commits."""
    repository.lock_content()
    tests = [test.model_dump() for test in files.tests]
    subtopics = [subtopic.model_dump(exclude={"acs_elements"}) for subtopic in files.subtopics]
    acs_elements = [
        {"code": code, "subtopic": subtopic.code}
        for subtopic in files.subtopics
        for code in subtopic.acs_codes
    ]
    sources = [source.model_dump() for _, source in files.sources]
    figures = [{"name": path.name, "svg": svg} for path, svg in files.svg_by_path.items()]
    return {
        "knowledge_tests": _load_table(KnowledgeTest, "area", tests),
        "subtopics": _load_table(Subtopic, "code", subtopics),
        "acs_elements": _load_table(AcsElement, "code", acs_elements),
        "sources": _load_table(Source, "id", sources),
        "figures": _load_table(Figure, "name", figures),
        "questions": _load_table(Question, "id", _build_question_values(files)),
    }


def load_sources(records: Sequence[SourceRecord]) -> None:
    """Insert or update `records`. The caller commits."""
    repository.lock_content()
    rows_by_id = {row.id: row for row in repository.list_sources([item.id for item in records])}
    _write_rows(Source, "id", [record.model_dump() for record in records], rows_by_id)


def replace_sources(
    id_prefixes: Sequence[str], records: Sequence[SourceRecord]
) -> Counter[LoadOutcome]:
    """Load `records` and delete the other unedited rows with `id_prefixes`. The caller commits."""
    repository.lock_content()
    rows_by_id = {row.id: row for row in repository.list_sources(id_prefixes)}
    values = [record.model_dump() for record in records]
    outcome_counts = _write_rows(Source, "id", values, rows_by_id)
    absent_ids = rows_by_id.keys() - {record.id for record in records}
    # Even a DELETE that matches no row would increment the content revision.
    if obsolete_ids := [row_id for row_id in absent_ids if not _is_edited(rows_by_id[row_id])]:
        outcome_counts[LoadOutcome.REMOVED] = repository.delete_uncited_sources(obsolete_ids)
    return outcome_counts


def format_outcomes(outcome_counts: Counter[LoadOutcome]) -> str:
    return ", ".join(f"{count} {outcome}" for outcome, count in outcome_counts.items())


def _is_edited(row: Source) -> bool:
    return _compute_checksum(_read_columns(row, SourceRecord.model_fields)) != row.loaded_checksum


def _build_question_values(files: ContentFiles) -> list[ColumnValues]:
    """Publish the questions in `files`, and unpublish loaded ones that are no longer in them."""
    values_by_id: dict[str, ColumnValues] = {
        question.id: {**question.model_dump(), "subtopic": question.subtopic, "published": True}
        for _, question in files.questions
    }
    for row in repository.list_rows(Question):
        if row.loaded_checksum is not None and row.id not in values_by_id:
            stored_values = _read_columns(row, [*QuestionRecord.model_fields, "subtopic"])
            values_by_id[row.id] = {**stored_values, "published": False}
    return list(values_by_id.values())


def _load_table(
    model: type[ContentRow], key_column: str, records: Sequence[ColumnValues]
) -> Counter[LoadOutcome]:
    rows_by_key = {getattr(row, key_column): row for row in repository.list_rows(model)}
    return _write_rows(model, key_column, records, rows_by_key)


def _write_rows(
    model: type[ContentRow],
    key_column: str,
    records: Sequence[ColumnValues],
    rows_by_key: Mapping[str, ContentRow],
) -> Counter[LoadOutcome]:
    outcome_counts: Counter[LoadOutcome] = Counter()
    written_rows = []
    for values in records:
        row = rows_by_key.get(str(values[key_column]))
        outcome = _decide_outcome(row, values)
        outcome_counts[outcome] += 1
        if outcome in (LoadOutcome.INSERTED, LoadOutcome.UPDATED):
            written_rows.append(_write_columns(row or model(), values))
    repository.save_rows(written_rows)
    return outcome_counts


def _decide_outcome(row: ContentRow | None, values: ColumnValues) -> LoadOutcome:
    if row is None:
        return LoadOutcome.INSERTED
    file_checksum = _compute_checksum(values)
    stored_checksum = _compute_checksum(_read_columns(row, values))
    if stored_checksum == row.loaded_checksum == file_checksum:
        return LoadOutcome.UNCHANGED
    # An edited row follows the files again once the same edit is made in its file.
    if stored_checksum in (row.loaded_checksum, file_checksum):
        return LoadOutcome.UPDATED
    return LoadOutcome.SKIPPED


def _read_columns(row: ContentRow, column_names: Iterable[str]) -> ColumnValues:
    return {name: getattr(row, name) for name in column_names}


def _write_columns(row: ContentRow, values: ColumnValues) -> ContentRow:
    for name, value in values.items():
        setattr(row, name, value)
    row.loaded_checksum = _compute_checksum(values)
    return row


def _compute_checksum(values: ColumnValues) -> str:
    return sha256(json.dumps(values, sort_keys=True, default=_format_date).encode()).hexdigest()


def _format_date(value: date) -> str:
    """PostgreSQL returns a timestamp in UTC, whichever offset the file gave it."""
    return (value.astimezone(UTC) if isinstance(value, datetime) else value).isoformat()
