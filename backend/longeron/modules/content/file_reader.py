"""Parses the content directory."""

from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import ValidationError

from longeron.modules.content.file_schemas import (
    FileRecord,
    KnowledgeTestRecord,
    QuestionRecord,
    SourceRecord,
    SubtopicRecord,
)

RecordT = TypeVar("RecordT", bound=FileRecord)


@dataclass(frozen=True)
class ContentFault:
    path: Path
    record_id: str | None
    message: str

    def __str__(self) -> str:
        location = f"{self.path}: {self.record_id}" if self.record_id else self.path
        return f"{location}: {self.message}"


@dataclass(frozen=True)
class ContentFiles:
    """The records that match their schema, and a fault for each that does not."""

    tests: list[KnowledgeTestRecord]
    subtopics: list[SubtopicRecord]
    sources: list[tuple[Path, SourceRecord]]
    questions: list[tuple[Path, QuestionRecord]]
    svg_by_path: dict[Path, str]
    schema_faults: list[ContentFault]


def read_content_files(directory: Path) -> ContentFiles:
    faults: list[ContentFault] = []
    return ContentFiles(
        tests=_read_file(directory / "knowledge_tests.yaml", KnowledgeTestRecord, faults),
        subtopics=_read_file(directory / "subtopics.yaml", SubtopicRecord, faults),
        sources=_read_directory(directory / "sources", SourceRecord, faults),
        questions=_read_directory(directory / "questions", QuestionRecord, faults),
        svg_by_path={
            path: path.read_text(encoding="utf-8")
            for path in sorted(directory.glob("figures/*.svg"))
        },
        schema_faults=faults,
    )


def _read_directory(
    directory: Path, schema: type[RecordT], faults: list[ContentFault]
) -> list[tuple[Path, RecordT]]:
    return [
        (path, record)
        for path in sorted(directory.glob("*.yaml"))
        for record in _read_file(path, schema, faults)
    ]


def _read_file(path: Path, schema: type[RecordT], faults: list[ContentFault]) -> list[RecordT]:
    """Return the valid records in `path`, and append the others to `faults`."""
    try:
        items = yaml.load(path.read_bytes(), yaml.CSafeLoader)
    except (OSError, yaml.YAMLError) as error:
        faults.append(ContentFault(path, None, str(error)))
        return []
    if not isinstance(items, list) or not all(isinstance(item, dict) for item in items):
        faults.append(ContentFault(path, None, "the document must be a list of mappings"))
        return []

    records = []
    for index, item in enumerate(items):
        try:
            records.append(schema.model_validate(item))
        except ValidationError as error:
            record_id = str(item.get("id", f"index {index}"))
            faults.extend(
                ContentFault(path, record_id, ": ".join([*map(str, issue["loc"]), issue["msg"]]))
                for issue in error.errors()
            )
    return records
