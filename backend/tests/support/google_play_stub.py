"""Google's OAuth token endpoint and purchases.subscriptionsv2.get, as documented."""

from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask import Flask, request

from tests.support.app_store import get_time_in_days

CLIENT_EMAIL = "billing@example.com"
ACCESS_TOKEN = "stub-access-token"


@cache
def generate_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_service_account_key(base_url):
    pem = generate_private_key().private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    return {
        "client_email": CLIENT_EMAIL,
        "private_key": pem.decode(),
        "token_uri": f"{base_url}/token",
    }


class GooglePlayStub:
    """When `failure_response` is set, it is the response to every purchase request."""

    def __init__(self):
        self.failure_response = None
        self.token_request_count = 0
        self._purchases = {}
        self._start_time = get_time_in_days(-1)
        self.app = Flask(__name__)
        self.app.post("/token")(self._issue_token)
        self.app.get(
            "/androidpublisher/v3/applications/<package>/purchases/subscriptionsv2/tokens/<token>"
        )(self._get_purchase)

    def set_purchase(
        self, token, *, package="com.longeron.app", state="ACTIVE", line_item=None, **fields
    ):
        default_item = {
            "productId": "premium_monthly",
            "expiryTime": get_time_in_days(30).isoformat(),
            "offerPhase": {"basePrice": {}},
        }
        self._purchases[package, token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "startTime": self._start_time.isoformat(),
            "lineItems": [default_item | (line_item or {})],
            **fields,
        }

    def _issue_token(self):
        claims = jwt.decode(
            request.form["assertion"],
            jwt.Key.load(generate_private_key().public_key(), "RS256"),
            algorithms=["RS256"],
            audience=request.url,
            issuer=CLIENT_EMAIL,
        )
        assert request.form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        self.token_request_count += 1
        return {"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"}

    def _get_purchase(self, package, token):
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            return {"error": {"code": 401}}, 401
        unknown_token_response = {"error": {"code": 400}}, 400
        return self.failure_response or self._purchases.get(
            (package, token), unknown_token_response
        )
