"""A BM25 index over passages, with each sentence's terms for ranking."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date

import bm25s
import numpy as np
from numpy.typing import NDArray

from longeron.core.text import split_sentences, split_words, stem_content_words
from longeron.modules.retrieval.lexicon import Phrase
from longeron.modules.retrieval.samples import SampleAnswers, SampleQuestion, resolve_samples
from longeron.modules.retrieval.spelling import SpellingCorrector

PassageScores = NDArray[np.float32]

OPENING_TERM_COUNT = 3

_SECTION_NUMBER_PATTERN = re.compile(r"\d+\.\d+")
_LOCATION_PATTERN = re.compile(r"\(pp?\. [^)]*\)|FAA-H-\S+|Chapter \d+|Glossary")


def join_terms(terms: Iterable[str]) -> str:
    """Return a string in which a phrase, joined the same way, is found by substring search."""
    return f" {' '.join(terms)} "


@dataclass(frozen=True)
class Passage:
    id: str
    title: str
    section: str
    url: str
    last_reviewed_at: date
    text: str
    # The text and correct choice of each bank question that cites the passage. They are searched
    # but never quoted.
    bank_questions: Sequence[tuple[str, str]] = ()
    sample_questions: SampleAnswers = field(default_factory=dict)


@dataclass(frozen=True, eq=False)
class IndexedPassage:
    """The fields that end in `_terms` hold results of `join_terms`."""

    passage: Passage
    sentences: Sequence[str]
    sentence_terms: Sequence[str]
    heading_terms: str
    # Each bank question's terms, with the index of the sentence that best states its answer.
    question_terms: Sequence[tuple[int, str]]
    samples: Sequence[SampleQuestion]

    @property
    def all_terms(self) -> str:
        return "".join([self.heading_terms, *self.sentence_terms, self.sample_terms])

    @property
    def sample_terms(self) -> str:
        return "".join(join_terms(sample.term_shares) for sample in self.samples)


class PassageIndex:
    def __init__(self, passages: Sequence[Passage]) -> None:
        """`passages` must not be empty."""
        self._word_counts: Counter[str] = Counter()
        self.entries = [self._analyze_passage(passage) for passage in passages]
        self.entries_by_id = {entry.passage.id: entry for entry in self.entries}
        self.heading_terms = {
            term for entry in self.entries for term in entry.heading_terms.split()
        }
        self.spelling_corrector = SpellingCorrector(self._word_counts)
        self._term_ids: dict[str, int] = {}
        documents = [self._encode_document(entry) for entry in self.entries]
        self._bm25 = bm25s.BM25(b=0.4)
        self._bm25.index((documents, self._term_ids), show_progress=False)

    def has_term(self, term: str) -> bool:
        return term in self._term_ids

    def score_phrase(self, phrase: Phrase) -> PassageScores:
        """Return each passage's BM25 score, which is 0 unless it has every term of `phrase`."""
        term_scores = np.array([self._bm25.get_scores([term]) for term in phrase])
        scores: PassageScores = term_scores.max(axis=0) * term_scores.all(axis=0)
        return scores

    def _analyze_passage(self, passage: Passage) -> IndexedPassage:
        sentences = split_sentences(passage.text)
        sentence_terms = [self._analyze_text(sentence) for sentence in sentences]
        heading = _LOCATION_PATTERN.sub("", f"{passage.section} {passage.title}")
        # A note opens with its topic, which a handbook's heading does not always name.
        opening_terms = sentence_terms[0].split()[:OPENING_TERM_COUNT]
        heading_terms = self._analyze_text(heading)
        # A question about a regulation's number is answered by the first sentence.
        sentence_terms[0] += join_terms(_SECTION_NUMBER_PATTERN.findall(passage.section))
        return IndexedPassage(
            passage=passage,
            sentences=sentences,
            sentence_terms=sentence_terms,
            heading_terms=heading_terms + join_terms(opening_terms),
            question_terms=[
                self._align_question(text, answer, sentence_terms)
                for text, answer in passage.bank_questions
            ],
            samples=resolve_samples(passage.sample_questions, sentences),
        )

    def _align_question(
        self, text: str, answer: str, sentence_terms: Sequence[str]
    ) -> tuple[int, str]:
        text_terms, answer_terms = self._analyze_text(text), self._analyze_text(answer)
        # A term of the answer counts twice.
        terms = [join_terms([term]) for term in (text_terms + answer_terms * 2).split()]
        overlaps = [sum(term in sentence for term in terms) for sentence in sentence_terms]
        return overlaps.index(max(overlaps)), text_terms

    def _analyze_text(self, text: str) -> str:
        words = split_words(text)
        self._word_counts.update(words)
        return join_terms(stem_content_words(words))

    def _encode_document(self, entry: IndexedPassage) -> list[int]:
        """The heading counts twice, and each term of the bank questions once."""
        terms = (entry.heading_terms + entry.all_terms).split()
        terms += dict.fromkeys("".join(text for _, text in entry.question_terms).split())
        return [self._term_ids.setdefault(term, len(self._term_ids)) for term in terms]
