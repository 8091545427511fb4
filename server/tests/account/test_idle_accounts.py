from datetime import timedelta

import pytest

from aangan.account.tasks import erase_detached_accounts
from aangan.chat.sockets import CloseCode
from aangan.models import DeviceToken
from tests.support.chat import get_conversation
from tests.support.clients import parse_error, parse_success
from tests.support.deletion_page import DeletionPage
from tests.support.factories import request_code, sign_in
from tests.support.otp import PHONE_NUMBER, derive_incorrect_code, post_code
from tests.support.records import capture_statements, count_rows
from tests.support.requests import (
    get_agreement_status,
    get_application_state,
    list_ids,
    register_device_token,
)

IDLE_PERIOD = timedelta(days=90)


async def reassign_number(app, clock, client):
    clock.shift(IDLE_PERIOD)
    return await sign_in(app, client.phone_number, isAccountOwner=False)


async def test_idle_account_asks_without_revealing_data(app, clock, anonymous_client, homeowner):
    clock.shift(IDLE_PERIOD)
    code = await request_code(app, homeowner.phone_number)

    response = await post_code(anonymous_client, code, homeowner.phone_number)

    assert parse_error(response) == (409, "account_idle")
    assert response.json()["params"] == {}
    assert homeowner.user_id not in response.text


async def test_code_stays_valid_after_idle_response(app, clock, anonymous_client, homeowner):
    clock.shift(IDLE_PERIOD)
    code = await request_code(app, homeowner.phone_number)
    await post_code(anonymous_client, code, homeowner.phone_number)

    response = await post_code(anonymous_client, code, homeowner.phone_number, isAccountOwner=True)

    assert parse_success(response)["token"]


async def test_incorrect_code_detaches_nothing(app, clock, anonymous_client, homeowner):
    clock.shift(IDLE_PERIOD)
    code = derive_incorrect_code(await request_code(app, homeowner.phone_number))

    response = await post_code(anonymous_client, code, homeowner.phone_number, isAccountOwner=False)

    assert parse_error(response) == (422, "otp_incorrect")
    assert (await homeowner.get("/me")).is_success


async def test_owner_signs_in_to_idle_account(app, clock, homeowner):
    clock.shift(IDLE_PERIOD)

    client = await sign_in(app, homeowner.phone_number, isAccountOwner=True)

    assert client.user_id == homeowner.user_id


async def test_answer_is_ignored_before_idle_period_ends(app, clock, homeowner):
    clock.shift(timedelta(days=89))

    client = await sign_in(app, homeowner.phone_number, isAccountOwner=False)

    assert client.user_id == homeowner.user_id


async def test_account_without_onboarding_is_never_idle(app, clock):
    first_client = await sign_in(app)
    clock.shift(IDLE_PERIOD)

    assert (await sign_in(app, first_client.phone_number)).user_id == first_client.user_id


async def test_previous_holder_without_onboarding_loses_login(app, clock):
    previous_holder = await sign_in(app)
    clock.shift(IDLE_PERIOD)

    await sign_in(app, previous_holder.phone_number)

    assert parse_error(await previous_holder.get("/me")) == (401, "not_authenticated")


async def test_request_counts_as_activity(app, clock, homeowner):
    clock.shift(IDLE_PERIOD)
    await homeowner.get_json("/me")

    assert (await sign_in(app, homeowner.phone_number)).user_id == homeowner.user_id


async def test_socket_connection_counts_as_activity(app, clock, homeowner, connect_socket):
    clock.shift(IDLE_PERIOD)
    await connect_socket(homeowner)

    assert (await sign_in(app, homeowner.phone_number)).user_id == homeowner.user_id


async def test_frame_on_old_socket_counts_as_activity(app, clock, homeowner, homeowner_socket):
    clock.shift(IDLE_PERIOD)
    await homeowner_socket.wait_for_pong()

    assert (await sign_in(app, homeowner.phone_number)).user_id == homeowner.user_id


async def test_activity_is_written_once_a_day(clock, homeowner):
    with capture_statements() as statements:
        for _ in range(9):
            clock.shift(timedelta(hours=6))
            await homeowner.get_json("/me")

    assert sum(statement.startswith("UPDATE users") for statement in statements) == 2


async def test_new_holder_gets_empty_account(app, clock, homeowner):
    client = await reassign_number(app, clock, homeowner)

    assert client.user_id != homeowner.user_id
    assert (await client.get_json("/me"))["role"] is None


async def test_detachment_revokes_logins(app, clock, homeowner, homeowner_socket):
    await reassign_number(app, clock, homeowner)

    assert parse_error(await homeowner.get("/me")) == (401, "not_authenticated")
    assert await homeowner_socket.wait_for_close_code() == CloseCode.NOT_AUTHENTICATED


async def test_detachment_hides_profile(app, clock, homeowner, professional, conversation):
    await reassign_number(app, clock, professional)

    assert await list_ids(homeowner, "/professionals") == []
    assert (await homeowner.get(f"/professionals/{professional.user_id}")).status_code == 404


async def test_detachment_hides_jobs(app, clock, homeowner, professional, job, application):
    await reassign_number(app, clock, homeowner)

    assert (await professional.get(f"/jobs/{job['id']}")).status_code == 404


async def test_detachment_withdraws_applications(app, clock, homeowner, professional, application):
    await reassign_number(app, clock, professional)

    assert await get_application_state(homeowner, application) == ("withdrawn", None)


async def test_signed_agreement_outlives_detachment(
    app, clock, homeowner, professional, signed_agreement
):
    await reassign_number(app, clock, homeowner)

    assert await get_agreement_status(professional, signed_agreement) == "accepted"


async def test_detachment_deletes_device_tokens(app, context, clock, homeowner):
    await register_device_token(homeowner, "old-phone")

    await reassign_number(app, clock, homeowner)

    assert await count_rows(context, DeviceToken) == 0


async def test_detachment_closes_open_jobs(app, clock, homeowner, professional, application):
    await reassign_number(app, clock, homeowner)

    assert await get_application_state(professional, application) == ("rejected", "job_closed")


@pytest.mark.parametrize(("age_days", "expected_name"), [(179, "Ananya Rao"), (180, None)])
async def test_detached_account_is_erased_after_180_days(
    app, context, clock, homeowner, professional, conversation, age_days, expected_name
):
    await reassign_number(app, clock, homeowner)
    clock.shift(timedelta(days=age_days))

    await erase_detached_accounts(context)

    other_party = (await get_conversation(professional, conversation))["otherParty"]
    assert other_party["displayName"] == expected_name


async def test_web_page_deletes_idle_account_without_revealing_it(app, clock, homeowner):
    clock.shift(IDLE_PERIOD)
    page = DeletionPage(app)

    steps = await page.submit_all_steps(homeowner.phone_number)

    assert steps == await page.submit_all_steps(PHONE_NUMBER)
    assert parse_error(await homeowner.get("/me")) == (401, "not_authenticated")
