"""Corrects a misspelled word to a word of the indexed text."""

from collections import defaultdict
from collections.abc import Mapping
from difflib import SequenceMatcher, get_close_matches

MIN_WORD_LENGTH = 5
MIN_SIMILARITY = 0.82
MAX_LENGTH_DIFFERENCE = 2


class SpellingCorrector:
    def __init__(self, word_counts: Mapping[str, int]) -> None:
        self._word_counts = word_counts
        self._words_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in filter(str.isalpha, word_counts):
            self._words_by_initial[word[0]].append(word)

    def find_correction(self, word: str) -> str | None:
        if len(word) < MIN_WORD_LENGTH or not word.isalpha():
            return None
        return self._find_transposition(word) or self._find_similar_word(word)

    def _find_transposition(self, word: str) -> str | None:
        variants = (
            word[:index] + word[index + 1] + word[index] + word[index + 2 :]
            for index in range(len(word) - 1)
        )
        return next((variant for variant in variants if variant in self._word_counts), None)

    def _find_similar_word(self, word: str) -> str | None:
        candidates = [
            candidate
            for candidate in self._words_by_initial.get(word[0], [])
            if abs(len(candidate) - len(word)) <= MAX_LENGTH_DIFFERENCE
        ]
        return max(
            get_close_matches(word, candidates, cutoff=MIN_SIMILARITY),
            key=lambda match: (
                SequenceMatcher(None, match, word).ratio(),
                self._word_counts[match],
            ),
            default=None,
        )
