"""Answers "X vs Y" with a sentence about each term."""

import re
from collections.abc import Sequence
from itertools import product

from longeron.modules.assistant.replies.search import search_indexes
from longeron.modules.retrieval.answer_types import DEFINITION
from longeron.modules.retrieval.index import PassageIndex
from longeron.modules.retrieval.ranking import Query, SentenceMatch

CANDIDATE_COUNT = 15
# The whole question is the context of each term, as "error" is for "active" in a comparison.
CONTEXT_WEIGHT = 2.5
SAME_SOURCE_BONUS = 2.0
# A sample question this similar to the whole comparison already names the sentences for both terms.
CONCLUSIVE_SAMPLE_SIMILARITY = 0.7

_TERM = r"(.{1,40}?)"
_ENDING = r"(?:[,?!]|\.? *$| (?:on|in|for|when|which|what\w*|how|why|diff|difference)\b)"
_COMPARISON_PATTERN = re.compile(
    rf"(?:.{{0,60}}?\b(?:diff\w* (?:between|betwen|btwn?|b/w)|compare) {_TERM} (?:and|&|vs\.?|to)"
    rf"|{_TERM} (?:vs\.?|versus|compared to|differ\w* (?:from|than)|the same (?:thing )?as))"
    rf" {_TERM}{_ENDING}",
    re.IGNORECASE,
)


def search_compared_terms(
    indexes: Sequence[PassageIndex], text: str, matches: Sequence[SentenceMatch]
) -> Sequence[SentenceMatch]:
    """Return no match unless `text` is a comparison that its own `matches` do not answer."""
    comparison = _COMPARISON_PATTERN.match(text)
    similarity = matches[0].features.sample_answer_similarity if matches else 0
    if comparison is None or similarity >= CONCLUSIVE_SAMPLE_SIMILARITY:
        return ()
    first_matches, second_matches = (
        search_indexes(indexes, Query(term, DEFINITION, text, (), CONTEXT_WEIGHT))
        for term in filter(None, comparison.groups())
    )
    pairs = product(first_matches[:CANDIDATE_COUNT], second_matches[:CANDIDATE_COUNT])
    return max(pairs, key=_score_pair, default=())


def _score_pair(pair: Sequence[SentenceMatch]) -> float:
    first, second = pair
    return first.score + second.score + (SAME_SOURCE_BONUS if first.entry is second.entry else 0)
