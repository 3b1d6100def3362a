"""The Discover stack: most shared interests first, then nearest, then lowest id."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple, TypedDict
from uuid import UUID

from django.db.models import Exists, F, Func, IntegerField, OuterRef, Q, QuerySet
from django.db.models.functions import Ceil
from django.db.models.lookups import GreaterThan
from django.utils import timezone
from django_stubs_ext import WithAnnotations

from posy.accounts.catalog import INTEREST_BITS, encode_interests
from posy.accounts.models import User
from posy.billing.selectors import require_premium
from posy.common import limits
from posy.common.errors import ApiError
from posy.common.geo_queries import build_bounding_box, build_distance_km
from posy.discovery.models import Swipe
from posy.discovery.selectors import get_discoverable_users

PAGE_SIZE = 20
SAMPLE_SIZE = 1000
# A shared count that two sampled members reach very likely fills a page in a large city.
LIKELY_SAMPLE_INDEX = 1
RECENT_VERIFICATION_PERIOD = timedelta(days=30)


@dataclass(frozen=True)
class DiscoverFilters:
    radius_km: int = limits.DEFAULT_RADIUS_KM
    min_age: int | None = None
    max_age: int | None = None
    interests: Sequence[str] = ()
    vibes: Sequence[str] = ()
    verified_recently: bool = False

    @property
    def has_premium_filter(self) -> bool:
        return bool(self.interests or self.vibes or self.verified_recently)


class RankAnnotations(TypedDict):
    shared_count: int
    distance_m: float


Candidates = QuerySet[WithAnnotations[User, RankAnnotations]]


class Rank(NamedTuple):
    """A member's sort key. The last rank of a page is the cursor of the next."""

    shared_count: int
    distance_m: int
    id: UUID


class BitCount(Func):
    template = "bit_count((%(expressions)s)::bit(64))"
    output_field = IntegerField()


def subtract_years(day: date, year_count: int) -> date:
    """Return the latest birth date of someone who is `year_count` years old on `day`."""
    try:
        return day.replace(year=day.year - year_count)
    except ValueError:
        return date(day.year - year_count, 2, 28)


def build_interest_overlap(interests: Sequence[str]) -> GreaterThan:
    """Return a condition that holds for a member with any of `interests`."""
    return GreaterThan(F("interest_mask").bitand(encode_interests(interests)), 0)


def apply_profile_filters(
    users: QuerySet[User], filters: DiscoverFilters, today: date
) -> QuerySet[User]:
    if filters.min_age is not None:
        users = users.filter(birth_date__lte=subtract_years(today, filters.min_age))
    if filters.max_age is not None:
        users = users.filter(birth_date__gt=subtract_years(today, filters.max_age + 1))
    if filters.interests:
        users = users.filter(build_interest_overlap(filters.interests))
    if filters.vibes:
        users = users.filter(vibe__in=filters.vibes)
    if filters.verified_recently:
        users = users.filter(verified_at__gte=timezone.now() - RECENT_VERIFICATION_PERIOD)
    return users


def get_candidates(viewer: User, filters: DiscoverFilters) -> Candidates:
    """Return everyone in `viewer`'s stack."""
    if viewer.lat is None or viewer.lng is None:
        raise ApiError("location_required", "The member has no location.", status=409)
    return (
        apply_profile_filters(get_discoverable_users(viewer=viewer), filters, viewer.local_date)
        .filter(build_bounding_box(viewer.lat, viewer.lng, filters.radius_km))
        .exclude(id=viewer.id)
        .exclude(Exists(Swipe.objects.filter(from_user=viewer, to_user=OuterRef("id"))))
        .annotate(
            shared_count=BitCount(F("interest_mask").bitand(viewer.interest_mask)),
            # Whole metres keep floating-point noise out of the order and the cursor.
            distance_m=Ceil(build_distance_km(viewer.lat, viewer.lng) * 1000),
        )
        .filter(distance_m__lte=filters.radius_km * 1000)
    )


def filter_ranked_after(candidates: Candidates, rank: Rank) -> Candidates:
    return candidates.filter(
        Q(shared_count__lt=rank.shared_count)
        | Q(shared_count=rank.shared_count, distance_m__gt=rank.distance_m)
        | Q(shared_count=rank.shared_count, distance_m=rank.distance_m, id__gt=rank.id)
    )


def sample_interest_masks(candidates: Candidates) -> list[int]:
    # Unordered, so that the scan stops as soon as the sample is full.
    sample = candidates.values_list("interest_mask", flat=True)[:SAMPLE_SIZE]
    # A cursor never starts parallel workers, which would take longer than the sample itself.
    return list(sample.iterator())


def estimate_min_shared_counts(viewer: User, sample: list[int], row_count: int) -> list[int]:
    """Return the minimum shared counts to try. The last is certain to admit the first rows."""
    counts = sorted(((mask & viewer.interest_mask).bit_count() for mask in sample), reverse=True)
    certain_count = counts[row_count - 1] if len(counts) >= row_count else 0
    if len(counts) < SAMPLE_SIZE:
        return [certain_count]
    return sorted({counts[LIKELY_SAMPLE_INDEX], certain_count}, reverse=True)


def sort_rarest_first(interests: list[str], sample: list[int]) -> list[str]:
    def count_occurrences(interest: str) -> int:
        return sum(1 for mask in sample if mask & INTEREST_BITS[interest])

    return sorted(interests, key=count_occurrences)


def filter_min_shared_count(
    candidates: Candidates, interests: list[str], min_shared_count: int
) -> Candidates:
    if min_shared_count == 0:
        return candidates
    # Whoever lacks at most n of `interests` has one of the first n + 1. That test costs less than
    # `bit_count`, and rejects the most rows when `interests` starts with the rarest.
    max_missing_count = len(interests) - min_shared_count
    overlap = build_interest_overlap(interests[: max_missing_count + 1])
    return candidates.filter(overlap, shared_count__gte=min_shared_count)


def get_top_ranks(candidates: Candidates, viewer: User, row_count: int) -> list[Rank]:
    """Return the first `row_count` ranks.

    If that many candidates reach a minimum shared count, nobody below it can be among them. The
    order is thus exact, while PostgreSQL skips the distance and the sort for most of the radius.
    """
    sample = sample_interest_masks(candidates)
    interests = sort_rarest_first(viewer.interests, sample)
    for min_shared_count in estimate_min_shared_counts(viewer, sample, row_count):
        rows = list(
            filter_min_shared_count(candidates, interests, min_shared_count)
            .order_by("-shared_count", "distance_m", "id")
            .values_list(*Rank._fields)[:row_count]
        )
        if len(rows) == row_count:
            break
    return [Rank(shared_count, int(distance_m), id_) for shared_count, distance_m, id_ in rows]


def get_discover_page(
    *, viewer: User, filters: DiscoverFilters, cursor: Rank | None = None
) -> tuple[list[User], Rank | None]:
    """Return the members ranked after `cursor`, and the cursor of the next page."""
    if filters.has_premium_filter:
        require_premium(user=viewer, feature="advanced_filters")
    candidates = get_candidates(viewer, filters)
    if cursor:
        candidates = filter_ranked_after(candidates, cursor)

    # The extra row shows whether another page exists.
    ranks = get_top_ranks(candidates, viewer, PAGE_SIZE + 1)
    page_ranks = ranks[:PAGE_SIZE]
    users_by_id = User.objects.in_bulk([rank.id for rank in page_ranks])
    next_cursor = page_ranks[-1] if len(ranks) > PAGE_SIZE else None
    return [users_by_id[rank.id] for rank in page_ranks], next_cursor
