"""The contract between the billing service and the verifier of each store."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from longeron.core.errors import InvalidInputError


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class PlanId(StrEnum):
    """The product identifiers, which are the same in both stores."""

    MONTHLY = "premium_monthly"
    ANNUAL = "premium_annual"


@dataclass(frozen=True)
class VerifiedPurchase:
    # Constant across renewals: Apple's original transaction id, or Google's purchase token.
    subscription_id: str
    plan_id: PlanId
    # The user id that the app attached to the purchase. None for a purchase outside the app.
    account_id: UUID | None
    is_trial: bool
    purchased_at: datetime
    # The end of access: the end of the paid period, or the time of a revocation.
    expires_at: datetime
    # The time at which the store reported these values.
    reported_at: datetime
    replaced_subscription_id: str | None = None


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedPurchase:
        """Return the purchase, also when it is expired or revoked, or raise an `ApiError`."""
        ...


class InvalidReceiptError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_receipt", message, field="receipt")
