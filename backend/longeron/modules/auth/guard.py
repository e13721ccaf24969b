"""Bearer token authentication for views."""

from typing import cast

from apiflask import HTTPTokenAuth

from longeron.core.clock import get_current_time
from longeron.modules.auth.models import DeviceLogin
from longeron.modules.auth.service import authenticate_access_token
from longeron.modules.auth.signals import request_authenticated
from longeron.modules.users.models import User


def _authenticate_request(access_token: str) -> DeviceLogin | None:
    login = authenticate_access_token(access_token)
    if login is not None:
        request_authenticated.send(login.user, now=get_current_time())
    return login


token_auth = HTTPTokenAuth()
token_auth.verify_token(_authenticate_request)


def get_current_login() -> DeviceLogin:
    """Return the login of a view that is decorated with `auth_required(token_auth)`."""
    return cast(DeviceLogin, token_auth.current_user)


def get_current_user() -> User:
    return get_current_login().user
