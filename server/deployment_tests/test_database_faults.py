import asyncio

from deployment_tests.support.api import parse_log_records
from deployment_tests.support.scenarios import create_report
from tests.support.chat import create_conversation
from tests.support.clients import parse_error, parse_success
from tests.support.database_faults import refuse_connections, terminate_connections
from tests.support.factories import build_job_body
from tests.support.requests import list_ids
from tests.support.sockets import TIMEOUT_SECONDS, open_socket, wait_until

JOB_COUNT = 10
TERMINATION_COUNT = 20
TERMINATION_INTERVAL_SECONDS = 0.05


async def post_with_retries(client, path, body):
    """Repeat the request while the database is unavailable."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (response := await client.post(path, json=body)).status_code == 503:
            assert parse_error(response) == (503, "service_unavailable")
    return response


async def create_jobs_with_applications(homeowner, professional):
    job_ids = []
    for _ in range(JOB_COUNT):
        job = parse_success(await post_with_retries(homeowner, "/jobs", build_job_body()))
        path = f"/jobs/{job['id']}/applications"
        response = await post_with_retries(professional, path, {"note": ""})
        # The connection can end between a commit and its confirmation.
        assert response.is_success or parse_error(response) == (409, "already_applied")
        job_ids.append(job["id"])
    return job_ids


async def terminate_connections_repeatedly(database_url):
    for _ in range(TERMINATION_COUNT):
        await terminate_connections(database_url)
        await asyncio.sleep(TERMINATION_INTERVAL_SECONDS)


async def test_terminated_connections_lose_and_duplicate_nothing(
    database_url, homeowner, professional, wait_for_pushes
):
    job_ids, _ = await asyncio.gather(
        create_jobs_with_applications(homeowner, professional),
        terminate_connections_repeatedly(database_url),
    )

    assert sorted(await list_ids(homeowner, "/me/jobs")) == sorted(job_ids)
    assert len(await list_ids(professional, "/me/applications")) == JOB_COUNT
    assert len(await list_ids(homeowner, "/notifications")) == JOB_COUNT
    # A push is repeated if the connection ends between its delivery and the commit.
    assert await wait_for_pushes(homeowner) >= JOB_COUNT


async def test_metrics_report_database_outage(api, database_url):
    async with refuse_connections(database_url):
        assert await api.scrape_metric("aangan_database_up") == 0

    assert await api.scrape_metric("aangan_database_up") == 1


async def test_chat_resumes_after_database_outage(api, database_url, homeowner, professional):
    conversation = await create_conversation(homeowner, professional)
    async with open_socket(api.port, professional) as recipient, refuse_connections(database_url):
        assert await recipient.wait_for_close_code() == 1013

    async with (
        open_socket(api.port, homeowner) as sender,
        open_socket(api.port, professional) as recipient,
    ):
        message = await sender.send_message(conversation)

        assert await recipient.receive_data("message.new") == message


async def test_worker_resumes_after_database_outage(
    worker, database_url, inbox, homeowner, professional
):
    log_offset = len(worker.read_log())

    def has_logged_failure():
        events = [record["event"] for record in parse_log_records(worker, log_offset)]
        return "Task deliver_mails failed" in events

    async with refuse_connections(database_url):
        await wait_until(has_logged_failure)

    report = await create_report(homeowner, professional)

    await wait_until(lambda: inbox.count_mails(report))
    assert inbox.count_mails(report) == 1
