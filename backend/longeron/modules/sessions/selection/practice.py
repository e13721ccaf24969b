"""Premium custom and random sessions, and the refresher."""

from collections.abc import Iterable

from longeron.modules.sessions.selection.picker import DueMissBudget, QuestionPicker
from longeron.modules.sessions.selection.weak_areas import pick_weak_questions, rank_by_gain

REFRESHER_LENGTH = 5


def select_custom_session(
    picker: QuestionPicker, subtopics: Iterable[str], length: int
) -> list[str]:
    """Spread `length` questions evenly over `subtopics`, those with the largest gain first."""
    question_ids = picker.pick_from_subtopics(rank_by_gain(picker, subtopics), length)
    return picker.interleave_subtopics(question_ids)


def select_random_session(
    picker: QuestionPicker, subtopics: Iterable[str], length: int
) -> list[str]:
    question_ids = _list_question_ids(picker, subtopics)
    picker.random.shuffle(question_ids)
    return picker.pick_first(question_ids, length)


def select_refresher(picker: QuestionPicker) -> list[str]:
    """Select previously missed questions, and fill from weak subtopics if there are too few."""
    histories = picker.state.histories
    missed_ids = picker.order_by_priority(
        question_id
        for question_id in _list_question_ids(picker, picker.study_subtopics)
        if question_id in histories and histories[question_id].miss_count > 0
    )
    question_ids = picker.pick_first(missed_ids, REFRESHER_LENGTH)
    budget = DueMissBudget(limit=0, limit_with_unseen=0)
    missing_count = REFRESHER_LENGTH - len(question_ids)
    question_ids += pick_weak_questions(picker, picker.study_subtopics, missing_count, budget)
    return picker.interleave_subtopics(question_ids)


def _list_question_ids(picker: QuestionPicker, subtopics: Iterable[str]) -> list[str]:
    ids_by_subtopic = picker.bank.question_ids_by_subtopic
    return [question_id for subtopic in subtopics for question_id in ids_by_subtopic[subtopic]]
