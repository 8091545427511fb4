"""Creates the label layer."""

from collections import defaultdict

from shapely import Point

from aangan_map.geometry import calculate_median_location
from aangan_map.models import Feature, Location, Place
from aangan_map.tiles import DATA_ZOOMS, MAX_DATA_ZOOM

MIN_ZOOM_BY_KIND = {"suburb": 11, "village": 11, "locality": 13, "post_office": 14}
MIN_ZOOM_BY_POPULATION = {
    4_000_000: 4,
    1_000_000: 5,
    300_000: 6,
    100_000: 7,
    40_000: 8,
    15_000: 9,
    0: 10,
}
STATE_MIN_ZOOM = 5
STATE_DATA_ZOOMS = range(4, 6)
# These territories consist of distant exclaves, so no single label position is correct.
UNLABELED_STATES = {"Dadra and Nagar Haveli and Daman and Diu", "Puducherry"}


def create_labels(places: list[Place]) -> list[Feature]:
    return [*(_create_place_label(place) for place in places), *_create_state_labels(places)]


def get_min_zoom(place: Place) -> int:
    """Return the lowest display zoom at which place is labelled."""
    if place.kind in MIN_ZOOM_BY_KIND:
        return MIN_ZOOM_BY_KIND[place.kind]
    return min(
        zoom
        for population, zoom in MIN_ZOOM_BY_POPULATION.items()
        if place.importance >= population
    )


def _create_place_label(place: Place) -> Feature:
    min_zoom = get_min_zoom(place)
    # The renderer draws display zoom n from the tiles of data zoom n - 1.
    first_data_zoom = min(min_zoom - 1, MAX_DATA_ZOOM)
    return Feature(
        layer="label",
        geometry=Point(place.location),
        properties={"name": place.name, "kind": place.kind, "min_zoom": min_zoom},
        data_zooms=range(first_data_zoom, DATA_ZOOMS.stop),
    )


def _create_state_labels(places: list[Place]) -> list[Feature]:
    locations_by_state: dict[str, list[Location]] = defaultdict(list)
    for place in places:
        locations_by_state[place.state].append(place.location)
    return [
        Feature(
            layer="label",
            geometry=Point(calculate_median_location(locations)),
            properties={"name": state, "kind": "state", "min_zoom": STATE_MIN_ZOOM},
            data_zooms=STATE_DATA_ZOOMS,
        )
        for state, locations in locations_by_state.items()
        if state not in UNLABELED_STATES
    ]
