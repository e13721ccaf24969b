from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Index, Integer, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.database import Base, create_enum_type
from longeron.modules.goals.enums import CloseReason, DismissReason, GoalKind, GoalStatus
from longeron.modules.users.models import UserId


class GoalRow(Base):
    """A user's own goal, or an accepted or dismissed recommendation, whose id it takes."""

    __tablename__ = "goals"
    __table_args__ = (Index(None, "user_id", "status"), Index(None, "user_id", "closed_at"))

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    text: Mapped[str]
    status: Mapped[GoalStatus]
    due_date: Mapped[date | None]
    reminder: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]
    target_value: Mapped[int] = mapped_column(default=1)
    progress_value: Mapped[float] = mapped_column(default=0)

    # `kind` is None for a user's own goal, which uses none of the columns below.
    kind: Mapped[GoalKind | None]
    # A serialized `GoalScope`.
    scope: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    # The text of each size that re-planning may choose, keyed by its target value.
    texts_by_target: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    credits_by_session: Mapped[dict[str, list[str]]] = mapped_column(JSONB, default=dict)
    starts_on: Mapped[date | None]
    start_progress_value: Mapped[float] = mapped_column(default=0)
    dismiss_reason: Mapped[DismissReason | None]
    close_reason: Mapped[CloseReason | None]

    @property
    def is_accepted(self) -> bool:
        return self.starts_on is not None


class RecommendationSetRow(Base):
    """A user's latest recommendations."""

    __tablename__ = "recommendation_sets"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    generated_at: Mapped[datetime]
    summary: Mapped[str]
    is_model_worded: Mapped[bool]
    # Serialized `StoredRecommendation` values, best first.
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # Recent ids of earlier sets, so that accepting one is refused as stale and not as unknown.
    superseded_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid, dimensions=1))


class GoalPreferencesRow(Base):
    __tablename__ = "goal_preferences"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    study_days: Mapped[tuple[int, ...]] = mapped_column(ARRAY(Integer, as_tuple=True))
    minutes_per_day: Mapped[int]
    muted_kinds: Mapped[tuple[GoalKind, ...]] = mapped_column(
        ARRAY(create_enum_type(GoalKind), as_tuple=True)
    )
    was_prompted: Mapped[bool]
