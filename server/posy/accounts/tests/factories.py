from datetime import date

import factory
from django.utils import timezone

from posy.accounts.models import Moderator, User, UserState


class UserFactory(factory.django.DjangoModelFactory):
    """A verified member in Lisbon."""

    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"member{index}@example.com")
    state = UserState.VERIFIED
    first_name = "Ana"
    birth_date = date(1995, 6, 15)
    is_woman_confirmed = True
    guidelines_accepted_at = factory.LazyFunction(timezone.now)
    verified_at = factory.LazyFunction(timezone.now)
    bio = "New in town."
    vibe = "chill"
    interests = ("coffee", "hiking", "books")
    lat = 38.72
    lng = -9.14
    city_name = "Lisbon"
    time_zone = "Europe/Lisbon"


class ModeratorFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Moderator

    email = factory.Sequence(lambda index: f"moderator{index}@example.com")
    name = "Moderator"
