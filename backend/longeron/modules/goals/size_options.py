"""Checks a requested size and due date against the options that were offered."""

from collections.abc import Sequence
from datetime import date

from longeron.core.errors import InvalidInputError
from longeron.modules.goals.requests import ReplanRequest
from longeron.modules.goals.schemas import GoalSizeOption


def resolve_size_and_due_date(
    options: Sequence[GoalSizeOption],
    request: ReplanRequest,
    default_target: int,
    default_due_date: date,
) -> tuple[GoalSizeOption, date]:
    """A larger size without a date moves `default_due_date` to the first date that fits."""
    options_by_target = {option.target_value: option for option in options}
    target_value = request.target_value or default_target
    option = options_by_target.get(target_value)
    if option is None:
        message = f"targetValue must be one of {list(options_by_target)}, got {target_value}"
        raise InvalidInputError("size_not_offered", message, field="targetValue")
    earliest_date, latest_date = option.earliest_due_date, option.latest_due_date
    due_date = request.due_date or max(default_due_date, earliest_date)
    if not earliest_date <= due_date <= latest_date:
        message = f"dueDate must be between {earliest_date} and {latest_date}, got {due_date}"
        raise InvalidInputError("due_date_out_of_range", message, field="dueDate")
    return option, due_date
