from uuid import uuid4

import pytest

from tests.support.assistant import Chat, parse_reply
from tests.support.concurrency import run_concurrently

QUESTION = "How much experience do I need for both ratings?"


def test_tokens_are_followed_by_dated_sources_and_done(chat):
    reply = chat.send_message(QUESTION)

    assert reply.event_names[-4:] == ["token", "token", "sources", "done"]
    assert set(reply.sources[0]) == {"title", "section", "url", "lastReviewedAt"}


def test_stream_is_not_compressed(chat):
    with chat.post_message(QUESTION, headers={"Accept-Encoding": "gzip, deflate, br"}) as response:
        assert "Content-Encoding" not in response.headers


def test_finished_reply_is_stored(chat):
    reply = chat.send_message(QUESTION)

    prompt, stored_reply = chat.list_messages()

    assert prompt["text"] == QUESTION
    assert (stored_reply["status"], stored_reply["text"]) == ("done", reply.text)
    assert stored_reply["sources"] == reply.sources


def test_other_devices_receive_the_same_events(chat):
    socket = chat.user.connect_socket()

    reply = chat.send_message(QUESTION)

    assert [(item["name"], item["args"][0]) for item in socket.get_received()] == reply.events


def test_other_users_receive_no_events(chat, create_user):
    socket = create_user().connect_socket()

    chat.send_message(QUESTION)

    assert socket.get_received() == []


def test_client_disconnect_keeps_partial_text_and_refunds(chat):
    response = chat.post_message(QUESTION)
    partial_text = parse_reply(next(response.iter_encoded()).decode()).text

    response.close()

    reply = chat.list_messages()[-1]
    assert (reply["status"], reply["text"]) == ("failed", partial_text)
    assert chat.count_used_messages() == 0


def test_refunded_attempts_are_rate_limited(chat, monkeypatch):
    monkeypatch.setattr("longeron.modules.assistant.routes.MAX_ATTEMPTS_PER_DAY", 1)
    chat.post_message(QUESTION).close()

    assert chat.post_message(QUESTION).status_code == 429


def test_stale_streaming_reply_fails_and_is_refunded_once(set_time, create_user):
    set_time("2027-01-09T12:00:00-06:00")
    chat = Chat(create_user())
    chat.send_message("hello")
    unread_response = chat.post_message(QUESTION)
    set_time("2027-01-09T12:05:00-06:00")

    status = chat.list_messages()[-1]["status"]
    unread_response.close()

    assert status == "failed"
    assert chat.count_used_messages() == 1


def test_retry_replaces_the_failed_reply(chat):
    prompt_id = str(uuid4())
    chat.post_message(QUESTION, id=prompt_id).close()

    chat.send_message(QUESTION, id=prompt_id)

    assert [message["status"] for message in chat.list_messages()] == ["done", "done"]
    assert chat.count_used_messages() == 1


def test_retry_cancels_a_reply_that_is_still_streaming(chat):
    prompt_id = str(uuid4())
    first_response = chat.post_message(QUESTION, id=prompt_id)

    chat.send_message(QUESTION, id=prompt_id)

    assert parse_reply(first_response.text).event_names[-1] == "failed"
    assert chat.count_used_messages() == 1


def test_retry_of_a_finished_reply_replays_it_without_using_the_quota(chat):
    prompt_id = str(uuid4())

    replies = [chat.send_message(QUESTION, id=prompt_id) for _ in range(2)]

    assert replies[0] == replies[1]
    assert chat.count_used_messages() == 1


def test_concurrent_messages_stop_at_the_daily_limit(set_time, create_user, execute_sql):
    set_time("2027-01-09T12:00:00-06:00")
    chat = Chat(create_user())
    chat.send_message("hello")
    execute_sql("UPDATE usage_counters SET used_count = 18")

    responses = run_concurrently(lambda: chat.post_message("hello"), 4)

    refusals = [response.json for response in responses if "event: done" not in response.text]
    assert [refusal["resetAt"] for refusal in refusals] == ["2027-01-10T00:00:00-06:00"] * 2
    assert len(chat.list_messages()) == 6


@pytest.mark.parametrize(
    ("text", "fields", "expected_status"),
    [
        ("  ", {}, 422),
        ("x" * 2001, {}, 422),
        ("a\0b", {}, 422),
        ("why", {"chosenIndex": 3}, 422),
        ("why", {"questionId": "missing"}, 404),
    ],
    ids=["blank", "too long", "NUL", "choice", "question"],
)
def test_invalid_message_uses_no_quota(chat, text, fields, expected_status):
    assert chat.post_message(text, **fields).status_code == expected_status
    assert chat.count_used_messages() == 0


def test_cursor_leads_to_earlier_messages(premium_user):
    chat = Chat(premium_user)
    for text in ["hello", *["thanks"] * 20]:
        chat.send_message(text)
    path = f"/conversations/{chat.id}/messages"

    cursor = premium_user.get(path).json["nextCursor"]
    earlier_page = premium_user.get(f"{path}?cursor={cursor}").json

    assert [message["role"] for message in earlier_page["items"]] == ["user", "assistant"]
    assert (earlier_page["items"][0]["text"], earlier_page["nextCursor"]) == ("hello", None)
