"""Sample questions: how students ask for a note's facts, each with the sentences that answer it.

A file of data/sample_questions maps a source id to questions, and each question to the opening
words of its answer's sentences, in the order in which they are quoted.
"""

import math
from collections import Counter
from collections.abc import Container, Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from longeron.core.text import split_words, stem_content_words
from longeron.modules.retrieval.answer_types import AnswerType, find_answer_type
from longeron.modules.retrieval.lexicon import (
    DATA_DIRECTORY,
    GENERIC_TERMS,
    GENERIC_WEIGHT,
    IGNORED_WORDS,
    read_data_file,
)

# Maps a question to the openings of the sentences that answer it.
SampleAnswers = Mapping[str, Sequence[str]]


@dataclass(frozen=True, eq=False)
class SampleQuestion:
    # In the question's word order. The shares sum to 1.
    term_shares: Mapping[str, float]
    answer_type: AnswerType | None
    sentence_indexes: Sequence[int]

    def compute_coverage(self, terms: Container[str]) -> float:
        return sum(share for term, share in self.term_shares.items() if term in terms)


@cache
def read_sample_questions() -> Mapping[str, SampleAnswers]:
    paths = sorted(DATA_DIRECTORY.glob("sample_questions/*.yaml"))
    return {key: value for path in paths for key, value in read_data_file(path).items()}


def resolve_samples(questions: SampleAnswers, sentences: Sequence[str]) -> list[SampleQuestion]:
    """Omit a question when one of its openings starts none of `sentences`, as after an edit."""
    samples = []
    for question, openings in questions.items():
        indexes = [
            index
            for opening in openings
            for index, sentence in enumerate(sentences)
            if sentence.startswith(opening)
        ]
        if len(indexes) == len(openings):
            shares = _compute_term_shares(question)
            samples.append(SampleQuestion(shares, find_answer_type(question), indexes))
    return samples


def _extract_question_terms(question: str) -> list[str]:
    return stem_content_words([word for word in split_words(question) if word not in IGNORED_WORDS])


@cache
def _count_terms() -> Counter[str]:
    questions = [question for group in read_sample_questions().values() for question in group]
    return Counter(_extract_question_terms(" ".join(questions)))


def _compute_term_shares(question: str) -> dict[str, float]:
    """Weight each term by its inverse frequency among all sample questions."""
    counts, source_count = _count_terms(), len(read_sample_questions())
    weights = {
        term: math.log(1 + source_count / counts[term])
        * (GENERIC_WEIGHT if term in GENERIC_TERMS else 1)
        for term in _extract_question_terms(question)
    }
    return {term: weight / sum(weights.values()) for term, weight in weights.items()}
