from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from aangan.models.base import Base, JsonObject, Record


class Report(Record):
    """A complaint about a user. Its evidence is a copy, so it outlives both accounts."""

    __tablename__ = "reports"
    __table_args__ = (Index(None, "reporter_id", "created_at"),)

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


class ReportMedia(Base):
    """Retains a file that a report's evidence names for as long as the report exists."""

    __tablename__ = "report_media"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), primary_key=True, index=True)
