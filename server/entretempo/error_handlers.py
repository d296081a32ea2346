"""Converts every exception into the API's error format."""

import logging

import sqlalchemy.exc
from apiflask import HTTPError
from flask import Flask, Response
from kombu.exceptions import OperationalError as BrokerError
from psycopg.errors import ForeignKeyViolation, InsufficientPrivilege
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from werkzeug.exceptions import HTTPException

from entretempo.errors import ApiError, ErrorCode
from entretempo.rate_limits import get_retry_seconds
from entretempo.schemas import FieldReason

logger = logging.getLogger(__name__)

CODE_BY_STATUS = {
    400: ErrorCode.VALIDATION_FAILED,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
}
REASON_BY_PYDANTIC_TYPE = {
    **{reason.value: reason for reason in FieldReason},
    "missing": FieldReason.REQUIRED,
    "string_too_short": FieldReason.TOO_SHORT,
    "string_too_long": FieldReason.TOO_LONG,
}
OUTAGE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError, BrokerError)
# The account or the consent version changed after authentication. A retry gets the exact answer.
RACE_ERRORS = (ForeignKeyViolation, InsufficientPrivilege, sqlalchemy.exc.NoResultFound)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, ApiError.create_response)
    app.register_error_handler(HTTPError, handle_invalid_input)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(RecursionError, handle_deeply_nested_json)
    app.register_error_handler(Exception, handle_unexpected_error)


def handle_invalid_input(error: HTTPError) -> Response:
    """APIFlask keeps only Pydantic's messages, so the error types come from the cause."""
    cause = error.__cause__
    problems = cause.errors() if isinstance(cause, ValidationError) else []
    fields = {
        to_camel(str(problem["loc"][0])): get_field_reason(problem["type"], problem.get("ctx"))
        for problem in problems
        if problem["loc"]
    }
    return ApiError(ErrorCode.VALIDATION_FAILED, fields=fields or None).create_response()


def get_field_reason(error_type: str, context: dict[str, object] | None) -> FieldReason:
    if context and context.get("min_length") == 1:
        return FieldReason.REQUIRED
    return REASON_BY_PYDANTIC_TYPE.get(error_type, FieldReason.INVALID)


def handle_http_exception(error: HTTPException) -> Response:
    code = CODE_BY_STATUS.get(error.code or 500, ErrorCode.INTERNAL_ERROR)
    response = ApiError(code).create_response()
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    if code is ErrorCode.RATE_LIMITED:
        response.headers["Retry-After"] = get_retry_seconds()
    return response


def handle_deeply_nested_json(error: RecursionError) -> Response:
    return ApiError(ErrorCode.VALIDATION_FAILED).create_response()


def handle_unexpected_error(error: Exception) -> Response:
    logger.error("Request failed", exc_info=error)
    driver_error = getattr(error, "orig", error)
    is_temporary = isinstance(error, OUTAGE_ERRORS) or isinstance(driver_error, RACE_ERRORS)
    code = ErrorCode.SERVICE_UNAVAILABLE if is_temporary else ErrorCode.INTERNAL_ERROR
    return ApiError(code).create_response()
