import asyncio

from deployment_tests.support.scenarios import create_report
from tests.support.factories import create_application, create_job
from tests.support.requests import list_ids
from tests.support.sockets import wait_until

# Longer than the interval of the delivery tasks, so that the scheduler also meets the outage.
BROKER_OUTAGE_SECONDS = 5


async def test_deliveries_resume_after_broker_outage(
    broker, inbox, homeowner, professional, wait_for_pushes
):
    async with broker.simulate_crash():
        await asyncio.sleep(BROKER_OUTAGE_SECONDS)
        await create_application(professional, await create_job(homeowner))
        report = await create_report(homeowner, professional)

    await wait_until(lambda: inbox.count_mails(report))
    assert (await wait_for_pushes(homeowner), inbox.count_mails(report)) == (1, 1)


async def test_restarted_worker_sends_pending_push(
    api, worker, homeowner, professional, wait_for_pushes
):
    async with worker.simulate_crash():
        await create_application(professional, await create_job(homeowner))
        assert await api.scrape_metric("aangan_outbox_records", kind="push") >= 1

    assert await wait_for_pushes(homeowner) == 1


async def test_mail_is_resent_if_worker_is_killed_during_delivery(
    worker, inbox, homeowner, professional
):
    inbox.is_stalled = True
    report = await create_report(homeowner, professional)
    await wait_until(lambda: inbox.stalled_mail_count)

    async with worker.simulate_crash():
        inbox.is_stalled = False

    await wait_until(lambda: inbox.count_mails(report))
    assert inbox.count_mails(report) == 1


async def test_killed_api_processes_are_replaced(api, homeowner):
    job = await create_job(homeowner)
    expected_startup_count = api.count_startups() + api.process_count

    for process in api.list_api_processes():
        process.kill()

    await wait_until(lambda: api.count_startups() == expected_startup_count)
    assert await list_ids(homeowner, "/me/jobs") == [job["id"]]
