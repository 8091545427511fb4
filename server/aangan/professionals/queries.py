"""Which professionals a homeowner can find and view."""

from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Double, Integer, Uuid, any_, bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.blocks.queries import build_not_hidden_condition, is_pair_blocked
from aangan.errors import NotFoundError
from aangan.geo.search import RingStatement, build_ring_statement, find_nearby
from aangan.models import (
    Application,
    ConversationMember,
    Job,
    JobStatus,
    ProfessionalProfile,
    Role,
    User,
)
from aangan.models.base import Point
from aangan.models.professionals import MAX_RADIUS_KM
from aangan.pagination import Page
from aangan.professionals.schemas import ProfessionalSearchQuery
from aangan.professionals.service import measure_reachable_distance_km

PROFILES_BY_ID_STATEMENT = select(ProfessionalProfile).where(
    ProfessionalProfile.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid)))
)


class VisibleProfessional(NamedTuple):
    profile: ProfessionalProfile
    distance_km: float | None


@cache
def build_search_statement(*, has_category: bool) -> RingStatement:
    def build_conditions(distance_km: ColumnElement[float]) -> list[ColumnElement[bool]]:
        inner_radius_km = func.floor(bindparam("after_distance_km", type_=Double)).cast(Integer)
        conditions = [
            ProfessionalProfile.is_searchable.expression,
            # Implied by the next condition, but the index checks it without the haversine.
            ProfessionalProfile.radius_km >= inner_radius_km,
            ProfessionalProfile.radius_km >= distance_km,
            build_not_hidden_condition(ProfessionalProfile.user_id, bindparam("viewer_id")),
        ]
        if has_category:
            conditions.append(bindparam("category") == any_(ProfessionalProfile.categories))
        return conditions

    return build_ring_statement(ProfessionalProfile, ProfessionalProfile.user_id, build_conditions)


async def find_nearby_professionals(
    session: AsyncSession, homeowner: User, query: ProfessionalSearchQuery
) -> Page[VisibleProfessional]:
    page = await find_nearby(
        session,
        build_search_statement(has_category=query.category is not None),
        {"category": query.category, "viewer_id": homeowner.id},
        origin=await get_search_origin(session, homeowner, query.job_id),
        max_distance_km=MAX_RADIUS_KM,
        cursor=query.cursor,
    )
    profiles = await session.scalars(
        PROFILES_BY_ID_STATEMENT, {"user_ids": [match.id for match in page.items]}
    )
    profiles_by_id = {profile.user_id: profile for profile in profiles}
    items = [
        VisibleProfessional(profiles_by_id[match.id], match.distance_km)
        for match in page.items
        if match.id in profiles_by_id
    ]
    return Page(items, page.next_cursor)


async def get_open_job_locations(session: AsyncSession, owner: User) -> dict[UUID, Point]:
    rows = await session.execute(
        select(Job.id, Job.lat, Job.lng).where(
            Job.owner_id == owner.id, Job.effective_status == JobStatus.OPEN
        )
    )
    return {job_id: Point(lat, lng) for job_id, lat, lng in rows}


async def get_search_origin(session: AsyncSession, homeowner: User, job_id: UUID | None) -> Point:
    if job_id is None:
        return homeowner.require_location()
    job_locations = await get_open_job_locations(session, homeowner)
    if job_id not in job_locations:
        raise NotFoundError("open job", job_id)
    return job_locations[job_id]


async def get_visible_professional(
    session: AsyncSession, viewer: User, professional_id: UUID, job_id: UUID | None = None
) -> VisibleProfessional:
    """Return a professional who is in contact with the viewer, or whose radius reaches them."""
    profile = await session.get(ProfessionalProfile, professional_id)
    if profile is None or profile.user.role != Role.PROFESSIONAL or not profile.user.is_active:
        raise NotFoundError("professional", professional_id)
    if viewer.id == professional_id:
        return VisibleProfessional(profile, None)
    if await is_pair_blocked(session, viewer.id, professional_id):
        raise NotFoundError("professional", professional_id)
    distance_km = await measure_distance_to_homeowner(session, profile, viewer, job_id)
    is_discoverable = profile.is_searchable and distance_km is not None
    if not is_discoverable and not await is_in_contact(session, professional_id, viewer.id):
        raise NotFoundError("professional", professional_id)
    return VisibleProfessional(profile, distance_km)


async def measure_distance_to_homeowner(
    session: AsyncSession, profile: ProfessionalProfile, viewer: User, job_id: UUID | None
) -> float | None:
    """Return the distance to the first origin in the radius: `job_id`, home, other open jobs."""
    if viewer.role != Role.HOMEOWNER:
        return None
    job_locations = await get_open_job_locations(session, viewer)
    origins = [viewer.require_location(), *job_locations.values()]
    if job_id in job_locations:
        origins.insert(0, job_locations[job_id])
    distances_km = (measure_reachable_distance_km(profile, origin) for origin in origins)
    return next((distance_km for distance_km in distances_km if distance_km is not None), None)


async def is_in_contact(session: AsyncSession, professional_id: UUID, owner_id: UUID) -> bool:
    has_applied = exists().where(
        Application.professional_id == professional_id,
        Application.job_id == Job.id,
        Job.owner_id == owner_id,
    )
    has_conversation = exists().where(
        ConversationMember.user_id == professional_id, ConversationMember.other_user_id == owner_id
    )
    return bool(await session.scalar(select(has_applied | has_conversation)))
