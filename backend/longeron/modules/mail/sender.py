"""The interface of outgoing e-mail."""

from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class MailSender(Protocol):
    def send_message(self, message: MailMessage) -> None:
        """Block until `message` is accepted for delivery."""
