from cryptography import x509

from longeron.core.settings import Settings
from longeron.modules.billing.receipts import ReceiptVerifier, Store
from longeron.modules.billing.stores.apple import AppleReceiptVerifier
from longeron.modules.billing.stores.google import GoogleReceiptVerifier
from longeron.modules.billing.stores.google_auth import ServiceAccountKey


def create_receipt_verifiers(settings: Settings) -> dict[Store, ReceiptVerifier]:
    """Return a verifier for each store that `settings` configures."""
    verifiers: dict[Store, ReceiptVerifier] = {}
    if certificate_file := settings.apple_root_certificate_file:
        verifiers[Store.APPLE] = AppleReceiptVerifier(
            x509.load_der_x509_certificate(certificate_file.read_bytes()),
            settings.application_id,
            accept_sandbox=settings.accept_sandbox_purchases,
        )
    if key_file := settings.google_service_account_file:
        verifiers[Store.GOOGLE] = GoogleReceiptVerifier(
            ServiceAccountKey.model_validate_json(key_file.read_bytes()),
            str(settings.google_play_api_url),
            settings.application_id,
            accept_sandbox=settings.accept_sandbox_purchases,
        )
    return verifiers
