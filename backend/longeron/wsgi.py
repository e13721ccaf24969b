"""Release entry point of the API and the `flask` command."""

from longeron.app import create_app
from longeron.core.paths import BACKEND_DIRECTORY
from longeron.core.request_logging import configure_logging
from longeron.core.settings import load_settings
from longeron.dependencies import Dependencies
from longeron.modules.billing.stores.factory import create_receipt_verifiers
from longeron.modules.llm.chat_completions import create_language_model
from longeron.modules.mail.smtp import create_mail_sender

configure_logging()
settings = load_settings(BACKEND_DIRECTORY / ".env")
app = create_app(
    settings,
    Dependencies(
        language_model=create_language_model(settings),
        mail_sender=create_mail_sender(settings),
        receipt_verifiers=create_receipt_verifiers(settings),
    ),
)
