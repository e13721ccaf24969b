"""Issues and consumes the single-use challenges that start a WebAuthn ceremony."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from webauthn import generate_authentication_options, generate_registration_options
from webauthn.helpers import base64url_to_bytes, generate_challenge, options_to_json_dict
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from longeron.core.database import commit_transaction
from longeron.core.errors import InvalidInputError
from longeron.modules.passkeys import repository
from longeron.modules.passkeys.models import ChallengePurpose, PasskeyChallenge
from longeron.modules.passkeys.relying_party import RELYING_PARTY_NAME, get_relying_party_id
from longeron.modules.passkeys.schemas import (
    PasskeyCreationChallenge,
    PasskeyCreationOptions,
    PasskeyRequestChallenge,
    PasskeyRequestOptions,
)

CHALLENGE_LIFETIME = timedelta(minutes=5)
_TIMEOUT_MILLISECONDS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)


def issue_creation_challenge(
    purpose: ChallengePurpose, user_id: UUID | None, email: str, now: datetime
) -> PasskeyCreationChallenge:
    """The user handle is `user_id`. A sign-up uses the challenge ID, which becomes the user ID."""
    challenge = _create_challenge(purpose, user_id, now)
    options = generate_registration_options(
        rp_id=get_relying_party_id(),
        rp_name=RELYING_PARTY_NAME,
        user_id=(user_id or challenge.id).bytes,
        user_name=email,
        challenge=challenge.value,
        timeout=_TIMEOUT_MILLISECONDS,
        exclude_credentials=_list_descriptors(user_id),
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
    )
    return PasskeyCreationChallenge(
        challenge_id=challenge.id,
        options=PasskeyCreationOptions.model_validate(options_to_json_dict(options)),
    )


def issue_request_challenge(
    purpose: ChallengePurpose, user_id: UUID | None, now: datetime
) -> PasskeyRequestChallenge:
    challenge = _create_challenge(purpose, user_id, now)
    options = generate_authentication_options(
        rp_id=get_relying_party_id(),
        challenge=challenge.value,
        timeout=_TIMEOUT_MILLISECONDS,
        allow_credentials=_list_descriptors(user_id),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return PasskeyRequestChallenge(
        challenge_id=challenge.id,
        options=PasskeyRequestOptions.model_validate(options_to_json_dict(options)),
    )


def consume_challenge(
    challenge_id: UUID, purpose: ChallengePurpose, user_id: UUID | None, now: datetime
) -> bytes:
    value = repository.pop_challenge_value(challenge_id, purpose, user_id, now)
    if value is None:
        raise InvalidInputError(
            "invalid_challenge",
            f"challenge {challenge_id} is expired, used, or not issued for {purpose}",
        )
    # Commit now: a failed verification would otherwise roll back and restore the challenge.
    commit_transaction()
    return value


def _create_challenge(
    purpose: ChallengePurpose, user_id: UUID | None, now: datetime
) -> PasskeyChallenge:
    repository.delete_expired_challenges(now)
    challenge = PasskeyChallenge(
        id=uuid4(),
        user_id=user_id,
        purpose=purpose,
        value=generate_challenge(),
        expires_at=now + CHALLENGE_LIFETIME,
    )
    repository.add_challenge(challenge)
    return challenge


def _list_descriptors(user_id: UUID | None) -> list[PublicKeyCredentialDescriptor]:
    if user_id is None:
        return []
    return [
        PublicKeyCredentialDescriptor(id=base64url_to_bytes(passkey.credential_id))
        for passkey in repository.list_passkeys(user_id)
    ]
