"""The one connection on which an API process receives events."""

import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress
from typing import Any

from sqlalchemy import NullPool

from aangan.database import create_engine
from aangan.events.schemas import EVENT_ADAPTER, Event
from aangan.events.service import EVENT_CHANNEL

APPLICATION_NAME = "aangan-event-listener"
HEALTH_CHECK_INTERVAL_SECONDS = 10
HEALTH_CHECK_TIMEOUT_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class EventListener:
    """Calls `handle_event` in commit order, and `handle_disconnect` when events may be lost."""

    def __init__(
        self,
        database_url: str,
        handle_event: Callable[[Event], None],
        handle_disconnect: Callable[[], None],
    ) -> None:
        self.engine = create_engine(
            database_url,
            poolclass=NullPool,
            connect_args={"server_settings": {"application_name": APPLICATION_NAME}},
        )
        self.handle_event = handle_event
        self.handle_disconnect = handle_disconnect
        self.listening = asyncio.Event()

    async def run_forever(self) -> None:
        while True:
            try:
                async with self.engine.connect() as connection:
                    pooled_connection = await connection.get_raw_connection()
                    await self.listen_until_disconnect(pooled_connection.driver_connection)
            except Exception as error:
                logger.warning("The event listener has no database connection: %r", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def listen_until_disconnect(self, asyncpg_connection: Any) -> None:
        terminated = asyncio.Event()
        asyncpg_connection.add_termination_listener(lambda _: terminated.set())
        await asyncpg_connection.add_listener(EVENT_CHANNEL, self.handle_notification)
        self.listening.set()
        try:
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(HEALTH_CHECK_INTERVAL_SECONDS):
                        await terminated.wait()
                # Raises if the connection is closed or half-open.
                await asyncpg_connection.execute("SELECT 1", timeout=HEALTH_CHECK_TIMEOUT_SECONDS)
        finally:
            self.listening.clear()
            self.handle_disconnect()
            asyncpg_connection.terminate()

    def handle_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        self.handle_event(EVENT_ADAPTER.validate_json(payload))
