"""Account deletion. A new table adds one entry to `build_erasure_statements`."""

from uuid import UUID

from sqlalchemy import Delete, Update, delete, exists, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.auth.sessions import revoke_all_sessions
from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.hiring.service import end_job
from aangan.media.cleanup import delete_unreferenced_media
from aangan.models import (
    Agreement,
    Application,
    Block,
    Conversation,
    ConversationMember,
    Job,
    JobInvitation,
    JobStatus,
    KycAttempt,
    Language,
    Media,
    Message,
    MessageType,
    Notification,
    ProfessionalProfile,
    Reference,
    User,
)


async def delete_account(context: AppContext, session: AsyncSession, user: User) -> None:
    """Erase the data of a locked user, commit `session`, and then delete the user's files."""
    await erase_account(session, user)
    await session.commit()
    # If this step is interrupted, the delete_unused_media task completes it.
    await delete_unreferenced_media(context, Media.owner_id == user.id)


async def erase_account(session: AsyncSession, user: User) -> None:
    # Other users lock a job or conversation before they refer to this user, so this order
    # cannot deadlock with theirs.
    jobs = await lock_related_jobs(session, user.id)
    await lock_conversations(session, user.id)
    for job in jobs:
        if job.owner_id == user.id and job.status == JobStatus.OPEN:
            await end_job(session, job, JobStatus.CLOSED)
    for statement in build_erasure_statements(user.id):
        await session.execute(statement, execution_options={"synchronize_session": False})
    await revoke_all_sessions(session, user.id)


async def lock_related_jobs(session: AsyncSession, user_id: UUID) -> list[Job]:
    job_ids = union(
        select(Job.id).filter_by(owner_id=user_id),
        select(Application.job_id).filter_by(professional_id=user_id),
        select(JobInvitation.job_id).filter_by(professional_id=user_id),
    )
    statement = select(Job).where(Job.id.in_(job_ids)).order_by(Job.id)
    return list(await session.scalars(statement.with_for_update(key_share=True)))


async def lock_conversations(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(
        select(Conversation.id)
        .join(ConversationMember)
        .where(ConversationMember.user_id == user_id)
        .order_by(Conversation.id)
        .with_for_update(key_share=True, of=Conversation)
    )


def build_erasure_statements(user_id: UUID) -> list[Delete | Update]:
    """Return the statements that erase a user's data, in execution order."""
    return [
        build_user_erasure(user_id),
        *build_agreement_erasures(user_id),
        *build_chat_erasures(user_id),
        delete(Reference).filter_by(subject_id=user_id),
        delete(Notification).filter_by(user_id=user_id),
        delete(Application).filter_by(professional_id=user_id),
        delete(JobInvitation).filter_by(professional_id=user_id),
        delete(Job).filter_by(owner_id=user_id),
        update(Job).filter_by(hired_user_id=user_id).values(hired_user_id=None),
        delete(KycAttempt).filter_by(user_id=user_id),
        delete(ProfessionalProfile).filter_by(user_id=user_id),
        delete(Block).where((Block.blocker_id == user_id) | (Block.blocked_id == user_id)),
    ]


def build_user_erasure(user_id: UUID) -> Update:
    return (
        update(User)
        .filter_by(id=user_id)
        .values(
            deleted_at=get_current_time(),
            last_active_at=get_current_time(),
            detached_at=None,
            is_suspended=False,
            phone_hash=None,
            role=None,
            display_name=None,
            language=Language.ENGLISH,
            lat=None,
            lng=None,
            area_label=None,
            address_line="",
            terms_accepted_at=None,
            photo_id=None,
            disabled_push_topics=[],
        )
    )


def build_agreement_erasures(user_id: UUID) -> list[Delete | Update]:
    is_party = (Agreement.homeowner_id == user_id) | (Agreement.professional_id == user_id)
    has_remaining_party = exists().where(
        User.id.in_([Agreement.homeowner_id, Agreement.professional_id]), User.deleted_at.is_(None)
    )
    return [
        delete(Agreement).where(is_party, Agreement.professional_signed_at.is_(None)),
        delete(Agreement).where(is_party, ~has_remaining_party),
        update(Agreement)
        .filter_by(homeowner_id=user_id)
        .values(area_label=None, address_line=None),
    ]


def build_chat_erasures(user_id: UUID) -> list[Delete | Update]:
    orphaned_conversation_ids = (
        select(ConversationMember.conversation_id)
        .join(User, User.id == ConversationMember.other_user_id)
        .where(ConversationMember.user_id == user_id, User.deleted_at.is_not(None))
    )
    return [
        delete(Conversation).where(Conversation.id.in_(orphaned_conversation_ids)),
        update(Message)
        .where(Message.sender_id == user_id, Message.type != MessageType.TEXT)
        .values(body=None, media_id=None, lat=None, lng=None),
    ]
