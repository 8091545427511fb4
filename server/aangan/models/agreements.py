from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Date,
    ForeignKey,
    Index,
    UniqueConstraint,
    bindparam,
    case,
    exists,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from aangan.clock import get_current_date_in_india
from aangan.models.base import JsonObject, Record, WeekMinutesMixin
from aangan.models.enums import Category, PayPeriod
from aangan.models.professionals import KycStatus, ProfessionalProfile
from aangan.models.users import Role, User


class AgreementStatus(StrEnum):
    DRAFT = auto()
    SENT = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    SUPERSEDED = auto()
    ENDED = auto()


# Exactly one version of each hire has one of these statuses.
LAST_SIGNED_STATUSES = (AgreementStatus.ACCEPTED, AgreementStatus.ENDED)
OBSOLETE_STATUSES = (
    AgreementStatus.DECLINED,
    AgreementStatus.WITHDRAWN,
    AgreementStatus.SUPERSEDED,
)


class EndReason(StrEnum):
    WORK_DONE = auto()
    MOVING = auto()
    NO_LONGER_NEEDED = auto()
    PAY = auto()
    HOURS = auto()
    PERSONAL = auto()
    OTHER = auto()


class Agreement(WeekMinutesMixin, Record):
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
        Index(None, "end_date", postgresql_where="status = 'accepted'"),
        Index(None, "homeowner_id", "created_at", "id"),
        Index(None, "professional_id", "created_at", "id"),
    )

    application_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("applications.id", ondelete="SET NULL")
    )
    # The application's id, which still groups the versions after that row is deleted.
    hire_id: Mapped[UUID] = mapped_column(index=True)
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
    duties: Mapped[list[str]] = mapped_column(server_default="{}")
    shifts: Mapped[list[JsonObject]] = mapped_column(JSONB, server_default="[]")
    pay_day: Mapped[int | None]
    trial_days: Mapped[int] = mapped_column(server_default="0")
    notice_days: Mapped[int] = mapped_column(server_default="0")
    has_meals: Mapped[bool] = mapped_column(server_default="false")
    has_lodging: Mapped[bool] = mapped_column(server_default="false")

    # Set on sending: the days of the terms, with their shifts or else the job's.
    schedule: Mapped[JsonObject | None]
    # Set on acceptance: the first day of work, which can precede an amendment's start_date.
    hire_start_date: Mapped[date | None]

    status: Mapped[AgreementStatus] = mapped_column(default=AgreementStatus.DRAFT)
    version: Mapped[int | None]
    is_amendment: Mapped[bool] = mapped_column(server_default="false")
    homeowner_signed_at: Mapped[datetime | None]
    professional_signed_at: Mapped[datetime | None]
    decline_reason: Mapped[str | None]
    decline_note: Mapped[str | None]
    end_date: Mapped[date | None]
    end_reason: Mapped[EndReason | None]
    ended_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    is_professional_verified: Mapped[bool] = column_property(
        exists()
        .where(
            ProfessionalProfile.user_id == professional_id,
            ProfessionalProfile.kyc_status == KycStatus.VERIFIED,
        )
        .correlate_except(ProfessionalProfile),
        deferred=True,
        raiseload=True,
        expire_on_flush=False,
    )
    homeowner: Mapped[User] = relationship(foreign_keys=homeowner_id, lazy="raise")
    professional: Mapped[User] = relationship(foreign_keys=professional_id, lazy="raise")

    def get_party_role(self, user_id: UUID) -> Role:
        return Role.PROFESSIONAL if user_id == self.professional_id else Role.HOMEOWNER

    def get_other_party(self, user_id: UUID) -> User:
        return self.homeowner if user_id == self.professional_id else self.professional

    @hybrid_property
    def is_single_visit(self) -> bool:
        return self.pay_period == PayPeriod.VISIT

    @hybrid_property
    def is_obsolete_amendment(self) -> bool:
        return self.is_amendment and self.status in OBSOLETE_STATUSES

    @is_obsolete_amendment.inplace.expression
    @classmethod
    def _build_obsolete_amendment_expression(cls) -> ColumnElement[bool]:
        return cls.is_amendment & cls.status.in_(OBSOLETE_STATUSES)

    @hybrid_property
    def effective_status(self) -> AgreementStatus:
        """`status`, except that an agreement past `end_date` is ended before the worker runs."""
        if self.end_date is not None and self.end_date < get_current_date_in_india():
            return AgreementStatus.ENDED
        return self.status

    @effective_status.inplace.expression
    @classmethod
    def _build_effective_status_expression(cls) -> ColumnElement[AgreementStatus]:
        # Evaluated at each execution, because the job feed caches its statement.
        today = bindparam(None, callable_=get_current_date_in_india, type_=Date)
        return type_coerce(
            case((cls.end_date < today, AgreementStatus.ENDED.value), else_=cls.status),
            cls.status.type,
        )
