from datetime import datetime, timedelta

import pytest

from aangan.clock import get_current_time
from aangan.kyc.tasks import delete_stale_kyc_rejections
from aangan.providers.kyc import KycResult
from tests.support.clients import parse_error
from tests.support.factories import build_onboarding_body, create_professional, sign_in
from tests.support.kyc import REJECTED_RESULT, complete_attempt
from tests.support.requests import delete_account


@pytest.fixture
def fail_attempts(providers, clock, professional):
    """A function that fails a number of attempts and returns the last `GET /kyc` response."""

    async def complete_attempts(attempt_count, result=REJECTED_RESULT):
        for _ in range(attempt_count):
            kyc = await complete_attempt(providers, professional, result)
        return kyc

    return complete_attempts


async def test_two_rejections_do_not_lock(fail_attempts):
    assert (await fail_attempts(2))["lockedUntil"] is None


async def test_third_rejection_locks_retries(professional, fail_attempts):
    await fail_attempts(3)

    assert parse_error(await professional.post("/kyc/attempts")) == (429, "kyc_locked")


async def test_lock_runs_24_hours_from_third_rejection(clock, fail_attempts):
    await fail_attempts(2)
    clock.shift(timedelta(hours=23))
    start_time = get_current_time()

    kyc = await fail_attempts(1)

    lock_start_time = datetime.fromisoformat(kyc["lockedUntil"]) - timedelta(hours=24)
    assert start_time <= lock_start_time <= get_current_time()


async def test_rejection_count_restarts_after_lock(clock, fail_attempts):
    await fail_attempts(3)
    clock.shift(timedelta(hours=24))

    assert (await fail_attempts(2))["lockedUntil"] is None


@pytest.mark.parametrize("fail_reason", ["consent_declined", "expired", "provider_error"])
async def test_failure_other_than_rejection_does_not_lock(fail_attempts, fail_reason):
    kyc = await fail_attempts(3, KycResult(status="failed", fail_reason=fail_reason))

    assert kyc["lockedUntil"] is None


async def test_eleventh_attempt_in_a_day_is_refused(professional, fail_attempts):
    await fail_attempts(10, KycResult(status="failed", fail_reason="consent_declined"))

    assert parse_error(await professional.post("/kyc/attempts")) == (429, "rate_limited")


async def test_lock_does_not_apply_to_other_number(app, fail_attempts):
    await fail_attempts(3)

    other_professional = await create_professional(app)

    assert (await other_professional.get_json("/kyc"))["lockedUntil"] is None


async def test_lock_outlives_account(app, clock, professional, fail_attempts):
    await fail_attempts(3)
    await delete_account(professional)
    clock.shift(timedelta(seconds=30))
    new_user = await sign_in(app, professional.phone_number)
    await new_user.put("/me/onboarding", json=build_onboarding_body(role="professional"))

    assert parse_error(await new_user.post("/kyc/attempts")) == (429, "kyc_locked")


async def test_cleanup_keeps_active_lock(context, clock, professional, fail_attempts):
    await fail_attempts(3)
    clock.shift(timedelta(hours=23))

    await delete_stale_kyc_rejections(context)

    assert parse_error(await professional.post("/kyc/attempts")) == (429, "kyc_locked")
