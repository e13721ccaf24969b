"""Account changes that require the password or a passkey in addition to the access token."""

from datetime import datetime
from uuid import UUID

from longeron.core.errors import InvalidInputError
from longeron.core.rate_limits import limit_failed_attempts
from longeron.core.realtime import evict_user_connections
from longeron.modules.account.schemas import IdentityProof, PasswordChange
from longeron.modules.auth import service as auth
from longeron.modules.auth.passwords import verify_password
from longeron.modules.passkeys import service as passkeys
from longeron.modules.passkeys.schemas import PasskeyCreationChallenge
from longeron.modules.users import service as users
from longeron.modules.users.models import User


def delete_account(user: User, proof: IdentityProof, now: datetime) -> None:
    _verify_identity(user, proof, now)
    users.delete_user(user)
    evict_user_connections(user.id)


def change_password(user: User, change: PasswordChange, login_id: UUID, now: datetime) -> None:
    _verify_identity(user, change, now)
    auth.replace_password(user, change.new_password, retained_login_id=login_id)


def start_passkey_registration(
    user: User, proof: IdentityProof, now: datetime
) -> PasskeyCreationChallenge:
    _verify_identity(user, proof, now)
    return passkeys.start_registration(user, now)


def _verify_identity(user: User, proof: IdentityProof, now: datetime) -> None:
    """A failure has status 422, because clients treat 401 as an expired access token."""
    with limit_failed_attempts(str(user.id)):
        if proof.passkey is not None:
            passkeys.finish_confirmation(user, proof.passkey, now)
        elif proof.password is None or not verify_password(proof.password, user.password_hash):
            raise InvalidInputError("incorrect_password", "password is incorrect", field="password")
