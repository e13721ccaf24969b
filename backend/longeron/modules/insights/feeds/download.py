"""Downloads a feed within a time limit and a size limit."""

import asyncio
from dataclasses import dataclass

import httpx

TIMEOUT_SECONDS = 15
MAX_FEED_BYTES = 2 * 1024 * 1024
MAX_REDIRECT_COUNT = 5

_REQUEST_HEADERS = {
    "Accept": "application/atom+xml, application/rss+xml, application/xml;q=0.9, */*;q=0.1",
    "User-Agent": "Longeron feed reader",
}


class FeedError(Exception):
    """The feed cannot be downloaded or parsed. The message omits the URL, which may hold a key."""


@dataclass(frozen=True)
class FeedDocument:
    # The address after redirects.
    url: str
    content_type: str
    body: bytes


def download_feed(url: str) -> FeedDocument:
    # httpx limits each read only; asyncio.wait_for limits the whole download.
    try:
        return asyncio.run(asyncio.wait_for(_request_feed(url), TIMEOUT_SECONDS))
    except TimeoutError as error:
        raise FeedError(f"download exceeded {TIMEOUT_SECONDS} seconds") from error
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise FeedError(f"request failed: {error!r}") from error


async def _request_feed(url: str) -> FeedDocument:
    async with (
        httpx.AsyncClient(timeout=None, max_redirects=MAX_REDIRECT_COUNT) as client,
        client.stream("GET", url, headers=_REQUEST_HEADERS, follow_redirects=True) as response,
    ):
        if not response.is_success:
            raise FeedError(f"server returned HTTP {response.status_code}")
        body = bytearray()
        async for chunk in response.aiter_bytes():
            body += chunk
            if len(body) > MAX_FEED_BYTES:
                raise FeedError(f"body exceeds {MAX_FEED_BYTES} bytes")
        content_type = response.headers.get("Content-Type", "application/xml")
        return FeedDocument(str(response.url), content_type, bytes(body))
