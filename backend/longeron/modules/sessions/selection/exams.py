"""The diagnostic and practice tests. Both measure, so unseen questions precede due misses."""

from collections import Counter
from datetime import datetime

from longeron.core.areas import Area
from longeron.modules.sessions.selection.picker import QuestionPicker

DIAGNOSTIC_QUESTIONS_PER_AREA = 20


def select_diagnostic(picker: QuestionPicker) -> list[str]:
    return [
        question_id
        for area in picker.bank.blueprints
        for question_id in _select_by_test_weight(picker, area, DIAGNOSTIC_QUESTIONS_PER_AREA)
    ]


def select_practice_test(picker: QuestionPicker, area: Area) -> list[str]:
    return _select_by_test_weight(picker, area, picker.bank.blueprints[area].test_length)


def _select_by_test_weight(picker: QuestionPicker, area: Area, length: int) -> list[str]:
    """Cover every subtopic, then give each question to the subtopic furthest below its share."""
    test_weights = picker.bank.blueprints[area].test_weights
    subtopics = picker.random.sample(list(test_weights), len(test_weights))
    candidate_ids = {subtopic: _order_for_exam(picker, subtopic) for subtopic in subtopics}
    counts: Counter[str] = Counter()
    question_ids: list[str] = []
    while len(question_ids) < length:
        open_subtopics = [code for code in subtopics if counts[code] < len(candidate_ids[code])]
        if not open_subtopics:
            break
        subtopic = max(
            open_subtopics,
            key=lambda code: (counts[code] == 0, test_weights[code] * length - counts[code]),
        )
        question_ids.append(candidate_ids[subtopic][counts[subtopic]])
        counts[subtopic] += 1
    return picker.interleave_subtopics(question_ids)


def _order_for_exam(picker: QuestionPicker, subtopic: str) -> list[str]:
    """Order unseen questions first, then the least recently seen.

    An exam must keep its length and coverage, so the questions that the seven-day rule excludes
    come last instead of being removed.
    """

    def get_priority(question_id: str) -> tuple[bool, bool, datetime]:
        history = picker.state.histories.get(question_id)
        return (
            not picker.state.is_eligible(question_id, picker.now),
            history is not None,
            history.last_seen_at if history else picker.now,
        )

    question_ids = picker.bank.question_ids_by_subtopic[subtopic]
    return sorted(picker.random.sample(question_ids, len(question_ids)), key=get_priority)
