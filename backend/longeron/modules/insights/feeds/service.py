"""Stores the entries of the operator's feeds as news rows."""

import logging
from collections.abc import Sequence
from datetime import datetime

from pydantic import HttpUrl

from longeron.core.database import commit_transaction, roll_back_transaction
from longeron.modules.content.loader import load_sources
from longeron.modules.insights import repository
from longeron.modules.insights.feeds.download import FeedError, download_feed
from longeron.modules.insights.feeds.parsing import FEED_ID_PREFIX, FeedRecord, parse_feed

logger = logging.getLogger(__name__)


def import_feeds(feed_urls: Sequence[HttpUrl], now: datetime) -> None:
    """Commits after each feed. A feed that fails is logged, and the rest are still imported."""
    imported_urls: set[str] = set()
    for index, feed_url in enumerate(feed_urls):
        try:
            records = parse_feed(download_feed(str(feed_url)), now)
            _save_records([record for record in records if record.url not in imported_urls])
            commit_transaction()
            imported_urls.update(record.url for record in records)
        # feedparser raises built-in exceptions for some malformed documents.
        except Exception as error:
            roll_back_transaction()
            logger.warning(
                "NEWS_FEED_URLS[%d] (%s) failed: %s",
                index,
                feed_url.host,
                error,
                exc_info=not isinstance(error, FeedError),
            )


def _save_records(records: Sequence[FeedRecord]) -> None:
    """Save one row for each URL, unless the editor has a news row with that URL."""
    # `records` is sorted newest first, and the newest entry of a URL must win.
    records_by_url = {record.url: record for record in reversed(records)}
    for url in repository.list_news_urls(list(records_by_url), excluded_id_prefix=FEED_ID_PREFIX):
        records_by_url.pop(url, None)
    load_sources(list(records_by_url.values()))
