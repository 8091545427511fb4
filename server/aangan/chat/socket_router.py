"""The `/ws` endpoint: authentication, the read and write loops, and closing."""

import asyncio
import time
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param

from aangan.auth.sessions import authenticate_token
from aangan.chat.dispatcher import EventDispatcher
from aangan.chat.frame_handler import handle_frame
from aangan.chat.sockets import ClientSocket, CloseCode
from aangan.chat.throttle import FrameThrottle
from aangan.concurrency import run_in_background
from aangan.context import AppContext
from aangan.dependencies import Context
from aangan.errors import NotAuthenticatedError
from aangan.models import AuthSession

MAX_FRAME_BYTES = 64 * 1024
LISTENER_TIMEOUT_SECONDS = 5
CLOSE_TIMEOUT_SECONDS = 5

router = APIRouter()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, context: Context) -> None:
    dispatcher: EventDispatcher = websocket.app.state.dispatcher
    try:
        socket = await authenticate_socket(websocket, context)
    except NotAuthenticatedError:
        # React Native exposes a close code, but not the status of a refused handshake.
        await websocket.accept()
        await close_socket(websocket, CloseCode.NOT_AUTHENTICATED)
        return

    # Registration precedes the handshake, so no event is lost between it and the catch-up.
    with dispatcher.registry.register_socket(socket):
        await close_if_stale(socket, dispatcher)
        await websocket.accept()
        async with run_in_background(
            read_frames(websocket, socket, context), write_frames(websocket, socket)
        ):
            close_code = await socket.close_code
    if close_code != CloseCode.NORMAL:
        await close_socket(websocket, close_code)


async def authenticate_socket(websocket: WebSocket, context: AppContext) -> ClientSocket:
    _, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    async with context.session_factory.begin() as session:
        auth_session = await authenticate_token(session, context.settings, token)
    return ClientSocket(auth_session.user_id, auth_session.id)


async def close_if_stale(socket: ClientSocket, dispatcher: EventDispatcher) -> None:
    """Close a socket that would receive no events, or was revoked before its registration."""
    try:
        await asyncio.wait_for(dispatcher.listener.listening.wait(), LISTENER_TIMEOUT_SECONDS)
    except TimeoutError:
        socket.request_close(CloseCode.TRY_AGAIN)
        return
    async with dispatcher.session_factory() as session:
        if await session.get(AuthSession, socket.auth_session_id) is None:
            socket.request_close(CloseCode.NOT_AUTHENTICATED)


async def read_frames(websocket: WebSocket, socket: ClientSocket, context: AppContext) -> None:
    """Handle the client's frames one at a time, in the order of their arrival."""
    throttle = FrameThrottle(context.settings.socket_frames_per_second, time.monotonic())
    while (message := await websocket.receive())["type"] == "websocket.receive":
        payload = message.get("bytes") or (message.get("text") or "").encode()
        if len(payload) > MAX_FRAME_BYTES:
            socket.request_close(CloseCode.FRAME_TOO_LARGE)
            return
        await asyncio.sleep(throttle.consume_token(time.monotonic()))
        if reply := await handle_frame(context.session_factory, socket, payload):
            socket.enqueue_frame(reply)
    socket.request_close(CloseCode.NORMAL)


async def write_frames(websocket: WebSocket, socket: ClientSocket) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            frame = await socket.send_queue.get()
            await websocket.send_text(frame.model_dump_json())
    socket.request_close(CloseCode.NORMAL)


async def close_socket(websocket: WebSocket, code: CloseCode) -> None:
    with suppress(WebSocketDisconnect, TimeoutError):
        await asyncio.wait_for(websocket.close(code), CLOSE_TIMEOUT_SECONDS)
