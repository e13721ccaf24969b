"""Sends e-mail over SMTP with Flask-Mail."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from longeron.core.settings import Settings, get_settings
from longeron.modules.mail.sender import MailMessage

SMTP_TIMEOUT_SECONDS = 15


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailSender:
    def send_message(self, message: MailMessage) -> None:
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(message.subject, [message.recipient], message.body))


def configure_mail(app: Flask) -> None:
    settings = get_settings(app)
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )
    Mail(app)


def create_mail_sender(settings: Settings) -> SmtpMailSender | None:
    """Return None when `MAIL_SERVER` is not set."""
    return SmtpMailSender() if settings.mail_server else None
