"""The two producers of a reply's text: the built-in engine and a language model."""

import re
from collections.abc import Generator, Sequence
from contextlib import closing
from dataclasses import dataclass
from typing import Protocol

from longeron.modules.assistant.grounding import GroundingFilter
from longeron.modules.assistant.prompts import build_answer_prompt
from longeron.modules.assistant.schemas import MessageSource
from longeron.modules.llm.provider import ChatMessage, LanguageModel, LanguageModelError
from longeron.modules.retrieval.index import Passage

# Below the app's 15-second timeout, so that the app receives the `failed` event.
MODEL_IDLE_TIMEOUT_SECONDS = 14.0
MAX_MODEL_REPLY_LENGTH = 6000

_CHUNK_PATTERN = re.compile(r"(?:\s*\S+){1,4}")


class ReplyWriter(Protocol):
    def generate_chunks(self) -> Generator[str, None, None]: ...

    def list_sources(self) -> Sequence[MessageSource]:
        """Return the sources that the generated text cites, in citation order."""
        ...


@dataclass(frozen=True)
class ComposedTextWriter:
    text: str
    sources: Sequence[MessageSource]

    def generate_chunks(self) -> Generator[str, None, None]:
        yield from _CHUNK_PATTERN.findall(self.text)

    def list_sources(self) -> Sequence[MessageSource]:
        return self.sources


class LanguageModelWriter:
    def __init__(
        self,
        model: LanguageModel,
        passages: Sequence[Passage],
        history: Sequence[ChatMessage],
        question: str,
    ) -> None:
        self._model = model
        self._prompt = build_answer_prompt(passages, history, question)
        self._filter = GroundingFilter(passages, question)

    def generate_chunks(self) -> Generator[str, None, None]:
        """Raises `LanguageModelError`."""
        model_text = ""
        timeout = MODEL_IDLE_TIMEOUT_SECONDS
        with closing(self._model.stream_text(self._prompt, idle_timeout_seconds=timeout)) as chunks:
            for chunk in chunks:
                model_text += chunk
                if len(model_text) > MAX_MODEL_REPLY_LENGTH:
                    raise LanguageModelError(f"reply exceeds {MAX_MODEL_REPLY_LENGTH} characters")
                yield self._filter.filter_chunk(chunk)
        if not model_text.strip():
            raise LanguageModelError("reply is empty")
        yield self._filter.flush_text()

    def list_sources(self) -> Sequence[MessageSource]:
        return [MessageSource.model_validate(passage) for passage in self._filter.cited_passages]
