"""Events that pass between processes. They carry ids only: a NOTIFY payload is at most 8 KB."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter


class BaseEvent(BaseModel):
    # The users whose sockets the event concerns.
    user_ids: list[UUID]


class MessageEvent(BaseEvent):
    type: Literal["message"] = "message"
    message_id: UUID
    # The socket that sent the message receives an acknowledgement instead.
    origin_socket_id: UUID | None


class NotificationEvent(BaseEvent):
    type: Literal["notification"] = "notification"
    notification_id: UUID


class ReadEvent(BaseEvent):
    type: Literal["read"] = "read"
    conversation_id: UUID
    sequence_number: int


class TypingEvent(BaseEvent):
    type: Literal["typing"] = "typing"
    conversation_id: UUID


class SessionRevokedEvent(BaseEvent):
    type: Literal["session_revoked"] = "session_revoked"
    auth_session_id: UUID


Event = MessageEvent | NotificationEvent | ReadEvent | TypingEvent | SessionRevokedEvent

EVENT_ADAPTER: TypeAdapter[Event] = TypeAdapter(Annotated[Event, Field(discriminator="type")])
