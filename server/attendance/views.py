from uuid import UUID

from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.requests import AuthenticatedRequest
from attendance import serializers, services
from core.schema import DATE_PATH_PARAMETER, describe_operation
from core.serializers import DatePathSerializer


class AttendanceRecordView(APIView):
    @describe_operation(
        "putAttendanceRecord",
        {200: serializers.AttendanceRecordSerializer},
        request=serializers.AttendanceRecordRequestSerializer,
        parameters=[DATE_PATH_PARAMETER],
    )
    def put(self, request: AuthenticatedRequest, slot_id: UUID, date: str) -> Response:
        """Returns the record with the latest loggedAt, which is the stored one on a tie."""
        path = DatePathSerializer.parse_input({"date": date})
        values = serializers.AttendanceRecordRequestSerializer.parse_input(request.data)
        record = services.put_record(request.user, slot_id, **path, **values)
        return Response(serializers.AttendanceRecordSerializer(record).data)


class SubjectPreferenceView(APIView):
    @describe_operation(
        "updateSubjectPreference",
        {200: serializers.SubjectPreferenceSerializer},
        request=serializers.SubjectPreferenceUpdateRequestSerializer,
    )
    def patch(self, request: AuthenticatedRequest, subject_id: UUID) -> Response:
        """Each field keeps the write with the latest loggedAt."""
        values = serializers.SubjectPreferenceUpdateRequestSerializer.parse_input(request.data)
        preference = services.update_subject_preference(request.user, subject_id, **values)
        return Response(serializers.SubjectPreferenceSerializer(preference).data)
