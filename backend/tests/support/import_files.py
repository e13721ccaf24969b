"""Generates small eCFR and PDF files."""

from io import BytesIO

from pypdf import PdfWriter
from pypdf.generic import ContentStream, DictionaryObject, NameObject

BODY = ("Times-Roman", 10)
HEADING = ("Helvetica-Bold", 11)
FIGURE_LABEL = ("Helvetica", 8)


def build_section_xml(number, *paragraphs):
    body = "".join(f"<P>{paragraph}</P>" for paragraph in paragraphs)
    return (
        f'<DIV8 N="{number}" hierarchy_metadata="/title-14/section-{number}">'
        f"<HEAD>§ {number} Sample rule.</HEAD>{body}<CITA>[Amdt. 1, 1 FR 1]</CITA></DIV8>"
    )


def build_part_xml(*sections):
    return f'<DIV5 N="999" hierarchy_metadata="/title-14/part-999">{"".join(sections)}</DIV5>'


def build_pdf(*pages):
    """Each page is a list of (font, text) lines from top to bottom."""
    writer = PdfWriter()
    for lines in pages:
        page = writer.add_blank_page(612, 792)
        fonts = {name: _build_font(name) for (name, _), _ in lines}
        page[NameObject("/Resources")] = _build_dictionary(Font=_build_dictionary(**fonts))
        operations = (
            f"BT /{name} {size} Tf 50 {750 - 14 * index} Td ({text}) Tj ET"
            for index, ((name, size), text) in enumerate(lines)
        )
        content = ContentStream(None, writer)
        content.set_data("\n".join(operations).encode("cp1252"))
        page.replace_contents(content)
    stream = BytesIO()
    writer.write(stream)
    return stream.getvalue()


def _build_font(name):
    names = {"Type": "Font", "Subtype": "Type1", "BaseFont": name, "Encoding": "WinAnsiEncoding"}
    return _build_dictionary(**{key: NameObject(f"/{value}") for key, value in names.items()})


def _build_dictionary(**entries):
    return DictionaryObject({NameObject(f"/{key}"): value for key, value in entries.items()})
