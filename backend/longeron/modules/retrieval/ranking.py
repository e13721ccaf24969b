"""Ranks sentences: BM25 selects passages, then a linear model scores each of their sentences."""

from collections.abc import Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise
from operator import mul
from typing import NamedTuple

import numpy as np

from longeron.modules.retrieval.answer_types import AnswerType
from longeron.modules.retrieval.concepts import Concept, extract_concepts
from longeron.modules.retrieval.index import IndexedPassage, PassageIndex, join_terms

CANDIDATE_PASSAGE_COUNT = 10
SUBJECT_TERM_COUNT = 4


class Features(NamedTuple):
    """Each value is between 0 and 1. A coverage is a share of the question's concept weight."""

    bm25_score: float
    passage_coverage: float
    heading_coverage: float
    bank_question_coverage: float
    passage_adjacency: float
    sentence_coverage: float
    # Counts the heading, the passage's first sentence and the preceding sentence too.
    local_coverage: float
    subject_coverage: float
    # Counts only the concepts that no earlier sentence of the passage mentions.
    first_mention_coverage: float
    sentence_adjacency: float
    has_answer_type: float
    starts_with_concept: float


FEATURE_WEIGHTS = Features(
    bm25_score=2.0,
    passage_coverage=1.0,
    heading_coverage=0.5,
    bank_question_coverage=1.0,
    passage_adjacency=0.5,
    sentence_coverage=3.0,
    local_coverage=2.0,
    subject_coverage=0.5,
    first_mention_coverage=0.5,
    sentence_adjacency=0.5,
    has_answer_type=1.0,
    starts_with_concept=0.3,
)


@dataclass(frozen=True)
class Query:
    text: str
    answer_type: AnswerType | None = None
    # The preceding question and its sources, and the weight that they have in the score.
    context_text: str = ""
    context_source_ids: Collection[str] = ()
    context_weight: float = 0.0


@dataclass(frozen=True)
class SentenceMatch:
    entry: IndexedPassage
    sentence_index: int
    features: Features
    # The share of the question's weight that the sentence covers, for each concept.
    concept_coverages: Sequence[float]
    context_coverage: float
    score: float

    @property
    def text(self) -> str:
        return self.entry.sentences[self.sentence_index]

    @property
    def support(self) -> float:
        """How fully the sentence and its passage address the question, from 0 to 1."""
        features = self.features
        return (features.sentence_coverage + features.local_coverage) / 4 + (
            features.passage_coverage / 2
        )


class _ConceptSet:
    def __init__(self, concepts: Sequence[Concept]) -> None:
        self._concepts = concepts
        total_weight = sum(concept.weight for concept in concepts)
        self._shares = [concept.weight / total_weight for concept in concepts]
        self.topic_phrases = tuple(
            phrase for item in concepts if not item.is_generic for phrase in item.strengths
        )
        self._adjacent_phrases = [
            [left + right[1:] for left in first.strengths for right in second.strengths]
            for first, second in pairwise(concepts)
        ]

    def compute_coverages(self, joined_terms: str) -> list[float]:
        return [
            concept.match_terms(joined_terms) * share
            for concept, share in zip(self._concepts, self._shares, strict=True)
        ]

    def compute_adjacency(self, joined_terms: str) -> float:
        """Return the share of the question's concept pairs that are adjacent in `joined_terms`."""
        pairs = self._adjacent_phrases
        return sum(any(map(joined_terms.__contains__, pair)) for pair in pairs) / max(len(pairs), 1)


def rank_sentences(index: PassageIndex, query: Query) -> list[SentenceMatch]:
    """Return the sentences of the best passages, best first."""
    concepts = extract_concepts(index, query.text)
    context_concepts = extract_concepts(index, query.context_text)
    scores = _compute_passage_scores(index, concepts)
    context_scores = _compute_passage_scores(index, context_concepts)
    candidate_scores = (scores + min(query.context_weight, 1) * context_scores) * (scores > 0)
    concept_set, context_set = _ConceptSet(concepts), _ConceptSet(context_concepts)
    matches = [
        match
        for row in np.argsort(-candidate_scores, kind="stable")[:CANDIDATE_PASSAGE_COUNT]
        if scores[row] > 0
        for match in _match_sentences(
            index.entries[row], float(scores[row]), query, concept_set, context_set
        )
    ]
    return sorted(matches, key=lambda match: -match.score)


def _compute_passage_scores(index: PassageIndex, concepts: Iterable[Concept]) -> np.ndarray:
    """Return the BM25 scores, scaled so that the best passage has 1."""
    scores = np.zeros(len(index.entries))
    for concept in concepts:
        scores += concept.passage_scores * (0.4 if concept.is_generic else 1)
    return scores / scores.max() if scores.any() else scores


def _match_sentences(
    entry: IndexedPassage,
    bm25_score: float,
    query: Query,
    concepts: _ConceptSet,
    context: _ConceptSet,
) -> Iterator[SentenceMatch]:
    passage_terms = "".join([entry.heading_terms, *entry.sentence_terms])
    passage_coverage = sum(concepts.compute_coverages(passage_terms))
    passage_adjacency = concepts.compute_adjacency(passage_terms)
    question_coverage = max(
        map(sum, map(concepts.compute_coverages, entry.question_terms)), default=0
    )
    context_coverage = sum(context.compute_coverages(passage_terms))
    is_context_source = entry.passage.id in query.context_source_ids
    heading = concepts.compute_coverages(entry.heading_terms)
    rows = [concepts.compute_coverages(terms) for terms in entry.sentence_terms]
    mentioned = [0.0] * len(heading)

    for index, (terms, row) in enumerate(zip(entry.sentence_terms, rows, strict=True)):
        if index > 0 and not any(row):
            continue
        earlier_coverage = sum(mentioned)
        mentioned = list(map(max, mentioned, row))
        subject_terms = join_terms(terms.split()[:SUBJECT_TERM_COUNT])
        answer_type = query.answer_type
        features = Features(
            bm25_score=bm25_score,
            passage_coverage=passage_coverage,
            heading_coverage=sum(heading),
            bank_question_coverage=question_coverage,
            passage_adjacency=passage_adjacency,
            sentence_coverage=sum(row),
            local_coverage=sum(map(max, row, heading, rows[0], rows[max(index - 1, 0)])),
            subject_coverage=sum(concepts.compute_coverages(subject_terms)),
            first_mention_coverage=sum(mentioned) - earlier_coverage,
            sentence_adjacency=passage_adjacency and concepts.compute_adjacency(terms),
            has_answer_type=bool(
                answer_type and answer_type.sentence_pattern.search(entry.sentences[index])
            ),
            starts_with_concept=terms.startswith(concepts.topic_phrases),
        )
        context_score = (
            sum(context.compute_coverages(terms)) + context_coverage + is_context_source / 4
        )
        score = sum(map(mul, features, FEATURE_WEIGHTS)) + query.context_weight * context_score
        yield SentenceMatch(entry, index, features, row, context_coverage, score)
