from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.database import Base
from longeron.modules.users.models import UserId


class PasswordResetCode(Base):
    """A user's latest reset code. A new code replaces it."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    remaining_attempt_count: Mapped[int]
