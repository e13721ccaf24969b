from apiflask import APIBlueprint

from longeron.core.clock import get_current_time
from longeron.core.rate_limits import limiter
from longeron.modules.auth.guard import get_current_user, token_auth
from longeron.modules.auth.rate_limits import limit_signups_per_address
from longeron.modules.auth.schemas import Authentication, EmailRequest
from longeron.modules.auth.service import create_login
from longeron.modules.passkeys import relying_party, service
from longeron.modules.passkeys.schemas import (
    PasskeyAssertion,
    PasskeyCreationChallenge,
    PasskeyRequestChallenge,
    PasskeySignUpRequest,
)

blueprint = APIBlueprint("passkeys", __name__)

# A ceremony consumes a challenge, so limiting challenges also limits verifications.
limit_challenges_per_address = limiter.shared_limit("300 per 15 minutes", scope="passkey_challenge")


@blueprint.post("/auth/passkey/signup/options")
@limit_signups_per_address
@blueprint.input(EmailRequest, arg_name="body")
@blueprint.output(PasskeyCreationChallenge)
@blueprint.doc(responses=[409, 429, 503])
def start_passkey_sign_up(body: EmailRequest) -> PasskeyCreationChallenge:
    return service.start_sign_up(body.email, get_current_time())


@blueprint.post("/auth/passkey/signup")
@blueprint.input(PasskeySignUpRequest, arg_name="body")
@blueprint.output(Authentication, status_code=201)
@blueprint.doc(responses=[409])
def finish_passkey_sign_up(body: PasskeySignUpRequest) -> Authentication:
    now = get_current_time()
    return create_login(service.finish_sign_up(body, now), now)


@blueprint.post("/auth/passkey/login/options")
@limit_challenges_per_address
@blueprint.output(PasskeyRequestChallenge)
@blueprint.doc(responses=[429, 503])
def start_passkey_sign_in() -> PasskeyRequestChallenge:
    return service.start_sign_in(get_current_time())


@blueprint.post("/auth/passkey/login")
@blueprint.input(PasskeyAssertion, arg_name="body")
@blueprint.output(Authentication)
def finish_passkey_sign_in(body: PasskeyAssertion) -> Authentication:
    now = get_current_time()
    return create_login(service.finish_sign_in(body, now), now)


@blueprint.post("/auth/passkey/confirm/options")
@limit_challenges_per_address
@blueprint.auth_required(token_auth)
@blueprint.output(PasskeyRequestChallenge)
@blueprint.doc(responses=[429, 503])
def start_passkey_confirmation() -> PasskeyRequestChallenge:
    return service.start_confirmation(get_current_user(), get_current_time())


@blueprint.get("/.well-known/apple-app-site-association")
@blueprint.doc(hide=True)
def get_apple_association() -> dict[str, object]:
    return relying_party.build_apple_association()


@blueprint.get("/.well-known/assetlinks.json")
@blueprint.doc(hide=True)
def get_android_association() -> list[dict[str, object]]:
    return relying_party.build_android_association()
