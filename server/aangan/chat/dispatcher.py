"""Turns the events of all processes into frames for the sockets of this one."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from aangan.chat.frames import (
    AnyServerFrame,
    MessageNewFrame,
    NotificationNewFrame,
    ReadFrame,
    ReadPosition,
    TypingFrame,
    TypingSignal,
)
from aangan.chat.queries import MESSAGE_STATEMENT
from aangan.chat.responses import build_message_response
from aangan.chat.sockets import ClientSocket, CloseCode, SocketRegistry
from aangan.concurrency import run_in_background
from aangan.context import AppContext
from aangan.events.listener import EventListener
from aangan.events.schemas import (
    Event,
    MessageEvent,
    NotificationEvent,
    ReadEvent,
    SessionRevokedEvent,
    TypingEvent,
)
from aangan.models import Message, Notification, User
from aangan.notifications.responses import NOTIFICATION_LOAD_OPTIONS, build_notification_response

MAX_BATCH_SIZE = 200

RECORD_IDS = any_(bindparam("ids", type_=ARRAY(Uuid)))
MESSAGES_BY_ID_STATEMENT = MESSAGE_STATEMENT.where(Message.id == RECORD_IDS)
NOTIFICATIONS_BY_ID_STATEMENT = (
    select(Notification)
    .where(Notification.id == RECORD_IDS)
    .options(*NOTIFICATION_LOAD_OPTIONS, joinedload(Notification.user).load_only(User.language))
)

logger = logging.getLogger(__name__)


class EventDispatcher:
    def __init__(self, context: AppContext) -> None:
        self.session_factory = context.session_factory
        self.registry = SocketRegistry()
        self.pending_events: asyncio.Queue[Event] = asyncio.Queue()
        self.listener = EventListener(
            context.settings.database_url, self.enqueue_event, self.registry.close_all_sockets
        )

    @asynccontextmanager
    async def run_tasks(self) -> AsyncIterator[None]:
        async with run_in_background(self.listener.run_forever(), self.dispatch_forever()):
            yield

    def enqueue_event(self, event: Event) -> None:
        if self.find_target_sockets(event):
            self.pending_events.put_nowait(event)

    def find_target_sockets(self, event: Event) -> list[ClientSocket]:
        sockets = self.registry.list_sockets(event.user_ids)
        if isinstance(event, MessageEvent):
            return [socket for socket in sockets if socket.id != event.origin_socket_id]
        if isinstance(event, SessionRevokedEvent):
            return [socket for socket in sockets if socket.auth_session_id == event.auth_session_id]
        return sockets

    async def dispatch_forever(self) -> None:
        """Dispatch in commit order. Events that arrive during a query share the next one."""
        while True:
            events = [await self.pending_events.get()]
            while not self.pending_events.empty() and len(events) < MAX_BATCH_SIZE:
                events.append(self.pending_events.get_nowait())
            try:
                await self.dispatch_events(events)
            except Exception:
                logger.exception("Dispatch of %d events failed", len(events))
                for event in events:
                    for socket in self.find_target_sockets(event):
                        socket.request_close(CloseCode.TRY_AGAIN)

    async def dispatch_events(self, events: list[Event]) -> None:
        async with self.session_factory() as session:
            record_frames = await load_record_frames(session, events)
        for event in events:
            for socket in self.find_target_sockets(event):
                deliver_event(socket, event, record_frames)


async def load_record_frames(
    session: AsyncSession, events: list[Event]
) -> dict[UUID, AnyServerFrame]:
    """Return a frame, by record id, for each message and notification that still exists."""
    frames: dict[UUID, AnyServerFrame] = {}
    if ids := [event.message_id for event in events if isinstance(event, MessageEvent)]:
        for message in await session.scalars(MESSAGES_BY_ID_STATEMENT, {"ids": ids}):
            frames[message.id] = MessageNewFrame(
                event="message.new", data=build_message_response(message)
            )
    if ids := [event.notification_id for event in events if isinstance(event, NotificationEvent)]:
        for notification in await session.scalars(NOTIFICATIONS_BY_ID_STATEMENT, {"ids": ids}):
            frames[notification.id] = NotificationNewFrame(
                event="notification.new",
                data=build_notification_response(notification, notification.user.language),
            )
    return frames


def deliver_event(
    socket: ClientSocket, event: Event, record_frames: dict[UUID, AnyServerFrame]
) -> None:
    match event:
        case MessageEvent(message_id=record_id) | NotificationEvent(notification_id=record_id):
            if record_id in record_frames:
                socket.enqueue_frame(record_frames[record_id])
        case ReadEvent():
            socket.enqueue_frame(ReadFrame(event="read", data=ReadPosition.model_validate(event)))
        case TypingEvent():
            signal = TypingSignal.model_validate(event)
            socket.enqueue_frame(TypingFrame(event="typing", data=signal))
        case SessionRevokedEvent():
            socket.request_close(CloseCode.NOT_AUTHENTICATED)
