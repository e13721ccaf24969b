"""Verifies purchase tokens with the Google Play Developer API (purchases.subscriptionsv2.get)."""

import logging
import re
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

import httpx
from pydantic import AwareDatetime, Field, ValidationError

from longeron.core.errors import ConflictError, ServiceUnavailableError
from longeron.modules.billing.receipts import InvalidReceiptError, PlanId, VerifiedPurchase
from longeron.modules.billing.stores.google_auth import AccessTokenCache, ServiceAccountKey
from longeron.modules.billing.stores.payload import StorePayload, describe_validation_error

logger = logging.getLogger(__name__)

# A verification makes up to two requests within the app's timeout of 15 seconds.
REQUEST_TIMEOUT_SECONDS = 6
# The token becomes one segment of a URL path.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}
# A canceled subscription does not renew, and gives access until it expires.
ENTITLED_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_CANCELED",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
}


class _LineItem(StorePayload):
    product_id: PlanId
    expiry_time: AwareDatetime | None = None
    offer_phase: dict[str, object] = Field(default_factory=dict)


class _AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: UUID | None = None


class _SubscriptionPurchase(StorePayload):
    """Google's SubscriptionPurchaseV2. It has no `start_time` before the first payment."""

    subscription_state: str
    start_time: AwareDatetime | None = None
    line_items: list[_LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()
    test_purchase: dict[str, object] | None = None


class GoogleReceiptVerifier:
    def __init__(
        self, key: ServiceAccountKey, api_url: str, package_name: str, *, accept_sandbox: bool
    ) -> None:
        self._client = httpx.Client(
            base_url=f"{api_url.rstrip('/')}/androidpublisher/v3/applications/{package_name}",
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        self._token_cache = AccessTokenCache(key, self._client)
        self._accept_sandbox = accept_sandbox

    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError(f"receipt must match {PURCHASE_TOKEN_PATTERN.pattern}")
        try:
            purchase = _SubscriptionPurchase.model_validate(self._fetch_purchase(receipt, now))
        except ValidationError as error:
            raise InvalidReceiptError(describe_validation_error(error)) from error
        if purchase.test_purchase is not None and not self._accept_sandbox:
            raise InvalidReceiptError("a test purchase requires ACCEPT_SANDBOX_PURCHASES")

        item = purchase.line_items[0]
        state = purchase.subscription_state
        if purchase.start_time is None or item.expiry_time is None:
            raise ConflictError("purchase_pending", f"purchase is unpaid, in state {state}")
        return VerifiedPurchase(
            subscription_id=receipt,
            plan_id=item.product_id,
            account_id=purchase.external_account_identifiers.obfuscated_external_account_id,
            is_trial="freeTrial" in item.offer_phase,
            purchased_at=purchase.start_time,
            expires_at=item.expiry_time if state in ENTITLED_STATES else min(item.expiry_time, now),
            reported_at=now,
            replaced_subscription_id=purchase.linked_purchase_token,
        )

    def _fetch_purchase(self, purchase_token: str, now: datetime) -> object:
        try:
            response = self._client.get(
                f"/purchases/subscriptionsv2/tokens/{purchase_token}",
                headers={"Authorization": f"Bearer {self._token_cache.get_access_token(now)}"},
            )
            if response.status_code in UNKNOWN_TOKEN_STATUSES:
                raise InvalidReceiptError("purchase token is unknown for this package name")
            return response.raise_for_status().json()
        except (httpx.HTTPError, ValueError) as error:
            cause = repr(error).replace(purchase_token, "<purchase token>")
            logger.error("Google Play Developer API request failed: %s", cause)
            raise ServiceUnavailableError(
                "store_unavailable", "the Google Play Developer API is unavailable; retry"
            ) from error
