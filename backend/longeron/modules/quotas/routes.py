from apiflask import APIBlueprint

from longeron.core.clock import get_current_time
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.quotas import service
from longeron.modules.quotas.schemas import Usage

blueprint = APIBlueprint("quotas", __name__)


@blueprint.get("/usage")
@blueprint.auth_required(token_auth)
@blueprint.output(Usage)
def get_usage() -> Usage:
    return service.get_usage(get_current_user(), get_current_time())
