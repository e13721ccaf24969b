"""Builds a section, with its citation, for each heading and page of a PDF."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from textwrap import shorten

from longeron.modules.source_import.document import (
    Document,
    InvalidDocumentError,
    Location,
    Section,
)
from longeron.modules.source_import.pdf.layout import find_page_label, find_text_blocks
from longeron.modules.source_import.pdf.lines import Line
from longeron.modules.source_import.pdf.prose import split_block_sentences
from longeron.modules.source_import.pdf.publications import Publication

MAX_HEADING_LENGTH = 120


@dataclass(frozen=True)
class _PageCitation:
    location: Location
    title: str
    label: str
    url: str


def parse_pages(pages: Sequence[Sequence[Line]], publication: Publication) -> Document:
    citations = list(_cite_pages(pages, publication))
    blocks = find_text_blocks(pages)
    sections = []
    for block, sentences in zip(blocks, split_block_sentences(blocks), strict=True):
        citation = citations[block.page_index]
        heading = _format_heading(block.heading, citation.label)
        sections.append(
            Section(citation.location, citation.title, heading, citation.url, sentences)
        )
    # A known handbook can be imported in excerpts. Any other PDF is the whole publication.
    if not publication.chapter_start_pages:
        return Document(sections, [(publication.title,)])
    if sections and all(citation.title == publication.title for citation in citations):
        raise InvalidDocumentError(f"no page has a page number of {publication.title}, such as 1-1")
    return Document(sections, [citation.location for citation in citations])


def _format_heading(heading: str, page_label: str) -> str:
    if not heading:
        return f"Page {page_label}"
    return f"{shorten(heading, MAX_HEADING_LENGTH, placeholder='…')} (p. {page_label})"


def _cite_pages(
    pages: Sequence[Sequence[Line]], publication: Publication
) -> Iterator[_PageCitation]:
    """A printed label such as "15-4" locates a page of an excerpt in the official PDF.

    A page without a label continues the chapter and the numbering of the previous page.
    """
    start_pages = {
        str(chapter): page for chapter, page in enumerate(publication.chapter_start_pages, start=1)
    }
    title, official_page = publication.title, 0
    for lines in pages:
        label = find_page_label(lines)
        chapter, _, page_in_chapter = (label or "").partition("-")
        if chapter in start_pages:
            title = f"{publication.title}, Chapter {chapter}"
            official_page = start_pages[chapter] + int(page_in_chapter) - 1
        else:
            title = publication.title if label else title
            official_page += 1
        yield _PageCitation(
            location=(publication.title, f"page {official_page}"),
            title=title,
            label=label or str(official_page),
            url=f"{publication.url}#page={official_page}",
        )
