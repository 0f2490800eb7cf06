from typing import Any

from rest_framework import serializers

from attendance.models import AttendanceStatus
from core.fields import CalendarDateField, ClockTimeField, TimestampField, validate_time_range
from core.serializers import CamelCaseSerializer

MAX_LEAD_MINUTES = 120
MAX_BASELINE_CLASS_COUNT = 9999


class AttendanceRecordRequestSerializer(CamelCaseSerializer):
    subject_id = serializers.UUIDField()
    start = ClockTimeField()
    end = ClockTimeField()
    status = serializers.ChoiceField(AttendanceStatus.choices, allow_null=True, help_text="Null is a tombstone.")
    logged_at = TimestampField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_time_range(attrs["start"], attrs["end"])
        return attrs


class AttendanceRecordSerializer(AttendanceRecordRequestSerializer):
    slot_id = serializers.UUIDField()
    date = CalendarDateField()


class AttendanceBaselineSerializer(CamelCaseSerializer):
    attended_count = serializers.IntegerField(min_value=0, max_value=MAX_BASELINE_CLASS_COUNT)
    held_count = serializers.IntegerField(min_value=0, max_value=MAX_BASELINE_CLASS_COUNT)
    baseline_date = CalendarDateField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["attended_count"] > attrs["held_count"]:
            raise serializers.ValidationError({"attendedCount": "Must not exceed heldCount."})
        return attrs


class SubjectPreferenceSerializer(CamelCaseSerializer):
    subject_id = serializers.UUIDField()
    lead_min = serializers.IntegerField(min_value=0, max_value=MAX_LEAD_MINUTES, allow_null=True)
    is_muted = serializers.BooleanField()
    is_hidden = serializers.BooleanField()
    baseline = AttendanceBaselineSerializer(allow_null=True)
    logged_at = TimestampField(allow_null=True)


class SubjectPreferenceUpdateRequestSerializer(CamelCaseSerializer):
    logged_at = TimestampField()
    lead_min = serializers.IntegerField(min_value=0, max_value=MAX_LEAD_MINUTES, allow_null=True, required=False)
    is_muted = serializers.BooleanField(required=False)
    is_hidden = serializers.BooleanField(required=False)
    baseline = AttendanceBaselineSerializer(allow_null=True, required=False)
