"""Decides whether a verified purchase may change a stored subscription."""

from datetime import datetime
from uuid import UUID

from longeron.modules.billing.models import Subscription
from longeron.modules.billing.receipts import VerifiedPurchase


def is_outdated(purchase: VerifiedPurchase, subscription: Subscription) -> bool:
    """Return True for an earlier billing period, or an earlier report of the stored period."""
    return (purchase.purchased_at, purchase.reported_at) < (
        subscription.purchased_at,
        subscription.reported_at,
    )


def can_claim(
    user_id: UUID, purchase: VerifiedPurchase, subscription: Subscription, now: datetime
) -> bool:
    """A subscription changes owner only when it has lapsed and `user_id` buys it again."""
    is_repurchase = purchase.account_id == user_id and subscription.expires_at <= now
    return subscription.user_id == user_id or is_repurchase
