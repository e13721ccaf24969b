from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from longeron.core.clock import get_current_time
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.goals.recommendations import decisions, service
from longeron.modules.goals.recommendations.schemas import RecommendationSet
from longeron.modules.goals.requests import (
    AcceptanceRequest,
    DismissalRequest,
    RecommendationRequest,
)
from longeron.modules.goals.schemas import Goal

blueprint = APIBlueprint("recommendations", __name__)


@blueprint.post("/goals/recommend")
@blueprint.auth_required(token_auth)
@blueprint.input(RecommendationRequest, arg_name="request")
@blueprint.output(RecommendationSet)
def recommend_goals(request: RecommendationRequest) -> RecommendationSet:
    """Generate and store up to three recommendations. The same data gives the same ones."""
    return service.recommend_goals(get_current_user(), request.note, get_current_time())


@blueprint.get("/goals/recommendations")
@blueprint.auth_required(token_auth)
@blueprint.output(RecommendationSet)
def get_recommendations() -> RecommendationSet:
    """Return the stored recommendations, each with its current status."""
    return service.get_recommendations(get_current_user(), get_current_time())


@blueprint.post("/goals/recommendations/<uuid:recommendation_id>/accept")
@blueprint.auth_required(token_auth)
@blueprint.input(AcceptanceRequest, arg_name="request")
@blueprint.output(Goal)
def accept_recommendation(recommendation_id: UUID, request: AcceptanceRequest) -> Goal:
    """Create the goal. A repeated request returns the same goal."""
    user, now = get_current_user(), get_current_time()
    return decisions.accept_recommendation(user, recommendation_id, request, now)


@blueprint.post("/goals/recommendations/<uuid:recommendation_id>/dismiss")
@blueprint.auth_required(token_auth)
@blueprint.input(DismissalRequest, arg_name="request")
@blueprint.output(Goal)
def dismiss_recommendation(recommendation_id: UUID, request: DismissalRequest) -> Goal:
    """Move the recommendation to the goal history. Repeat the request to add a reason."""
    user, now = get_current_user(), get_current_time()
    return decisions.dismiss_recommendation(user, recommendation_id, request.reason, now)


@blueprint.delete("/goals/recommendations/<uuid:recommendation_id>/dismiss")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def undo_recommendation_dismissal(recommendation_id: UUID) -> str:
    decisions.undo_dismissal(get_current_user(), recommendation_id)
    return ""
