"""Verifies StoreKit 2 signed transactions locally, with no request to Apple."""

from datetime import datetime
from typing import Literal
from uuid import UUID

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import AwareDatetime, Base64Bytes, BaseModel, Field, ValidationError

from longeron.modules.billing.receipts import InvalidReceiptError, PlanId, VerifiedPurchase
from longeron.modules.billing.stores.payload import StorePayload, describe_validation_error

# Apple's root also certifies developers' keys. These extensions identify the App Store's chain.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_AUTHORITY_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
INTRODUCTORY_OFFER_TYPE = 1

# The default policies are for TLS certificates, which have other extensions.
_LEAF_POLICY = verification.ExtensionPolicy.permit_all()
_AUTHORITY_POLICY = verification.ExtensionPolicy.permit_all().require_present(
    x509.BasicConstraints, verification.Criticality.AGNOSTIC, None
)


class _Header(BaseModel):
    # The DER certificates of the leaf, the intermediate authority and the root.
    x5c: list[Base64Bytes] = Field(min_length=3, max_length=3)


class _Transaction(StorePayload):
    """Apple's JWSTransactionDecodedPayload. Its dates are Unix times in milliseconds."""

    bundle_id: str
    environment: Literal["Production", "Sandbox"]
    product_id: PlanId
    original_transaction_id: str
    app_account_token: UUID | None = None
    offer_type: int | None = None
    offer_discount_type: str | None = None
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    signed_date: AwareDatetime


class AppleReceiptVerifier:
    def __init__(
        self, root_certificate: x509.Certificate, bundle_id: str, *, accept_sandbox: bool
    ) -> None:
        self._trust_store = verification.Store([root_certificate])
        self._bundle_id = bundle_id
        self._accept_sandbox = accept_sandbox

    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedPurchase:
        transaction = self._decode_transaction(receipt)
        if transaction.bundle_id != self._bundle_id:
            raise InvalidReceiptError(
                f"bundleId must be {self._bundle_id}, got {transaction.bundle_id}"
            )
        if transaction.environment == "Sandbox" and not self._accept_sandbox:
            raise InvalidReceiptError("a sandbox transaction requires ACCEPT_SANDBOX_PURCHASES")
        expires_at = transaction.expires_date
        return VerifiedPurchase(
            subscription_id=transaction.original_transaction_id,
            plan_id=transaction.product_id,
            account_id=transaction.app_account_token,
            is_trial=transaction.offer_type == INTRODUCTORY_OFFER_TYPE
            and transaction.offer_discount_type == "FREE_TRIAL",
            purchased_at=transaction.purchase_date,
            expires_at=min(expires_at, transaction.revocation_date or expires_at),
            reported_at=transaction.signed_date,
        )

    def _decode_transaction(self, receipt: str) -> _Transaction:
        try:
            token = jwt.decode_complete(receipt, options={"verify_signature": False})
            header = _Header.model_validate(token["header"])
            transaction = _Transaction.model_validate(token["payload"])
            # A phone keeps a transaction for longer than its certificate is valid.
            signing_key = self._verify_chain(header.x5c, transaction.signed_date)
            jwt.decode(receipt, jwt.Key.load(signing_key, "ES256"), algorithms=["ES256"])
        except ValidationError as error:
            raise InvalidReceiptError(describe_validation_error(error)) from error
        except (
            jwt.PyJWTError,
            verification.VerificationError,
            x509.InvalidVersion,
            OverflowError,
            ValueError,
        ) as error:
            raise InvalidReceiptError(f"signed transaction is invalid: {error}") from error
        return transaction

    def _verify_chain(self, x5c: list[bytes], signed_at: datetime) -> EllipticCurvePublicKey:
        """Return the key of the leaf if it chains to the configured root, ignoring `x5c[2]`."""
        leaf, intermediate = map(x509.load_der_x509_certificate, x5c[:2])
        verifier = (
            verification.PolicyBuilder()
            .store(self._trust_store)
            .time(signed_at)
            .extension_policies(ca_policy=_AUTHORITY_POLICY, ee_policy=_LEAF_POLICY)
            .build_client_verifier()
        )
        chain = verifier.verify(leaf, [intermediate]).chain
        _require_extension(chain[0], RECEIPT_SIGNING_OID)
        _require_extension(chain[1], INTERMEDIATE_AUTHORITY_OID)
        signing_key = leaf.public_key()
        if not isinstance(signing_key, EllipticCurvePublicKey):
            raise InvalidReceiptError("leaf certificate must have an elliptic curve key")
        return signing_key


def _require_extension(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> None:
    if all(extension.oid != oid for extension in certificate.extensions):
        raise InvalidReceiptError(f"certificate lacks extension {oid.dotted_string}")
