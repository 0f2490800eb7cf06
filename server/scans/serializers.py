from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.fields import ClockTimeField, TimestampField, WeekdayField
from core.serializers import CamelCaseSerializer
from scans.models import ScanError, ScanStatus
from timetables.models import OwnerType


class BoundingBoxSerializer(CamelCaseSerializer):
    """Fractions, from 0 to 1, of the uploaded image after EXIF rotation."""

    x = serializers.FloatField()
    y = serializers.FloatField()
    width = serializers.FloatField()
    height = serializers.FloatField()


class ScannedSlotSerializer(CamelCaseSerializer):
    weekday = WeekdayField()
    start = ClockTimeField(allow_null=True)
    end = ClockTimeField(allow_null=True)
    period = serializers.IntegerField(allow_null=True)
    subject = serializers.CharField(allow_blank=True)
    code = serializers.CharField(allow_null=True, allow_blank=True)
    room = serializers.CharField(allow_null=True, allow_blank=True)
    teacher = serializers.CharField(allow_null=True, allow_blank=True)
    group = serializers.CharField(allow_null=True, allow_blank=True)
    needs_review = serializers.BooleanField()
    bounding_box = BoundingBoxSerializer()


class ScanResultSerializer(CamelCaseSerializer):
    slots = ScannedSlotSerializer(many=True)


class ScanJobSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    target = serializers.ChoiceField(OwnerType.choices)
    status = serializers.ChoiceField(ScanStatus.choices)
    result_json = ScanResultSerializer(allow_null=True)
    error = serializers.ChoiceField(ScanError.choices, allow_null=True)
    created_at = TimestampField()


@extend_schema_field(OpenApiTypes.BINARY)
class UploadField(serializers.FileField):
    pass


class ScanRequestSerializer(CamelCaseSerializer):
    image = UploadField(allow_empty_file=True, help_text="A JPEG, PNG or WebP image.")
    target = serializers.ChoiceField(OwnerType.choices)
