"""Prepares an API instance between loading the application and serving its first request."""

import gc
import logging

from flask import Flask
from sqlalchemy.exc import OperationalError

from longeron.core.broadcasts import start_broadcast_relay
from longeron.modules.content.service import get_catalog
from longeron.modules.retrieval.service import get_indexes

logger = logging.getLogger(__name__)


def prepare_instance(app: Flask) -> None:
    start_broadcast_relay(app)
    # Requests that waited for these caches would hold every database connection.
    try:
        with app.app_context():
            get_indexes(get_catalog())
    except OperationalError as error:
        logger.warning("caches will be built on first use; database unavailable: %s", error)
    # A full garbage collection pauses every thread. Frozen objects are not scanned again.
    gc.collect()
    gc.freeze()
