"""Encodes and decodes the access and refresh JWTs."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

import jwt

from longeron.core.settings import get_settings

_ALGORITHM = "HS256"


class TokenType(StrEnum):
    ACCESS = "access"
    REFRESH = "refresh"


TOKEN_LIFETIMES = {TokenType.ACCESS: timedelta(minutes=15), TokenType.REFRESH: timedelta(days=90)}


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    login_id: UUID
    generation: int


def encode_token(token_type: TokenType, claims: TokenClaims, now: datetime) -> str:
    payload = {
        "aud": token_type.value,
        "sub": str(claims.user_id),
        "sid": str(claims.login_id),
        "generation": claims.generation,
        "exp": now + TOKEN_LIFETIMES[token_type],
    }
    return jwt.encode(payload, _get_signing_key(), _ALGORITHM)


def decode_token(token_type: TokenType, token: str) -> TokenClaims | None:
    """Return None when `token` is malformed, forged, expired or of another type."""
    try:
        payload = jwt.decode(token, _get_signing_key(), [_ALGORITHM], audience=token_type.value)
    except jwt.InvalidTokenError:
        return None
    return TokenClaims(UUID(payload["sub"]), UUID(payload["sid"]), payload["generation"])


def _get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), _ALGORITHM)
