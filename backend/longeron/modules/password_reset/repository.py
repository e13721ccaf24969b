from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update

from longeron.core.database import db
from longeron.modules.password_reset.models import PasswordResetCode


def save_code(code: PasswordResetCode) -> None:
    db.session.merge(code)


def consume_attempt(user_id: UUID, now: datetime) -> str | None:
    """Return the code's hash, or None when the code is absent, expired or out of attempts."""
    return db.session.scalar(
        update(PasswordResetCode)
        .where(
            PasswordResetCode.user_id == user_id,
            PasswordResetCode.expires_at > now,
            PasswordResetCode.remaining_attempt_count > 0,
        )
        .values(remaining_attempt_count=PasswordResetCode.remaining_attempt_count - 1)
        .returning(PasswordResetCode.code_hash)
    )


def delete_code(user_id: UUID) -> None:
    db.session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user_id))
