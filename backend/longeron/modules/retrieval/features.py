"""Measures how well each sentence of a passage fits a question."""

from collections.abc import Iterator
from operator import truediv
from typing import NamedTuple

from longeron.modules.retrieval.answer_types import AnswerType
from longeron.modules.retrieval.concepts import ConceptSet
from longeron.modules.retrieval.index import OPENING_TERM_COUNT, IndexedPassage, join_terms
from longeron.modules.retrieval.samples import SampleQuestion

FULL_MATCHED_WEIGHT = 1.9


class Features(NamedTuple):
    """Each value is between 0 and 1. A coverage is a share of the question's concept weight."""

    bm25_score: float = 0
    passage_coverage: float = 0
    # Counts only the words as typed, since a synonym or abbreviation can have another sense.
    literal_coverage: float = 0
    heading_coverage: float = 0
    passage_adjacency: float = 0
    sentence_coverage: float = 0
    # Counts the heading, the passage's first sentence and the preceding sentence too.
    local_coverage: float = 0
    # Divides each concept among the passage's sentences that have it, so a rare one counts most.
    exclusive_coverage: float = 0
    # Of the concepts that neither the heading nor the first sentence has.
    detail_coverage: float = 0
    # Of the best bank question whose answer is this sentence.
    bank_answer_coverage: float = 0
    # Of the best bank question that cites the passage.
    bank_passage_coverage: float = 0
    # Of the sentence together with the closest sample question that it answers.
    sample_coverage: float = 0
    # How closely that sample's wording matches, when it asks for the same kind of answer.
    sample_similarity: float = 0
    # How closely that sample matches when its answer and the heading count too.
    sample_answer_similarity: float = 0
    # Whether that sample's answer starts with this sentence.
    starts_sample_answer: float = 0
    # Of the sentence's first terms, which usually are its subject.
    subject_coverage: float = 0
    sentence_adjacency: float = 0
    has_answer_wording: float = 0
    lacks_requested_value: float = 0
    # The coverages that no earlier sentence of the passage reaches. Notes define a term first.
    added_sentence_coverage: float = 0
    added_subject_coverage: float = 0
    # Whether the question has a word, other than a generic one, that no passage matches.
    has_unknown_topic: float = 0
    # Whether the question and the passage share a word of the trade.
    has_trade_term: float = 0
    # Whether the question has a word of the `off_topic` class.
    has_off_topic_term: float = 0
    # The absolute concept weight in the passage. A few common words match by chance more often.
    matched_weight: float = 0


def compute_features(
    entry: IndexedPassage, bm25_score: float, concepts: ConceptSet, answer_type: AnswerType | None
) -> Iterator[tuple[int, Features, SampleQuestion | None]]:
    """Yield the index, features and closest sample of each sentence at or after a match."""
    all_terms = entry.all_terms
    heading = concepts.match_terms(entry.heading_terms)
    rows = [concepts.match_terms(terms) for terms in entry.sentence_terms]
    topic = list(map(max, heading, rows[0]))
    bank_coverages = [0.0] * len(rows)
    for index, terms in entry.question_terms:
        bank_coverages[index] = max(bank_coverages[index], sum(concepts.match_terms(terms)))
    similarities = {sample: _measure_sample(sample, concepts) for sample in entry.samples}
    passage_coverage = sum(concepts.match_terms(all_terms))
    literal_coverage = concepts.compute_literal_coverage(all_terms)
    matched_weight = min(passage_coverage * concepts.relative_weight / FULL_MATCHED_WEIGHT, 1)
    mention_counts = [max(sum(map(bool, column)), 1) for column in zip(*rows, strict=True)]
    passage_adjacency = concepts.compute_adjacency(all_terms)
    has_trade_term = any(join_terms([term]) in all_terms for term in concepts.trade_terms)
    best_sentence_coverage = best_subject_coverage = 0.0

    for index, (terms, row) in enumerate(zip(entry.sentence_terms, rows, strict=True)):
        preceding_row = rows[index - 1] if index else heading
        samples = [sample for sample in entry.samples if index in sample.sentence_indexes]
        sample = max(samples, key=lambda item: similarities[item], default=None)
        similarity = similarities[sample] if sample else 0.0
        if not (any(row) or any(preceding_row) or similarity):
            continue
        sample_terms = join_terms(sample.term_shares) if sample else ""
        has_wording = bool(answer_type and answer_type.matches_sentence(entry.sentences[index]))
        subject_coverage = sum(concepts.match_terms(join_terms(terms.split()[:OPENING_TERM_COUNT])))
        features = Features(
            bm25_score=bm25_score,
            passage_coverage=passage_coverage,
            literal_coverage=literal_coverage,
            heading_coverage=sum(heading),
            passage_adjacency=passage_adjacency,
            sentence_coverage=sum(row),
            local_coverage=sum(map(max, row, topic, preceding_row)),
            exclusive_coverage=sum(map(truediv, row, mention_counts)),
            detail_coverage=sum(map(max, row, topic)) - sum(topic),
            bank_answer_coverage=bank_coverages[index],
            bank_passage_coverage=max(bank_coverages),
            sample_coverage=sum(concepts.match_terms(terms + sample_terms)),
            sample_similarity=similarity if sample and sample.answer_type is answer_type else 0,
            sample_answer_similarity=_measure_answer(entry, sample, concepts) if sample else 0,
            starts_sample_answer=sample is not None and sample.sentence_indexes[0] == index,
            subject_coverage=subject_coverage,
            sentence_adjacency=concepts.compute_adjacency(terms),
            has_answer_wording=has_wording,
            lacks_requested_value=bool(answer_type and answer_type.is_value and not has_wording),
            added_sentence_coverage=max(sum(row) - best_sentence_coverage, 0),
            added_subject_coverage=max(subject_coverage - best_subject_coverage, 0),
            has_unknown_topic=concepts.has_unknown_topic,
            has_trade_term=has_trade_term,
            has_off_topic_term=concepts.has_off_topic_term,
            matched_weight=matched_weight,
        )
        yield index, features, sample
        best_sentence_coverage = max(best_sentence_coverage, sum(row))
        best_subject_coverage = max(best_subject_coverage, subject_coverage)


def _measure_sample(sample: SampleQuestion, concepts: ConceptSet) -> float:
    """Multiply each question's coverage of the other. Squaring discounts a partial match."""
    coverage = sum(concepts.match_terms(join_terms(sample.term_shares)))
    return (coverage * sample.compute_coverage(concepts.terms)) ** 2


def _measure_answer(entry: IndexedPassage, sample: SampleQuestion, concepts: ConceptSet) -> float:
    answer_terms = [entry.sentence_terms[index] for index in sample.sentence_indexes]
    terms = "".join([entry.heading_terms, join_terms(sample.term_shares), *answer_terms])
    return sum(concepts.match_terms(terms)) ** 2 * sample.compute_coverage(concepts.terms)
