from datetime import timedelta

import pytest

from tests.support.admin import restore_user, suspend_user
from tests.support.chat import block_user
from tests.support.clients import parse_error, parse_success
from tests.support.factories import accept_agreement, create_draft, create_sent_agreement
from tests.support.hires import end_agreement, format_date
from tests.support.requests import close_job, delete_account, get_agreement_status


@pytest.fixture
async def draft(homeowner, application, signed_agreement):
    return await create_draft(homeowner, application, salary=13000)


async def request_sending(homeowner, draft):
    return await homeowner.post(f"/agreements/{draft['id']}/send")


async def get_latest_agreement_ids(client, application, conversation):
    application = await client.get_json(f"/applications/{application['id']}")
    conversation = await client.get_json(f"/conversations/{conversation['id']}")
    return {application["latestAgreement"]["id"], conversation["latestAgreementId"]}


async def test_sent_amendment_leaves_signed_version_in_force(
    homeowner, signed_agreement, amendment
):
    assert (amendment["version"], amendment["isAmendment"]) == (2, True)
    assert await get_agreement_status(homeowner, signed_agreement) == "accepted"


async def test_accepted_amendment_changes_only_status_of_signed_version(
    professional, signed_agreement, amendment
):
    await accept_agreement(professional, amendment)

    previous_version = await professional.get_json(f"/agreements/{signed_agreement['id']}")
    assert previous_version == signed_agreement | {"status": "superseded"}


async def test_latest_agreement_is_sent_amendment(
    professional, application, amendment, conversation
):
    latest_ids = await get_latest_agreement_ids(professional, application, conversation)

    assert latest_ids == {amendment["id"]}


@pytest.mark.parametrize("action", ["decline", "withdraw"])
async def test_refused_amendment_leaves_signed_version_latest(
    homeowner, professional, application, signed_agreement, amendment, conversation, action
):
    client = professional if action == "decline" else homeowner
    path = f"/agreements/{amendment['id']}/{action}"

    parse_success(await client.post(path, json={"reason": "pay_too_low"}))

    latest_ids = await get_latest_agreement_ids(professional, application, conversation)
    assert latest_ids == {signed_agreement["id"]}
    assert await get_agreement_status(homeowner, signed_agreement) == "accepted"


async def test_amendment_keeps_closed_job_closed(
    homeowner, professional, job, application, signed_agreement
):
    await close_job(homeowner, job)

    await accept_agreement(professional, await create_sent_agreement(homeowner, application))

    assert (await homeowner.get_json(f"/jobs/{job['id']}"))["status"] == "closed"


async def test_amendment_can_keep_past_start_date(clock, homeowner, draft):
    clock.shift(timedelta(days=10))

    assert parse_success(await request_sending(homeowner, draft))["status"] == "sent"


async def test_amendment_rejects_other_past_start_date(homeowner, application, signed_agreement):
    draft = await create_draft(homeowner, application, startDate=format_date(-1))

    assert parse_error(await request_sending(homeowner, draft)) == (422, "start_date_in_past")


async def test_amendment_is_refused_after_end_date_is_set(homeowner, signed_agreement, draft):
    await end_agreement(homeowner, signed_agreement, day_offset=30)

    assert parse_error(await request_sending(homeowner, draft)) == (409, "agreement_ended")


async def test_amendment_is_refused_while_blocked(homeowner, professional, draft):
    await block_user(professional, homeowner)

    assert parse_error(await request_sending(homeowner, draft)) == (409, "user_blocked")


async def test_block_withdraws_only_amendment(homeowner, professional, signed_agreement, amendment):
    await block_user(professional, homeowner)

    assert await get_agreement_status(homeowner, amendment) == "withdrawn"
    assert await get_agreement_status(homeowner, signed_agreement) == "accepted"


async def test_superseded_signed_version_survives_deletion(
    homeowner, professional, signed_agreement, amendment
):
    await accept_agreement(professional, amendment)

    await delete_account(homeowner)

    assert await get_agreement_status(professional, signed_agreement) == "superseded"


async def test_amendment_is_refused_while_professional_is_suspended(
    operator, homeowner, professional, draft
):
    await suspend_user(operator, professional)

    assert parse_error(await request_sending(homeowner, draft)) == (409, "user_deleted")


async def test_restored_professional_can_be_sent_amendment(
    operator, homeowner, professional, draft
):
    await suspend_user(operator, professional)
    await restore_user(operator, professional)

    assert parse_success(await request_sending(homeowner, draft))["status"] == "sent"


async def test_draft_from_before_hire_cannot_be_sent(
    homeowner, professional, application, sent_agreement
):
    draft = await create_draft(homeowner, application, salary=9000)

    await accept_agreement(professional, sent_agreement)

    assert parse_error(await request_sending(homeowner, draft)) == (404, "not_found")


async def test_draft_from_before_accepted_amendment_is_not_linked(
    homeowner, professional, application, amendment
):
    await create_draft(homeowner, application, salary=9000)

    await accept_agreement(professional, amendment)

    applicant = await homeowner.get_json(f"/applications/{application['id']}")
    assert applicant["draftAgreementId"] is None
