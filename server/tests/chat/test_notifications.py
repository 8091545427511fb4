import pytest

from aangan.notifications.messages import MIN_RENEWAL_INTERVAL
from aangan.notifications.tasks import deliver_pushes
from tests.support.factories import create_application
from tests.support.requests import list_notification_kinds, register_device_token


@pytest.fixture
async def list_pushes(context, professional):
    await register_device_token(professional, "device")

    async def deliver_and_list_pushes():
        await deliver_pushes(context)
        return [push.payload for push in context.providers.push_sender.sent_pushes]

    return deliver_and_list_pushes


async def test_application_notification_arrives_live(
    homeowner, homeowner_socket, professional, job
):
    await create_application(professional, job)

    notification = await homeowner_socket.receive_data("notification.new")

    assert [notification] == await homeowner.list_items("/notifications")


async def test_message_notification_refers_to_conversation(
    homeowner_socket, professional_socket, conversation
):
    await homeowner_socket.send_message(conversation)

    notification = await professional_socket.receive_data("notification.new")

    assert (notification["kind"], notification["refId"]) == ("message", conversation["id"])


async def test_conversation_has_one_notification(professional, homeowner_socket, conversation):
    await homeowner_socket.send_message(conversation)
    await homeowner_socket.send_message(conversation)

    assert await list_notification_kinds(professional) == ["message"]


@pytest.mark.parametrize(("read_position", "expected_unread_count"), [(1, 1), (2, 0)])
async def test_notification_is_read_with_the_last_message(
    professional,
    homeowner_socket,
    professional_socket,
    conversation,
    read_position,
    expected_unread_count,
):
    await homeowner_socket.send_message(conversation)
    await homeowner_socket.send_message(conversation)

    await professional_socket.send_read(conversation, read_position)

    assert (await professional.get_json("/notifications"))["unreadCount"] == expected_unread_count


async def test_push_omits_message_text(homeowner_socket, conversation, list_pushes):
    await homeowner_socket.send_message(conversation, body="The key is under the mat")

    [push] = await list_pushes()

    assert (push.title, push.body) == ("Ananya Rao sent you a message", None)


async def test_burst_of_messages_causes_one_push(homeowner_socket, conversation, list_pushes):
    for _ in range(3):
        await homeowner_socket.send_message(conversation)

    assert len(await list_pushes()) == 1


async def test_later_message_pushes_again(clock, homeowner_socket, conversation, list_pushes):
    await homeowner_socket.send_message(conversation)
    clock.shift(MIN_RENEWAL_INTERVAL)

    await homeowner_socket.send_message(conversation)

    assert len(await list_pushes()) == 2


async def test_message_after_reading_pushes_again(
    homeowner_socket, professional_socket, conversation, list_pushes
):
    await homeowner_socket.send_message(conversation)
    await professional_socket.send_read(conversation, 1)

    await homeowner_socket.send_message(conversation)

    assert len(await list_pushes()) == 2
