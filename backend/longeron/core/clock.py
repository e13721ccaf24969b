"""Access to the current time. Views and tasks read it once and pass it to services."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
