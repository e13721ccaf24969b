"""The built-in summarizer: selects whole sentences of an item and keeps their order."""

import re
from collections import Counter
from collections.abc import Sequence
from textwrap import shorten

from longeron.core.text import count_words, extract_terms, has_sentence_ending, split_sentences
from longeron.modules.insights.summaries.summary import (
    MAX_HEADLINE_LENGTH,
    MAX_SENTENCE_COUNT,
    MAX_SENTENCE_LENGTH,
    MIN_SENTENCE_COUNT,
    Summary,
)

MIN_SENTENCE_WORD_COUNT = 3
# A fourth or fifth sentence is added only while the summary stays within this length.
TARGET_WORD_COUNT = 80
OBLIGATION_BONUS = 0.5
MISSING_ANTECEDENT_PENALTY = 2.0

_OBLIGATION_PATTERN = re.compile(r"\b(?:must|requires?|effective|takes? effect|deadline)\b")
_BACK_REFERENCE_PATTERN = re.compile(r"\W*(?:It|Its|They|Their|He|She|That|These|Those|But)\b")
_BOILERPLATE_PATTERN = re.compile(
    r"^(?:read more|continue reading|click here|subscribe|sign up|photo:|copyright|©)"
    r"|appeared first on|all rights reserved",
    re.IGNORECASE,
)


def has_enough_text(text: str) -> bool:
    return len(_list_usable_sentences(text)) >= MIN_SENTENCE_COUNT


def extract_summary(title: str, text: str) -> Summary:
    """Return the lead sentence and the best of the rest. Requires `has_enough_text(text)`."""
    sentences = _list_usable_sentences(text)
    scores = _score_sentences(title, sentences)
    selected_indexes = {0}
    word_count = count_words(sentences[0])
    while len(selected_indexes) < min(MAX_SENTENCE_COUNT, len(sentences)):
        index = _select_next_index(sentences, scores, selected_indexes)
        word_count += count_words(sentences[index])
        if len(selected_indexes) >= MIN_SENTENCE_COUNT and word_count > TARGET_WORD_COUNT:
            break
        selected_indexes.add(index)
    return Summary(
        headline=shorten(title, MAX_HEADLINE_LENGTH, placeholder="…"),
        sentences=[sentences[index] for index in sorted(selected_indexes)],
    )


def _list_usable_sentences(text: str) -> list[str]:
    """Exclude subheadings, truncated teasers, boilerplate and duplicates."""
    sentences = (
        sentence
        for paragraph in re.split(r"\n\s*\n", text)
        for sentence in split_sentences(paragraph)
        if has_sentence_ending(sentence)
        and count_words(sentence) >= MIN_SENTENCE_WORD_COUNT
        and len(sentence) <= MAX_SENTENCE_LENGTH
        and not _BOILERPLATE_PATTERN.search(sentence)
    )
    return list(dict.fromkeys(sentences))


def _score_sentences(title: str, sentences: Sequence[str]) -> list[float]:
    title_terms = set(extract_terms(title))
    term_sets = [set(extract_terms(sentence)) for sentence in sentences]
    sentence_counts = Counter(term for terms in term_sets for term in terms)
    scores = []
    for index, terms in enumerate(term_sets):
        title_coverage = len(terms & title_terms) / max(len(title_terms), 1)
        centrality = sum(sentence_counts[term] > 1 for term in terms) / max(len(terms), 1)
        position_score = 1 / (index + 1)
        obligation_score = OBLIGATION_BONUS if _OBLIGATION_PATTERN.search(sentences[index]) else 0
        scores.append(title_coverage + centrality + position_score + obligation_score)
    return scores


def _select_next_index(
    sentences: Sequence[str], scores: Sequence[float], selected_indexes: set[int]
) -> int:
    def score_candidate(index: int) -> float:
        if _BACK_REFERENCE_PATTERN.match(sentences[index]) and index - 1 not in selected_indexes:
            return scores[index] - MISSING_ANTECEDENT_PENALTY
        return scores[index]

    candidates = [index for index in range(len(sentences)) if index not in selected_indexes]
    return max(candidates, key=score_candidate)
