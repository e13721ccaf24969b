"""Sent inside the transaction, with the locked `User` as sender and `now` as keyword."""

from blinker import Signal

certification_changed = Signal("The profile, checklist or results changed, or a pass expired.")
