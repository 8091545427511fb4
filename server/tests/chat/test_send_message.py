import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from aangan.chat import messages
from aangan.clock import get_current_time
from aangan.models import User
from tests.support.chat import build_message, get_conversation, list_messages, upload_media
from tests.support.database_faults import fail_inserts
from tests.support.factories import HOME_LOCATION, create_homeowner

CLIENT_MESSAGE_ID = str(uuid4())


async def test_acknowledged_message_is_already_stored(homeowner, homeowner_socket, conversation):
    ack = await homeowner_socket.send_message(conversation)

    assert await list_messages(homeowner, conversation) == [ack]


async def test_other_member_receives_message(homeowner_socket, professional_socket, conversation):
    ack = await homeowner_socket.send_message(conversation)

    assert await professional_socket.receive_data("message.new") == ack


async def test_other_device_of_sender_receives_message(
    connect_socket, homeowner, homeowner_socket, conversation
):
    other_device = await connect_socket(homeowner)

    ack = await homeowner_socket.send_message(conversation)

    assert await other_device.receive_data("message.new") == ack


async def test_sending_socket_receives_no_echo(homeowner_socket, professional_socket, conversation):
    await homeowner_socket.send_message(conversation)
    reply = await professional_socket.send_message(conversation)

    assert await homeowner_socket.receive_data("message.new") == reply


async def test_retry_returns_stored_message(homeowner_socket, conversation):
    ack = await homeowner_socket.send_message(conversation, clientMessageId=CLIENT_MESSAGE_ID)

    retry = await homeowner_socket.send_message(conversation, clientMessageId=CLIENT_MESSAGE_ID)

    assert retry == ack


async def test_retry_is_neither_delivered_nor_numbered(
    homeowner_socket, professional_socket, conversation
):
    for client_message_id in (CLIENT_MESSAGE_ID, CLIENT_MESSAGE_ID, str(uuid4())):
        await homeowner_socket.send_message(conversation, clientMessageId=client_message_id)

    received = [await professional_socket.receive_data("message.new") for _ in range(2)]

    assert [message["sequenceNumber"] for message in received] == [1, 2]


async def test_concurrent_retries_store_one_message(connect_socket, homeowner, conversation):
    sockets = [await connect_socket(homeowner) for _ in range(5)]

    acks = await asyncio.gather(
        *(
            socket.send_message(conversation, clientMessageId=CLIENT_MESSAGE_ID)
            for socket in sockets
        )
    )

    assert acks == await list_messages(homeowner, conversation) * 5


async def test_client_message_id_is_scoped_to_sender(
    homeowner_socket, professional_socket, conversation
):
    await homeowner_socket.send_message(conversation, clientMessageId=CLIENT_MESSAGE_ID)

    reply = await professional_socket.send_message(conversation, clientMessageId=CLIENT_MESSAGE_ID)

    assert reply["sequenceNumber"] == 2


async def test_concurrent_senders_get_consecutive_sequence_numbers(
    homeowner, homeowner_socket, professional_socket, conversation
):
    for _ in range(10):
        await asyncio.gather(
            homeowner_socket.send_message(conversation),
            professional_socket.send_message(conversation),
        )

    stored = await list_messages(homeowner, conversation)
    assert [message["sequenceNumber"] for message in stored] == list(range(1, 21))


async def test_pipelined_messages_keep_their_order(
    homeowner_socket, professional_socket, conversation
):
    bodies = [str(index) for index in range(20)]
    for body in bodies:
        await homeowner_socket.send_frame("message.send", build_message(conversation, body=body))

    received = [await professional_socket.receive_data("message.new") for _ in bodies]

    assert [message["body"] for message in received] == bodies


@pytest.mark.parametrize(
    "fields",
    [
        {"body": "🙏" * 4000},
        {"body": None, "quickReplyCode": "when_can_you_start"},
        {"body": None, "type": "location", "location": HOME_LOCATION},
    ],
)
async def test_content_arrives_unchanged(
    homeowner_socket, professional_socket, conversation, fields
):
    await homeowner_socket.send_message(conversation, **fields)

    message = await professional_socket.receive_data("message.new")

    assert {name: message[name] for name in fields} == fields


