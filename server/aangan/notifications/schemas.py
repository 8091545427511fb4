from datetime import datetime
from uuid import UUID

from pydantic import Field

from aangan.models import DevicePlatform, NotificationKind
from aangan.schemas.base import PageResponse, Schema


class NotificationResponse(Schema):
    id: UUID
    kind: NotificationKind
    ref_id: UUID | None
    """By `kind`: a conversation, agreement, eKYC attempt or job. Null if it was deleted."""
    title: str
    body: str | None
    read: bool
    created_at: datetime


class NotificationPage(PageResponse[NotificationResponse]):
    unread_count: int


class MarkReadRequest(Schema):
    ids: list[UUID] | None = Field(default=None, max_length=100)
    """Omit to mark every notification as read."""


class DeviceTokenRequest(Schema):
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$")
    platform: DevicePlatform
