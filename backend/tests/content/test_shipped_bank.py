"""Size, coverage and fairness of the content that ships with the server."""

from collections import Counter
from statistics import fmean

import pytest

from longeron.core.paths import CONTENT_DIRECTORY
from longeron.modules.content.file_reader import read_content_files


@pytest.fixture(scope="module")
def content():
    return read_content_files(CONTENT_DIRECTORY)


@pytest.fixture
def questions(content):
    return [question for _, question in content.questions]


def test_bank_has_at_least_1400_questions(questions):
    assert len(questions) >= 1400


def test_every_subtopic_has_its_minimum_question_count(content, questions):
    minimum_counts = Counter({subtopic.code: 25 for subtopic in content.subtopics})
    minimum_counts["AM.II.O"] = 12

    assert minimum_counts - Counter(question.subtopic for question in questions) == Counter()


def test_bank_covers_ninety_percent_of_knowledge_codes(content, questions):
    covered_codes = {question.acs_code for question in questions}
    knowledge_codes = {
        code
        for subtopic in content.subtopics
        for code in subtopic.acs_codes
        if code.startswith(f"{subtopic.code}.K")
    }

    assert len(knowledge_codes & covered_codes) / len(knowledge_codes) >= 0.9


@pytest.mark.parametrize("select_choice", [max, min])
def test_choosing_by_length_scores_at_most_forty_percent(questions, select_choice):
    results = [
        select_choice(question.choices, key=len) == question.choices[question.correct_index]
        for question in questions
    ]

    assert fmean(results) <= 0.4


def test_every_figure_is_used(content, questions):
    figure_names = {path.name for path in content.svg_by_path}

    assert figure_names <= {question.figure_name for question in questions}
