import re
from datetime import timedelta
from unittest.mock import patch

import pytest

from aangan.auth.tasks import delete_stale_otp_records
from aangan.models import OtpFailure, OtpRequest
from aangan.providers.sms import SmsDeliveryError
from tests.support.clients import ApiClient, parse_error, parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import generate_phone_number, request_code, sign_in
from tests.support.otp import PHONE_NUMBER, post_incorrect_codes, post_otp_request
from tests.support.records import count_rows


def patch_sms_outage(providers):
    return patch.object(providers.sms_sender, "send_otp", side_effect=SmsDeliveryError("HTTP 502"))


async def exhaust_daily_requests(app, clock):
    for _ in range(10):
        await request_code(app, PHONE_NUMBER)
        clock.shift(timedelta(minutes=1))


async def test_request_otp_sends_six_digit_code(app):
    assert re.fullmatch("[0-9]{6}", await request_code(app, PHONE_NUMBER))


async def test_request_otp_responds_identically_for_known_and_unknown_numbers(
    anonymous_client, clock, homeowner
):
    clock.shift(timedelta(seconds=30))

    known_response = await post_otp_request(anonymous_client, homeowner.phone_number)
    unknown_response = await post_otp_request(anonymous_client, generate_phone_number())

    assert parse_success(known_response) == parse_success(unknown_response)


async def test_request_otp_rejects_immediate_resend(app, anonymous_client):
    await request_code(app, PHONE_NUMBER)

    response = await post_otp_request(anonymous_client)

    assert parse_error(response) == (429, "otp_resend_too_soon")


async def test_rate_limit_reports_retry_delay(app, anonymous_client, clock):
    await request_code(app, PHONE_NUMBER)
    clock.shift(timedelta(seconds=10))

    response = await post_otp_request(anonymous_client)

    retry_after_seconds = response.json()["params"]["retryAfterSeconds"]
    assert 10 < retry_after_seconds <= 20
    assert response.headers["Retry-After"] == str(retry_after_seconds)


async def test_request_otp_allows_resend_after_30_seconds(app, anonymous_client, clock):
    await request_code(app, PHONE_NUMBER)
    clock.shift(timedelta(seconds=30))

    assert parse_success(await post_otp_request(anonymous_client)) == {"resendAfterSeconds": 30}


async def test_concurrent_requests_send_one_code(app):
    clients = [ApiClient(app, ip_address=f"127.0.0.{index}") for index in range(1, 9)]

    responses = await run_concurrently(*(post_otp_request(client) for client in clients))

    assert sorted(response.status_code for response in responses) == [200] + [429] * 7


async def test_request_otp_rejects_eleventh_request_of_day(app, anonymous_client, clock):
    await exhaust_daily_requests(app, clock)
    clock.shift(timedelta(hours=23))

    assert parse_error(await post_otp_request(anonymous_client)) == (429, "otp_daily_limit")


async def test_daily_request_limit_ends_after_one_day(app, anonymous_client, clock):
    await exhaust_daily_requests(app, clock)
    clock.shift(timedelta(days=1))

    assert (await post_otp_request(anonymous_client)).status_code == 200


async def test_request_otp_limits_requests_per_ip_address(app, anonymous_client, settings):
    settings.otp_requests_per_ip_per_hour = 1
    await request_code(app, generate_phone_number())

    assert parse_error(await post_otp_request(anonymous_client)) == (429, "rate_limited")


async def test_ip_address_limit_does_not_affect_other_addresses(app, settings):
    settings.otp_requests_per_ip_per_hour = 1
    await request_code(app, generate_phone_number())

    response = await post_otp_request(ApiClient(app, ip_address="127.0.0.2"))

    assert response.status_code == 200


async def test_concurrent_requests_do_not_exceed_ip_address_limit(anonymous_client, settings):
    settings.otp_requests_per_ip_per_hour = 2

    responses = await run_concurrently(
        *(post_otp_request(anonymous_client, generate_phone_number()) for _ in range(8))
    )

    assert sorted(response.status_code for response in responses) == [200] * 2 + [429] * 6


async def test_request_otp_reports_sms_failure(anonymous_client, providers):
    with patch_sms_outage(providers):
        response = await post_otp_request(anonymous_client)

    assert parse_error(response) == (503, "sms_unavailable")


async def test_request_otp_allows_immediate_retry_after_sms_failure(anonymous_client, providers):
    with patch_sms_outage(providers):
        await post_otp_request(anonymous_client)

    assert (await post_otp_request(anonymous_client)).status_code == 200


@pytest.mark.parametrize(("age_hours", "expected_row_count"), [(23, 1), (25, 0)])
async def test_otp_records_are_deleted_after_one_day(
    app, anonymous_client, context, clock, age_hours, expected_row_count
):
    await post_incorrect_codes(anonymous_client, await request_code(app, PHONE_NUMBER), 1)
    clock.shift(timedelta(hours=age_hours))

    await delete_stale_otp_records(context)

    assert await count_rows(context, OtpRequest) == expected_row_count
    assert await count_rows(context, OtpFailure) == expected_row_count


async def test_request_otp_needs_no_wait_after_sign_in(app):
    first_client = await sign_in(app)

    assert (await sign_in(app, first_client.phone_number)).user_id == first_client.user_id
