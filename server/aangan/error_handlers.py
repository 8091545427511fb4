"""Converts exceptions to the API's error body."""

import logging
from http import HTTPStatus

from asgi_correlation_id import correlation_id
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from aangan.errors import ApiError, ErrorCode, InvalidInputError
from aangan.resource_errors import RESOURCE_ERROR_TYPES, convert_resource_error
from aangan.schemas.base import Schema

# Each invalid list item is one error, so an unlimited report can be 80 times the request's size.
MAX_REPORTED_ERRORS = 50

logger = logging.getLogger(__name__)


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    params: dict[str, int | str]
    field_errors: dict[str, str]
    """Maps the dotted path of each invalid field to the type of its error."""


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse.model_validate(error).model_dump(mode="json")
    return JSONResponse(body, error.status_code, error.headers)


def convert_validation_error(error: RequestValidationError) -> ApiError:
    field_errors = {}
    messages = []
    for detail in error.errors()[:MAX_REPORTED_ERRORS]:
        source, *field_path = detail["loc"]
        field_name = ".".join(map(str, field_path)) or source
        field_errors[field_name] = detail["type"]
        # detail["input"] is omitted because it can hold a phone number.
        messages.append(f"{field_name}: {detail['msg']}")
    return InvalidInputError(
        ErrorCode.VALIDATION_FAILED, "; ".join(messages), field_errors=field_errors
    )


def convert_http_exception(exception: HTTPException) -> ApiError:
    is_not_found = exception.status_code == HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND if is_not_found else ErrorCode.VALIDATION_FAILED
    error = ApiError(code, exception.detail, headers=dict(exception.headers or {}))
    error.status_code = HTTPStatus(exception.status_code)
    return error


async def handle_resource_error(_: Request, exception: Exception) -> JSONResponse:
    error = convert_resource_error(exception)
    if error is None:
        raise exception
    logger.error(error.message, exc_info=exception)
    return build_error_response(error)


def register_error_handlers(app: FastAPI) -> None:
    for error_type in RESOURCE_ERROR_TYPES:
        app.add_exception_handler(error_type, handle_resource_error)

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, exception: HTTPException) -> JSONResponse:
        return build_error_response(convert_http_exception(exception))

    # Starlette re-raises the exception after this handler, so the server still logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        error = ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error")
        # This response bypasses the middleware that adds the header to all others.
        if request_id := correlation_id.get():
            error.headers["X-Request-ID"] = request_id
        return build_error_response(error)