@pytest.mark.parametrize(
    "fields",
    [
        {"body": "🙏" * 4001},
        {"body": " \n"},
        {"body": "a\x00b"},
        {"body": "a\ud83db"},
        {"quickReplyCode": "unknown"},
        {"type": "image"},
        {"type": "location"},
        {"type": "location", "location": {"lat": float("nan"), "lng": 77}},
        {"type": "location", "location": HOME_LOCATION, "quickReplyCode": "okay"},
        {"location": HOME_LOCATION},
        {"mediaId": str(uuid4())},
        {"conversationId": "1"},
    ],
)
async def test_invalid_message_is_refused_permanently(homeowner_socket, conversation, fields):
    error = await homeowner_socket.send_refused_message(
        conversation, clientMessageId=CLIENT_MESSAGE_ID, **fields
    )

    assert error == {
        "clientMessageId": CLIENT_MESSAGE_ID,
        "code": "validation_failed",
        "isRetryable": False,
    }


async def test_message_after_refused_one_is_numbered_first(homeowner_socket, conversation):
    await homeowner_socket.send_refused_message(conversation, type="image", mediaId=str(uuid4()))

    ack = await homeowner_socket.send_message(conversation)

    assert ack["sequenceNumber"] == 1


async def test_failed_transaction_is_retryable_and_stores_nothing(
    monkeypatch, homeowner, homeowner_socket, conversation
):
    async def raise_connection_error(*_):
        raise ConnectionResetError

    monkeypatch.setattr(messages, "announce_notification", raise_connection_error)

    error = await homeowner_socket.send_refused_message(conversation)

    assert (error["code"], error["isRetryable"]) == ("internal_error", True)
    assert await list_messages(homeowner, conversation) == []


@pytest.mark.parametrize(
    ("condition_name", "expected_code"),
    [("disk_full", "storage_full"), ("admin_shutdown", "service_unavailable")],
)
async def test_database_fault_is_retryable_and_has_its_code(
    database_url, homeowner_socket, conversation, condition_name, expected_code
):
    async with fail_inserts(database_url, "messages", condition_name):
        error = await homeowner_socket.send_refused_message(conversation)

    assert (error["code"], error["isRetryable"]) == (expected_code, True)


async def test_non_member_cannot_send(app, connect_socket, conversation):
    socket = await connect_socket(await create_homeowner(app))

    error = await socket.send_refused_message(conversation)

    assert (error["code"], error["isRetryable"]) == ("not_found", False)


async def test_deleted_account_cannot_be_messaged(
    context, homeowner, professional, homeowner_socket, conversation
):
    async with context.session_factory.begin() as session:
        statement = update(User).filter_by(id=professional.user_id)
        await session.execute(statement.values(deleted_at=get_current_time()))

    error = await homeowner_socket.send_refused_message(conversation)

    assert error["code"] == "user_deleted"
    assert not (await get_conversation(homeowner, conversation))["canSend"]


async def test_media_message_describes_its_file(
    homeowner, homeowner_socket, professional_socket, conversation
):
    media = await upload_media(homeowner)

    ack = await homeowner_socket.send_message(conversation, type="image", mediaId=media["id"])

    assert ack["media"] == media
    assert await professional_socket.receive_data("message.new") == ack


async def test_upload_of_another_user_cannot_be_attached(
    professional, homeowner_socket, conversation
):
    media = await upload_media(professional)

    error = await homeowner_socket.send_refused_message(
        conversation, type="image", mediaId=media["id"]
    )

    assert error["code"] == "media_not_found"


async def test_media_kind_must_match_message_type(homeowner, homeowner_socket, conversation):
    image = await upload_media(homeowner)

    error = await homeowner_socket.send_refused_message(
        conversation, type="video", mediaId=image["id"]
    )

    assert error["code"] == "validation_failed"
