"""Request schemas of the goals module."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from longeron.core.schemas import CursorQuery, RequestSchema
from longeron.modules.goals.enums import DismissReason, GoalKind, GoalStatus

GoalText = Annotated[str, Field(min_length=1, max_length=200)]
TargetValue = Annotated[int, Field(ge=1, le=1000)]
Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="ISO weekdays: Monday is 1."),
    AfterValidator(lambda weekdays: sorted(set(weekdays))),
]


class GoalReminderRequest(RequestSchema):
    days: Weekdays
    time: str = Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", description="Local HH:MM.")


class NewGoal(RequestSchema):
    id: UUID | None = Field(default=None, description="A retry with the same id adds no goal.")
    text: GoalText
    due_date: date | None = None
    reminder: GoalReminderRequest | None = None


class GoalChanges(RequestSchema):
    """An absent field keeps its value. A null `dueDate` or `reminder` removes it.

    A recommended goal takes only `reminder`, and `status` to drop it or to undo that.
    """

    text: GoalText | None = None
    due_date: date | None = None
    status: GoalStatus | None = None
    reminder: GoalReminderRequest | None = None


class GoalListQuery(CursorQuery):
    status: Literal["", "open", "done", "dismissed", "closed"] = Field(
        default="", description="`closed` is done or dismissed. Empty is every goal."
    )


class ReplanRequest(RequestSchema):
    """An absent field takes the suggested value."""

    target_value: TargetValue | None = None
    due_date: date | None = None


class AcceptanceRequest(ReplanRequest):
    reminder: GoalReminderRequest | None = None


class DismissalRequest(RequestSchema):
    reason: DismissReason | None = Field(default=None, description="The default is `deferred`.")


class RecommendationRequest(RequestSchema):
    note: str | None = Field(
        default=None, max_length=300, description="Ignored unless `isNoteAvailable`."
    )


class GoalPreferencesChanges(RequestSchema):
    """An absent or null field keeps its value. Any request sets `wasPrompted`."""

    study_days: Weekdays | None = None
    minutes_per_day: int | None = Field(default=None, ge=10, le=480)
    muted_kinds: list[GoalKind] | None = Field(default=None, max_length=len(GoalKind))
