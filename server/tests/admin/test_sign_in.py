import asyncio
from dataclasses import replace
from datetime import timedelta

from aangan.models import OperatorSession, OperatorSignInFailure
from aangan.operators import sessions
from aangan.operators.tasks import delete_stale_operator_records
from tests.support.admin import OperatorClient
from tests.support.records import count_rows

INCORRECT_PASSWORD = "incorrect password"


async def submit_incorrect_passwords(app, attempt_count):
    clients = [OperatorClient(app, f"192.0.2.{index}") for index in range(attempt_count)]
    responses = await asyncio.gather(
        *(client.sign_in(password=INCORRECT_PASSWORD) for client in clients)
    )
    return sorted(response.status_code for response in responses)


async def test_username_ignores_case_and_outer_spaces(app, operator):
    client = OperatorClient(app)

    await client.sign_in(" Meera ")

    assert await client.is_signed_in()


async def test_incorrect_password_is_refused(app, operator):
    client = OperatorClient(app)

    await client.sign_in(password=INCORRECT_PASSWORD)

    assert not await client.is_signed_in()


async def test_unknown_username_gets_the_response_of_an_incorrect_password(app, operator):
    client = OperatorClient(app)

    known_response = await client.sign_in("meera", INCORRECT_PASSWORD)
    unknown_response = await client.sign_in("kavya", INCORRECT_PASSWORD)

    assert unknown_response.text.replace("kavya", "meera") == known_response.text


async def test_concurrent_attempts_cannot_exceed_username_limit(app, operator):
    assert await submit_incorrect_passwords(app, 8) == [400] * 5 + [429] * 3


async def test_limit_refuses_correct_password(app, operator):
    await submit_incorrect_passwords(app, 5)

    assert (await OperatorClient(app).sign_in()).status_code == 429


async def test_limit_ends_after_15_minutes(app, clock, operator):
    await submit_incorrect_passwords(app, 5)
    clock.shift(timedelta(minutes=15))

    assert (await OperatorClient(app).sign_in()).is_success


async def test_address_limit_spans_usernames(app, monkeypatch, operator):
    limit = replace(sessions.ADDRESS_FAILURE_LIMIT, max_count=2)
    monkeypatch.setattr(sessions, "ADDRESS_FAILURE_LIMIT", limit)
    client = OperatorClient(app)
    await client.sign_in("first")
    await client.sign_in("second")

    assert (await client.sign_in()).status_code == 429


async def test_successful_sign_in_counts_towards_no_limit(context, operator):
    assert await count_rows(context, OperatorSignInFailure) == 0


async def test_cookie_is_restricted(app):
    response = await OperatorClient(app).get("/login")

    attributes = set(response.headers["Set-Cookie"].split("; "))
    assert {"secure", "httponly", "samesite=lax", "path=/admin"} <= attributes


async def test_sign_out_invalidates_copies_of_the_cookie(app, operator):
    other_client = OperatorClient(app)
    other_client.cookies.update(operator.cookies)
    assert await other_client.is_signed_in()

    await operator.submit_form("/logout")

    assert not await other_client.is_signed_in()


async def test_login_expires_although_cookie_was_renewed(clock, operator):
    clock.shift(timedelta(hours=11))
    await operator.submit_form("/user/find", phone="9876543210")
    clock.shift(timedelta(hours=1))

    assert not await operator.is_signed_in()


async def test_stale_records_are_deleted(app, context, clock, operator):
    await submit_incorrect_passwords(app, 1)
    clock.shift(timedelta(hours=12))

    await delete_stale_operator_records(context)

    assert await count_rows(context, OperatorSession) == 0
    assert await count_rows(context, OperatorSignInFailure) == 0
