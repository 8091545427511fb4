from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.models.base import Base, JsonObject, Record
from aangan.models.operators import Operator
from aangan.models.users import User


class ModerationActionKind(StrEnum):
    REPORT_DISMISSED = auto()
    JOB_REMOVED = auto()
    USER_SUSPENDED = auto()
    USER_RESTORED = auto()


class Report(Record):
    """A complaint about a user. Its evidence is a copy, so it outlives both accounts."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "reporter_id", "created_at"),
        Index("ix_reports_open", "created_at", postgresql_where="resolution IS NULL"),
    )

    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    target_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    job_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("jobs.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[str]
    note: Mapped[str]
    # A serialized moderation.schemas.ReportEvidence.
    evidence: Mapped[JsonObject]
    # Lets an operator suspend the number of a user who deletes their account after the report.
    target_phone_hash: Mapped[str | None]
    # Null while the report is in the queue.
    resolution: Mapped[ModerationActionKind | None]


class ReportMedia(Base):
    """Retains a file that a report's evidence names for as long as the report exists."""

    __tablename__ = "report_media"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), primary_key=True, index=True)


class Suspension(Record):
    """Bars a phone number from signing in. It outlives the account; a restoration deletes it."""

    __tablename__ = "suspensions"

    phone_hash: Mapped[str] = mapped_column(unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)

    user: Mapped[User] = relationship(lazy="raise")


class ModerationAction(Record):
    """An entry of the audit log. `report_id` and `job_id` outlive the rows that they name."""

    __tablename__ = "moderation_actions"

    operator_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id"))
    kind: Mapped[ModerationActionKind]
    target_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    report_id: Mapped[UUID | None]
    job_id: Mapped[UUID | None]
    note: Mapped[str]

    operator: Mapped[Operator] = relationship(lazy="raise")
    target_user: Mapped[User | None] = relationship(lazy="raise")
