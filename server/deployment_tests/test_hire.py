from contextlib import AsyncExitStack

from deployment_tests.support.scenarios import complete_hire
from tests.support.chat import create_conversation
from tests.support.requests import get_agreement_status
from tests.support.sockets import open_socket


async def test_users_sign_in_by_sms_and_complete_hire(homeowner, professional):
    agreement = await complete_hire(homeowner, professional)

    assert await get_agreement_status(homeowner, agreement) == "accepted"


async def test_hire_sends_one_push_per_notification(homeowner, professional, wait_for_pushes):
    await complete_hire(homeowner, professional)

    assert await wait_for_pushes(homeowner) == 2


async def test_message_reaches_socket_of_other_process(api, homeowner, professional):
    conversation = await create_conversation(homeowner, professional)
    async with AsyncExitStack() as stack:
        with api.suspend_process(0):
            sender = await stack.enter_async_context(open_socket(api.port, homeowner))
        with api.suspend_process(1):
            recipient = await stack.enter_async_context(open_socket(api.port, professional))

        message = await sender.send_message(conversation)

        assert await recipient.receive_data("message.new") == message
