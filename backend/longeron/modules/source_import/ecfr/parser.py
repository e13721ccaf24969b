"""Parses the XML that the eCFR serves for a title, part, subpart or section."""

import re
from textwrap import shorten
from urllib.parse import quote
from xml.etree.ElementTree import Element

from defusedxml import ElementTree

from longeron.modules.source_import.document import (
    Document,
    InvalidDocumentError,
    Location,
    Section,
)
from longeron.modules.source_import.ecfr.lists import build_sentences
from longeron.modules.source_import.ecfr.paragraphs import read_paragraphs, read_text

ECFR_URL = "https://www.ecfr.gov/current"
MAX_HEADING_LENGTH = 140

_TITLE_TAG, _PART_TAG, _SECTION_TAG, _APPENDIX_TAG = "DIV1", "DIV5", "DIV8", "DIV9"


def parse_ecfr(xml: bytes) -> Document:
    try:
        root = ElementTree.fromstring(xml)
    # An entity declaration raises ValueError, and an unknown encoding raises LookupError.
    except (ElementTree.ParseError, ValueError, LookupError) as error:
        raise InvalidDocumentError(f"invalid XML: {error}") from error
    if not _list_section_elements(root):
        raise InvalidDocumentError(f"not eCFR XML: no {_SECTION_TAG} or {_APPENDIX_TAG} element")

    title_number = _read_number(root, _TITLE_TAG, r"/title-(\d+)")
    sections: list[Section] = []
    covered_locations: list[Location] = []
    for container in list(root.iter(_PART_TAG)) or [root]:
        part_number = _read_number(container, _PART_TAG, r"/(?:part|section)-(\d+)")
        part_sections = [
            _build_section(element, title_number, part_number)
            for element in _list_section_elements(container)
        ]
        sections += part_sections
        if container.tag == _PART_TAG:
            covered_locations.append((_format_part_title(title_number, part_number),))
        else:
            covered_locations += [section.location for section in part_sections]
    return Document(sections, covered_locations)


def _list_section_elements(container: Element) -> list[Element]:
    return [element for element in container.iter() if element.tag in (_SECTION_TAG, _APPENDIX_TAG)]


def _read_number(container: Element, tag: str, path_pattern: str) -> str:
    """Return the number of the `tag` element. An excerpt from within it has only its path."""
    for element in container.iter():
        if element.tag == tag and (number := element.get("N", "").strip()):
            return number
        if match := re.search(path_pattern, element.get("hierarchy_metadata", "")):
            return match[1]
    raise InvalidDocumentError(f"not eCFR XML: no {tag} element or hierarchy_metadata attribute")


def _format_part_title(title_number: str, part_number: str) -> str:
    return f"{title_number} CFR Part {part_number}"


def _build_section(element: Element, title_number: str, part_number: str) -> Section:
    identifier = " ".join(element.get("N", "").replace("§", "").split())
    heading = read_text(element.find("HEAD")).removesuffix(".")
    if not identifier or not heading:
        raise InvalidDocumentError(
            f"{element.tag} requires an N attribute and a HEAD, got {identifier!r} and {heading!r}"
        )
    path_prefix = "section" if element.tag == _SECTION_TAG else f"part-{part_number}/appendix"
    title = _format_part_title(title_number, part_number)
    return Section(
        location=(title, identifier),
        title=title,
        heading=shorten(heading, MAX_HEADING_LENGTH, placeholder="…"),
        url=ECFR_URL + quote(f"/title-{title_number}/{path_prefix}-{identifier}"),
        sentences=build_sentences(read_paragraphs(element)),
    )
