from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.response import Response
from rest_framework.views import APIView

from posy.billing.selectors import get_subscription, list_promotions
from posy.billing.serializers import PromotionSerializer, ReceiptSerializer, SubscriptionSerializer
from posy.billing.services import redeem_receipt
from posy.common.pagination import get_page_serializer
from posy.common.requests import MemberRequest
from posy.common.validation import parse_input

PromotionPageSerializer = get_page_serializer(PromotionSerializer)


class SubscriptionView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="get_subscription", responses=SubscriptionSerializer)
    def get(self, request: MemberRequest) -> Response:
        return Response(SubscriptionSerializer(get_subscription(user=request.user)).data)


class ReceiptListView(APIView):
    # She has already paid, so her receipt counts whatever the state of her account.
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="redeem_receipt", request=ReceiptSerializer, responses=SubscriptionSerializer
    )
    def post(self, request: MemberRequest) -> Response:
        data = parse_input(ReceiptSerializer, request.data)
        user = redeem_receipt(user=request.user, token=data["receipt"])
        return Response(SubscriptionSerializer(get_subscription(user=user)).data)


class PromotionListView(APIView):
    @extend_schema(operation_id="list_promotions", responses=PromotionPageSerializer)
    def get(self, request: MemberRequest) -> Response:
        promotions = list_promotions(user=request.user)
        return Response(PromotionPageSerializer({"results": promotions, "next": None}).data)
