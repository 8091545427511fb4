"""Errors that the API reports. Clients translate `code`; `message` is for developers."""

import math
from datetime import datetime
from enum import StrEnum, auto
from http import HTTPStatus
from uuid import UUID

from aangan.clock import get_current_time


class ErrorCode(StrEnum):
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    STORAGE_FULL = auto()
    NOT_AUTHENTICATED = auto()
    NOT_FOUND = auto()
    WRONG_ROLE = auto()
    VALIDATION_FAILED = auto()
    ID_CONFLICT = auto()

    PHONE_INVALID = auto()
    OTP_INCORRECT = auto()
    OTP_EXPIRED = auto()
    OTP_LOCKED = auto()
    OTP_RESEND_TOO_SOON = auto()
    OTP_DAILY_LIMIT = auto()
    RATE_LIMITED = auto()
    SMS_UNAVAILABLE = auto()
    ACCOUNT_IDLE = auto()
    ACCOUNT_SUSPENDED = auto()

    ONBOARDING_REQUIRED = auto()
    ALREADY_ONBOARDED = auto()
    ROLE_SWITCH_BLOCKED = auto()

    KYC_UNAVAILABLE = auto()
    KYC_LOCKED = auto()
    KYC_ALREADY_VERIFIED = auto()

    JOB_NOT_OPEN = auto()
    JOB_CATEGORY_LOCKED = auto()
    OWN_JOB = auto()
    OUTSIDE_RADIUS = auto()
    APPLICATION_NOT_ACTIVE = auto()
    ALREADY_APPLIED = auto()

    AGREEMENT_NOT_DRAFT = auto()
    AGREEMENT_NOT_SENT = auto()
    AGREEMENT_NOT_IN_FORCE = auto()
    AGREEMENT_ENDED = auto()
    START_DATE_IN_PAST = auto()
    END_DATE_BEFORE_SIGNING = auto()
    REFERENCE_NOT_ALLOWED = auto()
    REFERENCE_ALREADY_WRITTEN = auto()

    CONVERSATION_DAILY_LIMIT = auto()
    USER_BLOCKED = auto()
    USER_DELETED = auto()

    MEDIA_NOT_FOUND = auto()
    MEDIA_TOO_LARGE = auto()
    MEDIA_TOO_MANY_PIXELS = auto()
    MEDIA_UNSUPPORTED = auto()
    AUDIO_TOO_LONG = auto()


class ApiError(Exception):
    status_code = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        params: dict[str, int | str] | None = None,
        field_errors: dict[str, str] | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.params = params or {}
        self.field_errors = field_errors or {}
        self.headers = headers or {}


class NotAuthenticatedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, message: str) -> None:
        super().__init__(
            ErrorCode.NOT_AUTHENTICATED, message, headers={"WWW-Authenticate": "Bearer"}
        )


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """The record is absent or not visible to the caller; the two are indistinguishable."""

    status_code = HTTPStatus.NOT_FOUND

    def __init__(
        self, resource_name: str, resource_id: UUID, code: ErrorCode = ErrorCode.NOT_FOUND
    ) -> None:
        super().__init__(code, f"{resource_name} {resource_id} not found")


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class ContentTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, code: ErrorCode, message: str, *, retry_at: datetime) -> None:
        retry_after_seconds = max(1, math.ceil((retry_at - get_current_time()).total_seconds()))
        super().__init__(
            code,
            message,
            params={"retryAfterSeconds": retry_after_seconds},
            headers={"Retry-After": str(retry_after_seconds)},
        )


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
