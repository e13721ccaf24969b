"""Sentence splitting, tokenizing and stemming of English technical prose."""

import re
from functools import lru_cache

import Stemmer

_STOP_WORD_TEXT = """
    a about again all also am an and another any anybody anyone anything are arent as at be because
    been being but by can cannot cant could did didnt do does doesnt doing dont each either else
    even ever every for from had has have having he her here hers him his how hows i id if im in
    into is isnt it its itself ive just many may me might much must my myself no not of on onto or
    our shall she should shouldnt so some somebody someone something still such than that thats the
    their them then there theres these they theyre this those to too upon us very was we were what
    whats when whens where wheres whether which while who whom whos whose why will with wont would
    you your youre
"""
STOP_WORDS = frozenset(_STOP_WORD_TEXT.split())

_WORD_PATTERN = re.compile(
    r"""\b(?:class|grade|appendix)\ a\b | \b(?:and|or|not)\ gates?\b  # Terms with a stop word.
    | [^\W\d_]+(?:&[a-z]+|\d+)?                                       # magneto, co2, a&p
    | \d+(?:[./]\d+|,\d{3}\b)*                                        # 337, 65.77, 1/16, 3,000
    """,
    re.VERBOSE,
)
_APOSTROPHE_PATTERN = re.compile(r"['’](?:s\b)?")
# Nouns that the stemmer would merge with an unrelated word, as "regulator" with "regulation".
_UNSTEMMED_NOUN_PATTERN = re.compile(
    r"(\w+ator|directive|rating|bearing|fitting|drawing|housing|lining|coupling|positive"
    r"|normalizing)s?"
)
_SENTENCE_BOUNDARY_PATTERN = re.compile(
    r"(?<=[.!?])\s+(?=[A-Z§“\"(\d])|(?<=[.!?][”\")])\s+(?=[A-Z])"
)
_ABBREVIATION_ENDING_PATTERN = re.compile(
    r"\b(?:U\.S|U\.S\.C|P\.O|e\.g|i\.e|Nos?|Figs?|Par|Sec|Amdt|Doc|Inc|Co|Corp|Ltd|Mr|Ms|Dr|St|vs"
    r"|pp?|Jan|Feb|Mar|Apr|Aug|Sept?|Oct|Nov|Dec)\.$"
)
_SENTENCE_ENDING_PATTERN = re.compile(r"(?<!\.)[.!?][”’\"')]*$")


def has_sentence_ending(text: str) -> bool:
    """An ellipsis marks truncated text and is not a sentence ending."""
    return bool(_SENTENCE_ENDING_PATTERN.search(text))


def count_words(text: str) -> int:
    return len(text.split())


def split_sentences(text: str) -> list[str]:
    sentences: list[str] = []
    for part in _SENTENCE_BOUNDARY_PATTERN.split(" ".join(text.split())):
        if sentences and _ABBREVIATION_ENDING_PATTERN.search(sentences[-1][-8:]):
            sentences[-1] += f" {part}"
        elif part:
            sentences.append(part)
    return sentences


def split_words(text: str) -> list[str]:
    """Return the lowercase words and numbers of `text`, stop words included."""
    words = _WORD_PATTERN.findall(_APOSTROPHE_PATTERN.sub("", text.lower()))
    return [word.replace(" ", "").replace(",", "") for word in words]


@lru_cache(maxsize=65_536)
def stem_word(word: str) -> str:
    if match := _UNSTEMMED_NOUN_PATTERN.fullmatch(word):
        return match[1]
    # A Stemmer instance is not thread-safe.
    return str(Stemmer.Stemmer("english").stemWord(word))


def stem_content_words(words: list[str]) -> list[str]:
    return [stem_word(word) for word in words if word not in STOP_WORDS]


def extract_terms(text: str) -> list[str]:
    """Return the stems of the words of `text` in order, without stop words."""
    return stem_content_words(split_words(text))
