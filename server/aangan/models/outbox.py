from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aangan.clock import get_current_time
from aangan.models.base import Record


class OutboxRecord(Record):
    """A pending delivery, written in the transaction of its cause and deleted once delivered."""

    __abstract__ = True

    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class OutboxPush(OutboxRecord):
    __tablename__ = "outbox_pushes"

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), index=True
    )
    device_token_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_tokens.id", ondelete="CASCADE"), index=True
    )


class OutboxMail(OutboxRecord):
    __tablename__ = "outbox_mails"

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
