"""A block separates two users in both directions, whichever of them created it."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from aangan.database import acquire_advisory_lock
from aangan.models import Block, User
from aangan.pagination import Page, fetch_newest_page

UserId = UUID | SQLColumnExpression[UUID]


def build_has_blocked_condition(blocker_id: UserId, blocked_id: UserId) -> ColumnElement[bool]:
    return (
        exists()
        .where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
        .correlate_except(Block)
    )


def build_pair_blocked_condition(user_id: UserId, other_user_id: UserId) -> ColumnElement[bool]:
    has_blocked = build_has_blocked_condition(user_id, other_user_id)
    return has_blocked | build_has_blocked_condition(other_user_id, user_id)


def build_not_hidden_condition(
    user_id_column: SQLColumnExpression[UUID], viewer_id: UserId
) -> ColumnElement[bool]:
    """Filter many rows. PostgreSQL reads the viewer's blocks once, not once per row."""
    return user_id_column.not_in(
        union_all(
            select(Block.blocked_id).where(Block.blocker_id == viewer_id),
            select(Block.blocker_id).where(Block.blocked_id == viewer_id),
        )
    )


async def is_pair_blocked(session: AsyncSession, user_id: UUID, other_user_id: UUID) -> bool:
    return bool(await session.scalar(select(build_pair_blocked_condition(user_id, other_user_id))))


async def lock_user_pair(session: AsyncSession, user_id: UUID, other_user_id: UUID) -> None:
    """Serialize the creation of blocks, applications and conversations between two users."""
    lower_id, higher_id = sorted((user_id, other_user_id))
    await acquire_advisory_lock(session, f"user_pair:{lower_id}:{higher_id}")


async def list_blocks(session: AsyncSession, blocker: User, cursor: str | None) -> Page[Block]:
    statement = (
        select(Block)
        .where(Block.blocker_id == blocker.id)
        .options(joinedload(Block.blocked_user, innerjoin=True))
    )
    return await fetch_newest_page(session, Block, statement, cursor)
