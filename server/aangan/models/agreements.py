from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.models.base import Record
from aangan.models.enums import Category, PayPeriod
from aangan.models.users import User


class AgreementStatus(StrEnum):
    DRAFT = auto()
    SENT = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    SUPERSEDED = auto()


class Agreement(Record):
    """One version of the terms offered for an application. The terms are immutable once sent."""

    __tablename__ = "agreements"
    __table_args__ = (
        CheckConstraint("salary > 0", name="salary_positive"),
        CheckConstraint("NOT working_days && weekly_offs", name="days_disjoint"),
        CheckConstraint("(status = 'draft') = (version IS NULL)", name="version_when_sent"),
        UniqueConstraint("application_id", "version"),
        Index(
            "uq_agreements_sent", "application_id", unique=True, postgresql_where="status = 'sent'"
        ),
        Index(
            "uq_agreements_accepted", "job_id", unique=True, postgresql_where="status = 'accepted'"
        ),
        Index(None, "homeowner_id", "created_at", "id"),
        Index(None, "professional_id", "created_at", "id"),
    )

    application_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("applications.id", ondelete="SET NULL")
    )
    job_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("jobs.id", ondelete="SET NULL"), index=True
    )
    homeowner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    professional_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    # Copied from the job, which the agreement outlives. The address is copied on acceptance.
    job_title: Mapped[str]
    job_category: Mapped[Category]
    area_label: Mapped[str | None]
    address_line: Mapped[str | None]

    salary: Mapped[int]
    pay_period: Mapped[PayPeriod]
    working_days: Mapped[list[int]]
    daily_hours: Mapped[float]
    weekly_offs: Mapped[list[int]]
    paid_holidays_per_year: Mapped[int]
    start_date: Mapped[date]
    special_terms: Mapped[str]

    status: Mapped[AgreementStatus] = mapped_column(default=AgreementStatus.DRAFT)
    version: Mapped[int | None]
    homeowner_signed_at: Mapped[datetime | None]
    professional_signed_at: Mapped[datetime | None]
    decline_reason: Mapped[str | None]
    decline_note: Mapped[str | None]

    homeowner: Mapped[User] = relationship(foreign_keys=homeowner_id, lazy="raise")
    professional: Mapped[User] = relationship(foreign_keys=professional_id, lazy="raise")
