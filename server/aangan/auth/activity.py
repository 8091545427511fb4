"""The time of an account's last use. Carriers reassign a number after 90 days without use."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_time
from aangan.models import User

ACTIVITY_WRITE_INTERVAL = timedelta(days=1)
IDLE_PERIOD = timedelta(days=90)


def is_account_idle(user: User) -> bool:
    return get_current_time() - user.last_active_at >= IDLE_PERIOD


def is_activity_stale(last_active_at: datetime) -> bool:
    return get_current_time() - last_active_at >= ACTIVITY_WRITE_INTERVAL


async def record_activity(session: AsyncSession, user_id: UUID) -> None:
    """Advance a stale `last_active_at`. Of several concurrent calls, only the first writes."""
    now = get_current_time()
    await session.execute(
        update(User)
        .where(User.id == user_id, User.last_active_at <= now - ACTIVITY_WRITE_INTERVAL)
        .values(last_active_at=now)
    )
