import gzip

import pytest
from pydantic import HttpUrl

from longeron.modules.insights.feeds import download
from tests.support.insights import FeedServer, build_rss, build_rss_item
from tests.support.local_server import serve_wsgi_app

FEED = build_rss(build_rss_item())


@pytest.fixture
def feed_server():
    server = FeedServer()
    with serve_wsgi_app(server.app) as server.base_url:
        yield server
        server.release_event.set()


@pytest.fixture
def import_feeds(feed_server, settings, monkeypatch, run_job, without_shipped_news):
    """Run the job with one configured feed for each response."""

    def run_import(*responses):
        feed_server.responses = responses
        urls = [HttpUrl(f"{feed_server.base_url}/{index}") for index in range(len(responses))]
        monkeypatch.setattr(settings, "news_feed_urls", urls)
        run_job()

    return run_import


def test_entry_becomes_an_insight_with_its_own_date(import_feeds, list_insights):
    import_feeds(FEED)

    [insight] = list_insights()
    assert insight["sources"] == [{"name": "Sample Feed", "url": "https://example.com/notice"}]
    assert insight["publishedAt"] == "2024-03-05T14:30:00Z"


def test_second_import_of_overlapping_feeds_changes_nothing(import_feeds, execute_sql):
    overlapping_feed = build_rss(build_rss_item(title="Reprint"), build_rss_item(title="Again"))
    import_feeds(overlapping_feed, FEED)
    revision = execute_sql("SELECT revision FROM content_revision")

    import_feeds(overlapping_feed, FEED)

    assert execute_sql("SELECT revision FROM content_revision") == revision


def test_corrected_entry_updates_its_insight(import_feeds, list_insights):
    import_feeds(FEED)

    import_feeds(build_rss(build_rss_item(title="Corrected")))

    assert [insight["headline"] for insight in list_insights()] == ["Corrected"]


def test_entry_hidden_by_the_editor_stays_hidden(import_feeds, list_insights, execute_sql):
    import_feeds(FEED)
    execute_sql("UPDATE sources SET text = 'Hidden' WHERE kind = 'news'")

    import_feeds(FEED)

    assert list_insights() == []


def test_entry_does_not_duplicate_the_editors_row(import_feeds, insert_news, list_insights):
    insert_news(title="From the editor", url="https://example.com/notice")

    import_feeds(FEED)

    assert [insight["headline"] for insight in list_insights()] == ["From the editor"]


def test_bad_feeds_do_not_stop_the_rest(import_feeds, list_insights, caplog):
    import_feeds(("", 500), "<html><p>Sign in</p></html>", "", b"\xff\x00\xfe", FEED)

    assert len(list_insights()) == 1
    assert caplog.text.count("NEWS_FEED_URLS[") == 4


def test_size_limit_applies_after_decompression(feed_server):
    body = gzip.compress(bytes(download.MAX_FEED_BYTES + 1))
    feed_server.responses = [(body, {"Content-Encoding": "gzip"})]

    with pytest.raises(download.FeedError, match="body exceeds"):
        download.download_feed(f"{feed_server.base_url}/0")


def test_timeout_applies_to_the_whole_download(feed_server, monkeypatch):
    def generate_endless_body():
        while not feed_server.release_event.wait(0.01):
            yield " "

    feed_server.responses = [generate_endless_body]
    monkeypatch.setattr(download, "TIMEOUT_SECONDS", 0.2)

    with pytest.raises(download.FeedError, match="download exceeded"):
        download.download_feed(f"{feed_server.base_url}/0")


def test_redirect_is_followed(feed_server):
    feed_server.responses = [("", 301, {"Location": "/1"}), FEED]

    assert download.download_feed(f"{feed_server.base_url}/0").body == FEED.encode()
