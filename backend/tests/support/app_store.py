"""A certificate chain with the structure of the App Store's, and transactions signed with it."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

DER_NULL = b"\x05\x00"


def get_time_in_days(day_count):
    """Return a time relative to now, in whole seconds so that it survives any encoding."""
    return datetime.now(UTC).replace(microsecond=0) + timedelta(days=day_count)


def issue_certificate(name, key, issuer_name, issuer_key, *, oid=None, expires_in_days=365):
    builder = x509.CertificateBuilder(
        issuer_name=x509.Name.from_rfc4514_string(f"CN={issuer_name}"),
        subject_name=x509.Name.from_rfc4514_string(f"CN={name}"),
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=get_time_in_days(-365),
        not_valid_after=get_time_in_days(expires_in_days),
    ).add_extension(x509.BasicConstraints(ca=name != "leaf", path_length=None), critical=True)
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL)
        builder = builder.add_extension(extension, critical=False)
    return builder.sign(issuer_key, hashes.SHA384()).public_bytes(Encoding.DER)


class AppStoreSigner:
    def __init__(
        self,
        intermediate_oid="1.2.840.113635.100.6.2.1",
        leaf_oid="1.2.840.113635.100.6.11.1",
        leaf_expires_in_days=365,
    ):
        root_key = ec.generate_private_key(ec.SECP384R1())
        intermediate_key = ec.generate_private_key(ec.SECP384R1())
        self.signing_key = ec.generate_private_key(ec.SECP256R1())
        self.root = issue_certificate("root", root_key, "root", root_key)
        intermediate = issue_certificate(
            "intermediate", intermediate_key, "root", root_key, oid=intermediate_oid
        )
        leaf = issue_certificate(
            "leaf",
            self.signing_key,
            "intermediate",
            intermediate_key,
            oid=leaf_oid,
            expires_in_days=leaf_expires_in_days,
        )
        self.chain = [leaf, intermediate, self.root]

    def sign_transaction(self, **overrides):
        fields = {
            "bundleId": "com.longeron.app",
            "environment": "Production",
            "productId": "premium_monthly",
            "originalTransactionId": "2000000000000001",
            "purchaseDate": get_time_in_days(0),
            "expiresDate": get_time_in_days(30),
            "signedDate": get_time_in_days(0),
            **overrides,
        }
        payload = {
            name: int(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in fields.items()
        }
        x5c = [b64encode(certificate).decode() for certificate in self.chain]
        key = jwt.Key.load(self.signing_key, "ES256")
        return jwt.encode(payload, key, algorithm="ES256", headers={"x5c": x5c})
