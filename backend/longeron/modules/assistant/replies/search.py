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

# A later index, the imported text, answers only when its support is higher by this much.
INDEX_PREFERENCE_MARGIN = 1.0
CONCLUSIVE_SUPPORT = 2.0
FOLLOW_UP_CONTEXT_WEIGHT = 4.0
SHORT_QUESTION_CONTEXT_WEIGHT = 2.0
MAX_FOLLOW_UP_TERM_COUNT = 3
MIN_CONTEXT_COVERAGE = 0.3
MAX_TOPIC_LENGTH = 300

_ELLIPSIS_PATTERN = re.compile(
    r"^\W*(?:(?:ok|okay|so)\W+)?(?:and|but|or|also|what about|how about|what if|even|same)\b",
    re.IGNORECASE,
)
# Pay, prices, opinions, history, predictions, employers, live test content and other machines. Such
# questions can share all of their words with a source that does not answer them.
_OUT_OF_SCOPE_PATTERN = re.compile(
    r"\b(?:salary|salaries|wages?|pays|hiring|prices?|should i buy"
    r"|how much .{0,60}\b(?:cost|earn|paid|pay|(?:mechanic|a&p)s? make)|cheap\w*"
    r"|who (?:invented|makes|sells|won)|when was .{0,40}(?:invented|built|founded)|favorite"
    r"|(?:you|^)\s?recommend|(?:best|good) (?:a&p )?(?:brand|school|airline|company|book)"
    r"|phone number|will there be|when will the faa|(?:at|does) (?:delta|united|american|ups)"
    r"|(?:what|which) (?:questions|projects) will|answers to the|the (?:real|actual) (?:\w+ )?test"
    r"|what (?:was|is) my|this (?:year|week)|right now|near me|(?:pilot|driver)\S* licen[cs]e"
    r"|(?:my|an?) (?:car|truck|motorcycle|bike|boat|house|lawn ?mower|phone|laptop))\b",
    re.IGNORECASE,
)
_STATED_AGE_PATTERN = re.compile(
    r"\b(?:i['’]?m|i am) (?:only )?\d\d\b(?: (?:years|yrs) old)?(?! ?(?:%|month|hour|hrs|day))",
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
    text = _STATED_AGE_PATTERN.sub("how old", text)
    term_count = _count_topic_terms(text)
    is_short = term_count <= MAX_FOLLOW_UP_TERM_COUNT
    has_reference = bool(state.topic) and is_short and _has_unresolved_pronoun(text)
    is_follow_up = has_reference or term_count == 0 or bool(_ELLIPSIS_PATTERN.match(text))
    topic = text
    if state.topic and is_follow_up:
        topic = f"{state.topic} {text}"
        query = Query(
            text=text if term_count else topic,
            answer_type=find_answer_type(text) or find_answer_type(state.topic),
            context_text=state.topic,
            context_source_ids=state.source_ids[:1],
            context_weight=FOLLOW_UP_CONTEXT_WEIGHT,
        )
    elif is_short:
        weight = SHORT_QUESTION_CONTEXT_WEIGHT
        query = Query(text, find_answer_type(text), state.topic, state.source_ids[:1], weight)
    else:
        query = Query(text, find_answer_type(text))

    has_topic = _count_topic_terms(query.text) > 0 and not _OUT_OF_SCOPE_PATTERN.search(text)
    matches = search_indexes(indexes, query) if has_topic else []
    if matches and has_reference and matches[0].context_coverage < MIN_CONTEXT_COVERAGE:
        matches = []
    return SearchResult(query, matches, topic[-MAX_TOPIC_LENGTH:])


def search_indexes(indexes: Sequence[PassageIndex], query: Query) -> list[SentenceMatch]:
    best_matches: list[SentenceMatch] = []
    required_support = 0.0
    for index in indexes:
        if best_matches and best_matches[0].support >= CONCLUSIVE_SUPPORT:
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
