"""Checks that refuse an upload before its body is read."""

from collections.abc import Mapping
from datetime import timedelta
from typing import IO, Any

from rest_framework.parsers import DataAndFiles, MultiPartParser
from rest_framework.request import Request
from rest_framework.throttling import UserRateThrottle
from rest_framework.views import APIView

from core.errors import ApiError, ErrorCode
from core.usage_limits import UsageLimit

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
DAILY_SCAN_LIMIT = UsageLimit("scans", 20, timedelta(days=1), ErrorCode.SCAN_LIMIT_REACHED)


def require_image_size_within_limit(byte_count: int) -> None:
    if byte_count > MAX_IMAGE_BYTES:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, f"The image exceeds {MAX_IMAGE_BYTES} bytes.")


class ScanUploadParser(MultiPartParser):
    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> "DataAndFiles[Any, Any]":
        assert parser_context is not None
        # Django never reads past Content-Length, so the header bounds the body.
        content_length = int(parser_context["request"].headers["Content-Length"])
        require_image_size_within_limit(content_length - MAX_MULTIPART_OVERHEAD_BYTES)
        return super().parse(stream, media_type, parser_context)


class ScanUploadThrottle(UserRateThrottle):
    """Applies the daily limit of accepted scans, and an hourly rate that counts refused uploads too."""

    scope = "scan_upload"

    def allow_request(self, request: Request, view: APIView) -> bool:
        DAILY_SCAN_LIMIT.require_available(str(request.user.pk))
        return super().allow_request(request, view)
