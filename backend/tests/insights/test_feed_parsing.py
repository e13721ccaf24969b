from datetime import UTC, datetime

import pytest

from longeron.modules.insights.feeds.download import FeedDocument
from longeron.modules.insights.feeds.parsing import parse_feed
from tests.support.insights import NEWS_TEXT, build_rss, build_rss_item

NOW = datetime(2024, 3, 6, tzinfo=UTC)


def parse_body(body, encoding="utf-8"):
    content_type = f"application/xml; charset={encoding}"
    document = FeedDocument("https://example.com/feed", content_type, body.encode(encoding))
    return parse_feed(document, NOW)


def test_markup_is_removed():
    description = (
        "<script>alert(1)</script><p>Nuts &amp; <b>bolts</b> were loose.</p>"
        f"<figure><figcaption>A photo of a hinge.</figcaption></figure><p>{NEWS_TEXT}</p>"
    )

    [record] = parse_body(build_rss(build_rss_item(title="<i>A</i> B", description=description)))

    assert (record.title, record.text) == ("A B", f"Nuts & bolts were loose.\n\n{NEWS_TEXT}")


def test_atom_entry_uses_its_full_content_and_an_absolute_link():
    [record] = parse_body(f"""
        <feed xmlns="http://www.w3.org/2005/Atom"><title>Sample Feed</title><entry>
          <title>Sample notice</title><link href="/notice"/><updated>2024-03-05T12:00:00Z</updated>
          <summary>A teaser.</summary><content>{NEWS_TEXT}</content>
        </entry></feed>""")

    assert (record.url, record.text) == ("https://example.com/notice", NEWS_TEXT)


def test_declared_encoding_is_used():
    [record] = parse_body(build_rss(build_rss_item(title="Régional")), "iso-8859-1")

    assert record.title == "Régional"


@pytest.mark.parametrize(
    "overrides",
    [
        {"description": "Only one sentence is here."},
        {"title": None},
        {"link": None},
        {"link": "javascript:alert(1)"},
        {"pubDate": None},
        {"pubDate": "Tue, 05 Mar 2030 09:30:00 GMT"},
    ],
)
def test_unusable_entry_is_skipped(overrides):
    records = parse_body(build_rss(build_rss_item(**overrides), build_rss_item(title="Usable")))

    assert [record.title for record in records] == ["Usable"]
