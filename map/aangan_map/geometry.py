import math
from collections.abc import Sequence
from statistics import median

from shapely import Point, STRtree

from aangan_map.models import Location

KM_PER_DEGREE = 111.2


def calculate_distance_km(start: Location, end: Location) -> float:
    """Equirectangular approximation, adequate for distances within a state."""
    longitude_scale = math.cos(math.radians((start.lat + end.lat) / 2))
    return KM_PER_DEGREE * math.hypot(end.lat - start.lat, (end.lng - start.lng) * longitude_scale)


def calculate_median_location(locations: Sequence[Location]) -> Location:
    return Location(
        median(location.lng for location in locations),
        median(location.lat for location in locations),
    )


class LocationIndex:
    def __init__(self, locations: Sequence[Location]) -> None:
        self._locations = locations
        self._tree = STRtree([Point(location) for location in locations])

    def find_within(self, center: Location, radius_km: float) -> list[int]:
        """Return the indexes of the locations within radius_km of center, nearest first."""
        radius_degrees = radius_km / KM_PER_DEGREE / math.cos(math.radians(center.lat))
        distances_km = {
            index: calculate_distance_km(center, self._locations[index])
            for index in self._tree.query(Point(center), "dwithin", radius_degrees).tolist()
        }
        indexes = [index for index, distance in distances_km.items() if distance <= radius_km]
        return sorted(indexes, key=lambda index: (distances_km[index], index))
