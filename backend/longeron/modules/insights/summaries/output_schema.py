from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field

from longeron.core.text import has_sentence_ending, split_sentences
from longeron.modules.insights.summaries.summary import (
    MAX_HEADLINE_LENGTH,
    MAX_SENTENCE_COUNT,
    MAX_SENTENCE_LENGTH,
    MIN_SENTENCE_COUNT,
)

_MARKUP_TOKENS = ("://", "www.", "<", "[", "*", "`")


def _validate_plain_text(text: str) -> str:
    if not text.isprintable() or any(token in text for token in _MARKUP_TOKENS):
        raise ValueError("text must not contain links, markup or control characters")
    return text


def _validate_sentence(text: str) -> str:
    if len(split_sentences(text)) != 1 or not has_sentence_ending(text):
        raise ValueError("text must be exactly one sentence")
    return text


_PlainText = Annotated[str, AfterValidator(_validate_plain_text)]
_Sentence = Annotated[
    _PlainText, Field(max_length=MAX_SENTENCE_LENGTH), AfterValidator(_validate_sentence)
]


class SummaryOutput(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True, str_min_length=1)

    headline: _PlainText = Field(max_length=MAX_HEADLINE_LENGTH)
    sentences: list[_Sentence] = Field(min_length=MIN_SENTENCE_COUNT, max_length=MAX_SENTENCE_COUNT)
