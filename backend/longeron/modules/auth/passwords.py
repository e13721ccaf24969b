"""Argon2id password hashing."""

import secrets
import unicodedata
from threading import BoundedSemaphore

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's Argon2id parameters. Each running hash holds 19 MiB, so the semaphore bounds memory.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
_hashing_semaphore = BoundedSemaphore(4)
_UNMATCHABLE_HASH = _hasher.hash(secrets.token_hex())


def hash_password(password: str) -> str:
    with _hashing_semaphore:
        return _hasher.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that timing reveals no account."""
    try:
        with _hashing_semaphore:
            return _hasher.verify(password_hash or _UNMATCHABLE_HASH, _normalize_password(password))
    except VerifyMismatchError:
        return False


def _normalize_password(password: str) -> str:
    """Keyboards encode the same accented letter in different ways."""
    return unicodedata.normalize("NFKC", password)
