import pytest

from tests.support.chat import get_conversation, list_messages
from tests.support.factories import create_homeowner


@pytest.fixture(autouse=True)
async def three_messages(homeowner_socket, conversation):
    for _ in range(3):
        await homeowner_socket.send_message(conversation)


async def test_read_position_reaches_sender(homeowner_socket, professional_socket, conversation):
    await professional_socket.send_read(conversation, 2)

    data = await homeowner_socket.receive_data("read")

    assert data == {"conversationId": conversation["id"], "sequenceNumber": 2}


async def test_read_lowers_unread_count(professional, professional_socket, conversation):
    await professional_socket.send_read(conversation, 2)

    assert (await get_conversation(professional, conversation))["unreadCount"] == 1


async def test_own_messages_are_never_unread(homeowner, conversation):
    assert (await get_conversation(homeowner, conversation))["unreadCount"] == 0


async def test_read_sets_read_time_up_to_position(homeowner, professional_socket, conversation):
    await professional_socket.send_read(conversation, 2)

    messages = await list_messages(homeowner, conversation)

    assert [message["readAt"] is not None for message in messages] == [True, True, False]


async def test_read_position_never_moves_back(homeowner, professional_socket, conversation):
    await professional_socket.send_read(conversation, 2)

    await professional_socket.send_read(conversation, 1)

    assert (await get_conversation(homeowner, conversation))["otherReadSequenceNumber"] == 2


async def test_read_position_stops_at_last_message(professional, professional_socket, conversation):
    await professional_socket.send_read(conversation, 99)

    assert (await get_conversation(professional, conversation))["readSequenceNumber"] == 3


async def test_typing_reaches_other_member(homeowner_socket, professional_socket, conversation):
    data = {"conversationId": conversation["id"]}

    await professional_socket.send_frame("typing", data)

    assert await homeowner_socket.receive_data("typing") == data


@pytest.mark.parametrize("event", ["read", "typing"])
async def test_non_member_frame_is_refused(app, connect_socket, conversation, event):
    socket = await connect_socket(await create_homeowner(app))

    await socket.send_frame(event, {"conversationId": conversation["id"], "sequenceNumber": 1})

    assert (await socket.receive_data("message.error"))["code"] == "not_found"
