"""Runs the deployment's commands with only the release files and the main dependency group."""

import subprocess
import sys
import tomllib
from importlib.metadata import distributions
from uuid import uuid4

import pytest

from dev.database import create_database, drop_database
from dev.release_copy import copy_release_files
from longeron.core.paths import BACKEND_DIRECTORY


def link_main_dependencies(output_directory):
    lock = tomllib.loads((BACKEND_DIRECTORY / "poetry.lock").read_text())
    top_level_paths = {
        distribution.locate_file(file.parts[0])
        for package in lock["package"]
        if "main" in package["groups"]
        for distribution in distributions(name=package["name"])
        for file in distribution.files
        if file.parts[0] not in ("..", "__pycache__")
    }
    for path in top_level_paths:
        (output_directory / path.name).symlink_to(path)


@pytest.fixture(scope="module")
def run_python(tmp_path_factory, settings):
    release_directory = tmp_path_factory.mktemp("release")
    package_directory = tmp_path_factory.mktemp("packages")
    copy_release_files(release_directory)
    link_main_dependencies(package_directory)
    database_url = settings.sqlalchemy_url.set(database=f"longeron_test_{uuid4().hex}")
    environment = {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "PYTHONPATH": str(package_directory),
    }

    def run(*arguments):
        # -S removes site-packages from the import path.
        command = [sys.executable, "-S", *arguments]
        return subprocess.check_output(command, cwd=release_directory, env=environment, text=True)

    create_database(database_url)
    yield run
    drop_database(database_url)


def test_release_environment_lacks_development_modules(run_python):
    script = "from importlib.util import find_spec; print(find_spec('dev'), find_spec('pytest'))"

    assert run_python("-c", script) == "None None\n"


def test_migrations_and_content_load_into_an_empty_database(run_python):
    run_python("-m", "flask", "db", "upgrade")

    assert "questions: " in run_python("-m", "flask", "content", "load")


def test_wsgi_entry_point_serves_requests(run_python):
    script = "from longeron.wsgi import app; print(app.test_client().get('/health').status)"

    assert run_python("-c", script).endswith("200 OK\n")


def test_worker_entry_point_registers_every_scheduled_task(run_python):
    script = (
        "from longeron.worker import celery_app;"
        " print(sorted(celery_app.conf.beat_schedule.keys() - celery_app.tasks.keys()))"
    )

    assert run_python("-c", script) == "[]\n"
