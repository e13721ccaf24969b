from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select

from longeron.core.database import db, try_insert_row
from longeron.modules.passkeys.models import ChallengePurpose, Passkey, PasskeyChallenge


def list_passkeys(user_id: UUID) -> Sequence[Passkey]:
    return db.session.scalars(
        select(Passkey).where(Passkey.user_id == user_id).order_by(Passkey.created_at)
    ).all()


def find_passkey_for_update(credential_id: str) -> Passkey | None:
    return db.session.scalar(
        select(Passkey).where(Passkey.credential_id == credential_id).with_for_update()
    )


def insert_passkey(passkey: Passkey) -> bool:
    """Return False when `passkey.credential_id` is already registered."""
    return try_insert_row(passkey)


def delete_passkey(passkey_id: UUID) -> None:
    db.session.execute(delete(Passkey).where(Passkey.id == passkey_id))


def delete_user_passkeys(user_id: UUID) -> None:
    db.session.execute(delete(Passkey).where(Passkey.user_id == user_id))


def add_challenge(challenge: PasskeyChallenge) -> None:
    db.session.add(challenge)


def pop_challenge_value(
    challenge_id: UUID, purpose: ChallengePurpose, user_id: UUID | None, now: datetime
) -> bytes | None:
    """Delete the matching unexpired challenge and return its value."""
    return db.session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.id == challenge_id,
            PasskeyChallenge.purpose == purpose,
            PasskeyChallenge.user_id == user_id,
            PasskeyChallenge.expires_at > now,
        )
        .returning(PasskeyChallenge.value)
    )


def delete_expired_challenges(now: datetime) -> None:
    db.session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= now))
