"""OAuth 2.0 access tokens of a Google service account (the JWT bearer grant of RFC 7523)."""

from datetime import datetime, timedelta

import httpx
import jwt
from pydantic import BaseModel, SecretStr

ANDROID_PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=10)
RENEWAL_MARGIN = timedelta(minutes=1)


class ServiceAccountKey(BaseModel):
    """The JSON key file that the Google Cloud console issues."""

    client_email: str
    private_key: SecretStr
    token_uri: str


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: timedelta


class AccessTokenCache:
    def __init__(self, key: ServiceAccountKey, client: httpx.Client) -> None:
        self._key = key
        self._signing_key = jwt.Key.load(key.private_key.get_secret_value(), "RS256")
        self._client = client
        self._access_token = ""
        self._renew_at: datetime | None = None

    def get_access_token(self, now: datetime) -> str:
        if self._renew_at is None or self._renew_at <= now:
            response = self._request_token(now)
            self._access_token = response.access_token
            self._renew_at = now + response.expires_in - RENEWAL_MARGIN
        return self._access_token

    def _request_token(self, now: datetime) -> _TokenResponse:
        claims = {
            "iss": self._key.client_email,
            "scope": ANDROID_PUBLISHER_SCOPE,
            "aud": self._key.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(claims, self._signing_key, algorithm="RS256")
        response = self._client.post(
            self._key.token_uri, data={"grant_type": JWT_BEARER_GRANT_TYPE, "assertion": assertion}
        )
        return _TokenResponse.model_validate_json(response.raise_for_status().content)
