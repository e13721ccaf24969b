from collections import Counter
from datetime import timedelta
from random import Random

import pytest

from longeron.core.areas import Area
from longeron.modules.sessions.selection.exams import select_diagnostic, select_practice_test
from longeron.modules.sessions.selection.focus import QuestionFocus, select_drill
from longeron.modules.sessions.selection.picker import QuestionPicker
from longeron.modules.sessions.selection.practice import (
    select_custom_session,
    select_random_session,
    select_refresher,
)
from tests.learner.builders import NOW, answer_area, answer_unseen, build_state, count_due

HYDRAULICS = "AM.II.F"
LAST_WEEK = NOW - timedelta(days=8)


@pytest.fixture
def state():
    return build_state()


@pytest.fixture
def picker(state):
    return QuestionPicker(state, list(Area), NOW, Random(1))


def count_subtopics(question_ids):
    return Counter(question_id.partition("-")[0] for question_id in question_ids)


def test_free_drill_has_10_questions_from_the_subtopic_and_5_others(picker):
    question_ids = select_drill(picker, QuestionFocus(subtopics=(HYDRAULICS,)), is_premium=False)

    assert (count_subtopics(question_ids)[HYDRAULICS], len(question_ids)) == (10, 15)


def test_premium_drill_stays_in_the_subtopic_when_it_runs_short(state, picker):
    answer_unseen(state, HYDRAULICS, [True] * 22)

    question_ids = select_drill(picker, QuestionFocus(subtopics=(HYDRAULICS,)), is_premium=True)

    assert count_subtopics(question_ids) == {HYDRAULICS: 8}


def test_free_goal_drill_starts_with_the_goal_and_is_filled_to_15(picker):
    goal_ids = ("AM.I.B-01", "AM.II.C-02", "AM.III.D-03")

    question_ids = select_drill(picker, QuestionFocus(question_ids=goal_ids), is_premium=False)

    assert set(question_ids[:3]) == set(goal_ids)
    assert len(question_ids) == 15


def test_free_drill_is_filled_with_unseen_questions(state, picker):
    answer_area(state, Area.GENERAL, [False] * 10, LAST_WEEK)
    answer_area(state, Area.POWERPLANT, [True, False] * 15, LAST_WEEK)
    answer_area(state, Area.AIRFRAME, [True] * 5, LAST_WEEK)

    question_ids = select_drill(picker, QuestionFocus(subtopics=(HYDRAULICS,)), is_premium=False)

    assert state.histories.keys().isdisjoint(question_ids)


def test_free_drill_is_filled_with_due_misses_once_every_question_is_seen(state, picker):
    for area in Area:
        answer_area(state, area, [True, False] * 15, LAST_WEEK)

    question_ids = select_drill(picker, QuestionFocus(subtopics=(HYDRAULICS,)), is_premium=False)

    assert count_due(state, question_ids) == 15


def test_goal_drill_skips_unpublished_questions(picker):
    focus = QuestionFocus(question_ids=("AM.I.B-01", "unpublished"))

    assert select_drill(picker, focus, is_premium=True) == ["AM.I.B-01"]


def test_goal_drill_respects_subtopic_counts(picker):
    counts = {"AM.I.B": 1, "AM.I.C": 3}
    focus = QuestionFocus(subtopics=tuple(counts), subtopic_counts=counts)

    assert count_subtopics(select_drill(picker, focus, is_premium=True)) == counts


def test_custom_session_spreads_evenly_over_the_chosen_subtopics(picker):
    question_ids = select_custom_session(picker, ["AM.I.B", HYDRAULICS], 20)

    assert count_subtopics(question_ids) == {"AM.I.B": 10, HYDRAULICS: 10}


def test_random_session_follows_the_seven_day_rule(state, picker):
    correct_ids = answer_unseen(state, HYDRAULICS, [True] * 20)

    question_ids = select_random_session(picker, [HYDRAULICS], 30)

    assert len(question_ids) == 10
    assert set(question_ids).isdisjoint(correct_ids)


def test_refresher_takes_five_missed_questions(state, picker):
    missed_ids = answer_unseen(state, HYDRAULICS, [False] * 8, LAST_WEEK)

    assert len(set(select_refresher(picker)) & set(missed_ids)) == 5


def test_refresher_with_two_misses_is_filled_to_five(state, picker):
    missed_ids = answer_unseen(state, HYDRAULICS, [False] * 2, LAST_WEEK)

    question_ids = select_refresher(picker)

    assert set(missed_ids) < set(question_ids)
    assert len(question_ids) == 5


def test_diagnostic_has_20_questions_per_area(state, picker):
    areas = Counter(state.bank.questions[item].area for item in set(select_diagnostic(picker)))

    assert areas == dict.fromkeys(Area, 20)


def test_diagnostic_covers_even_a_subtopic_without_eligible_questions(state, picker):
    answer_unseen(state, HYDRAULICS, [True] * 30)

    assert len(count_subtopics(select_diagnostic(picker))) == 40


def test_diagnostic_prefers_unseen_questions_to_due_misses(state, picker):
    answer_area(state, Area.GENERAL, [False] * 10, LAST_WEEK)

    assert state.histories.keys().isdisjoint(select_diagnostic(picker))


@pytest.mark.parametrize(("area", "length"), [(Area.GENERAL, 60), (Area.AIRFRAME, 100)])
def test_practice_test_follows_the_test_weights(state, picker, area, length):
    counts = count_subtopics(select_practice_test(picker, area))

    assert counts.total() == length
    for subtopic, weight in state.bank.blueprints[area].test_weights.items():
        assert abs(counts[subtopic] - weight * length) < 1


@pytest.mark.parametrize(("prefers_unseen", "expected_due_count"), [(False, 8), (True, 0)])
def test_focus_can_put_unseen_questions_first(state, picker, prefers_unseen, expected_due_count):
    answer_unseen(state, HYDRAULICS, [False] * 8, LAST_WEEK)
    focus = QuestionFocus(subtopics=(HYDRAULICS,), prefers_unseen=prefers_unseen)

    assert count_due(state, select_drill(picker, focus, is_premium=True)) == expected_due_count
