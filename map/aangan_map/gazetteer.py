"""Merges settlements and post offices into one ranked list of places."""

import math
from collections import defaultdict
from dataclasses import replace

from aangan_map.geometry import calculate_distance_km
from aangan_map.models import Place, PlaceKind, PostOffice
from aangan_map.names import (
    create_phonetic_key,
    create_search_key,
    has_caste_slur,
    is_generic_name,
    is_institution,
    remove_region_suffix,
)

# Gives a radius of 4.6 km for a population of 100,000 and 22 km for 10 million.
CITY_RADIUS_FACTOR = 0.1
# A city of this size, such as Thane or Howrah, is never a suburb of a larger one.
MIN_INDEPENDENT_POPULATION = 1_000_000
MAX_SUBURB_POPULATION_SHARE = 0.4
CITY_TO_NEIGHBORHOOD_RATIO = 200
SAME_NAME_RADIUS_KM = 20
SIMILAR_NAME_RADIUS_KM = 4


def build_gazetteer(settlements: list[Place], offices: list[PostOffice]) -> list[Place]:
    """Return the distinct places, most important first."""
    cities: list[Place] = []
    places = []
    for settlement in _sort_by_importance(settlements):
        city = find_parent_city(settlement, cities)
        if city and _is_suburb_sized(settlement, city):
            places.append(_convert_to_neighborhood(settlement, city, "suburb"))
            continue
        places.append(settlement)
        if settlement.kind == "city":
            cities.append(settlement)

    # Settlements precede offices, so merge_duplicates keeps GeoNames' coordinates.
    places += _sort_by_importance([_convert_office(office, cities) for office in offices])
    places = [
        place for place in places if not (has_caste_slur(place.name) or is_generic_name(place.name))
    ]
    return _sort_by_importance(merge_duplicates(places))


def find_parent_city(place: Place, cities: list[Place]) -> Place | None:
    """Return the city whose radius contains place, preferring one in the same district."""

    def calculate_relative_distance(city: Place) -> float:
        radius_km = CITY_RADIUS_FACTOR * math.cbrt(city.importance)
        return calculate_distance_km(city.location, place.location) / radius_km

    return min(
        (
            city
            for city in cities
            if city.state == place.state and calculate_relative_distance(city) <= 1
        ),
        key=lambda city: (city.district != place.district, calculate_relative_distance(city)),
        default=None,
    )


def merge_duplicates(places: list[Place]) -> list[Place]:
    """Keep the first of each set of duplicates, with the other names as its aliases."""
    merged: list[Place] = []
    indexes_by_key: dict[str, list[int]] = defaultdict(list)
    for place in places:
        candidates = indexes_by_key[create_phonetic_key(place.name)]
        index = next((index for index in candidates if _is_duplicate(place, merged[index])), None)
        if index is None:
            for name in (place.name, *place.aliases):
                indexes_by_key[create_phonetic_key(name)].append(len(merged))
            merged.append(place)
        else:
            merged[index] = replace(merged[index], aliases=(*merged[index].aliases, place.name))
    return merged


def _is_suburb_sized(settlement: Place, city: Place) -> bool:
    max_population = min(MIN_INDEPENDENT_POPULATION, city.importance * MAX_SUBURB_POPULATION_SHARE)
    return settlement.importance < max_population


def _is_duplicate(place: Place, original: Place) -> bool:
    original_keys = {create_search_key(name) for name in (original.name, *original.aliases)}
    has_same_name = create_search_key(place.name) in original_keys
    is_in_other_city = place.city_name not in (None, original.city_name, original.name)
    radius_km = (
        SAME_NAME_RADIUS_KM if has_same_name and not is_in_other_city else SIMILAR_NAME_RADIUS_KM
    )
    return calculate_distance_km(place.location, original.location) <= radius_km


def _convert_office(office: PostOffice, cities: list[Place]) -> Place:
    place = Place(
        name=remove_region_suffix(office.name, office.district),
        kind="village",
        location=office.location,
        district=office.district,
        state=office.state,
        importance=office.pincode_office_count,
    )
    if is_institution(place.name):
        return replace(place, kind="post_office", importance=0)
    city = find_parent_city(place, cities)
    if city is None:
        return place if office.has_delivery else replace(place, kind="locality", importance=0)
    return _convert_to_neighborhood(place, city, "suburb" if office.has_delivery else "locality")


def _convert_to_neighborhood(place: Place, city: Place, kind: PlaceKind) -> Place:
    estimated_population = city.importance // CITY_TO_NEIGHBORHOOD_RATIO
    if kind == "locality":
        estimated_population //= 2
    return replace(
        place,
        name=remove_region_suffix(place.name, city.name),
        kind=kind,
        city_name=city.name,
        importance=max(place.importance, estimated_population),
    )


def _sort_by_importance(places: list[Place]) -> list[Place]:
    return sorted(places, key=lambda place: (-place.importance, place.name, place.location))
