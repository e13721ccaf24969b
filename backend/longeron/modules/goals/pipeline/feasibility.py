"""Stage 3: drop the candidates and sizes that the user cannot do or has declined."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import date, timedelta

from longeron.modules.goals.candidate import Candidate
from longeron.modules.goals.feedback import is_hidden, list_undismissed_sizes
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.pipeline.capacity import is_feasible, list_open_commitments
from longeron.modules.goals.snapshot import LearnerSnapshot

# The user may set a due date this far beyond a candidate's usual duration.
MAX_EXTENSION_DAYS = 8


def filter_feasible_candidates(
    snapshot: LearnerSnapshot, candidates: Iterable[Candidate]
) -> list[Candidate]:
    """Return the candidates with only the sizes that fit beside the open goals."""
    commitments = list_open_commitments(snapshot)
    feasible_candidates = []
    for candidate in candidates:
        scope = candidate.scope
        if is_hidden(snapshot, scope):
            continue
        eligible_count = RULES_BY_KIND[scope.kind].count_eligible_questions(snapshot, scope)
        latest_date = get_latest_due_date(snapshot, candidate)
        sizes = [
            size
            for size in list_undismissed_sizes(snapshot, candidate)
            if size.cost.question_count <= eligible_count
            and is_feasible(snapshot, commitments, size.cost, latest_date)
        ]
        if sizes:
            feasible_candidates.append(replace(candidate, sizes=sizes))
    return feasible_candidates


def get_latest_due_date(snapshot: LearnerSnapshot, candidate: Candidate) -> date:
    latest_date = snapshot.today + timedelta(days=candidate.duration_days + MAX_EXTENSION_DAYS)
    return min(latest_date, candidate.deadline or date.max)
