import email
import email.policy
import re
import smtplib
import socket

import pytest
from aiosmtpd.controller import Controller

from dev.mail_outbox import MailOutbox
from longeron.modules.mail.sender import MailMessage
from longeron.modules.mail.smtp import configure_mail, create_mail_sender

LOOPBACK_HOST = "127.0.0.1"


class SmtpInbox(MailOutbox):
    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name.
        self.send_message(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as server:
        return server.getsockname()[1]


@pytest.fixture
def inbox(app, settings, dependencies, monkeypatch):
    """Configure the release mail sender with a local SMTP server that has no TLS."""
    controller = Controller(SmtpInbox(), LOOPBACK_HOST, find_free_port(), ready_timeout=30)
    monkeypatch.setattr(settings, "mail_server", LOOPBACK_HOST)
    monkeypatch.setattr(settings, "mail_port", controller.port)
    monkeypatch.setattr(settings, "mail_use_tls", False)
    monkeypatch.setattr(settings, "mail_default_sender", "Longeron <accounts@example.com>")
    monkeypatch.setattr(dependencies, "mail_sender", create_mail_sender(settings))
    monkeypatch.setitem(app.config, "MAIL_SUPPRESS_SEND", False)
    monkeypatch.delitem(app.extensions, "mail")
    configure_mail(app)
    controller.start()
    yield controller.handler
    controller.stop()


def test_message_is_addressed_from_configured_sender_to_user(client, user, inbox):
    client.post("/auth/password-reset/request", json={"email": user.email})

    message = inbox.wait_for_message()

    assert (message["From"], message["To"]) == ("Longeron <accounts@example.com>", user.email)


def test_delivered_code_resets_password(client, user, inbox):
    client.post("/auth/password-reset/request", json={"email": user.email})
    code = re.search(r"\d{8}", inbox.wait_for_message().get_content()).group()

    body = {"email": user.email, "code": code, "newPassword": "safety wire pliers"}

    assert client.post("/auth/password-reset/confirm", json=body).status_code == 200


@pytest.mark.usefixtures("inbox")
def test_required_tls_does_not_fall_back_to_plain_text(app, settings, dependencies, monkeypatch):
    monkeypatch.setattr(settings, "mail_use_tls", True)
    configure_mail(app)

    with app.app_context(), pytest.raises(smtplib.SMTPNotSupportedError):
        dependencies.mail_sender.send_message(MailMessage("ada@example.com", "Subject", "Body"))
