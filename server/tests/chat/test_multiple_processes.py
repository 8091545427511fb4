import asyncio

import pytest
from sqlalchemy import text

from dev.api_process import run_api_process
from tests.support.chat import build_message, list_messages
from tests.support.reconnecting_client import ReconnectingClient
from tests.support.sockets import TIMEOUT_SECONDS, open_socket, wait_until

WAITING_LOCK_STATEMENT = text(
    "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def api_process(app, settings):
    with run_api_process(settings) as process:
        yield process


@pytest.fixture
def other_api_process(app, settings):
    with run_api_process(settings) as process:
        yield process


async def test_1000_messages_arrive_once_and_in_order_despite_disconnects_and_a_kill(
    api_process, other_api_process, server_port, homeowner, professional, conversation
):
    bodies = [f"Message {index}" for index in range(500)]
    clients = [
        ReconnectingClient(homeowner, conversation, api_process.port, seed=1),
        ReconnectingClient(professional, conversation, other_api_process.port, seed=2),
    ]

    async with asyncio.timeout(300), asyncio.TaskGroup() as task_group:
        for client in clients:
            client.enqueue_messages(bodies)
            task_group.create_task(client.run_until_synchronized(1000))
        await wait_until(lambda: len(clients[0].send_queue) <= 400, timeout_seconds=None)
        clients[0].port = server_port
        api_process.process.kill()

    stored = await list_messages(homeowner, conversation)
    assert [message["sequenceNumber"] for message in stored] == list(range(1, 1001))
    for client in clients:
        assert client.connection_count > 5
        assert client.list_received_bodies() == bodies
        assert client.live_sequence_numbers == sorted(set(client.live_sequence_numbers))


async def test_kill_between_insert_and_commit_leaves_no_duplicate_or_gap(
    api_process, context, homeowner, homeowner_socket, conversation
):
    message = build_message(conversation)
    async with (
        open_socket(api_process.port, homeowner) as socket,
        context.session_factory.begin() as session,
    ):
        # The notification is written after the message, so this lock stalls the commit.
        await session.execute(text("LOCK TABLE notifications"))
        await socket.send_frame("message.send", message)
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not await session.scalar(WAITING_LOCK_STATEMENT):
                continue
        api_process.process.kill()

    ack = await homeowner_socket.send_message(conversation, **message)

    assert ack["sequenceNumber"] == 1
    assert await list_messages(homeowner, conversation) == [ack]


async def test_sign_out_closes_socket_of_another_process(api_process, homeowner):
    async with open_socket(api_process.port, homeowner) as socket:
        await homeowner.delete("/auth/session")

        assert await socket.wait_for_close_code() == 4401
