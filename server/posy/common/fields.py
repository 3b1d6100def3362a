import math
from typing import Any

from rest_framework import serializers

from posy.common.blocked_terms import contains_blocked_term
from posy.common.geo import round_coordinate
from posy.common.text import count_graphemes, normalize_text

# The longest emoji sequence has 10 code points. The bound refuses stacks of combining marks.
MAX_CODE_POINTS_PER_GRAPHEME = 10


class TextField(serializers.CharField):
    """Text typed by a member. With `public`, text that holds a blocked term is refused."""

    default_error_messages = {
        "too_long": "The text exceeds max_graphemes={max_graphemes}.",
        "blocked_term": "The text contains a blocked term.",
    }

    def __init__(
        self, *, max_graphemes: int, multiline: bool = False, public: bool = False, **kwargs: Any
    ) -> None:
        kwargs.setdefault("help_text", f"At most {max_graphemes} grapheme clusters.")
        super().__init__(**kwargs)
        self.max_graphemes = max_graphemes
        self.multiline = multiline
        self.public = public

    def to_internal_value(self, data: Any) -> str:
        text = normalize_text(super().to_internal_value(data), multiline=self.multiline)
        if not text and not self.allow_blank:
            self.fail("blank")
        if (
            len(text) > self.max_graphemes * MAX_CODE_POINTS_PER_GRAPHEME
            or count_graphemes(text) > self.max_graphemes
        ):
            self.fail("too_long", max_graphemes=self.max_graphemes)
        return text

    def run_validators(self, value: Any) -> None:
        # The inherited validators refuse lone surrogates, which PostgreSQL cannot receive.
        super().run_validators(value)
        if self.public and contains_blocked_term(value):
            self.fail("blocked_term")


class CoordinateField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        degrees = super().to_internal_value(data)
        if not math.isfinite(degrees):
            self.fail("invalid")
        return round_coordinate(degrees)


class LatitudeField(CoordinateField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(CoordinateField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)
