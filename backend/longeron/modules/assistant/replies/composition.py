"""Selects and formats the sentences of an answer: those that answer first, then brief context."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from longeron.modules.retrieval.answer_types import MEASUREMENT_PATTERN
from longeron.modules.retrieval.index import IndexedPassage
from longeron.modules.retrieval.ranking import SentenceMatch

MAX_PRIMARY_SENTENCE_COUNT = 4
MAX_PRIMARY_WORD_COUNT = 75
# A sentence joins the lead when it covers this share of the question that the lead does not.
MIN_ADDED_COVERAGE = 0.2
# A second source is quoted when its best sentence scores within this distance of the best one.
MAX_SECOND_SOURCE_SCORE_GAP = 1.5
MAX_TERM_OVERLAP = 0.6

_BACK_REFERENCE_PATTERN = re.compile(
    r"(?:It|Its|This|That|These|Those|They|Such|Both|Either|Each|Otherwise|Then|The other)\b"
    r"(?! [\w-]+ (?:of|in)\b)|(?:\S+ ){1,5}(?:instead|then|therefore)\b"
)


@dataclass(frozen=True)
class Excerpt:
    """One paragraph of an answer."""

    entry: IndexedPassage
    sentence_indexes: Sequence[int]

    @property
    def text(self) -> str:
        return " ".join(self.entry.sentences[index] for index in self.sentence_indexes)


def select_excerpts(matches: Sequence[SentenceMatch]) -> list[Excerpt]:
    best_match = matches[0]
    entry = best_match.entry
    same_source_matches = [match for match in matches if match.entry is entry]
    lead_indexes = _include_antecedent(best_match)
    complement = _find_complement(best_match, same_source_matches)
    if complement:
        lead_indexes = sorted({*lead_indexes, complement.sentence_index})
    excerpts = [
        Excerpt(entry, lead_indexes),
        Excerpt(entry, _select_context(same_source_matches, lead_indexes)),
    ]
    if second_match := _find_second_source(matches):
        excerpts.append(Excerpt(second_match.entry, _include_antecedent(second_match)))
    return [excerpt for excerpt in excerpts if excerpt.sentence_indexes]


def format_excerpts(excerpts: Sequence[Excerpt], *, emphasizes_measurements: bool) -> str:
    """Number the citations in the order in which `excerpts` first uses each source."""
    entries = list(dict.fromkeys(excerpt.entry for excerpt in excerpts))
    paragraphs = [f"{excerpt.text} [{entries.index(excerpt.entry) + 1}]" for excerpt in excerpts]
    if emphasizes_measurements:
        paragraphs[0] = MEASUREMENT_PATTERN.sub(r"**\g<0>**", paragraphs[0])
    return "\n\n".join(paragraphs)


def _include_antecedent(match: SentenceMatch) -> list[int]:
    index = match.sentence_index
    return [index - 1, index] if index and _BACK_REFERENCE_PATTERN.match(match.text) else [index]


def _find_complement(
    best_match: SentenceMatch, matches: Sequence[SentenceMatch]
) -> SentenceMatch | None:
    """Return the best sentence on a part of the question that `best_match` leaves out."""
    for match in matches:
        joint_coverage = sum(map(max, match.concept_coverages, best_match.concept_coverages))
        if joint_coverage - best_match.features.sentence_coverage >= MIN_ADDED_COVERAGE:
            return match
    return None


def _select_context(matches: Sequence[SentenceMatch], lead_indexes: Sequence[int]) -> list[int]:
    """Prefer the sentence after the answer, then the passage's other matching sentences."""
    sentences, best_index = matches[0].entry.sentences, matches[0].sentence_index
    ranked_indexes = [match.sentence_index for match in matches]
    selected_indexes = list(lead_indexes)
    for index in [*ranked_indexes[:2], best_index + 1, *ranked_indexes[2:3], best_index + 2]:
        word_count = sum(len(sentences[selected].split()) for selected in selected_indexes)
        if (
            len(selected_indexes) >= MAX_PRIMARY_SENTENCE_COUNT
            or word_count >= MAX_PRIMARY_WORD_COUNT
        ):
            break
        if index < len(sentences) and index not in selected_indexes:
            selected_indexes.append(index)
    return sorted(selected_indexes[len(lead_indexes) :])


def _find_second_source(matches: Sequence[SentenceMatch]) -> SentenceMatch | None:
    best_match = matches[0]
    for match in matches:
        if best_match.score - match.score > MAX_SECOND_SOURCE_SCORE_GAP:
            break
        if match.entry is not best_match.entry and not _is_restatement(match, best_match):
            return match
    return None


def _is_restatement(match: SentenceMatch, original: SentenceMatch) -> bool:
    terms, original_terms = (
        set(item.entry.sentence_terms[item.sentence_index].split()) for item in (match, original)
    )
    return len(terms & original_terms) >= MAX_TERM_OVERLAP * len(terms)
