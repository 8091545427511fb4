from uuid import UUID

from sqlalchemy import update

from aangan.models import Application, Job
from tests.support.clients import parse_error, parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_application, create_job, offset_location
from tests.support.records import count_rows, execute_statement
from tests.support.requests import close_job, list_notification_kinds, parse_invalid_fields


async def post_application(professional, job, **body):
    return await professional.post(f"/jobs/{job['id']}/applications", json=body)


async def test_create_application_adds_applicant(homeowner, professional, job):
    await create_application(professional, job, note="I live nearby.")

    [applicant] = await homeowner.list_items(f"/jobs/{job['id']}/applications")
    assert (applicant["status"], applicant["note"]) == ("applied", "I live nearby.")
    expected_summary = {"id": professional.user_id, "experienceYears": 6, "isVerified": False}
    assert applicant["professional"].items() >= expected_summary.items()


async def test_create_application_notifies_owner(homeowner, job, application):
    [notification] = await homeowner.list_items("/notifications")

    assert (notification["kind"], notification["refId"]) == ("application", job["id"])


async def test_create_application_is_idempotent(professional, job, application):
    assert await create_application(professional, job) == application


async def test_concurrent_applications_make_one_row(context, homeowner, professional, job):
    applications = await run_concurrently(
        *(create_application(professional, job) for _ in range(8))
    )

    assert len({application["id"] for application in applications}) == 1
    assert await count_rows(context, Application) == 1
    assert await list_notification_kinds(homeowner) == ["application"]


async def test_repeated_application_does_not_undo_rejection(
    homeowner, professional, job, application
):
    parse_success(await homeowner.post(f"/applications/{application['id']}/reject"))

    assert (await create_application(professional, job))["status"] == "rejected"


async def test_create_application_rejects_closed_job(homeowner, professional, job):
    await close_job(homeowner, job)

    assert parse_error(await post_application(professional, job)) == (409, "job_not_open")


async def test_create_application_rejects_job_outside_radius(homeowner, professional):
    job = await create_job(homeowner, location=offset_location(north_km=8))

    assert parse_error(await post_application(professional, job)) == (404, "not_found")


async def test_create_application_rejects_own_job(context, professional, job):
    await execute_statement(context, update(Job).values(owner_id=UUID(professional.user_id)))

    assert parse_error(await post_application(professional, job)) == (409, "own_job")


async def test_note_accepts_300_code_points(professional, job):
    assert (await create_application(professional, job, note="🙏" * 300))["note"] == "🙏" * 300


async def test_note_rejects_301_code_points(professional, job):
    response = await post_application(professional, job, note="🙏" * 301)

    assert parse_invalid_fields(response) == ["note"]
