import asyncio
from datetime import timedelta

import pytest
from celery.beat import Scheduler

from aangan.models import KycRejection, OtpRequest, Report
from aangan.worker import create_worker
from tests.support.chat import request_report
from tests.support.clients import parse_success
from tests.support.factories import create_application
from tests.support.kyc import REJECTED_RESULT, VERIFIED_RESULT, complete_attempt, submit_attempt
from tests.support.records import count_rows
from tests.support.requests import (
    get_application_state,
    list_notification_kinds,
    register_device_token,
)


@pytest.fixture
def scheduler(settings, providers, clock):
    """Celery's scheduler, which runs each due task itself instead of sending it to a broker."""
    worker = create_worker(settings, providers)
    worker.conf.task_always_eager = True
    return Scheduler(worker)


async def run_due_tasks(scheduler):
    # tick() runs at most one task. A task calls asyncio.run, so it needs another thread.
    for _ in scheduler.schedule:
        await asyncio.to_thread(scheduler.tick)


async def test_schedule_delivers_push_after_two_seconds(
    scheduler, providers, clock, homeowner, professional, job
):
    await register_device_token(homeowner, "device-token")
    await create_application(professional, job)
    clock.shift(timedelta(seconds=2))

    await run_due_tasks(scheduler)

    assert [push.token for push in providers.push_sender.sent_pushes] == ["device-token"]


async def test_schedule_expires_jobs(scheduler, clock, professional, application):
    clock.shift(timedelta(days=30))

    await run_due_tasks(scheduler)

    assert await get_application_state(professional, application) == ("rejected", "job_expired")


async def test_schedule_sends_expiry_reminders(scheduler, clock, homeowner, job):
    clock.shift(timedelta(days=28))

    await run_due_tasks(scheduler)

    assert await list_notification_kinds(homeowner) == ["job_expiring"]


async def test_schedule_deletes_stale_otp_records(scheduler, context, clock, homeowner):
    clock.shift(timedelta(days=2))

    await run_due_tasks(scheduler)

    assert await count_rows(context, OtpRequest) == 0


async def test_schedule_polls_kyc_attempts(scheduler, providers, clock, professional):
    await submit_attempt(providers, professional, VERIFIED_RESULT)
    clock.shift(timedelta(seconds=5))

    await run_due_tasks(scheduler)

    assert await list_notification_kinds(professional) == ["kyc_result"]


async def test_schedule_deletes_stale_kyc_rejections(
    scheduler, context, providers, clock, professional
):
    await complete_attempt(providers, professional, REJECTED_RESULT)
    clock.shift(timedelta(days=1))

    await run_due_tasks(scheduler)

    assert await count_rows(context, KycRejection) == 0


async def test_schedule_deletes_expired_reports(scheduler, context, clock, homeowner, professional):
    parse_success(await request_report(homeowner, professional))
    clock.shift(timedelta(days=180))

    await run_due_tasks(scheduler)

    assert await count_rows(context, Report) == 0
