"""Stores a user's latest recommendations."""

from datetime import datetime
from uuid import UUID, uuid4

from pydantic import BaseModel

from longeron.modules.goals import repository
from longeron.modules.goals.pipeline.rendering import Advice
from longeron.modules.goals.recommendations.schemas import RecommendationCard
from longeron.modules.goals.records import GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.users.models import User

MAX_SUPERSEDED_ID_COUNT = 60


class StoredRecommendation(BaseModel):
    id: UUID
    scope: GoalScope
    card: RecommendationCard


class StoredSet(BaseModel, from_attributes=True):
    generated_at: datetime | None = None
    summary: str | None = None
    is_model_worded: bool = False
    items: list[StoredRecommendation] = []
    superseded_ids: list[UUID] = []

    @property
    def item_ids(self) -> list[UUID]:
        return [item.id for item in self.items]


def load_set(user: User) -> StoredSet:
    """Return an empty set before the user's first request."""
    return StoredSet.model_validate(repository.find_recommendation_set(user.id) or {})


def replace_set(
    user: User, snapshot: LearnerSnapshot, advice: Advice, *, is_model_worded: bool
) -> StoredSet:
    """Store `advice`. An undecided recommendation that has not changed keeps its id."""
    previous = load_set(user)
    decided_ids = {goal.id for goal in snapshot.goals}
    undecided_items = [item for item in previous.items if item.id not in decided_ids]
    items = [
        StoredRecommendation(
            id=next((item.id for item in undecided_items if item.card == card), uuid4()),
            scope=goal.candidate.scope,
            card=card,
        )
        for goal, card in zip(advice.plan, advice.cards, strict=True)
    ]
    superseded_ids = sorted(set(previous.item_ids) - {item.id for item in items})
    stored = StoredSet(
        generated_at=snapshot.now,
        summary=advice.summary,
        is_model_worded=is_model_worded,
        items=items,
        superseded_ids=(superseded_ids + previous.superseded_ids)[:MAX_SUPERSEDED_ID_COUNT],
    )
    if stored == previous.model_copy(update={"generated_at": snapshot.now}):
        repository.save_generation_time(user.id, snapshot.now)
        return stored
    serialized_items = [item.model_dump(mode="json", exclude_defaults=True) for item in items]
    columns = stored.model_dump(exclude={"items"})
    repository.save_recommendation_set(user.id, {**columns, "items": serialized_items})
    return stored
