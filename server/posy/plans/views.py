from typing import cast
from uuid import UUID

from django.utils.decorators import method_decorator
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import BasePermission
from rest_framework.response import Response
from rest_framework.views import APIView

from posy.common.pagination import CURSOR_PARAMETER, get_page_serializer, paginate
from posy.common.permissions import CanBrowse, IsVerified
from posy.common.realtime import batch_events
from posy.common.requests import MemberRequest
from posy.common.validation import get_query_params, parse_input
from posy.plans import selectors, services
from posy.plans.aggregates import PlanAggregate
from posy.plans.filters import PlanFilter
from posy.plans.rosters import Roster, load_rosters
from posy.plans.serializers import (
    JoinRequestSerializer,
    MyPlansQuerySerializer,
    NewPlanSerializer,
    PersonMetSerializer,
    PlanChangesSerializer,
    PlanDetailSerializer,
    PlanQuerySerializer,
    PlanSerializer,
)

PLAN_PAGE_SIZE = 20
CARD_AVATAR_COUNT = 3

# Shared instances, because building a serializer's fields costs more than using them.
PLAN_SERIALIZER = PlanSerializer()
PLAN_DETAIL_SERIALIZER = PlanDetailSerializer()


def render_plan(request: MemberRequest, aggregate: PlanAggregate, status: int = 200) -> Response:
    detail = selectors.get_plan_detail(aggregate=aggregate, user=request.user)
    return Response(PLAN_DETAIL_SERIALIZER.to_representation(detail), status)


def render_plan_page(rosters: list[Roster], cursor: str | None) -> Response:
    results = [PLAN_SERIALIZER.to_representation(roster) for roster in rosters]
    return Response({"results": results, "next": cursor})


@method_decorator(batch_events(), name="dispatch")
class PlanView(APIView):
    """A member in review may read Plans. Every write needs a verified account."""

    def get_permissions(self) -> list[BasePermission]:
        return [CanBrowse() if self.request.method == "GET" else IsVerified()]


class PlanListView(PlanView):
    @extend_schema(
        operation_id="listPlans",
        parameters=[PlanQuerySerializer, CURSOR_PARAMETER],
        responses=get_page_serializer(PlanSerializer),
    )
    def get(self, request: MemberRequest) -> Response:
        """List meetups by start, or Vibe groups by distance. A page may be short or empty."""
        query = parse_input(PlanQuerySerializer, get_query_params(request))
        plans = selectors.get_nearby_plans(
            user=request.user, vibe_mode=query["vibe_mode"], radius_km=query["radius_km"]
        )
        ordering = ("distance", "id") if query["vibe_mode"] else ("starts_at", "id")
        rows, cursor = paginate(
            request, PlanFilter(query, plans).qs, ordering=ordering, page_size=PLAN_PAGE_SIZE
        )
        rosters = selectors.load_listed_rosters(
            plans=rows, user=request.user, member_limit=CARD_AVATAR_COUNT
        )
        return render_plan_page(rosters, cursor)

    @extend_schema(
        operation_id="createPlan",
        request=NewPlanSerializer,
        responses={201: PlanDetailSerializer, 200: PlanDetailSerializer},
    )
    def post(self, request: MemberRequest) -> Response:
        """Create a Plan. A repeated `clientId` returns the existing one with 200."""
        data = parse_input(NewPlanSerializer, request.data)
        aggregate, is_created = services.create_plan(
            host=request.user,
            client_id=data.pop("client_id"),
            copied_plan_id=data.pop("copied_plan_id", None),
            direct_channel_id=data.pop("direct_channel_id", None),
            draft=cast(services.PlanDraft, data),
        )
        return render_plan(request, aggregate, 201 if is_created else 200)


class MyPlansView(PlanView):
    @extend_schema(
        operation_id="listMyPlans",
        parameters=[MyPlansQuerySerializer, CURSOR_PARAMETER],
        responses=get_page_serializer(PlanSerializer),
    )
    def get(self, request: MemberRequest) -> Response:
        tab = parse_input(MyPlansQuerySerializer, get_query_params(request))["tab"]
        ordering = ("-sort_time" if tab == selectors.MyPlansTab.PAST else "sort_time", "id")
        plans = selectors.get_my_plans(user=request.user, tab=tab)
        rows, cursor = paginate(request, plans, ordering=ordering, page_size=PLAN_PAGE_SIZE)
        return render_plan_page(
            load_rosters(rows, request.user, member_limit=CARD_AVATAR_COUNT), cursor
        )


