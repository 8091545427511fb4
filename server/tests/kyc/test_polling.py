from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from aangan.kyc.service import PENDING_RESULT
from aangan.kyc.tasks import poll_pending_kyc_attempts
from aangan.models import KycRejection, Notification
from tests.support.concurrency import run_concurrently
from tests.support.kyc import REJECTED_RESULT, VERIFIED_RESULT, start_attempt, submit_attempt
from tests.support.records import count_rows
from tests.support.requests import delete_account, list_notification_kinds


@pytest.mark.parametrize(
    ("result", "expected_title"),
    [
        (VERIFIED_RESULT, "Your identity is verified"),
        (REJECTED_RESULT, "Your identity could not be verified"),
    ],
)
async def test_worker_notifies_of_result(context, providers, professional, result, expected_title):
    await submit_attempt(providers, professional, result)

    await poll_pending_kyc_attempts(context)

    [notification] = await professional.list_items("/notifications")
    assert (notification["kind"], notification["title"]) == ("kyc_result", expected_title)


async def test_worker_resolves_slow_result(context, providers, clock, professional):
    attempt = await start_attempt(professional)
    providers.kyc_provider.set_result(attempt["providerRef"], VERIFIED_RESULT, timedelta(hours=2))
    await poll_pending_kyc_attempts(context)
    assert await list_notification_kinds(professional) == []
    clock.shift(timedelta(hours=2))

    await poll_pending_kyc_attempts(context)

    assert await list_notification_kinds(professional) == ["kyc_result"]


async def test_worker_delays_next_poll_of_old_attempt(context, providers, clock, professional):
    await start_attempt(professional)
    providers.kyc_provider.get_result = AsyncMock(return_value=PENDING_RESULT)
    clock.shift(timedelta(hours=1))

    await poll_pending_kyc_attempts(context)
    await poll_pending_kyc_attempts(context)

    assert providers.kyc_provider.get_result.await_count == 1


async def test_attempt_expires_after_seven_days(clock, professional):
    await start_attempt(professional)
    clock.shift(timedelta(days=7))

    kyc = await professional.get_json("/kyc")

    assert (kyc["status"], kyc["failReason"]) == ("failed", "expired")


async def test_concurrent_polls_store_result_once(context, providers, professional):
    await submit_attempt(providers, professional, REJECTED_RESULT)

    await run_concurrently(*(professional.get_json("/kyc") for _ in range(3)))

    assert await count_rows(context, KycRejection) == 1
    assert await list_notification_kinds(professional) == ["kyc_result"]


async def test_result_is_discarded_if_account_is_deleted_during_poll(
    context, providers, professional
):
    async def delete_and_verify(provider_ref):
        await delete_account(professional)
        return VERIFIED_RESULT

    await start_attempt(professional)
    providers.kyc_provider.get_result = delete_and_verify

    await poll_pending_kyc_attempts(context)

    assert (await professional.get("/me")).status_code == 401
    assert await count_rows(context, Notification) == 0
