"""The result of parsing a file, in either format."""

from collections.abc import Sequence
from dataclasses import dataclass

# Identifies text, from the general to the specific: ("14 CFR Part 43", "43.9").
Location = tuple[str, ...]


class InvalidDocumentError(Exception):
    """The file cannot be imported. The message names the cause."""


@dataclass(frozen=True)
class Section:
    location: Location
    title: str
    heading: str
    url: str
    sentences: Sequence[str]


@dataclass(frozen=True)
class Document:
    sections: Sequence[Section]
    # The file is the complete text of these locations, so it replaces their earlier passages.
    covered_locations: Sequence[Location]
