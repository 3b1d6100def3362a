from datetime import timedelta

import pytest
from django.utils import timezone

from posy.accounts.tests.factories import UserFactory
from posy.billing.tests.factories import PromotionFactory

pytestmark = pytest.mark.django_db


def get_titles(client):
    return [promotion["title"] for promotion in client.get("/promotions").json()["results"]]


def test_free_member_receives_promotions(api_client):
    PromotionFactory(title="Pottery class")

    assert get_titles(api_client(UserFactory())) == ["Pottery class"]


def test_premium_member_receives_no_promotions(api_client):
    PromotionFactory()
    user = UserFactory(premium_until=timezone.now() + timedelta(days=1))

    assert get_titles(api_client(user)) == []


def test_inactive_promotion_is_omitted(api_client):
    PromotionFactory(is_active=False)

    assert get_titles(api_client(UserFactory())) == []


def test_ended_promotion_is_omitted(api_client):
    PromotionFactory(ends_at=timezone.now())

    assert get_titles(api_client(UserFactory())) == []


def test_promotion_in_another_language_is_omitted(api_client):
    PromotionFactory(title="Café", language="es")
    PromotionFactory(title="Kaffee", language="de")

    assert get_titles(api_client(UserFactory(language="es"))) == ["Café"]
