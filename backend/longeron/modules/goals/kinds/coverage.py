"""The shared rules of goals that need a few answers in each of several subtopics or ACS codes."""

from collections import Counter
from itertools import accumulate

from longeron.modules.goals.cost import Cost, estimate_drill_cost
from longeron.modules.goals.kinds.base import StudyKindRules, UserFacts
from longeron.modules.goals.records import GoalRecord, GoalScope
from longeron.modules.goals.snapshot import LearnerSnapshot

QUESTION_LIMITS = (10, 20, 30)


class CoverageKindRules(StudyKindRules):
    """The target is a number of groups: the keys of `scope.required_counts`."""

    def estimate_cost(
        self, snapshot: LearnerSnapshot, scope: GoalScope, target_value: int, credits: Counter[str]
    ) -> Cost:
        question_count = sum(get_remaining_counts(scope, target_value, credits).values())
        return estimate_drill_cost(question_count, is_premium=snapshot.is_premium)

    def measure_progress(self, goal: GoalRecord, facts: UserFacts) -> float:
        return len(list_covered_groups(goal.scope, goal.credits))


def list_covered_groups(scope: GoalScope, credits: Counter[str]) -> list[str]:
    return [group for group, count in scope.required_counts.items() if credits[group] >= count]


def get_remaining_counts(
    scope: GoalScope, target_value: int, credits: Counter[str]
) -> dict[str, int]:
    """Return the answers still needed in each of the groups that reach `target_value` soonest."""
    remaining_counts = Counter(scope.required_counts) - credits
    groups = sorted(remaining_counts, key=lambda group: (remaining_counts[group], group))
    group_count = max(target_value - len(list_covered_groups(scope, credits)), 0)
    return {group: remaining_counts[group] for group in groups[:group_count]}


def count_groups_within(scope: GoalScope, question_limit: int) -> int:
    totals = accumulate(sorted(scope.required_counts.values()))
    return sum(total <= question_limit for total in totals)


def list_targets(scope: GoalScope) -> list[int]:
    return sorted({count_groups_within(scope, limit) for limit in QUESTION_LIMITS})
