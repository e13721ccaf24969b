from typing import Literal

from apiflask import APIBlueprint

from longeron.core.database import ping_database
from longeron.core.schemas import ResponseSchema

blueprint = APIBlueprint("health", __name__)


class Health(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def check_health() -> Health:
    """Return 200 when the database answers and 503 when it does not."""
    ping_database()
    return Health(status="ok")
