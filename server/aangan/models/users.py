from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from aangan.clock import get_current_time
from aangan.models.base import Point, Record, create_enum_type
from aangan.models.enums import Language
from aangan.models.media import build_thumbnail_url


class Role(StrEnum):
    HOMEOWNER = auto()
    PROFESSIONAL = auto()


class PushTopic(StrEnum):
    MESSAGES = auto()
    APPLICATIONS = auto()
    AGREEMENTS = auto()
    JOBS = auto()


class User(Record):
    """An account. The role, name and location are null until onboarding ends."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(
            "role IS NULL OR num_nulls(display_name, lat, lng, area_label, terms_accepted_at) = 0",
            name="onboarding_complete",
        ),
        Index(None, "photo_id", postgresql_where="photo_id IS NOT NULL"),
        Index(None, "detached_at", postgresql_where="detached_at IS NOT NULL"),
    )

    phone_hash: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role | None]
    display_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    area_label: Mapped[str | None]
    address_line: Mapped[str] = mapped_column(default="")
    terms_accepted_at: Mapped[datetime | None]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    disabled_push_topics: Mapped[list[PushTopic]] = mapped_column(
        ARRAY(create_enum_type(PushTopic)), default=list, server_default="{}"
    )
    # Accurate to auth.activity.ACTIVITY_WRITE_INTERVAL.
    last_active_at: Mapped[datetime] = mapped_column(
        default=get_current_time, server_default=func.now()
    )
    # The time at which a new holder of the phone number said that the account is not theirs.
    detached_at: Mapped[datetime | None]
    # True while a Suspension exists for phone_hash.
    is_suspended: Mapped[bool] = mapped_column(default=False, server_default="false")
    # A deleted account keeps its row, because messages and signed agreements refer to it.
    deleted_at: Mapped[datetime | None]

    @hybrid_property
    def is_active(self) -> bool:
        return self.deleted_at is None and self.detached_at is None and not self.is_suspended

    @is_active.inplace.expression
    @classmethod
    def _build_is_active_expression(cls) -> ColumnElement[bool]:
        return cls.deleted_at.is_(None) & cls.detached_at.is_(None) & ~cls.is_suspended

    @property
    def photo_url(self) -> str | None:
        return build_thumbnail_url(self.photo_id) if self.photo_id else None

    @property
    def location(self) -> Point | None:
        if self.lat is None or self.lng is None:
            return None
        return Point(self.lat, self.lng)

    def require_location(self) -> Point:
        if self.location is None:
            raise ValueError(f"user {self.id} has no location before onboarding")
        return self.location