class PlanDetailView(PlanView):
    @extend_schema(operation_id="getPlan", responses=PlanDetailSerializer)
    def get(self, request: MemberRequest, plan_id: UUID) -> Response:
        aggregate = selectors.get_plan_for_user(plan_id=plan_id, user=request.user)
        return render_plan(request, aggregate)

    @extend_schema(
        operation_id="updatePlan", request=PlanChangesSerializer, responses=PlanDetailSerializer
    )
    def patch(self, request: MemberRequest, plan_id: UUID) -> Response:
        data = parse_input(PlanChangesSerializer, request.data, partial=True)
        changes = cast(services.PlanChanges, data)
        aggregate = services.update_plan(host=request.user, plan_id=plan_id, changes=changes)
        return render_plan(request, aggregate)


class CancelPlanView(PlanView):
    @extend_schema(operation_id="cancelPlan", request=None, responses=PlanDetailSerializer)
    def post(self, request: MemberRequest, plan_id: UUID) -> Response:
        aggregate = services.cancel_plan(host=request.user, plan_id=plan_id)
        return render_plan(request, aggregate)


class JoinPlanView(PlanView):
    @extend_schema(operation_id="joinPlan", request=None, responses=PlanDetailSerializer)
    def post(self, request: MemberRequest, plan_id: UUID) -> Response:
        aggregate = services.join_plan(user=request.user, plan_id=plan_id)
        return render_plan(request, aggregate)


class WaitlistView(PlanView):
    @extend_schema(operation_id="joinWaitlist", request=None, responses=PlanDetailSerializer)
    def post(self, request: MemberRequest, plan_id: UUID) -> Response:
        aggregate = services.join_waitlist(user=request.user, plan_id=plan_id)
        return render_plan(request, aggregate)


class LeavePlanView(PlanView):
    @extend_schema(operation_id="leavePlan", request=None, responses={204: None})
    def post(self, request: MemberRequest, plan_id: UUID) -> Response:
        """Give up a seat, a request, a waitlist position or an invitation."""
        services.leave_plan(user=request.user, plan_id=plan_id)
        return Response(status=204)


class ConfirmAttendanceView(PlanView):
    @extend_schema(operation_id="confirmAttendance", request=None, responses=PlanDetailSerializer)
    def post(self, request: MemberRequest, plan_id: UUID) -> Response:
        aggregate = services.confirm_attendance(user=request.user, plan_id=plan_id)
        return render_plan(request, aggregate)


class JoinRequestListView(PlanView):
    @extend_schema(
        operation_id="listJoinRequests",
        parameters=[CURSOR_PARAMETER],
        responses=get_page_serializer(JoinRequestSerializer),
    )
    def get(self, request: MemberRequest, plan_id: UUID) -> Response:
        requests = selectors.get_join_requests(plan_id=plan_id, host=request.user)
        rows, cursor = paginate(request, requests, ordering=("updated_at", "id"))
        serializer = JoinRequestSerializer(rows, many=True, context={"viewer": request.user})
        return Response({"results": serializer.data, "next": cursor})


class ApproveJoinRequestView(PlanView):
    @extend_schema(operation_id="approveJoinRequest", request=None, responses=PlanDetailSerializer)
    def post(self, request: MemberRequest, plan_id: UUID, user_id: UUID) -> Response:
        aggregate = services.approve_join_request(
            host=request.user, plan_id=plan_id, user_id=user_id
        )
        return render_plan(request, aggregate)


class DeclineJoinRequestView(PlanView):
    @extend_schema(operation_id="declineJoinRequest", request=None, responses=PlanDetailSerializer)
    def post(self, request: MemberRequest, plan_id: UUID, user_id: UUID) -> Response:
        aggregate = services.decline_join_request(
            host=request.user, plan_id=plan_id, user_id=user_id
        )
        return render_plan(request, aggregate)


class PlanMemberView(PlanView):
    @extend_schema(operation_id="removePlanMember", responses={200: PlanDetailSerializer})
    def delete(self, request: MemberRequest, plan_id: UUID, user_id: UUID) -> Response:
        aggregate = services.remove_member(host=request.user, plan_id=plan_id, user_id=user_id)
        return render_plan(request, aggregate)


class PeopleMetView(PlanView):
    @extend_schema(operation_id="listPeopleMet", responses=get_page_serializer(PersonMetSerializer))
    def get(self, request: MemberRequest, plan_id: UUID) -> Response:
        """List the other members of a past Plan. Capacity bounds them to one page."""
        people = selectors.get_people_met(plan_id=plan_id, user=request.user)
        serializer = PersonMetSerializer(people, many=True, context={"viewer": request.user})
        return Response({"results": serializer.data, "next": None})


class ApplyPlanPollView(PlanView):
    @extend_schema(operation_id="applyPlanPoll", request=None, responses=PlanDetailSerializer)
    def post(self, request: MemberRequest, plan_id: UUID, poll_id: UUID) -> Response:
        aggregate = services.apply_plan_poll(host=request.user, plan_id=plan_id, poll_id=poll_id)
        return render_plan(request, aggregate)
