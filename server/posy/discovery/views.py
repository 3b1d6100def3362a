from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from posy.common.pagination import CURSOR_PARAMETER, paginate
from posy.common.requests import MemberRequest
from posy.common.validation import get_query_params, parse_input
from posy.discovery.models import MatchState
from posy.discovery.quotas import get_swipe_quota
from posy.discovery.ranking import DiscoverFilters, get_discover_page
from posy.discovery.selectors import get_relationship_for_user, list_unanswered_likes
from posy.discovery.serializers import (
    DiscoverPageSerializer,
    DiscoverQuerySerializer,
    LikePageSerializer,
    RelationshipSerializer,
    SwipeResultSerializer,
    SwipeSerializer,
)
from posy.discovery.services import create_swipe, end_match, undo_pass


class DiscoverView(APIView):
    @extend_schema(
        operation_id="list_discover_profiles",
        parameters=[DiscoverQuerySerializer],
        responses=DiscoverPageSerializer,
    )
    def get(self, request: MemberRequest) -> Response:
        query = parse_input(DiscoverQuerySerializer, get_query_params(request))
        cursor = query.pop("cursor", None)
        users, next_cursor = get_discover_page(
            viewer=request.user, filters=DiscoverFilters(**query), cursor=cursor
        )
        page = {"results": users, "next": next_cursor, "quota": get_swipe_quota(user=request.user)}
        return Response(DiscoverPageSerializer(page, context={"viewer": request.user}).data)


class SwipeListView(APIView):
    @extend_schema(
        operation_id="create_swipe",
        request=SwipeSerializer,
        responses={200: SwipeResultSerializer, 201: SwipeResultSerializer},
    )
    def post(self, request: MemberRequest) -> Response:
        """Answers 200 to a duplicate, and 402 when the daily quota is used."""
        data = parse_input(SwipeSerializer, request.data)
        result = create_swipe(user=request.user, target_id=data["to_id"], action=data["action"])
        match = result.match and {"channel_id": result.match.channel_id, "user": result.target}
        serializer = SwipeResultSerializer(
            {"match": match, "quota": result.quota}, context={"viewer": request.user}
        )
        status_code = status.HTTP_201_CREATED if result.is_created else status.HTTP_200_OK
        return Response(serializer.data, status=status_code)


class SwipeDetailView(APIView):
    @extend_schema(operation_id="get_relationship", responses=RelationshipSerializer)
    def get(self, request: MemberRequest, user_id: UUID) -> Response:
        relationship = get_relationship_for_user(user=request.user, other_user_id=user_id)
        return Response(RelationshipSerializer(relationship).data)

    @extend_schema(operation_id="undo_pass", responses={204: None})
    def delete(self, request: MemberRequest, user_id: UUID) -> Response:
        undo_pass(user=request.user, target_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class LikeListView(APIView):
    @extend_schema(
        operation_id="list_likes", parameters=[CURSOR_PARAMETER], responses=LikePageSerializer
    )
    def get(self, request: MemberRequest) -> Response:
        likes = list_unanswered_likes(user=request.user)
        page: dict[str, Any] = {"count": likes.count()}
        if request.user.is_premium:
            page_likes, page["next"] = paginate(
                request, likes.select_related("from_user"), ordering=("-created_at",), page_size=20
            )
            page["results"] = [like.from_user for like in page_likes]
        return Response(LikePageSerializer(page, context={"viewer": request.user}).data)


class MatchDetailView(APIView):
    @extend_schema(operation_id="delete_match", responses={204: None})
    def delete(self, request: MemberRequest, user_id: UUID) -> Response:
        end_match(user_id=request.user.id, other_user_id=user_id, state=MatchState.UNMATCHED)
        return Response(status=status.HTTP_204_NO_CONTENT)
