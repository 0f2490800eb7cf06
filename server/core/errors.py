from typing import Any

from django.db import models


class ErrorCode(models.TextChoices):
    INVALID_INPUT = "invalid_input"
    NOT_AUTHENTICATED = "not_authenticated"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_CODE = "invalid_code"
    CODE_EXPIRED = "code_expired"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    RATE_LIMITED = "rate_limited"
    FORBIDDEN = "forbidden"
    NOT_FOUND = "not_found"
    VERSION_CONFLICT = "version_conflict"
    NAME_EXISTS = "name_exists"
    SUCCESSOR_REQUIRED = "successor_required"
    LAST_MAINTAINER = "last_maintainer"
    FUTURE_DATE = "future_date"
    HOLIDAY_IN_PAST = "holiday_in_past"
    HOLIDAY_TOO_LONG = "holiday_too_long"
    TOO_MANY_SLOTS = "too_many_slots"
    TOO_MANY_SUBJECTS = "too_many_subjects"
    DAILY_LIMIT_REACHED = "daily_limit_reached"
    SCAN_LIMIT_REACHED = "scan_limit_reached"
    INVALID_IMAGE = "invalid_image"
    IMAGE_TOO_LARGE = "image_too_large"
    BODY_TOO_LARGE = "body_too_large"
    WEAK_PASSWORD = "weak_password"
    SERVICE_UNAVAILABLE = "service_unavailable"
    SERVER_ERROR = "server_error"


# Every other code is a 400.
HTTP_STATUS_BY_ERROR_CODE = {
    ErrorCode.NOT_AUTHENTICATED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.VERSION_CONFLICT: 409,
    ErrorCode.NAME_EXISTS: 409,
    ErrorCode.SUCCESSOR_REQUIRED: 409,
    ErrorCode.LAST_MAINTAINER: 409,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.DAILY_LIMIT_REACHED: 429,
    ErrorCode.SCAN_LIMIT_REACHED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """A refusal that reaches the client. `details` are the optional fields of `ApiErrorSerializer`."""

    def __init__(self, code: ErrorCode, message: str, **details: object) -> None:
        super().__init__(message)
        self.code = code
        self.http_status = HTTP_STATUS_BY_ERROR_CODE.get(code, 400)
        self.body: dict[str, Any] = {"code": code, "message": message, **details}


class InvalidFieldError(ApiError):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(ErrorCode.INVALID_INPUT, f"{field_name}: {message}", fields={field_name: [message]})
