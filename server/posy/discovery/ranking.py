"""The Discover stack: most shared interests first, then nearest, then lowest id."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, F, Func, IntegerField, OuterRef, Q, QuerySet
from django.db.models.functions import Ceil
from django.utils import timezone

from posy.accounts.catalog import encode_interests
from posy.accounts.models import User
from posy.billing.selectors import require_premium
from posy.common import limits
from posy.common.errors import ApiError
from posy.common.geo_queries import build_bounding_box, build_distance_km
from posy.discovery.models import Swipe
from posy.discovery.selectors import get_discoverable_users

PAGE_SIZE = 20
SAMPLE_SIZE = 1000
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


def apply_profile_filters(
    users: QuerySet[User], filters: DiscoverFilters, today: date
) -> QuerySet[User]:
    if filters.min_age is not None:
        users = users.filter(birth_date__lte=subtract_years(today, filters.min_age))
    if filters.max_age is not None:
        users = users.filter(birth_date__gt=subtract_years(today, filters.max_age + 1))
    if filters.interests:
        matching_bits = F("interest_mask").bitand(encode_interests(filters.interests))
        users = users.alias(matching_bits=matching_bits).filter(matching_bits__gt=0)
    if filters.vibes:
        users = users.filter(vibe__in=filters.vibes)
    if filters.verified_recently:
        users = users.filter(verified_at__gte=timezone.now() - RECENT_VERIFICATION_PERIOD)
    return users


def get_candidates(viewer: User, filters: DiscoverFilters) -> QuerySet[User]:
    """Return everyone in `viewer`'s stack, annotated with `shared_count` and `distance_m`."""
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


def filter_ranked_after(candidates: QuerySet[User], rank: Rank) -> QuerySet[User]:
    return candidates.filter(
        Q(shared_count__lt=rank.shared_count)
        | Q(shared_count=rank.shared_count, distance_m__gt=rank.distance_m)
        | Q(shared_count=rank.shared_count, distance_m=rank.distance_m, id__gt=rank.id)
    )


def get_shared_count_bound(candidates: QuerySet[User], row_count: int) -> int:
    """Return a `shared_count` that at least `row_count` candidates reach, or 0.

    Nobody below the bound can be among the first `row_count`, so the order stays exact while
    PostgreSQL skips the distance, the exclusions and the sort for most of the radius.
    """
    # Ordering by the index's first column keeps the sample on the index-only scan.
    sample = candidates.order_by("lat").values_list("shared_count", flat=True)[:SAMPLE_SIZE]
    shared_counts: list[int] = sorted(sample, reverse=True)
    return shared_counts[row_count - 1] if len(shared_counts) >= row_count else 0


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
    row_count = PAGE_SIZE + 1
    rows = (
        candidates.filter(shared_count__gte=get_shared_count_bound(candidates, row_count))
        .order_by("-shared_count", "distance_m", "id")
        .values_list("shared_count", "distance_m", "id")[:row_count]
    )
    ranks = [Rank(shared_count, int(distance_m), id_) for shared_count, distance_m, id_ in rows]
    page_ranks = ranks[:PAGE_SIZE]
    users_by_id = User.objects.in_bulk([rank.id for rank in page_ranks])
    next_cursor = page_ranks[-1] if len(ranks) == row_count else None
    return [users_by_id[rank.id] for rank in page_ranks], next_cursor
