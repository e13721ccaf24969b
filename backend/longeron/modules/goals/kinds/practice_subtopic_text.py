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
from longeron.modules.learner.standing import SubtopicStanding

HIGH_ACCURACY = 0.8


def format_task(subtopic: CatalogSubtopic, question_count: int, *, is_check: bool) -> str:
    if is_check:
        return f"Take a {question_count}-question {subtopic.question_label} check"
    return f"Answer {question_count} {subtopic.question_label} questions"


def explain_subtopic(
    snapshot: LearnerSnapshot, standing: SubtopicStanding, *, is_check: bool, is_largest_gain: bool
) -> Explanation:
    title = snapshot.subtopics[standing.subtopic].title
    subject = title.lower().replace("&", "and")
    reason = _write_reason(snapshot, standing)
    if is_check:
        headline, advice = "Quick check", f"A short check will settle {subject}."
        reason = (
            f"{_describe_results(standing.mastery)}, but you say you know this subject. "
            "Show it, and your coach moves on."
        )
    elif not snapshot.forecasts[standing.area].is_measured:
        headline, advice = "From your first answers", f"Start with {subject}."
    elif is_largest_gain:
        headline, advice = "Biggest gain", f"Your quickest points are in {subject}."
    else:
        headline = f"{standing.area.label} points"
        advice = f"Put your time into {subject}, for the {standing.area.label} test."
    return Explanation(headline, title, reason, advice, _list_evidence(standing))


def _write_reason(snapshot: LearnerSnapshot, standing: SubtopicStanding) -> str:
    mastery, area = standing.mastery, standing.area
    results = _describe_results(mastery)
    seen_count = standing.question_count - standing.unseen_count
    coverage = (
        f"you’ve seen only {seen_count} of this subject’s {standing.question_count} questions"
    )
    test_share = f"this subject is about {_format_share(standing)} of the {area.label} test"
    is_mostly_unseen = standing.unseen_count > seen_count

    if is_mostly_unseen and mastery.band is MasteryBand.GREEN and mastery.attempts > 2 * seen_count:
        return f"Your mastery of {_format_score(mastery)} comes mostly from repeats: {coverage}."
    if sum(mastery.recent_results) >= HIGH_ACCURACY * len(mastery.recent_results):
        if is_mostly_unseen:
            return f"{results}, but {coverage}."
        return f"{results}. Keep it sharp: {test_share}."
    if _is_weakest(snapshot, standing):
        return f"{results}, and it’s your weakest {area.label} subject."
    is_above_average_share = standing.test_weight * len(snapshot.standings[area]) > 1
    if is_mostly_unseen and not is_above_average_share:
        return f"{results}, and {standing.unseen_count} questions here are still new to you."
    return f"{results}, and {test_share}."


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
