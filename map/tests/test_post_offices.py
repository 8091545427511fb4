import pytest
from shapely import box

from aangan_map.models import Location
from aangan_map.post_offices import drop_shared_locations, select_reliable_offices
from tests.factories import create_office

LAND = box(77.55, 12, 78, 14)


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"is_branch": True}, id="branch"),
        pytest.param({"is_suspect": True}, id="suspect"),
        pytest.param({"location": Location(77.59, 12.97)}, id="rounded"),
        pytest.param({"location": Location(77.5012, 12.9721)}, id="offshore"),
        pytest.param({"north_km": 40}, id="distance_outlier"),
        pytest.param({"district": "Mysuru"}, id="neighbor_mismatch"),
    ],
)
def test_select_reliable_offices_drops_unreliable_office(overrides):
    expected = [create_office(f"Office{index}", north_km=index) for index in range(1, 8)]

    assert (
        select_reliable_offices([*expected, create_office("Hebbal", **overrides)], LAND) == expected
    )


def test_drop_shared_locations_drops_unrelated_offices():
    assert drop_shared_locations([create_office("Adyar"), create_office("Guindy")]) == []


def test_drop_shared_locations_keeps_offices_of_one_neighborhood():
    offices = [create_office("Gomti Nagar"), create_office("Gomti Nagar Extension")]

    assert drop_shared_locations(offices) == offices
