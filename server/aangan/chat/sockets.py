"""The open sockets of one API process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID, uuid4

from aangan.chat.frames import AnyServerFrame
from aangan.clock import get_current_time

MAX_QUEUED_FRAMES = 1000
MAX_SOCKETS_PER_USER = 10


class CloseCode(IntEnum):
    NORMAL = 1000
    FRAME_TOO_LARGE = 1009
    # The socket may have missed events. The client reconnects and catches up.
    TRY_AGAIN = 1013
    NOT_AUTHENTICATED = 4401


class ClientSocket:
    """The outgoing side of a socket. No method blocks, so a slow client delays no other."""

    def __init__(self, user_id: UUID, auth_session_id: UUID) -> None:
        self.id = uuid4()
        self.user_id = user_id
        self.auth_session_id = auth_session_id
        self.activity_recorded_at = get_current_time()
        self.send_queue: asyncio.Queue[AnyServerFrame] = asyncio.Queue(MAX_QUEUED_FRAMES)
        self.close_code: asyncio.Future[CloseCode] = asyncio.Future()

    def enqueue_frame(self, frame: AnyServerFrame) -> None:
        if self.send_queue.full():
            self.request_close(CloseCode.TRY_AGAIN)
        if not self.close_code.done():
            self.send_queue.put_nowait(frame)

    def request_close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)


class SocketRegistry:
    def __init__(self) -> None:
        self.sockets_by_user_id: dict[UUID, list[ClientSocket]] = {}

    @contextmanager
    def register_socket(self, socket: ClientSocket) -> Iterator[None]:
        user_sockets = self.sockets_by_user_id.setdefault(socket.user_id, [])
        user_sockets.append(socket)
        # The oldest sockets are the likeliest to be dead connections of a phone that reconnected.
        for excess_socket in user_sockets[:-MAX_SOCKETS_PER_USER]:
            excess_socket.request_close(CloseCode.TRY_AGAIN)
        try:
            yield
        finally:
            user_sockets.remove(socket)
            if not user_sockets:
                del self.sockets_by_user_id[socket.user_id]

    def list_sockets(self, user_ids: list[UUID]) -> list[ClientSocket]:
        return [
            socket for user_id in user_ids for socket in self.sockets_by_user_id.get(user_id, [])
        ]

    def close_all_sockets(self) -> None:
        for socket in self.list_sockets(list(self.sockets_by_user_id)):
            socket.request_close(CloseCode.TRY_AGAIN)
