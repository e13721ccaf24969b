"""Demo conversations, answered by the real assistant."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta

from longeron.core.database import commit_transaction
from longeron.modules.assistant.schemas import MessageRequest
from longeron.modules.assistant.service import start_reply
from longeron.modules.assistant.stream import ReplyStream
from longeron.modules.content.service import get_catalog
from longeron.modules.conversations import service as conversations
from longeron.modules.conversations.schemas import ConversationRequest
from longeron.modules.users.models import User

# The user's messages in each conversation, by project name.
PromptsByProject = Mapping[str, Sequence[Sequence[str]]]

FREE_STUDENT_PROMPTS: PromptsByProject = {
    "General test": [
        ["How do I calculate CG?", "What is tare weight?"],
        ["Drill me on corrosion", "B"],
        ["Explain my last miss"],
    ],
    "Certification": [
        ["How long are my written test results good for?"],
        ["How much experience do I need for one rating?", "And for both ratings?"],
    ],
}
PREMIUM_STUDENT_PROMPTS: PromptsByProject = {
    "Oral and practical": [["When do I need a Form 337?", "Tell me more"]],
    "Airframe test": [
        ["Minimum edge distance for rivets", "Drill me on this", "A"],
        ["What does an accumulator do?"],
    ],
}


def seed_free_conversations(user: User, now: datetime) -> None:
    _seed_projects(user, FREE_STUDENT_PROMPTS, now)


def seed_premium_conversations(user: User, now: datetime) -> None:
    _seed_projects(user, PREMIUM_STUDENT_PROMPTS, now)


def _seed_projects(user: User, prompts_by_project: PromptsByProject, now: datetime) -> None:
    """Hold one conversation a day until yesterday, which leaves today's quota unused."""
    instant = now - timedelta(days=sum(map(len, prompts_by_project.values())))
    for name, prompt_lists in prompts_by_project.items():
        request = ConversationRequest(
            project_id=conversations.create_project(user, name, instant).id
        )
        for prompts in prompt_lists:
            conversation = conversations.create_conversation(user, request, instant)
            for text in prompts:
                _send_message(
                    user, MessageRequest(conversation_id=conversation.id, text=text), instant
                )
            instant += timedelta(days=1)


def _send_message(user: User, request: MessageRequest, instant: datetime) -> None:
    reply = start_reply(user, get_catalog(), request, instant)
    # The stream saves the reply through a connection of its own.
    commit_transaction()
    list(ReplyStream(reply).generate_events())
