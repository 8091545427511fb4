import pygeohash
import pytest
from hypothesis import given
from hypothesis import strategies as st

from aangan.geo.cells import measure_distance_km
from aangan.geo.coverage import cover_circle
from aangan.models.base import Point
from tests.support.factories import HOME_LOCATION, create_job
from tests.support.geometry import compute_cell_center, compute_haversine_km, move_location
from tests.support.requests import update_user
from tests.support.strategies import BEARINGS_DEGREES, LOCATIONS

DISTANCES_KM = st.floats(0, 50)


def list_locations_in_cell(location):
    center = compute_cell_center(location)
    return [move_location(center, 0.07, bearing_degrees) for bearing_degrees in [0, 90, 180, 270]]


@given(origin=LOCATIONS, distance_km=DISTANCES_KM, bearing_degrees=BEARINGS_DEGREES)
def test_cell_distance_is_within_220_metres_of_pin_distance(origin, distance_km, bearing_degrees):
    target = move_location(origin, distance_km, bearing_degrees)

    cell_distance_km = measure_distance_km(Point(**origin), Point(**target))

    assert cell_distance_km == pytest.approx(compute_haversine_km(origin, target), abs=0.22)


@given(origin=LOCATIONS, distance_km=DISTANCES_KM, bearing_degrees=BEARINGS_DEGREES)
def test_exactly_one_range_covers_point_at_circle_boundary(origin, distance_km, bearing_degrees):
    target = move_location(origin, distance_km, bearing_degrees)
    geohash = pygeohash.encode(target["lat"], target["lng"], 7)

    ranges = cover_circle(Point(**origin), compute_haversine_km(origin, target) + 1e-6)

    assert sum(start <= geohash < end for start, end in ranges) == 1


async def test_job_pins_in_one_cell_report_same_distance(homeowner, professional):
    for location in list_locations_in_cell(HOME_LOCATION):
        await create_job(homeowner, location=location)

    feed_jobs = await professional.list_items("/jobs")

    assert len({job["distanceKm"] for job in feed_jobs}) == 1


async def test_viewer_pins_in_one_cell_report_same_distance(homeowner, professional):
    distances_km = set()
    for location in list_locations_in_cell(HOME_LOCATION):
        await update_user(homeowner, location=location)
        profile = await homeowner.get_json(f"/professionals/{professional.user_id}")
        distances_km.add(profile["distanceKm"])

    assert len(distances_km) == 1


async def test_both_parties_see_same_distance(homeowner, professional, job, application):
    views = [
        *await professional.list_items("/jobs"),
        await professional.get_json(f"/jobs/{job['id']}"),
        *await homeowner.list_items("/professionals"),
        await homeowner.get_json(f"/professionals/{professional.user_id}"),
    ]

    assert [view["distanceKm"] for view in views] == [application["distanceKm"]] * 4


async def test_approximate_location_is_center_of_six_character_cell(professional, job):
    cell_height, cell_width = 180 / 2**15, 360 / 2**15

    visible_job = await professional.get_json(f"/jobs/{job['id']}")

    assert visible_job["approximateLocation"] == {
        "lat": (HOME_LOCATION["lat"] // cell_height + 0.5) * cell_height,
        "lng": (HOME_LOCATION["lng"] // cell_width + 0.5) * cell_width,
    }
