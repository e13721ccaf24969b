"""Stores a user's message and prepares its reply."""

from collections.abc import Sequence
from datetime import datetime
from itertools import pairwise
from random import Random
from uuid import UUID, uuid4

from longeron.core.errors import ConflictError, NotFoundError
from longeron.dependencies import get_dependencies
from longeron.modules.assistant import repository
from longeron.modules.assistant.failures import fail_reply, fail_stale_replies
from longeron.modules.assistant.models import MessageRole, MessageRow, MessageStatus
from longeron.modules.assistant.replies.engine import plan_reply
from longeron.modules.assistant.replies.explanations import explain_attempt
from longeron.modules.assistant.replies.plan import (
    DialogueState,
    QuestionAttempt,
    ReplyContext,
    ReplyPlan,
)
from longeron.modules.assistant.schemas import Message, MessageList, MessageRequest
from longeron.modules.assistant.stream import PendingReply
from longeron.modules.assistant.study_record import StoredStudyRecord
from longeron.modules.assistant.writers import ComposedTextWriter, LanguageModelWriter, ReplyWriter
from longeron.modules.content.catalog import Catalog
from longeron.modules.conversations import service as conversations
from longeron.modules.llm.provider import ChatMessage
from longeron.modules.quotas.limits import Quota
from longeron.modules.quotas.service import consume_quota
from longeron.modules.retrieval.service import get_indexes
from longeron.modules.users.models import User
from longeron.modules.users.service import lock_user

# Both are even, so that a prompt and its reply stay together.
PAGE_SIZE = 40
HISTORY_SIZE = 8


def list_messages(
    user: User, conversation_id: UUID, before_sequence_number: int | None, now: datetime
) -> MessageList:
    conversations.get_conversation(user, conversation_id)
    fail_stale_replies(user, now)
    rows = repository.list_latest_messages(conversation_id, PAGE_SIZE, before_sequence_number)
    return MessageList(
        items=[Message.model_validate(row) for row in rows],
        next_cursor=str(rows[0].sequence_number) if rows and rows[0].sequence_number else None,
    )


def start_reply(
    user: User, catalog: Catalog, request: MessageRequest, now: datetime
) -> PendingReply:
    """Consume the quota and store the reply as `streaming`. The caller commits, then streams."""
    if request.question_id is not None and request.question_id not in catalog.questions:
        raise NotFoundError("question", request.question_id)
    indexes = get_indexes(catalog)
    lock_user(user)
    conversation = conversations.get_conversation(user, request.conversation_id)
    fail_stale_replies(user, now)

    prompt = repository.find_message(conversation.id, request.id) if request.id else None
    if prompt and (replay := _replay_or_discard_reply(prompt)):
        return replay
    period = consume_quota(user, Quota.ASSISTANT_MESSAGE, now)
    history = repository.list_latest_messages(
        conversation.id, HISTORY_SIZE, prompt.sequence_number if prompt else None
    )
    prompt = prompt or _store_prompt(user, request, history, now)

    turns = _list_finished_turns(history)
    state = DialogueState.model_validate(turns[-1][1].dialogue_state if turns else {})
    study_record = StoredStudyRecord(user, catalog)
    context = ReplyContext(catalog, indexes, study_record, state, Random(prompt.id.int))
    plan = _plan_reply_to_prompt(context, prompt)

    conversations.record_activity(conversation, plan.title, now)
    reply = _store_reply(prompt, plan.state, period.key, now)
    writer = _create_writer(plan, turns, prompt.text)
    return PendingReply(reply, writer, plan.follow_ups, plan.closing_note)


def _replay_or_discard_reply(prompt: MessageRow) -> PendingReply | None:
    """Return the finished reply to `prompt`, or delete its unfinished one to allow a retry."""
    if prompt.role is not MessageRole.USER:
        raise ConflictError("id_taken", f"id {prompt.id} belongs to a reply", field="id")
    reply = repository.lock_reply(prompt)
    if reply.status is MessageStatus.DONE:
        message = Message.model_validate(reply)
        writer = ComposedTextWriter(message.text, message.sources)
        return PendingReply(reply, writer, message.follow_ups)
    fail_reply(reply, reply.text)
    repository.delete_message(reply)
    return None


def _list_finished_turns(history: Sequence[MessageRow]) -> list[tuple[MessageRow, MessageRow]]:
    return [
        (prompt, reply)
        for prompt, reply in pairwise(history)
        if reply.prompt_id == prompt.id and reply.status is MessageStatus.DONE
    ]


def _plan_reply_to_prompt(context: ReplyContext, prompt: MessageRow) -> ReplyPlan:
    if prompt.question_id is None:
        return plan_reply(context, " ".join(prompt.text.split()))
    attempt = QuestionAttempt(question_id=prompt.question_id, chosen_index=prompt.chosen_index)
    return explain_attempt(context, attempt)


def _create_writer(
    plan: ReplyPlan, turns: Sequence[tuple[MessageRow, MessageRow]], question: str
) -> ReplyWriter:
    model = get_dependencies().language_model
    if model is None or not plan.passages:
        return ComposedTextWriter(plan.text, plan.sources)
    history = [ChatMessage(role=row.role.value, content=row.text) for turn in turns for row in turn]
    return LanguageModelWriter(model, plan.passages, history, question)


def _store_prompt(
    user: User, request: MessageRequest, history: Sequence[MessageRow], now: datetime
) -> MessageRow:
    prompt = MessageRow(
        conversation_id=request.conversation_id,
        id=request.id or uuid4(),
        user_id=user.id,
        sequence_number=history[-1].sequence_number + 1 if history else 0,
        role=MessageRole.USER,
        status=MessageStatus.DONE,
        text=request.text,
        question_id=request.question_id,
        chosen_index=request.chosen_index,
        created_at=now,
        updated_at=now,
    )
    repository.add_message(prompt)
    return prompt


def _store_reply(
    prompt: MessageRow, state: DialogueState, quota_period_key: str, now: datetime
) -> MessageRow:
    reply = MessageRow(
        conversation_id=prompt.conversation_id,
        id=uuid4(),
        user_id=prompt.user_id,
        sequence_number=prompt.sequence_number + 1,
        role=MessageRole.ASSISTANT,
        status=MessageStatus.STREAMING,
        text="",
        prompt_id=prompt.id,
        dialogue_state=state.model_dump(mode="json"),
        quota_period_key=quota_period_key,
        created_at=now,
        updated_at=now,
    )
    repository.add_message(reply)
    return reply
