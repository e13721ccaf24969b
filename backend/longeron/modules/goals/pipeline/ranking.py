"""Stage 4: order the candidates by what they are worth to this user now."""

from collections import Counter
from collections.abc import Iterable

from longeron.core.areas import Area
from longeron.modules.goals.candidate import Candidate
from longeron.modules.goals.cost import SECONDS_PER_QUESTION
from longeron.modules.goals.enums import GoalKind
from longeron.modules.goals.feedback import compute_affinity
from longeron.modules.goals.snapshot import LearnerSnapshot

# The proximity factor rises linearly from 1, this many days before an exam, to MAX_PROXIMITY.
PROXIMITY_DAY_COUNT = 30
MAX_PROXIMITY = 3
# Factors for a test other than the next one.
UNMEASURED_TEST_FACTOR = 0.15
AFTER_BOOKED_TEST_FACTOR = 0.25
UNBOOKED_TEST_FACTOR = 0.5
# The risk factor is this plus the probability of failing.
BASE_RISK = 0.4
# Each further candidate of a kind is worth this share of the one before, which varies the advice.
REPEATED_KIND_FACTOR = 0.4
# A study goal below this many test points per hour is not worth the user's time.
MIN_POINTS_PER_HOUR = 0.1


def rank_candidates(snapshot: LearnerSnapshot, candidates: Iterable[Candidate]) -> list[Candidate]:
    """Return the candidates that are worth doing, best first. Ties keep their order."""
    scored = [(_compute_score(snapshot, candidate), candidate) for candidate in candidates]
    kind_counts: Counter[GoalKind] = Counter()
    discounted = []
    for score, candidate in sorted(scored, key=lambda pair: -pair[0]):
        kind = candidate.scope.kind
        discounted.append((score * REPEATED_KIND_FACTOR ** kind_counts[kind], candidate))
        kind_counts[kind] += 1
    discounted.sort(key=lambda pair: -pair[0])
    return [candidate for score, candidate in discounted if score > 0]


def _compute_score(snapshot: LearnerSnapshot, candidate: Candidate) -> float:
    affinity = compute_affinity(snapshot, candidate.scope.kind)
    if candidate.priority is not None:
        return candidate.priority * affinity
    size, area = candidate.sizes[0], candidate.scope.area
    points_per_hour = size.expected_gain * 3600 / (size.cost.question_count * SECONDS_PER_QUESTION)
    if area is None or points_per_hour < MIN_POINTS_PER_HOUR:
        return 0
    return points_per_hour * candidate.gain_weight * _compute_urgency(snapshot, area) * affinity


def _compute_urgency(snapshot: LearnerSnapshot, area: Area) -> float:
    """Return a factor for the proximity of the area's exam and the risk of failing it."""
    exam_date = snapshot.get_upcoming_exam_date(area)
    day_count = snapshot.count_days_until(exam_date) if exam_date else PROXIMITY_DAY_COUNT
    proximity = 1 + (MAX_PROXIMITY - 1) * max(1 - day_count / PROXIMITY_DAY_COUNT, 0)
    risk = BASE_RISK + 1 - snapshot.forecasts[area].pass_probability
    return proximity * risk * _get_order_factor(snapshot, area)


def _get_order_factor(snapshot: LearnerSnapshot, area: Area) -> float:
    next_area = snapshot.next_area
    if next_area is None or area is next_area:
        return 1
    if snapshot.forecasts[next_area].is_measured and not snapshot.forecasts[area].is_measured:
        return UNMEASURED_TEST_FACTOR
    is_booked = snapshot.get_upcoming_exam_date(next_area) is not None
    return AFTER_BOOKED_TEST_FACTOR if is_booked else UNBOOKED_TEST_FACTOR
