"""A stand-in for the API in the app's failure tests: `python -m dev.stub_server`.

It needs no database and accepts any token. The `mode` query parameter overrides `--mode` for one
request, so tests that run in parallel do not affect each other.
"""

from collections.abc import Iterator
from datetime import date
from enum import StrEnum
from uuid import uuid4

import click
from flask import Flask, Response, request
from flask.typing import ResponseReturnValue
from flask_cors import CORS

from longeron.core.areas import Area
from longeron.core.clock import get_current_time
from longeron.core.error_handlers import ErrorBody
from longeron.modules.assistant.schemas import MessageRequest, ReplyEvent
from longeron.modules.content.schemas import BankChanges, BankQuestion, BankReference
from longeron.modules.quotas.periods import get_day_period


class StubMode(StrEnum):
    COMPLETE = "complete"
    # Answers 402 with the next midnight in UTC as the reset time.
    LIMIT = "limit"
    # Closes the connection after DROPPED_CHUNK_COUNT chunks.
    DROP = "drop"


REPLY_CHUNKS = ("Both ratings ", "together take ", "**30 months** ", "of experience. [1]")
DROPPED_CHUNK_COUNT = 2
SOURCE = BankReference(
    title="14 CFR Part 65",
    section="§ 65.77 Experience requirements",
    url="https://www.ecfr.gov/current/title-14/section-65.77",
    last_reviewed_at=date(2027, 1, 9),
)
QUESTION_CHOICES = ["12 months", "18 months", "30 months"]
CORRECT_INDEXES_BY_STEM = {
    "How much practical experience does one mechanic rating require?": 1,
    "How much practical experience do both mechanic ratings require?": 2,
}


def create_stub_app(default_mode: StubMode = StubMode.COMPLETE) -> Flask:
    app = Flask(__name__)
    CORS(app)

    @app.get("/questions")
    def list_questions() -> ResponseReturnValue:
        questions = [_build_question(*item) for item in CORRECT_INDEXES_BY_STEM.items()]
        changes = BankChanges(
            questions=questions, removed_ids=[], cursor="1", is_full_sync=True, outline=None
        )
        return changes.model_dump(mode="json", by_alias=True)

    @app.post("/assistant/messages")
    def send_message() -> ResponseReturnValue:
        mode = request.args.get("mode", default_mode, type=StubMode)
        if mode is StubMode.LIMIT:
            error = ErrorBody(
                code="assistant_message_limit_reached",
                message="assistant_message limit is reached",
                reset_at=get_day_period(get_current_time(), "UTC").ends_at,
            )
            return error.model_dump(mode="json", by_alias=True), 402
        events = _generate_events(MessageRequest.model_validate(request.json), mode)
        return Response(events, mimetype="text/event-stream")

    return app


def _build_question(stem: str, correct_index: int) -> BankQuestion:
    return BankQuestion(
        id=f"stub-{correct_index}",
        area=Area.GENERAL,
        subtopic="AM.I.I",
        acs_code="AM.I.I.K1",
        stem=stem,
        choices=QUESTION_CHOICES,
        correct_index=correct_index,
        explanation="One rating takes 18 months, and both take 30.",
        choice_explanations=[
            None if index == correct_index else "The rule sets a different period."
            for index in range(len(QUESTION_CHOICES))
        ],
        difficulty=1,
        reference_id="cfr-65-77",
        reference=SOURCE,
        figure_url=None,
        figure_description=None,
    )


def _generate_events(message: MessageRequest, mode: StubMode) -> Iterator[str]:
    ids = {"conversation_id": message.conversation_id, "prompt_id": message.id or uuid4()}
    events: list[dict[str, object]] = [
        *({"type": "token", "text": text, "index": n} for n, text in enumerate(REPLY_CHUNKS)),
        {"type": "sources", "sources": [SOURCE.model_dump()]},
        {"type": "done", "follow_ups": []},
    ]
    for fields in events[:DROPPED_CHUNK_COUNT] if mode is StubMode.DROP else events:
        yield ReplyEvent.model_validate({**ids, **fields}).format_server_sent_event()


@click.command()
@click.option("--port", default=8001)
@click.option("--mode", type=click.Choice(StubMode, case_sensitive=False), default="complete")
def serve_stub(port: int, mode: StubMode) -> None:
    create_stub_app(mode).run(port=port, load_dotenv=False)


if __name__ == "__main__":
    serve_stub()
