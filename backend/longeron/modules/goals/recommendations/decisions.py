"""Accepts and dismisses recommendations. Either creates a goal with the recommendation's id."""

from datetime import datetime
from uuid import UUID

from longeron.core.errors import ConflictError, NotFoundError
from longeron.modules.goals import lifecycle, preferences, repository
from longeron.modules.goals.enums import DismissReason, GoalStatus
from longeron.modules.goals.models import GoalRow
from longeron.modules.goals.pipeline import capacity
from longeron.modules.goals.presentation import present_goal
from longeron.modules.goals.recommendations import staleness, storage
from longeron.modules.goals.requests import AcceptanceRequest
from longeron.modules.goals.schemas import Goal
from longeron.modules.goals.size_options import resolve_size_and_due_date
from longeron.modules.goals.snapshot_builder import build_learner_snapshot
from longeron.modules.users import service as users
from longeron.modules.users.models import User


class StaleRecommendationError(ConflictError):
    def __init__(self, recommendation_id: UUID) -> None:
        message = f"recommendation {recommendation_id} no longer applies; request new ones"
        super().__init__("recommendation_stale", message)


def accept_recommendation(
    user: User, recommendation_id: UUID, request: AcceptanceRequest, now: datetime
) -> Goal:
    """Create the goal, or return the one that an earlier request created."""
    users.lock_user(user)
    goal = repository.find_goal(user.id, recommendation_id)
    if goal is None:
        goal = _build_accepted_goal(user, recommendation_id, request, now)
        lifecycle.enforce_open_goal_limit(user)
        repository.insert_goal(goal)
        lifecycle.announce_goal_change(user)
    elif not goal.is_accepted:
        raise StaleRecommendationError(recommendation_id)
    return present_goal(user, goal, now)


def dismiss_recommendation(
    user: User, recommendation_id: UUID, reason: DismissReason | None, now: datetime
) -> Goal:
    """Record the dismissal. A second request can add or change its `reason`."""
    users.lock_user(user)
    goal = _find_dismissal(user, recommendation_id)
    if goal is None:
        item = _get_item(storage.load_set(user), recommendation_id)
        card = item.card
        goal = GoalRow(
            user_id=user.id,
            id=item.id,
            text=next(size.text for size in card.sizes if size.target_value == card.target_value),
            status=GoalStatus.DISMISSED,
            due_date=card.due_date,
            created_at=now,
            closed_at=now,
            target_value=card.target_value,
            kind=card.kind,
            scope=item.scope.model_dump(mode="json", exclude_defaults=True),
        )
        repository.insert_goal(goal)
    _set_reason(user, goal, reason or goal.dismiss_reason or DismissReason.DEFERRED)
    return present_goal(user, goal, now)


def undo_dismissal(user: User, recommendation_id: UUID) -> None:
    users.lock_user(user)
    if goal := _find_dismissal(user, recommendation_id):
        _set_reason(user, goal, None)
        repository.delete_goal(goal)
        return
    stored = storage.load_set(user)
    if recommendation_id not in stored.item_ids + stored.superseded_ids:
        raise NotFoundError("recommendation", recommendation_id)


def _build_accepted_goal(
    user: User, recommendation_id: UUID, request: AcceptanceRequest, now: datetime
) -> GoalRow:
    stored = storage.load_set(user)
    item = _get_item(stored, recommendation_id)
    snapshot = build_learner_snapshot(user, now)
    comparison_snapshot = staleness.build_comparison_snapshot(snapshot, stored)
    candidate = staleness.find_current_candidate(comparison_snapshot, item)
    if candidate is None:
        raise StaleRecommendationError(recommendation_id)

    defaults = (item.card.target_value, item.card.due_date)
    option, due_date = resolve_size_and_due_date(item.card.sizes, request, *defaults)
    size = candidate.find_size(option.target_value)
    is_adjusted = (option.target_value, due_date) != defaults
    commitments = capacity.list_open_commitments(snapshot)
    if (
        size is None
        or due_date > (candidate.deadline or due_date)
        or (is_adjusted and not capacity.is_feasible(snapshot, commitments, size.cost, due_date))
    ):
        message = f"targetValue {option.target_value} with dueDate {due_date} no longer fits"
        raise ConflictError("goal_does_not_fit", message)

    return GoalRow(
        user_id=user.id,
        id=item.id,
        text=size.text,
        status=GoalStatus.OPEN,
        due_date=due_date,
        reminder=request.reminder.model_dump() if request.reminder else None,
        created_at=now,
        target_value=size.target_value,
        kind=candidate.scope.kind,
        scope=candidate.scope.model_dump(mode="json", exclude_defaults=True),
        texts_by_target={str(offered.target_value): offered.text for offered in candidate.sizes},
        starts_on=capacity.get_start_date(snapshot, size.cost.session_count),
    )


def _get_item(stored: storage.StoredSet, recommendation_id: UUID) -> storage.StoredRecommendation:
    for item in stored.items:
        if item.id == recommendation_id:
            return item
    if recommendation_id in stored.superseded_ids:
        raise StaleRecommendationError(recommendation_id)
    raise NotFoundError("recommendation", recommendation_id)


def _find_dismissal(user: User, recommendation_id: UUID) -> GoalRow | None:
    goal = repository.find_goal(user.id, recommendation_id)
    if goal is not None and goal.kind is None:
        raise NotFoundError("recommendation", recommendation_id)
    if goal is not None and goal.is_accepted:
        message = f"recommendation {recommendation_id} is already a goal"
        raise ConflictError("recommendation_accepted", message)
    return goal


def _set_reason(user: User, goal: GoalRow, reason: DismissReason | None) -> None:
    """Store `reason`. The kind is muted exactly while the reason is `not_relevant`."""
    if goal.kind and DismissReason.NOT_RELEVANT in (reason, goal.dismiss_reason):
        preferences.set_kind_muted(user, goal.kind, is_muted=reason is DismissReason.NOT_RELEVANT)
    goal.dismiss_reason = reason
    lifecycle.announce_goal_change(user)
