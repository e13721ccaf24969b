"""Errors that services raise. `message` is for programmers; the app words each `code` for users."""

from datetime import datetime
from http import HTTPStatus


class ApiError(Exception):
    status = HTTPStatus.BAD_REQUEST

    def __init__(
        self,
        code: str,
        message: str,
        *,
        reset_at: datetime | None = None,
        field: str | None = None,
    ) -> None:
        """`field` is the camelCase name of the request field that caused the error."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.reset_at = reset_at
        self.field = field


class AuthenticationError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class PlanLimitError(ApiError):
    status = HTTPStatus.PAYMENT_REQUIRED


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


class NotFoundError(ApiError):
    """The row does not exist or belongs to another user."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} {resource_id} does not exist")
