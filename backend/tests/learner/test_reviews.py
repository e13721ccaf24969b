from datetime import timedelta

from longeron.modules.learner.history import update_history
from tests.learner.builders import NOW

DAY = timedelta(days=1)
MISSED_YESTERDAY = update_history(None, False, NOW - DAY)
CORRECTED_TODAY = update_history(MISSED_YESTERDAY, True, NOW)


def test_question_that_was_never_missed_is_not_scheduled():
    assert update_history(None, True, NOW).due_at is None


def test_miss_is_due_the_next_day():
    assert MISSED_YESTERDAY.due_at == NOW


def test_correct_answer_lengthens_the_interval():
    assert CORRECTED_TODAY.due_at > NOW + DAY


def test_two_correct_answers_clear_a_miss():
    assert update_history(CORRECTED_TODAY, True, NOW + 8 * DAY).due_at is None


def test_seven_day_rule_overrides_the_due_date():
    assert CORRECTED_TODAY.due_at < NOW + 6 * DAY
    assert not CORRECTED_TODAY.is_due(NOW + 6 * DAY)
    assert CORRECTED_TODAY.is_due(NOW + 7 * DAY)
