from apiflask import APIBlueprint

from longeron.core.clock import get_current_time
from longeron.core.rate_limits import limiter
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.billing import service
from longeron.modules.billing.schemas import Entitlement, StoreReceipt

blueprint = APIBlueprint("billing", __name__)


@blueprint.get("/billing/entitlement")
@blueprint.auth_required(token_auth)
@blueprint.output(Entitlement)
def get_entitlement() -> Entitlement:
    return service.get_entitlement(get_current_user(), get_current_time())


@blueprint.post("/billing/verify")
@blueprint.auth_required(token_auth)
@limiter.limit("30 per minute", key_func=lambda: str(get_current_user().id))
@blueprint.input(StoreReceipt, arg_name="body")
@blueprint.output(Entitlement)
def verify_receipt(body: StoreReceipt) -> Entitlement:
    user, now = get_current_user(), get_current_time()
    service.apply_receipt(user, body.store, body.receipt, now)
    return service.get_entitlement(user, now)
