"""Accepts the unsigned JSON receipts of the app's fake store (dev/billing/)."""

from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, ValidationError

from longeron.modules.billing.receipts import InvalidReceiptError, PlanId, VerifiedPurchase
from longeron.modules.billing.stores.payload import StorePayload, describe_validation_error


class _FakeReceipt(StorePayload):
    subscription_id: str
    plan_id: PlanId
    account_id: UUID
    is_trial: bool
    purchased_at: AwareDatetime
    expires_at: AwareDatetime
    reported_at: AwareDatetime


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedPurchase:
        try:
            return VerifiedPurchase(**_FakeReceipt.model_validate_json(receipt).model_dump())
        except ValidationError as error:
            raise InvalidReceiptError(describe_validation_error(error)) from error
