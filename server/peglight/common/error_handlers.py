"""Converts every exception to the API's JSON error, or to an error page for the HTML routes."""

import logging
from collections.abc import Iterator
from typing import Any

from flask import Flask, Response, jsonify, make_response, render_template, request
from sqlalchemy import exc as database_errors
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from peglight.common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

HTML_PATH_PREFIXES = ("/moderation", "/legal")
CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
    500: ErrorCode.INTERNAL_ERROR,
}
OUTAGE_EXCEPTIONS = (
    database_errors.OperationalError,
    database_errors.InterfaceError,
    database_errors.TimeoutError,
    OSError,
)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    for exception_class in OUTAGE_EXCEPTIONS:
        app.register_error_handler(exception_class, handle_outage)


def build_error_response(error: ApiError) -> Response:
    status = error.code.status
    if request.path.startswith(HTML_PATH_PREFIXES):
        return make_response(render_template("error.html", status=status), status)
    return make_response(jsonify(error.build_body()), status)


def handle_http_exception(exception: HTTPException) -> Response:
    code = CODE_BY_HTTP_STATUS.get(exception.code or 500, ErrorCode.MALFORMED_REQUEST)
    response = build_error_response(ApiError(code))
    if isinstance(exception, MethodNotAllowed):
        response.allow.update(exception.valid_methods or [])
    return response


def handle_outage(exception: Exception) -> Response:
    logger.error("PostgreSQL or the media directory is unavailable: %s", exception)
    return build_error_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE))


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield Marshmallow's nested `messages` as (dotted field path, messages) pairs."""
    if isinstance(messages, dict):
        for field_name, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(field_name)))
    else:
        yield ".".join(path), messages
