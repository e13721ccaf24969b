from datetime import timedelta

from longeron.modules.learner.reviews import schedule_review
from tests.learner.builders import NOW, answer_unseen, build_state

DAY = timedelta(days=1)


def test_question_that_was_never_missed_is_not_scheduled():
    assert schedule_review(None, True, NOW) is None


def test_miss_is_due_the_next_day():
    assert schedule_review(None, False, NOW).due_at == NOW + DAY


def test_correct_answer_lengthens_the_interval():
    review = schedule_review(schedule_review(None, False, NOW), True, NOW + DAY)

    assert review.due_at - review.reviewed_at > DAY


def test_two_correct_answers_clear_a_miss():
    review = schedule_review(schedule_review(None, False, NOW), True, NOW + DAY)

    assert schedule_review(review, True, NOW + 9 * DAY) is None


def test_seven_day_rule_overrides_the_due_date():
    state = build_state()
    [question_id] = answer_unseen(state, "AM.I.A", [False], NOW - DAY)
    state.apply_answer(state.bank.questions[question_id], True, NOW)

    assert state.histories[question_id].review.due_at < NOW + 6 * DAY
    assert not state.is_due(question_id, NOW + 6 * DAY)
    assert state.is_due(question_id, NOW + 7 * DAY)
