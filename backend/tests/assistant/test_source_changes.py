from threading import Event

import pytest

from longeron.modules.content.service import get_catalog
from longeron.modules.retrieval import service
from longeron.modules.retrieval.index import PassageIndex
from tests.support.concurrency import wait_until

QUESTION = "what is a zorblat valve"
SOURCE_TEXT = "A zorblat valve is a valve that meters coolant to the gearbox."


@pytest.fixture
def insert_source(execute_sql):
    def insert(source_id, *, text=SOURCE_TEXT, section="Zorblat Valves", kind="reference"):
        execute_sql(
            "INSERT INTO sources (id, kind, title, section, url, text, last_reviewed_at,"
            " published_at) VALUES (:id, :kind, 'Test Manual', :section, 'https://example.com',"
            " :text, '2027-01-02', now())",
            id=source_id,
            kind=kind,
            section=section,
            text=text,
        )

    return insert


def wait_for_imported_index(app):
    with app.app_context():
        assert wait_until(lambda: len(service.get_indexes(get_catalog())) == 2)


def test_next_message_reflects_a_note_change(chat, insert_source, execute_sql):
    reply_before_insert = chat.send_message(QUESTION)
    insert_source("editor-note")
    reply_after_insert = chat.send_message(QUESTION)
    execute_sql("DELETE FROM sources WHERE id = 'editor-note'")
    reply_after_delete = chat.send_message(QUESTION)

    assert reply_after_insert.text == f"{SOURCE_TEXT} [1]"
    assert reply_before_insert.sources == reply_after_delete.sources == []


def test_imported_text_answers_after_the_background_rebuild(app, chat, insert_source):
    insert_source("import-1")

    wait_for_imported_index(app)

    assert chat.send_message(QUESTION).text == f"{SOURCE_TEXT} [1]"


def test_previous_imported_index_answers_during_a_rebuild(
    app, chat, insert_source, execute_sql, monkeypatch
):
    insert_source("import-1")
    wait_for_imported_index(app)
    reply_received = Event()

    def build_index_after_reply(passages):
        reply_received.wait(timeout=30)
        return PassageIndex(passages)

    monkeypatch.setattr(service, "PassageIndex", build_index_after_reply)
    execute_sql("UPDATE sources SET text = 'A zorblat valve is new.' WHERE id = 'import-1'")

    reply = chat.send_message(QUESTION)
    reply_received.set()

    assert reply.text == f"{SOURCE_TEXT} [1]"


def test_edited_note_is_quoted_without_its_outdated_sample_question(chat, execute_sql):
    text = "A joggle is a step that is formed in a flange."
    execute_sql("UPDATE sources SET text = :text WHERE id = 'am-ii-a-joggling'", text=text)

    assert chat.send_message("what is a joggle").first_paragraph == f"{text} [1]"


def test_news_is_never_cited(chat, insert_source):
    insert_source("news-1", kind="news")

    assert chat.send_message(QUESTION).sources == []


def test_note_is_preferred_to_imported_text(app, chat, insert_source):
    insert_source("import-1", text="A joggle is an offset in a part.", section="Joggle")
    wait_for_imported_index(app)

    sources = chat.send_message("what is a joggle").sources

    assert sources[0]["title"] != "Test Manual"
