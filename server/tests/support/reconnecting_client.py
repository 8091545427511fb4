"""A client that follows the rules of docs/chat.md, on a connection that drops at random."""

import json
from contextlib import suppress
from random import Random

from websockets import WebSocketException

from tests.support.chat import build_message, list_messages
from tests.support.sockets import open_socket

DISCONNECT_PROBABILITY = 0.02


class ReconnectingClient:
    def __init__(self, user, conversation, port, seed):
        self.user = user
        self.conversation = conversation
        self.port = port
        self.random = Random(seed)
        self.send_queue = []
        self.messages_by_sequence_number = {}
        self.live_sequence_numbers = []
        self.connection_count = 0

    def enqueue_messages(self, bodies):
        self.send_queue += [build_message(self.conversation, body=body) for body in bodies]

    def list_received_bodies(self):
        messages = [message for _, message in sorted(self.messages_by_sequence_number.items())]
        return [message["body"] for message in messages if message["senderId"] != self.user.user_id]

    async def run_until_synchronized(self, total_message_count):
        while len(self.messages_by_sequence_number) < total_message_count:
            with suppress(WebSocketException, ConnectionError):
                async with open_socket(self.port, self.user) as socket:
                    self.connection_count += 1
                    await self.catch_up()
                    await self.send_next_message(socket)
                    while len(self.messages_by_sequence_number) < total_message_count:
                        await self.receive_frame(socket)

    async def catch_up(self):
        last_contiguous_number = 0
        while last_contiguous_number + 1 in self.messages_by_sequence_number:
            last_contiguous_number += 1
        for message in await list_messages(self.user, self.conversation, last_contiguous_number):
            self.store_message(message)

    async def send_next_message(self, socket):
        if self.send_queue:
            await socket.send_frame("message.send", self.send_queue[0])
            if self.random.random() < DISCONNECT_PROBABILITY:
                socket.connection.transport.abort()

    async def receive_frame(self, socket):
        match json.loads(await socket.connection.recv()):
            case {"event": "message.new", "data": message}:
                self.store_message(message)
                self.live_sequence_numbers.append(message["sequenceNumber"])
            case {"event": "message.ack", "data": message}:
                assert message["clientMessageId"] == self.send_queue.pop(0)["clientMessageId"]
                self.store_message(message)
                await self.send_next_message(socket)
            case frame:
                assert frame["event"] == "notification.new", frame

    def store_message(self, message):
        stored = self.messages_by_sequence_number.setdefault(message["sequenceNumber"], message)
        assert stored == message
