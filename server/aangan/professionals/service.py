from sqlalchemy.ext.asyncio import AsyncSession

from aangan.errors import NotAuthenticatedError
from aangan.geo.cells import assign_cell, measure_distance_km
from aangan.models import ProfessionalProfile, Role, User
from aangan.models.base import Point
from aangan.professionals.schemas import ProfileRequest, ProfileSettingsRequest


async def get_profile(session: AsyncSession, professional: User) -> ProfessionalProfile:
    """Return the caller's profile. Without the lock on the user, a deletion can have removed it."""
    profile = await session.get(ProfessionalProfile, professional.id)
    if profile is None:
        raise NotAuthenticatedError(f"user {professional.id} was deleted")
    return profile


async def sync_profile(session: AsyncSession, user: User) -> None:
    """Create or update the profile after a change to the user's role or location."""
    profile = await session.get(ProfessionalProfile, user.id)
    if profile is None and user.role == Role.PROFESSIONAL:
        profile = ProfessionalProfile(user=user, spoken_languages=[user.language])
        session.add(profile)
    if profile is not None:
        sync_search_columns(profile)


def sync_search_columns(profile: ProfessionalProfile) -> None:
    assign_cell(profile, profile.user.require_location())
    profile.is_searchable = (
        profile.user.role == Role.PROFESSIONAL
        and profile.user.is_active
        and profile.is_complete
        and profile.is_looking_for_work
    )


async def update_profile(
    session: AsyncSession, professional: User, request: ProfileRequest | ProfileSettingsRequest
) -> ProfessionalProfile:
    profile = await get_profile(session, professional)
    profile.assign_columns(request.model_dump(by_alias=False, exclude_none=True))
    sync_search_columns(profile)
    return profile


def measure_reachable_distance_km(profile: ProfessionalProfile, point: Point) -> float | None:
    """Return the distance to `point`, or None if it exceeds the professional's radius."""
    distance_km = measure_distance_km(profile.cell_center, point)
    return distance_km if distance_km <= profile.radius_km else None
