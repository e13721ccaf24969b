import pytest

from longeron.modules.llm.provider import LanguageModelError

MESSAGES = [{"role": "user", "content": "What is a longeron?"}]


@pytest.fixture
def model(language_model_stub, dependencies):
    language_model_stub.reply = "A lengthwise member."
    return dependencies.language_model


def test_stream_yields_chunks_in_order(model):
    chunks = list(model.stream_text(MESSAGES, idle_timeout_seconds=30))

    assert chunks == ["A ", "lengthwise ", "member."]


def test_api_key_is_sent_as_bearer_token(model, language_model_stub):
    model.generate_json(MESSAGES, timeout_seconds=30)

    assert language_model_stub.authorization_header == "Bearer stub-key"


@pytest.mark.parametrize("failure", ["error", "invalid_json", "stall", "disconnect"])
def test_stream_failure_raises_language_model_error(model, language_model_stub, failure):
    language_model_stub.failure = failure

    with pytest.raises(LanguageModelError):
        list(model.stream_text(MESSAGES, idle_timeout_seconds=0.3))


@pytest.mark.parametrize("failure", ["error", "invalid_json", "stall"])
def test_json_failure_raises_language_model_error(model, language_model_stub, failure):
    language_model_stub.failure = failure

    with pytest.raises(LanguageModelError):
        model.generate_json(MESSAGES, timeout_seconds=0.3)
