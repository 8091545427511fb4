"""Job alerts and invitations last only while their recipient can apply."""

from datetime import timedelta

import pytest

from aangan.jobs.alerts import MAX_DAILY_ALERT_COUNT
from aangan.jobs.tasks import send_job_alerts
from aangan.notifications.tasks import deliver_pushes
from tests.support.admin import create_report_id, suspend_user
from tests.support.chat import block_user
from tests.support.clients import parse_success
from tests.support.factories import create_job
from tests.support.requests import (
    close_job,
    delete_account,
    list_notification_kinds,
    register_device_token,
)


@pytest.fixture(params=["job_alert", "job_invitation"])
async def advertisement_kind(request, context, homeowner, professional, job):
    """Advertise `job` to `professional`, and leave the push undelivered."""
    await register_device_token(professional, "device-token")
    if request.param == "job_alert":
        await send_job_alerts(context)
    else:
        body = {"professionalId": professional.user_id}
        parse_success(await homeowner.post(f"/jobs/{job['id']}/invitations", json=body))
    return request.param


@pytest.fixture(params=["closure", "block", "block_by_owner", "suspension", "deletion"])
def hide_job(request, operator, homeowner, professional, job):
    return {
        "closure": lambda: close_job(homeowner, job),
        "block": lambda: block_user(professional, homeowner),
        "block_by_owner": lambda: block_user(homeowner, professional),
        "suspension": lambda: suspend_user(operator, homeowner),
        "deletion": lambda: delete_account(homeowner),
    }[request.param]


async def deliver_deferred_pushes(context):
    """The first run moves deferred pushes to the outbox, and the second sends them."""
    await deliver_pushes(context)
    await deliver_pushes(context)


async def test_open_job_is_pushed(context, providers, advertisement_kind):
    await deliver_deferred_pushes(context)

    assert len(providers.push_sender.sent_pushes) == 1


async def test_hidden_job_is_not_pushed(context, providers, advertisement_kind, hide_job):
    await hide_job()

    await deliver_deferred_pushes(context)

    assert not providers.push_sender.sent_pushes


async def test_hidden_job_leaves_list_and_unread_count(professional, advertisement_kind, hide_job):
    await hide_job()

    page = await professional.get_json("/notifications")
    assert (page["items"], page["unreadCount"]) == ([], 0)


async def test_expired_job_leaves_list(clock, professional, advertisement_kind):
    clock.shift(timedelta(days=31))

    assert await list_notification_kinds(professional) == []


async def test_alert_for_removed_job_counts_towards_daily_limit(
    context, operator, homeowner, professional
):
    jobs = [await create_job(homeowner) for _ in range(MAX_DAILY_ALERT_COUNT)]
    await send_job_alerts(context)
    report_id = await create_report_id(professional, homeowner, jobId=jobs[0]["id"])
    await operator.execute_action(f"/report/{report_id}/remove-job")
    await create_job(homeowner)

    await send_job_alerts(context)

    assert len(await list_notification_kinds(professional)) == MAX_DAILY_ALERT_COUNT - 1
