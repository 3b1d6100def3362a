from uuid import UUID

from django.shortcuts import get_object_or_404
from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.plan_schedule import reschedule_plan
from dev.views import DevView
from posy.common.validation import parse_input
from posy.plans.models import Plan


class ScheduleSerializer(serializers.Serializer):
    starts_at = serializers.DateTimeField()


class PlanScheduleView(DevView):
    def put(self, request: Request, plan_id: UUID) -> Response:
        starts_at = parse_input(ScheduleSerializer, request.data)["starts_at"]
        reschedule_plan(get_object_or_404(Plan, id=plan_id, vibe_mode=False), starts_at)
        return Response(status=204)


urlpatterns = [path("dev/plans/<uuid:plan_id>/schedule", PlanScheduleView.as_view())]
