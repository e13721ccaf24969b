"""Parses the ACS codes of a test report as people type or paste them."""

import re
import unicodedata
from dataclasses import dataclass

from longeron.core.areas import Area
from longeron.modules.content.catalog import Catalog, CatalogSubtopic

_TOKEN = re.compile(
    r"""
    (?:AM[-. ]*)?
    (?P<section>[IL1]{1,3}|[23])[-. ]*  # "1" and "l" are common readings of the numeral "I".
    (?P<subject>[A-Z])[-. ]*
    (?P<kind>[KRS])0?(?P<number>[0-9]{1,2})(?P<suffix>[A-Z]?)\b
    | \w+(?:[-.]+\w+)*                  # Any other word, which is reported as unknown.
    """,
    re.IGNORECASE | re.VERBOSE,
)
_SECTION_NUMERALS = {"2": "II", "3": "III"}


@dataclass(frozen=True)
class ParsedCodes:
    """Each list is in input order, without duplicates."""

    valid_codes: list[str]
    unknown_codes: list[str]
    other_test_codes: list[str]


def parse_acs_codes(text: str, area: Area, catalog: Catalog) -> ParsedCodes:
    parsed = ParsedCodes([], [], [])
    matches = _TOKEN.finditer(unicodedata.normalize("NFKC", text))
    for code in dict.fromkeys(map(_normalize_code, matches)):
        subtopic = find_subtopic(code, catalog)
        if subtopic is None:
            parsed.unknown_codes.append(code)
        elif subtopic.area is area:
            parsed.valid_codes.append(code)
        else:
            parsed.other_test_codes.append(code)
    return parsed


def find_subtopic(acs_code: str, catalog: Catalog) -> CatalogSubtopic | None:
    subtopic_code = catalog.subtopic_by_acs_code.get(acs_code)
    return catalog.subtopics[subtopic_code] if subtopic_code else None


def _normalize_code(match: re.Match[str]) -> str:
    if match["section"] is None:
        return match[0]
    section = _SECTION_NUMERALS.get(match["section"], "I" * len(match["section"]))
    code = f"AM.{section}.{match['subject']}.{match['kind']}{match['number']}"
    return code.upper() + match["suffix"].lower()
