from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.models.agreements import Agreement
from aangan.models.base import Record
from aangan.models.jobs import Job
from aangan.models.professionals import ProfessionalProfile


class ApplicationStatus(StrEnum):
    APPLIED = auto()
    SHORTLISTED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()
    HIRED = auto()


ACTIVE_APPLICATION_STATUSES = (ApplicationStatus.APPLIED, ApplicationStatus.SHORTLISTED)


class RejectionReason(StrEnum):
    """The job event that rejected an application. A rejection by the owner has no reason."""

    POSITION_FILLED = auto()
    JOB_CLOSED = auto()
    JOB_EXPIRED = auto()


class Application(Record):
    __tablename__ = "applications"
    __table_args__ = (
        UniqueConstraint("job_id", "professional_id"),
        Index(None, "job_id", "created_at", "id"),
        Index(None, "professional_id", "created_at", "id"),
    )

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id", ondelete="CASCADE"))
    professional_id: Mapped[UUID] = mapped_column(
        ForeignKey("professional_profiles.user_id", ondelete="CASCADE")
    )
    note: Mapped[str]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.APPLIED)
    status_reason: Mapped[RejectionReason | None]
    distance_km: Mapped[float]
    is_read: Mapped[bool] = mapped_column(default=False)

    job: Mapped[Job] = relationship(lazy="raise")
    professional: Mapped[ProfessionalProfile] = relationship(lazy="raise")
    agreements: Mapped[list[Agreement]] = relationship(lazy="raise", viewonly=True)

    @property
    def is_active(self) -> bool:
        return self.status in ACTIVE_APPLICATION_STATUSES
