"""Gunicorn configuration. Flask-SocketIO requires one worker process per instance."""

import gc

from longeron.core.background import run_in_background
from longeron.core.broadcasts import start_broadcast_relay
from longeron.core.request_limits import MAX_SOCKET_COUNT
from longeron.modules.content.service import get_catalog
from longeron.modules.retrieval.service import get_indexes

HTTP_THREAD_COUNT = 100

wsgi_app = "longeron.wsgi:app"
workers = 1
# Each open WebSocket and each streaming reply occupies a thread.
threads = MAX_SOCKET_COUNT + HTTP_THREAD_COUNT
# Above a proxy's usual 60-second idle timeout, so that it never reuses a closing connection.
keepalive = 75
control_socket_disable = True


def post_worker_init(worker):
    start_broadcast_relay(worker.wsgi)
    with worker.wsgi.app_context():
        run_in_background(_build_caches)


def _build_caches():
    """Build the catalog and the search index before a request needs them."""
    get_indexes(get_catalog())
    # A full garbage collection pauses every thread. Frozen objects are not scanned.
    gc.freeze()
