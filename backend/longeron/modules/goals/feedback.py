"""How past accepts, completions and dismissals change later advice."""

from collections.abc import Sequence

from longeron.modules.goals.candidate import Candidate, Size
from longeron.modules.goals.enums import DismissReason, GoalKind, GoalStatus
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot

HIDDEN_DAY_COUNT = 7
FEEDBACK_DAY_COUNT = 28
AFFINITY_DAY_COUNT = 90
DEFERRALS_TO_PAUSE_KIND = 3
COMPLETION_FACTOR = 1.1
ACCEPTANCE_FACTOR = 1.05
DISMISSAL_FACTOR = 0.7
MIN_AFFINITY = 0.25
MAX_AFFINITY = 1.25
# The other two reasons ask for the same goal in another form.
_REJECTIONS = (DismissReason.DEFERRED, DismissReason.NOT_RELEVANT)


def list_dismissals(
    snapshot: LearnerSnapshot, reason: DismissReason, day_count: int = FEEDBACK_DAY_COUNT
) -> list[GoalRecord]:
    goals = snapshot.list_goals_closed_within(day_count)
    return [goal for goal in goals if goal.dismiss_reason is reason]


def was_completed_within(snapshot: LearnerSnapshot, kind: GoalKind, day_count: int) -> bool:
    goals = snapshot.list_goals_closed_within(day_count)
    return any(goal.scope.kind is kind and goal.status is GoalStatus.DONE for goal in goals)


def is_hidden(snapshot: LearnerSnapshot, scope: GoalScope) -> bool:
    """Return whether the goal is open or recently dismissed, or its kind is muted or paused."""
    if scope.kind in snapshot.preferences.muted_kinds or _is_kind_paused(snapshot, scope.kind):
        return True
    dismissed_goals = [
        goal
        for goal in snapshot.list_goals_closed_within(HIDDEN_DAY_COUNT)
        if goal.dismiss_reason in (DismissReason.DEFERRED, DismissReason.ALREADY_MASTERED)
    ]
    return scope.key in {goal.scope.key for goal in (*snapshot.open_goals, *dismissed_goals)}


def list_undismissed_sizes(snapshot: LearnerSnapshot, candidate: Candidate) -> Sequence[Size]:
    """A goal that was dismissed as too large returns only in a smaller size."""
    dismissed_targets = [
        goal.target_value
        for goal in list_dismissals(snapshot, DismissReason.TOO_LARGE, HIDDEN_DAY_COUNT)
        if goal.scope.key == candidate.scope.key
    ]
    return [
        size
        for size in candidate.sizes
        if all(size.target_value < target for target in dismissed_targets)
    ]


def compute_target_limit(snapshot: LearnerSnapshot, candidate: Candidate) -> int:
    """Halve the preferred target for each `too_large`, and stay below those of the same kind."""
    limit = candidate.preferred_target
    for goal in list_dismissals(snapshot, DismissReason.TOO_LARGE):
        limit //= 2
        if goal.scope.kind is candidate.scope.kind:
            limit = min(limit, goal.target_value - 1)
    return limit


def compute_affinity(snapshot: LearnerSnapshot, kind: GoalKind) -> float:
    """Return a ranking factor: above 1 for a kind that the user completes, below for dismissals."""
    affinity = ACCEPTANCE_FACTOR ** sum(goal.scope.kind is kind for goal in snapshot.open_goals)
    for goal in snapshot.list_goals_closed_within(AFFINITY_DAY_COUNT):
        if goal.scope.kind is kind and goal.status is GoalStatus.DONE:
            affinity *= COMPLETION_FACTOR
        elif goal.scope.kind is kind and goal.dismiss_reason in _REJECTIONS:
            affinity *= DISMISSAL_FACTOR
    return min(max(affinity, MIN_AFFINITY), MAX_AFFINITY)


def _is_kind_paused(snapshot: LearnerSnapshot, kind: GoalKind) -> bool:
    """The third deferral of a kind within four weeks hides all of the kind for a week."""

    def count_deferrals(day_count: int) -> int:
        deferrals = list_dismissals(snapshot, DismissReason.DEFERRED, day_count)
        return sum(goal.scope.kind is kind for goal in deferrals)

    return (
        count_deferrals(HIDDEN_DAY_COUNT) > 0
        and count_deferrals(FEEDBACK_DAY_COUNT) >= DEFERRALS_TO_PAUSE_KIND
    )
