from datetime import datetime, timedelta

import pytest
from sqlalchemy import delete

from aangan.models import Job
from tests.support.clients import parse_error, parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    accept_agreement,
    create_application,
    create_draft,
    create_job,
    create_sent_agreement,
    offset_location,
)
from tests.support.records import execute_statement
from tests.support.requests import close_job, list_ids, update_radius

# 02:08 on 16 February in India.
NIGHT_TIME = datetime.fromisoformat("2027-02-15T20:38:00Z")


async def post_send(homeowner, agreement):
    return await homeowner.post(f"/agreements/{agreement['id']}/send")


async def get_statuses_by_version(client):
    return {item["version"]: item["status"] for item in await client.list_items("/me/agreements")}


async def test_send_agreement_signs_first_version(sent_agreement):
    assert (sent_agreement["status"], sent_agreement["version"]) == ("sent", 1)
    assert sent_agreement["homeownerSignedAt"] is not None
    assert sent_agreement["professionalSignedAt"] is None


async def test_send_agreement_notifies_professional(professional, sent_agreement):
    [notification] = await professional.list_items("/notifications")

    assert (notification["kind"], notification["refId"]) == ("agreement_sent", sent_agreement["id"])


async def test_send_agreement_is_idempotent(homeowner, sent_agreement):
    assert parse_success(await post_send(homeowner, sent_agreement)) == sent_agreement


async def test_both_parties_list_sent_agreement(homeowner, professional, sent_agreement):
    assert await list_ids(homeowner, "/me/agreements") == [sent_agreement["id"]]
    assert await list_ids(professional, "/me/agreements") == [sent_agreement["id"]]


async def test_agreements_filter_by_application_and_status(
    homeowner, professional, application, sent_agreement
):
    await create_draft(homeowner, application)
    other_application = await create_application(professional, await create_job(homeowner))
    await create_sent_agreement(homeowner, other_application)

    result_ids = await list_ids(
        homeowner, "/me/agreements", applicationId=application["id"], status="sent"
    )

    assert result_ids == [sent_agreement["id"]]


async def test_revision_supersedes_sent_version(homeowner, application, sent_agreement):
    await create_sent_agreement(homeowner, application, salary=12000)

    assert await get_statuses_by_version(homeowner) == {1: "superseded", 2: "sent"}


async def test_unsent_revision_keeps_sent_version(homeowner, application, sent_agreement):
    await create_draft(homeowner, application, salary=12000)

    assert await homeowner.get_json(f"/agreements/{sent_agreement['id']}") == sent_agreement


async def test_concurrent_sends_leave_one_sent_version(homeowner, application):
    drafts = [await create_draft(homeowner, application) for _ in range(3)]

    await run_concurrently(*(post_send(homeowner, draft) for draft in drafts))

    assert await get_statuses_by_version(homeowner) == {1: "superseded", 2: "superseded", 3: "sent"}


async def test_send_agreement_rejects_closed_job(homeowner, job, application):
    draft = await create_draft(homeowner, application)
    await close_job(homeowner, job)

    assert parse_error(await post_send(homeowner, draft)) == (409, "job_not_open")


async def test_per_visit_agreement_needs_no_days_off(homeowner, application):
    terms = {"payPeriod": "visit", "weeklyOffs": [], "paidHolidaysPerYear": 0}

    assert (await create_sent_agreement(homeowner, application, **terms))["status"] == "sent"


@pytest.fixture
def night_clock(clock):
    clock.move_to(NIGHT_TIME)
    return clock


async def test_send_agreement_accepts_current_date_in_india(night_clock, homeowner, application):
    agreement = await create_sent_agreement(homeowner, application, startDate="2027-02-16")

    assert agreement["terms"]["startDate"] == "2027-02-16"


async def test_send_agreement_rejects_previous_date_in_india(night_clock, homeowner, application):
    draft = await create_draft(homeowner, application, startDate="2027-02-15")

    assert parse_error(await post_send(homeowner, draft)) == (422, "start_date_in_past")


async def test_agreement_can_be_accepted_after_start_date(clock, professional, sent_agreement):
    clock.shift(timedelta(days=10))

    assert (await accept_agreement(professional, sent_agreement))["status"] == "accepted"


async def test_hire_survives_smaller_radius(homeowner, professional):
    job = await create_job(homeowner, location=offset_location(north_km=4))
    application = await create_application(professional, job)
    await update_radius(professional, 1)

    agreement = await create_sent_agreement(homeowner, application)

    assert (await accept_agreement(professional, agreement))["status"] == "accepted"


async def test_accepted_agreement_outlives_job(context, professional, job, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    await execute_statement(context, delete(Job))

    agreement = await professional.get_json(f"/agreements/{sent_agreement['id']}")
    expected = {
        "jobId": None,
        "jobTitle": job["title"],
        "jobCategory": job["category"],
        "addressLine": job["addressLine"],
    }
    assert agreement.items() >= expected.items()
