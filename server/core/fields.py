"""Serializer fields. A value that they accept also passes the app's generated response schemas."""

from datetime import UTC, date, datetime, time
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.dates import require_date_begun
from core.text import remove_format_characters

MAX_NAME_LENGTH = 60
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)


class NameField(serializers.CharField):
    """Trimmed text whose length is counted in UTF-16 code units, as JavaScript counts it."""

    def __init__(self, *, max_length: int = MAX_NAME_LENGTH, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)
        self.max_code_unit_count = max_length

    def to_internal_value(self, data: str) -> str:
        text = super().to_internal_value(data)
        if not remove_format_characters(text).strip():
            return "" if self.allow_blank else self.fail("blank")
        if len(text.encode("utf-16-le", "surrogatepass")) // 2 > self.max_code_unit_count:
            self.fail("max_length", max_length=self.max_code_unit_count)
        return text


class OptionalNameField(NameField):
    """Stores blank text as null."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, allow_blank=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> str | None:
        return super().run_validation(data) or None


class ClientIdField(serializers.UUIDField):
    """An id that the client generates."""

    def to_internal_value(self, data: UUID | str | int) -> UUID:
        value = super().to_internal_value(data)
        if value.version not in range(1, 9):
            raise serializers.ValidationError("Must be an RFC 9562 UUID of version 1 to 8.")
        return value


class WeekdayField(serializers.IntegerField):
    def __init__(self) -> None:
        super().__init__(min_value=1, max_value=7, help_text="Monday is 1.")


@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class ClockTimeField(serializers.TimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)


class CalendarDateField(serializers.DateField):
    def to_internal_value(self, value: date | str) -> date:
        parsed_date = super().to_internal_value(value)
        if not MIN_DATE <= parsed_date <= MAX_DATE:
            raise serializers.ValidationError(f"Must be from {MIN_DATE} to {MAX_DATE}.")
        return parsed_date


class LocalDateField(CalendarDateField):
    def __init__(self) -> None:
        super().__init__(help_text="Today's date on the device.", validators=[require_date_begun])


class TimestampField(serializers.DateTimeField):
    """A UTC instant with millisecond precision, as in JavaScript's `Date.toISOString`."""

    def to_internal_value(self, value: datetime | str) -> datetime:
        instant = super().to_internal_value(value).astimezone(UTC)
        return instant.replace(microsecond=instant.microsecond // 1000 * 1000)

    def to_representation(self, value: datetime) -> str:
        return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def validate_time_range(start: time, end: time) -> None:
    if end <= start:
        raise serializers.ValidationError({"end": "Must be after start."})
