"""External services that an entry point passes to `create_app`."""

from collections.abc import Mapping
from dataclasses import dataclass

from flask import current_app

from longeron.modules.billing.receipts import ReceiptVerifier, Store
from longeron.modules.llm.provider import LanguageModel
from longeron.modules.mail.sender import MailSender


@dataclass
class Dependencies:
    language_model: LanguageModel | None
    mail_sender: MailSender | None
    receipt_verifiers: Mapping[Store, ReceiptVerifier]


def get_dependencies() -> Dependencies:
    dependencies: Dependencies = current_app.extensions["dependencies"]
    return dependencies
