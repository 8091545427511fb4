"""Sending, reading and typing. The statements are built once, because every frame runs them."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from aangan.auth.sessions import require_locked_user
from aangan.blocks.queries import build_pair_blocked_condition, is_pair_blocked
from aangan.chat.frames import ReadPosition
from aangan.chat.queries import IS_UNREAD_BY_MEMBER, MESSAGE_STATEMENT, get_member
from aangan.chat.schemas import MessageSendRequest
from aangan.clock import get_current_time
from aangan.database import SessionFactory
from aangan.errors import ApiError, ConflictError, ErrorCode, NotFoundError
from aangan.events.schemas import MessageEvent, ReadEvent, TypingEvent
from aangan.events.service import PUBLISH_EXPRESSION, publish_event
from aangan.media.queries import get_attachable_media
from aangan.models import Conversation, ConversationMember, MediaKind, Message, MessageType, User
from aangan.notifications.messages import (
    RENEWAL_CTE,
    build_renewal_parameters,
    mark_message_notification_read,
)
from aangan.notifications.service import announce_notification

IS_CALLER_MEMBERSHIP = (ConversationMember.conversation_id == bindparam("target_id")) & (
    ConversationMember.user_id == bindparam("caller_id")
)
# The row lock lasts until the commit, so a conversation's messages commit in sequence order.
ALLOCATE_SEQUENCE_NUMBER_STATEMENT = (
    update(Conversation)
    .where(IS_CALLER_MEMBERSHIP, Conversation.id == ConversationMember.conversation_id)
    .values(
        last_sequence_number=Conversation.last_sequence_number + 1, last_message_at=bindparam("now")
    )
    .returning(Conversation.last_sequence_number, ConversationMember.other_user_id)
)
# It starts after the lock is granted, so it sees a deletion that the lock waited for.
INSERT_MESSAGE_STATEMENT = (
    insert(Message)
    .on_conflict_do_nothing(index_elements=[Message.sender_id, Message.client_message_id])
    .add_cte(RENEWAL_CTE)
    .returning(
        PUBLISH_EXPRESSION,
        select(RENEWAL_CTE.c.id).label("notification_id"),
        exists()
        .where(User.id == bindparam("recipient_id"), User.is_active)
        .label("is_recipient_active"),
        build_pair_blocked_condition(bindparam("caller_id"), bindparam("recipient_id")).label(
            "is_blocked"
        ),
    )
)
LOCK_CONVERSATION_STATEMENT = (
    select(Conversation.last_sequence_number)
    .join(ConversationMember)
    .where(IS_CALLER_MEMBERSHIP)
    .with_for_update(key_share=True, of=Conversation)
)
SET_READ_TIME_CTE = (
    update(Message)
    .where(IS_CALLER_MEMBERSHIP, IS_UNREAD_BY_MEMBER)
    .where(Message.sequence_number <= bindparam("position"))
    .values(read_at=bindparam("now"))
    .cte("read_messages")
)
ADVANCE_READ_POSITION_STATEMENT = (
    update(ConversationMember)
    .where(IS_CALLER_MEMBERSHIP, ConversationMember.read_sequence_number < bindparam("position"))
    .values(read_sequence_number=bindparam("position"))
    .add_cte(SET_READ_TIME_CTE)
    .returning(ConversationMember.other_user_id)
)
HAS_UNREAD_STATEMENT = select(exists().where(IS_CALLER_MEMBERSHIP, IS_UNREAD_BY_MEMBER))


async def send_message(
    session_factory: SessionFactory,
    sender_id: UUID,
    request: MessageSendRequest,
    origin_socket_id: UUID | None = None,
) -> Message:
    """Commit a message, or return the one already stored under its `client_message_id`."""
    try:
        async with session_factory.begin() as session:
            return await store_message(session, sender_id, request, origin_socket_id)
    except ApiError:
        # The rollback released the sequence number. A retry of a stored message succeeds even
        # if a new message would be refused, as after a block.
        async with session_factory() as session:
            stored_message = await session.scalar(
                MESSAGE_STATEMENT.where(
                    Message.sender_id == sender_id,
                    Message.client_message_id == request.client_message_id,
                )
            )
        if stored_message is None:
            raise
        return stored_message


async def store_message(
    session: AsyncSession,
    sender_id: UUID,
    request: MessageSendRequest,
    origin_socket_id: UUID | None,
) -> Message:
    if request.type != MessageType.TEXT:
        # A deletion erases the sender's media and locations, so none may be stored after it.
        await require_locked_user(session, sender_id)
    connection = await session.connection()
    sequence_number, recipient_id = await allocate_sequence_number(
        connection, sender_id, request.conversation_id
    )
    media = None
    if request.media_id is not None:
        kind = MediaKind(request.type)
        media = await get_attachable_media(session, sender_id, request.media_id, kind)
    message = Message(
        id=uuid4(),
        created_at=get_current_time(),
        conversation_id=request.conversation_id,
        sequence_number=sequence_number,
        sender_id=sender_id,
        client_message_id=request.client_message_id,
        type=request.type,
        body=request.body or None,
        quick_reply_code=request.quick_reply_code,
        media_id=request.media_id,
        media=media,
    )
    if request.location is not None:
        message.lat, message.lng = request.location.to_point()
    event = MessageEvent(
        user_ids=[recipient_id, sender_id], message_id=message.id, origin_socket_id=origin_socket_id
    )
    if notification_id := await insert_message(connection, message, recipient_id, event):
        await announce_notification(session, notification_id, recipient_id)
    return message


async def allocate_sequence_number(
    connection: AsyncConnection, sender_id: UUID, conversation_id: UUID
) -> tuple[int, UUID]:
    """Lock the conversation, and return its next sequence number and the recipient's id."""
    result = await connection.execute(
        ALLOCATE_SEQUENCE_NUMBER_STATEMENT,
        {"target_id": conversation_id, "caller_id": sender_id, "now": get_current_time()},
    )
    row = result.first()
    if row is None:
        raise NotFoundError("conversation", conversation_id)
    return row.last_sequence_number, row.other_user_id


