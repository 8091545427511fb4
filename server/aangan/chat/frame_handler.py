"""Parses and executes one client frame, in one transaction."""

import json
import logging
from uuid import UUID

from aangan.auth.activity import is_activity_stale, record_activity
from aangan.chat import messages
from aangan.chat.frames import (
    AnyClientFrame,
    AnyServerFrame,
    ClientFrame,
    MessageAckFrame,
    MessageError,
    MessageErrorFrame,
    MessageSendFrame,
    PingFrame,
    PongFrame,
    ReadFrame,
    TypingFrame,
)
from aangan.chat.responses import build_message_response
from aangan.chat.sockets import ClientSocket
from aangan.clock import get_current_time
from aangan.database import SessionFactory
from aangan.errors import ApiError, ErrorCode
from aangan.resource_errors import convert_resource_error

logger = logging.getLogger(__name__)


async def handle_frame(
    session_factory: SessionFactory, socket: ClientSocket, payload: bytes
) -> AnyServerFrame | None:
    """Return the reply, if the frame has one. A failure becomes a `message.error` reply."""
    try:
        frame = ClientFrame.model_validate_json(payload).root
    except ValueError:
        return build_error_frame(payload, ErrorCode.VALIDATION_FAILED)
    try:
        await record_socket_activity(session_factory, socket)
        return await execute_frame(session_factory, socket, frame)
    except ApiError as error:
        return build_error_frame(payload, error.code)
    except Exception as error:
        logger.exception("Frame %s of user %s failed", frame.event, socket.user_id)
        resource_error = convert_resource_error(error)
        code = resource_error.code if resource_error else ErrorCode.INTERNAL_ERROR
        return build_error_frame(payload, code, is_retryable=True)


async def record_socket_activity(session_factory: SessionFactory, socket: ClientSocket) -> None:
    if is_activity_stale(socket.activity_recorded_at):
        async with session_factory.begin() as session:
            await record_activity(session, socket.user_id)
        socket.activity_recorded_at = get_current_time()


async def execute_frame(
    session_factory: SessionFactory, socket: ClientSocket, frame: AnyClientFrame
) -> AnyServerFrame | None:
    user_id = socket.user_id
    match frame:
        case MessageSendFrame():
            message = await messages.send_message(session_factory, user_id, frame.data, socket.id)
            return MessageAckFrame(event="message.ack", data=build_message_response(message))
        case ReadFrame():
            async with session_factory.begin() as session:
                await messages.mark_messages_read(session, user_id, frame.data)
        case TypingFrame():
            async with session_factory.begin() as session:
                await messages.publish_typing(session, user_id, frame.data.conversation_id)
        case PingFrame():
            return PongFrame(event="pong")
    return None


def build_error_frame(
    payload: bytes, code: ErrorCode, *, is_retryable: bool = False
) -> MessageErrorFrame:
    error = MessageError(
        client_message_id=find_client_message_id(payload),
        code=code,
        is_retryable=is_retryable,
    )
    return MessageErrorFrame(event="message.error", data=error)


def find_client_message_id(payload: bytes) -> UUID | None:
    # Unlike Pydantic's parser, json.loads accepts a payload whose text has a lone surrogate.
    try:
        return UUID(str(json.loads(payload)["data"]["clientMessageId"]))
    except (ValueError, LookupError, TypeError, RecursionError):
        return None
