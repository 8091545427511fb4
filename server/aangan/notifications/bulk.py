"""Notifications to many users. Their pushes enter the outbox in batches, behind other pushes."""

from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.events.schemas import NotificationEvent
from aangan.events.service import publish_events
from aangan.models import Notification, NotificationKind, User
from aangan.notifications.push import enqueue_pushes

DEFERRED_PUSH_BATCH_SIZE = 100


async def send_bulk_notifications(
    session: AsyncSession, user_ids: list[UUID], kind: NotificationKind, job_id: UUID
) -> None:
    # The lock skips an account that is being deleted, and delays a deletion that starts later.
    recipient_ids = await session.scalars(
        select(User.id)
        .where(User.id.in_(user_ids), User.deleted_at.is_(None))
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    user_ids_by_id = {uuid4(): user_id for user_id in recipient_ids}
    if not user_ids_by_id:
        return
    await session.execute(
        insert(Notification).values(kind=kind, job_id=job_id, is_push_deferred=True),
        [{"id": id, "user_id": user_id} for id, user_id in user_ids_by_id.items()],
    )
    events = [
        NotificationEvent(user_ids=[user_id], notification_id=id)
        for id, user_id in user_ids_by_id.items()
    ]
    await publish_events(session, events)


async def enqueue_deferred_pushes(session: AsyncSession) -> None:
    """Move the pushes of the oldest DEFERRED_PUSH_BATCH_SIZE notifications to the outbox."""
    notifications = await session.scalars(
        select(Notification)
        .where(Notification.is_push_deferred)
        .order_by(Notification.created_at)
        .limit(DEFERRED_PUSH_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    with session.no_autoflush:
        for notification in notifications:
            notification.is_push_deferred = False
            await enqueue_pushes(session, notification.id, notification.user_id)
