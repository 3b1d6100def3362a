import os
from contextlib import contextmanager

from django.db import transaction
from hypothesis import HealthCheck, Phase, settings

from tests.reliability.processes import SERVER_DIRECTORY

SCHEMA_PATH = SERVER_DIRECTORY / "openapi.yaml"

FUZZING_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZING_EXAMPLE_COUNT", "6")),
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def build_nested_list(depth):
    nested = []
    for _ in range(depth):
        nested = [nested]
    return nested


EXTREME_VALUES = [
    "a\x00b",
    "a\ud800",
    10**400,
    -(2**63) - 1,
    1e308,
    "9999-12-31T23:59:59-23:59",
    "0001-01-01T00:00:00Z",
    build_nested_list(200),
    {"\ud800": None},
    None,
]


def use_known_ids(fields, ids):
    return {name: ids.get(name, value) for name, value in fields.items()}


def generate_extreme_variants(value):
    """Yield copies of `value` in which one nested value at a time is an extreme one."""
    yield from EXTREME_VALUES
    if isinstance(value, dict):
        for name, child in value.items():
            yield from ({**value, name: variant} for variant in generate_extreme_variants(child))
    elif isinstance(value, list) and value:
        yield from ([variant, *value[1:]] for variant in generate_extreme_variants(value[0]))


@contextmanager
def roll_back_changes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
