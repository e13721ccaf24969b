from collections import Counter
from datetime import timedelta
from itertools import pairwise
from random import Random

from longeron.core.areas import Area
from longeron.modules.learner.state import get_study_areas
from longeron.modules.sessions.selection.picker import QuestionPicker
from longeron.modules.sessions.selection.weak_areas import select_weak_area_session
from tests.learner.builders import NOW, answer_area, answer_unseen, build_state, count_due

DAY = timedelta(days=1)


def create_picker(state, seed=1):
    return QuestionPicker(state, [Area.GENERAL], NOW, Random(seed))


def select_subtopics(state):
    question_ids = select_weak_area_session(create_picker(state))
    return [state.bank.questions[question_id].subtopic for question_id in question_ids]


def build_strong_state(questions_per_subtopic=30):
    state = build_state(questions_per_subtopic)
    answer_area(state, Area.GENERAL, [True] * 5)
    return state


def test_takes_11_questions_from_weak_subtopics_and_4_from_others():
    state = build_strong_state()
    answer_unseen(state, "AM.I.C", [False] * 3)
    answer_unseen(state, "AM.I.D", [False] * 3)

    counts = Counter(select_subtopics(state))

    assert (counts["AM.I.C"] + counts["AM.I.D"], counts.total()) == (11, 15)


def test_ranks_weak_subtopics_by_expected_gain_and_not_by_score():
    state = build_state()
    answer_area(state, Area.GENERAL, [True, False, False])
    # AM.I.A now has the highest score, and has twice the test weight.
    answer_unseen(state, "AM.I.A", [True])

    assert Counter(select_subtopics(state))["AM.I.A"] == 4


def test_takes_the_lowest_scores_when_no_subtopic_is_weak():
    state = build_strong_state()
    lowest_subtopics = ["AM.I.E", "AM.I.F", "AM.I.G"]
    for subtopic in lowest_subtopics:
        answer_unseen(state, subtopic, [False])

    assert sum(subtopic in lowest_subtopics for subtopic in select_subtopics(state)) == 11


def test_two_sessions_reach_every_subtopic_of_an_area():
    state = build_state()
    for _ in range(2):
        for question_id in select_weak_area_session(create_picker(state)):
            state.apply_answer(state.bank.questions[question_id], True, NOW)

    assert len(state.masteries) == 12


def test_interleaves_subtopics():
    assert all(first != second for first, second in pairwise(select_subtopics(build_state())))


def test_orders_due_misses_then_unseen_then_least_recently_seen():
    state = build_state(questions_per_subtopic=4)
    [oldest_id] = answer_unseen(state, "AM.I.A", [True], NOW - 20 * DAY)
    [newer_id] = answer_unseen(state, "AM.I.A", [True], NOW - 10 * DAY)
    [due_id] = answer_unseen(state, "AM.I.A", [False], NOW - 2 * DAY)

    picked_ids = create_picker(state).pick_from_subtopics(["AM.I.A"], 4)

    assert picked_ids == [due_id, "AM.I.A-03", oldest_id, newer_id]


def test_due_misses_fill_a_fifth_while_unseen_questions_remain():
    state = build_state()
    answer_area(state, Area.GENERAL, [False] * 10, NOW - 3 * DAY)

    assert count_due(state, select_weak_area_session(create_picker(state))) == 3


def test_due_misses_fill_a_third_once_every_question_is_seen():
    state = build_state()
    answer_area(state, Area.GENERAL, [True, False] * 15, NOW - 8 * DAY)

    question_ids = select_weak_area_session(create_picker(state))

    assert (count_due(state, question_ids), len(question_ids)) == (5, 15)


def test_widens_the_pool_when_the_weak_subtopic_runs_short():
    state = build_strong_state(questions_per_subtopic=8)
    answer_unseen(state, "AM.I.C", [False] * 3)

    counts = Counter(select_subtopics(state))

    assert (counts["AM.I.C"], counts.total()) == (3, 15)


def test_shortens_the_session_instead_of_repeating_recent_correct_answers():
    state = build_strong_state(questions_per_subtopic=6)

    question_ids = select_weak_area_session(create_picker(state))

    assert len(question_ids) == 12
    assert state.histories.keys().isdisjoint(question_ids)


def test_sessions_from_one_picker_do_not_overlap():
    picker = create_picker(build_state())

    question_ids = [item for _ in range(3) for item in select_weak_area_session(picker)]

    assert len(set(question_ids)) == 45


def test_same_seed_gives_the_same_session():
    first, second = (select_weak_area_session(create_picker(build_state())) for _ in range(2))

    assert first == second


def test_passed_areas_are_not_studied():
    assert get_study_areas([Area.GENERAL, Area.AIRFRAME], [Area.GENERAL]) == [Area.AIRFRAME]


def test_all_target_areas_are_studied_once_all_are_passed():
    assert get_study_areas([Area.GENERAL], [Area.GENERAL]) == [Area.GENERAL]
