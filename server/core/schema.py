from collections.abc import Callable, Mapping, Sequence
from typing import Any, TypeVar

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema

from core.serializers import ApiErrorSerializer, CamelCaseSerializer

ViewMethod = TypeVar("ViewMethod", bound=Callable[..., Any])

DATE_PATH_PARAMETER = OpenApiParameter("date", OpenApiTypes.DATE, OpenApiParameter.PATH)


def describe_operation(
    operation_id: str,
    responses: Mapping[Any, object],
    *,
    request: type[CamelCaseSerializer] | None = None,
    parameters: Sequence[OpenApiParameter | type[CamelCaseSerializer]] = (),
) -> Callable[[ViewMethod], ViewMethod]:
    """Adds a view method to openapi.yaml, with the error replies that every operation shares."""
    return extend_schema(
        operation_id=operation_id,
        request=request,
        parameters=parameters,
        responses={**responses, "4XX": ApiErrorSerializer, "5XX": ApiErrorSerializer},
    )
