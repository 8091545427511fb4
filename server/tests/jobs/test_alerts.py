from datetime import timedelta

import pytest
from sqlalchemy import update

from aangan.jobs import alerts
from aangan.jobs.tasks import send_job_alerts
from aangan.models import Job, Notification
from aangan.notifications import bulk
from aangan.notifications.tasks import deliver_pushes
from tests.support.chat import block_user
from tests.support.clients import parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_job, offset_location
from tests.support.hires import create_offer
from tests.support.records import (
    build_profile_record,
    count_rows,
    execute_statement,
    insert_records,
)
from tests.support.requests import close_job, list_ids, register_device_token, update_radius


async def list_alerted_job_ids(professional):
    notifications = await professional.list_items("/notifications")
    return [item["refId"] for item in notifications if item["kind"] == "job_alert"]


async def update_settings(professional, **fields):
    return parse_success(await professional.patch("/me/professional-profile", json=fields))


async def test_worker_sends_alert_that_posting_does_not(context, professional, job):
    assert await list_alerted_job_ids(professional) == []

    await send_job_alerts(context)

    assert await list_alerted_job_ids(professional) == [job["id"]]


@pytest.mark.parametrize("fields", [{"category": "driver"}, {"location": offset_location(6.5)}])
async def test_unmatched_job_sends_no_alert(context, homeowner, professional, fields):
    await create_job(homeowner, **fields)

    await send_job_alerts(context)

    assert await list_alerted_job_ids(professional) == []


@pytest.mark.parametrize("field_name", ["hasJobAlerts", "isLookingForWork"])
async def test_disabled_setting_stops_alerts(context, professional, job, field_name):
    await update_settings(professional, **{field_name: False})

    await send_job_alerts(context)

    assert await list_alerted_job_ids(professional) == []


async def test_block_stops_alerts(context, homeowner, professional, job):
    await block_user(homeowner, professional)

    await send_job_alerts(context)

    assert await list_alerted_job_ids(professional) == []


async def test_closed_job_sends_no_alert(context, homeowner, professional, job):
    await close_job(homeowner, job)

    await send_job_alerts(context)

    assert await list_alerted_job_ids(professional) == []


async def test_applicant_gets_no_alert(context, professional, application):
    await send_job_alerts(context)

    assert await list_alerted_job_ids(professional) == []


async def test_resumed_job_alerts_nobody_twice(context, professional, job):
    await send_job_alerts(context)
    await execute_statement(context, update(Job).values(is_alert_pending=True))

    await send_job_alerts(context)

    assert await list_alerted_job_ids(professional) == [job["id"]]


async def test_concurrent_workers_respect_daily_limit(context, homeowner, professional):
    for _ in range(5):
        await create_job(homeowner)

    await run_concurrently(send_job_alerts(context), send_job_alerts(context))

    assert len(await list_alerted_job_ids(professional)) == 3


async def test_daily_limit_resets_next_day(clock, context, homeowner, professional):
    for _ in range(3):
        await create_job(homeowner)
    await send_job_alerts(context)
    clock.shift(timedelta(days=1))
    job = await create_job(homeowner)

    await send_job_alerts(context)

    assert job["id"] in await list_alerted_job_ids(professional)


async def test_batches_reach_every_match(monkeypatch, context, job):
    monkeypatch.setattr(alerts, "ALERT_BATCH_SIZE", 2)
    await insert_records(context, [build_profile_record() for _ in range(5)])

    await send_job_alerts(context)

    assert await count_rows(context, Notification) == 5


async def test_other_push_waits_for_at_most_one_batch_of_alerts(
    monkeypatch, context, providers, homeowner, professional
):
    monkeypatch.setattr(bulk, "DEFERRED_PUSH_BATCH_SIZE", 1)
    await register_device_token(professional, "device-token")
    for _ in range(2):
        await create_job(homeowner)
    await send_job_alerts(context)
    await deliver_pushes(context)
    await create_offer(homeowner, professional)

    for _ in range(2):
        await deliver_pushes(context)

    kinds = [push.payload.data["kind"] for push in providers.push_sender.sent_pushes]
    assert sorted(kinds[:2]) == ["agreement_sent", "job_alert"]
    assert kinds[2:] == ["job_alert"]


async def test_settings_update_keeps_omitted_field(professional):
    profile = await update_settings(professional, hasJobAlerts=False)

    assert (profile["hasJobAlerts"], profile["isLookingForWork"]) == (False, True)


async def test_profile_not_looking_for_work_stays_hidden_after_edit(homeowner, professional):
    await update_settings(professional, isLookingForWork=False)

    await update_radius(professional, 10)

    assert await list_ids(homeowner, "/professionals") == []


async def test_settings_are_absent_from_public_profile(homeowner, professional):
    profile = await homeowner.get_json(f"/professionals/{professional.user_id}")

    assert profile.keys().isdisjoint({"hasJobAlerts", "isLookingForWork"})
