from apiflask import APIBlueprint

from longeron.core.clock import get_current_time
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.progress.coach_report import build_coach_report
from longeron.modules.progress.schemas import CoachReport, Progress
from longeron.modules.progress.service import build_progress

blueprint = APIBlueprint("progress", __name__)


@blueprint.get("/progress")
@blueprint.auth_required(token_auth)
@blueprint.output(Progress)
def get_progress() -> Progress:
    return build_progress(get_current_user(), get_current_time())


@blueprint.get("/progress/report")
@blueprint.auth_required(token_auth)
@blueprint.output(CoachReport)
def get_coach_report() -> CoachReport:
    """Return the standing in each target area. Requires the premium plan."""
    return build_coach_report(get_current_user(), get_current_time())
