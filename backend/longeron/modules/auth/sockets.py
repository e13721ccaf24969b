"""Authenticates Socket.IO connections."""

from flask_socketio import join_room

from longeron.core.realtime import get_user_room, socketio
from longeron.modules.auth.service import authenticate_access_token


def register_socket_authentication() -> None:
    socketio.on_event("connect", _authenticate_connection)


def _authenticate_connection(auth: object = None) -> bool:
    """Accept the connection when `auth` is `{"token": <valid access token>}`."""
    token = auth.get("token") if isinstance(auth, dict) else None
    login = authenticate_access_token(token) if isinstance(token, str) else None
    if login is None:
        return False
    join_room(get_user_room(login.user_id))
    return True
