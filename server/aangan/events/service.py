from collections.abc import Sequence

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.events.schemas import Event

EVENT_CHANNEL = "aangan_events"

# A statement can return this expression to publish an event without another round trip.
PUBLISH_EXPRESSION = func.pg_notify(EVENT_CHANNEL, bindparam("event_json", type_=Text))
PUBLISH_STATEMENT = select(PUBLISH_EXPRESSION)


async def publish_event(session: AsyncSession, event: Event) -> None:
    """Send `event` to every API process if and when the caller's transaction commits."""
    await session.execute(PUBLISH_STATEMENT, {"event_json": event.model_dump_json()})


async def publish_events(session: AsyncSession, events: Sequence[Event]) -> None:
    """Like `publish_event`, with one round trip for all `events`."""
    payloads = [event.model_dump_json() for event in events]
    payload = func.unnest(bindparam("payloads", payloads, type_=ARRAY(Text))).column_valued()
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))
