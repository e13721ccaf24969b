"""The inputs and the output of the reply engine."""

from collections.abc import Sequence
from dataclasses import dataclass
from random import Random
from typing import Protocol

from pydantic import BaseModel

from longeron.modules.assistant.schemas import MessageSource
from longeron.modules.content.catalog import Catalog
from longeron.modules.retrieval.index import Passage, PassageIndex

# Follow-up chips. The app sends a chip's text as a message.
DRILL_TOPIC_PROMPT = "Drill me on this"
DRILL_WEAK_SUBJECTS_PROMPT = "Drill me on my weak subjects"
NEXT_QUESTION_PROMPT = "Next question"
MORE_DETAIL_PROMPT = "Tell me more"

MAX_USED_QUESTION_COUNT = 100


class QuestionAttempt(BaseModel, frozen=True):
    question_id: str
    chosen_index: int | None


class DialogueState(BaseModel, frozen=True):
    """What a reply leaves for the next message to refer to. It is stored with the reply."""

    topic: str = ""
    source_ids: tuple[str, ...] = ()
    # The sentences of the first source that replies on this topic have quoted.
    quoted_sentence_indexes: tuple[int, ...] = ()
    # The bank question that the reply explained or graded.
    attempt: QuestionAttempt | None = None
    pending_question_id: str | None = None
    drill_subtopics: tuple[str, ...] = ()
    drill_source_ids: tuple[str, ...] = ()
    # Bank questions that the conversation has shown, least recent first.
    used_question_ids: tuple[str, ...] = ()

    def replace(self, **changes: object) -> "DialogueState":
        return DialogueState.model_validate({**dict(self), **changes})

    def mark_question_used(self, question_id: str) -> "DialogueState":
        other_ids = [key for key in self.used_question_ids if key != question_id]
        return self.replace(used_question_ids=[*other_ids, question_id][-MAX_USED_QUESTION_COUNT:])


class StudyRecord(Protocol):
    def list_weak_subtopics(self) -> Sequence[str]:
        """Return subtopic codes, weakest first."""
        ...

    def find_latest_miss(self) -> QuestionAttempt | None: ...


@dataclass(frozen=True)
class ReplyContext:
    catalog: Catalog
    indexes: Sequence[PassageIndex]
    study_record: StudyRecord
    state: DialogueState
    random: Random


@dataclass(frozen=True)
class ReplyPlan:
    text: str
    state: DialogueState
    sources: Sequence[MessageSource] = ()
    follow_ups: Sequence[str] = ()
    # A title for a conversation that starts with this reply.
    title: str | None = None
    # When not empty, a configured language model writes the reply from these passages.
    passages: Sequence[Passage] = ()
    # A paragraph that follows the text, whichever engine wrote it.
    closing_note: str | None = None
