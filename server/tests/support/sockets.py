"""A real server and a real WebSocket client, both on the test's event loop."""

import asyncio
import json
from collections import defaultdict, deque
from contextlib import asynccontextmanager

import uvicorn
from websockets.asyncio.client import connect

from aangan.server_config import create_server_config
from tests.support.chat import build_message

# Bounds a test that fails; a passing test never waits for it.
TIMEOUT_SECONDS = 60


async def wait_until(predicate, timeout_seconds=TIMEOUT_SECONDS):
    async with asyncio.timeout(timeout_seconds):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.01)


@asynccontextmanager
async def serve_app(app):
    # The app fixture already runs the lifespan.
    server = uvicorn.Server(create_server_config(app, port=0, lifespan="off", log_config=None))
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    try:
        yield server.servers[0].sockets[0].getsockname()[1]
    finally:
        server.should_exit = True
        await task


@asynccontextmanager
async def open_socket(port, client):
    headers = {"Authorization": client.headers.get("Authorization", "")}
    async with connect(
        f"ws://127.0.0.1:{port}/ws",
        additional_headers=headers,
        proxy=None,
        open_timeout=TIMEOUT_SECONDS,
        max_queue=None,
    ) as connection:
        yield SocketClient(connection)


class SocketClient:
    def __init__(self, connection):
        self.connection = connection
        self.unconsumed_data = defaultdict(deque)

    async def send_frame(self, event, data=None):
        await self.connection.send(json.dumps({"event": event, "data": data}))

    async def receive_data(self, event):
        """Return the data of the next frame of `event`, keeping other frames for later calls."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not self.unconsumed_data[event]:
                frame = json.loads(await self.connection.recv())
                self.unconsumed_data[frame["event"]].append(frame.get("data"))
                assert frame["event"] != "message.error" or event == "message.error", frame
        return self.unconsumed_data[event].popleft()

    async def send_message(self, conversation, **overrides):
        """Send a message and return its acknowledgement."""
        await self.send_frame("message.send", build_message(conversation, **overrides))
        return await self.receive_data("message.ack")

    async def send_refused_message(self, conversation, **overrides):
        """Send a message and return its error."""
        await self.send_frame("message.send", build_message(conversation, **overrides))
        return await self.receive_data("message.error")

    async def send_read(self, conversation, sequence_number):
        data = {"conversationId": conversation["id"], "sequenceNumber": sequence_number}
        await self.send_frame("read", data)
        await self.wait_for_pong()

    async def wait_for_pong(self):
        """Return once the server has handled every earlier frame of this socket."""
        await self.send_frame("ping")
        await self.receive_data("pong")

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), TIMEOUT_SECONDS)
        return self.connection.close_code
