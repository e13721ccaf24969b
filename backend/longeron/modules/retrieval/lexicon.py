"""The trade's abbreviations and the words that students use, read from the data directory."""

from collections import defaultdict
from collections.abc import Mapping
from pathlib import Path
from typing import Any

import yaml

from longeron.core.text import extract_terms, split_words, stem_word

SYNONYM_STRENGTH = 0.85

# The stems of consecutive content words.
Phrase = tuple[str, ...]


def _read_data_file(name: str) -> Any:
    return yaml.safe_load((Path(__file__).parent / "data" / name).read_text(encoding="utf-8"))


def _stem_all_words(text: str) -> tuple[str, ...]:
    return tuple(map(stem_word, split_words(text)))


def _is_letter(phrase: Phrase) -> bool:
    return all(len(term) == 1 and term.isalpha() for term in phrase)


def _build_alternatives() -> Mapping[tuple[str, ...], Mapping[Phrase, float]]:
    alternatives: dict[tuple[str, ...], dict[Phrase, float]] = defaultdict(dict)
    entries = [
        *(
            (typed_forms.split(","), targets, SYNONYM_STRENGTH)
            for typed_forms, targets in _read_data_file("synonyms.yaml").items()
        ),
        *((group, group, 1.0) for group in _read_data_file("equivalents.yaml")),
    ]
    for typed_forms, targets, strength in entries:
        phrases = [tuple(extract_terms(target)) for target in targets]
        # Without its stop words, "a and p" is one letter, which would match "P-lead".
        strengths = {phrase: strength for phrase in phrases if not _is_letter(phrase)}
        for typed_form in typed_forms:
            alternatives[_stem_all_words(typed_form)].update(strengths)
    return dict(alternatives)


_word_classes = _read_data_file("word_classes.yaml")

IGNORED_WORDS = frozenset(split_words(_word_classes["ignored"]))
GENERIC_TERMS = frozenset(extract_terms(_word_classes["generic"]))
PRODUCT_WORDS = frozenset(split_words(_word_classes["products"]))
# Maps the stems of typed words, stop words included, to phrases and their match strengths.
ALTERNATIVES = _build_alternatives()
MAX_ENTRY_WORD_COUNT = max(map(len, ALTERNATIVES))
