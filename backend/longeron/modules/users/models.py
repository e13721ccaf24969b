from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.areas import Area
from longeron.core.database import Base, create_enum_type

# The `user_id` column of every user-owned table. Deleting the user deletes the row.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("weekly_goal BETWEEN 1 AND 7", name="weekly_goal_range"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    full_name: Mapped[str | None]
    created_at: Mapped[datetime]
    last_active_at: Mapped[datetime]
    timezone: Mapped[str]
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_expires_at: Mapped[datetime | None]
    trial_used: Mapped[bool] = mapped_column(default=False)
    weekly_goal: Mapped[int]
    target_areas: Mapped[list[Area]] = mapped_column(ARRAY(create_enum_type(Area)))
    passed_areas: Mapped[list[Area]] = mapped_column(ARRAY(create_enum_type(Area)), default=list)
    # The last local date before a pass in `passed_areas` can expire.
    passed_areas_valid_until: Mapped[date | None]

    def get_effective_plan(self, now: datetime) -> Plan:
        """Return `plan`, or the free plan once `plan_expires_at` has passed."""
        has_lapsed = self.plan_expires_at is not None and self.plan_expires_at <= now
        return Plan.FREE if has_lapsed else self.plan

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.timezone)).date()


class ExamDate(Base):
    __tablename__ = "exam_dates"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    area: Mapped[Area] = mapped_column(primary_key=True)
    date: Mapped[date]
