from datetime import timedelta

import pytest

from aangan.models import OtpFailure
from tests.support.clients import parse_error, parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import generate_phone_number, request_code
from tests.support.otp import (
    PHONE_NUMBER,
    derive_incorrect_code,
    post_code,
    post_incorrect_codes,
    post_otp_request,
)
from tests.support.records import count_rows, dump_database
from tests.support.requests import parse_invalid_fields


@pytest.fixture
async def code(app, clock):
    return await request_code(app, PHONE_NUMBER)


async def resend_code(app, clock, delay=timedelta(seconds=30)):
    clock.shift(delay)
    return await request_code(app, PHONE_NUMBER)


@pytest.mark.parametrize("digits", ["०१२३४५६७८९", "০১২৩৪৫৬৭৮৯", "۰۱۲۳۴۵۶۷۸۹"])
async def test_verify_otp_accepts_indic_digits(anonymous_client, code, digits):
    typed_code = code.translate(str.maketrans("0123456789", digits))

    assert (await post_code(anonymous_client, typed_code)).status_code == 200


async def test_verify_otp_accepts_pasted_code(anonymous_client, code):
    pasted_code = f"\u200e {code[:3]} {code[3:]}\n"

    assert (await post_code(anonymous_client, pasted_code)).status_code == 200


async def test_incomplete_code_does_not_count_as_failure(anonymous_client, context, code):
    response = await post_code(anonymous_client, code[:5])

    assert parse_invalid_fields(response) == ["code"]
    assert await count_rows(context, OtpFailure) == 0


async def test_code_is_not_stored_in_plain_text(context, code):
    assert repr(code) not in await dump_database(context)


async def test_verify_otp_rejects_used_code(anonymous_client, code):
    parse_success(await post_code(anonymous_client, code))

    assert parse_error(await post_code(anonymous_client, code)) == (422, "otp_expired")


async def test_concurrent_verifications_use_code_once(anonymous_client, code):
    responses = await run_concurrently(*(post_code(anonymous_client, code) for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [200] + [422] * 5


async def test_verify_otp_rejects_code_of_other_number(anonymous_client, code):
    response = await post_code(anonymous_client, code, generate_phone_number())

    assert parse_error(response) == (422, "otp_expired")


async def test_code_expires_after_10_minutes(anonymous_client, clock, code):
    clock.shift(timedelta(minutes=10))

    assert parse_error(await post_code(anonymous_client, code)) == (422, "otp_expired")


async def test_resend_keeps_previous_code_valid(app, anonymous_client, clock, code):
    await resend_code(app, clock, delay=timedelta(minutes=9))

    assert (await post_code(anonymous_client, code)).status_code == 200


async def test_incorrect_code_reports_remaining_attempts(anonymous_client, code):
    responses = await post_incorrect_codes(anonymous_client, code, 4)

    assert {parse_error(response) for response in responses} == {(422, "otp_incorrect")}
    counts = [response.json()["params"]["remainingAttemptCount"] for response in responses]
    assert counts == [4, 3, 2, 1]


async def test_five_failures_lock_verification(anonymous_client, code):
    await post_incorrect_codes(anonymous_client, code, 5)

    assert parse_error(await post_code(anonymous_client, code)) == (429, "otp_locked")


async def test_five_failures_lock_new_requests(anonymous_client, clock, code):
    await post_incorrect_codes(anonymous_client, code, 5)
    clock.shift(timedelta(minutes=14))

    assert parse_error(await post_otp_request(anonymous_client)) == (429, "otp_locked")


async def test_lock_ends_after_15_minutes(app, anonymous_client, clock, code):
    await post_incorrect_codes(anonymous_client, code, 5)

    new_code = await resend_code(app, clock, delay=timedelta(minutes=15))

    assert (await post_code(anonymous_client, new_code)).status_code == 200


async def test_lock_keeps_existing_logins(app, anonymous_client, clock, homeowner):
    clock.shift(timedelta(seconds=30))
    code = await request_code(app, homeowner.phone_number)

    *_, response = await post_incorrect_codes(anonymous_client, code, 5, homeowner.phone_number)

    assert parse_error(response) == (429, "otp_locked")
    assert (await homeowner.get("/me")).status_code == 200


async def test_resend_keeps_failure_count(app, anonymous_client, clock, code):
    await post_incorrect_codes(anonymous_client, code, 4)

    [response] = await post_incorrect_codes(anonymous_client, await resend_code(app, clock), 1)

    assert parse_error(response) == (429, "otp_locked")


async def test_sign_in_resets_failure_count(app, anonymous_client, clock, code):
    await post_incorrect_codes(anonymous_client, code, 4)
    parse_success(await post_code(anonymous_client, code))

    [response] = await post_incorrect_codes(anonymous_client, await resend_code(app, clock), 1)

    assert response.json()["params"] == {"remainingAttemptCount": 4}


async def test_phone_formats_share_one_failure_count(anonymous_client, code):
    await post_incorrect_codes(anonymous_client, code, 2, "+91 98765 43210")
    await post_incorrect_codes(anonymous_client, code, 2, "098765-43210")

    [response] = await post_incorrect_codes(anonymous_client, code, 1, "০৯৮৭৬৫৪৩২১০")

    assert parse_error(response) == (429, "otp_locked")


async def test_concurrent_failures_stop_at_five_attempts(anonymous_client, context, code):
    incorrect_code = derive_incorrect_code(code)

    responses = await run_concurrently(
        *(post_code(anonymous_client, incorrect_code) for _ in range(12))
    )

    assert sorted(response.status_code for response in responses) == [422] * 4 + [429] * 8
    assert await count_rows(context, OtpFailure) == 5


async def test_twenty_failures_lock_number_for_one_day(app, anonymous_client, clock):
    for _ in range(4):
        code = await resend_code(app, clock, delay=timedelta(minutes=15))
        await post_incorrect_codes(anonymous_client, code, 5)
    clock.shift(timedelta(hours=23))

    assert parse_error(await post_otp_request(anonymous_client)) == (429, "otp_daily_limit")


async def test_sign_in_keeps_daily_failure_count(app, anonymous_client, context, clock):
    for _ in range(6):
        code = await resend_code(app, clock)
        await post_incorrect_codes(anonymous_client, code, 3)
        parse_success(await post_code(anonymous_client, code))
    incorrect_code = derive_incorrect_code(await resend_code(app, clock))

    await run_concurrently(*(post_code(anonymous_client, incorrect_code) for _ in range(4)))

    assert await count_rows(context, OtpFailure) == 20
