import pytest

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


@pytest.mark.parametrize("source_id", ["editor-note", "import-1"])
def test_index_follows_the_source_table(chat, insert_source, execute_sql, source_id):
    reply_before_insert = chat.send_message(QUESTION)
    insert_source(source_id)
    reply_after_insert = chat.send_message(QUESTION)
    execute_sql("DELETE FROM sources WHERE id = :id", id=source_id)
    reply_after_delete = chat.send_message(QUESTION)

    assert reply_after_insert.text == f"{SOURCE_TEXT} [1]"
    assert reply_before_insert.sources == reply_after_delete.sources == []


def test_news_is_never_cited(chat, insert_source):
    insert_source("news-1", kind="news")

    assert chat.send_message(QUESTION).sources == []


def test_note_is_preferred_to_imported_text(chat, insert_source):
    insert_source("import-1", text="A joggle is an offset in a part.", section="Joggle")

    sources = chat.send_message("what is a joggle").sources

    assert sources[0]["title"] != "Test Manual"
