"""At-least-once delivery of outbox records, with exponential backoff."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_time
from aangan.database import SessionFactory, process_rows
from aangan.models import OutboxRecord

DELIVERY_TIMEOUT_SECONDS = 15
INITIAL_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 3600
MAX_RECORD_AGE = timedelta(days=7)

RecordT = TypeVar("RecordT", bound=OutboxRecord)

logger = logging.getLogger(__name__)


async def deliver_due_records(
    session_factory: SessionFactory,
    model: type[RecordT],
    deliver_record: Callable[[AsyncSession, RecordT], Awaitable[None]],
) -> None:
    """Call `deliver_record` for each record of `model` that is due."""

    async def attempt_delivery(session: AsyncSession, record: RecordT) -> None:
        try:
            async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
                await deliver_record(session, record)
        except Exception:
            logger.exception("Delivery of %s %s failed", model.__name__, record.id)
            await schedule_retry(session, record)
        else:
            await session.delete(record)

    statement = (
        select(model)
        .where(model.next_attempt_at <= get_current_time())
        .order_by(model.next_attempt_at)
    )
    await process_rows(session_factory, statement, attempt_delivery)


async def schedule_retry(session: AsyncSession, record: OutboxRecord) -> None:
    now = get_current_time()
    if now - record.created_at > MAX_RECORD_AGE:
        logger.error("Discarding outbox record %s: older than %s", record.id, MAX_RECORD_AGE)
        await session.delete(record)
        return
    delay_seconds = INITIAL_RETRY_DELAY_SECONDS * 2**record.failed_attempt_count
    record.next_attempt_at = now + timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
    record.failed_attempt_count += 1
