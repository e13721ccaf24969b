import csv
import re
from io import StringIO

import pytest
from markupsafe import Markup

from tests.support.experience_log import add_entry, request_export


def export_csv_rows(user, **fields):
    text = request_export(user, "csv", **fields).data.decode("utf-8-sig")
    return list(csv.reader(StringIO(text, newline="")))


def export_pdf_text(user, **fields):
    return Markup(request_export(user, "pdf", **fields).text.replace("<", " <")).striptags()


@pytest.fixture
def user_with_120_entries(user, execute_sql):
    execute_sql(
        """
        INSERT INTO experience_entries
            (user_id, id, date, category, task, hours, created_at, updated_at, revision)
        SELECT :user_id, gen_random_uuid(), '2025-03-04', 'general', 'Job ' || n, 0.1,
            now(), now(), n
        FROM generate_series(1, 120) AS n
        """,
        user_id=user.id,
    )
    return user


def test_csv_keeps_quotes_commas_line_breaks_and_accents(user):
    task, notes = 'Replaced 3/8" line, left gear', "Flared\nLeak checked"
    add_entry(user, task=task, notes=notes, supervisor="José Muñoz", aircraft="737-800")

    assert export_csv_rows(user) == [
        ["date", "category", "task", "aircraft", "hours", "supervisor", "notes"],
        ["2025-03-04", "airframe", task, "737-800", "2.5", "José Muñoz", notes],
    ]


def test_csv_starts_with_a_byte_order_mark(user):
    add_entry(user)

    assert request_export(user).data.startswith(b"\xef\xbb\xbfdate,")


@pytest.mark.parametrize("text", ["-6 hose replaced", "=1+1", "+2", "@SUM(A1)", "3/8", "0541"])
def test_csv_escapes_text_that_a_spreadsheet_would_convert(user, text):
    add_entry(user, task=text, aircraft=text, supervisor=text, notes=text)

    assert export_csv_rows(user)[1].count(f"'{text}") == 4


def test_date_range_includes_both_ends_oldest_first(user):
    for day in (4, 3, 2, 1):
        add_entry(user, date=f"2025-03-0{day}")

    rows = export_csv_rows(user, startDate="2025-03-02", endDate="2025-03-03")

    assert [row[0] for row in rows[1:]] == ["2025-03-02", "2025-03-03"]


def test_csv_has_every_row(user_with_120_entries):
    assert [row[4] for row in export_csv_rows(user_with_120_entries)[1:]] == ["0.1"] * 120


def test_pdf_has_every_row_and_an_exact_total(user_with_120_entries):
    text = export_pdf_text(user_with_120_entries)

    assert len(set(re.findall(r"Job \d+", text))) == 120
    assert "Total hours 12.0 " in text
    assert re.findall(r"Running total (\S+)", text)[-1] == "12.0"


def test_pdf_repeats_the_table_header_on_each_page_of_entries(user_with_120_entries):
    html = request_export(user_with_120_entries, "pdf").text

    pages = [page for page in html.split('<section class="page">') if "Job " in page]
    assert len(pages) > 1
    assert all("Work performed" in page for page in pages)


def test_pdf_shows_markup_as_text(user):
    user.patch("/account", json={"fullName": "<b>x</b>"})
    add_entry(user, task="-6 hose replaced", notes="<b>x</b>", supervisor="<b>x</b>")

    assert "<b>x</b>" not in request_export(user, "pdf").text
    assert "-6 hose replaced <b>x</b>" in export_pdf_text(user)


def test_pdf_names_the_mechanic_and_the_range(user):
    user.patch("/account", json={"fullName": "Sam Rivera"})
    add_entry(user)

    text = export_pdf_text(user, startDate="2025-01-01", endDate="2025-06-30")

    assert "Mechanic Sam Rivera Period Jan 1, 2025 – Jun 30, 2025" in text


def test_pdf_subtotals_a_supervisor_regardless_of_case(user):
    add_entry(user, supervisor="José Muñoz", hours=1.25)
    add_entry(user, supervisor="JOSÉ MUÑOZ", hours=2, category="powerplant")

    assert (
        "José Muñoz 2 entries · Mar 4, 2025 "
        "General 0.00 Airframe 1.25 Powerplant 2.00 Subtotal 3.25"
    ) in export_pdf_text(user)


def test_pdf_has_signature_lines_for_each_named_supervisor(user):
    for supervisor in ("Dana", "Ray", None):
        add_entry(user, supervisor=supervisor)

    assert export_pdf_text(user).count("Signature Certificate number") == 2
