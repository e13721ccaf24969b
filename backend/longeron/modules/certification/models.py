from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Text
from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.areas import Area
from longeron.core.database import Base
from longeron.modules.certification.records import EligibilityBasis, StepKey, StepStatus
from longeron.modules.users.models import UserId


class ProfileRow(Base):
    __tablename__ = "certification_profiles"
    __table_args__ = (CheckConstraint("held_rating IN ('A', 'P')", name="known_rating"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    eligibility_basis: Mapped[EligibilityBasis | None]
    has_jsamtcc_certificate: Mapped[bool]
    held_rating: Mapped[Area | None]
    prior_experience_months: Mapped[int]


class ChecklistItemRow(Base):
    """A custom item, or a built-in step that the user changed. A profile change deletes none."""

    __tablename__ = "checklist_items"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[StepKey]
    label: Mapped[str | None]
    status: Mapped[StepStatus]
    done_at: Mapped[date | None]
    planned_on: Mapped[date | None]
    created_at: Mapped[datetime]


class WrittenResultRow(Base):
    __tablename__ = "test_results"
    __table_args__ = (CheckConstraint("score BETWEEN 0 AND 100", name="score_range"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    area: Mapped[Area]
    taken_on: Mapped[date]
    is_passed: Mapped[bool]
    score: Mapped[int | None]
    missed_acs_codes: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The exam date that this result removed. Deleting the result restores it.
    cleared_exam_date: Mapped[date | None]
    created_at: Mapped[datetime]
