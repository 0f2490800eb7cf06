from uuid import UUID

from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.requests import AuthenticatedRequest
from core.schema import DATE_PATH_PARAMETER, describe_operation
from core.serializers import DatePathSerializer
from timetables import editing, enrollments, overrides, selectors, serializers, terms
from timetables.serializers import EnrollmentSerializer, TimetableSerializer


class SectionTimetableView(APIView):
    @describe_operation(
        "getSectionTimetable", {200: TimetableSerializer, 204: None}, parameters=[serializers.TimetableQuerySerializer]
    )
    def get(self, request: AuthenticatedRequest, section_id: UUID) -> Response:
        """Open to any signed-in user, as the preview before joining. 204 when the version is not above `since`."""
        since = serializers.TimetableQuerySerializer.parse_input(request.query_params).get("since")
        timetable = selectors.get_section_timetable(section_id)
        if since is not None and timetable.version <= since:
            return Response(status=204)
        return Response(TimetableSerializer(selectors.load_timetable(request.user, timetable.id)).data)


class TimetableView(APIView):
    @describe_operation("saveTimetable", {200: TimetableSerializer}, request=serializers.TimetableEditRequestSerializer)
    def put(self, request: AuthenticatedRequest, timetable_id: UUID) -> Response:
        """Upserts subjects and slots by id. Whatever is absent stays unchanged, and nothing is deleted."""
        values = serializers.TimetableEditRequestSerializer.parse_input(request.data)
        editing.save_timetable(request.user, timetable_id, **values)
        return Response(TimetableSerializer(selectors.load_timetable(request.user, timetable_id)).data)


class TermListView(APIView):
    @describe_operation("startTerm", {201: TimetableSerializer}, request=serializers.TermRequestSerializer)
    def post(self, request: AuthenticatedRequest, timetable_id: UUID) -> Response:
        """Archives the timetable and returns its successor, which every member then follows."""
        values = serializers.TermRequestSerializer.parse_input(request.data)
        successor = terms.start_term(request.user, timetable_id, **values)
        return Response(TimetableSerializer(selectors.load_timetable(request.user, successor.id)).data, status=201)


class EnrollmentView(APIView):
    @describe_operation(
        "updateEnrollment", {200: EnrollmentSerializer}, request=serializers.EnrollmentUpdateRequestSerializer
    )
    def patch(self, request: AuthenticatedRequest, timetable_id: UUID) -> Response:
        """Each field keeps the write with the latest loggedAt."""
        values = serializers.EnrollmentUpdateRequestSerializer.parse_input(request.data)
        return Response(EnrollmentSerializer(enrollments.update_enrollment(request.user, timetable_id, **values)).data)


class SlotOverrideView(APIView):
    @describe_operation(
        "putSlotOverride",
        {204: None},
        request=serializers.SlotOverrideRequestSerializer,
        parameters=[DATE_PATH_PARAMETER],
    )
    def put(self, request: AuthenticatedRequest, timetable_id: UUID, slot_id: UUID, date: str) -> Response:
        path = DatePathSerializer.parse_input({"date": date})
        values = serializers.SlotOverrideRequestSerializer.parse_input(request.data)
        overrides.put_slot_override(request.user, timetable_id, slot_id, **path, **values)
        return Response(status=204)

    @describe_operation("deleteSlotOverride", {204: None}, parameters=[DATE_PATH_PARAMETER])
    def delete(self, request: AuthenticatedRequest, timetable_id: UUID, slot_id: UUID, date: str) -> Response:
        path = DatePathSerializer.parse_input({"date": date})
        overrides.delete_slot_override(request.user, timetable_id, slot_id, **path)
        return Response(status=204)


class DayOverrideView(APIView):
    @describe_operation(
        "putDayOverride",
        {204: None},
        request=serializers.DayOverrideRequestSerializer,
        parameters=[DATE_PATH_PARAMETER],
    )
    def put(self, request: AuthenticatedRequest, timetable_id: UUID, date: str) -> Response:
        path = DatePathSerializer.parse_input({"date": date})
        values = serializers.DayOverrideRequestSerializer.parse_input(request.data)
        overrides.put_day_override(request.user, timetable_id, **path, **values)
        return Response(status=204)

    @describe_operation("deleteDayOverride", {204: None}, parameters=[DATE_PATH_PARAMETER])
    def delete(self, request: AuthenticatedRequest, timetable_id: UUID, date: str) -> Response:
        overrides.delete_day_override(request.user, timetable_id, **DatePathSerializer.parse_input({"date": date}))
        return Response(status=204)
