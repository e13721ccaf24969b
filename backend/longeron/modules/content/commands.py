"""`flask content validate` and `flask content load`."""

from pathlib import Path

import click
from flask.cli import AppGroup

from longeron.core.database import commit_transaction
from longeron.core.paths import CONTENT_DIRECTORY
from longeron.modules.content.file_reader import ContentFiles, read_content_files
from longeron.modules.content.loader import format_outcomes, load_content
from longeron.modules.content.validation import find_content_faults

content_commands = AppGroup("content", help="Validate and load the question bank.")

_directory_option = click.option(
    "--directory",
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    default=CONTENT_DIRECTORY,
    help="The content directory. Defaults to the one that ships with the server.",
)


def read_valid_content(directory: Path) -> ContentFiles:
    """Raise `click.ClickException` with the file and id of each fault in `directory`."""
    files = read_content_files(directory)
    if faults := find_content_faults(files):
        raise click.ClickException("\n".join(["invalid content", *map(str, faults)]))
    return files


@content_commands.command("validate")
@_directory_option
def validate_directory(directory: Path) -> None:
    """Check the content files without using the database."""
    files = read_valid_content(directory)
    click.echo(
        f"{len(files.questions)} questions, {len(files.sources)} sources"
        f" and {len(files.svg_by_path)} figures are valid"
    )


@content_commands.command("load")
@_directory_option
def load_directory(directory: Path) -> None:
    """Load the content files in one transaction."""
    outcome_counts_by_table = load_content(read_valid_content(directory))
    commit_transaction()
    for table_name, outcome_counts in outcome_counts_by_table.items():
        click.echo(f"{table_name}: {format_outcomes(outcome_counts)}")
