from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.events.schemas import NotificationEvent
from aangan.events.service import publish_event
from aangan.models import Notification, User
from aangan.notifications.push import enqueue_pushes


async def send_notification(session: AsyncSession, notification: Notification) -> None:
    """Store and announce `notification` in the caller's transaction."""
    session.add(notification)
    await session.flush()
    await announce_notification(session, notification.id, notification.user_id)


async def announce_notification(
    session: AsyncSession, notification_id: UUID, user_id: UUID
) -> None:
    """Send a stored notification to the user's devices and open sockets."""
    await enqueue_pushes(session, notification_id, user_id)
    await publish_event(
        session, NotificationEvent(user_ids=[user_id], notification_id=notification_id)
    )


async def mark_notifications_read(
    session: AsyncSession, user: User, notification_ids: list[UUID] | None
) -> None:
    unread_ids = select(Notification.id).where(
        Notification.user_id == user.id, ~Notification.is_read
    )
    if notification_ids is not None:
        unread_ids = unread_ids.where(Notification.id.in_(notification_ids))
    # Another user's deletion changes these rows in a different order, so waiting could deadlock.
    unread_ids = unread_ids.with_for_update(key_share=True, skip_locked=True)
    await session.execute(
        update(Notification).where(Notification.id.in_(unread_ids)).values(is_read=True)
    )
