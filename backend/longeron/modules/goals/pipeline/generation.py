"""Stage 2: ask each kind for its candidates."""

from longeron.modules.goals.candidate import Candidate
from longeron.modules.goals.kinds.registry import RULES_BY_KIND
from longeron.modules.goals.snapshot import LearnerSnapshot


def generate_candidates(snapshot: LearnerSnapshot) -> list[Candidate]:
    return [
        candidate
        for rules in RULES_BY_KIND.values()
        for candidate in rules.generate_candidates(snapshot)
    ]
