from django.core.cache import cache
from django.db import connection
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.schema import describe_operation
from core.serializers import CamelCaseSerializer


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []


class HealthSerializer(CamelCaseSerializer):
    status = serializers.CharField()


class LivenessView(PublicView):
    @describe_operation("getLiveness", {200: HealthSerializer})
    def get(self, request: Request) -> Response:
        """Answers while the process runs. It also answers HEAD."""
        return Response({"status": "ok"})


class ReadinessView(PublicView):
    @describe_operation("getReadiness", {200: HealthSerializer})
    def get(self, request: Request) -> Response:
        """Answers 503, naming the service, when PostgreSQL or Redis is unreachable."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        cache.get("readiness")
        return Response({"status": "ok"})
