"""The application with development settings and stand-ins: `flask --app dev.app`."""

from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS

import longeron.app
from dev.console_mail import ConsoleMailSender
from dev.fake_receipt_verifier import FakeReceiptVerifier
from longeron.core.settings import Settings, load_settings
from longeron.dependencies import Dependencies
from longeron.modules.billing.receipts import Store
from longeron.modules.llm.chat_completions import create_language_model


def load_development_settings() -> Settings:
    return load_settings(Path(__file__).with_name("development.env"))


def create_app() -> APIFlask:
    settings = load_development_settings()
    dependencies = Dependencies(
        language_model=create_language_model(settings),
        mail_sender=ConsoleMailSender(),
        receipt_verifiers=dict.fromkeys(Store, FakeReceiptVerifier()),
    )
    app = longeron.app.create_app(settings, dependencies)
    # The browser preview is served from another port.
    CORS(app, max_age=3600)
    return app
