"""The interface through which features use an optional language model."""

from collections.abc import Generator, Sequence
from typing import Literal, Protocol, TypedDict


class ChatMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


class LanguageModelError(Exception):
    """The model server failed, timed out or sent a malformed reply."""


class LanguageModel(Protocol):
    def stream_text(
        self, messages: Sequence[ChatMessage], *, idle_timeout_seconds: float
    ) -> Generator[str, None, None]:
        """Yield the reply in chunks. Raises `LanguageModelError`."""
        ...

    def generate_json(self, messages: Sequence[ChatMessage], *, timeout_seconds: float) -> str:
        """Return the unvalidated text of a reply in JSON mode. Raises `LanguageModelError`."""
        ...
