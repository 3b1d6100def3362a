from datetime import date
from typing import Any

import pygeohash
from django.db import transaction
from django.utils import timezone

from posy.accounts.ages import compute_age
from posy.accounts.models import User, UserState
from posy.accounts.selectors import lock_user
from posy.common import limits
from posy.common.errors import ApiError
from posy.common.rate_limits import LOCATION_CHANGES, enforce_rate_limit
from posy.common.realtime import publish_event

GEOHASH_PRECISION = 6
# The only fields that a suspended or banned member may change.
DEVICE_FIELDS = {"language", "time_zone"}


def publish_account_change(user: User) -> None:
    publish_event([user.id], "account", {"user_id": user.id})


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    user = lock_user(user.id)
    if user.is_restricted and not changes.keys() <= DEVICE_FIELDS:
        raise ApiError("account_restricted", f"state={user.current_state}", status=403)

    values = dict(changes)
    if values.pop("has_accepted_guidelines", False) and user.guidelines_accepted_at is None:
        values["guidelines_accepted_at"] = timezone.now()
    # An unchanged row is not written: each write costs Discover its index-only scan.
    changed_values = {name: value for name, value in values.items() if getattr(user, name) != value}
    for name, value in changed_values.items():
        setattr(user, name, value)
    if "birth_date" in changed_values:
        _check_birth_date(user, changed_values["birth_date"])
    if changed_values:
        user.save()
    return user


@transaction.atomic
def update_location(*, user: User, lat: float, lng: float, city_name: str) -> User:
    """Store a position whose coordinates are already rounded."""
    user = lock_user(user.id)
    if (user.lat, user.lng, user.city_name) == (lat, lng, city_name):
        return user
    enforce_rate_limit(LOCATION_CHANGES, user.id)
    user.lat, user.lng, user.city_name = lat, lng, city_name
    user.location_geohash = pygeohash.encode(lat, lng, precision=GEOHASH_PRECISION)
    user.save(update_fields=["lat", "lng", "city_name", "location_geohash"])
    return user


def _check_birth_date(user: User, birth_date: date) -> None:
    # The date is locked in review too, so that a moderator approves the date that she saw.
    if user.state not in (UserState.ONBOARDING, UserState.REJECTED):
        raise _build_birth_date_error("birth_date_locked", f"birth_date is locked: {user.state}.")
    age = compute_age(birth_date, user.local_date)
    if age < limits.MIN_AGE:
        raise _build_birth_date_error("under_age", "You must be 18+")
    if age > limits.MAX_AGE:
        raise _build_birth_date_error("invalid_birth_date", f"age={age} exceeds {limits.MAX_AGE}.")


def _build_birth_date_error(code: str, detail: str) -> ApiError:
    return ApiError(code, detail, fields={"birth_date": code})
