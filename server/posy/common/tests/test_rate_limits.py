from datetime import timedelta

import pytest
from django.utils import timezone

from posy.common.errors import ApiError
from posy.common.rate_limits import RateLimit, enforce_rate_limit

ONE_PER_HOUR = RateLimit("test", "1/hour")


def is_allowed(key):
    try:
        enforce_rate_limit(ONE_PER_HOUR, key)
    except ApiError:
        return False
    return True


def test_use_past_the_limit_is_refused_with_retry_after(time_machine):
    time_machine.move_to(1_800_000_000, tick=False)
    enforce_rate_limit(ONE_PER_HOUR, "a")

    with pytest.raises(ApiError) as error:
        enforce_rate_limit(ONE_PER_HOUR, "a")

    assert (error.value.status, error.value.headers) == (429, {"Retry-After": "3600"})


def test_keys_are_counted_separately():
    assert [is_allowed("a"), is_allowed("b"), is_allowed("a")] == [True, True, False]


def test_limit_resets_after_its_window(time_machine):
    enforce_rate_limit(ONE_PER_HOUR, "a")
    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    assert is_allowed("a")
