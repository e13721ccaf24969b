from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from longeron.core.database import db
from longeron.modules.billing.models import Subscription
from longeron.modules.billing.receipts import Store


def lock_subscription(store: Store, subscription_id: str) -> Subscription | None:
    """Lock `subscription_id` until the transaction ends, also when it has no row yet."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(subscription_id))))
    return db.session.get(Subscription, (store, subscription_id), populate_existing=True)


def save_subscription(subscription: Subscription) -> None:
    db.session.merge(subscription)


def find_last_expiring_subscription(user_id: UUID) -> Subscription | None:
    return db.session.scalar(
        select(Subscription)
        .where(Subscription.user_id == user_id)
        .order_by(Subscription.expires_at.desc())
        .limit(1)
    )


def list_subscriptions_expiring_after(store: Store, instant: datetime) -> Sequence[Subscription]:
    return db.session.scalars(
        select(Subscription).where(Subscription.store == store, Subscription.expires_at > instant)
    ).all()
