from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from apiflask.types import ResponsesObjectType
from flask import Response

from longeron.core.clock import get_current_time
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.exports import service
from longeron.modules.exports.schemas import ExportRequest

blueprint = APIBlueprint("exports", __name__, template_folder="templates")

_DOCUMENT_RESPONSES: ResponsesObjectType = {
    200: {
        "description": "The CSV, or the HTML that the phone prints to PDF",
        "content": {
            "text/csv": {"schema": {"type": "string"}},
            "text/html": {"schema": {"type": "string"}},
        },
    }
}


@blueprint.post("/export")
@blueprint.auth_required(token_auth)
@blueprint.input(ExportRequest, arg_name="request")
@blueprint.doc(responses=_DOCUMENT_RESPONSES)
def export_log(request: ExportRequest) -> Response:
    document = service.export_log(get_current_user(), request, get_current_time())
    return Response(document.text, mimetype=document.media_type)


@blueprint.post("/export/<uuid:export_id>/refund")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def refund_export(export_id: UUID) -> str:
    """Report that an export produced no file on the phone, so that it is not counted."""
    service.refund_export(get_current_user(), export_id)
    return ""
