"""Gunicorn configuration. Flask-SocketIO requires one worker process per instance."""

from longeron.core.broadcasts import start_broadcast_relay

wsgi_app = "longeron.wsgi:app"
workers = 1
# Each open WebSocket and each streaming reply occupies a thread.
threads = 400


def post_worker_init(worker):
    start_broadcast_relay(worker.wsgi)
