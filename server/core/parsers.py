from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from core.errors import ApiError, ErrorCode

MAX_JSON_BODY_BYTES = 1024 * 1024


def get_content_length(parser_context: Mapping[str, Any] | None) -> int:
    """Django never reads past Content-Length, so this bounds the body before any of it is read."""
    assert parser_context is not None
    return int(parser_context["request"].headers["Content-Length"])


class BoundedJsonParser(JSONParser):
    def parse(
        self, stream: IO[Any], media_type: str | None = None, parser_context: Mapping[str, Any] | None = None
    ) -> dict[str, Any]:
        if get_content_length(parser_context) > MAX_JSON_BODY_BYTES:
            raise ApiError(ErrorCode.BODY_TOO_LARGE, f"The JSON body exceeds {MAX_JSON_BODY_BYTES} bytes.")
        try:
            return super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
