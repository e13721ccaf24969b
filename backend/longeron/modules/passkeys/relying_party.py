"""The WebAuthn relying party: its ID, its origins and the files that associate it with the app."""

from webauthn.helpers import bytes_to_base64url

from longeron.core.errors import NotFoundError, ServiceUnavailableError
from longeron.core.settings import get_settings

RELYING_PARTY_NAME = "Longeron"


def get_relying_party_id() -> str:
    domain = get_settings().passkey_domain
    if domain is None:
        raise ServiceUnavailableError("passkeys_unavailable", "PASSKEY_DOMAIN is not set")
    return domain


def get_expected_origins() -> list[str]:
    """iOS reports the domain's origin. Android reports the hash of the signing certificate."""
    settings = get_settings()
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [f"https://{get_relying_party_id()}", *android_origins, *settings.passkey_extra_origins]


def build_apple_association() -> dict[str, object]:
    settings = get_settings()
    if settings.apple_team_id is None:
        raise NotFoundError("setting", "APPLE_TEAM_ID")
    return {"webcredentials": {"apps": [f"{settings.apple_team_id}.{settings.application_id}"]}}


def build_android_association() -> list[dict[str, object]]:
    settings = get_settings()
    if not settings.android_certificate_fingerprints:
        raise NotFoundError("setting", "ANDROID_CERTIFICATE_FINGERPRINTS")
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.application_id,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]
