from uuid import UUID

from apiflask import APIBlueprint

from longeron.modules.auth.guard import token_auth
from longeron.modules.insights import service
from longeron.modules.insights.schemas import Insight, InsightList, InsightQuery

blueprint = APIBlueprint("insights", __name__)


@blueprint.get("/insights")
@blueprint.auth_required(token_auth)
@blueprint.input(InsightQuery, location="query", arg_name="query")
@blueprint.output(InsightList)
def list_insights(query: InsightQuery) -> InsightList:
    """Return the news summaries, newest first."""
    return service.list_insights(query)


@blueprint.get("/insights/<uuid:insight_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(Insight)
def get_insight(insight_id: UUID) -> Insight:
    return service.get_insight(insight_id)
