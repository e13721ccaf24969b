"""Separates body text and headings from captions, figure labels and page numbers, by font."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import groupby

from longeron.core.text import count_words
from longeron.modules.source_import.pdf.lines import Font, Line

# A regular font of the most common size is a body font when it has this fraction of the text.
MIN_BODY_FONT_SHARE = 0.02
# A shorter heading, such as "Inspection", is prefixed with its parent heading.
MIN_HEADING_WORD_COUNT = 3

_PAGE_LABEL_PATTERN = re.compile(r"(?:Page )?((?:[A-Z]|\d{1,2})-\d{1,3})")
_HEADING_PATTERN = re.compile(r"(?!Figures? \d|Table \d)[A-Z\d].*[^.,:\]]")
_DOT_LEADER_PATTERN = re.compile(r"(?:\. ?){5}")


@dataclass
class TextBlock:
    """The body text under one heading on one page."""

    page_index: int
    heading: str
    lines: list[str] = field(default_factory=list)


def find_page_label(lines: Sequence[Line]) -> str | None:
    """Return the page number that is printed at the bottom, such as "15-4"."""
    lowest_line = min(lines, key=lambda line: line.baseline, default=None)
    match = _PAGE_LABEL_PATTERN.fullmatch(lowest_line.text) if lowest_line else None
    return match[1] if match else None


def find_text_blocks(pages: Sequence[Sequence[Line]]) -> list[TextBlock]:
    body_fonts = _find_body_fonts(pages)
    blocks: list[TextBlock] = []
    outline: dict[Font, str] = {}
    heading_lines: list[Line] = []
    for page_index, lines in enumerate(pages):
        for line in lines:
            if _PAGE_LABEL_PATTERN.fullmatch(line.text) or _DOT_LEADER_PATTERN.search(line.text):
                continue
            if _is_heading(line, body_fonts):
                heading_lines.append(line)
            elif _is_body_text(line, body_fonts):
                # A bold line that interrupts a sentence is a figure's label.
                starts_section = bool(heading_lines) and not line.text[0].islower()
                if starts_section:
                    _update_outline(outline, heading_lines)
                if starts_section or not blocks or blocks[-1].page_index != page_index:
                    blocks.append(TextBlock(page_index, _format_heading(outline)))
                blocks[-1].lines.append(line.text)
                heading_lines = []
    return blocks


def _find_body_fonts(pages: Sequence[Sequence[Line]]) -> set[Font]:
    character_counts: Counter[Font] = Counter()
    for lines in pages:
        for line in lines:
            character_counts.update(line.character_counts)
    if not character_counts:
        return set()
    body_size = character_counts.most_common(1)[0][0].size
    min_count = MIN_BODY_FONT_SHARE * character_counts.total()
    return {
        font
        for font, count in character_counts.items()
        if font.size == body_size and count >= min_count and not font.is_emphasized
    }


def _is_heading(line: Line, body_fonts: set[Font]) -> bool:
    return (
        body_fonts.isdisjoint(line.character_counts)
        and line.main_font.is_emphasized
        and all(line.main_font.size >= font.size for font in body_fonts)
        and bool(_HEADING_PATTERN.fullmatch(line.text))
    )


def _is_body_text(line: Line, body_fonts: set[Font]) -> bool:
    has_body_size = any(line.main_font.size == font.size for font in body_fonts)
    is_emphasized_text = has_body_size and line.main_font.is_emphasized
    return is_emphasized_text or not body_fonts.isdisjoint(line.character_counts)


def _update_outline(outline: dict[Font, str], heading_lines: Sequence[Line]) -> None:
    """`outline` has the current heading of each level, outermost first. A font is a level."""
    for font, lines in groupby(heading_lines, key=lambda line: line.main_font):
        while font in outline:
            outline.popitem()
        outline[font] = " ".join(line.text for line in lines)


def _format_heading(outline: dict[Font, str]) -> str:
    headings = list(outline.values())
    if headings and count_words(headings[-1]) >= MIN_HEADING_WORD_COUNT:
        return headings[-1]
    return ": ".join(headings[-2:])
