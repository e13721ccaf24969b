"""Ranks sentences: BM25 selects passages, then a linear model scores each of their sentences."""

from collections.abc import Collection, Iterator
from dataclasses import dataclass
from operator import mul

import numpy as np

from longeron.modules.retrieval.answer_types import AnswerType
from longeron.modules.retrieval.concepts import ConceptSet
from longeron.modules.retrieval.features import Features, compute_features
from longeron.modules.retrieval.index import IndexedPassage, PassageIndex
from longeron.modules.retrieval.samples import SampleQuestion
from longeron.modules.retrieval.weights import RANKING_WEIGHTS, SUPPORT_BIAS, SUPPORT_WEIGHTS

CANDIDATE_PASSAGE_COUNT = 10
CONTEXT_SOURCE_BONUS = 0.35
CONTEXT_SUPPORT_WEIGHT = 2.0


@dataclass(frozen=True)
class Query:
    text: str
    answer_type: AnswerType | None = None
    # The conversation's topic and sources.
    context_text: str = ""
    context_source_ids: Collection[str] = ()
    context_weight: float = 0.0


@dataclass(frozen=True)
class SentenceMatch:
    entry: IndexedPassage
    sentence_index: int
    features: Features
    # The sample question that `features.sample_similarity` refers to.
    sample: SampleQuestion | None
    context_coverage: float
    score: float
    # The log-odds that the sentence's passage addresses the question.
    support: float

    @property
    def text(self) -> str:
        return self.entry.sentences[self.sentence_index]


def rank_sentences(index: PassageIndex, query: Query) -> list[SentenceMatch]:
    """Return the sentences of the best passages, best first."""
    concepts, context = ConceptSet(index, query.text), ConceptSet(index, query.context_text)
    scores = concepts.compute_passage_scores()
    candidate_scores = (scores + context.compute_passage_scores()) * (scores > 0)
    matches = [
        match
        for row in np.argsort(-candidate_scores, kind="stable")[:CANDIDATE_PASSAGE_COUNT]
        if scores[row] > 0
        for match in _match_passage(
            index.entries[row], float(scores[row]), query, concepts, context
        )
    ]
    return sorted(matches, key=lambda match: -match.score)


def _match_passage(
    entry: IndexedPassage,
    bm25_score: float,
    query: Query,
    concepts: ConceptSet,
    context: ConceptSet,
) -> Iterator[SentenceMatch]:
    context_coverage = sum(context.match_terms(entry.all_terms))
    source_bonus = CONTEXT_SOURCE_BONUS if entry.passage.id in query.context_source_ids else 0
    passage_score = context_coverage + sum(context.match_terms(entry.heading_terms)) / 2
    for index, features, sample in compute_features(entry, bm25_score, concepts, query.answer_type):
        sentence_score = sum(context.match_terms(entry.sentence_terms[index]))
        context_score = passage_score + sentence_score / 2 + source_bonus
        score = _apply_weights(features, RANKING_WEIGHTS) + query.context_weight * context_score
        support = SUPPORT_BIAS + _apply_weights(features, SUPPORT_WEIGHTS)
        # A follow-up is short, so its topic supplies part of the evidence.
        support += CONTEXT_SUPPORT_WEIGHT * context_coverage * features.passage_coverage
        yield SentenceMatch(entry, index, features, sample, context_coverage, score, support)


def _apply_weights(features: Features, weights: Features) -> float:
    return float(sum(map(mul, features, weights)))
