from datetime import timedelta

import pytest

from aangan.hiring.tasks import expire_jobs
from tests.support.clients import parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    accept_agreement,
    create_application,
    create_professional,
    create_sent_agreement,
)
from tests.support.requests import (
    close_job,
    get_agreement_status,
    get_application_state,
    list_ids,
    list_notification_kinds,
)


@pytest.fixture(params=["position_filled", "job_closed", "job_expired"])
async def end_reason(request, app, context, clock, homeowner, job, sent_agreement):
    """End a job that has a pending offer, and return the expected `statusReason`."""
    match request.param:
        case "position_filled":
            other_professional = await create_professional(app)
            other_application = await create_application(other_professional, job)
            other_agreement = await create_sent_agreement(homeowner, other_application)
            await accept_agreement(other_professional, other_agreement)
        case "job_closed":
            await close_job(homeowner, job)
        case "job_expired":
            clock.shift(timedelta(days=30))
            await expire_jobs(context)
    return request.param


async def test_ended_job_rejects_pending_application(professional, application, end_reason):
    assert await get_application_state(professional, application) == ("rejected", end_reason)


async def test_ended_job_withdraws_sent_agreement(professional, sent_agreement, end_reason):
    assert await get_agreement_status(professional, sent_agreement) == "withdrawn"


async def test_ended_job_notifies_pending_applicant(professional, end_reason):
    assert await list_notification_kinds(professional) == ["application_rejected", "agreement_sent"]


async def test_close_job_is_idempotent(homeowner, job):
    first_result = await close_job(homeowner, job)

    assert await close_job(homeowner, job) == first_result


async def test_close_job_keeps_withdrawn_application(homeowner, professional, job, application):
    parse_success(await professional.post(f"/applications/{application['id']}/withdraw"))

    await close_job(homeowner, job)

    assert await get_application_state(professional, application) == ("withdrawn", None)


async def test_close_job_keeps_hire(homeowner, professional, job, application, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    await close_job(homeowner, job)

    assert await get_application_state(professional, application) == ("hired", None)
    assert await get_agreement_status(professional, sent_agreement) == "accepted"


async def test_concurrent_close_and_apply_leave_no_active_application(app, homeowner, job):
    path = f"/jobs/{job['id']}/applications"
    professionals = [await create_professional(app) for _ in range(3)]

    await run_concurrently(
        *(professional.post(path, json={}) for professional in professionals),
        close_job(homeowner, job),
    )

    assert await list_ids(homeowner, path, status="applied") == []


async def test_expire_jobs_skips_unexpired_job(context, clock, professional, application):
    clock.shift(timedelta(days=29, hours=23))

    await expire_jobs(context)

    assert await get_application_state(professional, application) == ("applied", None)


async def test_expire_jobs_skips_hired_job(context, clock, professional, job, sent_agreement):
    await accept_agreement(professional, sent_agreement)
    clock.shift(timedelta(days=30))

    await expire_jobs(context)

    assert (await professional.get_json(f"/jobs/{job['id']}"))["status"] == "hired"


async def test_concurrent_expiry_tasks_notify_once(context, clock, professional, application):
    clock.shift(timedelta(days=30))

    await run_concurrently(*(expire_jobs(context) for _ in range(4)))

    assert await list_notification_kinds(professional) == ["application_rejected"]
