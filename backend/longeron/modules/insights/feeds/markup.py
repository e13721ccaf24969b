"""Converts the HTML of a feed entry to plain text."""

import re
from html.parser import HTMLParser

_BLOCK_TAG_PATTERN = re.compile(r"p|div|br|li|ul|ol|blockquote|section|article|t[rdh]|h[1-6]")
_IGNORED_TAGS = frozenset({"script", "style", "figcaption"})


class _ParagraphParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.paragraphs = [""]
        self._is_ignoring = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self._handle_tag(tag, is_start=True)

    def handle_endtag(self, tag: str) -> None:
        self._handle_tag(tag, is_start=False)

    def handle_data(self, data: str) -> None:
        if not self._is_ignoring:
            self.paragraphs[-1] += data

    def _handle_tag(self, tag: str, *, is_start: bool) -> None:
        if tag in _IGNORED_TAGS:
            self._is_ignoring = is_start
        elif _BLOCK_TAG_PATTERN.fullmatch(tag):
            self.paragraphs.append("")


def strip_markup(html: str) -> str:
    """Return the text of `html`, with a blank line between blocks."""
    parser = _ParagraphParser()
    parser.feed(html)
    parser.close()
    return "\n\n".join(" ".join(text.split()) for text in parser.paragraphs if text.strip())
