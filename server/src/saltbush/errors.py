"""Maps every failure to a `{code, message}` response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

logger = logging.getLogger(__name__)


class ApiError(Exception):
    """A refusal with a stable snake_case `code` and a `message` that the app may display."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers


def build_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message}
    return JSONResponse(body, error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(ApiError(error.status_code, code, error.detail, error.headers))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        field_path = ".".join(str(part) for part in first_error["loc"])
        message = f"{field_path}: {first_error['msg']}"
        return build_error_response(ApiError(422, "invalid_request", message))

    @app.exception_handler(database_errors.DataError)
    async def handle_data_error(_: Request, error: database_errors.DataError) -> JSONResponse:
        logger.warning("PostgreSQL rejected a value: %s", error.orig)
        message = "The request holds a character or number that can't be stored."
        return build_error_response(ApiError(422, "invalid_request", message))

    @app.exception_handler(database_errors.IntegrityError)
    @app.exception_handler(StaleDataError)
    async def handle_concurrent_change(_: Request, error: Exception) -> JSONResponse:
        """Another transaction deleted or created a row after this request checked for it."""
        logger.warning("A write conflicted with another transaction: %s", error.__cause__ or error)
        message = "Something changed while we were saving that. Try again."
        return build_error_response(ApiError(409, "concurrent_change", message))

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("PostgreSQL is unavailable: %s", error.__cause__ or error)
        message = "Saltbush is briefly unavailable. Try again in a moment."
        return build_error_response(ApiError(503, "unavailable", message, {"Retry-After": "5"}))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        """Starlette raises the error again after this response, so uvicorn logs its traceback."""
        message = "Something went wrong at our end. Try again in a moment."
        return build_error_response(ApiError(500, "internal_error", message))
