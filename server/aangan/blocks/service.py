from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.blocks.queries import lock_user_pair
from aangan.models import Block, User


async def create_block(session: AsyncSession, blocker: User, blocked_id: UUID) -> None:
    """Store the block. `moderation.service.block_user` applies its other effects."""
    await lock_user_pair(session, blocker.id, blocked_id)
    await session.execute(
        insert(Block).values(blocker_id=blocker.id, blocked_id=blocked_id).on_conflict_do_nothing()
    )


async def delete_block(session: AsyncSession, blocker: User, blocked_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=blocker.id, blocked_id=blocked_id))
