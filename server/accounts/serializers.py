from rest_framework import serializers

from accounts.models import DevicePlatform, ThemePreference, User
from attendance.serializers import MAX_LEAD_MINUTES, SubjectPreferenceSerializer
from campuses.models import Role
from core.fields import NameField, TimestampField
from core.serializers import CamelCaseSerializer
from core.text import remove_format_characters
from timetables.serializers import EnrollmentSerializer

MAX_PASSWORD_LENGTH = 128


class NormalizedEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: str) -> str:
        email = User.objects.normalize_email(super().to_internal_value(data))
        # Many spellings of a non-ASCII domain reach one mailbox, and each would get its own account and limits.
        if not email.isascii():
            self.fail("invalid")
        return email


class SignInCodeField(serializers.RegexField):
    def __init__(self) -> None:
        super().__init__(r"^[0-9]{6}$")

    def to_internal_value(self, data: str) -> str:
        return "".join(remove_format_characters(super().to_internal_value(data)).split())


class CodeRequestSerializer(CamelCaseSerializer):
    email = NormalizedEmailField()


class CodeVerificationRequestSerializer(CamelCaseSerializer):
    email = NormalizedEmailField()
    code = SignInCodeField()


class PasswordUpdateRequestSerializer(CamelCaseSerializer):
    password = serializers.CharField(trim_whitespace=False, max_length=MAX_PASSWORD_LENGTH)


class PasswordSignInRequestSerializer(PasswordUpdateRequestSerializer):
    email = NormalizedEmailField()


class SessionRefreshRequestSerializer(CamelCaseSerializer):
    refresh_token = serializers.CharField()


class SessionSerializer(CamelCaseSerializer):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
    user_id = serializers.UUIDField()
    is_new_account = serializers.BooleanField()


class SettingsSerializer(CamelCaseSerializer):
    goal_percent = serializers.IntegerField(min_value=1, max_value=100)
    theme = serializers.ChoiceField(ThemePreference.choices)
    reminders_on = serializers.BooleanField()
    default_lead_min = serializers.IntegerField(min_value=0, max_value=MAX_LEAD_MINUTES)
    class_end_prompt_on = serializers.BooleanField()
    logged_at = TimestampField(allow_null=True)


class SettingsUpdateRequestSerializer(CamelCaseSerializer):
    logged_at = TimestampField()
    goal_percent = serializers.IntegerField(min_value=1, max_value=100, required=False)
    theme = serializers.ChoiceField(ThemePreference.choices, required=False)
    reminders_on = serializers.BooleanField(required=False)
    default_lead_min = serializers.IntegerField(min_value=0, max_value=MAX_LEAD_MINUTES, required=False)
    class_end_prompt_on = serializers.BooleanField(required=False)


class AccountSectionSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    batch_id = serializers.UUIDField()
    batch_name = serializers.CharField(source="batch.name")
    college_id = serializers.UUIDField(source="batch.college_id")
    college_name = serializers.CharField(source="batch.college.name")
    maintainer_count = serializers.IntegerField()


class AccountSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    email = serializers.CharField()
    display_name = serializers.CharField(allow_blank=True)
    has_password = serializers.BooleanField()
    role = serializers.ChoiceField(Role.choices)
    created_at = TimestampField()
    section = AccountSectionSerializer(allow_null=True)
    timetable_id = serializers.UUIDField(allow_null=True, help_text="The timetable followed now.")
    settings = SettingsSerializer()
    enrollments = EnrollmentSerializer(many=True)
    subject_preferences = SubjectPreferenceSerializer(many=True)


class AccountUpdateRequestSerializer(CamelCaseSerializer):
    display_name = NameField()


class DevicePathSerializer(CamelCaseSerializer):
    device_id = serializers.CharField(max_length=128)


class DeviceRequestSerializer(CamelCaseSerializer):
    push_token = serializers.CharField(max_length=512)
    platform = serializers.ChoiceField(DevicePlatform.choices)
