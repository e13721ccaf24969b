"""Caches the search indexes and rebuilds them when the source table changes.

The notes and the imported official text have an index each. An import therefore does not change
how notes rank, and an edit to a note does not rebuild the larger index.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from threading import Lock

from flask import current_app

from longeron.core.background import run_in_background
from longeron.core.database import commit_transaction
from longeron.modules.content.catalog import Catalog
from longeron.modules.retrieval import repository
from longeron.modules.retrieval.index import Passage, PassageIndex
from longeron.modules.retrieval.samples import read_sample_questions


@dataclass
class _IndexCache:
    note_lock: Lock = field(default_factory=Lock)
    catalog: Catalog | None = None
    notes: Sequence[Passage] = ()
    note_index: PassageIndex | None = None
    imported_lock: Lock = field(default_factory=Lock)
    imported_version: tuple[int, int | None] = (0, None)
    imported_index: PassageIndex | None = None


def get_indexes(catalog: Catalog) -> list[PassageIndex]:
    """Return the indexes in order of preference. Runs no query while `catalog` is unchanged.

    The imported index is rebuilt in the background, and its previous version is returned meanwhile.
    """
    cache = _get_cache()
    with cache.note_lock:
        if cache.catalog is not catalog:
            _refresh_note_index(cache, catalog)
            # A rebuild in progress may have read the table before this change.
            is_rebuilding = cache.imported_lock.locked()
            if is_rebuilding or repository.get_imported_version() != cache.imported_version:
                run_in_background(refresh_imported_index)
            cache.catalog = catalog
        return [index for index in (cache.note_index, cache.imported_index) if index]


def refresh_imported_index() -> None:
    """Block until the imported index matches the source table."""
    cache = _get_cache()
    with cache.imported_lock:
        version = repository.get_imported_version()
        if version == cache.imported_version:
            return
        passages = _read_passages({}, is_imported=True)
        # Releases the database connection for the seconds that indexing takes.
        commit_transaction()
        cache.imported_index = PassageIndex(passages) if passages else None
        cache.imported_version = version


def _get_cache() -> _IndexCache:
    cache: _IndexCache = current_app.extensions.setdefault("passage_indexes", _IndexCache())
    return cache


def _refresh_note_index(cache: _IndexCache, catalog: Catalog) -> None:
    bank_questions = defaultdict(list)
    for question in catalog.questions.values():
        if question.published:
            text = f"{question.stem} {question.explanation}"
            correct_choice = question.choices[question.correct_index]
            bank_questions[question.reference_id].append((text, correct_choice))
    notes = _read_passages(bank_questions, is_imported=False)
    if notes != cache.notes:
        cache.note_index = PassageIndex(notes) if notes else None
        cache.notes = notes


def _read_passages(
    bank_questions: Mapping[str, Sequence[tuple[str, str]]], *, is_imported: bool
) -> list[Passage]:
    return [
        Passage(
            id=source.id,
            title=source.title,
            section=source.section,
            url=source.url,
            last_reviewed_at=source.last_reviewed_at,
            text=source.text,
            bank_questions=bank_questions.get(source.id, ()),
            sample_questions=read_sample_questions().get(source.id, {}),
        )
        for source in repository.list_references(is_imported=is_imported)
        if source.text.strip()
    ]
