"""Signals sent inside the transaction, with the `User` as sender, while the user is locked."""

from blinker import Signal

log_changed = Signal(
    "An entry was added, edited or deleted; a retry sends nothing. Keyword: `now`."
)
