from django.db import models

DISCOVERABLE = models.Q(state="verified", is_paused=False, is_auto_hidden=False)
RANKING_COLUMNS = ["interest_mask", "id", "suspended_until"]

# Each holds every column that `discovery.ranking` reads, so that ranking is an index-only scan.
DISCOVER_INDEXES = [
    # A search without filters decodes every entry in the radius, so its entries are narrow.
    models.Index(
        name="user_discoverable_position",
        fields=["lat", "lng"],
        include=RANKING_COLUMNS,
        condition=DISCOVERABLE,
    ),
    # The filter columns are keys because PostgreSQL tests keys before it decodes an entry.
    models.Index(
        name="user_discoverable",
        fields=["lat", "lng", "birth_date", "vibe", "verified_at"],
        include=RANKING_COLUMNS,
        condition=DISCOVERABLE,
    ),
]
