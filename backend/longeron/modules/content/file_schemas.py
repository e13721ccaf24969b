"""The format of the YAML files in the content directory."""

from datetime import date
from typing import Annotated, Self

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    model_validator,
)

from longeron.core.areas import Area
from longeron.modules.content.models import SourceKind

Slug = Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]+$")]


class FileRecord(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, str_min_length=1)


class KnowledgeTestRecord(FileRecord):
    area: Area
    question_count: int = Field(gt=0)
    duration_minutes: int = Field(gt=0)
    pass_percent: int = Field(ge=1, le=100)


class SubtopicRecord(FileRecord):
    code: str
    area: Area
    title: str
    short_title: str
    question_label: str
    min_test_percent: int = Field(ge=1)
    max_test_percent: int = Field(le=100)
    acs_elements: list[str]

    @property
    def acs_codes(self) -> list[str]:
        return [f"{self.code}.{element}" for element in self.acs_elements]


class SourceRecord(FileRecord):
    id: Slug
    kind: SourceKind = SourceKind.REFERENCE
    title: str
    section: str
    url: str = Field(pattern=r"^https://\S+$")
    last_reviewed_at: date
    published_at: AwareDatetime | None = None
    text: str

    @model_validator(mode="after")
    def validate_publication_date(self) -> Self:
        if self.kind is SourceKind.NEWS and self.published_at is None:
            raise ValueError("published_at is required when kind is news")
        return self


class QuestionRecord(FileRecord):
    id: Slug = Field(max_length=64)
    acs_code: str
    stem: str
    choices: list[str] = Field(min_length=3, max_length=3)
    correct_index: int = Field(ge=0, le=2)
    explanation: str
    choice_explanations: list[str | None] = Field(min_length=3, max_length=3)
    source_id: str
    difficulty: int = Field(ge=1, le=3)
    figure_name: str | None = Field(default=None, validation_alias="figure")
    figure_description: str | None = None

    @property
    def subtopic(self) -> str:
        return self.acs_code.rpartition(".")[0]

    @model_validator(mode="after")
    def validate_choices(self) -> Self:
        if len(set(self.choices)) != len(self.choices):
            raise ValueError("choices must be distinct")
        null_indexes = [index for index, text in enumerate(self.choice_explanations) if not text]
        if null_indexes != [self.correct_index]:
            raise ValueError(
                f"choice_explanations must be null at correct_index {self.correct_index} only,"
                f" got null at {null_indexes}"
            )
        return self

    @model_validator(mode="after")
    def validate_figure(self) -> Self:
        if (self.figure_name is None) != (self.figure_description is None):
            raise ValueError("figure and figure_description must be set together")
        return self
