"""Server settings, read from the environment and validated at start-up."""

from pathlib import Path
from typing import Annotated, Self

from flask import Flask, current_app
from pydantic import (
    Field,
    FilePath,
    HttpUrl,
    PostgresDsn,
    SecretStr,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

Sha256Fingerprint = Annotated[str, Field(pattern=r"^([0-9A-F]{2}:){31}[0-9A-F]{2}$")]


class Settings(BaseSettings):
    """Each field is the environment variable of the same name; see `.env.example`."""

    model_config = SettingsConfigDict(env_ignore_empty=True, extra="ignore")

    database_url: PostgresDsn
    jwt_secret: SecretStr = Field(min_length=32)
    redis_url: str | None = None
    trusted_proxy_count: int = Field(default=0, ge=0)
    signups_per_hour: int = Field(default=120, ge=1)

    mail_server: str | None = None
    mail_port: int = Field(default=587, ge=1, le=65535)
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr = SecretStr("")
    mail_default_sender: str | None = None

    application_id: str = "com.longeron.app"
    passkey_domain: str | None = Field(default=None, pattern=r"^[a-z0-9.-]+$")
    passkey_extra_origins: list[str] = []
    apple_team_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}$")
    android_certificate_fingerprints: list[Sha256Fingerprint] = []

    apple_root_certificate_file: FilePath | None = None
    google_service_account_file: FilePath | None = None
    google_play_api_url: HttpUrl = HttpUrl("https://androidpublisher.googleapis.com")
    accept_sandbox_purchases: bool = False

    news_feed_urls: list[HttpUrl] = []

    llm_base_url: HttpUrl | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None

    @model_validator(mode="after")
    def validate_language_model(self) -> Self:
        if (self.llm_base_url is None) != (self.llm_model is None):
            raise ValueError("LLM_BASE_URL and LLM_MODEL must be set together")
        return self

    @model_validator(mode="after")
    def validate_mail(self) -> Self:
        if (self.mail_server is None) != (self.mail_default_sender is None):
            raise ValueError("MAIL_SERVER and MAIL_DEFAULT_SENDER must be set together")
        return self

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(str(self.database_url)).set(drivername="postgresql+psycopg")


def load_settings(env_file: Path) -> Settings:
    """Read `env_file`, overridden by the environment. Exit naming each invalid variable."""
    try:
        return Settings(_env_file=env_file)
    except ValidationError as error:
        lines = [
            f"  {'.'.join(map(str, issue['loc'])).upper() or 'settings'}: {issue['msg']}"
            for issue in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid server settings:", *lines])) from None


def get_settings(app: Flask = current_app) -> Settings:
    settings: Settings = app.extensions["settings"]
    return settings
