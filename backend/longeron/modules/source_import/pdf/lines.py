"""Reads the lines of a PDF page with their fonts."""

import re
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from math import hypot
from pathlib import Path
from typing import Any

from pypdf import PageObject, PdfReader, mult

from longeron.modules.source_import.document import InvalidDocumentError

# In points. A subscript or superscript is within this distance of its line's baseline.
BASELINE_TOLERANCE = 5

_EMPHASIS_PATTERN = re.compile(r"bold|italic|oblique", re.IGNORECASE)
_LIGATURES = str.maketrans({"ﬀ": "ff", "ﬁ": "fi", "ﬂ": "fl", "ﬃ": "ffi", "ﬄ": "ffl"})


@dataclass(frozen=True)
class Font:
    name: str
    size: int

    @property
    def is_emphasized(self) -> bool:
        return bool(_EMPHASIS_PATTERN.search(self.name))


@dataclass
class Line:
    # In points above the bottom of the page.
    baseline: float
    text: str = ""
    character_counts: Counter[Font] = field(default_factory=Counter)

    @property
    def main_font(self) -> Font:
        return self.character_counts.most_common(1)[0][0]


def open_pdf(path: Path) -> list[PageObject]:
    with _translate_pdf_errors():
        return list(PdfReader(path).pages)


def read_lines(page: PageObject) -> list[Line]:
    """Return the lines in the order of the content stream, which is the reading order."""
    lines: list[Line] = []

    def append_span(
        text: str, page_matrix: list[float], text_matrix: list[float], font: Any, font_size: float
    ) -> None:
        if text.strip():
            _, _, skew, scale, _, baseline = mult(text_matrix, page_matrix)
            if not lines or abs(lines[-1].baseline - baseline) > BASELINE_TOLERANCE:
                lines.append(Line(baseline))
            # An embedded subset is named "ABCDEF+Name".
            name = str((font or {}).get("/BaseFont")).rpartition("+")[2].removeprefix("/")
            size = round(font_size * hypot(skew, scale))
            lines[-1].character_counts[Font(name, size)] += len(text)
        if lines:
            lines[-1].text += text

    with _translate_pdf_errors():
        page.extract_text(visitor_text=append_span)
    for line in lines:
        line.text = _clean_text(line.text)
    return [line for line in lines if line.text]


def _clean_text(text: str) -> str:
    spaced_text = " ".join(text.translate(_LIGATURES).split())
    return "".join(filter(str.isprintable, spaced_text)).strip()


@contextmanager
def _translate_pdf_errors() -> Iterator[None]:
    try:
        yield
    # For a damaged file, pypdf raises built-in exceptions as well as its own.
    except Exception as error:
        raise InvalidDocumentError(f"invalid PDF: {error}") from error
