"""Read access to the question bank."""

from functools import lru_cache
from threading import Lock

from flask import current_app

from longeron.modules.content import repository
from longeron.modules.content.catalog import Catalog
from longeron.modules.content.catalog_builder import build_catalog
from longeron.modules.content.schemas import (
    BankChanges,
    BankOutline,
    BankQuestion,
    BankSubtopic,
    BankTest,
)

_catalog_lock = Lock()
_whole_bank_lock = Lock()


def get_catalog() -> Catalog:
    """Return the cached catalog, rebuilt when the content revision changed. Runs one query."""
    revision = repository.get_revision()
    with _catalog_lock:
        catalog: Catalog | None = current_app.extensions.get("catalog")
        if catalog is None or catalog.revision != revision:
            catalog = current_app.extensions["catalog"] = build_catalog(revision)
        return catalog


def serialize_bank_changes(since_revision: int) -> bytes:
    """Return `BankChanges` as JSON. A `since_revision` of 0 is the whole bank."""
    catalog = get_catalog()
    # A cursor is ahead of the database after a restore from a backup.
    if since_revision == 0 or since_revision > catalog.revision:
        with _whole_bank_lock:
            return _serialize_whole_bank(catalog)
    return _build_changes(catalog, since_revision).model_dump_json(by_alias=True).encode()


@lru_cache(maxsize=1)
def _serialize_whole_bank(catalog: Catalog) -> bytes:
    return _build_changes(catalog, 0).model_dump_json(by_alias=True).encode()


def _build_changes(catalog: Catalog, since_revision: int) -> BankChanges:
    changed_questions = [
        question for question in catalog.questions.values() if question.revision > since_revision
    ]
    return BankChanges(
        questions=[
            BankQuestion.model_validate(question)
            for question in changed_questions
            if question.published
        ],
        removed_ids=[question.id for question in changed_questions if not question.published],
        cursor=str(catalog.revision),
        is_full_sync=since_revision == 0,
        outline=_build_outline(catalog) if since_revision < catalog.revision else None,
    )


def _build_outline(catalog: Catalog) -> BankOutline:
    return BankOutline(
        tests=[BankTest.model_validate(test) for test in catalog.tests.values()],
        subtopics=[
            BankSubtopic.model_validate(subtopic) for subtopic in catalog.subtopics.values()
        ],
    )
