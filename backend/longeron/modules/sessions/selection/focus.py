"""Drills: sessions aimed at one tile of the knowledge map or at a goal."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from itertools import zip_longest

from longeron.core.areas import Area
from longeron.modules.sessions.selection.picker import DueMissBudget, QuestionPicker
from longeron.modules.sessions.selection.weak_areas import (
    STANDARD_SESSION_LENGTH,
    pick_weak_questions,
    select_weak_area_session,
)

FREE_DRILL_FOCUS_COUNT = 10


@dataclass(frozen=True)
class QuestionFocus:
    """What a drill is about. A focus that names no questions gives a weak-area session."""

    subtopics: tuple[str, ...] = ()
    # The most questions to take from a subtopic. A subtopic without an entry has no limit.
    subtopic_counts: Mapping[str, int] = field(default_factory=dict)
    # Puts a subtopic's unseen questions before its due misses, which teach less.
    prefers_unseen: bool = False
    question_ids: tuple[str, ...] = ()
    # The most focus questions in one session. The free plan lowers it to FREE_DRILL_FOCUS_COUNT.
    question_count: int = STANDARD_SESSION_LENGTH
    # The area that a free drill is filled from first. None means every area under study.
    filler_area: Area | None = None

    @property
    def is_empty(self) -> bool:
        return not (self.subtopics or self.question_ids)


def select_drill(picker: QuestionPicker, focus: QuestionFocus, *, is_premium: bool) -> list[str]:
    """A premium drill stays in `focus`. A free drill is then filled to 15 from weak areas."""
    if focus.is_empty:
        return select_weak_area_session(picker)
    if is_premium:
        return picker.interleave_subtopics(_pick_focus(picker, focus, focus.question_count))

    question_ids = _pick_focus(picker, focus, min(focus.question_count, FREE_DRILL_FOCUS_COUNT))
    filler_ids = _pick_filler(picker, focus, STANDARD_SESSION_LENGTH - len(question_ids))
    return picker.interleave_subtopics(question_ids) + filler_ids


def _pick_focus(picker: QuestionPicker, focus: QuestionFocus, count: int) -> list[str]:
    ids_by_subtopic = picker.bank.question_ids_by_subtopic
    groups = [picker.order_by_priority(focus.question_ids)]
    for subtopic in focus.subtopics:
        ordered_ids = picker.order_by_priority(ids_by_subtopic.get(subtopic, []))
        if focus.prefers_unseen:
            ordered_ids.sort(key=lambda question_id: question_id in picker.state.histories)
        groups.append(ordered_ids[: focus.subtopic_counts.get(subtopic)])
    round_robin_ids = [
        question_id for row in zip_longest(*groups) for question_id in row if question_id
    ]
    return picker.pick_first(round_robin_ids, count)


def _pick_filler(picker: QuestionPicker, focus: QuestionFocus, count: int) -> list[str]:
    """Pick unseen questions from other weak subtopics, and repeats only when those run out."""
    other_subtopics = [code for code in picker.study_subtopics if code not in focus.subtopics]
    area_subtopics = [
        code
        for code in other_subtopics
        if focus.filler_area in (None, picker.bank.area_by_subtopic[code])
    ]
    subtopics_with_unseen = [code for code in area_subtopics if picker.count_unseen(code) >= count]
    budget = DueMissBudget(limit=count, limit_with_unseen=0)
    question_ids: list[str] = []
    for pool in (subtopics_with_unseen, area_subtopics, other_subtopics, picker.study_subtopics):
        if missing_count := count - len(question_ids):
            question_ids += pick_weak_questions(picker, pool, missing_count, budget)
    return question_ids
