"""Verifies the responses of an authenticator."""

from webauthn import verify_authentication_response, verify_registration_response
from webauthn.authentication.verify_authentication_response import VerifiedAuthentication
from webauthn.helpers import bytes_to_base64url
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.registration.verify_registration_response import VerifiedRegistration

from longeron.core.errors import InvalidInputError
from longeron.modules.passkeys.models import Passkey
from longeron.modules.passkeys.relying_party import get_expected_origins, get_relying_party_id
from longeron.modules.passkeys.schemas import AssertionCredential, AttestationCredential


def verify_attestation(credential: AttestationCredential, challenge: bytes) -> VerifiedRegistration:
    try:
        registration = verify_registration_response(
            credential=credential.model_dump(by_alias=True),
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=get_expected_origins(),
            require_user_verification=True,
        )
    except WebAuthnException as error:
        raise _build_verification_error(error) from error
    if bytes_to_base64url(registration.credential_id) != credential.id:
        raise InvalidInputError("invalid_passkey", "credential.id differs from the attested ID")
    return registration


def verify_assertion(
    credential: AssertionCredential, challenge: bytes, passkey: Passkey
) -> VerifiedAuthentication:
    try:
        return verify_authentication_response(
            credential=credential.model_dump(by_alias=True),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=get_expected_origins(),
            require_user_verification=True,
        )
    # Registration does not load the public key, so a malformed key raises a built-in error here.
    except (WebAuthnException, TypeError, ValueError) as error:
        raise _build_verification_error(error) from error


def _build_verification_error(cause: Exception) -> InvalidInputError:
    return InvalidInputError("invalid_passkey", f"credential failed verification: {cause!r}")
