"""The interface of a goal kind, with defaults for study goals and for other tasks."""

from abc import ABC, abstractmethod
from collections import Counter
from collections.abc import Collection, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import ClassVar, Protocol
from uuid import UUID

from longeron.core.areas import Area
from longeron.modules.certification.status import CertificationStatus
from longeron.modules.experience_log.totals import LogCategory
from longeron.modules.goals.candidate import Candidate, Size
from longeron.modules.goals.cost import Cost
from longeron.modules.goals.enums import CloseReason, GoalActionType, GoalKind, GoalUnit
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.learner.answers import GradedAnswer
from longeron.modules.learner.forecast import Forecast
from longeron.modules.learner.state import LearnerState
from longeron.modules.sessions.models import SessionKind
from longeron.modules.sessions.selection.focus import QuestionFocus

TASK_MINUTES = 10


@dataclass(frozen=True)
class SessionOutcome:
    kind: SessionKind
    area: Area | None
    score_percent: int
    answered_share: float


class UserFacts(Protocol):
    """The user's current records, from which progress is measured. Each is loaded on first use."""

    today: date
    is_premium: bool
    target_areas: Collection[Area]
    passed_areas: Collection[Area]

    @property
    def exam_dates(self) -> Mapping[Area, date]: ...

    @property
    def certification(self) -> CertificationStatus: ...

    def compute_forecast(self, area: Area) -> Forecast: ...

    def sum_logged_hours(self, since: datetime, category: LogCategory | None) -> Decimal: ...

    def get_supervisor_presence(self, entry_ids: Collection[UUID]) -> Mapping[UUID, bool]: ...


class KindRules(ABC):
    kind: ClassVar[GoalKind]
    # Names the kind in the preferences.
    label: ClassVar[str]
    unit: ClassVar[GoalUnit] = GoalUnit.TASK
    action_type: ClassVar[GoalActionType]
    action_label: ClassVar[str]
    is_study: ClassVar[bool] = False
    max_recommendation_count: ClassVar[int] = 1
    # Kinds that serve the same purpose, and are therefore never planned with this one.
    conflicting_kinds: ClassVar[tuple[GoalKind, ...]] = ()

    @abstractmethod
    def generate_candidates(self, snapshot: LearnerSnapshot) -> Iterator[Candidate]:
        """Yield a candidate wherever the kind's trigger holds. Feasibility is checked later."""

    def estimate_cost(
        self, snapshot: LearnerSnapshot, scope: GoalScope, target_value: int, credits: Counter[str]
    ) -> Cost:
        """Return the cost of the work that remains after `credits`."""
        return Cost(TASK_MINUTES)

    def count_eligible_questions(self, snapshot: LearnerSnapshot, scope: GoalScope) -> int:
        return 0

    def get_deadline(self, snapshot: LearnerSnapshot, scope: GoalScope) -> date | None:
        """Return the last date on which the goal is of use."""
        return None

    def list_answer_credits(self, scope: GoalScope, answers: Sequence[GradedAnswer]) -> list[str]:
        """Return one key for each answer that advances the goal."""
        return []

    def list_session_credits(self, scope: GoalScope, outcome: SessionOutcome) -> list[str]:
        """Return one key if the completed session advances the goal."""
        return []

    def measure_progress(self, goal: GoalRecord, facts: UserFacts) -> float:
        return goal.credits.total()

    def find_close_reason(self, goal: GoalRecord, facts: UserFacts) -> CloseReason | None:
        """Return why the goal no longer applies, or None while it does."""
        return None

    def build_focus(self, goal: GoalRecord, state: LearnerState, now: datetime) -> QuestionFocus:
        """Return the questions of the goal's next drill. The default is a weak-area session."""
        return QuestionFocus()

    def build_size(
        self,
        snapshot: LearnerSnapshot,
        scope: GoalScope,
        text: str,
        target_value: int = 1,
        expected_gain: float = 0,
    ) -> Size:
        cost = self.estimate_cost(snapshot, scope, target_value, Counter())
        return Size(target_value, text, cost, expected_gain)


class StudyKindRules(KindRules):
    """A goal that is met by answering questions, for `scope.area` or for every area under study."""

    action_type = GoalActionType.START_DRILL
    is_study = True

    def count_eligible_questions(self, snapshot: LearnerSnapshot, scope: GoalScope) -> int:
        state = snapshot.state
        if scope.question_ids:
            published_ids = state.bank.questions.keys() & scope.question_ids
            return sum(state.is_eligible(key, snapshot.now) for key in published_ids)
        return sum(
            standing.eligible_count
            for area, standings in snapshot.standings.items()
            if scope.area in (None, area)
            for standing in standings
            if scope.subtopic in (None, standing.subtopic)
        )

    def get_deadline(self, snapshot: LearnerSnapshot, scope: GoalScope) -> date | None:
        exam_date = snapshot.get_upcoming_exam_date(scope.area or snapshot.next_area)
        return exam_date - timedelta(days=1) if exam_date else None

    def find_close_reason(self, goal: GoalRecord, facts: UserFacts) -> CloseReason | None:
        return find_area_close_reason(goal.scope.area, facts)


def find_area_close_reason(area: Area | None, facts: UserFacts) -> CloseReason | None:
    """`area` None stands for every target area."""
    areas = {area} if area else set(facts.target_areas)
    if areas.issubset(facts.passed_areas):
        return CloseReason.AREA_PASSED
    return None if areas.issubset(facts.target_areas) else CloseReason.AREA_NOT_TARGETED
