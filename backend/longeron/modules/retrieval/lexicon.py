"""The trade's abbreviations and the words that students use, read from the data directory."""

from collections import defaultdict
from collections.abc import Mapping
from pathlib import Path
from typing import Any

import yaml

from longeron.core.text import extract_terms, split_words, stem_word

DATA_DIRECTORY = Path(__file__).parent / "data"
SYNONYM_STRENGTH = 0.85
GENERIC_WEIGHT = 0.3

# The stems of consecutive content words.
Phrase = tuple[str, ...]


def read_data_file(path: Path) -> Any:
    return yaml.load(path.read_bytes(), yaml.CSafeLoader)


def _stem_all_words(text: str) -> tuple[str, ...]:
    return tuple(map(stem_word, split_words(text)))


def _is_letter(phrase: Phrase) -> bool:
    return all(len(term) == 1 and term.isalpha() for term in phrase)


def _build_alternatives() -> Mapping[tuple[str, ...], Mapping[Phrase, float]]:
    alternatives: dict[tuple[str, ...], dict[Phrase, float]] = defaultdict(dict)
    entries = [
        *(
            (typed_forms.split(","), targets, SYNONYM_STRENGTH)
            for typed_forms, targets in read_data_file(DATA_DIRECTORY / "synonyms.yaml").items()
        ),
        *((group, group, 1.0) for group in read_data_file(DATA_DIRECTORY / "equivalents.yaml")),
    ]
    for typed_forms, targets, strength in entries:
        phrases = [tuple(extract_terms(target)) for target in targets]
        # Without its stop words, "a and p" is one letter, which would match "P-lead".
        strengths = {phrase: strength for phrase in phrases if not _is_letter(phrase)}
        for typed_form in typed_forms:
            alternatives[_stem_all_words(typed_form)].update(strengths)
    return dict(alternatives)


_word_classes = read_data_file(DATA_DIRECTORY / "word_classes.yaml")

IGNORED_WORDS = frozenset(split_words(_word_classes["ignored"]))
GENERIC_TERMS = frozenset(extract_terms(_word_classes["generic"]))
TRADE_TERMS = frozenset(extract_terms(_word_classes["trade"]))
OFF_TOPIC_TERMS = frozenset(extract_terms(_word_classes["off_topic"]))
PRODUCT_WORDS = frozenset(split_words(_word_classes["products"]))
# Maps the stems of typed words, stop words included, to phrases and their match strengths.
ALTERNATIVES = _build_alternatives()
MAX_ENTRY_WORD_COUNT = max(map(len, ALTERNATIVES))
