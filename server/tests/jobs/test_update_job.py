import pytest

from tests.support.clients import parse_error, parse_success
from tests.support.factories import accept_agreement, build_job_body, offset_location
from tests.support.requests import close_job, list_ids


async def put_job(homeowner, job, **overrides):
    return await homeowner.put(f"/jobs/{job['id']}", json=build_job_body(**overrides))


async def test_update_job_changes_only_edited_fields(homeowner, job):
    changes = {"category": "cleaner", "budgetMax": 15000}

    parse_success(await put_job(homeowner, job, **changes))

    assert await homeowner.get_json(f"/jobs/{job['id']}") == job | changes


async def test_update_job_rejects_category_change_after_application(homeowner, job, application):
    response = await put_job(homeowner, job, category="cleaner")

    assert parse_error(response) == (409, "job_category_locked")


async def test_update_job_rejects_closed_job(homeowner, job):
    await close_job(homeowner, job)

    assert parse_error(await put_job(homeowner, job)) == (409, "job_not_open")


async def test_update_job_rejects_hired_job(homeowner, professional, job, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    assert parse_error(await put_job(homeowner, job)) == (409, "job_not_open")


async def test_location_change_moves_job_out_of_feed(homeowner, professional, job):
    parse_success(await put_job(homeowner, job, location=offset_location(north_km=20)))

    assert await list_ids(professional, "/jobs") == []


async def test_location_change_updates_applicant_distance(homeowner, job, application):
    parse_success(await put_job(homeowner, job, location=offset_location(north_km=4)))

    [applicant] = await homeowner.list_items(f"/jobs/{job['id']}/applications")
    assert applicant["distanceKm"] == pytest.approx(3, abs=0.22)
