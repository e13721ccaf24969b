from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from longeron.core.schemas import BoundedDate, ListSchema, RequestSchema, ResponseSchema
from longeron.modules.experience_log.totals import LogCategory

MAX_HOURS_PER_DAY = 24

EditTime = Annotated[AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC))]


class LogEntryContent(RequestSchema):
    """`hours` is rounded to two decimals. `updatedAt` is the time of the edit, by default now."""

    date: BoundedDate
    category: LogCategory
    task: str = Field(min_length=1, max_length=200)
    aircraft: str | None = Field(default=None, max_length=100)
    hours: float = Field(ge=0.1, le=MAX_HOURS_PER_DAY)
    supervisor: str | None = Field(default=None, max_length=100)
    notes: str | None = Field(default=None, max_length=1000)
    updated_at: EditTime | None = None

    @field_validator("task", "aircraft", "supervisor", mode="before")
    @classmethod
    def collapse_whitespace(cls, value: object) -> object:
        return " ".join(value.split()) if isinstance(value, str) else value


class NewLogEntry(LogEntryContent):
    id: UUID


class LogEntry(ResponseSchema):
    id: UUID
    date: date
    category: LogCategory
    task: str
    aircraft: str | None
    hours: float
    supervisor: str | None
    notes: str | None
    created_at: datetime
    updated_at: datetime


class LogPage(ListSchema[LogEntry]):
    """`nextCursor` is null on the last page, whose `syncCursor` later returns the new changes."""

    removed_ids: list[UUID]
    sync_cursor: str
