from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from longeron.core.database import db
from longeron.modules.assistant import writers
from longeron.modules.assistant.grounding import GroundingFilter
from longeron.modules.retrieval.index import Passage

QUESTION = "How much experience do I need for both ratings?"


def test_model_answers_from_the_retrieved_passages(chat, language_model_stub):
    language_model_stub.reply = "You need 30 months. [1]"

    reply = chat.send_message(QUESTION)

    assert reply.text == "You need 30 months. [1]"
    assert reply.sources[0]["section"] in language_model_stub.requests[0]["messages"][0]["content"]


def test_model_receives_the_earlier_turns(chat, language_model_stub):
    language_model_stub.reply = "You need 30 months. [1]"
    chat.send_message(QUESTION)

    chat.send_message("and for one rating?")

    contents = [message["content"] for message in language_model_stub.requests[1]["messages"]]
    assert contents[1:] == [QUESTION, "You need 30 months.", "and for one rating?"]


def test_citation_of_a_passage_that_was_not_given_is_removed(chat, language_model_stub):
    language_model_stub.reply = "True. [2] Invented. [9]"

    reply = chat.send_message(QUESTION)

    assert reply.text == "True. [1] Invented."
    assert len(reply.sources) == 1


def test_unsupported_question_does_not_reach_the_model(chat, language_model_stub):
    chat.send_message("best pizza recipe")

    assert language_model_stub.requests == []


@pytest.mark.parametrize(
    ("failure", "expected_text"),
    [("error", ""), ("disconnect", "You"), ("invalid_json", "You"), ("stall", "You")],
)
def test_model_failure_keeps_partial_text_and_refunds(
    chat, language_model_stub, monkeypatch, failure, expected_text
):
    monkeypatch.setattr(writers, "MODEL_IDLE_TIMEOUT_SECONDS", 2)
    language_model_stub.reply, language_model_stub.failure = "You need 30 months.", failure

    reply = chat.send_message(QUESTION)

    stored_reply = chat.list_messages()[-1]
    assert reply.event_names[-1] == stored_reply["status"] == "failed"
    assert stored_reply["text"] == expected_text
    assert chat.count_used_messages() == 0


def test_empty_model_reply_fails(chat, language_model_stub):
    assert chat.send_message(QUESTION).event_names == ["failed"]


def test_no_database_connection_is_held_while_the_model_streams(app, chat, language_model_stub):
    language_model_stub.reply, language_model_stub.failure = "You need 30 months.", "stall"

    with chat.post_message(QUESTION), app.app_context():
        assert db.engine.pool.checkedout() == 0


@given(st.integers(min_value=1, max_value=20))
def test_filtered_text_does_not_depend_on_the_chunk_size(chunk_size):
    passage = Passage("a", "Title", "Section", "https://example.com", date.min, "4,800 or 65.77")
    text = "It is 4800 hours [1, 7], not 999.\n1. See 65.77 [1]"
    grounding_filter = GroundingFilter([passage], "question")

    chunks = [text[start : start + chunk_size] for start in range(0, len(text), chunk_size)]
    filtered_text = "".join(map(grounding_filter.filter_chunk, chunks))

    assert filtered_text + grounding_filter.flush_text() == (
        "It is 4800 hours [1], not (see source).\n1. See 65.77 [1]"
    )
