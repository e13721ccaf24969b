"""A goal that could be recommended, with the sizes on offer and the case for it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import Enum
from typing import NamedTuple

from longeron.modules.goals.cost import Cost
from longeron.modules.goals.enums import EvidenceTopic
from longeron.modules.goals.records import GoalScope

DEFAULT_DURATION_DAYS = 6


class Priority(float, Enum):
    """The rank of a goal that has no expected gain, in the study goals' test points per hour.

    The best subtopic scores about 4 without an exam date, and up to 20 just before a doubtful exam.
    """

    DEADLINE = 200
    HIGH = 25
    MEDIUM = 10
    LOW = 2
    MINIMAL = 0.5


class Evidence(NamedTuple):
    topic: EvidenceTopic
    label: str
    value: str


@dataclass(frozen=True)
class Explanation:
    # The card's overline, and the heading of "Why this?".
    headline: str
    title: str
    reason: str
    # The summary's second sentence when this goal ranks first.
    advice: str
    evidence: Sequence[Evidence]


@dataclass(frozen=True)
class Size:
    target_value: int
    # Has no due date, so that it stays true on an accepted goal.
    text: str
    cost: Cost
    # In test points.
    expected_gain: float = 0


@dataclass(frozen=True)
class Candidate:
    scope: GoalScope
    explanation: Explanation
    # In ascending order.
    sizes: Sequence[Size]
    preferred_target: int = 1
    deadline: date | None = None
    duration_days: int = DEFAULT_DURATION_DAYS
    # None ranks the candidate by its expected gain times `gain_weight`.
    priority: Priority | None = None
    gain_weight: float = 1

    @property
    def is_deadline(self) -> bool:
        return self.priority is Priority.DEADLINE

    def find_size(self, target_value: int) -> Size | None:
        return next((size for size in self.sizes if size.target_value == target_value), None)
