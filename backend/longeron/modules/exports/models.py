from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.database import Base
from longeron.modules.users.models import UserId


class LogExport(Base):
    """One use of the export quota, kept so that it is refunded at most once."""

    __tablename__ = "log_exports"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    period_key: Mapped[str]
    is_refunded: Mapped[bool] = mapped_column(default=False)
