"""Sign-up, sign-in and token rotation.

Each refresh issues the next generation of tokens. A refresh token stays valid until the device
presents a token of a later generation, so a lost reply can be retried. Presenting it after that
indicates a copied token and revokes the login.
"""

from datetime import datetime
from uuid import UUID, uuid4

from longeron.core.database import commit_transaction
from longeron.core.errors import AuthenticationError
from longeron.core.rate_limits import limit_failed_attempts
from longeron.core.realtime import evict_user_connections
from longeron.modules.auth import repository
from longeron.modules.auth.models import DeviceLogin
from longeron.modules.auth.passwords import hash_password, verify_password
from longeron.modules.auth.schemas import Authentication, SignInRequest, SignUpRequest
from longeron.modules.auth.tokens import TokenClaims, TokenType, decode_token, encode_token
from longeron.modules.users import service as users
from longeron.modules.users.models import User


def register_user(request: SignUpRequest, now: datetime) -> User:
    return users.create_user(request.email, hash_password(request.password), request.timezone, now)


def verify_credentials(request: SignInRequest) -> User:
    with limit_failed_attempts(request.email):
        # Without the lock, a concurrent password change would not revoke this login.
        user = users.lock_user_by_email(request.email)
        is_match = verify_password(request.password, user.password_hash if user else None)
        if user is None or not is_match:
            raise AuthenticationError("invalid_credentials", "email or password is incorrect")
    return user


def replace_password(user: User, password: str, *, retained_login_id: UUID | None) -> None:
    """Set `password` and revoke every login of `user` except `retained_login_id`."""
    user.password_hash = hash_password(password)
    repository.delete_user_logins(user.id, retained_login_id)
    evict_user_connections(user.id)


def create_login(user: User, now: datetime) -> Authentication:
    login = DeviceLogin(id=uuid4(), user=user, created_at=now, confirmed_generation=0)
    repository.add_login(login)
    return _issue_tokens(login, 0, now)


def authenticate_access_token(access_token: str) -> DeviceLogin | None:
    claims = decode_token(TokenType.ACCESS, access_token)
    login = repository.find_login(claims.login_id) if claims else None
    if claims is None or login is None:
        return None
    if claims.generation > login.confirmed_generation:
        # Commit now: the row lock would otherwise block the device's parallel requests.
        repository.confirm_generation(login.id, claims.generation)
        commit_transaction()
    return login


def rotate_tokens(refresh_token: str, now: datetime) -> Authentication:
    claims = decode_token(TokenType.REFRESH, refresh_token)
    login = repository.find_login(claims.login_id) if claims else None
    if claims is None or login is None:
        raise AuthenticationError("invalid_refresh_token", "refreshToken is invalid or revoked")
    if claims.generation < login.confirmed_generation:
        _revoke_login(login)
        # Commit now: the error response rolls the request's transaction back.
        commit_transaction()
        raise AuthenticationError("invalid_refresh_token", "refreshToken was already rotated")
    repository.confirm_generation(login.id, claims.generation)
    return _issue_tokens(login, claims.generation + 1, now)


def revoke_refresh_token(refresh_token: str) -> None:
    claims = decode_token(TokenType.REFRESH, refresh_token)
    login = repository.find_login(claims.login_id) if claims else None
    if login is not None:
        _revoke_login(login)


def _revoke_login(login: DeviceLogin) -> None:
    repository.delete_login(login.id)
    evict_user_connections(login.user_id)


def _issue_tokens(login: DeviceLogin, generation: int, now: datetime) -> Authentication:
    claims = TokenClaims(login.user.id, login.id, generation)
    return Authentication(
        access_token=encode_token(TokenType.ACCESS, claims, now),
        refresh_token=encode_token(TokenType.REFRESH, claims, now),
        user=users.build_account(login.user, now),
    )
