"""Lets end-to-end tests read a member's swipes and start her day with a used quota."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from django.urls import path
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from dev.views import DevView
from posy.accounts.models import User
from posy.common import limits
from posy.common.errors import NotFoundError
from posy.common.validation import parse_input
from posy.discovery.models import Swipe
from posy.discovery.quotas import get_swipe_quota


class UsedQuotaSerializer(serializers.Serializer):
    used = serializers.IntegerField(min_value=0, max_value=limits.DAILY_SWIPE_COUNT)


class MemberSwipeListView(DevView):
    def get(self, request: Request, user_id: UUID) -> Response:
        swipes = Swipe.objects.filter(from_user_id=user_id).order_by("created_at")
        return Response(list(swipes.values("to_user_id", "action")))


class MemberSwipeQuotaView(DevView):
    def put(self, request: Request, user_id: UUID) -> Response:
        quota = get_swipe_quota(user=get_object_or_404(User, id=user_id))
        if quota is None:
            raise NotFoundError(f"user_id={user_id} is premium and has no quota.")
        quota.used = parse_input(UsedQuotaSerializer, request.data)["used"]
        quota.save()
        return Response(status=status.HTTP_204_NO_CONTENT)


urlpatterns = [
    path("dev/members/<uuid:user_id>/swipes", MemberSwipeListView.as_view()),
    path("dev/members/<uuid:user_id>/swipe-quota", MemberSwipeQuotaView.as_view()),
]
