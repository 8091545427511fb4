from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from aangan.models.base import Base, GeohashCellMixin, JsonObject, create_enum_type
from aangan.models.enums import Category, Language, PayPeriod
from aangan.models.users import User

DEFAULT_RADIUS_KM = 5
MAX_RADIUS_KM = 50


class KycStatus(StrEnum):
    NONE = auto()
    PENDING = auto()
    VERIFIED = auto()
    FAILED = auto()


class ProfessionalProfile(GeohashCellMixin, Base):
    """Created empty at onboarding, so that a new professional has a radius and a job feed."""

    __tablename__ = "professional_profiles"
    __table_args__ = (
        CheckConstraint(f"radius_km BETWEEN 1 AND {MAX_RADIUS_KM}", name="radius_range"),
        # Holds every column that the nearby search reads, for index-only scans.
        Index(
            "ix_professional_profiles_nearby",
            "geohash",
            "radius_km",
            "categories",
            "cell_lat",
            "cell_lng",
            "user_id",
            postgresql_where="is_searchable",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    categories: Mapped[list[Category]] = mapped_column(
        ARRAY(create_enum_type(Category)), default=list
    )
    skills: Mapped[list[str]] = mapped_column(default=list)
    experience_years: Mapped[int] = mapped_column(default=0)
    spoken_languages: Mapped[list[Language]] = mapped_column(
        ARRAY(create_enum_type(Language)), default=list
    )
    availability: Mapped[JsonObject | None]
    expected_pay: Mapped[int | None]
    pay_period: Mapped[PayPeriod] = mapped_column(default=PayPeriod.MONTH)
    radius_km: Mapped[int] = mapped_column(default=DEFAULT_RADIUS_KM)
    kyc_status: Mapped[KycStatus] = mapped_column(default=KycStatus.NONE)
    kyc_verified_at: Mapped[datetime | None]
    id_last4: Mapped[str | None] = mapped_column(String(4))
    is_looking_for_work: Mapped[bool] = mapped_column(default=True, server_default="true")
    has_job_alerts: Mapped[bool] = mapped_column(default=True, server_default="true")
    # Derived by sync_search_columns, and stored because the partial index needs a column.
    is_searchable: Mapped[bool] = mapped_column(default=False)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_complete(self) -> bool:
        return bool(self.categories)

    @property
    def is_verified(self) -> bool:
        return self.kyc_status == KycStatus.VERIFIED
