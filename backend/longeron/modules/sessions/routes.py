from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from longeron.core.clock import get_current_time
from longeron.core.schemas import CursorQuery
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.content.service import get_catalog
from longeron.modules.sessions import answering, offline, refresher, service, starting
from longeron.modules.sessions.requests import (
    AnswerBatch,
    SessionCompletionRequest,
    SessionStartRequest,
)
from longeron.modules.sessions.schemas import (
    ExamHistory,
    OfflinePractice,
    OpenSessionList,
    SessionDetail,
    SessionOverview,
    SessionSummary,
)

blueprint = APIBlueprint("sessions", __name__)


@blueprint.post("/sessions")
@blueprint.auth_required(token_auth)
@blueprint.input(SessionStartRequest, arg_name="request")
@blueprint.output(SessionDetail, status_code=201)
def start_session(request: SessionStartRequest) -> SessionDetail:
    """Start a session. A repeated `id` returns the same session and uses no quota."""
    catalog = get_catalog()
    session = starting.start_session(get_current_user(), catalog, request, get_current_time())
    return service.load_detail(catalog, session)


@blueprint.post("/sessions/<uuid:session_id>/answers")
@blueprint.auth_required(token_auth)
@blueprint.input(AnswerBatch, arg_name="batch")
@blueprint.output(SessionOverview)
def submit_answers(session_id: UUID, batch: AnswerBatch) -> SessionOverview:
    """Store each answer once. Answering the last question completes the session."""
    user, now = get_current_user(), get_current_time()
    session = answering.submit_answers(user, get_catalog(), session_id, batch.answers, now)
    return SessionOverview.model_validate(session)


@blueprint.post("/sessions/<uuid:session_id>/complete")
@blueprint.auth_required(token_auth)
@blueprint.input(SessionCompletionRequest, arg_name="request")
@blueprint.output(SessionSummary)
def complete_session(session_id: UUID, request: SessionCompletionRequest) -> SessionSummary:
    """Complete a session, if it is not completed yet, and return its summary."""
    user, catalog, now = get_current_user(), get_catalog(), get_current_time()
    session = answering.complete_session(user, catalog, session_id, request, now)
    return service.load_summary(catalog, session)


@blueprint.get("/sessions/<uuid:session_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(SessionDetail)
def get_session(session_id: UUID) -> SessionDetail:
    return service.load_detail(get_catalog(), service.get_session(get_current_user(), session_id))


@blueprint.get("/sessions/open")
@blueprint.auth_required(token_auth)
@blueprint.output(OpenSessionList)
def list_open_sessions() -> OpenSessionList:
    catalog, sessions = get_catalog(), service.list_open_sessions(get_current_user())
    items = [service.load_detail(catalog, session) for session in sessions]
    return OpenSessionList(items=items, next_cursor=None)


@blueprint.get("/sessions/exams")
@blueprint.auth_required(token_auth)
@blueprint.input(CursorQuery, location="query", arg_name="query")
@blueprint.output(ExamHistory)
def list_exam_sessions(query: CursorQuery) -> ExamHistory:
    """Return the completed diagnostics and practice tests, latest first."""
    return service.list_exam_results(get_current_user(), get_catalog(), int(query.cursor or 0))


@blueprint.get("/sessions/offline")
@blueprint.auth_required(token_auth)
@blueprint.output(OfflinePractice)
def get_offline_practice() -> OfflinePractice:
    """Return what the phone needs to start sessions without a connection. Uses no quota."""
    return offline.prepare_offline_practice(get_current_user(), get_current_time())


@blueprint.delete("/refresher")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def dismiss_refresher() -> str:
    refresher.dismiss_offer(get_current_user(), get_current_time())
    return ""
