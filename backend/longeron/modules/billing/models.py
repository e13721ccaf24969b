from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from longeron.core.database import Base
from longeron.modules.billing.receipts import PlanId, Store
from longeron.modules.users.models import UserId


class Subscription(Base):
    """The newest verified state of a store subscription. See `VerifiedPurchase` for the fields."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    plan_id: Mapped[PlanId]
    is_trial: Mapped[bool]
    purchased_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    reported_at: Mapped[datetime]
