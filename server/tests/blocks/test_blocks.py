import asyncio

import pytest

from tests.support.chat import (
    block_user,
    create_conversation,
    get_conversation,
    list_messages,
    request_conversation,
    unblock_user,
)
from tests.support.clients import parse_error
from tests.support.factories import accept_agreement, create_draft, create_professional
from tests.support.requests import get_agreement_status, get_application_state, list_ids


@pytest.fixture(params=["homeowner_blocks", "professional_blocks"])
def pair(request, homeowner, professional):
    """The blocker and the blocked user."""
    is_homeowner_blocker = request.param == "homeowner_blocks"
    return (homeowner, professional) if is_homeowner_blocker else (professional, homeowner)


async def test_block_stops_messages(pair, homeowner_socket, conversation):
    await block_user(*pair)

    error = await homeowner_socket.send_refused_message(conversation)

    assert (error["code"], error["isRetryable"]) == ("user_blocked", False)


async def test_block_stops_typing(pair, homeowner_socket, professional_socket, conversation):
    await block_user(*pair)

    await homeowner_socket.send_frame("typing", {"conversationId": conversation["id"]})
    await homeowner_socket.wait_for_pong()

    # Events arrive in order, so a typing frame would precede this message.
    await unblock_user(*pair)
    await homeowner_socket.send_message(conversation)
    await professional_socket.receive_data("message.new")
    assert not professional_socket.unconsumed_data["typing"]


async def test_retry_of_stored_message_succeeds_after_block(pair, homeowner_socket, conversation):
    ack = await homeowner_socket.send_message(conversation)
    await block_user(*pair)

    retry = await homeowner_socket.send_message(
        conversation, clientMessageId=ack["clientMessageId"]
    )

    assert retry == ack


async def test_history_stays_readable(pair, professional, homeowner_socket, conversation):
    ack = await homeowner_socket.send_message(conversation)

    await block_user(*pair)

    assert await list_messages(professional, conversation) == [ack]


async def test_conversation_shows_block_state(pair, conversation):
    await block_user(*pair)

    views = [await get_conversation(user, conversation) for user in pair]

    assert [view["isBlockedByMe"] for view in views] == [True, False]
    assert [view["canSend"] for view in views] == [False, False]


async def test_conversation_omits_title_of_hidden_job(pair, homeowner, professional, application):
    conversation = await create_conversation(homeowner, professional)

    await block_user(*pair)

    view = await get_conversation(professional, conversation)
    assert (view["jobId"], view["jobTitle"]) == (application["jobId"], None)


async def test_block_stops_new_conversation(pair, homeowner, professional, application):
    await block_user(*pair)

    assert parse_error(await request_conversation(homeowner, professional)) == (404, "not_found")


async def test_block_hides_job(pair, professional, job):
    await block_user(*pair)

    assert await list_ids(professional, "/jobs") == []
    assert (await professional.get(f"/jobs/{job['id']}")).status_code == 404


async def test_block_hides_professional(pair, homeowner, professional):
    await block_user(*pair)

    assert await list_ids(homeowner, "/professionals") == []
    assert (await homeowner.get(f"/professionals/{professional.user_id}")).status_code == 404


async def test_block_does_not_affect_third_user(app, pair, homeowner, job):
    other_professional = await create_professional(app)

    await block_user(*pair)

    assert await list_ids(other_professional, "/jobs") == [job["id"]]
    assert await list_ids(homeowner, "/professionals") == [other_professional.user_id]


async def test_block_stops_application(pair, professional, job):
    await block_user(*pair)

    response = await professional.post(f"/jobs/{job['id']}/applications", json={"note": ""})

    assert parse_error(response) == (404, "not_found")


async def test_block_stops_invitation(pair, homeowner, professional, job):
    await block_user(*pair)

    body = {"professionalId": professional.user_id}
    response = await homeowner.post(f"/jobs/{job['id']}/invitations", json=body)

    assert parse_error(response) == (404, "not_found")


async def test_block_stops_offer(pair, homeowner, application):
    draft = await create_draft(homeowner, application)
    await block_user(*pair)

    response = await homeowner.post(f"/agreements/{draft['id']}/send")

    assert parse_error(response) == (409, "application_not_active")


async def test_block_by_homeowner_rejects_application(homeowner, professional, application):
    await block_user(homeowner, professional)

    assert await get_application_state(professional, application) == ("rejected", None)


async def test_block_by_professional_withdraws_application(homeowner, professional, application):
    await block_user(professional, homeowner)

    assert await get_application_state(homeowner, application) == ("withdrawn", None)


async def test_block_withdraws_sent_agreement(pair, professional, sent_agreement):
    await block_user(*pair)

    assert await get_agreement_status(professional, sent_agreement) == "withdrawn"


async def test_signed_agreement_stays_readable(pair, professional, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    await block_user(*pair)

    assert await get_agreement_status(professional, sent_agreement) == "accepted"


async def test_concurrent_application_does_not_survive_block(pair, professional, job):
    await asyncio.gather(
        professional.post(f"/jobs/{job['id']}/applications", json={"note": ""}), block_user(*pair)
    )

    assert await list_ids(professional, "/me/applications", status="applied") == []


async def test_mutual_block_lasts_until_both_unblock(homeowner, professional, conversation):
    await asyncio.gather(block_user(homeowner, professional), block_user(professional, homeowner))

    await unblock_user(homeowner, professional)

    assert not (await get_conversation(homeowner, conversation))["canSend"]


async def test_repeated_block_is_listed_once(homeowner, professional):
    await block_user(homeowner, professional)
    await block_user(homeowner, professional)

    [block] = await homeowner.list_items("/blocks")

    assert block["user"]["id"] == professional.user_id


async def test_blocked_user_does_not_see_block(homeowner, professional):
    await block_user(homeowner, professional)

    assert await professional.list_items("/blocks") == []


async def test_blocking_oneself_is_refused(homeowner):
    response = await homeowner.put(f"/blocks/{homeowner.user_id}")

    assert parse_error(response) == (422, "validation_failed")
