from tests.support.clients import parse_error
from tests.support.factories import create_job, offset_location
from tests.support.requests import close_job, list_ids, update_radius


async def test_feed_shows_job_once_radius_reaches_it(homeowner, professional):
    job = await create_job(homeowner, location=offset_location(north_km=8))
    assert await list_ids(professional, "/jobs") == []

    await update_radius(professional, 10)

    assert await list_ids(professional, "/jobs") == [job["id"]]


async def test_pay_filter_compares_with_maximum_budget(homeowner, professional):
    await create_job(homeowner, budgetMax=11999)
    job = await create_job(homeowner, budgetMax=12000)

    assert await list_ids(professional, "/jobs", minPay=12000, payPeriod="month") == [job["id"]]


async def test_pay_filter_defaults_to_monthly_jobs(homeowner, professional, job):
    await create_job(homeowner, payPeriod="visit")

    assert await list_ids(professional, "/jobs", minPay=500) == [job["id"]]


async def test_feed_marks_applied_job(professional, application):
    [feed_job] = await professional.list_items("/jobs")

    assert feed_job["applicationStatus"] == "applied"


async def test_closed_job_is_hidden_from_non_applicant(homeowner, professional, job):
    await close_job(homeowner, job)

    assert parse_error(await professional.get(f"/jobs/{job['id']}")) == (404, "not_found")


async def test_closed_job_stays_visible_to_applicant(homeowner, professional, job, application):
    await close_job(homeowner, job)

    closed_job = await professional.get_json(f"/jobs/{job['id']}")

    assert (closed_job["status"], closed_job["applicationId"]) == ("closed", application["id"])
