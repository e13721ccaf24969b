"""Gunicorn configuration. Flask-SocketIO requires one worker process per instance."""

from longeron.core.request_limits import MAX_SOCKET_COUNT

HTTP_THREAD_COUNT = 100

wsgi_app = "longeron.wsgi:app"
workers = 1
# Each open WebSocket and each streaming reply occupies a thread.
threads = MAX_SOCKET_COUNT + HTTP_THREAD_COUNT
# Above a proxy's usual 60-second idle timeout, so that it never reuses a closing connection.
keepalive = 75
# Also limits the start of a worker, which builds the search index.
timeout = 90
control_socket_disable = True


def post_worker_init(worker):
    # A top-level import would load the application into the master process too.
    from longeron.startup import prepare_instance

    prepare_instance(worker.wsgi)
