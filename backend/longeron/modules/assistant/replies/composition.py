"""Selects and formats the sentences of an answer: those that answer first, then brief context."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from operator import attrgetter

from longeron.core.text import count_words
from longeron.modules.retrieval.answer_types import MEASUREMENT_PATTERN
from longeron.modules.retrieval.index import IndexedPassage
from longeron.modules.retrieval.lexicon import GENERIC_TERMS
from longeron.modules.retrieval.ranking import SentenceMatch

# Context is added until the text from the first source has this many words.
TARGET_WORD_COUNT = 90
# From this similarity, a sample question's whole answer is quoted.
MIN_SAMPLE_SIMILARITY = 0.3
# The distances from the best score within which a sentence is context, or adds a second source.
MAX_CONTEXT_SCORE_GAP = 3.5
MAX_SECOND_SOURCE_SCORE_GAP = 2.5
SECOND_SOURCE_MATCH_COUNT = 2
# A sentence is also context when it has a word of the question that few others have.
MIN_EXCLUSIVE_COVERAGE = 0.22
MIN_CONTINUATION_COVERAGE = 0.35
MIN_NEW_TERM_SHARE = 0.4

_BACK_REFERENCE_PATTERN = re.compile(
    r"(?:It|Its|This|That|These|Those|They|Such|Otherwise|Then|The other)\b"
    r"|(?:\S+ ){1,5}(?:instead(?! of)|then|therefore|the same)\b"
)


@dataclass(frozen=True)
class Excerpt:
    """One paragraph of an answer."""

    entry: IndexedPassage
    sentence_indexes: Sequence[int]

    @property
    def text(self) -> str:
        return " ".join(self.entry.sentences[index] for index in self.sentence_indexes)

    @property
    def terms(self) -> set[str]:
        joined_terms = "".join(self.entry.sentence_terms[index] for index in self.sentence_indexes)
        return set(joined_terms.split()) - GENERIC_TERMS


def select_excerpts(
    matches: Sequence[SentenceMatch], compared_matches: Sequence[SentenceMatch]
) -> list[Excerpt]:
    """`compared_matches`, when not empty, are the answer in place of the best of `matches`."""
    if compared_matches:
        return [
            _quote_matches([match for match in compared_matches if match.entry is entry])
            for entry in dict.fromkeys(match.entry for match in compared_matches)
        ]
    lead = _quote_matches(matches[:1])
    context = _select_context(lead, matches)
    excerpts = [lead, context] if context.sentence_indexes else [lead]
    return excerpts + _select_second_source(lead.terms | context.terms, matches)


def format_excerpts(excerpts: Sequence[Excerpt], *, emphasizes_measurements: bool) -> str:
    """Number the citations in the order in which `excerpts` first uses each source."""
    entries = list(dict.fromkeys(excerpt.entry for excerpt in excerpts))
    paragraphs = [f"{excerpt.text} [{entries.index(excerpt.entry) + 1}]" for excerpt in excerpts]
    if emphasizes_measurements:
        paragraphs[0] = MEASUREMENT_PATTERN.sub(r"**\g<0>**", paragraphs[0])
    return "\n\n".join(paragraphs)


def _list_close_matches(matches: Sequence[SentenceMatch], max_gap: float) -> list[SentenceMatch]:
    return [match for match in matches if matches[0].score - match.score <= max_gap]


def _quote_matches(matches: Sequence[SentenceMatch]) -> Excerpt:
    """Keep the order of `matches`, which share an entry."""
    indexes: list[int] = []
    for match in matches:
        if match.sample and match.features.sample_answer_similarity >= MIN_SAMPLE_SIMILARITY:
            indexes += match.sample.sentence_indexes
        else:
            indexes += _include_antecedent(match)
    return Excerpt(matches[0].entry, list(dict.fromkeys(indexes)))


def _include_antecedent(match: SentenceMatch) -> list[int]:
    index = match.sentence_index
    return [index - 1, index] if index and _BACK_REFERENCE_PATTERN.match(match.text) else [index]


def _select_context(lead: Excerpt, matches: Sequence[SentenceMatch]) -> Excerpt:
    """Take the passage's sentences that may also answer, then one that continues the lead."""
    entry = lead.entry
    entry_matches = [match for match in matches if match.entry is entry]
    candidates = [
        match
        for match in entry_matches
        if matches[0].score - match.score <= MAX_CONTEXT_SCORE_GAP
        or match.features.exclusive_coverage >= MIN_EXCLUSIVE_COVERAGE
    ]
    candidates += [
        match
        for match in entry_matches
        if match.sentence_index == max(lead.sentence_indexes) + 1
        and match.features.sentence_coverage >= MIN_CONTINUATION_COVERAGE
    ]

    indexes = set(lead.sentence_indexes)
    for candidate in candidates:
        if count_words(Excerpt(entry, list(indexes)).text) < TARGET_WORD_COUNT:
            indexes.update(_include_antecedent(candidate))
    return Excerpt(entry, sorted(indexes.difference(lead.sentence_indexes)))


def _select_second_source(
    quoted_terms: set[str], matches: Sequence[SentenceMatch]
) -> list[Excerpt]:
    """Quote the best other source that scores nearly as well and does not restate the answer."""
    best = matches[0]
    candidates = [
        match
        for match in _list_close_matches(matches, MAX_SECOND_SOURCE_SCORE_GAP)
        if match.entry is not best.entry
        and match.support >= 0
        and match.context_coverage >= best.context_coverage
        and _adds_terms(_quote_matches([match]), quoted_terms)
    ]
    selected = [match for match in candidates if match.entry is candidates[0].entry]
    in_source_order = sorted(selected[:SECOND_SOURCE_MATCH_COUNT], key=attrgetter("sentence_index"))
    return [_quote_matches(in_source_order)] if selected else []


def _adds_terms(excerpt: Excerpt, quoted_terms: set[str]) -> bool:
    return len(excerpt.terms - quoted_terms) >= MIN_NEW_TERM_SHARE * len(excerpt.terms)
