from typing import Any

from rest_framework import serializers

from core.fields import CalendarDateField, ClientIdField, LocalDateField, NameField
from core.serializers import CamelCaseSerializer
from holidays.models import HolidayScope


class HolidayFieldsSerializer(CamelCaseSerializer):
    id = ClientIdField()
    scope = serializers.ChoiceField(HolidayScope.choices)
    start_date = CalendarDateField()
    end_date = CalendarDateField(help_text="Inclusive.")
    name = NameField()


class HolidaySerializer(HolidayFieldsSerializer):
    announced_by_name = serializers.CharField(allow_null=True)
    announcing_section_id = serializers.UUIDField(allow_null=True)
    announcing_section_name = serializers.CharField(allow_null=True)
    is_exempt = serializers.BooleanField(help_text="Whether the timetable's own section is exempt.")


class HolidayRequestSerializer(HolidayFieldsSerializer):
    local_date = LocalDateField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_date"] < attrs["start_date"]:
            raise serializers.ValidationError({"endDate": "Must not be before startDate."})
        return attrs
