"""Each member has one `message` notification per conversation, which new messages renew."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.models import Message, Notification, NotificationKind
from aangan.notifications.service import announce_notification

# A burst of unread messages causes one push, not one for each message.
MIN_RENEWAL_INTERVAL = timedelta(minutes=1)

UPSERT_STATEMENT = (
    insert(Notification)
    .on_conflict_do_update(
        index_elements=[Notification.conversation_id, Notification.user_id],
        set_={"is_read": False, "created_at": insert(Notification).excluded.created_at},
        where=Notification.is_read | (Notification.created_at < bindparam("renewal_cutoff")),
    )
    .returning(Notification.id)
)
MARK_READ_STATEMENT = (
    update(Notification)
    .filter_by(user_id=bindparam("reader_id"), conversation_id=bindparam("target_id"))
    .values(is_read=True)
)


async def send_message_notification(
    session: AsyncSession, message: Message, recipient_id: UUID
) -> None:
    connection = await session.connection()
    notification_id = await connection.scalar(
        UPSERT_STATEMENT,
        {
            "user_id": recipient_id,
            "kind": NotificationKind.MESSAGE,
            "actor_id": message.sender_id,
            "conversation_id": message.conversation_id,
            "created_at": message.created_at,
            "renewal_cutoff": message.created_at - MIN_RENEWAL_INTERVAL,
        },
    )
    if notification_id is not None:
        await announce_notification(session, notification_id, recipient_id)


async def mark_message_notification_read(
    session: AsyncSession, user_id: UUID, conversation_id: UUID
) -> None:
    connection = await session.connection()
    await connection.execute(
        MARK_READ_STATEMENT, {"reader_id": user_id, "target_id": conversation_id}
    )
