from collections import Counter
from datetime import date

from longeron.modules.content.loader import LoadOutcome, replace_sources
from longeron.modules.source_import.document import Document
from longeron.modules.source_import.passages import build_id_prefix, build_records


def import_document(document: Document, last_reviewed_at: date) -> Counter[LoadOutcome]:
    """Replace the passages of the text that `document` covers. The caller commits."""
    id_prefixes = tuple(map(build_id_prefix, document.covered_locations))
    return replace_sources(id_prefixes, build_records(document.sections, last_reviewed_at))
