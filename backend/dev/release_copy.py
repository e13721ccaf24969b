"""A copy of the files that a deployment needs, without dev/ and without a local .env."""

import shutil
from pathlib import Path

from longeron.core.paths import BACKEND_DIRECTORY


def copy_release_files(output_directory: Path) -> None:
    for directory_name in ("longeron", "content", "migrations"):
        shutil.copytree(BACKEND_DIRECTORY / directory_name, output_directory / directory_name)
    for file_name in (".flaskenv", "gunicorn.conf.py"):
        shutil.copy(BACKEND_DIRECTORY / file_name, output_directory)
