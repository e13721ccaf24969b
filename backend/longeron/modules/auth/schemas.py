from typing import Annotated

from pydantic import Field, StringConstraints

from longeron.core.schemas import RequestSchema, ResponseSchema
from longeron.modules.users.schemas import Account, EmailAddress, TimezoneName

Password = Annotated[str, StringConstraints(strip_whitespace=False, min_length=1, max_length=128)]
NewPassword = Annotated[Password, StringConstraints(min_length=8)]


class EmailRequest(RequestSchema):
    email: EmailAddress


class SignUpRequest(EmailRequest):
    password: NewPassword
    timezone: TimezoneName


class SignInRequest(EmailRequest):
    password: Password


class RefreshTokenRequest(RequestSchema):
    refresh_token: str = Field(max_length=1000)


class Authentication(ResponseSchema):
    access_token: str
    refresh_token: str
    user: Account
