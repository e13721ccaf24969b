"""Account recovery by a code that is sent to the user's e-mail address."""

from datetime import datetime, timedelta

from longeron.core.background import run_in_background
from longeron.core.database import commit_transaction
from longeron.core.errors import InvalidInputError, ServiceUnavailableError
from longeron.dependencies import get_dependencies
from longeron.modules.auth import service as auth
from longeron.modules.auth.passwords import hash_password, verify_password
from longeron.modules.mail.sender import MailSender
from longeron.modules.passkeys import service as passkeys
from longeron.modules.password_reset import repository
from longeron.modules.password_reset.codes import (
    CODE_LIFETIME_MINUTES,
    build_code_message,
    generate_code,
)
from longeron.modules.password_reset.models import PasswordResetCode
from longeron.modules.password_reset.schemas import PasswordResetRequest
from longeron.modules.users import service as users
from longeron.modules.users.models import User

MAX_ATTEMPT_COUNT = 5


def request_code(email: str, now: datetime) -> None:
    """Look `email` up in the background, so that the response time does not depend on it."""
    mail_sender = get_dependencies().mail_sender
    if mail_sender is None:
        raise ServiceUnavailableError("mail_unavailable", "MAIL_SERVER is not set")
    # Not a Celery task: the database broker would retain `email` after the account's deletion.
    run_in_background(lambda: _send_code(mail_sender, email, now))


def reset_password(request: PasswordResetRequest, now: datetime) -> User:
    """Set the password, and revoke every login and passkey that an attacker may have created."""
    user = users.lock_user_by_email(request.email)
    code_hash = repository.consume_attempt(user.id, now) if user else None
    is_match = verify_password(request.code, code_hash)
    if user is None or not is_match:
        # Commit now: the error response would roll the consumed attempt back.
        commit_transaction()
        raise InvalidInputError(
            "invalid_reset_code", "code is incorrect, expired or out of attempts", field="code"
        )
    repository.delete_code(user.id)
    passkeys.delete_all_passkeys(user)
    auth.replace_password(user, request.new_password, retained_login_id=None)
    return user


def _send_code(mail_sender: MailSender, email: str, now: datetime) -> None:
    code = generate_code()
    # Hash before the lookup, so that an unknown `email` causes the same CPU load.
    code_hash = hash_password(code)
    user = users.lock_user_by_email(email)
    if user is None:
        return
    repository.save_code(
        PasswordResetCode(
            user_id=user.id,
            code_hash=code_hash,
            expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
            remaining_attempt_count=MAX_ATTEMPT_COUNT,
        )
    )
    commit_transaction()
    mail_sender.send_message(build_code_message(email, code))
