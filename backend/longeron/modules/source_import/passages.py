"""Divides the sections of a document into source records."""

import re
from collections import Counter
from collections.abc import Sequence
from datetime import date
from math import ceil

from longeron.core.text import count_words
from longeron.modules.content.file_schemas import SourceRecord
from longeron.modules.content.models import IMPORTED_ID_PREFIX
from longeron.modules.source_import.document import Location, Section

MAX_PASSAGE_WORD_COUNT = 300
TARGET_PASSAGE_WORD_COUNT = 240


def build_id_prefix(location: Location) -> str:
    """Each slug ends with "--", so that the prefix of § 43.1 does not match § 43.10."""
    slugs = ("-".join(re.findall(r"[a-z0-9]+", name.lower())) for name in location)
    return IMPORTED_ID_PREFIX + "".join(f"{slug}--" for slug in slugs)


def build_records(sections: Sequence[Section], last_reviewed_at: date) -> list[SourceRecord]:
    records = []
    passage_counts: Counter[str] = Counter()
    for section in sections:
        id_prefix = build_id_prefix(section.location)
        for text in _group_sentences(section.sentences):
            passage_counts[id_prefix] += 1
            records.append(
                SourceRecord(
                    id=f"{id_prefix}{passage_counts[id_prefix]}",
                    title=section.title,
                    section=section.heading,
                    url=section.url,
                    text=text,
                    last_reviewed_at=last_reviewed_at,
                )
            )
    return records


def _group_sentences(sentences: Sequence[str]) -> list[str]:
    """Return passages of whole sentences and of similar length."""
    if not sentences:
        return []
    total_word_count = sum(map(count_words, sentences))
    mean_word_count = total_word_count / ceil(total_word_count / TARGET_PASSAGE_WORD_COUNT)
    passages = [sentences[0]]
    for sentence in sentences[1:]:
        word_count = count_words(passages[-1])
        would_overflow = word_count + count_words(sentence) > MAX_PASSAGE_WORD_COUNT
        if word_count >= mean_word_count or would_overflow:
            passages.append(sentence)
        else:
            passages[-1] += f" {sentence}"
    return passages
