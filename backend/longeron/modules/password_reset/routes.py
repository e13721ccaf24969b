from apiflask import APIBlueprint, EmptySchema

from longeron.core.clock import get_current_time
from longeron.core.rate_limits import limiter
from longeron.modules.auth.rate_limits import get_request_email
from longeron.modules.auth.schemas import Authentication, EmailRequest
from longeron.modules.auth.service import create_login
from longeron.modules.password_reset import service
from longeron.modules.password_reset.schemas import PasswordResetRequest

blueprint = APIBlueprint("password_reset", __name__, url_prefix="/auth/password-reset")


@blueprint.post("/request")
@limiter.limit("5 per hour", key_func=get_request_email)
@limiter.limit("100 per hour")
@blueprint.input(EmailRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
@blueprint.doc(responses=[429, 503])
def request_reset_code(body: EmailRequest) -> str:
    service.request_code(body.email, get_current_time())
    return ""


@blueprint.post("/confirm")
@limiter.limit("150 per 15 minutes")
@blueprint.input(PasswordResetRequest, arg_name="body")
@blueprint.output(Authentication)
@blueprint.doc(responses=[429])
def reset_password(body: PasswordResetRequest) -> Authentication:
    now = get_current_time()
    return create_login(service.reset_password(body, now), now)
