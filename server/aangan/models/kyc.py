from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from aangan.clock import get_current_time
from aangan.models.base import Record
from aangan.models.professionals import KycStatus


class KycFailReason(StrEnum):
    ID_INVALID = auto()
    OTP_INCORRECT = auto()
    DETAILS_MISMATCH = auto()
    CONSENT_DECLINED = auto()
    EXPIRED = auto()
    PROVIDER_ERROR = auto()


# The reasons that count towards the lock.
KYC_REJECTION_REASONS = (
    KycFailReason.ID_INVALID,
    KycFailReason.OTP_INCORRECT,
    KycFailReason.DETAILS_MISMATCH,
)


class KycAttempt(Record):
    __tablename__ = "kyc_attempts"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "next_poll_at", postgresql_where="status = 'pending'"),
        Index(
            "uq_kyc_attempts_pending", "user_id", unique=True, postgresql_where="status = 'pending'"
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    provider_ref: Mapped[str]
    consent_url: Mapped[str]
    status: Mapped[KycStatus] = mapped_column(default=KycStatus.PENDING)
    fail_reason: Mapped[KycFailReason | None]
    next_poll_at: Mapped[datetime] = mapped_column(default=get_current_time)


class KycRejection(Record):
    """One rejection by the provider. It names a phone number, so it outlives the account."""

    __tablename__ = "kyc_rejections"

    phone_hash: Mapped[str] = mapped_column(index=True)
    is_lock_start: Mapped[bool]
