from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from longeron.core.areas import Area
from longeron.core.schemas import BoundedDate, RequestSchema
from longeron.modules.certification.records import EligibilityBasis, StepStatus

ItemLabel = Annotated[str, Field(min_length=1, max_length=100)]
AcsCodeText = Annotated[str, Field(max_length=2000, examples=["AM.I.A.K1, am.i.c.k2"])]
Rating = Literal[Area.AIRFRAME, Area.POWERPLANT]


class CertificationProfileChanges(RequestSchema):
    """An absent field keeps its value. Null resets it."""

    eligibility_basis: EligibilityBasis | None = None
    has_jsamtcc_certificate: bool | None = None
    held_rating: Rating | None = None
    prior_experience_months: int | None = Field(default=None, ge=0, le=600)


class ChecklistItemRequest(RequestSchema):
    """Repeating an `id` replaces that item. `doneAt` of a done item defaults to today."""

    id: UUID = Field(default_factory=uuid4)
    label: ItemLabel
    status: StepStatus = StepStatus.TODO
    done_at: BoundedDate | None = None
    planned_on: BoundedDate | None = None


class ChecklistItemChanges(RequestSchema):
    """An absent field keeps its value. A null `plannedOn` removes the date."""

    label: ItemLabel | None = None
    status: StepStatus | None = None
    done_at: BoundedDate | None = None
    planned_on: BoundedDate | None = None


class WrittenResultFields(RequestSchema):
    """After a fail, `nextExamDate` replaces the exam date. If absent, a future date is kept."""

    area: Area
    taken_on: BoundedDate
    is_passed: bool
    score: int | None = Field(default=None, ge=0, le=100)
    missed_acs_codes: AcsCodeText = ""
    next_exam_date: BoundedDate | None = None


class WrittenResultRequest(WrittenResultFields):
    """Repeating an `id` replaces that result."""

    id: UUID = Field(default_factory=uuid4)


class AcsCodeCheckRequest(RequestSchema):
    area: Area
    text: AcsCodeText
