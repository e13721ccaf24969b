"""A software WebAuthn authenticator that holds one ES256 passkey."""

import json
import secrets
from hashlib import sha256
from typing import Any
from uuid import UUID

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from webauthn.helpers import bytes_to_base64url, encode_cbor
from webauthn.helpers.cose import COSECRV, COSEKTY, COSEAlgorithmIdentifier, COSEKey

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
ATTESTED_DATA_FLAG = 0x40

JsonObject = dict[str, Any]


class SoftwareAuthenticator:
    def __init__(self) -> None:
        self.origin = "https://longeron.test"
        self.aaguid = UUID(int=0)
        self.flags = USER_PRESENT_FLAG | USER_VERIFIED_FLAG
        # Synced passkeys keep no counter and always report 0.
        self.sign_count = 0
        self.credential_id = secrets.token_bytes(16)
        self.private_key = ec.generate_private_key(ec.SECP256R1())

    def create_attestation(self, challenge: JsonObject) -> JsonObject:
        """Answer a `PasskeyCreationChallenge`."""
        options = challenge["options"]
        authenticator_data = b"".join(
            [
                self._build_authenticator_data(options["rp"]["id"], ATTESTED_DATA_FLAG),
                self.aaguid.bytes,
                len(self.credential_id).to_bytes(2),
                self.credential_id,
                self._encode_public_key(),
            ]
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        response = {
            "clientDataJSON": self._build_client_data("webauthn.create", options),
            "attestationObject": encode_cbor(attestation),
        }
        return self._build_body(challenge, response)

    def create_assertion(self, challenge: JsonObject) -> JsonObject:
        """Answer a `PasskeyRequestChallenge`."""
        options = challenge["options"]
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_authenticator_data(options["rpId"])
        signed_data = authenticator_data + sha256(client_data).digest()
        response = {
            "clientDataJSON": client_data,
            "authenticatorData": authenticator_data,
            "signature": self.private_key.sign(signed_data, ec.ECDSA(SHA256())),
        }
        return self._build_body(challenge, response)

    def _build_authenticator_data(self, relying_party_id: str, extra_flags: int = 0) -> bytes:
        relying_party_hash = sha256(relying_party_id.encode()).digest()
        return relying_party_hash + bytes([self.flags | extra_flags]) + self.sign_count.to_bytes(4)

    def _build_client_data(self, ceremony_type: str, options: JsonObject) -> bytes:
        fields = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields).encode()

    def _encode_public_key(self) -> bytes:
        point = self.private_key.public_key().public_numbers()
        return encode_cbor(
            {
                COSEKey.KTY: COSEKTY.EC2,
                COSEKey.ALG: COSEAlgorithmIdentifier.ECDSA_SHA_256,
                COSEKey.CRV: COSECRV.P256,
                COSEKey.X: point.x.to_bytes(32),
                COSEKey.Y: point.y.to_bytes(32),
            }
        )

    def _build_body(self, challenge: JsonObject, response: dict[str, bytes]) -> JsonObject:
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "challengeId": challenge["challengeId"],
            "credential": {
                "id": credential_id,
                "rawId": credential_id,
                "type": "public-key",
                "response": {name: bytes_to_base64url(value) for name, value in response.items()},
            },
        }
