import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from aangan.chat.sockets import CloseCode
from aangan.models import AuthSession, ModerationAction
from tests.support.admin import create_report_id, restore_user, suspend_user
from tests.support.chat import get_conversation
from tests.support.clients import ApiClient, parse_error
from tests.support.deletion_page import DeletionPage
from tests.support.factories import build_job_body, request_code, sign_in
from tests.support.otp import derive_incorrect_code, post_code
from tests.support.records import count_rows, execute_statement
from tests.support.requests import (
    delete_account,
    get_agreement_status,
    get_application_state,
    list_ids,
)

SUSPENDED_ERROR = (403, "account_suspended")


async def request_sign_in(app, user, **fields):
    code = await request_code(app, user.phone_number)
    return await post_code(ApiClient(app), code, user.phone_number, **fields)


async def test_correct_code_returns_grievance_address(app, settings, operator, homeowner):
    await suspend_user(operator, homeowner)

    response = await request_sign_in(app, homeowner)

    assert parse_error(response) == SUSPENDED_ERROR
    assert response.json()["params"] == {"grievanceEmail": settings.grievance_email}


async def test_incorrect_code_does_not_reveal_suspension(app, operator, homeowner):
    await suspend_user(operator, homeowner)
    code = derive_incorrect_code(await request_code(app, homeowner.phone_number))

    response = await post_code(ApiClient(app), code, homeowner.phone_number)

    assert parse_error(response) == (422, "otp_incorrect")


async def test_suspension_revokes_logins(operator, homeowner, homeowner_socket):
    await suspend_user(operator, homeowner)

    assert parse_error(await homeowner.get("/me")) == (401, "not_authenticated")
    assert await homeowner_socket.wait_for_close_code() == CloseCode.NOT_AUTHENTICATED


async def test_concurrent_sign_in_leaves_no_login(app, context, operator, homeowner):
    await asyncio.gather(suspend_user(operator, homeowner), request_sign_in(app, homeowner))

    assert await count_rows(context, AuthSession) == 0


async def test_concurrent_posts_leave_no_open_job(operator, homeowner, professional):
    posts = [homeowner.post("/jobs", json=build_job_body()) for _ in range(8)]

    await asyncio.gather(suspend_user(operator, homeowner), *posts)

    assert await list_ids(professional, "/jobs") == []


async def test_suspension_hides_profile(operator, homeowner, professional, conversation):
    await suspend_user(operator, professional)

    assert await list_ids(homeowner, "/professionals") == []
    assert (await homeowner.get(f"/professionals/{professional.user_id}")).status_code == 404


async def test_suspension_hides_jobs(operator, homeowner, professional, job, application):
    await suspend_user(operator, homeowner)

    assert await list_ids(professional, "/jobs") == []
    assert (await professional.get(f"/jobs/{job['id']}")).status_code == 404


async def test_suspension_withdraws_applications(operator, homeowner, professional, application):
    await suspend_user(operator, professional)

    assert await get_application_state(homeowner, application) == ("withdrawn", None)


async def test_suspension_withdraws_sent_amendment(operator, homeowner, professional, amendment):
    await suspend_user(operator, homeowner)

    assert await get_agreement_status(professional, amendment) == "withdrawn"


async def test_suspended_user_receives_no_message(
    operator, homeowner, professional, homeowner_socket, conversation
):
    await suspend_user(operator, professional)

    assert not (await get_conversation(homeowner, conversation))["canSend"]
    assert (await homeowner_socket.send_refused_message(conversation))["code"] == "user_deleted"


async def test_restored_user_signs_in_to_same_account(app, operator, homeowner):
    await suspend_user(operator, homeowner)

    await restore_user(operator, homeowner)

    assert (await sign_in(app, homeowner.phone_number)).user_id == homeowner.user_id


async def test_restored_profile_is_searchable(operator, homeowner, professional):
    await suspend_user(operator, professional)

    await restore_user(operator, professional)

    assert await list_ids(homeowner, "/professionals") == [professional.user_id]


async def test_repeated_actions_are_logged_once(context, operator, homeowner):
    for action in (suspend_user, suspend_user, restore_user, restore_user):
        await action(operator, homeowner)

    statement = select(ModerationAction.kind).order_by(ModerationAction.created_at)
    kinds = (await execute_statement(context, statement)).scalars().all()
    assert kinds == ["user_suspended", "user_restored"]


async def test_second_suspension_from_one_report_is_logged(
    context, operator, homeowner, professional
):
    path = f"/report/{await create_report_id(professional, homeowner)}/suspend"
    await operator.execute_action(path)
    await restore_user(operator, homeowner)

    await operator.execute_action(path)

    assert await count_rows(context, ModerationAction) == 3


async def test_suspension_outlives_deletion(app, operator, homeowner):
    await suspend_user(operator, homeowner)

    await DeletionPage(app).submit_all_steps(homeowner.phone_number)

    assert parse_error(await request_sign_in(app, homeowner)) == SUSPENDED_ERROR


async def test_number_finds_suspension_of_deleted_account(app, operator, homeowner):
    await suspend_user(operator, homeowner)
    await DeletionPage(app).submit_all_steps(homeowner.phone_number)

    response = await operator.submit_form("/user/find", phone=f"0 {homeowner.phone_number[3:]}")

    assert response.url.path == f"/admin/user/details/{homeowner.user_id}"
    assert "Restore user" in response.text


async def test_restored_number_of_deleted_account_gets_new_account(app, operator, homeowner):
    await suspend_user(operator, homeowner)
    await DeletionPage(app).submit_all_steps(homeowner.phone_number)

    await restore_user(operator, homeowner)

    assert (await sign_in(app, homeowner.phone_number)).user_id != homeowner.user_id


async def test_report_suspends_account_recreated_after_it(app, operator, homeowner, professional):
    report_id = await create_report_id(professional, homeowner)
    await delete_account(homeowner)
    new_client = await sign_in(app, homeowner.phone_number)

    await operator.execute_action(f"/report/{report_id}/suspend")

    assert parse_error(await new_client.get("/me")) == (401, "not_authenticated")
    assert parse_error(await request_sign_in(app, homeowner)) == SUSPENDED_ERROR


@pytest.mark.parametrize("is_account_owner", [None, True, False])
async def test_suspension_outlives_idle_period(app, clock, operator, homeowner, is_account_owner):
    await suspend_user(operator, homeowner)
    clock.shift(timedelta(days=400))

    response = await request_sign_in(app, homeowner, isAccountOwner=is_account_owner)

    assert parse_error(response) == SUSPENDED_ERROR


async def test_new_holder_of_restored_number_is_asked(app, clock, operator, homeowner):
    await suspend_user(operator, homeowner)
    clock.shift(timedelta(days=90))
    await operator.sign_in()

    await restore_user(operator, homeowner)

    assert parse_error(await request_sign_in(app, homeowner)) == (409, "account_idle")
