"""Selects and formats the sentences of an answer: those that answer first, then brief context."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from longeron.modules.retrieval.answer_types import MEASUREMENT_PATTERN
from longeron.modules.retrieval.index import IndexedPassage
from longeron.modules.retrieval.lexicon import GENERIC_TERMS
from longeron.modules.retrieval.ranking import SentenceMatch

# Context is added until the text from the first source has this many words.
TARGET_SOURCE_WORD_COUNT = 70
# Other sources are added until the whole answer has this many.
TARGET_ANSWER_WORD_COUNT = 100
MAX_SOURCE_COUNT = 3
# The distances from the best score within which a sentence joins the lead, or adds a source.
MAX_LEAD_SCORE_GAP = 1.3
MAX_OTHER_SOURCE_SCORE_GAP = 2.0
# A sentence is relevant when it covers this fraction of what the best sentence covers.
MIN_RELATIVE_COVERAGE = 0.4
MIN_NEW_TERM_SHARE = 0.35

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
    """`compared_matches`, when not empty, lead the answer in place of the best of `matches`."""
    min_coverage = MIN_RELATIVE_COVERAGE * matches[0].features.sentence_coverage
    matches = [match for match in matches if match.features.sentence_coverage >= min_coverage]
    lead_matches = compared_matches or _select_lead(matches)
    excerpts = [
        _quote_matches([match for match in lead_matches if match.entry is entry])
        for entry in dict.fromkeys(match.entry for match in lead_matches)
    ]
    if context_indexes := _select_context(excerpts[0], lead_matches[0].sentence_index, matches):
        excerpts.append(Excerpt(excerpts[0].entry, context_indexes))
    return excerpts if compared_matches else _add_other_sources(excerpts, matches)


def format_excerpts(excerpts: Sequence[Excerpt], *, emphasizes_measurements: bool) -> str:
    """Number the citations in the order in which `excerpts` first uses each source."""
    entries = list(dict.fromkeys(excerpt.entry for excerpt in excerpts))
    paragraphs = [f"{excerpt.text} [{entries.index(excerpt.entry) + 1}]" for excerpt in excerpts]
    if emphasizes_measurements:
        paragraphs[0] = MEASUREMENT_PATTERN.sub(r"**\g<0>**", paragraphs[0])
    return "\n\n".join(paragraphs)


def _list_close_matches(matches: Sequence[SentenceMatch], max_gap: float) -> list[SentenceMatch]:
    return [match for match in matches if matches[0].score - match.score <= max_gap]


def _select_lead(matches: Sequence[SentenceMatch]) -> list[SentenceMatch]:
    close_matches = _list_close_matches(matches, MAX_LEAD_SCORE_GAP)
    return [match for match in close_matches if match.entry is matches[0].entry][:2]


def _quote_matches(matches: Sequence[SentenceMatch]) -> Excerpt:
    """Keep the order of `matches`. A sentence that refers back follows its antecedent."""
    indexes = []
    for match in matches:
        if match.sentence_index > 0 and _BACK_REFERENCE_PATTERN.match(match.text):
            indexes.append(match.sentence_index - 1)
        indexes.append(match.sentence_index)
    return Excerpt(matches[0].entry, list(dict.fromkeys(indexes)))


def _select_context(lead: Excerpt, best_index: int, matches: Iterable[SentenceMatch]) -> list[int]:
    """Take the passage's next best sentences, and those that continue the best one."""
    entry = lead.entry
    ranked_indexes = [match.sentence_index for match in matches if match.entry is entry]
    following_indexes = [
        index
        for index in range(best_index + 1, len(entry.sentences))[:2]
        if best_index == 0 or Excerpt(entry, [index]).terms & lead.terms
    ]
    selected_indexes = list(lead.sentence_indexes)
    for index in [*following_indexes[:1], *ranked_indexes[:3], *following_indexes]:
        word_count = len(Excerpt(entry, selected_indexes).text.split())
        if index not in selected_indexes and word_count < TARGET_SOURCE_WORD_COUNT:
            selected_indexes.append(index)
    return sorted(selected_indexes[len(lead.sentence_indexes) :])


def _add_other_sources(excerpts: list[Excerpt], matches: Sequence[SentenceMatch]) -> list[Excerpt]:
    """Quote the sources that score nearly as well, unless they restate the answer."""
    for rank, match in enumerate(_list_close_matches(matches, MAX_OTHER_SOURCE_SCORE_GAP)):
        quoted_entries = {excerpt.entry for excerpt in excerpts}
        word_count = sum(len(excerpt.text.split()) for excerpt in excerpts)
        if len(quoted_entries) == MAX_SOURCE_COUNT or word_count >= TARGET_ANSWER_WORD_COUNT:
            break
        is_on_topic = match.support >= 0 and match.context_coverage >= matches[0].context_coverage
        if match.entry in quoted_entries or not is_on_topic:
            continue
        candidate = _quote_matches(_select_lead(matches[rank:]))
        new_terms = candidate.terms.difference(*(excerpt.terms for excerpt in excerpts))
        if len(new_terms) >= MIN_NEW_TERM_SHARE * len(candidate.terms):
            excerpts = [*excerpts, candidate]
    return excerpts
