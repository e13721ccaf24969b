"""The user-facing text of `practice_subtopic`."""

from statistics import fmean, median

from longeron.modules.content.catalog import CatalogSubtopic
from longeron.modules.goals.candidate import Evidence, Explanation
from longeron.modules.goals.enums import EvidenceTopic
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.learner.forecast import PASS_SCORE
from longeron.modules.learner.mastery import (
    AMBER_THRESHOLD,
    MIN_RELIABLE_ATTEMPTS,
    Mastery,
    MasteryBand,
    compute_readiness,
)
from longeron.modules.learner.standing import SubtopicStanding, compute_expected_gain

# Subtopics are compared by the gain of one drill.
COMPARED_QUESTION_COUNT = 10


def format_task(subtopic: CatalogSubtopic, question_count: int, *, is_check: bool) -> str:
    if is_check:
        return f"Take a {question_count}-question {subtopic.question_label} check"
    return f"Answer {question_count} {subtopic.question_label} questions"


def explain_subtopic(
    snapshot: LearnerSnapshot, standing: SubtopicStanding, *, is_check: bool, is_first: bool
) -> Explanation:
    """`is_first` marks an area's best candidate. The others are worded differently from it."""
    title, area = snapshot.subtopics[standing.subtopic].title, standing.area
    subject = title.lower().replace("&", "and")
    reason = _write_reason(snapshot, standing, is_first)
    if is_check:
        headline, advice = "Quick check", f"A short check will settle {subject}."
        reason = (
            f"{_describe_results(standing.mastery)}, but you say you know this subject. "
            "Show it, and your coach moves on."
        )
    elif not snapshot.forecasts[area].is_measured:
        headline, advice = "From your first answers", f"Start with {subject}."
    elif area is snapshot.next_area and _has_largest_gain(snapshot, standing):
        headline, advice = "Biggest gain", f"Your quickest {area.label} points are in {subject}."
    else:
        headline, advice = _choose_headline(standing.mastery), f"Focus on {subject} this week."
        if area is not snapshot.next_area:
            advice = f"Get ahead on {area.label}, starting with {subject}."
    return Explanation(headline, title, reason, advice, _list_evidence(standing))


def _choose_headline(mastery: Mastery) -> str:
    if mastery.attempts < MIN_RELIABLE_ATTEMPTS:
        return "Worth a look"
    return "Weak spot" if fmean(mastery.recent_results) < AMBER_THRESHOLD else "Points to gain"


def _write_reason(snapshot: LearnerSnapshot, standing: SubtopicStanding, is_first: bool) -> str:
    """State the recent results and the strongest cause of the subtopic's rank."""
    mastery, results = standing.mastery, _describe_results(standing.mastery)
    seen_count = standing.question_count - standing.unseen_count
    coverage = f"you’ve seen only {seen_count} of the {standing.question_count} questions here"
    share = f"about {_format_share(standing)} of the {standing.area.label} test"
    is_mostly_unseen, is_accurate = standing.unseen_count > seen_count, _is_accurate(mastery)
    is_memorized = mastery.band is MasteryBand.GREEN and mastery.attempts > 2 * seen_count
    if is_first and is_memorized and is_mostly_unseen:
        return f"Your mastery of {_format_score(mastery)} is mostly from repeats: {coverage}."

    if _is_weakest(snapshot, standing):
        cause = f"it’s your weakest {standing.area.label} subject"
    elif is_accurate and _is_expected_to_fail(snapshot, standing):
        cause = f"on new questions here, expect about {round(standing.expected_score)}%"
    elif is_first and _has_high_test_weight(snapshot, standing):
        cause = f"few subjects count for more: it’s {share}"
    elif is_mostly_unseen and is_accurate:
        cause = coverage
    elif is_mostly_unseen and not is_first:
        cause = f"{standing.unseen_count} questions here are still new to you"
    else:
        cause = f"this subject is {share}"
    return f"{results}, {'but' if is_accurate else 'and'} {cause}."


def _is_accurate(mastery: Mastery) -> bool:
    return 100 * sum(mastery.recent_results) >= PASS_SCORE * len(mastery.recent_results)


def _is_expected_to_fail(snapshot: LearnerSnapshot, standing: SubtopicStanding) -> bool:
    is_measured = snapshot.forecasts[standing.area].is_measured
    return is_measured and round(standing.expected_score) < PASS_SCORE


def _has_high_test_weight(snapshot: LearnerSnapshot, standing: SubtopicStanding) -> bool:
    weights = (item.test_weight for item in snapshot.standings[standing.area])
    return standing.test_weight > median(weights)


def _has_largest_gain(snapshot: LearnerSnapshot, standing: SubtopicStanding) -> bool:
    gain = compute_expected_gain(standing, COMPARED_QUESTION_COUNT)
    others = snapshot.standings[standing.area]
    return all(compute_expected_gain(other, COMPARED_QUESTION_COUNT) <= gain for other in others)


def _describe_results(mastery: Mastery) -> str:
    correct_count, result_count = sum(mastery.recent_results), len(mastery.recent_results)
    if result_count == 1:
        return f"You {'got' if correct_count else 'missed'} the one question you tried"
    if correct_count == 0:
        return f"You missed your last {result_count}"
    if correct_count == result_count:
        return f"You got your last {result_count} right"
    return f"You got {correct_count} of your last {result_count} right"


def _is_weakest(snapshot: LearnerSnapshot, standing: SubtopicStanding) -> bool:
    """Compare mastery scores, so that the claim agrees with the knowledge map."""
    others = (item for item in snapshot.standings[standing.area] if item is not standing)
    return (
        snapshot.forecasts[standing.area].is_measured
        and standing.mastery.attempts >= MIN_RELIABLE_ATTEMPTS
        and all(standing.mastery.score < other.mastery.score for other in others)
    )


def _list_evidence(standing: SubtopicStanding) -> list[Evidence]:
    results = standing.mastery.recent_results
    share_label = f"Share of the {standing.area.label} test"
    return [
        Evidence(
            EvidenceTopic.RESULTS, "Recent answers right", f"{sum(results)} of {len(results)}"
        ),
        Evidence(EvidenceTopic.MASTERY, "Mastery", _format_score(standing.mastery)),
        Evidence(EvidenceTopic.UNSEEN, "Questions you haven’t seen", str(standing.unseen_count)),
        Evidence(EvidenceTopic.TEST_SHARE, share_label, _format_share(standing)),
    ]


def _format_score(mastery: Mastery) -> str:
    """The readiness of one subtopic is its score from 0 to 100, with halves rounded up."""
    return str(compute_readiness([(mastery.score, 1)]))


def _format_share(standing: SubtopicStanding) -> str:
    return f"{round(100 * standing.test_weight)}%"
