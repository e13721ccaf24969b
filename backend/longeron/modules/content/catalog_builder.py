"""Builds the catalog from the content tables."""

from base64 import b64encode
from collections.abc import Sequence

from longeron.core.areas import Area
from longeron.modules.content import repository
from longeron.modules.content.catalog import (
    Catalog,
    CatalogQuestion,
    CatalogReference,
    CatalogSubtopic,
    CatalogTest,
)
from longeron.modules.content.models import AcsElement, Figure, KnowledgeTest, Question, Subtopic


def build_catalog(revision: int) -> Catalog:
    subtopic_rows = {row.code: row for row in repository.list_rows(Subtopic)}
    return Catalog(
        revision=revision,
        tests={
            row.area: CatalogTest(
                row.area, row.question_count, row.duration_minutes, row.pass_percent
            )
            for row in repository.list_rows(KnowledgeTest)
        },
        subtopics={
            subtopic.code: subtopic
            for area in Area
            for subtopic in _build_area_subtopics(
                [row for row in subtopic_rows.values() if row.area is area]
            )
        },
        subtopic_by_acs_code={row.code: row.subtopic for row in repository.list_rows(AcsElement)},
        questions={
            row.id: _build_question(row, subtopic_rows[row.subtopic])
            for row in repository.list_questions_with_relations()
        },
    )


def _build_area_subtopics(rows: Sequence[Subtopic]) -> list[CatalogSubtopic]:
    midpoints = {row.code: (row.min_test_percent + row.max_test_percent) / 2 for row in rows}
    return [
        CatalogSubtopic(
            code=row.code,
            area=row.area,
            title=row.title,
            short_title=row.short_title,
            question_label=row.question_label,
            test_weight=midpoints[row.code] / sum(midpoints.values()),
        )
        for row in rows
    ]


def _build_question(row: Question, subtopic: Subtopic) -> CatalogQuestion:
    source, figure = row.source, row.figure
    return CatalogQuestion(
        id=row.id,
        area=subtopic.area,
        subtopic=row.subtopic,
        acs_code=row.acs_code,
        stem=row.stem,
        choices=tuple(row.choices),
        correct_index=row.correct_index,
        explanation=row.explanation,
        choice_explanations=tuple(row.choice_explanations),
        difficulty=row.difficulty,
        reference_id=source.id,
        reference=CatalogReference(
            source.title, source.section, source.url, source.last_reviewed_at
        ),
        figure_url=_encode_data_url(figure) if figure else None,
        figure_description=row.figure_description,
        published=row.published,
        revision=max(part.revision for part in (row, subtopic, source, figure) if part),
    )


def _encode_data_url(figure: Figure) -> str:
    """A data URL is cached with its question, so the figure is available offline."""
    return f"data:image/svg+xml;base64,{b64encode(figure.svg.encode()).decode()}"
