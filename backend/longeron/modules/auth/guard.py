"""Bearer token authentication for views."""

from typing import cast

from apiflask import HTTPTokenAuth

from longeron.modules.auth.models import DeviceLogin
from longeron.modules.auth.service import authenticate_access_token
from longeron.modules.users.models import User

token_auth = HTTPTokenAuth()
token_auth.verify_token(authenticate_access_token)


def get_current_login() -> DeviceLogin:
    """Return the login of a view that is decorated with `auth_required(token_auth)`."""
    return cast(DeviceLogin, token_auth.current_user)


def get_current_user() -> User:
    return get_current_login().user
