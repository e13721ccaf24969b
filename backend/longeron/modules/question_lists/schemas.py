from datetime import datetime
from uuid import UUID

from pydantic import Field

from longeron.core.schemas import ListSchema, RequestSchema, ResponseSchema
from longeron.modules.question_lists.models import QuestionProblem


class MissedQuestion(ResponseSchema):
    question_id: str
    miss_count: int
    last_missed_at: datetime
    is_due: bool


class MissedQuestionList(ListSchema[MissedQuestion]): ...


class SavedQuestion(ResponseSchema):
    question_id: str
    saved_at: datetime


class SavedQuestionList(ListSchema[SavedQuestion]): ...


class QuestionReportRequest(RequestSchema):
    id: UUID
    reason: QuestionProblem
    comment: str | None = Field(default=None, max_length=1000)
