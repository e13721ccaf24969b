"""Caches the search indexes and rebuilds them when the source table changes.

The notes and the imported official text have an index each. An import therefore does not change
how notes rank, and an edit to a note does not rebuild the larger index.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from threading import Lock

from flask import current_app

from longeron.modules.content.catalog import Catalog
from longeron.modules.content.models import Source
from longeron.modules.retrieval import repository
from longeron.modules.retrieval.index import Passage, PassageIndex


@dataclass
class _IndexCache:
    lock: Lock = field(default_factory=Lock)
    catalog: Catalog | None = None
    note_index: PassageIndex | None = None
    imported_version: tuple[int, int | None] | None = None
    imported_index: PassageIndex | None = None


def get_indexes(catalog: Catalog) -> list[PassageIndex]:
    """Return the indexes in order of preference. Runs no query while `catalog` is unchanged."""
    cache: _IndexCache = current_app.extensions.setdefault("passage_indexes", _IndexCache())
    with cache.lock:
        if cache.catalog is not catalog:
            _refresh_cache(cache, catalog)
        return [index for index in (cache.note_index, cache.imported_index) if index]


def _refresh_cache(cache: _IndexCache, catalog: Catalog) -> None:
    bank_questions = defaultdict(list)
    for question in catalog.questions.values():
        if question.published:
            text = f"{question.stem} {question.explanation}"
            correct_choice = question.choices[question.correct_index]
            bank_questions[question.reference_id].append((text, correct_choice))
    cache.note_index = _build_index(repository.list_references(is_imported=False), bank_questions)

    imported_version = repository.get_imported_version()
    if imported_version != cache.imported_version:
        cache.imported_index = _build_index(repository.list_references(is_imported=True), {})
        cache.imported_version = imported_version
    cache.catalog = catalog


def _build_index(
    sources: Sequence[Source], bank_questions: Mapping[str, Sequence[tuple[str, str]]]
) -> PassageIndex | None:
    passages = [
        Passage(
            id=source.id,
            title=source.title,
            section=source.section,
            url=source.url,
            last_reviewed_at=source.last_reviewed_at,
            text=source.text,
            bank_questions=bank_questions.get(source.id, ()),
        )
        for source in sources
        if source.text.strip()
    ]
    return PassageIndex(passages) if passages else None
