from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.database import Base
from longeron.modules.quotas.limits import Quota
from longeron.modules.users.models import UserId


class UsageCounter(Base):
    __tablename__ = "usage_counters"
    __table_args__ = (CheckConstraint("used_count >= 0", name="used_count_not_negative"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    period_key: Mapped[str] = mapped_column(primary_key=True)
    quota: Mapped[Quota] = mapped_column(primary_key=True)
    used_count: Mapped[int]
