from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from aangan.geo.schemas import IndianLocation, Location
from aangan.media.schemas import MediaResponse
from aangan.models import MessageType, QuickReplyCode, Role
from aangan.schemas.base import PageResponse, Schema
from aangan.schemas.fields import PartyResponse
from aangan.schemas.text import MULTILINE

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]
MessageBody = Annotated[str, Field(max_length=4000), MULTILINE]


class MessageSendRequest(Schema):
    client_message_id: UUID
    conversation_id: UUID
    type: MessageType
    body: MessageBody | None = None
    """The text, or the caption of any other type."""
    quick_reply_code: QuickReplyCode | None = None
    media_id: UUID | None = None
    location: IndianLocation | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        is_text = self.type == MessageType.TEXT
        is_location = self.type == MessageType.LOCATION
        is_media = not is_text and not is_location
        if is_text and not self.body and not self.quick_reply_code:
            raise ValueError("type text requires body or quick_reply_code")
        if not is_text and self.quick_reply_code:
            raise ValueError(f"type {self.type} does not allow quick_reply_code")
        if is_location != (self.location is not None):
            raise ValueError("location must be set if and only if type is location")
        if is_media != (self.media_id is not None):
            raise ValueError("media_id must be set if and only if type is a media kind")
        return self


class MessageResponse(Schema):
    """The media and location are null, whatever the type, after the sender's account is deleted."""

    id: UUID
    client_message_id: UUID
    conversation_id: UUID
    sequence_number: int
    """Counts from 1 within the conversation, without gaps."""
    sender_id: UUID
    type: MessageType
    body: str | None
    quick_reply_code: QuickReplyCode | None
    media: MediaResponse | None
    media_url: str | None
    media_bytes: int | None
    location: Location | None
    sent_at: datetime
    read_at: datetime | None


class MessageQuery(Schema):
    """Without parameters, the page holds the latest messages."""

    after_sequence_number: SequenceNumber | None = None
    before_sequence_number: SequenceNumber | None = None
    cursor: str | None = None


class MessagePage(PageResponse[MessageResponse]):
    """Oldest first. `nextCursor` is null if no more messages exist in the query's direction."""


class ConversationRequest(Schema):
    user_id: UUID
    job_id: UUID | None = None


class ConversationParty(PartyResponse):
    role: Role | None
    is_verified: bool | None
    """Null for a user without a professional profile."""


class ConversationResponse(Schema):
    id: UUID
    member_ids: list[UUID]
    other_party: ConversationParty
    job_id: UUID | None
    job_title: str | None
    latest_agreement_id: UUID | None
    """The agreement that was sent last between the members, for any job."""
    last_message: MessageResponse | None
    last_message_at: datetime
    """The creation time until the first message."""
    unread_count: int
    read_sequence_number: int
    other_read_sequence_number: int
    is_blocked_by_me: bool
    can_send: bool
    """False if either member blocked the other, or the other account is no longer active."""


class ConversationPage(PageResponse[ConversationResponse]):
    unread_count: int
    """The unread messages of all the caller's conversations."""
