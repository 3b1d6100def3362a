import redis
from django.core.cache import cache
from django.db import OperationalError, connection
from django.http import HttpRequest, JsonResponse
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from posy.common.errors import ApiError, NotFoundError


class HealthSerializer(serializers.Serializer):
    postgresql = serializers.BooleanField()
    redis = serializers.BooleanField()


def is_database_available() -> bool:
    try:
        connection.ensure_connection()
    except OperationalError:
        return False
    return connection.is_usable()


def is_cache_available() -> bool:
    try:
        cache.get("health")
    except redis.RedisError:
        return False
    return True


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="get_health", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        checks = {"postgresql": is_database_available(), "redis": is_cache_available()}
        return Response(checks, status=200 if all(checks.values()) else 503)


def respond_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(NotFoundError("No route matches the path.").to_body(), status=404)


def respond_server_error(request: HttpRequest) -> JsonResponse:
    error = ApiError("server_error", "The server failed to process the request.")
    return JsonResponse(error.to_body(), status=500)
