"""Live updates over Socket.IO. Each authenticated connection joins its user's room."""

from collections.abc import Mapping
from uuid import UUID

from flask_socketio import SocketIO

from longeron.core.database import run_after_commit

socketio = SocketIO()


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_to_user(user_id: UUID, event: str, payload: Mapping[str, object]) -> None:
    socketio.emit(event, payload, to=get_user_room(user_id))


def announce_change(user_id: UUID, event: str) -> None:
    """Send `event` to the user's devices after the commit, so that they fetch the new state."""
    run_after_commit(lambda: emit_to_user(user_id, event, {}))


def evict_user_connections(user_id: UUID) -> None:
    """Empty the user's room on every instance. Devices with a valid token then reconnect."""
    announce_change(user_id, "reauthenticate")
    run_after_commit(lambda: socketio.close_room(get_user_room(user_id)))
