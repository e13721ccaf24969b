"""Socket.IO events for every user, from any process.

The worker and the `flask` command hold no Socket.IO connections. They send a PostgreSQL
notification, and each API instance relays it to its own connections.
"""

import logging
from threading import Event, Thread

import psycopg
from flask import Flask
from sqlalchemy import func, select

from longeron.core.database import db
from longeron.core.realtime import socketio
from longeron.core.settings import get_settings

logger = logging.getLogger(__name__)

CHANNEL_NAME = "socket_broadcasts"
STOP_CHECK_INTERVAL_SECONDS = 1
RECONNECT_DELAY_SECONDS = 5


def broadcast_event(event: str) -> None:
    """PostgreSQL delivers `event` when the current transaction commits."""
    db.session.execute(select(func.pg_notify(CHANNEL_NAME, event)))


def start_broadcast_relay(app: Flask) -> Event:
    """Relay broadcasts on a daemon thread until the returned event is set."""
    settings = get_settings(app)
    url = settings.sqlalchemy_url.set(drivername="postgresql").render_as_string(hide_password=False)
    stop_event = Event()
    Thread(target=_run_relay, args=(url, stop_event), name="broadcast-relay", daemon=True).start()
    return stop_event


def _run_relay(database_url: str, stop_event: Event) -> None:
    while not stop_event.is_set():
        try:
            _relay_notifications(database_url, stop_event)
        except psycopg.OperationalError as error:
            logger.warning("broadcast relay lost its database connection: %s", error)
            stop_event.wait(RECONNECT_DELAY_SECONDS)


def _relay_notifications(database_url: str, stop_event: Event) -> None:
    with psycopg.connect(database_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(f"LISTEN {CHANNEL_NAME}")
        while not stop_event.is_set():
            for notification in connection.notifies(timeout=STOP_CHECK_INTERVAL_SECONDS):
                # Every instance is notified, so the Redis message queue would duplicate the event.
                socketio.emit(notification.payload, {}, ignore_queue=True)  # type: ignore[call-arg]  # Missing from the stubs.
