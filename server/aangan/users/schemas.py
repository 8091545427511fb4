from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from aangan.geo.schemas import IndianLocation, Location
from aangan.models import Language, PushTopic, Role
from aangan.schemas.base import Schema
from aangan.schemas.fields import DEDUPLICATED, AddressLine, AreaLabel
from aangan.schemas.text import SINGLE_LINE

DisplayName = Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]


class OnboardingRequest(Schema):
    role: Role
    display_name: DisplayName
    language: Language
    location: IndianLocation
    area_label: AreaLabel
    address_line: AddressLine | None = None
    has_accepted_terms: Literal[True]
    """The user is 18 or older and accepts the privacy notice."""


class UserUpdateRequest(Schema):
    """An omitted or null field keeps its value."""

    display_name: DisplayName | None = None
    language: Language | None = None
    location: IndianLocation | None = None
    area_label: AreaLabel | None = None
    address_line: AddressLine | None = None
    disabled_push_topics: Annotated[list[PushTopic], DEDUPLICATED] | None = None


class PhotoRequest(Schema):
    media_id: UUID
    """An image that the caller uploaded."""


class UserDetails(Schema):
    id: UUID
    role: Role | None
    display_name: str | None
    photo_url: str | None
    language: Language
    location: Location | None
    area_label: str | None
    address_line: str
    disabled_push_topics: list[PushTopic]
    created_at: datetime


class UserResponse(UserDetails):
    """The caller's own account. The nullable fields are null until onboarding ends."""

    grievance_email: str
