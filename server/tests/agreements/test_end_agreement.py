from datetime import timedelta

import pytest
from sqlalchemy import select

from aangan.agreements.tasks import end_overdue_agreements
from aangan.models import Agreement, Notification
from tests.support.chat import block_user
from tests.support.clients import parse_error
from tests.support.concurrency import run_concurrently
from tests.support.hires import end_agreement, format_date, request_ending
from tests.support.records import execute_statement
from tests.support.requests import (
    delete_account,
    get_agreement_status,
    list_notification_kinds,
)


async def test_ending_today_takes_effect_at_once(professional, signed_agreement):
    agreement = await end_agreement(professional, signed_agreement)

    assert agreement == signed_agreement | {
        "status": "ended",
        "endDate": format_date(0),
        "endReason": "moving",
        "endedById": professional.user_id,
    }


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(3, "accepted"), (4, "ended")])
async def test_later_end_date_takes_effect_without_worker(
    clock, homeowner, signed_agreement, elapsed_days, expected_status
):
    await end_agreement(homeowner, signed_agreement, day_offset=3)

    clock.shift(timedelta(days=elapsed_days))

    page = await homeowner.get_json("/me/agreements", status=expected_status)
    assert [item["status"] for item in page["items"]] == [expected_status]
    assert page["statusCounts"] == {expected_status: 1}


async def test_worker_stores_ended_status(clock, context, homeowner, signed_agreement):
    await end_agreement(homeowner, signed_agreement, day_offset=3)
    clock.shift(timedelta(days=4))

    await end_overdue_agreements(context)

    assert (await execute_statement(context, select(Agreement.status))).scalar_one() == "ended"


async def test_repeated_ending_notifies_other_party_once(homeowner, professional, ended_agreement):
    await end_agreement(homeowner, ended_agreement)

    assert (await list_notification_kinds(professional)).count("agreement_ended") == 1


async def test_ending_rejects_date_before_signing(homeowner, signed_agreement):
    response = await request_ending(homeowner, signed_agreement, day_offset=-1)

    assert parse_error(response) == (422, "end_date_before_signing")


async def test_ending_rejects_unsigned_agreement(homeowner, sent_agreement):
    response = await request_ending(homeowner, sent_agreement)

    assert parse_error(response) == (409, "agreement_not_in_force")


async def test_scheduled_end_date_can_move_earlier(homeowner, professional, signed_agreement):
    await end_agreement(homeowner, signed_agreement, day_offset=365)

    assert (await end_agreement(professional, signed_agreement))["status"] == "ended"


async def test_scheduled_end_date_cannot_move_later(homeowner, professional, signed_agreement):
    await end_agreement(professional, signed_agreement, day_offset=3)

    response = await request_ending(homeowner, signed_agreement, day_offset=4)

    assert parse_error(response) == (409, "agreement_ended")


async def test_blocked_party_can_end_agreement(homeowner, professional, signed_agreement):
    await block_user(homeowner, professional)

    assert (await end_agreement(professional, signed_agreement))["status"] == "ended"


async def test_ending_after_deletion_notifies_nobody(
    context, homeowner, professional, signed_agreement
):
    await delete_account(homeowner)

    await end_agreement(professional, signed_agreement)

    kinds = (await execute_statement(context, select(Notification.kind))).scalars().all()
    assert "agreement_ended" not in kinds


async def test_ending_withdraws_sent_amendment(professional, signed_agreement, amendment):
    await end_agreement(professional, signed_agreement)

    assert await get_agreement_status(professional, amendment) == "withdrawn"


@pytest.mark.parametrize("order_requests", [list, reversed])
async def test_amendment_racing_ending_has_one_outcome(
    homeowner, professional, signed_agreement, amendment, order_requests
):
    requests = [
        professional.post(f"/agreements/{amendment['id']}/accept"),
        request_ending(homeowner, signed_agreement),
    ]

    responses = await run_concurrently(*order_requests(requests))

    statuses = [
        await get_agreement_status(homeowner, item) for item in (signed_agreement, amendment)
    ]
    assert sorted(response.status_code for response in responses) == [200, 409]
    assert statuses in (["superseded", "accepted"], ["ended", "withdrawn"])
