"""The format of a reset code and the message that delivers it."""

import secrets
import string
import unicodedata

from longeron.modules.mail.sender import MailMessage

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 15


def generate_code() -> str:
    return "".join(secrets.choice(string.digits) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Keep only the digits of `text`, as ASCII. Pasted codes carry spaces, dashes and labels."""
    return "".join(str(unicodedata.decimal(symbol)) for symbol in text if symbol.isdecimal())


def build_code_message(email: str, code: str) -> MailMessage:
    return MailMessage(
        recipient=email,
        subject="Your Longeron password reset code",
        body=(
            f"Your Longeron code is {code}\n\n"
            "Enter it in the app to choose a new password.\n"
            f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes.\n\n"
            "If you did not ask for it, ignore this message. Your password has not changed.\n"
        ),
    )
