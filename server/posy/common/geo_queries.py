"""ORM expressions for radius searches on a model with `lat` and `lng` columns in degrees."""

import math

from django.db.models import Expression, F, FloatField, Func, Q
from django.db.models.functions import Cos, Radians

from posy.common.geo import EARTH_RADIUS_KM


def build_bounding_box(lat: float, lng: float, radius_km: float) -> Q:
    """Return an indexable condition that holds for every position within `radius_km`."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    lat_delta = math.degrees(angular_radius)
    lat_range = Q(lat__range=(lat - lat_delta, lat + lat_delta))
    # A circle that contains a pole contains every longitude.
    if abs(lat) + lat_delta >= 90:
        return lat_range

    lng_delta = math.degrees(math.asin(math.sin(angular_radius) / math.cos(math.radians(lat))))
    west, east = lng - lng_delta, lng + lng_delta
    if west < -180:
        return lat_range & (Q(lng__gte=west + 360) | Q(lng__lte=east))
    if east > 180:
        return lat_range & (Q(lng__gte=west) | Q(lng__lte=east - 360))
    return lat_range & Q(lng__range=(west, east))


class Haversine(Func):
    """sin²(degrees / 2). One function, because the ORM copies every node of an expression."""

    template = "POWER(SIN(RADIANS(%(expressions)s) / 2), 2)"
    output_field = FloatField()


class HaversineDistanceKm(Func):
    """The distance whose central angle has the given haversine."""

    template = f"({2 * EARTH_RADIUS_KM} * ASIN(SQRT(LEAST(%(expressions)s, 1.0))))"
    output_field = FloatField()


def build_distance_km(lat: float, lng: float) -> Expression:
    """Return `geo.get_distance_km` from the given position as an SQL expression."""
    lng_scale = math.cos(math.radians(lat)) * Cos(Radians("lat"))
    return HaversineDistanceKm(Haversine(F("lat") - lat) + lng_scale * Haversine(F("lng") - lng))
