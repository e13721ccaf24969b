"""Converts every failure to the API's one error shape."""

import logging
from datetime import datetime
from http import HTTPStatus

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from sqlalchemy import exc

from longeron.core.errors import ApiError, InvalidInputError, ServiceUnavailableError
from longeron.core.schemas import ResponseSchema

logger = logging.getLogger(__name__)


class ErrorBody(ResponseSchema):
    code: str
    message: str
    reset_at: datetime | None = None
    field_errors: dict[str, list[str]] | None = None


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(exc.DataError, _handle_data_error)
    app.register_error_handler(exc.OperationalError, _handle_database_outage)
    app.register_error_handler(exc.TimeoutError, _handle_database_outage)


def _build_response(status: int, body: ErrorBody) -> Response:
    response = jsonify(body.model_dump(mode="json", by_alias=True, exclude_none=True))
    response.status_code = status
    return response


def _handle_api_error(error: ApiError) -> Response:
    body = ErrorBody(
        code=error.code,
        message=error.message,
        reset_at=error.reset_at,
        field_errors={error.field: [error.message]} if error.field else None,
    )
    return _build_response(error.status, body)


def _handle_http_error(error: HTTPError) -> Response:
    """Handle the errors of the framework: routing, schema validation, rate and size limits."""
    status = HTTPStatus(error.status_code)
    body = ErrorBody(code=status.name.lower(), message=error.message or status.phrase)
    if status is HTTPStatus.UNPROCESSABLE_ENTITY:
        # APIFlask nests the field errors under their location, "json" or "query".
        (field_errors,) = error.detail.values()
        message = "; ".join(f"{field}: {texts[0]}" for field, texts in field_errors.items())
        body = ErrorBody(code="invalid_input", message=message, field_errors=field_errors)
    response = _build_response(status, body)
    response.headers.update(error.headers)
    return response


def _handle_data_error(error: exc.DataError) -> Response:
    """Handle a value that PostgreSQL cannot store, such as text with a NUL character."""
    return _handle_api_error(InvalidInputError("invalid_input", str(error.orig).splitlines()[0]))


def _handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    logger.error("database unavailable: %s", error)
    return _handle_api_error(
        ServiceUnavailableError("database_unavailable", "the database is unavailable; retry")
    )
