"""The rate limiter, with which each route declares its limits, and the limit on guesses."""

from collections.abc import Iterator
from contextlib import contextmanager

import limits
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug.exceptions import TooManyRequests

_FAILED_ATTEMPT_LIMIT = limits.parse("10 per 15 minutes")

limiter = Limiter(get_remote_address, headers_enabled=True)


@contextmanager
def limit_failed_attempts(key: str) -> Iterator[None]:
    """Count the attempt first, so that concurrent ones are limited. A success resets the count."""
    if limiter.enabled and not limiter.limiter.hit(_FAILED_ATTEMPT_LIMIT, key):
        raise TooManyRequests
    yield
    limiter.limiter.clear(_FAILED_ATTEMPT_LIMIT, key)
