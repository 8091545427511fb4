from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.models.base import Record
from aangan.models.users import User


class AuthSession(Record):
    """One login. A token is valid for as long as the row that it names exists."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)

    user: Mapped[User] = relationship(lazy="raise")


class OtpRequest(Record):
    __tablename__ = "otp_requests"
    __table_args__ = (Index(None, "ip_address_hash", "created_at"),)

    phone_hash: Mapped[str] = mapped_column(index=True)
    ip_address_hash: Mapped[str]
    # Null once the number has signed in; the row then counts only towards the rate limits.
    code_hash: Mapped[str | None]


class OtpFailure(Record):
    """One incorrect code."""

    __tablename__ = "otp_failures"

    phone_hash: Mapped[str] = mapped_column(index=True)
    # Set by a later successful sign-in; the row then counts only towards the daily limit.
    is_cleared: Mapped[bool] = mapped_column(default=False)
    # Position in the current run of consecutive failures, from 1.
    attempt_number: Mapped[int]
