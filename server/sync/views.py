from drf_spectacular.utils import OpenApiParameter
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.requests import AuthenticatedRequest
from attendance.serializers import AttendanceRecordSerializer
from core.schema import describe_operation
from sync import services
from sync.cursor import Cursor
from sync.serializers import SyncResultSerializer


class SyncView(APIView):
    @describe_operation(
        "getSync",
        {200: SyncResultSerializer},
        parameters=[OpenApiParameter("since", str, description="The cursor of the previous reply.")],
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Returns what changed since the cursor, or a snapshot when the cursor is absent or cannot be continued."""
        previous = Cursor.decode(request.query_params.get("since", ""))
        current = services.read_cursor(request.user)
        if previous is None or not previous.lacks_only_records(current):
            return Response(SyncResultSerializer(services.load_changes(request.user, previous)).data)

        # Idle polls and the sync after a mark are nearly all of the traffic, so they skip the nested serializers.
        reply = {"cursor": current.encode(), "isSnapshot": False, "account": None, "timetables": None, "records": []}
        if previous != current:
            records = services.load_new_records(request.user, previous, current)
            reply["records"] = AttendanceRecordSerializer(records, many=True).data
        return Response(reply)
