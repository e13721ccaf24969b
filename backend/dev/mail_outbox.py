"""Stand-in for the SMTP mail sender in tests and benchmarks."""

from queue import Queue

from longeron.modules.mail.sender import MailMessage

DELIVERY_TIMEOUT_SECONDS = 30


class MailOutbox:
    """Queues its messages for a reader, which runs on another thread."""

    def __init__(self) -> None:
        self._messages: Queue[MailMessage] = Queue()

    def send_message(self, message: MailMessage) -> None:
        self._messages.put(message)

    def wait_for_message(self) -> MailMessage:
        return self._messages.get(timeout=DELIVERY_TIMEOUT_SECONDS)
