from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.renderers import BaseRenderer, JSONRenderer
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.requests import AuthenticatedRequest
from core.schema import describe_operation
from scans import services
from scans.serializers import ScanJobSerializer, ScanRequestSerializer
from scans.uploads import ScanUploadParser, ScanUploadThrottle


class ScanListView(APIView):
    parser_classes = [ScanUploadParser]
    throttle_classes = [ScanUploadThrottle]

    @describe_operation("createScan", {202: ScanJobSerializer}, request=ScanRequestSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        job = services.create_scan(request.user, **ScanRequestSerializer.parse_input(request.data))
        return Response(ScanJobSerializer(job).data, status=202)


class ScanView(APIView):
    @describe_operation("getScan", {200: ScanJobSerializer})
    def get(self, request: AuthenticatedRequest, scan_id: UUID) -> Response:
        return Response(ScanJobSerializer(services.get_scan(request.user, scan_id)).data)

    @describe_operation("cancelScan", {204: None})
    def delete(self, request: AuthenticatedRequest, scan_id: UUID) -> Response:
        """Deletes the job and its image."""
        services.get_scan(request.user, scan_id).delete()
        return Response(status=204)


class JsonErrorNegotiation(DefaultContentNegotiation):
    """Image loaders send `Accept: image/*`, which the default negotiation refuses with 406."""

    def select_renderer(self, *args: object, **kwargs: object) -> tuple[BaseRenderer, str]:
        return JSONRenderer(), JSONRenderer.media_type


class ScanImageView(APIView):
    content_negotiation_class = JsonErrorNegotiation

    @describe_operation("getScanImage", {(200, "image/png"): OpenApiTypes.BINARY})
    def get(self, request: AuthenticatedRequest, scan_id: UUID) -> HttpResponse:
        """Returns the image as it was recognised: upright, downscaled and without metadata."""
        png_bytes = services.read_scan_image(request.user, scan_id)
        return HttpResponse(png_bytes, content_type="image/png")
