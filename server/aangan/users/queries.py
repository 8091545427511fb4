from uuid import UUID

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
