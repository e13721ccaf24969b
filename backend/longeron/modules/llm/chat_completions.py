"""Adapter for the chat-completions protocol that llama.cpp, vLLM and Ollama serve."""

import asyncio
from collections.abc import Generator, Sequence

import httpx
from httpx_sse import connect_sse
from pydantic import BaseModel, Field, ValidationError

from longeron.core.settings import Settings
from longeron.modules.llm.provider import ChatMessage, LanguageModel, LanguageModelError

MAX_REPLY_TOKENS = 900


class _Content(BaseModel):
    content: str | None = None


class _StreamChoice(BaseModel):
    delta: _Content


class _StreamChunk(BaseModel):
    choices: list[_StreamChoice]


class _CompletionChoice(BaseModel):
    message: _Content


class _Completion(BaseModel):
    choices: list[_CompletionChoice] = Field(min_length=1)


class ChatCompletionsModel:
    def __init__(self, base_url: str, model_name: str, api_key: str | None = None) -> None:
        self._url = f"{base_url.rstrip('/')}/chat/completions"
        self._parameters = {"model": model_name, "temperature": 0, "max_tokens": MAX_REPLY_TOKENS}
        self._headers = {"Authorization": f"Bearer {api_key}"} if api_key else {}
        # Each client would otherwise load the certificate store again.
        self._ssl_context = httpx.create_ssl_context()

    def stream_text(
        self, messages: Sequence[ChatMessage], *, idle_timeout_seconds: float
    ) -> Generator[str, None, None]:
        body = {**self._parameters, "messages": messages, "stream": True}
        try:
            with (
                httpx.Client(
                    headers=self._headers, verify=self._ssl_context, timeout=idle_timeout_seconds
                ) as client,
                connect_sse(client, "POST", self._url, json=body) as event_source,
            ):
                event_source.response.raise_for_status()
                for event in event_source.iter_sse():
                    if event.data == "[DONE]":
                        return
                    for choice in _StreamChunk.model_validate_json(event.data).choices:
                        if choice.delta.content:
                            yield choice.delta.content
        except (httpx.HTTPError, ValidationError) as error:
            raise LanguageModelError(f"chat completion failed: {error!r}") from error
        raise LanguageModelError("chat completion stream ended without [DONE]")

    def generate_json(self, messages: Sequence[ChatMessage], *, timeout_seconds: float) -> str:
        # httpx limits each read only; asyncio.wait_for limits the whole request.
        try:
            return asyncio.run(asyncio.wait_for(self._request_json(messages), timeout_seconds))
        except (httpx.HTTPError, ValidationError, TimeoutError) as error:
            raise LanguageModelError(f"chat completion failed: {error!r}") from error

    async def _request_json(self, messages: Sequence[ChatMessage]) -> str:
        body = {
            **self._parameters,
            "messages": messages,
            "response_format": {"type": "json_object"},
        }
        async with httpx.AsyncClient(
            headers=self._headers, verify=self._ssl_context, timeout=None
        ) as client:
            response = await client.post(self._url, json=body)
        completion = _Completion.model_validate_json(response.raise_for_status().content)
        return completion.choices[0].message.content or ""


def create_language_model(settings: Settings) -> LanguageModel | None:
    if settings.llm_base_url is None or settings.llm_model is None:
        return None
    api_key = settings.llm_api_key.get_secret_value() if settings.llm_api_key else None
    return ChatCompletionsModel(str(settings.llm_base_url), settings.llm_model, api_key)
