"""Reads a reply to a drill question: a letter, a position or the words of a choice."""

import re
from collections.abc import Sequence
from difflib import get_close_matches

from longeron.core.text import STOP_WORDS, split_words, stem_word
from longeron.modules.assistant.replies.intents import normalize_message
from longeron.modules.retrieval.lexicon import ALTERNATIVES, IGNORED_WORDS

CHOICE_LETTERS = ("A", "B", "C")
MIN_MATCHED_TERM_SHARE = 0.5
MIN_SPELLING_SIMILARITY = 0.8

_CHOICE_INDEXES = {"a": 0, "b": 1, "c": 2, "first": 0, "second": 1, "third": 2, "last": 2}
_PREAMBLE_PATTERN = re.compile(
    r"^(?:(?:i|ill|id|im|think|guess|say|pick|choose|go|going|with|maybe|probably|its|it|is|the"
    r"|my|final|answer|option|choice|letter|um|hmm|ok|pretty|sure|must|be) )*"
)
_LABEL_PATTERN = re.compile(
    rf"({'|'.join(_CHOICE_INDEXES)})(?: one| choice| option)?"
    r"(?: i think| i guess| maybe| right| final answer| is correct| (?:because|since) .*)?"
)
_LEADING_LETTER_PATTERN = re.compile(r"\(?([abc])\s?[).:,-]\s", re.IGNORECASE)
_QUESTION_PATTERN = re.compile(r"(?:what|whats|why|how|who|where|which|explain|tell me|can you)\b")
_NEGATIONS = {"no", "not"}

SKIP_PATTERN = re.compile(
    r"idk|dunno|(?:i )?dont know|(?:im )?not sure|(?:i have )?no (?:idea|clue)|skip(?: it)?|pass"
    r"|(?:i )?give up|(?:just )?(?:(?:show|tell)(?: me)?|whats|what is) the answer"
)


def parse_choice(text: str, choices: Sequence[str]) -> int | None:
    """Return the index of the one choice that `text` names."""
    message = normalize_message(text)
    # The first comparison keeps the signs and operators that distinguish some choices.
    for normalize in (str.casefold, normalize_message):
        normalized_choices = [normalize(choice) for choice in choices]
        if message.upper() not in CHOICE_LETTERS and normalized_choices.count(normalize(text)) == 1:
            return normalized_choices.index(normalize(text))
    label = _LABEL_PATTERN.fullmatch(_PREAMBLE_PATTERN.sub("", message))
    if label := label or _LEADING_LETTER_PATTERN.match(text):
        return _CHOICE_INDEXES[label[1].lower()]
    return None if is_question(text) else _match_choice_words(text, choices)


def is_question(text: str) -> bool:
    return _QUESTION_PATTERN.match(normalize_message(text)) is not None


def _match_choice_words(text: str, choices: Sequence[str]) -> int | None:
    terms = _extract_choice_terms(text)
    match_counts = [
        sum(_has_term(_extract_choice_terms(choice), term) for term in terms) for choice in choices
    ]
    best_count = max(match_counts)
    if match_counts.count(best_count) > 1 or best_count <= MIN_MATCHED_TERM_SHARE * len(terms):
        return None
    return match_counts.index(best_count)


def _extract_choice_terms(text: str) -> set[str]:
    """Negations and signs distinguish choices, so they count as terms here."""
    words = set(split_words(re.sub(r"(?<!\w)[-\N{MINUS SIGN}](?=\d)", "minus ", text)))
    return set(map(stem_word, words - IGNORED_WORDS - (STOP_WORDS - _NEGATIONS)))


def _has_term(choice_terms: set[str], term: str) -> bool:
    if any(choice_terms.issuperset(phrase) for phrase in [(term,), *ALTERNATIVES.get((term,), {})]):
        return True
    similar_terms = get_close_matches(term, choice_terms, cutoff=MIN_SPELLING_SIMILARITY)
    return term.isalpha() and any(similar[0] == term[0] for similar in similar_terms)
