from datetime import date

from pydantic import Field

from longeron.core.areas import Area
from longeron.core.schemas import RequestSchema, ResponseSchema


class QuestionSyncQuery(RequestSchema):
    since: str = Field(
        default="",
        pattern=r"^[0-9]{0,18}$",
        description="The cursor of the previous reply. Empty for the whole bank.",
    )


class BankTest(ResponseSchema):
    area: Area
    question_count: int
    duration_minutes: int
    pass_percent: int


class BankSubtopic(ResponseSchema):
    code: str
    area: Area
    title: str
    short_title: str
    test_weight: float


class BankOutline(ResponseSchema):
    tests: list[BankTest]
    subtopics: list[BankSubtopic]


class BankReference(ResponseSchema):
    title: str
    section: str
    url: str
    last_reviewed_at: date


class BankQuestion(ResponseSchema):
    id: str
    area: Area
    subtopic: str
    acs_code: str
    stem: str
    choices: list[str]
    correct_index: int
    explanation: str
    choice_explanations: list[str | None]
    difficulty: int
    reference_id: str
    reference: BankReference
    figure_url: str | None
    figure_description: str | None


class BankChanges(ResponseSchema):
    questions: list[BankQuestion]
    removed_ids: list[str]
    cursor: str
    is_full_sync: bool = Field(description="True when `questions` replaces the cached bank.")
    outline: BankOutline | None = Field(description="Null when nothing changed after `since`.")
