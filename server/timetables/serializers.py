from typing import Any

from rest_framework import serializers

from core.fields import (
    CalendarDateField,
    ClientIdField,
    ClockTimeField,
    LocalDateField,
    NameField,
    OptionalNameField,
    TimestampField,
    WeekdayField,
    validate_time_range,
)
from core.serializers import CamelCaseSerializer
from holidays.serializers import HolidaySerializer
from timetables.limits import require_row_counts_within_limits
from timetables.models import OwnerType, SubjectColour, WeekParity


class SubjectSerializer(CamelCaseSerializer):
    id = ClientIdField()
    name = NameField()
    code = OptionalNameField()
    colour = serializers.ChoiceField(SubjectColour.choices)
    merged_into_id = serializers.UUIDField(allow_null=True)


class SlotSerializer(CamelCaseSerializer):
    id = ClientIdField()
    subject_id = serializers.UUIDField()
    weekday = WeekdayField()
    start = ClockTimeField()
    end = ClockTimeField()
    room = OptionalNameField()
    teacher = OptionalNameField()
    group = OptionalNameField()
    valid_from = CalendarDateField(allow_null=True, help_text="Inclusive.")
    valid_until = CalendarDateField(allow_null=True, help_text="Exclusive. It may equal validFrom.")
    week_parity = serializers.ChoiceField(WeekParity.choices)
    is_extra = serializers.BooleanField(help_text="An extra class is valid on one date.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_time_range(attrs["start"], attrs["end"])
        valid_from, valid_until = attrs["valid_from"], attrs["valid_until"]
        day_count = (valid_until - valid_from).days if valid_from and valid_until else None
        if day_count is not None and day_count < 0:
            raise serializers.ValidationError({"validUntil": "Must not be before validFrom."})
        if attrs["is_extra"] and day_count not in (0, 1):
            raise serializers.ValidationError({"validUntil": "Must be at most one day after validFrom if isExtra."})
        return attrs


class SlotOverrideSerializer(CamelCaseSerializer):
    slot_id = serializers.UUIDField()
    date = CalendarDateField()
    is_cancelled = serializers.BooleanField()
    start = ClockTimeField(allow_null=True)
    end = ClockTimeField(allow_null=True)
    room = OptionalNameField()


class SlotOverrideRequestSerializer(CamelCaseSerializer):
    is_cancelled = serializers.BooleanField()
    start = ClockTimeField(allow_null=True, required=False)
    end = ClockTimeField(allow_null=True, required=False)
    room = OptionalNameField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        start, end = attrs.get("start"), attrs.get("end")
        if start and end:
            validate_time_range(start, end)
        elif start or end:
            raise serializers.ValidationError({"end": "start and end must both be set or both be null."})
        return attrs


class DayOverrideSerializer(CamelCaseSerializer):
    date = CalendarDateField()
    weekday = WeekdayField()


class DayOverrideRequestSerializer(CamelCaseSerializer):
    weekday = WeekdayField()


class TimetableSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    owner_type = serializers.ChoiceField(OwnerType.choices)
    owner_id = serializers.UUIDField()
    version = serializers.IntegerField()
    updated_at = TimestampField()
    term_start = CalendarDateField(allow_null=True)
    term_end = CalendarDateField(allow_null=True)
    archived_on = CalendarDateField(allow_null=True)
    subjects = SubjectSerializer(many=True)
    slots = SlotSerializer(many=True)
    slot_overrides = SlotOverrideSerializer(many=True)
    day_overrides = DayOverrideSerializer(many=True)
    holidays = HolidaySerializer(many=True)


class TimetableQuerySerializer(CamelCaseSerializer):
    since = serializers.IntegerField(required=False, help_text="The version that the client holds.")


class TimetableEditRequestSerializer(CamelCaseSerializer):
    base_version = serializers.IntegerField(
        allow_null=True, help_text="Null skips the conflict check, and is allowed for personal timetables only."
    )
    term_start = CalendarDateField(allow_null=True, required=False)
    term_end = CalendarDateField(allow_null=True, required=False)
    subjects = SubjectSerializer(many=True)
    slots = SlotSerializer(many=True)
    scan_id = serializers.UUIDField(allow_null=True, required=False)

    def to_internal_value(self, data: Any) -> Any:
        # Refuses an oversized list before each of its items is validated.
        if isinstance(data, dict):
            counts = {name: len(rows) for name, rows in data.items() if isinstance(rows, list)}
            require_row_counts_within_limits(counts.get("subjects", 0), counts.get("slots", 0))
        return super().to_internal_value(data)


class TermRequestSerializer(CamelCaseSerializer):
    base_version = serializers.IntegerField()
    local_date = LocalDateField()
    term_start = CalendarDateField()
    term_end = CalendarDateField(allow_null=True, required=False)
    copies_classes = serializers.BooleanField()


class EnrollmentSerializer(CamelCaseSerializer):
    timetable_id = serializers.UUIDField()
    label = serializers.CharField(allow_null=True)  # type: ignore[assignment]
    followed_from = CalendarDateField()
    groups = serializers.ListField(child=NameField(), allow_null=True, help_text="Null until the user chooses.")
    logged_at = TimestampField(allow_null=True)


class EnrollmentUpdateRequestSerializer(CamelCaseSerializer):
    logged_at = TimestampField()
    groups = serializers.ListField(child=NameField(), allow_null=True, required=False, max_length=300)
