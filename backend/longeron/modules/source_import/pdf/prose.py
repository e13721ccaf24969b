"""Converts the printed lines of text blocks to sentences."""

import re
from collections.abc import Sequence

from longeron.core.text import count_words, has_sentence_ending, split_sentences
from longeron.modules.source_import.pdf.layout import TextBlock

# Longer text without a period is an index or a table.
MAX_SENTENCE_WORD_COUNT = 150

_LIST_MARKER_PATTERN = re.compile(r"•\s*|(?:\d{1,2}|[a-z])\.\s+(?=[A-Z])")
_FIGURE_REFERENCE_PATTERN = re.compile(r"\s*\[(?:Figure|Table)[^\]]{0,40}\]")
_FIGURE_SENTENCE_PATTERN = re.compile(r"(?:See |Refer to )?(?:Figure|Table)s? \d")
_BROKEN_WORD_PATTERN = re.compile(r"\w[-/]")


def split_block_sentences(blocks: Sequence[TextBlock]) -> list[list[str]]:
    """Return the sentences of each block. A sentence belongs to the page on which it starts."""
    sentence_lists: list[list[str]] = []
    for index, block in enumerate(blocks):
        ends_mid_sentence = index + 1 < len(blocks) and blocks[index + 1].lines[0][0].islower()
        text = _join_lines(block.lines, ends_mid_sentence)
        sentences = split_sentences(_FIGURE_REFERENCE_PATTERN.sub("", text))
        continues_section = index > 0 and blocks[index - 1].heading == block.heading
        previous_sentences = sentence_lists[-1] if continues_section else []
        if sentences and previous_sentences and not has_sentence_ending(previous_sentences[-1]):
            previous_sentences[-1] = _append_line(previous_sentences[-1], sentences.pop(0))
        sentence_lists.append(sentences)
    return [list(filter(_is_quotable, sentences)) for sentences in sentence_lists]


def _is_quotable(sentence: str) -> bool:
    return (
        has_sentence_ending(sentence)
        and count_words(sentence) <= MAX_SENTENCE_WORD_COUNT
        and not _FIGURE_SENTENCE_PATTERN.match(sentence)
    )


def _join_lines(lines: Sequence[str], ends_mid_sentence: bool) -> str:
    """Remove list markers, and punctuate the items that the layout alone separates."""
    text, is_item_open = "", False
    for line in lines:
        if marker := _LIST_MARKER_PATTERN.match(line):
            text += ";" if is_item_open else ""
            line, is_item_open = line[marker.end() :], True
        elif is_item_open and line[:2].istitle():
            text, is_item_open = f"{text}.", False
        text = _append_line(text, line)
        is_item_open = is_item_open and not text.endswith((".", ";", ",", ":", "]"))
    return f"{text}." if is_item_open and not ends_mid_sentence else text


def _append_line(text: str, line: str) -> str:
    """The handbooks break a word only at its own hyphen or slash, which therefore stays."""
    return text + line if _BROKEN_WORD_PATTERN.fullmatch(text[-2:]) else f"{text} {line}"
