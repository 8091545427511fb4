"""Loads conversations and messages. Only the two members can see them."""

from typing import Any, NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from aangan.blocks.queries import build_has_blocked_condition, build_pair_blocked_condition
from aangan.chat.schemas import SequenceNumber
from aangan.errors import NotFoundError
from aangan.models import (
    Agreement,
    AgreementStatus,
    Conversation,
    ConversationMember,
    Job,
    KycStatus,
    Message,
    ProfessionalProfile,
    User,
)
from aangan.pagination import PAGE_SIZE, TIME_CURSOR, Page, decode_cursor, encode_cursor

MESSAGE_PAGE_SIZE = 50


class SequenceRange(NamedTuple):
    """Exclusive bounds. A page starts at `after` if it is set, and otherwise ends at `before`."""

    after: SequenceNumber | None = None
    before: SequenceNumber | None = None


class ConversationView(NamedTuple):
    """A conversation as one member sees it: a row of CONVERSATION_VIEW_STATEMENT."""

    member: ConversationMember
    conversation: Conversation
    other_user: User
    last_message: Message | None
    other_kyc_status: KycStatus | None
    other_read_sequence_number: int
    job_title: str | None
    latest_agreement_id: UUID | None
    unread_count: int
    is_blocked_by_viewer: bool
    is_pair_blocked: bool


SEQUENCE_CURSOR = TypeAdapter(SequenceRange)
MESSAGE_STATEMENT = select(Message).options(joinedload(Message.media))

OtherMember = aliased(ConversationMember)
MEMBER_IDS = (ConversationMember.user_id, ConversationMember.other_user_id)
IS_UNREAD_BY_MEMBER = (
    (Message.conversation_id == ConversationMember.conversation_id)
    & (Message.sequence_number > ConversationMember.read_sequence_number)
    & (Message.sender_id != ConversationMember.user_id)
)
UNREAD_COUNT_STATEMENT = select(func.count()).select_from(Message).where(IS_UNREAD_BY_MEMBER)
LATEST_AGREEMENT_STATEMENT = (
    select(Agreement.id)
    .where(
        Agreement.homeowner_id.in_(MEMBER_IDS),
        Agreement.professional_id.in_(MEMBER_IDS),
        Agreement.status != AgreementStatus.DRAFT,
        ~Agreement.is_obsolete_amendment,
    )
    .order_by(Agreement.homeowner_signed_at.desc())
    .limit(1)
)
CONVERSATION_VIEW_STATEMENT: Select[*tuple[Any, ...]] = (
    select(
        ConversationMember,
        Conversation,
        User,
        Message,
        ProfessionalProfile.kyc_status,
        OtherMember.read_sequence_number,
        Job.title,
        LATEST_AGREEMENT_STATEMENT.scalar_subquery(),
        UNREAD_COUNT_STATEMENT.correlate(ConversationMember).scalar_subquery(),
        build_has_blocked_condition(*MEMBER_IDS),
        build_pair_blocked_condition(*MEMBER_IDS),
    )
    .join_from(ConversationMember, Conversation)
    .join(User, User.id == ConversationMember.other_user_id)
    .join(
        OtherMember,
        (OtherMember.conversation_id == Conversation.id) & (OtherMember.user_id == User.id),
    )
    .outerjoin(ProfessionalProfile, ProfessionalProfile.user_id == User.id)
    .outerjoin(Job, (Job.id == Conversation.job_id) & Job.removed_at.is_(None))
    .outerjoin(
        Message,
        (Message.conversation_id == Conversation.id)
        & (Message.sequence_number == Conversation.last_sequence_number),
    )
    .options(joinedload(Message.media))
)


async def get_member(
    session: AsyncSession, user_id: UUID, conversation_id: UUID
) -> ConversationMember:
    member = await session.get(ConversationMember, (conversation_id, user_id))
    if member is None:
        raise NotFoundError("conversation", conversation_id)
    return member


async def find_conversation(
    session: AsyncSession, user_id: UUID, other_user_id: UUID
) -> Conversation | None:
    return await session.scalar(
        select(Conversation)
        .join(ConversationMember)
        .where(tuple_(*MEMBER_IDS) == (user_id, other_user_id))
    )


async def get_conversation_view(
    session: AsyncSession, viewer: User, conversation_id: UUID
) -> ConversationView:
    statement = CONVERSATION_VIEW_STATEMENT.where(
        ConversationMember.user_id == viewer.id, Conversation.id == conversation_id
    )
    row = (await session.execute(statement)).first()
    if row is None:
        raise NotFoundError("conversation", conversation_id)
    return ConversationView(*row)


async def list_conversations(
    session: AsyncSession, viewer: User, cursor: str | None
) -> Page[ConversationView]:
    """Order by last message. Until the first one, only the creator's list has the conversation."""
    statement = (
        CONVERSATION_VIEW_STATEMENT.where(
            ConversationMember.user_id == viewer.id,
            (Conversation.last_sequence_number > 0) | (Conversation.creator_id == viewer.id),
        )
        .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        sort_key = tuple_(Conversation.last_message_at, Conversation.id)
        statement = statement.where(sort_key < decode_cursor(TIME_CURSOR, cursor))
    views = [ConversationView(*row) for row in await session.execute(statement)]
    if len(views) <= PAGE_SIZE:
        return Page(views, None)
    last_conversation = views[PAGE_SIZE - 1].conversation
    last_key = (last_conversation.last_message_at, last_conversation.id)
    return Page(views[:PAGE_SIZE], encode_cursor(TIME_CURSOR, last_key))


async def count_unread_messages(session: AsyncSession, viewer: User) -> int:
    statement = UNREAD_COUNT_STATEMENT.where(ConversationMember.user_id == viewer.id)
    return (await session.execute(statement)).scalar_one()


async def list_messages(
    session: AsyncSession, conversation_id: UUID, bounds: SequenceRange
) -> Page[Message]:
    statement = MESSAGE_STATEMENT.where(Message.conversation_id == conversation_id)
    if bounds.before is not None:
        statement = statement.where(Message.sequence_number < bounds.before)
    is_forward = bounds.after is not None
    if is_forward:
        statement = statement.where(Message.sequence_number > bounds.after)
    order = Message.sequence_number.asc() if is_forward else Message.sequence_number.desc()
    rows = (await session.scalars(statement.order_by(order).limit(MESSAGE_PAGE_SIZE + 1))).all()

    messages = sorted(rows[:MESSAGE_PAGE_SIZE], key=lambda message: message.sequence_number)
    if len(rows) <= MESSAGE_PAGE_SIZE:
        return Page(messages, None)
    if is_forward:
        next_bounds = SequenceRange(after=messages[-1].sequence_number, before=bounds.before)
    else:
        next_bounds = SequenceRange(before=messages[0].sequence_number)
    return Page(messages, encode_cursor(SEQUENCE_CURSOR, next_bounds))
