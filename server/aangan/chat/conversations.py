"""Who can start a conversation with whom."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.applications.queries import build_pair_condition
from aangan.blocks.queries import is_pair_blocked, lock_user_pair
from aangan.chat.queries import find_conversation
from aangan.chat.schemas import ConversationRequest
from aangan.database import acquire_advisory_lock
from aangan.errors import ErrorCode, NotFoundError
from aangan.jobs.queries import check_job_owner
from aangan.models import Application, Conversation, ConversationMember, User
from aangan.professionals.queries import get_visible_professional
from aangan.rate_limit import RateLimit, check_rate_limit
from aangan.users.queries import get_other_user, lock_user_against_deletion

NEW_CONVERSATION_LIMIT = RateLimit(30, timedelta(days=1), ErrorCode.CONVERSATION_DAILY_LIMIT)


async def open_conversation(
    session: AsyncSession, user: User, request: ConversationRequest
) -> Conversation:
    """Return the pair's conversation, creating it if necessary, and link it to `job_id`."""
    other_user = await get_other_user(session, user, request.user_id)
    await lock_user_pair(session, user.id, other_user.id)
    conversation = await find_conversation(session, user.id, other_user.id)
    if await is_pair_blocked(session, user.id, other_user.id):
        if conversation is None:
            raise NotFoundError("user", other_user.id)
        # The job is not relinked, because its title would reach the other member.
        return conversation

    # A deletion locks its user's conversations and then the user. Waiting for it here keeps the
    # queries below from returning a job that it is deleting.
    if conversation is not None:
        await session.refresh(conversation, with_for_update={"key_share": True})
    await lock_user_against_deletion(session, other_user.id)
    applied_job_ids = await list_applied_job_ids(session, user.id, other_user.id)
    if conversation is None:
        if not applied_job_ids:
            await check_first_contact_allowed(session, user, other_user.id)
        conversation = await create_conversation(session, user.id, other_user.id)
        conversation.job_id = applied_job_ids[0] if applied_job_ids else None
    if request.job_id is not None:
        if request.job_id not in applied_job_ids:
            await check_job_owner(session, user, request.job_id)
        conversation.job_id = request.job_id
    return conversation


async def list_applied_job_ids(
    session: AsyncSession, user_id: UUID, other_user_id: UUID
) -> list[UUID]:
    """Return the jobs of either user that the other applied to, latest application first."""
    job_ids = await session.scalars(
        select(Application.job_id)
        .join(Application.job)
        .where(build_pair_condition(user_id, other_user_id))
        .order_by(Application.created_at.desc())
    )
    return list(job_ids)


async def check_first_contact_allowed(
    session: AsyncSession, user: User, professional_id: UUID
) -> None:
    await get_visible_professional(session, user, professional_id)
    await acquire_advisory_lock(session, f"conversation_creator:{user.id}")
    await check_rate_limit(
        session, NEW_CONVERSATION_LIMIT, Conversation, Conversation.creator_id == user.id
    )


async def create_conversation(
    session: AsyncSession, creator_id: UUID, recipient_id: UUID
) -> Conversation:
    conversation = Conversation(creator_id=creator_id)
    session.add(conversation)
    await session.flush()
    session.add_all(
        ConversationMember(conversation_id=conversation.id, user_id=user_id, other_user_id=other_id)
        for user_id, other_id in [(creator_id, recipient_id), (recipient_id, creator_id)]
    )
    await session.flush()
    return conversation
