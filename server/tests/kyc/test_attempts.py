from datetime import timedelta

import pytest
from pydantic import ValidationError

from aangan.providers.kyc import KycResult
from tests.support.clients import parse_error
from tests.support.concurrency import run_concurrently
from tests.support.kyc import (
    REJECTED_RESULT,
    VERIFIED_RESULT,
    complete_attempt,
    start_attempt,
    submit_attempt,
)


async def test_new_professional_has_no_status(professional):
    assert await professional.get_json("/kyc") == {
        "isAvailable": True,
        "status": "none",
        "failReason": None,
        "lockedUntil": None,
        "idLast4": None,
    }


async def test_started_attempt_is_pending(professional):
    await start_attempt(professional)

    assert (await professional.get_json("/kyc"))["status"] == "pending"


async def test_verified_result_stores_last_four_digits(providers, professional):
    kyc = await complete_attempt(providers, professional)

    assert (kyc["status"], kyc["idLast4"]) == ("verified", "7391")


async def test_verified_applicant_has_badge(providers, homeowner, professional, job, application):
    await complete_attempt(providers, professional)

    [applicant] = await homeowner.list_items(f"/jobs/{job['id']}/applications")
    assert applicant["professional"]["isVerified"]


async def test_profile_hides_last_four_digits_from_homeowner(providers, homeowner, professional):
    await complete_attempt(providers, professional)

    profile = await homeowner.get_json(f"/professionals/{professional.user_id}")

    assert profile["isVerified"]
    assert VERIFIED_RESULT.id_last4 not in profile.values()


async def test_failed_result_has_reason(providers, professional):
    kyc = await complete_attempt(providers, professional, REJECTED_RESULT)

    assert (kyc["status"], kyc["failReason"]) == ("failed", "details_mismatch")


async def test_retry_clears_fail_reason(providers, professional):
    await complete_attempt(providers, professional, REJECTED_RESULT)

    await start_attempt(professional)

    kyc = await professional.get_json("/kyc")
    assert (kyc["status"], kyc["failReason"]) == ("pending", None)


@pytest.mark.parametrize(("age_minutes", "is_resumed"), [(29, True), (30, False)])
async def test_pending_attempt_is_resumed_for_30_minutes(
    clock, professional, age_minutes, is_resumed
):
    first_attempt = await start_attempt(professional)
    clock.shift(timedelta(minutes=age_minutes))

    assert (await start_attempt(professional) == first_attempt) == is_resumed


async def test_concurrent_starts_return_one_attempt(professional):
    first, second = await run_concurrently(start_attempt(professional), start_attempt(professional))

    assert first == second


async def test_restart_keeps_unfetched_verified_result(providers, clock, professional):
    await submit_attempt(providers, professional, VERIFIED_RESULT)
    clock.shift(timedelta(minutes=30))

    assert parse_error(await professional.post("/kyc/attempts")) == (409, "kyc_already_verified")


def test_result_rejects_full_id_number_without_repeating_it():
    with pytest.raises(ValidationError) as error:
        KycResult(status="verified", id_last4="999941057391")

    assert "999941057391" not in str(error.value)
