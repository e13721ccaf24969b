"""External services that an entry point passes to `create_app`."""

from dataclasses import dataclass

from flask import current_app

from longeron.modules.llm.provider import LanguageModel
from longeron.modules.mail.sender import MailSender


@dataclass
class Dependencies:
    language_model: LanguageModel | None
    mail_sender: MailSender | None


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["dependencies"]
    return dependencies
