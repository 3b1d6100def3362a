import unicodedata

import regex
from django.db.models import F, Value
from django.db.models.lookups import Contains

from posy.common.models import BlockedTerm


def normalize_term(text: str) -> str:
    """Return the form in which terms are stored and text is compared."""
    folded = unicodedata.normalize("NFKC", text).casefold()
    return " ".join(regex.sub(r"\p{Default_Ignorable_Code_Point}", "", folded).split())


def contains_blocked_term(text: str) -> bool:
    """Return whether `text` holds a blocked term as whole words, ignoring case."""
    normalized_text = normalize_term(text)
    if not normalized_text:
        return False
    substrings = BlockedTerm.objects.filter(Contains(Value(normalized_text), F("term")))
    return any(
        regex.search(rf"(?<!\w){regex.escape(term)}(?!\w)", normalized_text)
        for term in substrings.values_list("term", flat=True)
    )
