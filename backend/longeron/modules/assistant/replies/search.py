"""Resolves a question against the conversation and decides whether a source supports an answer."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from longeron.core.text import split_words, stem_content_words
from longeron.modules.assistant.replies.plan import DialogueState
from longeron.modules.retrieval.answer_types import find_answer_type
from longeron.modules.retrieval.index import PassageIndex
from longeron.modules.retrieval.lexicon import GENERIC_TERMS, IGNORED_WORDS
from longeron.modules.retrieval.ranking import Query, SentenceMatch, rank_sentences

MIN_SUPPORT = 0.55
# A later index, the imported text, answers only when its support is higher by this much.
INDEX_PREFERENCE_MARGIN = 0.25
FOLLOW_UP_CONTEXT_WEIGHT = 4.0
SHORT_QUESTION_CONTEXT_WEIGHT = 1.0
MAX_FOLLOW_UP_TERM_COUNT = 3
MIN_CONTEXT_COVERAGE = 0.3
MAX_TOPIC_LENGTH = 300

_ELLIPSIS_PATTERN = re.compile(
    r"^\W*(?:(?:ok|okay|so)\W+)?(?:and|but|or|also|what about|how about|what if|even|same)\b",
    re.IGNORECASE,
)
_PRONOUN_PATTERN = re.compile(
    r"\b(?:it|its|that|this|they|them|their|those|these|one(?=\W*$))\b", re.IGNORECASE
)


@dataclass(frozen=True)
class SearchResult:
    query: Query
    # Best first, and empty when no source supports an answer.
    matches: Sequence[SentenceMatch]
    # The text that the next follow-up refers to.
    topic: str


def search_sources(
    indexes: Sequence[PassageIndex], text: str, state: DialogueState
) -> SearchResult:
    term_count = _count_topic_terms(text)
    is_short = term_count <= MAX_FOLLOW_UP_TERM_COUNT
    has_reference = bool(state.topic) and is_short and _has_unresolved_pronoun(text)
    is_follow_up = has_reference or term_count == 0 or bool(_ELLIPSIS_PATTERN.match(text))
    if state.topic and is_follow_up:
        topic = f"{state.topic} {text}"
        query = Query(
            text=text if term_count else topic,
            answer_type=find_answer_type(text) or find_answer_type(state.topic),
            context_text=state.topic,
            context_source_ids=state.source_ids,
            context_weight=FOLLOW_UP_CONTEXT_WEIGHT,
        )
    else:
        topic = text
        weight = SHORT_QUESTION_CONTEXT_WEIGHT if is_short else 0
        query = Query(text, find_answer_type(text), state.topic, state.source_ids, weight)

    matches = _search_indexes(indexes, query)
    if matches and has_reference and matches[0].context_coverage < MIN_CONTEXT_COVERAGE:
        matches = []
    return SearchResult(query, matches, topic[-MAX_TOPIC_LENGTH:])


def _search_indexes(indexes: Sequence[PassageIndex], query: Query) -> list[SentenceMatch]:
    best_matches: list[SentenceMatch] = []
    required_support = MIN_SUPPORT
    for index in indexes:
        if required_support > 1:
            break
        matches = rank_sentences(index, query)
        if matches and matches[0].support >= required_support:
            best_matches, required_support = matches, matches[0].support
        required_support += INDEX_PREFERENCE_MARGIN
    return best_matches


def _count_topic_terms(text: str) -> int:
    words = [word for word in split_words(text) if word not in IGNORED_WORDS]
    return len(set(stem_content_words(words)) - GENERIC_TERMS)


def _has_unresolved_pronoun(text: str) -> bool:
    """In "what is a magneto and how does it work", the pronoun refers to the same message."""
    pronoun = _PRONOUN_PATTERN.search(text)
    if pronoun is None:
        return False
    *earlier_clauses, clause = re.split(r"[,.?]|\b(?:and|if|when)\b", text[: pronoun.start()])
    return _count_topic_terms(" ".join(earlier_clauses)) == 0 and _count_topic_terms(clause) <= 1
