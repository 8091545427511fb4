"""A suspension belongs to a phone number, and applies to whichever account has that number."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.account.deactivation import deactivate_account
from aangan.account.sign_in import lock_user_by_phone_hash
from aangan.database import acquire_advisory_lock
from aangan.models import Suspension, User
from aangan.professionals.service import sync_profile


async def find_suspension(session: AsyncSession, user: User) -> Suspension | None:
    return await session.scalar(
        select(Suspension).where(
            (Suspension.user_id == user.id) | (Suspension.phone_hash == user.phone_hash)
        )
    )


async def create_suspension(session: AsyncSession, phone_hash: str, user_id: UUID) -> bool:
    """Suspend a number for the conduct of `user_id`. Return False if it is already suspended."""
    # Sign-in holds the same lock, so no login is created after the revocation.
    await acquire_advisory_lock(session, phone_hash)
    if await session.scalar(select(Suspension.id).filter_by(phone_hash=phone_hash)):
        return False
    if user := await lock_user_by_phone_hash(session, phone_hash):
        user.is_suspended = True
        await deactivate_account(session, user)
    session.add(Suspension(phone_hash=phone_hash, user_id=user_id))
    return True


async def delete_suspension(session: AsyncSession, suspension: Suspension) -> bool:
    """Return False if a concurrent request deleted `suspension` first."""
    await acquire_advisory_lock(session, suspension.phone_hash)
    statement = delete(Suspension).filter_by(id=suspension.id).returning(Suspension.id)
    if await session.scalar(statement) is None:
        return False
    if user := await lock_user_by_phone_hash(session, suspension.phone_hash):
        user.is_suspended = False
        await sync_profile(session, user)
    return True
