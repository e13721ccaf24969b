"""Checks across content files: references, duplicates and wording that shuffling would break."""

import re
from collections.abc import Hashable, Iterable, Iterator
from pathlib import Path

from defusedxml import DefusedXmlException, ElementTree

from longeron.modules.content.file_reader import ContentFault, ContentFiles

_CHOICE_POSITION_PATTERN = re.compile(
    r"\b([Cc]hoice|[Oo]ption|[Aa]nswer) [ABC]\b|(?i:\b(all|none|both) of the above)"
)


def find_content_faults(files: ContentFiles) -> list[ContentFault]:
    source_ids = [(path, source.id, source.id) for path, source in files.sources]
    question_ids = [(path, question.id, question.id) for path, question in files.questions]
    stems = [
        (path, question.id, (*re.findall(r"\w+", question.stem.lower()), question.figure_name))
        for path, question in files.questions
    ]
    return [
        *files.schema_faults,
        *_find_duplicates("id", source_ids),
        *_find_duplicates("id", question_ids),
        *_find_duplicates("stem", stems),
        *_find_broken_references(files),
        *_find_choice_position_references(files),
        *_find_malformed_figures(files),
    ]


def _find_duplicates(
    field_name: str, entries: Iterable[tuple[Path, str, Hashable]]
) -> Iterator[ContentFault]:
    """Each of `entries` is a path, a record id and the value that must be unique."""
    first_locations: dict[Hashable, str] = {}
    for path, record_id, value in entries:
        if value in first_locations:
            yield ContentFault(path, record_id, f"{field_name} duplicates {first_locations[value]}")
        else:
            first_locations[value] = f"{record_id} in {path.name}"


def _find_broken_references(files: ContentFiles) -> Iterator[ContentFault]:
    acs_codes_by_subtopic = {subtopic.code: subtopic.acs_codes for subtopic in files.subtopics}
    source_ids = {source.id for _, source in files.sources}
    figure_names = {path.name for path in files.svg_by_path}
    for path, question in files.questions:
        if question.acs_code not in acs_codes_by_subtopic.get(path.stem, []):
            message = f"acs_code {question.acs_code} is not an element of subtopic {path.stem}"
            yield ContentFault(path, question.id, message)
        if question.source_id not in source_ids:
            yield ContentFault(path, question.id, f"source_id {question.source_id} does not exist")
        if question.figure_name and question.figure_name not in figure_names:
            yield ContentFault(path, question.id, f"figure {question.figure_name} does not exist")


def _find_choice_position_references(files: ContentFiles) -> Iterator[ContentFault]:
    for path, question in files.questions:
        texts = [*question.choices, question.explanation, *question.choice_explanations]
        if match := _CHOICE_POSITION_PATTERN.search("\n".join(text for text in texts if text)):
            message = f"{match.group()!r} depends on the choice order, which is shuffled"
            yield ContentFault(path, question.id, message)


def _find_malformed_figures(files: ContentFiles) -> Iterator[ContentFault]:
    for path, svg in files.svg_by_path.items():
        try:
            root = ElementTree.fromstring(svg)
        except (ElementTree.ParseError, DefusedXmlException) as error:
            yield ContentFault(path, None, f"invalid XML: {error}")
            continue
        if "viewBox" not in root.attrib:
            yield ContentFault(path, None, "the svg element must have a viewBox")
        if "text-anchor" in svg:
            yield ContentFault(path, None, "iOS ignores text-anchor; set x to the text's left edge")
