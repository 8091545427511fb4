from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.models.agreements import Agreement
from aangan.models.applications import RejectionReason
from aangan.models.base import Record
from aangan.models.jobs import Job
from aangan.models.kyc import KycAttempt
from aangan.models.users import User


class NotificationKind(StrEnum):
    APPLICATION = auto()
    APPLICATION_SHORTLISTED = auto()
    APPLICATION_REJECTED = auto()
    AGREEMENT_SENT = auto()
    AGREEMENT_ACCEPTED = auto()
    AGREEMENT_DECLINED = auto()
    AGREEMENT_WITHDRAWN = auto()
    AGREEMENT_ENDED = auto()
    AGREEMENT_REFERENCE = auto()
    AGREEMENT_REFERENCE_VISIBLE = auto()
    JOB_ALERT = auto()
    JOB_INVITATION = auto()
    JOB_EXPIRING = auto()
    JOB_REMOVED = auto()
    MESSAGE = auto()
    KYC_RESULT = auto()


class Notification(Record):
    """Stores a kind and ids, never a name: the text is rendered when it is read or pushed."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where="NOT is_read"),
        Index(None, "kyc_attempt_id", postgresql_where="kyc_attempt_id IS NOT NULL"),
        Index("ix_notifications_push_deferred", "created_at", postgresql_where="is_push_deferred"),
        Index(
            "uq_notifications_job_alert",
            "user_id",
            "job_id",
            unique=True,
            postgresql_where="kind = 'job_alert'",
        ),
        UniqueConstraint("conversation_id", "user_id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    job_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("jobs.id", ondelete="SET NULL"), index=True
    )
    agreement_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("agreements.id", ondelete="CASCADE"), index=True
    )
    conversation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    kyc_attempt_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("kyc_attempts.id", ondelete="CASCADE")
    )
    rejection_reason: Mapped[RejectionReason | None]
    is_read: Mapped[bool] = mapped_column(default=False)
    is_push_deferred: Mapped[bool] = mapped_column(server_default="false")

    user: Mapped[User] = relationship(foreign_keys=user_id, lazy="raise")
    actor: Mapped[User | None] = relationship(foreign_keys=actor_id, lazy="raise")
    job: Mapped[Job | None] = relationship(lazy="raise")
    agreement: Mapped[Agreement | None] = relationship(lazy="raise")
    kyc_attempt: Mapped[KycAttempt | None] = relationship(lazy="raise")

    @property
    def ref_id(self) -> UUID | None:
        return self.conversation_id or self.agreement_id or self.job_id or self.kyc_attempt_id


class DevicePlatform(StrEnum):
    ANDROID = auto()
    IOS = auto()


class DeviceToken(Record):
    """A push token. It belongs to one login and is deleted with it."""

    __tablename__ = "device_tokens"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
