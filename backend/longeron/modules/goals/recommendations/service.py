"""Generates recommendations and reads the stored ones."""

from collections.abc import Sequence
from datetime import datetime

from longeron.core.database import commit_transaction
from longeron.dependencies import get_dependencies
from longeron.modules.goals.language_model.service import request_advice, try_consume_rate_limit
from longeron.modules.goals.pipeline.rendering import render_recommendation_text
from longeron.modules.goals.pipeline.run import list_ranked_candidates
from longeron.modules.goals.pipeline.selection import select_recommendations
from longeron.modules.goals.recommendations import staleness, storage
from longeron.modules.goals.recommendations.schemas import (
    Recommendation,
    RecommendationSet,
    RecommendationStatus,
)
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.goals.snapshot_builder import build_learner_snapshot
from longeron.modules.users import service as users
from longeron.modules.users.models import User


def recommend_goals(user: User, note: str | None, now: datetime) -> RecommendationSet:
    snapshot = build_learner_snapshot(user, now)
    candidates = list_ranked_candidates(snapshot)
    advice = render_recommendation_text(snapshot, select_recommendations(snapshot, candidates))

    model, model_advice = get_dependencies().language_model, None
    if model is not None and advice.plan and try_consume_rate_limit(user.id):
        # Release the database connection for the seconds that the model may take.
        commit_transaction()
        model_advice = request_advice(model, snapshot, candidates, advice, note)

    users.lock_user(user)
    stored = storage.replace_set(
        user, snapshot, model_advice or advice, is_model_worded=model_advice is not None
    )
    statuses = [RecommendationStatus.PENDING] * len(stored.items)
    return _build_response(stored, statuses, is_outdated=False)


def get_recommendations(user: User, now: datetime) -> RecommendationSet:
    stored = storage.load_set(user)
    statuses = _list_statuses(build_learner_snapshot(user, now), stored) if stored.items else []
    generated_on = user.get_local_date(stored.generated_at) if stored.generated_at else None
    is_outdated = generated_on != user.get_local_date(now) or RecommendationStatus.STALE in statuses
    return _build_response(stored, statuses, is_outdated=is_outdated)


def _list_statuses(
    snapshot: LearnerSnapshot, stored: storage.StoredSet
) -> list[RecommendationStatus]:
    goals = {goal.id: goal for goal in snapshot.goals}
    comparison_snapshot = staleness.build_comparison_snapshot(snapshot, stored)

    def get_status(item: storage.StoredRecommendation) -> RecommendationStatus:
        if item.id in goals:
            is_accepted = goals[item.id].starts_on is not None
            return RecommendationStatus.ACCEPTED if is_accepted else RecommendationStatus.DISMISSED
        candidate = staleness.find_current_candidate(comparison_snapshot, item)
        return RecommendationStatus.PENDING if candidate else RecommendationStatus.STALE

    return [get_status(item) for item in stored.items]


def _build_response(
    stored: storage.StoredSet, statuses: Sequence[RecommendationStatus], *, is_outdated: bool
) -> RecommendationSet:
    return RecommendationSet(
        summary=stored.summary,
        recommendations=[
            Recommendation(id=item.id, status=status, **dict(item.card))
            for item, status in zip(stored.items, statuses, strict=True)
        ],
        generated_at=stored.generated_at,
        is_outdated=is_outdated,
        is_note_available=get_dependencies().language_model is not None,
        is_model_worded=stored.is_model_worded,
    )
