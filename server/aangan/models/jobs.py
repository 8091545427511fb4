from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Index,
    bindparam,
    case,
    type_coerce,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.clock import get_current_time
from aangan.models.base import Base, GeohashCellMixin, JsonObject, Point, Record, WeekMinutesMixin
from aangan.models.enums import Category, PayPeriod
from aangan.models.users import User


class JobStatus(StrEnum):
    OPEN = auto()
    HIRED = auto()
    CLOSED = auto()
    EXPIRED = auto()


class Job(GeohashCellMixin, WeekMinutesMixin, Record):
    __tablename__ = "jobs"
    __table_args__ = (
        CheckConstraint("budget_min BETWEEN 1 AND budget_max", name="budget_order"),
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "hired_user_id", postgresql_where="hired_user_id IS NOT NULL"),
        Index(None, "expires_at", postgresql_where="status = 'open'"),
        Index("ix_jobs_alert_pending", "created_at", postgresql_where="is_alert_pending"),
        # Holds every column that the nearby search reads, for index-only scans.
        Index(
            "ix_jobs_nearby",
            "geohash",
            "category",
            "pay_period",
            "budget_max",
            "expires_at",
            "cell_lat",
            "cell_lng",
            "owner_id",
            "id",
            postgresql_where="status = 'open'",
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    category: Mapped[Category]
    title: Mapped[str]
    description: Mapped[str]
    skills: Mapped[list[str]]
    budget_min: Mapped[int]
    budget_max: Mapped[int]
    pay_period: Mapped[PayPeriod]
    schedule: Mapped[JsonObject]
    lat: Mapped[float]
    lng: Mapped[float]
    area_label: Mapped[str]
    address_line: Mapped[str]
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.OPEN)
    hired_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    expires_at: Mapped[datetime]
    is_expiry_reminder_sent: Mapped[bool] = mapped_column(default=False)
    is_alert_pending: Mapped[bool] = mapped_column(default=True, server_default="false")
    # Set by an operator. A removed job is closed, and only its owner can see it.
    removed_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship(foreign_keys=owner_id, lazy="raise")

    @property
    def location(self) -> Point:
        return Point(self.lat, self.lng)

    @hybrid_property
    def effective_status(self) -> JobStatus:
        """`status`, except that a job past `expires_at` is expired before the worker marks it."""
        if self.status == JobStatus.OPEN and self.expires_at <= get_current_time():
            return JobStatus.EXPIRED
        return self.status

    @effective_status.inplace.expression
    @classmethod
    def _build_effective_status_expression(cls) -> ColumnElement[JobStatus]:
        # Evaluated at each execution, so that a condition can be built once.
        now = bindparam(None, callable_=get_current_time, type_=cls.expires_at.type)
        is_overdue = (cls.status == JobStatus.OPEN) & (cls.expires_at <= now)
        return type_coerce(
            case((is_overdue, JobStatus.EXPIRED.value), else_=cls.status), cls.status.type
        )


class JobInvitation(Base):
    __tablename__ = "job_invitations"

    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("jobs.id", ondelete="CASCADE"), primary_key=True
    )
    professional_id: Mapped[UUID] = mapped_column(
        ForeignKey("professional_profiles.user_id", ondelete="CASCADE"),
        primary_key=True,
        index=True,
    )
