"""Runs short jobs on threads of the API process, so that a response does not wait for them."""

import logging
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

from flask import current_app

logger = logging.getLogger(__name__)

_executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="background")


def run_in_background(job: Callable[[], None]) -> None:
    """Run `job` with its own database session. A failure is logged and not retried."""
    app_context = current_app.app_context()

    def run_job() -> None:
        try:
            with app_context:
                job()
        except Exception:
            logger.exception("background job failed")

    _executor.submit(run_job)
