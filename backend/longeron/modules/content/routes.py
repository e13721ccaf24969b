from apiflask import APIBlueprint
from flask import Response

from longeron.modules.auth.guard import token_auth
from longeron.modules.content import service
from longeron.modules.content.schemas import BankChanges, QuestionSyncQuery

blueprint = APIBlueprint("content", __name__)


@blueprint.get("/questions")
@blueprint.auth_required(token_auth)
@blueprint.input(QuestionSyncQuery, location="query", arg_name="query")
@blueprint.output(BankChanges)
def get_bank_changes(query: QuestionSyncQuery) -> Response:
    """Return the questions added, changed or unpublished after the cursor `since`."""
    return Response(
        service.serialize_bank_changes(int(query.since or 0)), mimetype="application/json"
    )
