"""The stand-in app store: sells the three products and signs their receipts."""

import uuid
from dataclasses import asdict, dataclass
from datetime import timedelta

import jwt
from django.urls import path
from django.utils import timezone
from rest_framework import serializers, status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from dev.store_keys import PRIVATE_KEY
from dev.views import DevView
from posy.accounts.authentication import SessionTokenAuthentication
from posy.accounts.models import User
from posy.billing.models import Period
from posy.billing.receipts import RECEIPT_ALGORITHM, RECEIPT_AUDIENCE
from posy.billing.selectors import has_used_trial
from posy.common.requests import MemberRequest
from posy.common.validation import parse_input


@dataclass(frozen=True)
class Product:
    id: str
    period: str
    price: float
    period_days: int
    trial_days: int = 0
    currency: str = "EUR"


PRODUCTS = {
    product.id: product
    for product in [
        Product("premium.weekly", Period.WEEKLY, price=4.99, period_days=7),
        Product("premium.monthly", Period.MONTHLY, price=11.99, period_days=30),
        Product("premium.annual", Period.ANNUAL, price=59.99, period_days=365, trial_days=7),
    ]
}


def sign_receipt(*, user: User, product: Product) -> dict[str, str]:
    is_trial = product.trial_days > 0 and not has_used_trial(user=user)
    day_count = product.trial_days if is_trial else product.period_days
    expires_at = (timezone.now() + timedelta(days=day_count)).isoformat()
    claims = {
        "aud": RECEIPT_AUDIENCE,
        "sub": str(user.id),
        "jti": str(uuid.uuid4()),
        "period": product.period,
        "is_trial": is_trial,
        "expires_at": expires_at,
    }
    receipt = jwt.encode(claims, jwt.Key.load(PRIVATE_KEY, RECEIPT_ALGORITHM))
    return {"receipt": receipt, "expires_at": expires_at}


class PurchaseSerializer(serializers.Serializer):
    product_id = serializers.ChoiceField(list(PRODUCTS))


class ProductListView(DevView):
    def get(self, request: Request) -> Response:
        return Response([asdict(product) for product in PRODUCTS.values()])


class PurchaseListView(DevView):
    authentication_classes = [SessionTokenAuthentication]
    permission_classes = [IsAuthenticated]

    def post(self, request: MemberRequest) -> Response:
        product = PRODUCTS[parse_input(PurchaseSerializer, request.data)["product_id"]]
        purchase = sign_receipt(user=request.user, product=product)
        return Response(purchase, status=status.HTTP_201_CREATED)


urlpatterns = [
    path("dev/store/products", ProductListView.as_view()),
    path("dev/store/purchases", PurchaseListView.as_view()),
]
