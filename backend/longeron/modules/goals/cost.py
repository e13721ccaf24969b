"""What a goal takes in questions, sessions and minutes."""

import math
from dataclasses import dataclass

from longeron.modules.sessions.selection.focus import FREE_DRILL_FOCUS_COUNT
from longeron.modules.sessions.selection.weak_areas import STANDARD_SESSION_LENGTH

# Includes reading the explanation.
SECONDS_PER_QUESTION = 50
MINUTE_STEP = 5
MAX_PREMIUM_DRILL_LENGTH = 20


@dataclass(frozen=True)
class Cost:
    minutes: int
    question_count: int = 0
    # Sessions that count toward the weekly quota.
    session_count: int = 0
    min_day_count: int = 1

    @property
    def study_minutes(self) -> int:
        """A goal without questions, such as booking a test, uses none of the study time."""
        return self.minutes if self.question_count else 0


def estimate_minutes(question_count: int) -> int:
    return MINUTE_STEP * math.ceil(question_count * SECONDS_PER_QUESTION / (60 * MINUTE_STEP))


def estimate_drill_cost(question_count: int, *, is_premium: bool) -> Cost:
    """A free drill has at most 10 of the goal's questions, and is filled to 15."""
    drill_length = MAX_PREMIUM_DRILL_LENGTH if is_premium else FREE_DRILL_FOCUS_COUNT
    session_count = math.ceil(question_count / drill_length)
    answer_count = question_count if is_premium else session_count * STANDARD_SESSION_LENGTH
    return Cost(estimate_minutes(answer_count), question_count, session_count)


def compute_drill_length(remaining_question_count: int) -> int:
    """Split the remaining questions into equal drills of at most MAX_PREMIUM_DRILL_LENGTH."""
    session_count = max(math.ceil(remaining_question_count / MAX_PREMIUM_DRILL_LENGTH), 1)
    return math.ceil(remaining_question_count / session_count)
