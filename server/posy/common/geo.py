import math

EARTH_RADIUS_KM = 6371.0088


def round_coordinate(degrees: float) -> float:
    """Round to 2 decimals, about 1 km, so that no stored position is an address."""
    return round(degrees, 2)


def get_distance_km(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """Return the haversine distance between two positions in degrees."""
    haversine = (
        math.sin(math.radians(lat_b - lat_a) / 2) ** 2
        + math.cos(math.radians(lat_a))
        * math.cos(math.radians(lat_b))
        * math.sin(math.radians(lng_b - lng_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(1.0, haversine)))


def round_distance_km(distance_km: float) -> int:
    """Return the distance that members see: rounded up, and at least 1."""
    return max(1, math.ceil(distance_km))
