from datetime import timedelta

import factory
from django.utils import timezone

from posy.accounts.tests.factories import UserFactory
from posy.discovery.models import Swipe, SwipeAction
from posy.discovery.quotas import get_swipe_quota
from posy.discovery.services import create_swipe


class PremiumUserFactory(UserFactory):
    premium_until = factory.LazyFunction(lambda: timezone.now() + timedelta(days=30))


class SwipeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Swipe

    from_user = factory.SubFactory(UserFactory)
    to_user = factory.SubFactory(UserFactory)
    action = SwipeAction.LIKE


def create_mutual_match(user, other_user):
    SwipeFactory(from_user=other_user, to_user=user)
    return create_swipe(user=user, target_id=other_user.id, action=SwipeAction.LIKE).match


def set_used_quota(user, used):
    quota = get_swipe_quota(user=user)
    quota.used = used
    quota.save()


def post_swipe(client, target, action="like"):
    return client.post("/swipes", {"toId": str(target.id), "action": action})
