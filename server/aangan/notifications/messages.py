"""Each member has one `message` notification per conversation, which new messages renew."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.models import Message, Notification, NotificationKind

# A burst of unread messages causes one push, not one for each message.
MIN_RENEWAL_INTERVAL = timedelta(minutes=1)

# Part of the statement that inserts a message. It has a row if the notification is new or renewed.
RENEWAL_CTE = (
    insert(Notification)
    .values(
        id=func.gen_random_uuid(),
        user_id=bindparam("recipient_id"),
        kind=NotificationKind.MESSAGE,
        actor_id=bindparam("caller_id"),
        conversation_id=bindparam("target_id"),
        is_read=False,
        created_at=bindparam("now"),
    )
    .on_conflict_do_update(
        index_elements=[Notification.conversation_id, Notification.user_id],
        set_={"is_read": False, "created_at": insert(Notification).excluded.created_at},
        where=Notification.is_read | (Notification.created_at < bindparam("renewal_cutoff")),
    )
    .returning(Notification.id)
    .cte("renewal")
)
MARK_READ_STATEMENT = (
    update(Notification)
    .filter_by(user_id=bindparam("reader_id"), conversation_id=bindparam("target_id"))
    .values(is_read=True)
)


def build_renewal_parameters(message: Message, recipient_id: UUID) -> dict[str, object]:
    return {
        "recipient_id": recipient_id,
        "caller_id": message.sender_id,
        "target_id": message.conversation_id,
        "now": message.created_at,
        "renewal_cutoff": message.created_at - MIN_RENEWAL_INTERVAL,
    }


async def mark_message_notification_read(
    session: AsyncSession, user_id: UUID, conversation_id: UUID
) -> None:
    connection = await session.connection()
    await connection.execute(
        MARK_READ_STATEMENT, {"reader_id": user_id, "target_id": conversation_id}
    )
