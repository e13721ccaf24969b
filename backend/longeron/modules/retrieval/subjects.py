"""Detects whether a sentence is about given terms: they are the subject of one of its clauses."""

import re
from collections.abc import Container, Iterator, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from functools import lru_cache

from longeron.core.text import STOP_WORDS, split_words, stem_content_words, stem_word

MAX_MODIFIER_COUNT = 2

_CLAUSE_BOUNDARY_PATTERN = re.compile(
    r"[;:] |, (?:and|while|but|so) |^(?:In|On|For|At|With|During|When|If) [^,]+, "
)
# A second name for the subject: "(FOD)", ", or ferry permit," or ", also called a false start,".
_ALIAS_PATTERN = re.compile(r" \(([^)]*)\)|, (?:or|(?:also|often) (?:called|known as)) ([^,]+),")
_ARTICLES = {"a", "an", "the"}
_AUXILIARY_VERBS = {"is", "are", "must", "may", "can", "cannot", "should", "has", "have", "does"}
_DEFINITION_PATTERN = re.compile(r"means|(?:is|are) (?!not|made|kept|found|done|\w+(?:ed|ly)\b)")


class Predicate(Enum):
    DEFINITION = auto()
    ACTION = auto()
    OTHER = auto()


@dataclass(frozen=True)
class Subject:
    terms: Sequence[str]
    # True for "a fuel selector valve" when the given terms are "selector valve".
    has_modifier: bool
    predicate: Predicate


def find_subjects(sentence: str, terms: Container[str]) -> Iterator[Subject]:
    """Yield each clause subject that consists of `terms`, after at most a few modifiers."""
    for words in _split_clauses(sentence):
        leading_words = enumerate(words[: MAX_MODIFIER_COUNT + 1])
        start = next((index for index, word in leading_words if stem_word(word) in terms), None)
        if start is None or not STOP_WORDS.isdisjoint(words[:start]):
            continue
        for end in range(start + 1, len(words)):
            if predicate := _classify_predicate(words[end - 1], words[end : end + 2]):
                has_modifier = start > 0 or stem_word(words[end - 1]) not in terms
                yield Subject(stem_content_words(words[start:end]), has_modifier, predicate)
            # One other word may end the subject, as in "a semimonocoque fuselage".
            if stem_word(words[end - 1]) not in terms and words[end - 1] not in (*_ARTICLES, "of"):
                break


@lru_cache(maxsize=4096)
def _split_clauses(sentence: str) -> list[list[str]]:
    """Return the words of each clause, without its article. An alias starts a clause too."""
    clauses = []
    for clause in _CLAUSE_BOUNDARY_PATTERN.split(sentence):
        clauses.append(_ALIAS_PATTERN.sub("", clause))
        if alias := _ALIAS_PATTERN.search(clause):
            clauses.append((alias[1] or alias[2] or "") + clause[alias.end() :])
    word_lists = filter(None, (split_words(clause.partition(",")[0]) for clause in clauses))
    return [words[1:] if words[0] in _ARTICLES else words for words in word_lists]


def _classify_predicate(noun: str, following_words: Sequence[str]) -> Predicate | None:
    """Return None unless `following_words` starts with a verb that agrees with `noun`."""
    verb = following_words[0]
    if noun in STOP_WORDS:
        return None
    if _DEFINITION_PATTERN.match(" ".join(following_words)):
        return Predicate.DEFINITION
    if verb in _AUXILIARY_VERBS or verb in ("of", "consists"):
        return Predicate.OTHER
    if verb not in STOP_WORDS and verb.endswith("s") != noun.endswith("s"):
        return Predicate.ACTION
    return None
