"""Stages 2 to 4 in order. The built-in selection and the language model both start from them."""

from longeron.modules.goals.candidate import Candidate
from longeron.modules.goals.pipeline.feasibility import filter_feasible_candidates
from longeron.modules.goals.pipeline.generation import generate_candidates
from longeron.modules.goals.pipeline.ranking import rank_candidates
from longeron.modules.goals.snapshot import LearnerSnapshot


def list_ranked_candidates(snapshot: LearnerSnapshot) -> list[Candidate]:
    candidates = filter_feasible_candidates(snapshot, generate_candidates(snapshot))
    return rank_candidates(snapshot, candidates)
