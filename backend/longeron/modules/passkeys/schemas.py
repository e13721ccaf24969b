"""Options and credentials use the JSON serialization of WebAuthn Level 3."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from longeron.core.schemas import ListSchema, RequestSchema, ResponseSchema
from longeron.modules.users.schemas import EmailAddress, TimezoneName

Base64Url = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]+$", max_length=16384)]
# WebAuthn limits a credential ID to 1023 bytes.
CredentialId = Annotated[Base64Url, StringConstraints(max_length=1364)]


class PasskeyRelyingParty(ResponseSchema):
    id: str
    name: str


class PasskeyUserEntity(ResponseSchema):
    id: str
    name: str
    display_name: str


class PasskeyAlgorithm(ResponseSchema):
    type: Literal["public-key"]
    alg: int


class PasskeyDescriptor(ResponseSchema):
    type: Literal["public-key"]
    id: str


class PasskeyAuthenticatorSelection(ResponseSchema):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyCreationOptions(ResponseSchema):
    rp: PasskeyRelyingParty
    user: PasskeyUserEntity
    challenge: str
    pub_key_cred_params: list[PasskeyAlgorithm]
    timeout: int
    exclude_credentials: list[PasskeyDescriptor]
    authenticator_selection: PasskeyAuthenticatorSelection
    attestation: Literal["none"]


class PasskeyRequestOptions(ResponseSchema):
    rp_id: str
    challenge: str
    timeout: int
    allow_credentials: list[PasskeyDescriptor]
    user_verification: Literal["required"]


class PasskeyCreationChallenge(ResponseSchema):
    challenge_id: UUID
    options: PasskeyCreationOptions


class PasskeyRequestChallenge(ResponseSchema):
    challenge_id: UUID
    options: PasskeyRequestOptions


class _AuthenticatorResponse(RequestSchema):
    client_data_json: Base64Url = Field(alias="clientDataJSON")


class AttestationResponse(_AuthenticatorResponse):
    attestation_object: Base64Url


class AssertionResponse(_AuthenticatorResponse):
    authenticator_data: Base64Url
    signature: Base64Url


class _Credential(RequestSchema):
    id: CredentialId
    raw_id: CredentialId
    type: Literal["public-key"]


class AttestationCredential(_Credential):
    response: AttestationResponse


class AssertionCredential(_Credential):
    response: AssertionResponse


class PasskeyAttestation(RequestSchema):
    challenge_id: UUID
    credential: AttestationCredential


class PasskeyAssertion(RequestSchema):
    challenge_id: UUID
    credential: AssertionCredential


class PasskeySignUpRequest(PasskeyAttestation):
    email: EmailAddress
    timezone: TimezoneName


class PasskeySummary(ResponseSchema):
    id: UUID
    provider_name: str | None
    created_at: datetime
    last_used_at: datetime | None


class PasskeyList(ListSchema[PasskeySummary]): ...
