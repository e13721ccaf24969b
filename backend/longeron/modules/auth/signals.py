"""Sent with the `User` as sender and `now` as keyword."""

from blinker import Signal

request_authenticated = Signal("A request's access token was accepted. Its view has not run yet.")
