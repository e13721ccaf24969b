"""Builds feed documents and serves them."""

from threading import Event
from xml.sax.saxutils import escape

from flask import Flask

NEWS_TEXT = (
    "The sample hinge can crack in service. Owners must inspect the hinge within 50 hours."
    " The notice takes effect on March 3."
)


class FeedServer:
    """`responses[index]` is the Flask response, or a function returning it, for `/<index>`."""

    def __init__(self):
        self.responses = []
        self.release_event = Event()
        self.app = Flask(__name__)
        self.app.get("/<int:index>")(self._get_response)

    def _get_response(self, index):
        response = self.responses[index]
        return response() if callable(response) else response


def build_rss_item(**overrides):
    """An element whose value is None is omitted."""
    elements = {
        "title": "Sample notice",
        "link": "https://example.com/notice",
        "pubDate": "Tue, 05 Mar 2024 09:30:00 -0500",
        "description": NEWS_TEXT,
    } | overrides
    children = (f"<{tag}>{escape(text)}</{tag}>" for tag, text in elements.items() if text)
    return f"<item>{''.join(children)}</item>"


def build_rss(*items):
    return f'<rss version="2.0"><channel><title>Sample Feed</title>{"".join(items)}</channel></rss>'
