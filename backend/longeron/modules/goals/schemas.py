"""Response schemas of goals and preferences."""

from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from longeron.core.areas import Area
from longeron.core.schemas import ListSchema, ResponseSchema
from longeron.modules.experience_log.totals import LogCategory
from longeron.modules.goals.enums import (
    CloseReason,
    DismissReason,
    GoalActionType,
    GoalKind,
    GoalPace,
    GoalSource,
    GoalStatus,
    GoalUnit,
)


class GoalReminder(ResponseSchema):
    days: list[int] = Field(description="ISO weekdays: Monday is 1.")
    time: str = Field(description="Local HH:MM.")


class GoalAction(ResponseSchema):
    """What the goal's button does."""

    type: GoalActionType
    label: str
    area: Area | None
    checklist_item_id: str | None
    log_category: LogCategory | None


class Goal(ResponseSchema):
    id: UUID
    source: GoalSource
    kind: GoalKind | None
    area: Area | None
    subtopic: str | None
    text: str
    status: GoalStatus
    pace: GoalPace | None = Field(description="Null once closed. An own goal is overdue or null.")
    starts_on: date | None = Field(description="After today while it waits for the weekly quota.")
    due_date: date | None
    unit: GoalUnit
    target_value: int
    progress_value: float
    action: GoalAction | None = Field(description="Set for an open, recommended goal.")
    reminder: GoalReminder | None
    created_at: datetime
    closed_at: datetime | None
    dismiss_reason: DismissReason | None
    close_reason: CloseReason | None
    close_message: str | None = Field(description="`closeReason` in the user's words.")


class GoalList(ListSchema[Goal]):
    """The counts cover all of the user's goals, whatever the filter."""

    today: date
    open_count: int
    done_count: int
    dismissed_count: int


class NextGoal(ResponseSchema):
    goal: Goal | None


class AdvancedGoal(ResponseSchema):
    goal: Goal
    progress_before: float = Field(description="The progress without this session.")


class SessionGoals(ResponseSchema):
    """The goals that a session advanced, completed ones first."""

    items: list[AdvancedGoal]
    next_goal: Goal | None


class GoalSizeOption(ResponseSchema):
    """Any due date of the inclusive range fits the user's time and quota."""

    target_value: int
    label: str
    text: str = Field(description="The goal's text at this size, without a due date.")
    session_count: int
    minutes: int = Field(description="0 when there is no estimate.")
    expected_gain: float | None = Field(description="In test points.")
    earliest_due_date: date
    latest_due_date: date


class ReplanOptions(ResponseSchema):
    """Costs cover the remaining work. When nothing fits, `sizes` is empty and the rest null."""

    sizes: list[GoalSizeOption]
    suggested_target_value: int | None
    suggested_due_date: date | None


class GoalKindOption(ResponseSchema):
    kind: GoalKind
    label: str


class GoalPreferences(ResponseSchema):
    study_days: list[int] = Field(description="ISO weekdays: Monday is 1.")
    minutes_per_day: int
    muted_kinds: list[GoalKind]
    was_prompted: bool = Field(description="Whether the user has answered or skipped the form.")
    kinds: list[GoalKindOption]
