"""Corrects a misspelled word to a word of the indexed text.

Only typical errors are corrected. A plain edit distance would also turn a correct word that the
sources lack into another word, such as "rocket" into "rocker", and answer an unrelated question.
"""

import re
from collections import Counter
from collections.abc import Iterator
from string import ascii_lowercase

MIN_WORD_LENGTH = 5
MAX_WORD_LENGTH = 24
MIN_SOUND_MATCH_LENGTH = 7
MIN_SUBSTITUTION_LENGTH = 9

_SOUND_REPLACEMENTS = (
    (r"ph", "f"),
    (r"c(?=[eiy])|z", "s"),
    (r"[ckq]", "k"),
    (r"(?<=.)h", ""),
    (r"[aeiouy]+", "a"),
    (r"(.)\1+", r"\1"),
)


def _encode_sound(word: str) -> str:
    for pattern, replacement in _SOUND_REPLACEMENTS:
        word = re.sub(pattern, replacement, word)
    return word


def _generate_edits(word: str) -> Iterator[str]:
    """Yield the words that differ by one typing error after the first letter."""
    for index in range(1, len(word)):
        head, tail = word[:index], word[index:]
        yield head + tail[1:2] + tail[0] + tail[2:]
        if len(word) > MIN_WORD_LENGTH:
            yield head + tail[1:]
        for letter in ascii_lowercase:
            yield head + letter + tail
            if len(word) >= MIN_SUBSTITUTION_LENGTH:
                yield head + letter + tail[1:]


class SpellingCorrector:
    def __init__(self, word_counts: Counter[str]) -> None:
        self._word_counts = word_counts
        # The most frequent word with a sound is written last, so it is the one kept.
        self._words_by_sound = {
            _encode_sound(word): word for word, _ in reversed(word_counts.most_common())
        }

    def find_correction(self, word: str) -> str | None:
        if not (word.isalpha() and MIN_WORD_LENGTH <= len(word) <= MAX_WORD_LENGTH):
            return None
        if edits := [edit for edit in _generate_edits(word) if edit in self._word_counts]:
            return max(edits, key=lambda edit: self._word_counts[edit])
        if len(word) < MIN_SOUND_MATCH_LENGTH:
            return None
        return self._words_by_sound.get(_encode_sound(word))
