"""Gives every failure the `ApiError` shape."""

import logging
import math
from collections.abc import Iterator
from typing import Any

import kombu.exceptions
import redis
from django import db
from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings

from core.errors import ApiError, ErrorCode
from core.serializers import ApiErrorSerializer

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = convert_exception(exception)
    if error is None:
        return None
    response = Response(ApiErrorSerializer(error.body).data, status=error.http_status)
    if error.code == ErrorCode.SERVICE_UNAVAILABLE:
        logger.error("%s", error, exc_info=exception)
    if error.code == ErrorCode.NOT_AUTHENTICATED:
        response["WWW-Authenticate"] = "Bearer"
    if "retry_after_seconds" in error.body:
        response["Retry-After"] = error.body["retry_after_seconds"]
    return response


def convert_exception(exception: Exception) -> ApiError | None:
    """Returns None for an unexpected exception, which Django then logs and passes to `handle_server_error`."""
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            fields: dict[str, list[str]] = {}
            for field_path, message in flatten_messages(exception.detail):
                fields.setdefault(field_path, []).append(message)
            return ApiError(ErrorCode.INVALID_INPUT, "The request has invalid fields.", fields=fields)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return ApiError(ErrorCode.NOT_AUTHENTICATED, "The token is missing, invalid, expired or revoked.")
        case RequestDataTooBig():
            return ApiError(ErrorCode.BODY_TOO_LARGE, f"The body exceeds {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes.")
        case Http404():
            return ApiError(ErrorCode.NOT_FOUND, str(exception))
        case exceptions.Throttled():
            wait_seconds = math.ceil(getattr(exception, "wait", None) or 1)
            return ApiError(ErrorCode.RATE_LIMITED, str(exception), retry_after_seconds=wait_seconds)
        case exceptions.APIException():
            error = ApiError(ErrorCode.INVALID_INPUT, str(exception))
            error.http_status = exception.status_code
            return error
        case db.OperationalError() | db.InterfaceError():
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL is unavailable.")
        case redis.RedisError() | kombu.exceptions.OperationalError():
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable.")
    return None


def flatten_messages(detail: object, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yields each message of a nested validation error with its dotted field path, such as `slots.2.end`."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from flatten_messages(value, (*path, str(key)))
    elif isinstance(detail, list):
        for index, value in enumerate(detail):
            yield from flatten_messages(value, path if isinstance(value, str) else (*path, str(index)))
    else:
        yield ".".join(path) or api_settings.NON_FIELD_ERRORS_KEY, str(detail)


def render_error(code: ErrorCode, message: str) -> JsonResponse:
    error = ApiError(code, message)
    return JsonResponse(ApiErrorSerializer(error.body).data, status=error.http_status)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ErrorCode.INVALID_INPUT, "The request is malformed or its Host header is not allowed.")


def handle_unknown_route(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(ErrorCode.NOT_FOUND, "No route matches the request path.")


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(ErrorCode.SERVER_ERROR, "The server raised an unexpected exception.")
