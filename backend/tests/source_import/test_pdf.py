import pytest

from longeron.modules.source_import.pdf.lines import open_pdf, read_lines
from longeron.modules.source_import.pdf.parser import parse_pages
from longeron.modules.source_import.pdf.publications import identify_publication
from tests.support.import_files import BODY, FIGURE_LABEL, HEADING, build_pdf


@pytest.fixture
def parse_chapter(tmp_path):
    """Parse pages that are numbered from 15-1."""

    def parse(*pages):
        numbered_pages = [[*page, (BODY, f"15-{index + 1}")] for index, page in enumerate(pages)]
        path = tmp_path / "FAA-H-8083-31B.pdf"
        path.write_bytes(build_pdf(*numbered_pages))
        publication = identify_publication(path.name, url=None)
        return parse_pages(list(map(read_lines, open_pdf(path))), publication).sections

    return parse


def test_excerpt_links_to_its_page_in_the_complete_handbook(parse_chapter):
    [section] = parse_chapter([], [(HEADING, "Widgets"), (BODY, "A widget holds the panel.")])

    assert (section.title, section.heading) == ("FAA-H-8083-31B, Chapter 15", "Widgets (p. 15-2)")
    assert section.url.endswith("Technician_Handbook.pdf#page=882")


def test_figure_labels_and_references_are_removed(parse_chapter):
    [section] = parse_chapter(
        [
            (BODY, "A widget holds the leading-"),
            (FIGURE_LABEL, "Inlet valve"),
            (HEADING, "ON"),
            (BODY, "edge panel. [Figure 15-1] Figure 15-2 shows a widget."),
        ]
    )

    assert section.sentences == ["A widget holds the leading-edge panel."]


def test_sentence_belongs_to_the_page_on_which_it_starts(parse_chapter):
    sections = parse_chapter([(BODY, "A widget holds")], [(BODY, "the panel. Keep it clean.")])

    assert sections[0].sentences == ["A widget holds the panel."]
    assert sections[1].sentences == ["Keep it clean."]


def test_bullet_list_becomes_one_sentence(parse_chapter):
    lines = ["Inspect these parts:", "• Wings", "• Struts", "Sign the form."]

    [section] = parse_chapter([(BODY, line) for line in lines])

    assert section.sentences == ["Inspect these parts: Wings; Struts.", "Sign the form."]
