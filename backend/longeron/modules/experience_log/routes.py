from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from longeron.core.clock import get_current_time
from longeron.core.schemas import CursorQuery
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.experience_log import service
from longeron.modules.experience_log.schemas import (
    LogEntry,
    LogEntryContent,
    LogPage,
    NewLogEntry,
)

blueprint = APIBlueprint("experience_log", __name__)


@blueprint.get("/log")
@blueprint.auth_required(token_auth)
@blueprint.input(CursorQuery, location="query", arg_name="query")
@blueprint.output(LogPage)
def list_log_entries(query: CursorQuery) -> LogPage:
    """Return the entries added, edited or deleted after `cursor`, oldest change first."""
    return service.list_changes(get_current_user(), int(query.cursor or 0))


@blueprint.post("/log")
@blueprint.auth_required(token_auth)
@blueprint.input(NewLogEntry, arg_name="new_entry")
@blueprint.output(LogEntry, status_code=201)
def create_log_entry(new_entry: NewLogEntry) -> LogEntry:
    return service.create_entry(get_current_user(), new_entry, get_current_time())


@blueprint.put("/log/<uuid:entry_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(LogEntryContent, arg_name="content")
@blueprint.output(LogEntry)
def update_log_entry(entry_id: UUID, content: LogEntryContent) -> LogEntry:
    return service.update_entry(get_current_user(), entry_id, content, get_current_time())


@blueprint.delete("/log/<uuid:entry_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_log_entry(entry_id: UUID) -> str:
    service.delete_entry(get_current_user(), entry_id, get_current_time())
    return ""
