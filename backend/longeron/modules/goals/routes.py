from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from longeron.core.clock import get_current_time
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.goals import editing, preferences, replanning, service
from longeron.modules.goals.requests import (
    GoalChanges,
    GoalListQuery,
    GoalPreferencesChanges,
    NewGoal,
    ReplanRequest,
)
from longeron.modules.goals.schemas import (
    Goal,
    GoalList,
    GoalPreferences,
    NextGoal,
    ReplanOptions,
    SessionGoals,
)

blueprint = APIBlueprint("goals", __name__)


@blueprint.get("/goals")
@blueprint.auth_required(token_auth)
@blueprint.input(GoalListQuery, location="query", arg_name="query")
@blueprint.output(GoalList)
def list_goals(query: GoalListQuery) -> GoalList:
    """Return open goals by due date, then closed goals, latest first."""
    return service.list_goals(get_current_user(), query, get_current_time())


@blueprint.post("/goals")
@blueprint.auth_required(token_auth)
@blueprint.input(NewGoal, arg_name="request")
@blueprint.output(Goal, status_code=201)
def create_goal(request: NewGoal) -> Goal:
    return editing.create_goal(get_current_user(), request, get_current_time())


@blueprint.get("/goals/<uuid:goal_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(Goal)
def get_goal(goal_id: UUID) -> Goal:
    return service.get_goal(get_current_user(), goal_id, get_current_time())


@blueprint.patch("/goals/<uuid:goal_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(GoalChanges, arg_name="changes")
@blueprint.output(Goal)
def update_goal(goal_id: UUID, changes: GoalChanges) -> Goal:
    return editing.update_goal(get_current_user(), goal_id, changes, get_current_time())


@blueprint.delete("/goals/<uuid:goal_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_goal(goal_id: UUID) -> str:
    editing.delete_goal(get_current_user(), goal_id)
    return ""


@blueprint.get("/goals/next")
@blueprint.auth_required(token_auth)
@blueprint.output(NextGoal)
def get_next_goal() -> NextGoal:
    return NextGoal(goal=service.find_next_goal(get_current_user(), get_current_time()))


@blueprint.get("/sessions/<uuid:session_id>/goals")
@blueprint.auth_required(token_auth)
@blueprint.output(SessionGoals)
def list_session_goals(session_id: UUID) -> SessionGoals:
    return service.list_session_goals(get_current_user(), session_id, get_current_time())


@blueprint.get("/goals/<uuid:goal_id>/replan")
@blueprint.auth_required(token_auth)
@blueprint.output(ReplanOptions)
def get_replan_options(goal_id: UUID) -> ReplanOptions:
    return replanning.get_replan_options(get_current_user(), goal_id, get_current_time())


@blueprint.post("/goals/<uuid:goal_id>/replan")
@blueprint.auth_required(token_auth)
@blueprint.input(ReplanRequest, arg_name="request")
@blueprint.output(Goal)
def replan_goal(goal_id: UUID, request: ReplanRequest) -> Goal:
    return replanning.replan_goal(get_current_user(), goal_id, request, get_current_time())


@blueprint.get("/goals/preferences")
@blueprint.auth_required(token_auth)
@blueprint.output(GoalPreferences)
def get_goal_preferences() -> GoalPreferences:
    return preferences.get_preferences(get_current_user())


@blueprint.patch("/goals/preferences")
@blueprint.auth_required(token_auth)
@blueprint.input(GoalPreferencesChanges, arg_name="changes")
@blueprint.output(GoalPreferences)
def update_goal_preferences(changes: GoalPreferencesChanges) -> GoalPreferences:
    preferences.update_preferences(get_current_user(), changes)
    return preferences.get_preferences(get_current_user())
