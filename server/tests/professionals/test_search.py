from tests.support.clients import parse_error
from tests.support.factories import create_job, create_professional, create_user, offset_location
from tests.support.requests import close_job, list_ids, update_radius


async def test_search_finds_professional_once_radius_reaches_home(app, homeowner):
    professional = await create_professional(app, location=offset_location(north_km=7))
    assert await list_ids(homeowner, "/professionals") == []

    await update_radius(professional, 10)

    assert await list_ids(homeowner, "/professionals") == [professional.user_id]


async def test_search_omits_incomplete_profile(app, homeowner):
    await create_user(app, role="professional")

    assert await list_ids(homeowner, "/professionals") == []


async def test_search_starts_from_given_job(app, homeowner, professional):
    job = await create_job(homeowner, location=offset_location(north_km=100))
    distant_professional = await create_professional(app, location=offset_location(north_km=101))

    result_ids = await list_ids(homeowner, "/professionals", jobId=job["id"])

    assert result_ids == [distant_professional.user_id]


async def test_search_rejects_closed_job(homeowner, job):
    await close_job(homeowner, job)

    response = await homeowner.get("/professionals", params={"jobId": job["id"]})

    assert parse_error(response) == (404, "not_found")


async def test_search_rejects_job_of_other_owner(app, job):
    other_homeowner = await create_user(app, role="homeowner")

    response = await other_homeowner.get("/professionals", params={"jobId": job["id"]})

    assert parse_error(response) == (404, "not_found")
