from datetime import timedelta
from uuid import uuid4

import pytest

from aangan.chat import dispatcher
from aangan.chat.frames import PongFrame
from aangan.chat.socket_router import MAX_FRAME_BYTES
from aangan.chat.sockets import MAX_QUEUED_FRAMES, MAX_SOCKETS_PER_USER, ClientSocket, CloseCode
from aangan.chat.throttle import BURST_SECONDS, FrameThrottle
from tests.support.factories import sign_in
from tests.support.sockets import wait_until


@pytest.mark.parametrize("authorization", ["", "Bearer invalid"])
async def test_socket_without_valid_token_is_closed(
    connect_socket, anonymous_client, authorization
):
    anonymous_client.headers["Authorization"] = authorization

    socket = await connect_socket(anonymous_client)

    assert await socket.wait_for_close_code() == CloseCode.NOT_AUTHENTICATED


async def test_sign_out_closes_only_the_sockets_of_that_login(
    app, clock, connect_socket, homeowner, homeowner_socket, conversation
):
    clock.shift(timedelta(minutes=1))
    other_login_socket = await connect_socket(await sign_in(app, homeowner.phone_number))

    await homeowner.delete("/auth/session")

    assert await homeowner_socket.wait_for_close_code() == CloseCode.NOT_AUTHENTICATED
    assert (await other_login_socket.send_message(conversation))["sequenceNumber"] == 1


async def test_ping_is_answered_with_pong(homeowner_socket):
    await homeowner_socket.connection.send('{"event":"ping"}')

    assert await homeowner_socket.connection.recv() == '{"event":"pong"}'


@pytest.mark.parametrize(
    "payload",
    [
        "",
        "[]",
        b"\xff",
        '{"event":"message.ack"}',
        '{"event":"message.send","data":{"clientMessageId":7}}',
        pytest.param("[" * 50_000, id="deeply_nested"),
    ],
)
async def test_malformed_frame_is_refused_without_closing(homeowner_socket, payload):
    await homeowner_socket.connection.send(payload)

    error = await homeowner_socket.receive_data("message.error")

    assert error == {"clientMessageId": None, "code": "validation_failed", "isRetryable": False}
    await homeowner_socket.wait_for_pong()


async def test_oversized_frame_closes_socket(homeowner_socket):
    await homeowner_socket.connection.send(" " * (MAX_FRAME_BYTES + 1))

    assert await homeowner_socket.wait_for_close_code() == CloseCode.FRAME_TOO_LARGE


async def test_excess_socket_closes_the_oldest(connect_socket, homeowner, homeowner_socket):
    for _ in range(MAX_SOCKETS_PER_USER):
        await connect_socket(homeowner)

    assert await homeowner_socket.wait_for_close_code() == CloseCode.TRY_AGAIN


async def test_failed_delivery_closes_recipient_socket(
    monkeypatch, homeowner_socket, professional_socket, conversation
):
    async def raise_connection_error(*_):
        raise ConnectionResetError

    monkeypatch.setattr(dispatcher, "load_record_frames", raise_connection_error)

    await homeowner_socket.send_message(conversation)

    assert await professional_socket.wait_for_close_code() == CloseCode.TRY_AGAIN


async def test_idle_socket_holds_no_database_connection(context, homeowner_socket):
    await homeowner_socket.wait_for_pong()

    assert context.session_factory().bind.pool.checkedout() == 0


async def test_dropped_socket_is_unregistered(app, homeowner_socket):
    registry = app.state.dispatcher.registry
    assert registry.sockets_by_user_id

    homeowner_socket.connection.transport.abort()

    await wait_until(lambda: not registry.sockets_by_user_id)


async def test_full_send_queue_closes_socket():
    socket = ClientSocket(user_id=uuid4(), auth_session_id=uuid4())

    for _ in range(MAX_QUEUED_FRAMES + 1):
        socket.enqueue_frame(PongFrame(event="pong"))

    assert socket.close_code.result() == CloseCode.TRY_AGAIN


@pytest.mark.parametrize("idle_seconds", [0, 3600])
def test_throttle_delays_frames_beyond_the_burst(idle_seconds):
    throttle = FrameThrottle(frames_per_second=2, now=0)
    burst_size = 2 * BURST_SECONDS

    delays = [throttle.consume_token(now=idle_seconds) for _ in range(burst_size + 2)]

    assert delays == [0] * burst_size + [0.5, 1]


def test_throttle_does_not_delay_frames_at_its_rate():
    throttle = FrameThrottle(frames_per_second=2, now=0)

    assert not any(throttle.consume_token(now=index / 2) for index in range(100))


@pytest.mark.parametrize(
    ("name", "event"), [("ClientFrame", "message.send"), ("ServerFrame", "message.ack")]
)
def test_frames_are_discriminated_unions_in_openapi(app, name, event):
    discriminator = app.openapi()["components"]["schemas"][name]["discriminator"]

    assert discriminator["propertyName"] == "event"
    assert event in discriminator["mapping"]
