from drf_spectacular.utils import OpenApiParameter
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.requests import AuthenticatedRequest
from core.schema import describe_operation
from sync import services
from sync.serializers import SyncResultSerializer


class SyncView(APIView):
    @describe_operation(
        "getSync",
        {200: SyncResultSerializer},
        parameters=[OpenApiParameter("since", str, description="The cursor of the previous reply.")],
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Returns what changed since the cursor, or a snapshot when the cursor is absent or cannot be continued."""
        since = request.query_params.get("since", "")
        if since and since == services.read_cursor(request.user).encode():
            # Nearly all traffic ends here, so this reply skips building the nested serializers.
            return Response({"cursor": since, "isSnapshot": False, "account": None, "timetables": None, "records": []})
        return Response(SyncResultSerializer(services.load_changes(request.user, since)).data)
