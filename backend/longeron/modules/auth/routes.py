from apiflask import APIBlueprint, EmptySchema

from longeron.core.clock import get_current_time
from longeron.modules.auth import service
from longeron.modules.auth.rate_limits import (
    limit_failures_per_address,
    limit_signups_per_address,
)
from longeron.modules.auth.schemas import (
    Authentication,
    RefreshTokenRequest,
    SignInRequest,
    SignUpRequest,
)

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/signup")
@limit_signups_per_address
@blueprint.input(SignUpRequest, arg_name="body")
@blueprint.output(Authentication, status_code=201)
@blueprint.doc(responses=[409, 429])
def sign_up(body: SignUpRequest) -> Authentication:
    now = get_current_time()
    return service.create_login(service.register_user(body, now), now)


@blueprint.post("/login")
@limit_failures_per_address
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(Authentication)
@blueprint.doc(responses=[401, 429])
def sign_in(body: SignInRequest) -> Authentication:
    return service.create_login(service.verify_credentials(body), get_current_time())


@blueprint.post("/refresh")
@blueprint.input(RefreshTokenRequest, arg_name="body")
@blueprint.output(Authentication)
@blueprint.doc(responses=[401])
def refresh_tokens(body: RefreshTokenRequest) -> Authentication:
    return service.rotate_tokens(body.refresh_token, get_current_time())


@blueprint.post("/logout")
@blueprint.input(RefreshTokenRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def revoke_tokens(body: RefreshTokenRequest) -> str:
    service.revoke_refresh_token(body.refresh_token)
    return ""
