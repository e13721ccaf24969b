import pytest

SAMPLE_STEM_QUERY = "SELECT stem FROM questions WHERE id = 'sample-1'"


@pytest.fixture(autouse=True)
def _empty_question_table(execute_sql):
    execute_sql("TRUNCATE questions CASCADE")


def test_second_load_changes_nothing(run_content_command, execute_sql):
    run_content_command("load", {})
    revision = execute_sql("SELECT revision FROM content_revision")

    run_content_command("load", {})

    assert execute_sql("SELECT revision FROM content_revision") == revision


def test_file_change_updates_row(run_content_command, execute_sql):
    run_content_command("load", {})

    run_content_command("load", {"stem": "From the file?"})

    assert execute_sql(SAMPLE_STEM_QUERY) == [("From the file?",)]


def test_editors_change_is_not_overwritten(run_content_command, execute_sql):
    run_content_command("load", {})
    execute_sql("UPDATE questions SET stem = 'From the editor?'")

    run_content_command("load", {"stem": "From the file?"})

    assert execute_sql(SAMPLE_STEM_QUERY) == [("From the editor?",)]


def test_question_unpublished_by_editor_stays_unpublished(run_content_command, execute_sql):
    run_content_command("load", {})
    execute_sql("UPDATE questions SET published = false")

    run_content_command("load", {})

    assert execute_sql("SELECT published FROM questions") == [(False,)]


def test_question_removed_from_file_is_unpublished(run_content_command, execute_sql):
    run_content_command("load", {})

    run_content_command("load")

    assert execute_sql("SELECT published FROM questions") == [(False,)]


def test_one_invalid_question_prevents_every_change(run_content_command, execute_sql):
    run_content_command("load", {"stem": "Original?"})

    run_content_command("load", {"stem": "Changed?"}, {"id": "sample-2", "source_id": "absent"})

    assert execute_sql(SAMPLE_STEM_QUERY) == [("Original?",)]
