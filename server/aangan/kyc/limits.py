"""Limits on eKYC attempts. Callers that write hold the lock on the user row."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_time
from aangan.errors import ErrorCode
from aangan.models import KycAttempt, KycRejection, User
from aangan.rate_limit import RateLimit, check_rate_limit, find_retry_time

MAX_REJECTION_COUNT = 3
REJECTION_WINDOW = timedelta(hours=24)

LOCK_LIMIT = RateLimit(1, timedelta(hours=24), ErrorCode.KYC_LOCKED)
# Bounds the attempts that end without a rejection, for which a provider also charges.
DAILY_ATTEMPT_LIMIT = RateLimit(10, timedelta(days=1), ErrorCode.RATE_LIMITED)


def build_lock_condition(user: User) -> ColumnElement[bool]:
    return (KycRejection.phone_hash == user.phone_hash) & KycRejection.is_lock_start


async def find_lock_end_time(session: AsyncSession, user: User) -> datetime | None:
    return await find_retry_time(session, LOCK_LIMIT, KycRejection, build_lock_condition(user))


async def check_attempt_limits(session: AsyncSession, user: User) -> None:
    await check_rate_limit(session, LOCK_LIMIT, KycRejection, build_lock_condition(user))
    await check_rate_limit(session, DAILY_ATTEMPT_LIMIT, KycAttempt, KycAttempt.user_id == user.id)


async def record_rejection(session: AsyncSession, user: User) -> None:
    statement = select(func.count()).where(
        KycRejection.phone_hash == user.phone_hash,
        KycRejection.created_at > get_current_time() - REJECTION_WINDOW,
    )
    rejection_count = (await session.execute(statement)).scalar_one() + 1
    is_lock_start = rejection_count >= MAX_REJECTION_COUNT
    session.add(KycRejection(phone_hash=user.phone_hash, is_lock_start=is_lock_start))
