"""Joins the items of a regulation's lists to the clause that introduces them.

The assistant quotes single sentences, and an item such as "(i) Wings." says nothing alone.
"""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from enum import Enum, auto

from longeron.core.text import count_words, has_sentence_ending, split_sentences

MAX_LIST_SENTENCE_WORD_COUNT = 90

_MARKER_PATTERN = re.compile(r"\((\d+|[a-z]+|[A-Z])\)")
_FIRST_MARKERS = frozenset({"a", "1", "i", "A"})
_INTRODUCTION_PATTERN = re.compile(r"[:—]$|\bfollowing\b")


class _MarkerStyle(Enum):
    NONE = auto()
    LOWERCASE = auto()
    NUMBER = auto()
    ROMAN = auto()
    UPPERCASE = auto()


@dataclass(frozen=True, eq=False)
class _List:
    introduction: str
    marker_style: _MarkerStyle


def build_sentences(paragraphs: Iterable[str]) -> list[str]:
    """A long list becomes several sentences, each with the introduction and an ellipsis."""
    sentences: list[str] = []
    for paragraph, parent_list in _assign_lists(paragraphs):
        first_sentence, *other_sentences = split_sentences(paragraph)
        if sentences and not has_sentence_ending(sentences[-1]):
            sentences[-1] += f" {first_sentence}"
        elif parent_list is None:
            sentences.append(first_sentence)
        elif _can_append_item(sentences[-1], first_sentence, parent_list):
            clause = sentences[-1].removesuffix(".")
            separator = ":" if clause.endswith(parent_list.introduction) else ";"
            sentences[-1] = f"{clause}{separator} {first_sentence}"
        else:
            sentences.append(f"{parent_list.introduction} … {first_sentence}")
        sentences += other_sentences
    return sentences


def _can_append_item(sentence: str, item: str, parent_list: _List) -> bool:
    word_count = count_words(sentence) + count_words(item)
    return parent_list.introduction in sentence and word_count <= MAX_LIST_SENTENCE_WORD_COUNT


def _assign_lists(paragraphs: Iterable[str]) -> Iterator[tuple[str, _List | None]]:
    """Yield each paragraph with the innermost list that it is an item of."""
    open_lists: list[_List] = []
    previous_sentence, expected_letter = "", "a"
    for paragraph in paragraphs:
        marker = match[1] if (match := _MARKER_PATTERN.match(paragraph)) else ""
        if marker in _FIRST_MARKERS and _INTRODUCTION_PATTERN.search(previous_sentence):
            marker_style = _classify_marker(marker, expected_letter="a")
            open_lists.append(_List(previous_sentence.removesuffix("."), marker_style))
        else:
            marker_style = _classify_marker(marker, expected_letter)
            while open_lists and open_lists[-1].marker_style is not marker_style:
                open_lists.pop()
        yield paragraph, open_lists[-1] if open_lists else None
        previous_sentence = split_sentences(paragraph)[-1]
        if marker_style is _MarkerStyle.LOWERCASE:
            expected_letter = chr(ord(marker[0]) + 1)


def _classify_marker(marker: str, expected_letter: str) -> _MarkerStyle:
    """`expected_letter` distinguishes the letter (i), which follows (h), from the numeral."""
    if not marker:
        return _MarkerStyle.NONE
    if marker.isdigit():
        return _MarkerStyle.NUMBER
    if marker.isupper():
        return _MarkerStyle.UPPERCASE
    if marker != expected_letter and set(marker) <= set("ivx"):
        return _MarkerStyle.ROMAN
    return _MarkerStyle.LOWERCASE
