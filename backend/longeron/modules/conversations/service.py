"""Projects and conversations. Each write locks the user, so limits hold under concurrency."""

from collections.abc import Sequence
from datetime import datetime
from textwrap import wrap
from uuid import UUID, uuid4

from longeron.core.errors import ConflictError, NotFoundError, PlanLimitError
from longeron.modules.conversations import repository
from longeron.modules.conversations.models import (
    DEFAULT_CONVERSATION_TITLE,
    ConversationRow,
    ProjectRow,
)
from longeron.modules.conversations.schemas import MAX_NAME_LENGTH, ConversationRequest, Project
from longeron.modules.quotas.service import get_plan_limits
from longeron.modules.users.models import User
from longeron.modules.users.service import lock_user

DEFAULT_PROJECT_NAME = "My questions"
MAX_CONVERSATIONS_PER_PROJECT = 1000


def list_projects(user: User) -> list[Project]:
    """Return the projects, most recently used first."""
    return repository.list_projects(user.id)


def create_project(user: User, name: str, now: datetime) -> Project:
    lock_user(user)
    limit = get_plan_limits(user, now).project_count
    if len(list_projects(user)) >= limit:
        raise PlanLimitError("project_limit_reached", f"project limit of {limit} is reached")
    row = ProjectRow(user_id=user.id, name=name, created_at=now)
    repository.insert_project(row)
    return Project(id=row.id, name=name, created_at=now, updated_at=now, conversation_count=0)


def rename_project(user: User, project_id: UUID, name: str) -> Project:
    lock_user(user)
    _get_project_row(user, project_id).name = name
    return _get_project(user, project_id)


def delete_project(user: User, project_id: UUID) -> None:
    lock_user(user)
    repository.delete_row(_get_project_row(user, project_id))


def list_conversations(user: User, project_id: UUID) -> Sequence[ConversationRow]:
    return repository.list_conversations(_get_project_row(user, project_id).id)


def get_conversation(user: User, conversation_id: UUID) -> ConversationRow:
    conversation = repository.find_conversation(user.id, conversation_id)
    if conversation is None:
        raise NotFoundError("conversation", conversation_id)
    return conversation


def create_conversation(user: User, request: ConversationRequest, now: datetime) -> ConversationRow:
    lock_user(user)
    conversation_id = request.id or uuid4()
    if existing_conversation := repository.find_conversation(user.id, conversation_id):
        return existing_conversation
    project = _resolve_project(user, request.project_id, now)
    if project.conversation_count >= MAX_CONVERSATIONS_PER_PROJECT:
        raise ConflictError(
            "project_full",
            f"project {project.id} already has {MAX_CONVERSATIONS_PER_PROJECT} conversations",
        )
    repository.insert_conversation(user.id, conversation_id, project.id, now)
    return get_conversation(user, conversation_id)


def rename_conversation(user: User, conversation_id: UUID, title: str) -> ConversationRow:
    lock_user(user)
    conversation = get_conversation(user, conversation_id)
    conversation.title = title
    return conversation


def delete_conversation(user: User, conversation_id: UUID) -> None:
    lock_user(user)
    repository.delete_row(get_conversation(user, conversation_id))


def record_activity(conversation: ConversationRow, topic: str | None, now: datetime) -> None:
    """Set `updated_at`. The first `topic` becomes the title, shortened to its maximum length."""
    conversation.updated_at = now
    if topic and conversation.title == DEFAULT_CONVERSATION_TITLE:
        first_line, *other_lines = wrap(topic, MAX_NAME_LENGTH - 1)
        conversation.title = first_line[0].upper() + first_line[1:] + ("…" if other_lines else "")


def _resolve_project(user: User, project_id: UUID | None, now: datetime) -> Project:
    if project_id is not None:
        return _get_project(user, project_id)
    projects = list_projects(user)
    return projects[0] if projects else create_project(user, DEFAULT_PROJECT_NAME, now)


def _get_project(user: User, project_id: UUID) -> Project:
    for project in list_projects(user):
        if project.id == project_id:
            return project
    raise NotFoundError("project", project_id)


def _get_project_row(user: User, project_id: UUID) -> ProjectRow:
    row = repository.find_project(user.id, project_id)
    if row is None:
        raise NotFoundError("project", project_id)
    return row
