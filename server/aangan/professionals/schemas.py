from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from aangan.models import Category, Language, PayPeriod
from aangan.models.professionals import MAX_RADIUS_KM
from aangan.reputation.schemas import Reputation
from aangan.schemas.base import PageResponse, Schema
from aangan.schemas.fields import DEDUPLICATED, Rupees, Schedule, Skills


class ProfileRequest(Schema):
    categories: Annotated[
        list[Category], Field(min_length=1, max_length=len(Category)), DEDUPLICATED
    ]
    skills: Skills
    experience_years: int = Field(ge=0, le=60, strict=True)
    spoken_languages: Annotated[list[Language], Field(max_length=len(Language)), DEDUPLICATED]
    availability: Schedule
    expected_pay: Rupees
    pay_period: PayPeriod
    radius_km: int = Field(ge=1, le=MAX_RADIUS_KM, strict=True)


class ProfileSettingsRequest(Schema):
    """An omitted field keeps its value."""

    is_looking_for_work: StrictBool | None = None
    has_job_alerts: StrictBool | None = None


class ProfessionalSearchQuery(Schema):
    category: Category | None = None
    job_id: UUID | None = None
    """Search from this open job of the caller instead of from their home."""
    cursor: str | None = None


class PublicProfile(Schema):
    """`availability` and `expectedPay` are null until the profile is first saved."""

    categories: list[Category]
    skills: list[str]
    experience_years: int
    spoken_languages: list[Language]
    availability: Schedule | None
    expected_pay: int | None
    pay_period: PayPeriod
    radius_km: int
    is_complete: bool
    is_verified: bool


class ProfileResponse(PublicProfile):
    """A profile as its owner sees it."""

    is_looking_for_work: bool
    has_job_alerts: bool


class ProfessionalResponse(PublicProfile):
    """A professional as a homeowner sees them: without a pin, area or address."""

    id: UUID
    display_name: str | None
    photo_url: str | None
    distance_km: float | None
    reputation: Reputation


class ProfessionalPage(PageResponse[ProfessionalResponse]):
    pass
