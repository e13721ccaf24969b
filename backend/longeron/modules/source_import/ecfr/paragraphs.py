"""Reads the regulatory text of an eCFR section, without its citations and editorial notes."""

import re
import unicodedata
from collections.abc import Iterator
from xml.etree.ElementTree import Element

_PARAGRAPH_TAG_PATTERN = re.compile(r"F?P-?\d?(?:-\d)?|PSPACE")
_SUBHEADING_TAG_PATTERN = re.compile(r"HD\d")
_CONTAINER_TAGS = frozenset({"DIV", "EXTRACT", "NOTE", "EXAMPLE"})
_RESERVED_PARAGRAPH_PATTERN = re.compile(r"\S*\s?\[Reserved\]\.?")


def read_text(element: Element | None) -> str:
    text = "" if element is None else "".join(element.itertext())
    return " ".join(unicodedata.normalize("NFC", text).split())


def read_paragraphs(container: Element) -> Iterator[str]:
    for element in container:
        text = read_text(element)
        if not text or _RESERVED_PARAGRAPH_PATTERN.fullmatch(text):
            continue
        if element.tag in _CONTAINER_TAGS:
            yield from read_paragraphs(element)
        elif element.tag == "TABLE":
            yield from _read_table_rows(element)
        elif _SUBHEADING_TAG_PATTERN.fullmatch(element.tag):
            yield f"{text.removesuffix('.')}."
        elif _PARAGRAPH_TAG_PATTERN.fullmatch(element.tag):
            yield text


def _read_table_rows(table: Element) -> Iterator[str]:
    """Yield each row as a sentence that names its columns. Rows with merged cells are omitted."""
    caption = read_text(table.find("CAPTION")) or "Table"
    column_names = [read_text(cell) for cell in table.iter("TH")]
    for row in table.iter("TR"):
        values = [read_text(cell).removesuffix(".") for cell in row.iter("TD")]
        if any(values) and len(values) == len(column_names):
            cells = zip(column_names, values, strict=True)
            description = "; ".join(f"{name}: {value}" for name, value in cells if value)
            yield f"{caption}, {description}."
