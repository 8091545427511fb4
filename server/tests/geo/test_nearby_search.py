"""Compares every page of the job feed and the professional search with a brute-force scan."""

from random import Random

from hypothesis import example, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from aangan.models import Job, ProfessionalProfile
from aangan.pagination import PAGE_SIZE
from tests.support.geometry import compute_cell_distance_km, move_location
from tests.support.records import (
    build_job_record,
    build_profile_record,
    execute_statement,
    insert_records,
)
from tests.support.requests import update_radius, update_user
from tests.support.strategies import LOCATIONS

CATEGORIES = ["cook", "driver"]
PAY_PERIODS = ["month", "visit"]
BUDGETS = [9999, 10000, 10001]
CELL_CORNER = {"lat": 22.5, "lng": 78.75}

RADII_KM = st.integers(1, 50)
SEARCH_FILTERS = st.fixed_dictionaries({}, optional={"category": st.sampled_from(CATEGORIES)})
FEED_FILTERS = st.fixed_dictionaries(
    {},
    optional={
        "category": st.sampled_from(CATEGORIES),
        "payPeriod": st.sampled_from(PAY_PERIODS),
        "minPay": st.sampled_from(BUDGETS),
        "maxDistanceKm": st.floats(0.01, 60),
    },
)


def generate_locations(random, origin, radius_km):
    """Return points near the origin, across the circle, at its boundary, and tied in one cell."""
    distances_km = [random.uniform(0, 0.5) for _ in range(15)]
    distances_km += [random.uniform(0, 1.3 * radius_km) for _ in range(30)]
    distances_km += [radius_km + random.uniform(-0.15, 0.15) for _ in range(15)]
    locations = [
        move_location(origin, distance_km, random.uniform(0, 360)) for distance_km in distances_km
    ]
    return locations + [random.choice(locations)] * (PAGE_SIZE + 1)


def matches_feed_filters(job, distance_km, filters):
    default_pay_period = "month" if "minPay" in filters else job.pay_period
    return (
        job.category == filters.get("category", job.category)
        and job.pay_period == filters.get("payPeriod", default_pay_period)
        and job.budget_max >= filters.get("minPay", 0)
        and distance_km <= filters.get("maxDistanceKm", distance_km)
    )


def scan_jobs(jobs, origin, radius_km, filters):
    for job in jobs:
        distance_km = compute_cell_distance_km(origin, job.location._asdict())
        is_available = job.status == "open" and distance_km <= radius_km
        if is_available and matches_feed_filters(job, distance_km, filters):
            yield distance_km, str(job.id)


def scan_profiles(profiles, origin, filters):
    for profile in profiles:
        distance_km = compute_cell_distance_km(origin, profile.user.location._asdict())
        has_category = "category" not in filters or filters["category"] in profile.categories
        if has_category and distance_km <= profile.radius_km:
            yield distance_km, str(profile.user_id)


def assert_items_equal_matches(items, matches):
    expected = [(round(distance_km, 1), record_id) for distance_km, record_id in sorted(matches)]
    assert [(item["distanceKm"], item["id"]) for item in items] == expected


@settings(max_examples=40)
@given(origin=LOCATIONS, radius_km=RADII_KM, filters=FEED_FILTERS, seed=st.integers())
@example(origin=CELL_CORNER, radius_km=1, filters={}, seed=0)
@example(origin=CELL_CORNER, radius_km=50, filters={}, seed=0)
async def test_job_feed_equals_brute_force(
    context, homeowner, professional, origin, radius_km, filters, seed
):
    random = Random(seed)
    jobs = [
        build_job_record(
            homeowner,
            category=random.choice(CATEGORIES),
            pay_period=random.choice(PAY_PERIODS),
            budget_max=random.choice(BUDGETS),
            status="open" if random.random() < 0.9 else "closed",
            **location,
        )
        for location in generate_locations(random, origin, radius_km)
    ]
    await execute_statement(context, delete(Job))
    await insert_records(context, jobs)
    await update_user(professional, location=origin)
    await update_radius(professional, radius_km)

    items = await professional.list_items("/jobs", **filters)

    assert_items_equal_matches(items, scan_jobs(jobs, origin, radius_km, filters))


@settings(max_examples=40)
@given(origin=LOCATIONS, radius_km=RADII_KM, filters=SEARCH_FILTERS, seed=st.integers())
@example(origin=CELL_CORNER, radius_km=1, filters={}, seed=0)
@example(origin=CELL_CORNER, radius_km=50, filters={}, seed=0)
async def test_professional_search_equals_brute_force(
    context, homeowner, origin, radius_km, filters, seed
):
    random = Random(seed)
    profiles = [
        build_profile_record(
            location,
            categories=random.sample(CATEGORIES, random.randint(1, 2)),
            radius_km=random.choice([radius_km, random.randint(1, 50)]),
        )
        for location in generate_locations(random, origin, radius_km)
    ]
    await execute_statement(context, delete(ProfessionalProfile))
    await insert_records(context, profiles)
    await update_user(homeowner, location=origin)

    items = await homeowner.list_items("/professionals", **filters)

    assert_items_equal_matches(items, scan_profiles(profiles, origin, filters))
