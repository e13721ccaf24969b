"""Weak-area selection: 70% from the weakest subtopics and 30% from the others."""

import math
from collections.abc import Collection, Iterable
from datetime import UTC, datetime

from longeron.modules.learner.mastery import MIN_RELIABLE_ATTEMPTS, Mastery, divide_half_up
from longeron.modules.learner.standing import build_standing, compute_marginal_gain
from longeron.modules.sessions.selection.picker import DueMissBudget, QuestionPicker

STANDARD_SESSION_LENGTH = 15
WEAK_PERCENT = 70
QUESTIONS_PER_WEAK_SUBTOPIC = 4
_NEVER = datetime.min.replace(tzinfo=UTC)


def select_weak_area_session(
    picker: QuestionPicker, length: int = STANDARD_SESSION_LENGTH
) -> list[str]:
    # A repeat teaches less than an unseen question, so due misses displace only a few of those.
    budget = DueMissBudget(limit=length // 3, limit_with_unseen=length // 5)
    weak_count = divide_half_up(length * WEAK_PERCENT, 100)
    question_ids = pick_weak_questions(picker, picker.study_subtopics, weak_count, budget)

    focus_subtopics = {picker.bank.questions[question_id].subtopic for question_id in question_ids}
    other_subtopics = _rank_by_staleness(
        picker, (code for code in picker.study_subtopics if code not in focus_subtopics)
    )
    review_subtopics = [
        code for code in other_subtopics if not _is_measured_weak(picker.state.get_mastery(code))
    ]
    # Each pool is wider than the one before, and is used only if that one runs short.
    for subtopics in (review_subtopics, other_subtopics, picker.study_subtopics):
        question_ids += picker.pick_from_subtopics(subtopics, length - len(question_ids), budget)
    return picker.interleave_subtopics(question_ids)


def pick_weak_questions(
    picker: QuestionPicker, subtopics: Collection[str], count: int, budget: DueMissBudget
) -> list[str]:
    """Pick from the few weakest of `subtopics`, and from the next ones when those run short."""
    masteries = {code: picker.state.get_mastery(code) for code in subtopics}
    weak_subtopics = rank_by_gain(picker, (code for code in subtopics if masteries[code].is_weak))
    lowest_score_subtopics = sorted(
        (code for code in subtopics if not masteries[code].is_weak),
        key=lambda code: masteries[code].score,
    )

    question_ids: list[str] = []
    for ranking in (weak_subtopics, lowest_score_subtopics):
        while ranking and len(question_ids) < count:
            missing_count = count - len(question_ids)
            group_size = math.ceil(missing_count / QUESTIONS_PER_WEAK_SUBTOPIC)
            question_ids += picker.pick_from_subtopics(ranking[:group_size], missing_count, budget)
            del ranking[:group_size]
    return question_ids


def rank_by_gain(picker: QuestionPicker, subtopics: Iterable[str]) -> list[str]:
    """Order `subtopics` by expected forecast gain, largest first, with ties in random order."""

    def compute_gain(subtopic: str) -> float:
        standing = build_standing(picker.state, subtopic, picker.now)
        planned_count = picker.picked_counts[subtopic]
        return compute_marginal_gain(standing, planned_count, QUESTIONS_PER_WEAK_SUBTOPIC)

    shuffled_subtopics = list(subtopics)
    picker.random.shuffle(shuffled_subtopics)
    return sorted(shuffled_subtopics, key=compute_gain, reverse=True)


def _is_measured_weak(mastery: Mastery) -> bool:
    return mastery.is_weak and mastery.attempts >= MIN_RELIABLE_ATTEMPTS


def _rank_by_staleness(picker: QuestionPicker, subtopics: Iterable[str]) -> list[str]:
    """Put the least recently practiced subtopics first, so that every estimate stays current."""
    return sorted(
        subtopics,
        key=lambda subtopic: (
            picker.picked_counts[subtopic],
            picker.state.get_mastery(subtopic).last_answered_at or _NEVER,
            picker.random.random(),
        ),
    )
