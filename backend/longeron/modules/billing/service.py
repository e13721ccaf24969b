"""Verifies store receipts and derives the user's plan from them."""

from datetime import datetime

from longeron.core.database import commit_transaction
from longeron.core.errors import ConflictError
from longeron.core.realtime import announce_change
from longeron.dependencies import get_dependencies
from longeron.modules.billing import repository
from longeron.modules.billing.models import Subscription
from longeron.modules.billing.receipts import Store, VerifiedPurchase
from longeron.modules.billing.rules import can_claim, is_outdated
from longeron.modules.billing.schemas import ActiveSubscription, Entitlement, PremiumLimits
from longeron.modules.quotas.limits import PLAN_LIMITS, Quota
from longeron.modules.users import service as users
from longeron.modules.users.models import Plan, User


def get_entitlement(user: User, now: datetime) -> Entitlement:
    subscription = repository.find_last_expiring_subscription(user.id)
    is_active = subscription is not None and subscription.expires_at > now
    limits = PLAN_LIMITS[Plan.PREMIUM]
    return Entitlement(
        plan=user.get_effective_plan(now),
        expires_at=user.plan_expires_at,
        trial_eligible=subscription is None and not user.trial_used,
        subscription=ActiveSubscription.model_validate(subscription) if is_active else None,
        available_stores=list(get_dependencies().receipt_verifiers),
        premium_limits=PremiumLimits(
            assistant_messages=limits.quotas[Quota.ASSISTANT_MESSAGE],
            exports=limits.quotas[Quota.EXPORT],
            projects=limits.project_count,
        ),
    )


def apply_receipt(user: User, store: Store, receipt: str, now: datetime) -> None:
    """Verify `receipt` and update the plan. Receipts may arrive repeatedly and in any order."""
    verifier = get_dependencies().receipt_verifiers.get(store)
    if verifier is None:
        raise ConflictError("store_not_configured", f"store {store} is not configured")
    # Releases the database connection for the duration of the request to the store.
    commit_transaction()
    purchase = verifier.verify_receipt(receipt, now)

    users.lock_user(user)
    previous_expiry = _get_subscription_expiry(user)
    _record_purchase(user, store, purchase, now)
    _update_plan(user, previous_expiry)


def _record_purchase(user: User, store: Store, purchase: VerifiedPurchase, now: datetime) -> None:
    stored = repository.lock_subscription(store, purchase.subscription_id)
    replaced_id = purchase.replaced_subscription_id
    replaced = repository.lock_subscription(store, replaced_id) if replaced_id else None
    predecessor = stored or replaced

    _require_ownership(user, purchase, predecessor, now)
    if purchase.is_trial:
        if user.trial_used and predecessor is None and purchase.expires_at > now:
            raise ConflictError("trial_already_used", f"user {user.id} has already had a trial")
        user.trial_used = True
    if stored and is_outdated(purchase, stored):
        return
    if replaced:
        replaced.expires_at = min(replaced.expires_at, now)
    repository.save_subscription(
        Subscription(
            store=store,
            id=purchase.subscription_id,
            user_id=user.id,
            plan_id=purchase.plan_id,
            is_trial=purchase.is_trial,
            purchased_at=purchase.purchased_at,
            expires_at=purchase.expires_at,
            reported_at=purchase.reported_at,
        )
    )


def _require_ownership(
    user: User, purchase: VerifiedPurchase, subscription: Subscription | None, now: datetime
) -> None:
    # The purchase of a deleted account has no buyer, so a new account can restore it.
    buyer = users.find_user(purchase.account_id) if purchase.account_id else None
    has_other_buyer = buyer is not None and buyer.id != user.id
    if has_other_buyer or (subscription and not can_claim(user.id, purchase, subscription, now)):
        raise ConflictError("purchase_already_claimed", "receipt belongs to another account")


def _get_subscription_expiry(user: User) -> datetime | None:
    subscription = repository.find_last_expiring_subscription(user.id)
    return subscription.expires_at if subscription else None


def _update_plan(user: User, previous_expiry: datetime | None) -> None:
    expiry = _get_subscription_expiry(user)
    if expiry is None or expiry == user.plan_expires_at:
        return
    # A receipt can extend, but not shorten, a plan that an operator set in the database.
    has_longer_manual_plan = user.plan is Plan.PREMIUM and (
        user.plan_expires_at is None
        or (user.plan_expires_at != previous_expiry and user.plan_expires_at > expiry)
    )
    if not has_longer_manual_plan:
        user.plan = Plan.PREMIUM
        user.plan_expires_at = expiry
        announce_change(user.id, "plan_changed")
