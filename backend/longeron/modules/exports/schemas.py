from enum import StrEnum
from uuid import UUID, uuid4

from pydantic import Field

from longeron.core.schemas import BoundedDate, RequestSchema


class ExportFormat(StrEnum):
    CSV = "csv"
    PDF = "pdf"


class ExportRequest(RequestSchema):
    """Both dates are inclusive and optional. `id` identifies the export for a refund."""

    id: UUID = Field(default_factory=uuid4)
    format: ExportFormat
    start_date: BoundedDate | None = None
    end_date: BoundedDate | None = None
