"""Each test overlaps a request with the deletion or detachment of an account."""

from datetime import timedelta
from uuid import UUID

from aangan.chat.messages import send_message
from aangan.chat.schemas import MessageSendRequest
from tests.support.chat import build_message
from tests.support.clients import parse_success
from tests.support.concurrency import run_before_statement
from tests.support.factories import create_sent_agreement, sign_in
from tests.support.requests import register_device_token


async def test_reading_notifications_does_not_deadlock_with_deletion(
    context, homeowner, professional, application
):
    parse_success(await homeowner.post(f"/applications/{application['id']}/shortlist"))
    await create_sent_agreement(homeowner, application)

    responses = await run_before_statement(
        context,
        "DELETE FROM jobs",
        homeowner.delete("/me"),
        professional.post("/notifications/read"),
    )

    assert [response.status_code for response in responses] == [204, 204]


async def test_message_does_not_deadlock_with_detachment(
    app, context, clock, homeowner, professional, conversation
):
    await register_device_token(professional, "device-token")
    clock.shift(timedelta(days=90))
    request = MessageSendRequest.model_validate(build_message(conversation))

    new_holder, message = await run_before_statement(
        context,
        "UPDATE users SET phone_hash",
        sign_in(app, professional.phone_number, isAccountOwner=False),
        send_message(context.session_factory, UUID(homeowner.user_id), request),
    )

    assert new_holder.user_id != professional.user_id
    assert message.sequence_number == 1


async def test_message_that_waits_for_recipient_deletion_is_refused(
    context, homeowner_socket, professional, conversation
):
    _, error = await run_before_statement(
        context,
        "DELETE FROM jobs",
        professional.delete("/me"),
        homeowner_socket.send_refused_message(conversation),
    )

    assert error["code"] == "user_deleted"


async def test_feed_that_overlaps_own_deletion_is_unauthenticated(context, professional):
    response, _ = await run_before_statement(
        context,
        "SELECT professional_profiles.",
        professional.get("/jobs"),
        professional.delete("/me"),
    )

    assert response.status_code == 401
