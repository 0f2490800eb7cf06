from rest_framework import serializers

from campuses.models import MAX_COLLEGE_NAME_LENGTH
from core.fields import LocalDateField, NameField
from core.serializers import CamelCaseSerializer


class CollegeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    member_count = serializers.IntegerField()


class BatchSerializer(CollegeSerializer):
    pass


class SectionSerializer(CollegeSerializer):
    pass


class MemberSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="user_id")
    display_name = serializers.CharField(source="user.display_name", allow_blank=True)
    is_maintainer = serializers.BooleanField()


class PageSerializer(CamelCaseSerializer):
    count = serializers.IntegerField()


class CollegePageSerializer(PageSerializer):
    results = CollegeSerializer(many=True)


class BatchPageSerializer(PageSerializer):
    results = BatchSerializer(many=True)


class SectionPageSerializer(PageSerializer):
    results = SectionSerializer(many=True)


class MemberPageSerializer(PageSerializer):
    results = MemberSerializer(many=True)


class CollegeRequestSerializer(CamelCaseSerializer):
    name = NameField(max_length=MAX_COLLEGE_NAME_LENGTH)


class BatchRequestSerializer(CamelCaseSerializer):
    name = NameField()


class SectionChangeSerializer(CamelCaseSerializer):
    local_date = LocalDateField()
    successor_id = serializers.UUIDField(
        required=False, allow_null=True, help_text="The member who succeeds the caller as the last maintainer."
    )


class SectionRequestSerializer(SectionChangeSerializer):
    name = NameField()


class MembershipRequestSerializer(SectionChangeSerializer):
    section_id = serializers.UUIDField(allow_null=True, help_text="Null follows the personal timetable.")
