"""Signals sent inside the transaction, with the `User` as sender and `now` as keyword."""

from blinker import Signal

account_updated = Signal("The target areas, exam dates, weekly goal, name or time zone changed.")
passed_areas_changed = Signal("`User.passed_areas` changed.")
