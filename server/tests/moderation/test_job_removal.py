import pytest

from aangan.jobs.tasks import send_job_alerts
from tests.support.admin import create_report_id
from tests.support.chat import create_conversation
from tests.support.clients import parse_error
from tests.support.requests import get_agreement_status, list_ids, list_notification_kinds


@pytest.fixture
async def remove_job(operator, homeowner, professional, job):
    report_id = await create_report_id(professional, homeowner, jobId=job["id"])
    return lambda: operator.execute_action(f"/report/{report_id}/remove-job")


async def test_owner_sees_removed_job_as_closed(homeowner, job, remove_job):
    await remove_job()

    assert (await homeowner.get_json(f"/jobs/{job['id']}"))["status"] == "closed"


async def test_owner_is_notified_once(homeowner, remove_job):
    await remove_job()
    await remove_job()

    assert await list_notification_kinds(homeowner) == ["job_removed"]


async def test_removed_job_cannot_be_renewed(homeowner, job, remove_job):
    await remove_job()

    assert parse_error(await homeowner.post(f"/jobs/{job['id']}/renew")) == (409, "job_not_open")


async def test_applicant_cannot_open_removed_job(professional, job, application, remove_job):
    await remove_job()

    assert (await professional.get(f"/jobs/{job['id']}")).status_code == 404
    assert (await professional.get(f"/applications/{application['id']}")).status_code == 404


async def test_application_finds_no_removed_job(professional, job, remove_job):
    await remove_job()

    response = await professional.post(f"/jobs/{job['id']}/applications", json={})

    assert parse_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", ["/jobs", "/me/applications", "/notifications", "/conversations"])
async def test_applicant_lists_omit_removed_job(
    homeowner, professional, job, application, remove_job, path
):
    await create_conversation(professional, homeowner, jobId=job["id"])

    await remove_job()

    text = str(await professional.get_json(path))
    assert job["title"] not in text
    assert job["id"] not in text


async def test_alerts_for_removed_job_are_hidden(context, professional, remove_job):
    await send_job_alerts(context)
    assert await list_notification_kinds(professional) == ["job_alert"]

    await remove_job()

    assert await list_notification_kinds(professional) == []


async def test_sent_offer_is_withdrawn(professional, sent_agreement, remove_job):
    await remove_job()

    assert await get_agreement_status(professional, sent_agreement) == "withdrawn"


async def test_hire_outlives_removal(professional, application, signed_agreement, remove_job):
    await remove_job()

    assert await get_agreement_status(professional, signed_agreement) == "accepted"
    assert await list_ids(professional, "/me/applications") == [application["id"]]


async def test_job_of_the_reporter_cannot_be_removed(operator, homeowner, professional, job):
    report_id = await create_report_id(homeowner, professional, jobId=job["id"])

    assert (await operator.submit_form(f"/report/{report_id}/remove-job")).status_code == 404
