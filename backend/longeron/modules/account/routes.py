from apiflask import APIBlueprint

from longeron.core.clock import get_current_time
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.users import service as users
from longeron.modules.users.schemas import Account, AccountChanges

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(Account)
def get_account() -> Account:
    return users.build_account(get_current_user(), get_current_time())


@blueprint.patch("/account")
@blueprint.auth_required(token_auth)
@blueprint.input(AccountChanges, arg_name="changes")
@blueprint.output(Account)
def update_account(changes: AccountChanges) -> Account:
    user, now = get_current_user(), get_current_time()
    users.update_account(user, changes, now)
    return users.build_account(user, now)
