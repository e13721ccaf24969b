import pytest

from longeron.modules.source_import.ecfr.parser import parse_ecfr
from tests.support.import_files import build_part_xml, build_section_xml


def parse_section(xml, encoding="utf-8"):
    [section] = parse_ecfr(build_part_xml(xml).encode(encoding)).sections
    return section


def parse_paragraphs(*paragraphs):
    return parse_section(build_section_xml("999.1", *paragraphs)).sentences


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_section_has_its_citation_and_official_url(encoding):
    section = parse_section(build_section_xml("999.1", "Text."), encoding)

    assert (section.title, section.heading) == ("14 CFR Part 999", "§ 999.1 Sample rule")
    assert section.url == "https://www.ecfr.gov/current/title-14/section-999.1"


def test_appendix_has_its_official_url():
    section = parse_section('<DIV9 N="Appendix A to Part 999"><HEAD>Appendix A</HEAD></DIV9>')

    assert section.url.endswith("/title-14/part-999/appendix-Appendix%20A%20to%20Part%20999")


def test_inline_markup_citations_and_reserved_paragraphs_are_removed():
    sentences = parse_paragraphs("(a) A <I>widget</I> is\n a part.", "(b) [Reserved]")

    assert sentences == ["(a) A widget is a part."]


def test_list_items_join_their_introduction():
    sentences = parse_paragraphs("(a) Inspect:", "(1) Wings.", "(2) Struts.", "(b) Sign the form.")

    assert sentences == ["(a) Inspect: (1) Wings; (2) Struts.", "(b) Sign the form."]


def test_letter_i_after_h_ends_a_roman_list():
    sentences = parse_paragraphs("(h) Inspect:", "(i) Wings.", "(ii) Struts.", "(i) Sign the form.")

    assert sentences[-1] == "(i) Sign the form."


def test_long_list_repeats_its_introduction():
    items = [f"({number}) The left wing." for number in range(1, 31)]

    sentences = parse_paragraphs("Inspect:", *items)

    assert sentences[1].startswith("Inspect: … (23) The left wing;")


def test_table_row_names_its_columns():
    section = parse_section("""
        <DIV8 N="999.1"><HEAD>Limits</HEAD><DIV><TABLE><CAPTION>Table I</CAPTION>
        <TR><TH>Size</TH><TH>Limit</TH></TR><TR><TD>4</TD><TD>20</TD></TR></TABLE></DIV></DIV8>""")

    assert section.sentences == ["Table I, Size: 4; Limit: 20."]
