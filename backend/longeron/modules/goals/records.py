"""Stored goals and preferences as plain values."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from pydantic import BaseModel

from longeron.core.areas import Area
from longeron.modules.experience_log.totals import LogCategory
from longeron.modules.goals.enums import DismissReason, GoalKind, GoalStatus

EVERY_WEEKDAY = (1, 2, 3, 4, 5, 6, 7)


class GoalScope(BaseModel, frozen=True):
    """What a recommended goal is about. Each kind sets the fields that it needs."""

    kind: GoalKind
    area: Area | None = None
    subtopic: str | None = None
    is_check: bool = False
    question_ids: tuple[str, ...] = ()
    # The answers that each subtopic or ACS code needs, and the questions of each ACS code.
    required_counts: dict[str, int] = {}
    question_pools: dict[str, tuple[str, ...]] = {}
    exam_date: date | None = None
    test_result_id: UUID | None = None
    checklist_item_id: str | None = None
    log_category: LogCategory | None = None
    log_entry_ids: tuple[UUID, ...] = ()

    @property
    def key(self) -> str:
        """Equal for two goals of which one would repeat the other."""
        variant = "check" if self.is_check else None
        parts = (self.kind, self.subtopic or self.checklist_item_id or self.area, variant)
        return ":".join(filter(None, parts))


@dataclass(frozen=True)
class GoalRecord:
    """A recommendation that the user accepted or dismissed."""

    id: UUID
    scope: GoalScope
    status: GoalStatus
    target_value: int
    due_date: date
    created_at: datetime
    progress_value: float = 0
    # The keys that `KindRules.list_answer_credits` and `list_session_credits` have returned.
    credits: Counter[str] = field(default_factory=Counter)
    # The date and progress from which the pace is measured. None unless accepted.
    starts_on: date | None = None
    start_progress_value: float = 0
    closed_at: datetime | None = None
    dismiss_reason: DismissReason | None = None


@dataclass(frozen=True)
class StudyPreferences:
    # ISO weekdays: Monday is 1.
    study_days: tuple[int, ...] = EVERY_WEEKDAY
    minutes_per_day: int = 20
    muted_kinds: tuple[GoalKind, ...] = ()
    was_prompted: bool = False


def count_weekdays(weekdays: tuple[int, ...], first_date: date, last_date: date) -> int:
    """Count the dates of the inclusive range whose ISO weekday is in `weekdays`."""
    offsets, first_weekday = range((last_date - first_date).days + 1), first_date.weekday()
    return sum((first_weekday + offset) % 7 + 1 in weekdays for offset in offsets)
