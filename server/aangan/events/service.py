from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.events.schemas import Event

EVENT_CHANNEL = "aangan_events"

# A statement can return this expression to publish an event without another round trip.
PUBLISH_EXPRESSION = func.pg_notify(EVENT_CHANNEL, bindparam("event_json", type_=Text))
PUBLISH_STATEMENT = select(PUBLISH_EXPRESSION)


async def publish_event(session: AsyncSession, event: Event) -> None:
    """Send `event` to every API process if and when the caller's transaction commits."""
    await session.execute(PUBLISH_STATEMENT, {"event_json": event.model_dump_json()})
