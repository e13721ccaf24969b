"""Measures how well each sentence of a passage fits a question."""

from collections.abc import Iterator
from operator import truediv
from typing import NamedTuple

from longeron.modules.retrieval.answer_types import AnswerType
from longeron.modules.retrieval.concepts import ConceptSet
from longeron.modules.retrieval.index import IndexedPassage, join_terms
from longeron.modules.retrieval.samples import SampleQuestion
from longeron.modules.retrieval.subjects import find_subjects

MODIFIED_SUBJECT_FACTOR = 0.6
FULL_MATCHED_WEIGHT = 12


class Features(NamedTuple):
    """Each value is between 0 and 1. A coverage is a share of the question's concept weight."""

    bm25_score: float = 0
    passage_coverage: float = 0
    heading_coverage: float = 0
    # The mean coverage of the passage's sentences.
    mean_coverage: float = 0
    passage_adjacency: float = 0
    sentence_coverage: float = 0
    # Counts the heading, the passage's first sentence and the preceding sentence too.
    local_coverage: float = 0
    # Divides each concept among the passage's sentences that have it, so a rare one counts most.
    exclusive_coverage: float = 0
    # Of the best bank question whose answer is this sentence.
    bank_answer_coverage: float = 0
    # Of the closest sample question that this sentence answers: its coverage of the question times
    # the question's coverage of it, squared so that a partial match counts little.
    sample_similarity: float = 0
    # As `sample_similarity`, for a sample that asks for the same kind of answer.
    typed_sample_similarity: float = 0
    # A similar product that counts the terms of the sample's answer and of the heading too.
    sample_answer_similarity: float = 0
    subject_coverage: float = 0
    # As `subject_coverage`, for a subject with the kind of predicate that the question asks for.
    predicate_coverage: float = 0
    sentence_adjacency: float = 0
    has_answer_wording: float = 0
    lacks_requested_value: float = 0
    # The coverages that no earlier sentence of the passage reaches. Notes define a term first.
    added_sentence_coverage: float = 0
    added_subject_coverage: float = 0
    # The coverage of the first sentence, when the question asks what something is or does.
    opening_coverage: float = 0
    # Whether the question has a word, other than a generic one, that no passage matches.
    has_unknown_topic: float = 0
    # The absolute concept weight in the passage. A few common words match by chance more often.
    matched_weight: float = 0


def compute_features(
    entry: IndexedPassage, bm25_score: float, concepts: ConceptSet, answer_type: AnswerType | None
) -> Iterator[tuple[int, Features, SampleQuestion | None]]:
    """Yield the index, features and closest sample of each sentence at or after a match."""
    heading = concepts.match_terms(entry.heading_terms)
    rows = [concepts.match_terms(terms) for terms in entry.sentence_terms]
    bank_coverages = [0.0] * len(rows)
    for index, terms in entry.question_terms:
        bank_coverages[index] = max(bank_coverages[index], sum(concepts.match_terms(terms)))
    similarities = {sample: _measure_sample(sample, concepts) for sample in entry.samples}
    passage_coverage = sum(concepts.match_terms(entry.all_terms))
    mention_counts = [max(sum(map(bool, column)), 1) for column in zip(*rows, strict=True)]
    mean_coverage = sum(map(sum, rows)) / len(rows)
    passage_adjacency = concepts.compute_adjacency(entry.all_terms)
    asks_for_description = answer_type is not None and answer_type.predicate is not None
    best_sentence_coverage = best_subject_coverage = 0.0

    for index, (sentence, row) in enumerate(zip(entry.sentences, rows, strict=True)):
        preceding_row = rows[index - 1] if index else heading
        samples = [sample for sample in entry.samples if index in sample.sentence_indexes]
        sample = max(samples, key=similarities.__getitem__, default=None)
        similarity = similarities[sample] if sample else 0.0
        if not (any(row) or any(preceding_row) or similarity):
            continue
        has_wording = answer_type is not None and answer_type.matches_sentence(sentence)
        subject_coverage, predicate_coverage = (
            _measure_subjects(sentence, concepts, answer_type) if any(row) else (0, 0)
        )
        features = Features(
            bm25_score=bm25_score,
            passage_coverage=passage_coverage,
            heading_coverage=sum(heading),
            mean_coverage=mean_coverage,
            passage_adjacency=passage_adjacency,
            sentence_coverage=sum(row),
            local_coverage=sum(map(max, row, heading, rows[0], preceding_row)),
            exclusive_coverage=sum(map(truediv, row, mention_counts)),
            bank_answer_coverage=bank_coverages[index],
            sample_similarity=similarity,
            typed_sample_similarity=similarity * bool(sample and sample.answer_type is answer_type),
            sample_answer_similarity=_measure_sample_answer(entry, sample, concepts)
            if sample
            else 0,
            subject_coverage=subject_coverage,
            predicate_coverage=predicate_coverage,
            sentence_adjacency=concepts.compute_adjacency(entry.sentence_terms[index]),
            has_answer_wording=has_wording,
            lacks_requested_value=bool(answer_type and answer_type.is_value and not has_wording),
            added_sentence_coverage=max(sum(row) - best_sentence_coverage, 0),
            added_subject_coverage=max(subject_coverage - best_subject_coverage, 0),
            opening_coverage=sum(row) if index == 0 and asks_for_description else 0,
            has_unknown_topic=concepts.has_unknown_topic,
            matched_weight=min(passage_coverage * concepts.total_weight / FULL_MATCHED_WEIGHT, 1),
        )
        yield index, features, sample
        best_sentence_coverage = max(best_sentence_coverage, sum(row))
        best_subject_coverage = max(best_subject_coverage, subject_coverage)


def _measure_sample(sample: SampleQuestion, concepts: ConceptSet) -> float:
    coverage = sum(concepts.match_terms(join_terms(sample.term_shares)))
    return (coverage * sample.compute_coverage(concepts.terms)) ** 2


def _measure_sample_answer(
    entry: IndexedPassage, sample: SampleQuestion, concepts: ConceptSet
) -> float:
    answer_terms = [entry.sentence_terms[index] for index in sample.sentence_indexes]
    terms = "".join([entry.heading_terms, join_terms(sample.term_shares), *answer_terms])
    return sum(concepts.match_terms(terms)) ** 2 * sample.compute_coverage(concepts.terms)


def _measure_subjects(
    sentence: str, concepts: ConceptSet, answer_type: AnswerType | None
) -> tuple[float, float]:
    subject_coverage = predicate_coverage = 0.0
    for subject in find_subjects(sentence, concepts.terms):
        coverage = sum(concepts.match_terms(join_terms(subject.terms)))
        if subject.has_modifier:
            coverage *= MODIFIED_SUBJECT_FACTOR
        subject_coverage = max(subject_coverage, coverage)
        if answer_type and subject.predicate is answer_type.predicate and not subject.has_modifier:
            predicate_coverage = max(predicate_coverage, coverage)
    return subject_coverage, predicate_coverage
