from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from longeron.core.clock import get_current_time
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.conversations import service
from longeron.modules.conversations.schemas import (
    Conversation,
    ConversationChanges,
    ConversationList,
    ConversationQuery,
    ConversationRequest,
    Project,
    ProjectList,
    ProjectRequest,
)

blueprint = APIBlueprint("conversations", __name__)


@blueprint.get("/projects")
@blueprint.auth_required(token_auth)
@blueprint.output(ProjectList)
def list_projects() -> ProjectList:
    """Return the projects, most recently used first, in one page."""
    return ProjectList(items=service.list_projects(get_current_user()), next_cursor=None)


@blueprint.post("/projects")
@blueprint.auth_required(token_auth)
@blueprint.input(ProjectRequest, arg_name="request")
@blueprint.output(Project, status_code=201)
def create_project(request: ProjectRequest) -> Project:
    return service.create_project(get_current_user(), request.name, get_current_time())


@blueprint.patch("/projects/<uuid:project_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(ProjectRequest, arg_name="request")
@blueprint.output(Project)
def rename_project(project_id: UUID, request: ProjectRequest) -> Project:
    return service.rename_project(get_current_user(), project_id, request.name)


@blueprint.delete("/projects/<uuid:project_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_project(project_id: UUID) -> str:
    """Delete the project with its conversations."""
    service.delete_project(get_current_user(), project_id)
    return ""


@blueprint.get("/conversations")
@blueprint.auth_required(token_auth)
@blueprint.input(ConversationQuery, location="query", arg_name="query")
@blueprint.output(ConversationList)
def list_conversations(query: ConversationQuery) -> ConversationList:
    """Return a project's conversations, most recently used first, in one page."""
    rows = service.list_conversations(get_current_user(), query.project_id)
    return ConversationList(items=list(map(Conversation.model_validate, rows)), next_cursor=None)


@blueprint.post("/conversations")
@blueprint.auth_required(token_auth)
@blueprint.input(ConversationRequest, arg_name="request")
@blueprint.output(Conversation, status_code=201)
def create_conversation(request: ConversationRequest) -> Conversation:
    row = service.create_conversation(get_current_user(), request, get_current_time())
    return Conversation.model_validate(row)


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(Conversation)
def get_conversation(conversation_id: UUID) -> Conversation:
    row = service.get_conversation(get_current_user(), conversation_id)
    return Conversation.model_validate(row)


@blueprint.patch("/conversations/<uuid:conversation_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(ConversationChanges, arg_name="changes")
@blueprint.output(Conversation)
def rename_conversation(conversation_id: UUID, changes: ConversationChanges) -> Conversation:
    row = service.rename_conversation(get_current_user(), conversation_id, changes.title)
    return Conversation.model_validate(row)


@blueprint.delete("/conversations/<uuid:conversation_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_conversation(conversation_id: UUID) -> str:
    service.delete_conversation(get_current_user(), conversation_id)
    return ""
