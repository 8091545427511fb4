from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.errors import ErrorCode, InvalidInputError, NotFoundError
from aangan.models import User


async def get_other_user(session: AsyncSession, caller: User, user_id: UUID) -> User:
    if user_id == caller.id:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, f"user_id ({user_id}) must not be the caller's id"
        )
    user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError("user", user_id)
    return user


async def lock_user_against_deletion(session: AsyncSession, user_id: UUID) -> None:
    """Wait for a deletion of another user that is in progress, and delay a later one."""
    statement = select(User.id).filter_by(id=user_id)
    await session.execute(statement.with_for_update(read=True, key_share=True))
