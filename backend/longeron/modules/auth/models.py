from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column, relationship

from longeron.core.database import Base
from longeron.modules.users.models import User, UserId


class DeviceLogin(Base):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_logins"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime]
    # The newest token generation that the device has presented.
    confirmed_generation: Mapped[int]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)
