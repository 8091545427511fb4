"""At-least-once delivery of outbox records, with exponential backoff.

No transaction is open during a call to a provider, so a slow one cannot delay a request.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_time
from aangan.database import SessionFactory
from aangan.models import OutboxRecord

# A batch is delivered concurrently.
BATCH_SIZE = 10
DELIVERY_TIMEOUT_SECONDS = 15
CLAIM_DURATION = timedelta(seconds=DELIVERY_TIMEOUT_SECONDS + 5)
# Without a limit, a backlog for one slow provider would occupy every process of the worker.
MAX_RUN_DURATION = timedelta(seconds=5)
INITIAL_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 3600
MAX_RECORD_AGE = timedelta(days=7)

Delivery = Callable[[], Awaitable[None]]
RecordT = TypeVar("RecordT", bound=OutboxRecord)

logger = logging.getLogger(__name__)


async def deliver_due_records(
    session_factory: SessionFactory,
    model: type[RecordT],
    prepare_delivery: Callable[[AsyncSession, RecordT], Awaitable[Delivery | None]],
) -> bool:
    """Deliver the due records of `model`. Return False if MAX_RUN_DURATION ended the run first.

    A record for which `prepare_delivery` returns None is discarded.
    """
    deadline = get_current_time() + MAX_RUN_DURATION
    while get_current_time() < deadline:
        async with session_factory.begin() as session:
            records = await claim_due_records(session, model)
            deliveries = [await prepare_delivery(session, record) for record in records]
        if not records:
            return True
        results = await asyncio.gather(*map(attempt_delivery, records, deliveries))
        async with session_factory.begin() as session:
            for record, is_delivered in zip(records, results, strict=True):
                await store_result(session, record, is_delivered=is_delivered)
    return False


async def claim_due_records(session: AsyncSession, model: type[RecordT]) -> list[RecordT]:
    """Return the next batch, which other workers then skip for CLAIM_DURATION."""
    now = get_current_time()
    statement = (
        select(model)
        .where(model.next_attempt_at <= now)
        .order_by(model.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    records = list(await session.scalars(statement))
    for record in records:
        record.next_attempt_at = now + CLAIM_DURATION
    return records


async def attempt_delivery(record: OutboxRecord, delivery: Delivery | None) -> bool:
    if delivery is None:
        return True
    try:
        async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
            await delivery()
    except Exception:
        logger.exception("Delivery of %s %s failed", type(record).__name__, record.id)
        return False
    return True


async def store_result(
    session: AsyncSession, claimed_record: OutboxRecord, *, is_delivered: bool
) -> None:
    # A sign-out or deletion can have deleted the row, or locked it in order to.
    record = await session.get(
        type(claimed_record), claimed_record.id, with_for_update={"skip_locked": True}
    )
    if record is None:
        return
    if is_delivered:
        await session.delete(record)
    else:
        await schedule_retry(session, record)


async def schedule_retry(session: AsyncSession, record: OutboxRecord) -> None:
    now = get_current_time()
    if now - record.created_at > MAX_RECORD_AGE:
        logger.error("Discarding outbox record %s: older than %s", record.id, MAX_RECORD_AGE)
        await session.delete(record)
        return
    delay_seconds = INITIAL_RETRY_DELAY_SECONDS * 2**record.failed_attempt_count
    record.next_attempt_at = now + timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
    record.failed_attempt_count += 1
