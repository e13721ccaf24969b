import pytest

from longeron.modules.retrieval.service import refresh_imported_index
from tests.support.assistant import Chat
from tests.support.import_files import BODY, build_part_xml, build_pdf, build_section_xml

FIRST_SECTION = build_section_xml("999.1", "A zorbulator is a valve that meters glycol.")
SECOND_SECTION = build_section_xml("999.10", "Each widget must be inspected.")
PART = build_part_xml(FIRST_SECTION, SECOND_SECTION)
PDF = build_pdf([(BODY, "A widget holds the panel.")])


@pytest.fixture
def import_files(app, tmp_path):
    def run_command(contents_by_name, *options):
        for name, content in contents_by_name.items():
            (tmp_path / name).write_bytes(content.encode() if isinstance(content, str) else content)
        paths = [str(tmp_path / name) for name in contents_by_name]
        arguments = ["sources", "import", *paths, *options]
        return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return run_command


@pytest.fixture
def list_passages(execute_sql):
    return lambda: execute_sql("SELECT * FROM sources WHERE id LIKE 'import-%' ORDER BY id")


def test_assistant_answers_from_imported_text(app, import_files, user):
    import_files({"part.xml": PART}, "--reviewed-on", "2024-03-05")
    with app.app_context():
        refresh_imported_index()

    reply = Chat(user).send_message("what is a zorbulator")

    assert "a valve that meters glycol" in reply.text
    assert reply.sources[0]["section"] == "§ 999.1 Sample rule"
    assert reply.sources[0]["lastReviewedAt"] == "2024-03-05"


def test_second_import_changes_nothing(import_files, execute_sql):
    import_files({"part.xml": PART}, "--reviewed-on", "2024-03-05")
    revision = execute_sql("SELECT revision FROM content_revision")

    result = import_files({"part.xml": PART}, "--reviewed-on", "2024-03-05")

    assert result.output == "[1/1] Reading part.xml\nPassages of part.xml: 2 unchanged\n"
    assert execute_sql("SELECT revision FROM content_revision") == revision


def test_long_section_is_divided_between_sentences(import_files, list_passages):
    text = " ".join(f"Widget number {number} must be inspected." for number in range(100))

    import_files({"section.xml": build_section_xml("999.1", text)})

    texts = [passage.text for passage in list_passages()]
    assert " ".join(texts) == text
    assert all(80 <= len(text.split()) <= 300 and text.endswith(".") for text in texts)


def test_new_edition_removes_a_repealed_section(import_files, list_passages):
    import_files({"part.xml": PART})

    import_files({"new-edition.xml": build_part_xml(SECOND_SECTION)})

    assert [passage.section for passage in list_passages()] == ["§ 999.10 Sample rule"]


def test_single_section_leaves_the_rest_of_its_part(import_files, list_passages):
    import_files({"part.xml": PART})

    import_files({"section.xml": FIRST_SECTION})

    assert len(list_passages()) == 2


def test_edited_rows_are_neither_overwritten_nor_removed(import_files, list_passages, execute_sql):
    import_files({"part.xml": PART})
    execute_sql("UPDATE sources SET text = 'Edited.' WHERE id LIKE 'import-%'")

    import_files({"part.xml": build_part_xml(FIRST_SECTION)})

    assert [passage.text for passage in list_passages()] == ["Edited.", "Edited."]


def test_row_that_a_question_cites_is_not_removed(import_files, list_passages, execute_sql):
    import_files({"section.xml": FIRST_SECTION})
    [passage] = list_passages()
    execute_sql(
        "UPDATE questions SET source_id = :id WHERE id = (SELECT min(id) FROM questions)",
        id=passage.id,
    )

    import_files({"part.xml": build_part_xml(SECOND_SECTION)})

    assert passage in list_passages()


def test_other_publication_uses_the_given_title_and_url(import_files, list_passages):
    import_files({"a.pdf": PDF}, "--title", "Sample Manual", "--url", "https://example.com/a.pdf")

    [passage] = list_passages()
    assert (passage.title, passage.section) == ("Sample Manual", "Page 1")
    assert passage.url == "https://example.com/a.pdf#page=1"


BAD_FILES = {
    "truncated.xml": (PART[:-20], "invalid XML"),
    "entity.xml": ('<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>', "invalid XML"),
    "page.xml": ("<html><p>Access denied</p></html>", "not eCFR XML"),
    "notes.txt": ("Text.", "the extension must be .xml or .pdf"),
    "8083-31B-truncated.pdf": (PDF[:200], "invalid PDF"),
    "8083-31B-scanned.pdf": (build_pdf([]), "the file has no extractable sentences"),
    "8083-31B-unnumbered.pdf": (PDF, "no page has a page number"),
    "unknown.pdf": (PDF, "'unknown.pdf' names no known handbook"),
}


@pytest.mark.parametrize("file_name", BAD_FILES)
def test_bad_file_cancels_the_whole_import(import_files, list_passages, file_name):
    content, expected_message = BAD_FILES[file_name]

    result = import_files({"part.xml": PART, file_name: content})

    assert result.exit_code == 1
    assert f"{file_name}: {expected_message}" in result.output
    assert list_passages() == []
