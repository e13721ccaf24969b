from pydantic import Field, field_validator

from longeron.modules.auth.schemas import EmailRequest, NewPassword
from longeron.modules.password_reset.codes import CODE_LENGTH, normalize_code


class PasswordResetRequest(EmailRequest):
    """Characters of `code` that are not digits are ignored."""

    code: str = Field(min_length=CODE_LENGTH, max_length=200)
    new_password: NewPassword

    @field_validator("code")
    @classmethod
    def validate_code(cls, text: str) -> str:
        code = normalize_code(text)
        if len(code) != CODE_LENGTH:
            raise ValueError(f"code must contain {CODE_LENGTH} digits, got {len(code)}")
        return code
