from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_time
from aangan.errors import ConflictError, ErrorCode
from aangan.media.queries import get_attachable_media
from aangan.models import MediaKind, User
from aangan.professionals.service import sync_profile
from aangan.users.schemas import OnboardingRequest, UserUpdateRequest


async def complete_onboarding(
    session: AsyncSession, user: User, request: OnboardingRequest
) -> None:
    """Set the role and details. A retry succeeds, but cannot change the role."""
    if user.role not in (None, request.role):
        raise ConflictError(ErrorCode.ALREADY_ONBOARDED, f"role is already {user.role}")
    user.role = request.role
    user.terms_accepted_at = user.terms_accepted_at or get_current_time()
    assign_details(user, request)
    await sync_profile(session, user)


async def update_user(session: AsyncSession, user: User, request: UserUpdateRequest) -> None:
    assign_details(user, request)
    if request.disabled_push_topics is not None:
        user.disabled_push_topics = request.disabled_push_topics
    await sync_profile(session, user)


async def set_photo(session: AsyncSession, user: User, media_id: UUID) -> None:
    photo = await get_attachable_media(session, user.id, media_id, MediaKind.IMAGE)
    user.photo_id = photo.id


def remove_photo(user: User) -> None:
    user.photo_id = None


def assign_details(user: User, request: OnboardingRequest | UserUpdateRequest) -> None:
    field_names = {"display_name", "language", "area_label", "address_line"}
    user.assign_columns(request.model_dump(include=field_names, exclude_none=True, by_alias=False))
    if request.location is not None:
        user.lat, user.lng = request.location.to_point()
