from fastapi import APIRouter

from aangan.auth.dependencies import CurrentAuthSession, CurrentUser
from aangan.dependencies import Session
from aangan.users import service
from aangan.users.schemas import OnboardingRequest, PhotoRequest, UserResponse, UserUpdateRequest

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_user(auth_session: CurrentAuthSession) -> UserResponse:
    return UserResponse.model_validate(auth_session.user)


@router.patch("/me")
async def update_user(body: UserUpdateRequest, user: CurrentUser, session: Session) -> UserResponse:
    await service.update_user(session, user, body)
    return UserResponse.model_validate(user)


@router.put("/me/onboarding")
async def complete_onboarding(
    body: OnboardingRequest, auth_session: CurrentAuthSession, session: Session
) -> UserResponse:
    await service.complete_onboarding(session, auth_session.user, body)
    return UserResponse.model_validate(auth_session.user)


@router.put("/me/photo")
async def set_photo(body: PhotoRequest, user: CurrentUser, session: Session) -> UserResponse:
    await service.set_photo(session, user, body.media_id)
    return UserResponse.model_validate(user)


@router.delete("/me/photo")
async def remove_photo(user: CurrentUser) -> UserResponse:
    service.remove_photo(user)
    return UserResponse.model_validate(user)
