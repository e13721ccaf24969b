"""Directories that ship with the server."""

from pathlib import Path

BACKEND_DIRECTORY = Path(__file__).resolve().parents[2]
CONTENT_DIRECTORY = BACKEND_DIRECTORY / "content"
MIGRATIONS_DIRECTORY = BACKEND_DIRECTORY / "migrations"
