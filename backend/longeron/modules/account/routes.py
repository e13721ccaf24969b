from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from longeron.core.clock import get_current_time
from longeron.modules.account import service, time_zones
from longeron.modules.account.schemas import IdentityProof, PasswordChange, TimeZoneList
from longeron.modules.auth.guard import get_current_login, get_current_user, token_auth
from longeron.modules.passkeys import service as passkeys
from longeron.modules.passkeys.schemas import (
    PasskeyAttestation,
    PasskeyCreationChallenge,
    PasskeyList,
    PasskeySummary,
)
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


@blueprint.delete("/account")
@blueprint.auth_required(token_auth)
@blueprint.input(IdentityProof, arg_name="proof")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses=[429])
def delete_account(proof: IdentityProof) -> str:
    service.delete_account(get_current_user(), proof, get_current_time())
    return ""


@blueprint.put("/account/password")
@blueprint.auth_required(token_auth)
@blueprint.input(PasswordChange, arg_name="change")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses=[429])
def change_password(change: PasswordChange) -> str:
    login = get_current_login()
    service.change_password(login.user, change, login.id, get_current_time())
    return ""


@blueprint.get("/account/passkeys")
@blueprint.auth_required(token_auth)
@blueprint.output(PasskeyList)
def list_passkeys() -> PasskeyList:
    return passkeys.list_passkeys(get_current_user())


@blueprint.post("/account/passkeys/options")
@blueprint.auth_required(token_auth)
@blueprint.input(IdentityProof, arg_name="proof")
@blueprint.output(PasskeyCreationChallenge)
@blueprint.doc(responses=[409, 429, 503])
def start_passkey_registration(proof: IdentityProof) -> PasskeyCreationChallenge:
    return service.start_passkey_registration(get_current_user(), proof, get_current_time())


@blueprint.post("/account/passkeys")
@blueprint.auth_required(token_auth)
@blueprint.input(PasskeyAttestation, arg_name="body")
@blueprint.output(PasskeySummary, status_code=201)
@blueprint.doc(responses=[409])
def finish_passkey_registration(body: PasskeyAttestation) -> PasskeySummary:
    return passkeys.finish_registration(get_current_user(), body, get_current_time())


@blueprint.delete("/account/passkeys/<uuid:passkey_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses=[409])
def delete_passkey(passkey_id: UUID) -> str:
    passkeys.delete_passkey(get_current_user(), passkey_id)
    return ""


@blueprint.get("/time-zones")
@blueprint.auth_required(token_auth)
@blueprint.output(TimeZoneList)
def list_time_zones() -> TimeZoneList:
    return time_zones.list_time_zones(get_current_time())
