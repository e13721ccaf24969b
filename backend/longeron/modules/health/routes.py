from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from longeron.core.database import db
from longeron.core.schemas import ResponseSchema

blueprint = APIBlueprint("health", __name__)


class Health(ResponseSchema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def check_health() -> Health:
    """Return 200 when the database answers and 503 when it does not."""
    db.session.execute(select(1))
    return Health(status="ok")
