"""Argon2id password hashing."""

import secrets
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# OWASP's Argon2id parameters.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
# The allocator retains 19 MiB for each thread that has hashed, so only these threads hash.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password-hashing")
_UNMATCHABLE_HASH = _hasher.hash(secrets.token_hex())


def hash_password(password: str) -> str:
    return _executor.submit(_hasher.hash, _normalize_password(password)).result()


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that timing reveals no account."""
    expected_hash = password_hash or _UNMATCHABLE_HASH
    try:
        return _executor.submit(
            _hasher.verify, expected_hash, _normalize_password(password)
        ).result()
    except VerifyMismatchError:
        return False


def _normalize_password(password: str) -> str:
    """Keyboards encode the same accented letter in different ways."""
    return unicodedata.normalize("NFKC", password)
