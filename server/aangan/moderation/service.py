from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.agreements.service import withdraw_sent_agreement
from aangan.applications.queries import build_pair_condition
from aangan.blocks.service import create_block
from aangan.hiring.service import reject_application, withdraw_application
from aangan.models import ACTIVE_APPLICATION_STATUSES, Application, ApplicationStatus, Job, User
from aangan.users.queries import get_other_user


async def block_user(session: AsyncSession, blocker: User, blocked_id: UUID) -> None:
    """Block a user, and end the pair's active applications and sent agreements."""
    await get_other_user(session, blocker, blocked_id)
    statement = (
        select(Application.id, Application.professional_id, Application.status)
        .join(Application.job)
        .where(
            build_pair_condition(blocker.id, blocked_id),
            Application.status.in_([*ACTIVE_APPLICATION_STATUSES, ApplicationStatus.HIRED]),
        )
        .order_by(Job.id)
    )
    lock_statement = statement.with_for_update(key_share=True, of=Job)
    # The block's foreign key locks the blocked user; delete_account locks the jobs before that row.
    await session.execute(lock_statement)
    await create_block(session, blocker, blocked_id)
    # Lock the jobs of newer applications, then query again: a concurrent hire may have ended one.
    await session.execute(lock_statement)
    for application_id, professional_id, status in await session.execute(statement):
        if status == ApplicationStatus.HIRED:
            await withdraw_sent_agreement(session, application_id)
        elif professional_id == blocker.id:
            await withdraw_application(session, blocker, application_id)
        else:
            await reject_application(session, blocker, application_id)
