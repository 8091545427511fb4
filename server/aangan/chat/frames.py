"""The frames of `/ws`."""

from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field, RootModel
from pydantic.json_schema import models_json_schema

from aangan.chat.schemas import MessageResponse, MessageSendRequest, SequenceNumber
from aangan.errors import ErrorCode
from aangan.notifications.schemas import NotificationResponse
from aangan.schemas.base import Schema


class ReadPosition(Schema):
    """From the server, always the position of the other member."""

    conversation_id: UUID
    sequence_number: SequenceNumber


class TypingSignal(Schema):
    conversation_id: UUID


class MessageError(Schema):
    client_message_id: UUID | None
    """Null if the refused frame had no valid `clientMessageId`."""
    code: ErrorCode
    is_retryable: bool


class MessageSendFrame(Schema):
    event: Literal["message.send"]
    data: MessageSendRequest


class MessageAckFrame(Schema):
    event: Literal["message.ack"]
    data: MessageResponse


class MessageNewFrame(Schema):
    event: Literal["message.new"]
    data: MessageResponse


class MessageErrorFrame(Schema):
    event: Literal["message.error"]
    data: MessageError


class ReadFrame(Schema):
    event: Literal["read"]
    data: ReadPosition


class TypingFrame(Schema):
    event: Literal["typing"]
    data: TypingSignal


class NotificationNewFrame(Schema):
    event: Literal["notification.new"]
    data: NotificationResponse


class PingFrame(Schema):
    event: Literal["ping"]


class PongFrame(Schema):
    event: Literal["pong"]


AnyClientFrame = MessageSendFrame | ReadFrame | TypingFrame | PingFrame
AnyServerFrame = (
    MessageAckFrame
    | MessageNewFrame
    | MessageErrorFrame
    | ReadFrame
    | TypingFrame
    | NotificationNewFrame
    | PongFrame
)


class ClientFrame(RootModel[Annotated[AnyClientFrame, Field(discriminator="event")]]):
    """A frame that the app sends on `/ws`."""


class ServerFrame(RootModel[Annotated[AnyServerFrame, Field(discriminator="event")]]):
    """A frame that the server sends on `/ws`."""


def build_frame_schemas() -> dict[str, Any]:
    """Return the OpenAPI components of the frames, which no HTTP route refers to."""
    _, schema = models_json_schema(
        [(ClientFrame, "validation"), (ServerFrame, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    return dict(schema["$defs"])
