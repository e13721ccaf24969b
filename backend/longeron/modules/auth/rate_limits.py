"""Rate limits of the routes that create accounts or check passwords.

Only failed sign-ins count, so a class that shares one IP address can sign in together.
"""

from http import HTTPStatus

from flask import request
from pydantic import ValidationError
from werkzeug import Response

from longeron.core.rate_limits import limiter
from longeron.core.settings import get_settings
from longeron.modules.auth.schemas import EmailRequest


def get_request_email() -> str:
    """Return the normalized `email` of the JSON body, so that every spelling shares one limit."""
    try:
        return EmailRequest.model_validate(request.get_json(force=True, silent=True)).email
    except ValidationError:
        return "invalid"


def _is_unauthorized(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNAUTHORIZED


limit_signups_per_address = limiter.shared_limit(
    lambda: f"{get_settings().signups_per_hour} per hour", scope="signup"
)
limit_failures_per_address = limiter.limit("150 per 15 minutes", deduct_when=_is_unauthorized)
