"""Error codes of the API, and the handlers that turn exceptions into JSON."""

from enum import StrEnum, auto
from http import HTTPStatus

from flask import Flask, Response, current_app, jsonify
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException

from longhand_server.storage.base import StorageError


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_INSTALL_TOKEN = auto()
    INVALID_RECEIPT = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    FILE_TOO_LARGE = auto()
    TOO_MANY_FILES = auto()
    BACKUP_TOO_LARGE = auto()
    QUOTA_EXCEEDED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_INSTALL_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_RECEIPT: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.FILE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.TOO_MANY_FILES: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.BACKUP_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.QUOTA_EXCEEDED: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}

# Statuses that Flask, Werkzeug and Flask-Limiter raise on their own.
CODE_BY_FRAMEWORK_STATUS: dict[int | None, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BACKUP_TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


class ApiError(Exception):
    """A refusal. `message` holds sizes, counts and ids, never client-chosen text."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(OperationalError, _handle_dependency_failure)
    app.register_error_handler(StorageError, _handle_dependency_failure)


def _handle_api_error(error: ApiError) -> Response:
    response = _build_error_response(error.code, error.message)
    if error.code is ErrorCode.INVALID_INSTALL_TOKEN:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def _handle_http_exception(error: HTTPException) -> Response:
    code = CODE_BY_FRAMEWORK_STATUS.get(error.code, ErrorCode.INVALID_REQUEST)
    response = _build_error_response(code, error.name)
    response.headers.extend(
        header for header in error.get_headers() if header[0] != "Content-Type"
    )
    return response


def _handle_dependency_failure(error: OperationalError | StorageError) -> Response:
    current_app.logger.error("database or archive storage failed", exc_info=error)
    return _build_error_response(
        ErrorCode.SERVICE_UNAVAILABLE, "database or archive storage is unavailable"
    )


def _build_error_response(code: ErrorCode, message: str) -> Response:
    response = jsonify(code=code, message=message)
    response.status_code = STATUS_BY_CODE[code]
    return response
