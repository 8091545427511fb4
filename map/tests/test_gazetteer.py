import pytest

from aangan_map.gazetteer import build_gazetteer, find_parent_city, merge_duplicates
from tests.factories import create_office, create_place

BENGALURU = create_place("Bengaluru", kind="city", importance=8_000_000)


@pytest.mark.parametrize(("north_km", "expected"), [(10, "Bengaluru"), (30, "Karnataka")])
def test_region_depends_on_distance_from_city(north_km, expected):
    _, place = build_gazetteer([BENGALURU], [create_office("Hebbal", north_km)])

    assert place.region == expected


def test_find_parent_city_prefers_same_district_to_nearer_city():
    nearer_city = create_place("Tumakuru", 16, district="Tumakuru", importance=1_000_000)

    assert find_parent_city(create_place("Hebbal", 15), [nearer_city, BENGALURU]) == BENGALURU


def test_merge_duplicates_keeps_other_spelling_as_alias():
    places = [create_place("Borivli"), create_place("Borivali", north_km=1)]

    assert merge_duplicates(places) == [create_place("Borivli", aliases=("Borivali",))]


def test_merge_duplicates_keeps_distant_places_with_same_name():
    places = [create_place("Rampur"), create_place("Rampur", north_km=100)]

    assert merge_duplicates(places) == places
