from rest_framework import serializers

from accounts.serializers import AccountSerializer
from attendance.serializers import AttendanceRecordSerializer
from core.serializers import CamelCaseSerializer
from timetables.serializers import TimetableSerializer


class SyncResultSerializer(CamelCaseSerializer):
    cursor = serializers.CharField()
    is_snapshot = serializers.BooleanField(help_text="Whether this reply replaces everything that the client holds.")
    account = AccountSerializer(allow_null=True, help_text="Null when unchanged.")
    timetables = TimetableSerializer(many=True, allow_null=True, help_text="Null when unchanged.")
    records = AttendanceRecordSerializer(many=True)
