"""The user-facing text of `practice_subtopic`."""

from longeron.modules.content.catalog import CatalogSubtopic
from longeron.modules.goals.candidate import Evidence, Explanation
from longeron.modules.goals.enums import EvidenceTopic
from longeron.modules.goals.snapshot import LearnerSnapshot
from longeron.modules.learner.mastery import (
    MIN_RELIABLE_ATTEMPTS,
    Mastery,
    MasteryBand,
    compute_readiness,
)
from longeron.modules.learner.standing import SubtopicStanding, compute_expected_gain

HIGH_ACCURACY = 0.8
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
    reason = _write_first_reason(snapshot, standing) if is_first else _write_other_reason(standing)
    if is_check:
        headline, advice = "Quick check", f"A short check will settle {subject}."
        reason = (
            f"{_describe_results(standing.mastery)}, but you say you know this subject. "
            "Show it, and your coach moves on."
        )
    elif not snapshot.forecasts[area].is_measured:
        headline, advice = "From your first answers", f"Start with {subject}."
    elif area is snapshot.next_area and _has_largest_gain(snapshot, standing):
        headline, advice = "Biggest gain", f"Your quickest points are in {subject}."
    else:
        is_weak = standing.mastery.band is MasteryBand.RED and not _is_accurate(standing.mastery)
        headline = "Weak spot" if is_weak else "Points to gain"
        purpose = "this week" if area is snapshot.next_area else f"for {area.label}"
        advice = f"Focus on {subject} {purpose}."
    return Explanation(headline, title, reason, advice, _list_evidence(standing))


def _write_first_reason(snapshot: LearnerSnapshot, standing: SubtopicStanding) -> str:
    mastery, results = standing.mastery, _describe_results(standing.mastery)
    seen_count = standing.question_count - standing.unseen_count
    if standing.unseen_count > seen_count and _is_accurate(mastery):
        coverage = f"you’ve seen only {seen_count} of the {standing.question_count} questions here"
        if mastery.band is MasteryBand.GREEN and mastery.attempts > 2 * seen_count:
            return f"Your mastery of {_format_score(mastery)} is mostly from repeats: {coverage}."
        return f"{results}, but {coverage}."
    if _is_accurate(mastery):
        return f"{results}. Keep it sharp: this subject is {_describe_share(standing)}."
    if _is_weakest(snapshot, standing):
        return f"{results}, and it’s your weakest {standing.area.label} subject."
    return f"{results}, and this subject is {_describe_share(standing)}."


def _write_other_reason(standing: SubtopicStanding) -> str:
    share, results = _describe_share(standing), _describe_results(standing.mastery)
    unseen = f"{standing.unseen_count} questions here are still new to you"
    if standing.unseen_count < COMPARED_QUESTION_COUNT:
        return f"This subject is {share}. {results}."
    if _is_accurate(standing.mastery):
        return f"This subject is {share}, and {unseen}."
    return f"{results}, and {unseen}."


def _is_accurate(mastery: Mastery) -> bool:
    return sum(mastery.recent_results) >= HIGH_ACCURACY * len(mastery.recent_results)


def _has_largest_gain(snapshot: LearnerSnapshot, standing: SubtopicStanding) -> bool:
    gain = compute_expected_gain(standing, COMPARED_QUESTION_COUNT)
    others = snapshot.standings[standing.area]
    return all(compute_expected_gain(other, COMPARED_QUESTION_COUNT) <= gain for other in others)


def _describe_share(standing: SubtopicStanding) -> str:
    return f"about {_format_share(standing)} of the {standing.area.label} test"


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
    lowest_score = min(item.mastery.score for item in snapshot.standings[standing.area])
    return (
        snapshot.forecasts[standing.area].is_measured
        and standing.mastery.attempts >= MIN_RELIABLE_ATTEMPTS
        and standing.mastery.score == lowest_score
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
