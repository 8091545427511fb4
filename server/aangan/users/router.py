from fastapi import APIRouter

from aangan.auth.dependencies import CurrentAuthSession, CurrentUser
from aangan.dependencies import Context, Session
from aangan.users import service
from aangan.users.responses import build_user_response
from aangan.users.schemas import OnboardingRequest, PhotoRequest, UserResponse, UserUpdateRequest

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_user(auth_session: CurrentAuthSession, context: Context) -> UserResponse:
    return build_user_response(auth_session.user, context.settings)


@router.patch("/me")
async def update_user(
    body: UserUpdateRequest, user: CurrentUser, context: Context, session: Session
) -> UserResponse:
    await service.update_user(session, user, body)
    return build_user_response(user, context.settings)


@router.put("/me/onboarding")
async def complete_onboarding(
    body: OnboardingRequest, auth_session: CurrentAuthSession, context: Context, session: Session
) -> UserResponse:
    await service.complete_onboarding(session, auth_session.user, body)
    return build_user_response(auth_session.user, context.settings)


@router.put("/me/photo")
async def set_photo(
    body: PhotoRequest, user: CurrentUser, context: Context, session: Session
) -> UserResponse:
    await service.set_photo(session, user, body.media_id)
    return build_user_response(user, context.settings)


@router.delete("/me/photo")
async def remove_photo(user: CurrentUser, context: Context) -> UserResponse:
    service.remove_photo(user)
    return build_user_response(user, context.settings)
