"""Holds the optimized query equal to a plain Python statement of the Discover rules."""

import math
from datetime import date
from unittest.mock import patch

from hypothesis import given, settings
from hypothesis import strategies as st
from hypothesis.extra.django import TestCase

from posy.accounts.catalog import INTERESTS
from posy.accounts.models import Block, User
from posy.accounts.tests.factories import UserFactory
from posy.common.geo import get_distance_km
from posy.discovery import ranking
from posy.discovery.models import Swipe
from posy.discovery.ranking import DiscoverFilters, get_discover_page
from posy.discovery.tests.factories import PremiumUserFactory

# Lisbon, both sides of the 180th meridian, Svalbard, and next to each pole.
CENTRES = [(38.72, -9.14), (-16.8, 179.95), (65.0, -179.9), (78.22, 15.63), (89.7, 0), (-89.9, 170)]
# Few interests make ties common. The last one is the highest bit of the mask.
INTEREST_POOL = [*INTERESTS[:6], INTERESTS[-1]]
VIBE_POOL = ["chill", "cosy", "social"]
RELATIONS = [*["none"] * 8, "swiped", "blocker", "blocked", "paused", "pending"]

filter_strategy = st.builds(
    DiscoverFilters,
    radius_km=st.sampled_from([100, 50, 25, 7]),
    min_age=st.none() | st.integers(18, 30),
    max_age=st.none() | st.integers(35, 50),
    interests=st.lists(st.sampled_from(INTEREST_POOL), max_size=2),
    vibes=st.lists(st.sampled_from(VIBE_POOL), max_size=2),
)


def build_member(random, centre, radius_km):
    """Return an unsaved member within about 1.2 radii of `centre` on each axis."""
    lat_spread = 1.2 * radius_km / 111
    lng_spread = min(180, lat_spread / math.cos(math.radians(centre[0])))
    lat = max(-90, min(90, centre[0] + random.uniform(-lat_spread, lat_spread)))
    lng = (centre[1] + random.uniform(-lng_spread, lng_spread) + 180) % 360 - 180
    member = UserFactory.build(
        lat=round(lat, 2),
        lng=round(lng, 2),
        interests=random.sample(INTEREST_POOL, random.randint(3, 5)),
        vibe=random.choice(VIBE_POOL),
        birth_date=date(random.randint(1970, 2005), random.randint(1, 12), random.randint(1, 28)),
    )
    member.relation = random.choice(RELATIONS)
    member.is_paused = member.relation == "paused"
    member.state = "pending_review" if member.relation == "pending" else "verified"
    return member


def save_members(viewer, members):
    User.objects.bulk_create(members)
    for member in members:
        if member.relation == "swiped":
            Swipe.objects.create(from_user=viewer, to_user=member, action="pass")
        elif member.relation == "blocker":
            Block.objects.create(blocker=member, blocked=viewer)
        elif member.relation == "blocked":
            Block.objects.create(blocker=viewer, blocked=member)


def rank_in_python(viewer, members, filters):
    def get_distance_m(member):
        return math.ceil(get_distance_km(viewer.lat, viewer.lng, member.lat, member.lng) * 1000)

    def get_sort_key(member):
        shared_count = len(set(member.interests) & set(viewer.interests))
        return -shared_count, get_distance_m(member), member.id

    candidates = [
        member
        for member in members
        if member.relation == "none"
        and get_distance_m(member) <= filters.radius_km * 1000
        and (filters.min_age or 0) <= member.age <= (filters.max_age or 200)
        and (not filters.interests or set(filters.interests) & set(member.interests))
        and (not filters.vibes or member.vibe in filters.vibes)
    ]
    return sorted(candidates, key=get_sort_key)


def read_all_pages(viewer, filters):
    members, cursor = get_discover_page(viewer=viewer, filters=filters)
    while cursor:
        page, cursor = get_discover_page(viewer=viewer, filters=filters, cursor=cursor)
        members += page
    return members


class TestRanking(TestCase):
    # Small sizes make 60 members exercise the sampled bound and several cursors.
    @patch.multiple(ranking, PAGE_SIZE=4, SAMPLE_SIZE=10)
    @settings(max_examples=40)
    @given(st.sampled_from(CENTRES), filter_strategy, st.randoms(use_true_random=True))
    def test_pages_equal_the_python_reference(self, centre, filters, random):
        viewer = PremiumUserFactory(
            lat=centre[0], lng=centre[1], interests=random.sample(INTEREST_POOL, 4)
        )
        members = [build_member(random, centre, filters.radius_km) for _ in range(60)]
        save_members(viewer, members)

        assert read_all_pages(viewer, filters) == rank_in_python(viewer, members, filters)
