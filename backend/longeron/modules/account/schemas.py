from typing import Self

from pydantic import model_validator

from longeron.core.schemas import ListSchema, RequestSchema, ResponseSchema
from longeron.modules.auth.schemas import NewPassword, Password
from longeron.modules.passkeys.schemas import PasskeyAssertion


class IdentityProof(RequestSchema):
    """Confirms a sensitive change with either the current `password` or a `passkey`."""

    password: Password | None = None
    passkey: PasskeyAssertion | None = None

    @model_validator(mode="after")
    def validate_single_method(self) -> Self:
        if (self.password is None) == (self.passkey is None):
            raise ValueError("exactly one of password and passkey must be set")
        return self


class PasswordChange(IdentityProof):
    new_password: NewPassword


class TimeZoneOption(ResponseSchema):
    name: str
    country: str
    region: str | None
    utc_offset: str


class TimeZoneList(ListSchema[TimeZoneOption]): ...
