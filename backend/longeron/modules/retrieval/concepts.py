"""Turns the words of a question into weighted concepts."""

import math
import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from longeron.core.text import STOP_WORDS, split_words, stem_content_words, stem_word
from longeron.modules.retrieval.index import PassageIndex, PassageScores, join_terms
from longeron.modules.retrieval.lexicon import (
    ALTERNATIVES,
    GENERIC_TERMS,
    GENERIC_WEIGHT,
    IGNORED_WORDS,
    MAX_ENTRY_WORD_COUNT,
    OFF_TOPIC_TERMS,
    TRADE_TERMS,
    Phrase,
)

# A long message usually ends with its question.
MAX_WORD_COUNT = 60
CORRECTION_STRENGTH = 0.85
# Words that occur in no heading are less often the topic of a question.
NON_HEADING_WEIGHT = 0.75
MIN_COMPOUND_PART_LENGTH = 3
PHRASE_SEARCH_PASSAGE_COUNT = 40
PHRASE_BONUS = 0.3


@dataclass(frozen=True, eq=False)
class Concept:
    """One word or term of a question, with every phrase that expresses it."""

    typed_terms: str
    # Keyed by the result of `join_terms`, strongest first.
    strengths: Mapping[str, float]
    weight: float
    is_generic: bool
    passage_scores: PassageScores

    def find_strength(self, joined_terms: str) -> float:
        for phrase, strength in self.strengths.items():
            if phrase in joined_terms:
                return strength
        return 0.0


class ConceptSet:
    def __init__(self, index: PassageIndex, text: str) -> None:
        phrase_groups = dict(_group_words(index, split_words(text)[-MAX_WORD_COUNT:]))
        self._entries = index.entries
        self._concepts = [
            _build_concept(index, typed_phrase, {**alternatives, typed_phrase: 1.0})
            for typed_phrase, alternatives in phrase_groups.items()
            if typed_phrase
        ]
        total_weight = sum(concept.weight for concept in self._concepts)
        # In units of a word that one passage has, so it is comparable between indexes of any size.
        self.relative_weight = total_weight / _compute_weight(index, passage_count=1)
        self._shares = {item: item.weight / total_weight for item in self._concepts}
        self._adjacent_phrases = [
            [left + right[1:] for left in first.strengths for right in second.strengths]
            for first, second in pairwise(self._concepts)
        ]
        self.terms = set("".join(key for item in self._concepts for key in item.strengths).split())
        self.trade_terms = self.terms & TRADE_TERMS
        self.has_off_topic_term = not self.terms.isdisjoint(OFF_TOPIC_TERMS)
        self.has_unknown_topic = not all(
            concept.is_generic or concept.passage_scores.any() for concept in self._concepts
        )

    def compute_passage_scores(self) -> PassageScores:
        """Return the BM25 scores, raised for exact phrases and scaled so that the best is 1."""
        scores = np.zeros(len(self._entries), dtype=np.float32)
        for concept in self._concepts:
            scores += concept.passage_scores * (GENERIC_WEIGHT if concept.is_generic else 1)
        for row in np.argsort(-scores, kind="stable")[:PHRASE_SEARCH_PASSAGE_COUNT]:
            scores[row] *= 1 + PHRASE_BONUS * self.compute_adjacency(self._entries[row].all_terms)
        if scores.any():
            scores /= scores.max()
        return scores

    def match_terms(self, joined_terms: str) -> list[float]:
        """Return, for each concept, the share of the total weight that `joined_terms` covers."""
        return [item.find_strength(joined_terms) * share for item, share in self._shares.items()]

    def compute_literal_coverage(self, joined_terms: str) -> float:
        """Return the share of the total weight that `joined_terms` has in the typed wording."""
        return sum(
            share for item, share in self._shares.items() if item.typed_terms in joined_terms
        )

    def compute_adjacency(self, joined_terms: str) -> float:
        """Return the share of consecutive concepts that are adjacent in `joined_terms` too."""
        pairs = self._adjacent_phrases
        match_count = sum(any(phrase in joined_terms for phrase in pair) for pair in pairs)
        return match_count / len(pairs) if pairs else 1.0


def _group_words(
    index: PassageIndex, words: list[str]
) -> Iterator[tuple[Phrase, Mapping[Phrase, float]]]:
    """Yield each typed phrase with its alternatives. The longest lexicon entry takes precedence."""
    while words:
        stems = tuple(map(stem_word, words[:MAX_ENTRY_WORD_COUNT]))
        length = next((n for n in range(len(stems), 0, -1) if stems[:n] in ALTERNATIVES), 0)
        if length < 2 and (compound := _join_compound(index, words[:2])):
            length = 2
            yield stems[:2], {(compound,): 1.0}
        elif length:
            yield tuple(stem_content_words(words[:length])), ALTERNATIVES[stems[:length]]
        elif words[0] not in STOP_WORDS and words[0] not in IGNORED_WORDS:
            yield stems[:1], {} if index.has_term(stems[0]) else _correct_word(index, words[0])
        words = words[max(length, 1) :]


def _join_compound(index: PassageIndex, words: list[str]) -> str | None:
    """Return the indexed term for a compound typed as two words, such as "turn buckle"."""
    if len(words) < 2 or any(word in STOP_WORDS or not word.isalpha() for word in words):
        return None
    compound = stem_word("".join(words))
    return compound if index.has_term(compound) and compound != stem_word(words[0]) else None


def _correct_word(index: PassageIndex, word: str) -> Mapping[Phrase, float]:
    corrector = index.spelling_corrector
    if correction := corrector.find_correction(word) or corrector.find_correction(word.rstrip("s")):
        phrase = (stem_word(correction),)
        return dict.fromkeys([phrase, *ALTERNATIVES.get(phrase, {})], CORRECTION_STRENGTH)
    for offset in range(MIN_COMPOUND_PART_LENGTH, min(len(word), 20) - MIN_COMPOUND_PART_LENGTH):
        parts = (stem_word(word[:offset]), stem_word(word[offset:]))
        if all(map(index.has_term, parts)):
            return {parts: 1.0}
    return {}


def _build_concept(
    index: PassageIndex, typed_phrase: Phrase, strengths: Mapping[Phrase, float]
) -> Concept:
    phrases = sorted(strengths, key=lambda phrase: -strengths[phrase])
    scores = np.max([index.score_phrase(phrase) * strengths[phrase] for phrase in phrases], axis=0)
    weight = _compute_weight(index, passage_count=int(np.count_nonzero(scores)))
    is_generic = all(term in GENERIC_TERMS or _is_operand(term) for term in typed_phrase)
    if is_generic:
        weight *= GENERIC_WEIGHT
    elif scores.any() and not any(index.heading_terms.issuperset(phrase) for phrase in phrases):
        weight *= NON_HEADING_WEIGHT
    joined_strengths = {join_terms(phrase): strengths[phrase] for phrase in phrases}
    return Concept(join_terms(typed_phrase), joined_strengths, weight, is_generic, scores)


def _compute_weight(index: PassageIndex, *, passage_count: int) -> float:
    return math.log(1 + len(index.entries) / (passage_count + 1))


def _is_operand(term: str) -> bool:
    """A short number is usually an example value. Longer ones name forms, alloys and rules."""
    return re.fullmatch(r"\d{1,2}(?:[/.]\d+)?|0\d+", term) is not None
