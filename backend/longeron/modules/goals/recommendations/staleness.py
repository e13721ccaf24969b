"""Whether a stored recommendation still holds for the user's current data."""

from dataclasses import replace
from datetime import timedelta

from longeron.modules.goals.candidate import Candidate
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.pipeline.capacity import is_feasible, list_open_commitments
from longeron.modules.goals.pipeline.feasibility import (
    filter_feasible_candidates,
    get_latest_due_date,
)
from longeron.modules.goals.recommendations.storage import StoredRecommendation, StoredSet
from longeron.modules.goals.snapshot import LearnerSnapshot


def build_comparison_snapshot(snapshot: LearnerSnapshot, stored: StoredSet) -> LearnerSnapshot:
    """Return `snapshot` without the changes that make no recommendation of `stored` stale.

    These are the goals created from `stored`, which were planned together, and the misses that
    became due in the day after `stored.generated_at`.
    """
    other_goals = [goal for goal in snapshot.goals if goal.id not in stored.item_ids]
    generated_at = stored.generated_at or snapshot.now
    is_recent = snapshot.now - generated_at < timedelta(days=1)
    return replace(snapshot, goals=other_goals, now=generated_at if is_recent else snapshot.now)


def find_current_candidate(
    snapshot: LearnerSnapshot, item: StoredRecommendation
) -> Candidate | None:
    """Return the candidate of `item`, or None unless its size and due date are still on offer."""
    candidates = RULES_BY_KIND[item.scope.kind].generate_candidates(snapshot)
    matches = [candidate for candidate in candidates if candidate.scope.key == item.scope.key]
    offered_texts, due_date = {size.text for size in item.card.sizes}, item.card.due_date
    for candidate in filter_feasible_candidates(snapshot, matches):
        size = candidate.find_size(item.card.target_value)
        if (
            size is not None
            and size.text in offered_texts
            and due_date <= get_latest_due_date(snapshot, candidate)
            and is_feasible(snapshot, list_open_commitments(snapshot), size.cost, due_date)
        ):
            return candidate
    return None
