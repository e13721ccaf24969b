from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column, relationship

from longeron.core.database import Base
from longeron.modules.users.models import User, UserId


class Passkey(Base):
    __tablename__ = "passkeys"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Base64url, as in WebAuthn's JSON.
    credential_id: Mapped[str] = mapped_column(unique=True)
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    provider_name: Mapped[str | None]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()


class ChallengePurpose(StrEnum):
    SIGN_UP = "sign_up"
    SIGN_IN = "sign_in"
    ADD_PASSKEY = "add_passkey"
    CONFIRM_IDENTITY = "confirm_identity"


class PasskeyChallenge(Base):
    __tablename__ = "passkey_challenges"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null for sign-up and sign-in, which start without a user.
    user_id: Mapped[UserId | None] = mapped_column(index=True)
    purpose: Mapped[ChallengePurpose]
    value: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(index=True)
