from queue import Queue

DELIVERY_TIMEOUT_SECONDS = 30


class MailOutbox:
    """A mail sender that queues its messages for the test, which runs on another thread."""

    def __init__(self):
        self._messages = Queue()

    def send_message(self, message):
        self._messages.put(message)

    def wait_for_message(self):
        return self._messages.get(timeout=DELIVERY_TIMEOUT_SECONDS)
