"""Converts an RSS or Atom document to news records."""

import re
from datetime import UTC, datetime, timedelta
from hashlib import sha256
from io import BytesIO
from textwrap import shorten

import feedparser
from feedparser import FeedParserDict
from pydantic import AwareDatetime, Field

from longeron.modules.content.file_schemas import SourceRecord
from longeron.modules.content.models import SourceKind
from longeron.modules.insights.feeds.download import FeedDocument, FeedError
from longeron.modules.insights.feeds.markup import strip_markup
from longeron.modules.insights.source_names import get_site_name
from longeron.modules.insights.summaries.extraction import has_enough_text

FEED_ID_PREFIX = "feed-"
MAX_ENTRY_COUNT = 50
MAX_SOURCE_NAME_LENGTH = 80
MAX_TITLE_LENGTH = 300
MAX_TEXT_LENGTH = 20_000
# An entry that is dated further ahead would stay at the top of the Insights feed.
MAX_FUTURE_OFFSET = timedelta(days=1)

_CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")


class FeedRecord(SourceRecord):
    url: str = Field(pattern=r"^https?://\S+$", max_length=2000)
    published_at: AwareDatetime


def parse_feed(document: FeedDocument, now: datetime) -> list[FeedRecord]:
    """Return the newest entries that have a title, a link, a date and enough text."""
    headers = {"content-type": document.content_type, "content-location": document.url}
    # Given bytes instead of a stream, feedparser would first try them as a file name.
    result = feedparser.parse(BytesIO(document.body), response_headers=headers)
    if not result.get("version"):
        raise FeedError("body is not RSS or Atom")
    feed_title = _read_text(result.feed.get("title_detail")) or get_site_name(document.url)
    source_name = shorten(feed_title, MAX_SOURCE_NAME_LENGTH, placeholder="…")
    records = [
        record
        for entry in result.entries
        if (record := _build_record(entry, source_name))
        and record.published_at <= now + MAX_FUTURE_OFFSET
        and has_enough_text(record.text)
    ]
    return sorted(records, key=lambda record: record.published_at, reverse=True)[:MAX_ENTRY_COUNT]


def _build_record(entry: FeedParserDict, source_name: str) -> FeedRecord | None:
    time_fields = entry.get("published_parsed") or entry.get("updated_parsed")
    if time_fields is None:
        return None
    url = entry.get("link", "")
    texts = map(_read_text, [entry.get("summary_detail"), *entry.get("content", [])])
    try:
        year, month, day, hour, minute, second = time_fields[:6]
        published_at = datetime(year, month, day, hour, minute, second, tzinfo=UTC)
        return FeedRecord(
            id=FEED_ID_PREFIX + sha256(url.encode()).hexdigest()[:24],
            kind=SourceKind.NEWS,
            title=shorten(_read_text(entry.get("title_detail")), MAX_TITLE_LENGTH, placeholder="…"),
            section=source_name,
            url=url,
            text=max(texts, key=len)[:MAX_TEXT_LENGTH],
            published_at=published_at,
            last_reviewed_at=published_at.date(),
        )
    except ValueError:
        return None


def _read_text(detail: FeedParserDict | None) -> str:
    if detail is None:
        return ""
    text = detail.value if detail.type == "text/plain" else strip_markup(detail.value)
    return _CONTROL_CHARACTER_PATTERN.sub("", text)
