"""Stand-in for the SMTP mail sender."""

import click

from longeron.modules.mail.sender import MailMessage


class ConsoleMailSender:
    def send_message(self, message: MailMessage) -> None:
        click.echo(f"\nTo: {message.recipient}\nSubject: {message.subject}\n\n{message.body}")
