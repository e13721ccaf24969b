import gzip

import pytest
from sqlalchemy.exc import IntegrityError

QUESTION_ID = "am-ii-f-001"


@pytest.fixture
def fetch_changes(user):
    """Sync once, and return a function that fetches the changes made after that."""
    cursor = user.get("/questions").json["cursor"]
    return lambda: user.get(f"/questions?since={cursor}")


def test_first_sync_returns_whole_bank(user, catalog):
    assert len(user.get("/questions?since=").json["questions"]) == len(catalog.questions)


def test_first_sync_is_under_500_kilobytes_compressed(user):
    response = user.get("/questions", headers={"Accept-Encoding": "gzip"})

    assert len(response.data) < 500_000 < len(gzip.decompress(response.data))


def test_unchanged_sync_is_under_one_kilobyte(fetch_changes):
    assert len(fetch_changes().data) < 1000


def test_console_edit_reaches_next_sync(fetch_changes, execute_sql):
    execute_sql("UPDATE questions SET stem = 'Edited?' WHERE id = :id", id=QUESTION_ID)

    assert [question["stem"] for question in fetch_changes().json["questions"]] == ["Edited?"]


def test_source_edit_resends_questions_that_cite_it(fetch_changes, execute_sql, catalog):
    source_id = catalog.questions[QUESTION_ID].reference_id
    execute_sql("UPDATE sources SET section = 'Edited' WHERE id = :id", id=source_id)

    questions = fetch_changes().json["questions"]

    assert {question["reference"]["section"] for question in questions} == {"Edited"}


def test_unpublished_question_is_listed_as_removed(fetch_changes, execute_sql):
    execute_sql("UPDATE questions SET published = false WHERE id = :id", id=QUESTION_ID)

    assert fetch_changes().json["removedIds"] == [QUESTION_ID]


def test_cursor_ahead_of_database_gets_full_sync(user):
    assert user.get("/questions?since=999999999").json["isFullSync"]


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE questions SET correct_index = 3",
        "UPDATE questions SET correct_index = mod(correct_index + 1, 3)",
        "UPDATE questions SET choices = ARRAY['one', 'two']",
        "UPDATE questions SET choices = ARRAY['one', 'two', NULL]",
        "UPDATE questions SET stem = ' '",
        "UPDATE questions SET acs_code = 'AM.I.A.K1'",
        "DELETE FROM questions",
    ],
)
def test_database_rejects_invalid_console_edit(execute_sql, statement):
    with pytest.raises(IntegrityError):
        execute_sql(f"{statement} WHERE id = :id", id=QUESTION_ID)
