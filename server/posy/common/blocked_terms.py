import unicodedata

import regex
from django.core.cache.backends.locmem import LocMemCache
from django.db.models.signals import post_delete, post_save
from django.dispatch import receiver

from posy.common.models import BlockedTerm

# Every chat message is checked, so each process caches the list. A change takes effect at once
# in the process that makes it, and within this timeout in the others.
TERM_CACHE_TIMEOUT_SECONDS = 10
term_cache = LocMemCache("blocked-terms", {"TIMEOUT": TERM_CACHE_TIMEOUT_SECONDS})


@receiver([post_save, post_delete], sender=BlockedTerm)
def clear_term_cache(**signal_arguments: object) -> None:
    term_cache.clear()


def load_terms() -> list[str]:
    return list(BlockedTerm.objects.values_list("term", flat=True))


def normalize_term(text: str) -> str:
    """Return the form in which terms are stored and text is compared."""
    folded = unicodedata.normalize("NFKC", text).casefold()
    return " ".join(regex.sub(r"\p{Default_Ignorable_Code_Point}", "", folded).split())


def contains_blocked_term(text: str) -> bool:
    """Return whether `text` holds a blocked term as whole words, ignoring case."""
    normalized_text = normalize_term(text)
    if not normalized_text:
        return False
    return any(
        regex.search(rf"(?<!\w){regex.escape(term)}(?!\w)", normalized_text)
        for term in term_cache.get_or_set("terms", load_terms) or []
        if term in normalized_text
    )
