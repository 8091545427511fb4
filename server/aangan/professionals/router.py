from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from aangan.auth.dependencies import CurrentHomeowner, CurrentProfessional, CurrentUser
from aangan.dependencies import Session
from aangan.models import Role
from aangan.professionals import queries, service
from aangan.professionals.responses import build_professional_response
from aangan.professionals.schemas import (
    ProfessionalPage,
    ProfessionalResponse,
    ProfessionalSearchQuery,
    ProfileRequest,
    ProfileResponse,
    ProfileSettingsRequest,
)
from aangan.reputation.queries import fetch_reputation, fetch_reputations

router = APIRouter(tags=["professionals"])


@router.get("/me/professional-profile")
async def get_profile(user: CurrentProfessional, session: Session) -> ProfileResponse:
    return ProfileResponse.model_validate(await service.get_profile(session, user))


@router.put("/me/professional-profile")
async def update_profile(
    body: ProfileRequest, user: CurrentProfessional, session: Session
) -> ProfileResponse:
    return ProfileResponse.model_validate(await service.update_profile(session, user, body))


@router.patch("/me/professional-profile")
async def update_profile_settings(
    body: ProfileSettingsRequest, user: CurrentProfessional, session: Session
) -> ProfileResponse:
    return ProfileResponse.model_validate(await service.update_profile(session, user, body))


@router.get("/professionals")
async def search_professionals(
    query: Annotated[ProfessionalSearchQuery, Query()], user: CurrentHomeowner, session: Session
) -> ProfessionalPage:
    page = await queries.find_nearby_professionals(session, user, query)
    user_ids = [item.profile.user_id for item in page.items]
    reputations = await fetch_reputations(session, user_ids, Role.PROFESSIONAL)
    return ProfessionalPage(
        items=[
            build_professional_response(profile, distance_km, reputations[profile.user_id])
            for profile, distance_km in page.items
        ],
        next_cursor=page.next_cursor,
    )


@router.get("/professionals/{id}")
async def get_professional(
    id: UUID,
    user: CurrentUser,
    session: Session,
    job_id: Annotated[UUID | None, Query(alias="jobId")] = None,
) -> ProfessionalResponse:
    profile, distance_km = await queries.get_visible_professional(session, user, id, job_id)
    reputation = await fetch_reputation(session, id, Role.PROFESSIONAL)
    return build_professional_response(profile, distance_km, reputation)
