"""Reference geometry that shares no code with `aangan.geo` or its geohash library."""

import math

from tests.support.factories import KM_PER_LATITUDE_DEGREE

EARTH_RADIUS_KM = 6371.0088
# A 7-character geohash has 17 bits of latitude and 18 of longitude: 180 / 2**17 == 360 / 2**18.
CELL_SIZE_DEGREES = 180 / 2**17


def compute_cell_center(location):
    return {
        axis: (degrees // CELL_SIZE_DEGREES + 0.5) * CELL_SIZE_DEGREES
        for axis, degrees in location.items()
    }


def compute_haversine_km(first, second):
    lat_term = math.sin(math.radians(second["lat"] - first["lat"]) / 2) ** 2
    lng_term = math.sin(math.radians(second["lng"] - first["lng"]) / 2) ** 2
    lng_scale = math.cos(math.radians(first["lat"])) * math.cos(math.radians(second["lat"]))
    haversine = lat_term + lng_scale * lng_term
    return 2 * EARTH_RADIUS_KM * math.atan2(math.sqrt(haversine), math.sqrt(1 - haversine))


def compute_cell_distance_km(first, second):
    return compute_haversine_km(compute_cell_center(first), compute_cell_center(second))


def move_location(location, distance_km, bearing_degrees):
    distance_degrees = distance_km / KM_PER_LATITUDE_DEGREE
    bearing = math.radians(bearing_degrees)
    lng_scale = math.cos(math.radians(location["lat"]))
    return {
        "lat": location["lat"] + distance_degrees * math.cos(bearing),
        "lng": location["lng"] + distance_degrees * math.sin(bearing) / lng_scale,
    }
