"""The official addresses and page numbering of the FAA's maintenance handbooks."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import PurePosixPath

from longeron.modules.source_import.document import InvalidDocumentError

_BASE_URL = "https://www.faa.gov/regulations_policies/handbooks_manuals/aviation"


@dataclass(frozen=True)
class Publication:
    title: str
    url: str
    # The page of the official PDF on which each chapter starts. Empty when unknown.
    chapter_start_pages: Sequence[int] = ()


# fmt: off
HANDBOOKS = (
    Publication(
        "FAA-H-8083-30B",
        f"{_BASE_URL}/amtg_handbook.pdf",
        (22, 50, 96, 124, 150, 212, 245, 325, 354, 377, 416, 442, 616, 624),
    ),
    Publication(
        "FAA-H-8083-31B",
        f"{_BASE_URL}/FAA-H-8083-31B_Aviation_Maintenance_Technician_Handbook.pdf",
        (27, 72, 139, 163, 277, 312, 338, 396, 417, 520, 604, 680, 732, 824, 881, 912, 973),
    ),
    Publication(
        "FAA-H-8083-32B",
        f"{_BASE_URL}/amt_powerplant_handbook.pdf",
        (22, 83, 129, 160, 231, 247, 287, 328, 350, 369, 434),
    ),
)
# fmt: on


def identify_publication(name: str, url: str | None) -> Publication:
    """Without `url`, `name` must contain a handbook's number or its official file name."""
    if url:
        return Publication(name, url)
    for handbook in HANDBOOKS:
        aliases = (handbook.title.removeprefix("FAA-H-"), PurePosixPath(handbook.url).stem)
        if any(_normalize_name(alias) in _normalize_name(name) for alias in aliases):
            return handbook
    titles = ", ".join(handbook.title for handbook in HANDBOOKS)
    raise InvalidDocumentError(
        f"{name!r} names no known handbook; pass --title with one of {titles},"
        " or --title and --url for another publication"
    )


def _normalize_name(name: str) -> str:
    return re.sub(r"[^a-z0-9]", "", name.lower())
