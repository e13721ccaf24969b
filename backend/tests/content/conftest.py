import shutil

import pytest
import yaml

from longeron.core.paths import CONTENT_DIRECTORY

SOURCE = {
    "id": "sample-source",
    "title": "Sample handbook",
    "section": "Ohm's law",
    "url": "https://example.com/handbook",
    "last_reviewed_at": "2027-01-09",
    "text": "Current equals voltage divided by resistance.",
}
QUESTION = {
    "id": "sample-1",
    "acs_code": "AM.I.A.K7a",
    "stem": "What current flows through 6 ohms at 12 volts?",
    "choices": ["0.5 A", "2 A", "72 A"],
    "correct_index": 1,
    "explanation": "12 divided by 6 is 2.",
    "choice_explanations": ["That inverts the ratio.", None, "That multiplies."],
    "source_id": "sample-source",
    "difficulty": 1,
}


@pytest.fixture
def run_content_command(app, tmp_path):
    """Run `flask content <command>` on a directory with one question per mapping of overrides."""
    for name in ("knowledge_tests.yaml", "subtopics.yaml"):
        shutil.copy(CONTENT_DIRECTORY / name, tmp_path)
    (tmp_path / "questions").mkdir()
    (tmp_path / "sources").mkdir()
    (tmp_path / "sources/sample.yaml").write_text(yaml.safe_dump([SOURCE]))

    def run_command(command, *question_overrides):
        questions = [QUESTION | overrides for overrides in question_overrides]
        (tmp_path / "questions/AM.I.A.yaml").write_text(yaml.safe_dump(questions))
        return app.test_cli_runner().invoke(args=["content", command, "--directory", tmp_path])

    return run_command
