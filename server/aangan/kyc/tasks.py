import asyncio
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.kyc.limits import LOCK_LIMIT, REJECTION_WINDOW
from aangan.kyc.service import poll_attempt
from aangan.models import KycAttempt, KycRejection, KycStatus

# A batch is polled concurrently, so an unresponsive provider costs a run one timeout.
POLL_BATCH_SIZE = 20
MAX_POLL_DELAY = timedelta(hours=1)


async def poll_pending_kyc_attempts(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        attempts = await claim_due_attempts(session)
    await asyncio.gather(*(poll_attempt(context, attempt) for attempt in attempts))


async def claim_due_attempts(session: AsyncSession) -> list[KycAttempt]:
    """Return the attempts that are due, and delay the next poll of each by a quarter of its age."""
    now = get_current_time()
    statement = (
        select(KycAttempt)
        .where(KycAttempt.status == KycStatus.PENDING, KycAttempt.next_poll_at <= now)
        .order_by(KycAttempt.next_poll_at)
        .limit(POLL_BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    )
    attempts = list(await session.scalars(statement))
    for attempt in attempts:
        attempt.next_poll_at = now + min((now - attempt.created_at) / 4, MAX_POLL_DELAY)
    return attempts


async def delete_stale_kyc_rejections(context: AppContext) -> None:
    """Delete the rejections that neither count towards a lock nor hold one."""
    cutoff_time = get_current_time() - max(REJECTION_WINDOW, LOCK_LIMIT.window)
    async with context.session_factory.begin() as session:
        await session.execute(delete(KycRejection).where(KycRejection.created_at < cutoff_time))
