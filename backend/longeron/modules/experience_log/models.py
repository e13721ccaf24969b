from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.database import Base
from longeron.modules.experience_log.totals import LogCategory
from longeron.modules.users.models import UserId


class ExperienceEntry(Base):
    __tablename__ = "experience_entries"
    __table_args__ = (
        CheckConstraint("hours BETWEEN 0.1 AND 24", name="hours_range"),
        Index(None, "user_id", "date"),
        Index(None, "user_id", "revision"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[date]
    category: Mapped[LogCategory]
    task: Mapped[str]
    aircraft: Mapped[str | None]
    hours: Mapped[Decimal] = mapped_column(Numeric(4, 2))
    supervisor: Mapped[str | None]
    notes: Mapped[str | None]
    # The time at which the server received the entry.
    created_at: Mapped[datetime]
    # The time at which the user made the latest edit, possibly offline.
    updated_at: Mapped[datetime]
    # The sequence number of the latest change. A user's entries and deletions share one sequence.
    revision: Mapped[int]


class ExperienceEntryDeletion(Base):
    """A tombstone. It syncs the deletion to other devices and blocks reuse of `entry_id`."""

    __tablename__ = "experience_entry_deletions"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int]
