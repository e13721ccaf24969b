"""Sign-up, sign-in and identity confirmation by passkey, and a user's list of passkeys."""

from datetime import datetime
from uuid import UUID, uuid4

from longeron.core.errors import ConflictError, InvalidInputError, NotFoundError
from longeron.modules.passkeys import repository
from longeron.modules.passkeys.challenges import (
    consume_challenge,
    issue_creation_challenge,
    issue_request_challenge,
)
from longeron.modules.passkeys.models import ChallengePurpose, Passkey
from longeron.modules.passkeys.providers import PROVIDER_NAMES
from longeron.modules.passkeys.schemas import (
    AttestationCredential,
    PasskeyAssertion,
    PasskeyAttestation,
    PasskeyCreationChallenge,
    PasskeyList,
    PasskeyRequestChallenge,
    PasskeySignUpRequest,
    PasskeySummary,
)
from longeron.modules.passkeys.verification import verify_assertion, verify_attestation
from longeron.modules.users import service as users
from longeron.modules.users.models import User

MAX_PASSKEY_COUNT = 10


def start_sign_up(email: str, now: datetime) -> PasskeyCreationChallenge:
    # Refuse before the phone stores a passkey that would belong to no account.
    if users.find_user_by_email(email) is not None:
        raise users.EmailTakenError(email)
    return issue_creation_challenge(ChallengePurpose.SIGN_UP, None, email, now)


def finish_sign_up(request: PasskeySignUpRequest, now: datetime) -> User:
    challenge = consume_challenge(request.challenge_id, ChallengePurpose.SIGN_UP, None, now)
    user = users.create_user(
        request.email, None, request.timezone, now, user_id=request.challenge_id
    )
    _register_credential(user, request.credential, challenge, now)
    return user


def start_sign_in(now: datetime) -> PasskeyRequestChallenge:
    return issue_request_challenge(ChallengePurpose.SIGN_IN, None, now)


def finish_sign_in(assertion: PasskeyAssertion, now: datetime) -> User:
    return _authenticate_passkey(assertion, ChallengePurpose.SIGN_IN, None, now).user


def start_confirmation(user: User, now: datetime) -> PasskeyRequestChallenge:
    return issue_request_challenge(ChallengePurpose.CONFIRM_IDENTITY, user.id, now)


def finish_confirmation(user: User, assertion: PasskeyAssertion, now: datetime) -> None:
    _authenticate_passkey(assertion, ChallengePurpose.CONFIRM_IDENTITY, user.id, now)


def start_registration(user: User, now: datetime) -> PasskeyCreationChallenge:
    _validate_passkey_count(user)
    return issue_creation_challenge(ChallengePurpose.ADD_PASSKEY, user.id, user.email, now)


def finish_registration(user: User, request: PasskeyAttestation, now: datetime) -> PasskeySummary:
    challenge = consume_challenge(request.challenge_id, ChallengePurpose.ADD_PASSKEY, user.id, now)
    users.lock_user(user)
    _validate_passkey_count(user)
    passkey = _register_credential(user, request.credential, challenge, now)
    return PasskeySummary.model_validate(passkey)


def list_passkeys(user: User) -> PasskeyList:
    items = [PasskeySummary.model_validate(row) for row in repository.list_passkeys(user.id)]
    return PasskeyList(items=items, next_cursor=None)


def delete_passkey(user: User, passkey_id: UUID) -> None:
    users.lock_user(user)
    passkey_ids = [passkey.id for passkey in repository.list_passkeys(user.id)]
    if passkey_id not in passkey_ids:
        raise NotFoundError("passkey", passkey_id)
    if user.password_hash is None and len(passkey_ids) == 1:
        raise ConflictError(
            "last_sign_in_method", f"passkey {passkey_id} is the account's only credential"
        )
    repository.delete_passkey(passkey_id)


def delete_all_passkeys(user: User) -> None:
    repository.delete_user_passkeys(user.id)


def _validate_passkey_count(user: User) -> None:
    if len(repository.list_passkeys(user.id)) >= MAX_PASSKEY_COUNT:
        raise ConflictError(
            "too_many_passkeys", f"an account can have at most {MAX_PASSKEY_COUNT} passkeys"
        )


def _register_credential(
    user: User, credential: AttestationCredential, challenge: bytes, now: datetime
) -> Passkey:
    registration = verify_attestation(credential, challenge)
    passkey = Passkey(
        id=uuid4(),
        user_id=user.id,
        credential_id=credential.id,
        public_key=registration.credential_public_key,
        sign_count=registration.sign_count,
        provider_name=PROVIDER_NAMES.get(registration.aaguid),
        created_at=now,
    )
    if not repository.insert_passkey(passkey):
        raise ConflictError("duplicate_passkey", "credential.id is already registered")
    return passkey


def _authenticate_passkey(
    assertion: PasskeyAssertion, purpose: ChallengePurpose, user_id: UUID | None, now: datetime
) -> Passkey:
    """Verify `assertion`. When `user_id` is set, the passkey must belong to that user."""
    challenge = consume_challenge(assertion.challenge_id, purpose, user_id, now)
    passkey = repository.find_passkey_for_update(assertion.credential.id)
    if passkey is None or (user_id is not None and passkey.user_id != user_id):
        raise InvalidInputError("unknown_passkey", "credential.id is not registered")
    passkey.sign_count = verify_assertion(assertion.credential, challenge, passkey).new_sign_count
    passkey.last_used_at = now
    return passkey
