"""What an API instance does once its gunicorn worker has loaded the application."""

import gc

from flask import Flask

from longeron.core.background import run_in_background
from longeron.core.broadcasts import start_broadcast_relay
from longeron.modules.content.service import get_catalog
from longeron.modules.retrieval.service import get_indexes


def start_background_work(app: Flask) -> None:
    start_broadcast_relay(app)
    with app.app_context():
        run_in_background(_build_caches)


def _build_caches() -> None:
    """Build the catalog and the search index before a request needs them."""
    get_indexes(get_catalog())
    # A full garbage collection pauses every thread. Frozen objects are not scanned again.
    gc.collect()
    gc.freeze()
