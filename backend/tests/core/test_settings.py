import pytest

from longeron.core.settings import load_settings

VALID_LINES = f"DATABASE_URL=postgresql://localhost/from_file\nJWT_SECRET={'s' * 32}\n"


@pytest.fixture
def env_file(tmp_path, monkeypatch):
    for name in ("DATABASE_URL", "JWT_SECRET", "LLM_BASE_URL", "LLM_MODEL"):
        monkeypatch.delenv(name, raising=False)
    return tmp_path / ".env"


def test_missing_variables_are_named(env_file):
    with pytest.raises(SystemExit, match=r"DATABASE_URL: .*\n.*JWT_SECRET: "):
        load_settings(env_file)


def test_environment_overrides_file(env_file, monkeypatch):
    env_file.write_text(VALID_LINES)
    monkeypatch.setenv("DATABASE_URL", "postgres://localhost/from_environment")

    assert load_settings(env_file).sqlalchemy_url.database == "from_environment"


def test_language_model_url_requires_model_name(env_file):
    env_file.write_text(VALID_LINES + "LLM_BASE_URL=http://localhost:8080/v1")

    with pytest.raises(SystemExit, match="LLM_BASE_URL and LLM_MODEL must be set together"):
        load_settings(env_file)
