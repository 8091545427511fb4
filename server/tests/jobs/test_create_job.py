from datetime import datetime, timedelta

from tests.support.clients import parse_error, parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_job_body, create_homeowner, create_job
from tests.support.requests import close_job, list_ids, parse_invalid_fields


async def test_create_job_saves_open_job(homeowner, job):
    saved_job = await homeowner.get_json(f"/jobs/{job['id']}")

    assert saved_job.items() >= build_job_body(id=job["id"], status="open").items()


async def test_create_job_sets_expiry_to_30_days(job):
    lifetime = datetime.fromisoformat(job["expiresAt"]) - datetime.fromisoformat(job["createdAt"])

    assert abs(lifetime - timedelta(days=30)) < timedelta(minutes=1)


async def test_create_job_saves_split_overnight_and_live_in_shifts(homeowner):
    hours = [(6.5, 9), (21, 6), (0, 24)]
    schedule = {"days": [7], "shifts": [{"startHour": a, "endHour": b} for a, b in hours]}

    assert (await create_job(homeowner, schedule=schedule))["schedule"] == schedule


async def test_create_job_rejects_minimum_budget_above_maximum(homeowner):
    response = await homeowner.post("/jobs", json=build_job_body(budgetMin=15000, budgetMax=10000))

    assert parse_invalid_fields(response) == ["budgetMax"]


async def test_create_job_is_idempotent(homeowner, job):
    assert await create_job(homeowner, id=job["id"]) == job


async def test_concurrent_retries_create_one_job(homeowner):
    body = build_job_body()

    responses = await run_concurrently(*(homeowner.post("/jobs", json=body) for _ in range(6)))

    assert {parse_success(response)["id"] for response in responses} == {body["id"]}
    assert await list_ids(homeowner, "/me/jobs") == [body["id"]]


async def test_create_job_rejects_id_of_other_owner(app, job):
    other_homeowner = await create_homeowner(app)

    response = await other_homeowner.post("/jobs", json=build_job_body(id=job["id"]))

    assert parse_error(response) == (409, "id_conflict")


async def test_owned_jobs_filter_by_status_and_count_every_status(homeowner, job):
    closed_job = await close_job(homeowner, await create_job(homeowner))

    page = await homeowner.get_json("/me/jobs", status="closed")

    assert [item["id"] for item in page["items"]] == [closed_job["id"]]
    assert page["statusCounts"] == {"open": 1, "closed": 1}


async def test_create_job_retry_saves_edited_fields(homeowner, job):
    assert (await create_job(homeowner, id=job["id"], budgetMax=15000))["budgetMax"] == 15000
