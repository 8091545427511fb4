from uuid import uuid4

from sqlalchemy import text

from aangan.chat.sockets import CloseCode
from aangan.events.listener import APPLICATION_NAME
from aangan.events.schemas import TypingEvent
from aangan.events.service import publish_event
from tests.support.records import execute_statement

TERMINATE_LISTENER_STATEMENT = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :name"
).bindparams(name=APPLICATION_NAME)


async def publish_typing_event(session, user):
    """Return the data of the frame that the event becomes."""
    event = TypingEvent(user_ids=[user.user_id], conversation_id=uuid4())
    await publish_event(session, event)
    return {"conversationId": str(event.conversation_id)}


async def test_event_of_rolled_back_transaction_is_not_delivered(
    context, homeowner, homeowner_socket
):
    async with context.session_factory() as session:
        await publish_typing_event(session, homeowner)
        await session.rollback()
        committed_data = await publish_typing_event(session, homeowner)
        await session.commit()

    assert await homeowner_socket.receive_data("typing") == committed_data


async def test_event_reaches_only_its_users(context, homeowner, professional, homeowner_socket):
    async with context.session_factory.begin() as session:
        await publish_typing_event(session, professional)
        own_data = await publish_typing_event(session, homeowner)

    assert await homeowner_socket.receive_data("typing") == own_data


async def test_lost_listener_connection_closes_sockets(context, homeowner_socket):
    await execute_statement(context, TERMINATE_LISTENER_STATEMENT)

    assert await homeowner_socket.wait_for_close_code() == CloseCode.TRY_AGAIN


async def test_listener_reconnects(context, connect_socket, homeowner, homeowner_socket):
    await execute_statement(context, TERMINATE_LISTENER_STATEMENT)
    await homeowner_socket.wait_for_close_code()
    new_socket = await connect_socket(homeowner)

    async with context.session_factory.begin() as session:
        expected_data = await publish_typing_event(session, homeowner)

    assert await new_socket.receive_data("typing") == expected_data
