"""`flask sources import`."""

import re
from datetime import UTC, datetime
from pathlib import Path

import click
from flask.cli import AppGroup

from longeron.core.database import commit_transaction
from longeron.modules.content.loader import format_outcomes
from longeron.modules.source_import.document import Document, InvalidDocumentError
from longeron.modules.source_import.ecfr.parser import parse_ecfr
from longeron.modules.source_import.pdf.lines import open_pdf, read_lines
from longeron.modules.source_import.pdf.parser import parse_pages
from longeron.modules.source_import.pdf.publications import identify_publication
from longeron.modules.source_import.service import import_document

source_commands = AppGroup("sources", help="Add official text to the assistant's sources.")


@source_commands.command("import")
@click.argument(
    "paths", nargs=-1, required=True, type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
@click.option("--title", help="The publication that a PDF is from, if its file name does not say.")
@click.option("--url", help="The official address of a PDF that is not a known FAA handbook.")
@click.option(
    "--reviewed-on",
    type=click.DateTime(["%Y-%m-%d"]),
    help="The last reviewed date that users see. Defaults to the file's modification date.",
)
def import_files(
    paths: tuple[Path, ...], title: str | None, url: str | None, reviewed_on: datetime | None
) -> None:
    """Import eCFR XML files and handbook PDFs in one transaction."""
    if url is not None:
        _validate_url_option(url, title, len(paths))
    documents = {}
    for number, path in enumerate(paths, start=1):
        click.echo(f"[{number}/{len(paths)}] Reading {path.name}")
        try:
            documents[path] = _read_document(path, title, url)
        except InvalidDocumentError as error:
            raise click.ClickException(f"{path}: {error}. Nothing was imported.") from error

    for path, document in documents.items():
        review_time = reviewed_on or datetime.fromtimestamp(path.stat().st_mtime, UTC)
        outcome_counts = import_document(document, review_time.date())
        click.echo(f"Passages of {path.name}: {format_outcomes(outcome_counts)}")
    commit_transaction()


def _validate_url_option(url: str, title: str | None, file_count: int) -> None:
    if not re.fullmatch(r"https://[^\s#]+", url):
        raise click.UsageError(f"--url must be an https URL without a fragment, got {url!r}")
    if not re.search(r"[A-Za-z0-9]", title or ""):
        raise click.UsageError("--url requires --title")
    if file_count > 1:
        raise click.UsageError(f"--url applies to one file, got {file_count}")


def _read_document(path: Path, title: str | None, url: str | None) -> Document:
    match path.suffix.lower():
        case ".xml":
            document = parse_ecfr(path.read_bytes())
        case ".pdf":
            document = _read_pdf(path, title, url)
        case suffix:
            raise InvalidDocumentError(f"the extension must be .xml or .pdf, got {suffix!r}")
    if not any(section.sentences for section in document.sections):
        raise InvalidDocumentError("the file has no extractable sentences")
    return document


def _read_pdf(path: Path, title: str | None, url: str | None) -> Document:
    pages = open_pdf(path)
    publication = identify_publication(title or path.name, url)
    with click.progressbar(pages, label=f"Extracting {len(pages)} pages", show_pos=True) as bar:
        return parse_pages([read_lines(page) for page in bar], publication)
