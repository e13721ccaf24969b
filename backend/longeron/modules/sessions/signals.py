"""Signals sent inside the transaction, with the `User` as sender, while the user is locked."""

from blinker import Signal

answers_recorded = Signal(
    "New answers were applied; a retry sends nothing. Keywords: `session`, `answers`, `now`."
)
session_completed = Signal("A session was completed, sent once. Keywords: `session`, `now`.")
