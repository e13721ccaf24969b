"""Gunicorn configuration. Flask-SocketIO requires one worker process per instance."""

wsgi_app = "longeron.wsgi:app"
workers = 1
# Each open WebSocket and each streaming reply occupies a thread.
threads = 400
