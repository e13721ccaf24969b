"""An immutable in-memory copy of the question bank, for selection, grading and sync."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date

from longeron.core.areas import Area


@dataclass(frozen=True)
class CatalogTest:
    area: Area
    question_count: int
    duration_minutes: int
    pass_percent: int


@dataclass(frozen=True)
class CatalogSubtopic:
    code: str
    area: Area
    title: str
    short_title: str
    question_label: str
    # Expected fraction of the area's test. The weights of an area sum to 1.
    test_weight: float


@dataclass(frozen=True)
class CatalogReference:
    title: str
    section: str
    url: str
    last_reviewed_at: date


@dataclass(frozen=True)
class CatalogQuestion:
    id: str
    area: Area
    subtopic: str
    acs_code: str
    stem: str
    choices: tuple[str, ...]
    correct_index: int
    explanation: str
    choice_explanations: tuple[str | None, ...]
    difficulty: int
    reference_id: str
    reference: CatalogReference
    figure_url: str | None
    figure_description: str | None
    published: bool
    # The latest revision among the question, its subtopic, its source and its figure.
    revision: int


@dataclass(frozen=True, eq=False)
class Catalog:
    """Hashed by identity, so `functools.lru_cache` can cache values derived from a catalog."""

    revision: int
    tests: Mapping[Area, CatalogTest]
    # In ACS order.
    subtopics: Mapping[str, CatalogSubtopic]
    subtopic_by_acs_code: Mapping[str, str]
    # Includes unpublished questions, which open sessions and past answers may refer to.
    questions: Mapping[str, CatalogQuestion]