async def insert_message(
    connection: AsyncConnection, message: Message, recipient_id: UUID, event: MessageEvent
) -> UUID | None:
    """Insert `message`, publish `event` and renew the notification in one round trip.

    Return the notification's id if it was renewed. A refusal raises, which rolls back all three.
    """
    values = {column.key: getattr(message, column.key) for column in Message.__table__.columns}
    result = await connection.execute(
        INSERT_MESSAGE_STATEMENT,
        {
            **values,
            **build_renewal_parameters(message, recipient_id),
            "event_json": event.model_dump_json(),
        },
    )
    row = result.first()
    if row is None:
        raise ConflictError(
            ErrorCode.ID_CONFLICT, f"client_message_id {message.client_message_id} is in use"
        )
    if not row.is_recipient_active:
        raise ConflictError(ErrorCode.USER_DELETED, f"user {recipient_id} is not active")
    if row.is_blocked:
        raise ConflictError(
            ErrorCode.USER_BLOCKED, f"conversation {message.conversation_id} is blocked"
        )
    notification_id: UUID | None = row.notification_id
    return notification_id


async def mark_messages_read(session: AsyncSession, reader_id: UUID, request: ReadPosition) -> None:
    """Advance the read position. It never moves back, or beyond the last message."""
    conversation_id = request.conversation_id
    parameters: dict[str, object] = {"target_id": conversation_id, "caller_id": reader_id}
    connection = await session.connection()
    # The lock keeps a concurrent message from having its notification marked as read.
    last_sequence_number = await connection.scalar(LOCK_CONVERSATION_STATEMENT, parameters)
    if last_sequence_number is None:
        raise NotFoundError("conversation", conversation_id)
    position = min(request.sequence_number, last_sequence_number)
    sender_id = await connection.scalar(
        ADVANCE_READ_POSITION_STATEMENT,
        {**parameters, "position": position, "now": get_current_time()},
    )
    if sender_id is None:
        return
    is_last_position = position == last_sequence_number
    if is_last_position or not await connection.scalar(HAS_UNREAD_STATEMENT, parameters):
        await mark_message_notification_read(session, reader_id, conversation_id)
    await publish_event(
        session,
        ReadEvent(user_ids=[sender_id], conversation_id=conversation_id, sequence_number=position),
    )


async def publish_typing(session: AsyncSession, user_id: UUID, conversation_id: UUID) -> None:
    member = await get_member(session, user_id, conversation_id)
    if not await is_pair_blocked(session, user_id, member.other_user_id):
        event = TypingEvent(user_ids=[member.other_user_id], conversation_id=conversation_id)
        await publish_event(session, event)
