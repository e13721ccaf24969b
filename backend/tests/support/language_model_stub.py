"""A chat-completions server whose replies a test controls."""

import json
import re
from threading import Event

from flask import Flask, Response, request


class LanguageModelStub:
    """`reply` is the model's text, or a function from the request body to that text.

    `failure` is None, "error" (HTTP 500), "invalid_json", "stall" or "disconnect". A streamed reply
    stalls or disconnects after its first chunk.
    """

    def __init__(self):
        self.reply = ""
        self.failure = None
        self.requests = []
        self.authorization_header = None
        self._release_event = Event()
        self.app = Flask(__name__)
        self.app.post("/v1/chat/completions")(self._handle_request)

    def release_stalled_requests(self):
        self._release_event.set()

    def _handle_request(self):
        self.requests.append(request.json)
        self.authorization_header = request.headers.get("Authorization")
        if self.failure == "error":
            return {"error": {"message": "model failure"}}, 500
        text = self.reply(request.json) if callable(self.reply) else self.reply
        if request.json.get("stream"):
            return Response(self._generate_events(text), mimetype="text/event-stream")
        if self.failure == "invalid_json":
            return "{not json"
        if self.failure == "stall":
            self._release_event.wait()
        return {"choices": [{"message": {"role": "assistant", "content": text}}]}

    def _generate_events(self, text):
        for chunk in re.findall(r"\S+\s*", text):
            yield f"data: {json.dumps({'choices': [{'delta': {'content': chunk}}]})}\n\n"
            if self.failure == "invalid_json":
                yield "data: {not json\n\n"
            if self.failure == "stall":
                self._release_event.wait()
            if self.failure:
                return
        yield "data: [DONE]\n\n"
