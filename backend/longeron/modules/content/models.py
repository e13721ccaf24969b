"""Content tables. The editor changes them in the database console, so constraints guard them."""

from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, FetchedValue, ForeignKey, Text, true
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longeron.core.areas import Area
from longeron.core.database import Base

# Starts the id of each source row that `flask sources import` writes.
IMPORTED_ID_PREFIX = "import-"


class ContentRevision(Base):
    """One row. A trigger increments it for each statement that changes a content table."""

    __tablename__ = "content_revision"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[int] = mapped_column(BigInteger)


class ContentRow(Base):
    __abstract__ = True

    # The content revision of the row's last change. A trigger sets it.
    revision: Mapped[int] = mapped_column(
        BigInteger, server_default="0", server_onupdate=FetchedValue(), sort_order=1
    )
    # Checksum of the values that `flask content load` wrote; NULL when the row is from elsewhere.
    loaded_checksum: Mapped[str | None] = mapped_column(sort_order=1)


class KnowledgeTest(ContentRow):
    __tablename__ = "knowledge_tests"
    __table_args__ = (
        CheckConstraint("area IN ('G', 'A', 'P')", name="known_area"),
        CheckConstraint("question_count > 0 AND duration_minutes > 0", name="positive_size"),
        CheckConstraint("pass_percent BETWEEN 1 AND 100", name="pass_percent_range"),
    )

    area: Mapped[Area] = mapped_column(primary_key=True)
    question_count: Mapped[int]
    duration_minutes: Mapped[int]
    pass_percent: Mapped[int]


class Subtopic(ContentRow):
    __tablename__ = "subtopics"
    __table_args__ = (
        CheckConstraint(
            "min_test_percent BETWEEN 1 AND max_test_percent", name="test_percent_range"
        ),
    )

    code: Mapped[str] = mapped_column(primary_key=True)
    area: Mapped[Area] = mapped_column(ForeignKey("knowledge_tests.area"))
    title: Mapped[str]
    short_title: Mapped[str]
    # Completes the phrase "Answer 20 ... questions".
    question_label: Mapped[str]
    min_test_percent: Mapped[int]
    max_test_percent: Mapped[int]


class AcsElement(ContentRow):
    __tablename__ = "acs_elements"
    __table_args__ = (
        CheckConstraint("starts_with(code, subtopic || '.')", name="code_in_subtopic"),
    )

    code: Mapped[str] = mapped_column(primary_key=True)
    subtopic: Mapped[str] = mapped_column(ForeignKey("subtopics.code"))


class SourceKind(StrEnum):
    REFERENCE = "reference"
    NEWS = "news"


class Source(ContentRow):
    __tablename__ = "sources"
    __table_args__ = (
        CheckConstraint("kind IN ('reference', 'news')", name="known_kind"),
        CheckConstraint("btrim(title) <> '' AND btrim(text) <> ''", name="text_not_blank"),
        CheckConstraint("url ~ '^https?://'", name="http_url"),
        CheckConstraint("kind <> 'news' OR published_at IS NOT NULL", name="news_has_date"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[SourceKind] = mapped_column(server_default=SourceKind.REFERENCE.value)
    title: Mapped[str]
    section: Mapped[str]
    url: Mapped[str]
    text: Mapped[str]
    last_reviewed_at: Mapped[date]
    published_at: Mapped[datetime | None]


class Figure(ContentRow):
    __tablename__ = "figures"
    __table_args__ = (
        CheckConstraint("svg LIKE '%<svg%' AND length(svg) <= 20000", name="small_svg"),
    )

    name: Mapped[str] = mapped_column(primary_key=True)
    svg: Mapped[str]


class Question(ContentRow):
    __tablename__ = "questions"
    __table_args__ = (
        CheckConstraint("id ~ '^[a-z0-9-]{1,64}$'", name="id_format"),
        CheckConstraint("btrim(stem) <> '' AND btrim(explanation) <> ''", name="text_not_blank"),
        CheckConstraint("starts_with(acs_code, subtopic || '.')", name="acs_code_in_subtopic"),
        CheckConstraint(
            "cardinality(choices) = 3 AND ('' <> ALL (choices) AND choices[1] <> choices[2]"
            " AND choices[1] <> choices[3] AND choices[2] <> choices[3]) IS TRUE",
            name="three_distinct_choices",
        ),
        CheckConstraint("correct_index BETWEEN 0 AND 2", name="correct_index_range"),
        CheckConstraint(
            "cardinality(choice_explanations) = 3"
            " AND array_positions(choice_explanations, NULL) = ARRAY[correct_index + 1]",
            name="wrong_choices_explained",
        ),
        CheckConstraint("difficulty BETWEEN 1 AND 3", name="difficulty_range"),
        CheckConstraint(
            "(figure_name IS NULL) = (figure_description IS NULL)", name="figure_described"
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    subtopic: Mapped[str] = mapped_column(ForeignKey("subtopics.code"))
    acs_code: Mapped[str] = mapped_column(ForeignKey("acs_elements.code"))
    stem: Mapped[str]
    choices: Mapped[list[str]] = mapped_column(ARRAY(Text))
    correct_index: Mapped[int]
    explanation: Mapped[str]
    choice_explanations: Mapped[list[str | None]] = mapped_column(ARRAY(Text))
    source_id: Mapped[str] = mapped_column(ForeignKey("sources.id"), index=True)
    difficulty: Mapped[int]
    figure_name: Mapped[str | None] = mapped_column(ForeignKey("figures.name"))
    figure_description: Mapped[str | None]
    published: Mapped[bool] = mapped_column(server_default=true())

    source: Mapped[Source] = relationship()
    figure: Mapped[Figure | None] = relationship()
