"""Turns every failure into the API's one error body."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from clearway.errors import (
    ClearwayError,
    ErrorCode,
    InvalidInputError,
    PayloadTooLargeError,
    Problem,
    UnavailableError,
)
from clearway.schemas.common import ErrorBody

logger = structlog.get_logger()


def create_error_response(error: ClearwayError) -> JSONResponse:
    return JSONResponse(ErrorBody.model_validate(error).model_dump(mode="json"), error.status_code)


def create_body_size_response(scope: Scope) -> JSONResponse:
    message = f"The request body exceeds {scope[MAX_BODY_SIZE_SCOPE_KEY]:,} bytes."
    return create_error_response(PayloadTooLargeError(ErrorCode.PAYLOAD_TOO_LARGE, message))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ClearwayError)
    async def handle_typed_error(_: Request, error: ClearwayError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> JSONResponse:
        problems = [
            Problem(".".join(map(str, item["loc"])), item["msg"]) for item in error.errors()
        ]
        return create_error_response(
            InvalidInputError(ErrorCode.INVALID_REQUEST, "Request validation failed.", problems)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == PayloadTooLargeError.status_code:
            return create_body_size_response(request.scope)
        code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.INVALID_REQUEST
        body = ErrorBody(code=code, message=error.detail, details=[])
        return JSONResponse(body.model_dump(mode="json"), error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.warning("database_unavailable", error_type=type(error.__cause__ or error).__name__)
        return create_error_response(
            UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return create_error_response(
            ClearwayError(ErrorCode.INTERNAL_ERROR, "Unexpected server error.")
        )
