from collections.abc import Sequence
from dataclasses import dataclass

MIN_SENTENCE_COUNT = 3
MAX_SENTENCE_COUNT = 5
MAX_SENTENCE_LENGTH = 600
MAX_HEADLINE_LENGTH = 140


@dataclass(frozen=True)
class Summary:
    headline: str
    sentences: Sequence[str]
