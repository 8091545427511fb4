"""Expiry as the API reports it while the worker is down, renewal, and the reminder task."""

from datetime import datetime, timedelta

import pytest

from aangan.clock import get_current_time
from aangan.hiring.tasks import expire_jobs
from aangan.jobs.tasks import send_expiry_reminders
from tests.support.clients import parse_error, parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import accept_agreement
from tests.support.requests import close_job, list_ids, list_notification_kinds


async def post_renewal(homeowner, job):
    return await homeowner.post(f"/jobs/{job['id']}/renew")


async def test_overdue_job_leaves_feed(clock, professional, job):
    clock.shift(timedelta(days=29, hours=23))
    assert await list_ids(professional, "/jobs") == [job["id"]]

    clock.shift(timedelta(hours=1))

    assert await list_ids(professional, "/jobs") == []


async def test_overdue_job_is_listed_as_expired(clock, homeowner, job):
    clock.shift(timedelta(days=30))

    page = await homeowner.get_json("/me/jobs", status=["closed", "expired"])

    assert [item["status"] for item in page["items"]] == ["expired"]
    assert page["statusCounts"] == {"expired": 1}


async def test_overdue_job_rejects_application(clock, professional, job):
    clock.shift(timedelta(days=30))

    response = await professional.post(f"/jobs/{job['id']}/applications", json={})

    assert parse_error(response) == (409, "job_not_open")


async def test_overdue_job_rejects_acceptance(clock, professional, sent_agreement):
    clock.shift(timedelta(days=30))

    response = await professional.post(f"/agreements/{sent_agreement['id']}/accept")

    assert parse_error(response) == (409, "job_not_open")


@pytest.mark.parametrize("age_days", [10, 40])
async def test_renew_job_sets_expiry_to_30_days_from_now(clock, homeowner, job, age_days):
    clock.shift(timedelta(days=age_days))

    renewed_job = parse_success(await post_renewal(homeowner, job))

    remaining_time = datetime.fromisoformat(renewed_job["expiresAt"]) - get_current_time()
    assert abs(remaining_time - timedelta(days=30)) < timedelta(minutes=1)


async def test_renew_job_returns_expired_job_to_feed(context, clock, homeowner, professional, job):
    clock.shift(timedelta(days=30))
    await expire_jobs(context)

    parse_success(await post_renewal(homeowner, job))

    assert await list_ids(professional, "/jobs") == [job["id"]]


async def test_renew_job_rejects_closed_job(homeowner, job):
    await close_job(homeowner, job)

    assert parse_error(await post_renewal(homeowner, job)) == (409, "job_not_open")


async def test_renew_job_rejects_hired_job(homeowner, professional, job, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    assert parse_error(await post_renewal(homeowner, job)) == (409, "job_not_open")


@pytest.mark.parametrize(
    ("age_days", "expected_kinds"), [(26.9, []), (27, ["job_expiring"]), (30, [])]
)
async def test_reminder_is_sent_in_last_three_days(
    context, clock, homeowner, job, age_days, expected_kinds
):
    clock.shift(timedelta(days=age_days))

    await send_expiry_reminders(context)

    assert await list_notification_kinds(homeowner) == expected_kinds


async def test_concurrent_reminder_tasks_notify_once(context, clock, homeowner, job):
    clock.shift(timedelta(days=28))

    await run_concurrently(*(send_expiry_reminders(context) for _ in range(4)))

    assert await list_notification_kinds(homeowner) == ["job_expiring"]


async def test_renewed_job_gets_another_reminder(context, clock, homeowner, job):
    clock.shift(timedelta(days=28))
    await send_expiry_reminders(context)
    parse_success(await post_renewal(homeowner, job))
    clock.shift(timedelta(days=28))

    await send_expiry_reminders(context)

    assert await list_notification_kinds(homeowner) == ["job_expiring"] * 2


async def test_closed_job_gets_no_reminder(context, clock, homeowner, job):
    await close_job(homeowner, job)
    clock.shift(timedelta(days=28))

    await send_expiry_reminders(context)

    assert await list_notification_kinds(homeowner) == []
