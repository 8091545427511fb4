"""Loads notifications. A job's advertisement is visible only while its recipient can apply."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.blocks.queries import build_pair_blocked_condition
from aangan.models import Job, JobStatus, Notification, NotificationKind, User
from aangan.notifications.responses import NOTIFICATION_LOAD_OPTIONS
from aangan.pagination import Page, fetch_newest_page

ADVERTISEMENT_KINDS = (NotificationKind.JOB_ALERT, NotificationKind.JOB_INVITATION)

# Advertisements are hidden instead of deleted, because the daily limit on alerts counts them.
IS_VISIBLE = Notification.kind.not_in(ADVERTISEMENT_KINDS) | Notification.job.has(
    (Job.effective_status == JobStatus.OPEN)
    & ~build_pair_blocked_condition(Notification.user_id, Job.owner_id)
)


async def list_notifications(
    session: AsyncSession, user: User, cursor: str | None
) -> Page[Notification]:
    statement = (
        select(Notification)
        .where(Notification.user_id == user.id, IS_VISIBLE)
        .options(*NOTIFICATION_LOAD_OPTIONS)
    )
    return await fetch_newest_page(session, Notification, statement, cursor)


async def count_unread_notifications(session: AsyncSession, user: User) -> int:
    statement = select(func.count()).where(
        Notification.user_id == user.id, ~Notification.is_read, IS_VISIBLE
    )
    return (await session.execute(statement)).scalar_one()
