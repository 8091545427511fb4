import pytest

from tests.support.clients import parse_error, parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_job, offset_location
from tests.support.requests import close_job, list_notification_kinds, update_radius


async def post_invitation(homeowner, job, professional):
    body = {"professionalId": professional.user_id}
    return await homeowner.post(f"/jobs/{job['id']}/invitations", json=body)


@pytest.fixture
async def invited_job_outside_radius(homeowner, professional):
    job = await create_job(homeowner, location=offset_location(north_km=4))
    parse_success(await post_invitation(homeowner, job, professional))
    await update_radius(professional, 1)
    return job


async def test_invitation_notifies_professional(homeowner, professional, job):
    parse_success(await post_invitation(homeowner, job, professional))

    [notification] = await professional.list_items("/notifications")
    assert (notification["kind"], notification["refId"]) == ("job_invitation", job["id"])


async def test_concurrent_invitations_notify_once(homeowner, professional, job):
    responses = await run_concurrently(
        *(post_invitation(homeowner, job, professional) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [204] * 4
    assert await list_notification_kinds(professional) == ["job_invitation"]


async def test_invitation_rejects_closed_job(homeowner, professional, job):
    await close_job(homeowner, job)

    assert parse_error(await post_invitation(homeowner, job, professional)) == (409, "job_not_open")


async def test_invitation_rejects_applicant(homeowner, professional, job, application):
    response = await post_invitation(homeowner, job, professional)

    assert parse_error(response) == (409, "already_applied")


async def test_invitation_rejects_job_outside_radius(homeowner, professional):
    job = await create_job(homeowner, location=offset_location(north_km=20))

    response = await post_invitation(homeowner, job, professional)

    assert parse_error(response) == (409, "outside_radius")


async def test_invited_job_stays_visible_outside_radius(professional, invited_job_outside_radius):
    response = await professional.get(f"/jobs/{invited_job_outside_radius['id']}")

    assert response.status_code == 200


async def test_invitee_cannot_apply_outside_radius(professional, invited_job_outside_radius):
    path = f"/jobs/{invited_job_outside_radius['id']}/applications"

    assert parse_error(await professional.post(path, json={})) == (409, "outside_radius")
