from django.db import models

# Holds every column that `discovery.ranking` reads, so that ranking is an index-only scan.
# The filter columns are keys because PostgreSQL tests keys before it decodes an entry.
DISCOVER_INDEXES = [
    models.Index(
        name="user_discoverable",
        fields=["lat", "lng", "birth_date", "vibe", "verified_at"],
        include=["interest_mask", "id", "suspended_until"],
        condition=models.Q(state="verified", is_paused=False, is_auto_hidden=False),
    )
]
