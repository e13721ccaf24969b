"""One log line per request. Bodies, query strings and tokens are never logged."""

import logging
import sys
import time

from flask import Flask, Response, g, request

logger = logging.getLogger("longeron.request")


def configure_logging() -> None:
    logging.basicConfig(stream=sys.stdout, format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("longeron").setLevel(logging.INFO)
    # At INFO, httpx logs each URL, which may contain a purchase token or the key of a feed.
    logging.getLogger("httpx").setLevel(logging.WARNING)


def register_request_logging(app: Flask) -> None:
    app.before_request(_record_start_time)
    app.after_request(_log_request)


def _record_start_time() -> None:
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    logger.info(
        "method=%s path=%r status=%d duration_ms=%.1f",
        request.method,
        request.path,
        response.status_code,
        (time.perf_counter() - g.request_start_time) * 1000,
    )
    return response
