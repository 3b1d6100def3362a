"""The keys that a profile is built from. The app translates them."""

from collections.abc import Iterable

from django.db import models

# An interest's index is its bit in `User.interest_mask`: append only, 63 entries at most.
INTERESTS = (
    *("coffee", "brunch", "cooking", "wine", "baking", "street_food", "tea", "plant_based"),
    *("hiking", "yoga", "running", "swimming", "cycling", "gym", "pilates", "climbing"),
    *("dancing", "surfing", "tennis", "team_sports"),
    *("books", "live_music", "art", "film", "theatre", "museums", "podcasts", "comedy"),
    *("festivals", "history"),
    *("photography", "writing", "crafts", "pottery", "singing", "fashion", "drawing", "diy"),
    *("travel", "camping", "beach", "gardening", "road_trips", "picnics", "markets", "walks"),
    *("board_games", "video_games", "karaoke", "quiz_nights", "nights_out", "languages"),
    *("dogs", "cats", "meditation", "volunteering", "parenting", "tech", "business", "astrology"),
)

INTEREST_GROUPS = {
    "food": INTERESTS[0:8],
    "movement": INTERESTS[8:20],
    "culture": INTERESTS[20:30],
    "creative": INTERESTS[30:38],
    "outdoors": INTERESTS[38:46],
    "social": INTERESTS[46:52],
    "lifestyle": INTERESTS[52:60],
}

INTEREST_BITS = {interest: 1 << index for index, interest in enumerate(INTERESTS)}

LANGUAGES = ("en", "es", "pt", "fr", "de", "it", "nl", "pl", "tr", "ar", "hi", "ja", "ko")


class Vibe(models.TextChoices):
    CHILL = "chill"
    ADVENTUROUS = "adventurous"
    CREATIVE = "creative"
    SOCIAL = "social"
    COSY = "cosy"
    ACTIVE = "active"
    CURIOUS = "curious"
    DRIVEN = "driven"


def encode_interests(interests: Iterable[str]) -> int:
    return sum(INTEREST_BITS[interest] for interest in set(interests))


def decode_interests(interest_mask: int) -> list[str]:
    return [interest for interest, bit in INTEREST_BITS.items() if interest_mask & bit]
