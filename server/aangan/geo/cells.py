"""Geohash cells and the distances between them.

Every distance runs between the centres of 7-character cells (about 150 m wide). With distances
between pins, three readings from different origins would locate a home exactly.
"""

import math
from typing import Any

import pygeohash

from aangan.models.base import GeohashCellMixin, Point

EARTH_RADIUS_KM = 6371.0088
CELL_PRECISION = 7
APPROXIMATE_PRECISION = 6


def snap_to_cell_center(point: Point, precision: int = CELL_PRECISION) -> Point:
    return Point(*pygeohash.decode(pygeohash.encode(point.lat, point.lng, precision)))


def approximate_location(point: Point) -> Point:
    """Return the centre of the 6-character cell (about 1.2 km by 0.6 km) around `point`."""
    return snap_to_cell_center(point, APPROXIMATE_PRECISION)


def assign_cell(record: GeohashCellMixin, point: Point) -> None:
    record.geohash = pygeohash.encode(point.lat, point.lng, CELL_PRECISION)
    record.cell_lat, record.cell_lng = snap_to_cell_center(point)


def apply_haversine(functions: Any, lat1: Any, lng1: Any, lat2: Any, lng2: Any) -> Any:
    """Return the distance in km: a float if `functions` is `math`, SQL if it is `func`."""
    lat_term = functions.pow(functions.sin(functions.radians(lat2 - lat1) * 0.5), 2)
    lng_term = functions.pow(functions.sin(functions.radians(lng2 - lng1) * 0.5), 2)
    lng_scale = functions.cos(functions.radians(lat1)) * functions.cos(functions.radians(lat2))
    return 2 * EARTH_RADIUS_KM * functions.asin(functions.sqrt(lat_term + lng_scale * lng_term))


def measure_distance_km(first: Point, second: Point) -> float:
    """Return the distance between the centres of the cells around two points."""
    return float(apply_haversine(math, *snap_to_cell_center(first), *snap_to_cell_center(second)))


def round_distance_km(distance_km: float) -> float:
    return round(distance_km, 1)
