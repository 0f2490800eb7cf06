from functools import cache
from typing import Any

import inflection
from rest_framework import serializers

from core.errors import ErrorCode
from core.fields import CalendarDateField


@cache
def convert_to_camel_case(name: str) -> str:
    return inflection.camelize(name, uppercase_first_letter=False)


class CamelCaseSerializer(serializers.Serializer[Any]):
    # Fields are declared and validated in snake_case, and named in camelCase in JSON and in the schema.
    # This is not a docstring because drf-spectacular would copy it into every component.

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name and field.source is None:
                field.source = name
            fields[json_name] = field
        return fields

    @classmethod
    def parse_input(cls, data: object) -> dict[str, Any]:
        serializer = cls(data=data)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)


class ApiErrorSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField(help_text="Technical text for developers.")
    # The metaclass collects declared fields and removes them from the class, so `Serializer.fields` is intact.
    fields = serializers.DictField(  # type: ignore[assignment]
        child=serializers.ListField(child=serializers.CharField()), required=False
    )
    attempts_left = serializers.IntegerField(required=False)
    retry_after_seconds = serializers.IntegerField(required=False)
    existing_id = serializers.UUIDField(required=False)


class DatePathSerializer(CamelCaseSerializer):
    date = CalendarDateField()


class PageQuerySerializer(CamelCaseSerializer):
    search = serializers.CharField(required=False, allow_blank=True, max_length=120)
    limit = serializers.IntegerField(default=30, min_value=1, max_value=200)
    offset = serializers.IntegerField(default=0, min_value=0, max_value=1_000_000)
