from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.clock import get_current_time
from aangan.models.base import Base, Point, Record
from aangan.models.media import Media


class MessageType(StrEnum):
    TEXT = auto()
    IMAGE = auto()
    AUDIO = auto()
    VIDEO = auto()
    DOCUMENT = auto()
    LOCATION = auto()


class QuickReplyCode(StrEnum):
    """A fixed sentence that each member reads in their own language."""

    WHEN_CAN_YOU_START = auto()
    CAN_START_TOMORROW = auto()
    WHAT_IS_THE_PAY = auto()
    PLEASE_SHARE_LOCATION = auto()
    ON_MY_WAY = auto()
    RUNNING_LATE = auto()
    OKAY = auto()
    THANK_YOU = auto()


class Conversation(Record):
    __tablename__ = "conversations"
    __table_args__ = (Index(None, "creator_id", "created_at"),)

    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    job_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("jobs.id", ondelete="SET NULL"), index=True
    )
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    # The creation time until the first message.
    last_message_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ConversationMember(Base):
    """One user's side of a conversation. Each conversation has two mirrored rows."""

    __tablename__ = "conversation_members"
    __table_args__ = (
        CheckConstraint("user_id <> other_user_id", name="distinct_users"),
        UniqueConstraint("user_id", "other_user_id"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    other_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    read_sequence_number: Mapped[int] = mapped_column(default=0)


class Message(Record):
    """The media and location are nullable for every type, so that they can be erased."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("sender_id", "client_message_id"),
        Index(None, "media_id", postgresql_where="media_id IS NOT NULL"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sequence_number: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_message_id: Mapped[UUID]
    type: Mapped[MessageType]
    body: Mapped[str | None]
    quick_reply_code: Mapped[QuickReplyCode | None]
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    read_at: Mapped[datetime | None]

    media: Mapped[Media | None] = relationship(lazy="raise")

    @property
    def location(self) -> Point | None:
        return None if self.lat is None or self.lng is None else Point(self.lat, self.lng)
