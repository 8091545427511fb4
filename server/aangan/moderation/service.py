from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.applications.queries import build_pair_condition
from aangan.blocks.service import create_block
from aangan.hiring.service import reject_application, withdraw_application
from aangan.models import ACTIVE_APPLICATION_STATUSES, Application, Job, User
from aangan.users.queries import get_other_user


async def block_user(session: AsyncSession, blocker: User, blocked_id: UUID) -> None:
    """Block a user, and end the pair's active applications and sent agreements."""
    await get_other_user(session, blocker, blocked_id)
    await create_block(session, blocker, blocked_id)

    statement = (
        select(Application.id, Application.professional_id)
        .join(Application.job)
        .where(
            build_pair_condition(blocker.id, blocked_id),
            Application.status.in_(ACTIVE_APPLICATION_STATUSES),
        )
        .order_by(Job.id)
    )
    # Lock the jobs, then query again: a concurrent hire may have ended an application.
    await session.execute(statement.with_for_update(key_share=True, of=Job))
    for application_id, professional_id in await session.execute(statement):
        if professional_id == blocker.id:
            await withdraw_application(session, blocker, application_id)
        else:
            await reject_application(session, blocker, application_id)
