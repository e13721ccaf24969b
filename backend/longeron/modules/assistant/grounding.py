"""Restricts a language model's streamed text to the citations and numbers that it was given."""

import re
from collections.abc import Sequence

from longeron.modules.retrieval.index import Passage

UNSUPPORTED_NUMBER_TEXT = "(see source)"

CITATION_PATTERN = re.compile(r" ?\[(?P<numbers>\d{1,4}(?:, ?\d{1,4})*)\]")
_NUMBER_PATTERN = re.compile(r"\d+(?:[.,]\d+)*")
_CHECKED_SPAN_PATTERN = re.compile(
    rf"{CITATION_PATTERN.pattern}|(?P<list_marker>\n\d\d?[.)])(?!\d)|{_NUMBER_PATTERN.pattern}"
)
# The end of the text, when the next chunk could extend it to a citation or a longer number.
_INCOMPLETE_SPAN_PATTERN = re.compile(r"(?: ?\[[\d, ]{0,40}|\n?\d[\d.,]{0,40}|[ \n])\Z")


class GroundingFilter:
    """Renumbers citations in order of first use, so that they match `cited_passages`."""

    def __init__(self, passages: Sequence[Passage], question: str) -> None:
        self.cited_passages: list[Passage] = []
        self._passages_by_number = dict(enumerate(passages, start=1))
        texts = [question, *(f"{item.title} {item.section} {item.text}" for item in passages)]
        self._known_numbers = {
            number.replace(",", "") for number in _NUMBER_PATTERN.findall(" ".join(texts))
        }
        self._pending_text = ""

    def filter_chunk(self, chunk: str) -> str:
        text = self._pending_text + chunk.replace("\0", "")
        incomplete_span = _INCOMPLETE_SPAN_PATTERN.search(text)
        end = incomplete_span.start() if incomplete_span else len(text)
        self._pending_text = text[end:]
        return _CHECKED_SPAN_PATTERN.sub(self._replace_span, text[:end])

    def flush_text(self) -> str:
        text, self._pending_text = self._pending_text, ""
        return _CHECKED_SPAN_PATTERN.sub(self._replace_span, text).rstrip()

    def _replace_span(self, span: re.Match[str]) -> str:
        if span["numbers"]:
            return "".join(self._cite_passage(int(number)) for number in span["numbers"].split(","))
        is_supported = span["list_marker"] or span[0].replace(",", "") in self._known_numbers
        return span[0] if is_supported else UNSUPPORTED_NUMBER_TEXT

    def _cite_passage(self, number: int) -> str:
        passage = self._passages_by_number.get(number)
        if passage is None:
            return ""
        if passage not in self.cited_passages:
            self.cited_passages.append(passage)
        return f" [{self.cited_passages.index(passage) + 1}]"
