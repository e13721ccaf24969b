"""Chats with the assistant through the HTTP API."""

import json
from dataclasses import dataclass


@dataclass
class StreamedReply:
    events: list

    @property
    def event_names(self):
        return [name for name, _ in self.events]

    @property
    def text(self):
        return "".join(data["text"] for name, data in self.events if name == "token")

    @property
    def first_paragraph(self):
        return self.text.partition("\n")[0]

    @property
    def sources(self):
        return dict(self.events)["sources"]["sources"]

    @property
    def follow_ups(self):
        return dict(self.events)["done"]["followUps"]


def parse_reply(body):
    blocks = [block.splitlines() for block in body.strip().split("\n\n")]
    return StreamedReply(
        [
            (name.removeprefix("event: "), json.loads(data.removeprefix("data: ")))
            for name, data in blocks
        ]
    )


class Chat:
    def __init__(self, user):
        self.user = user
        self.id = user.post("/conversations", json={}).json["id"]

    def post_message(self, text, *, headers=None, **fields):
        """Return the response. The server generates its events only as they are read."""
        body = {"id": self.user.create_id(), "conversationId": self.id, "text": text, **fields}
        return self.user.post("/assistant/messages", json=body, headers=headers or {})

    def send_message(self, text, **fields):
        response = self.post_message(text, **fields)
        assert response.status_code == 200, response.text
        return parse_reply(response.text)

    def list_messages(self):
        return self.user.get(f"/conversations/{self.id}/messages").json["items"]

    def count_used_messages(self):
        return self.user.get("/usage").json["assistantMessages"]["usedCount"]
