from uuid import UUID

from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.requests import AuthenticatedRequest
from core.schema import describe_operation
from holidays import selectors, services
from holidays.serializers import HolidayRequestSerializer, HolidaySerializer


class HolidayListView(APIView):
    @describe_operation("createHoliday", {201: HolidaySerializer}, request=HolidayRequestSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        """A retry with the same id creates no second holiday."""
        values = HolidayRequestSerializer.parse_input(request.data)
        holiday = services.create_holiday(request.user, holiday_id=values.pop("id"), **values)
        description = selectors.describe_holiday(holiday, is_exempt=False, shows_announcer=True)
        return Response(HolidaySerializer(description).data, status=201)


class HolidayView(APIView):
    @describe_operation("deleteHoliday", {204: None})
    def delete(self, request: AuthenticatedRequest, holiday_id: UUID) -> Response:
        services.delete_holiday(request.user, holiday_id)
        return Response(status=204)


class HolidayExemptionView(APIView):
    @describe_operation("addHolidayExemption", {204: None})
    def put(self, request: AuthenticatedRequest, holiday_id: UUID) -> Response:
        """Exempts the caller's section from another section's batch holiday."""
        services.set_exemption(request.user, holiday_id, is_exempt=True)
        return Response(status=204)

    @describe_operation("removeHolidayExemption", {204: None})
    def delete(self, request: AuthenticatedRequest, holiday_id: UUID) -> Response:
        services.set_exemption(request.user, holiday_id, is_exempt=False)
        return Response(status=204)
