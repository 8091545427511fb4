from typing import Annotated

from fastapi import APIRouter, Depends

from aangan.auth.dependencies import UnlockedUser, require_role
from aangan.dependencies import Context
from aangan.kyc import service
from aangan.kyc.limits import find_lock_end_time
from aangan.kyc.schemas import KycAttemptResponse, KycResponse
from aangan.models import Role, User
from aangan.professionals.service import get_profile

router = APIRouter(tags=["kyc"])


async def get_unlocked_professional(user: UnlockedUser) -> User:
    return require_role(user, Role.PROFESSIONAL)


UnlockedProfessional = Annotated[User, Depends(get_unlocked_professional)]


@router.get("/kyc")
async def get_kyc_status(user: UnlockedProfessional, context: Context) -> KycResponse:
    await service.poll_latest_attempt(context, user)
    async with context.session_factory() as session:
        profile = await get_profile(session, user)
        attempt = await service.find_latest_attempt(session, user)
        return KycResponse(
            is_available=context.providers.kyc_provider is not None,
            status=profile.kyc_status,
            fail_reason=attempt.fail_reason if attempt else None,
            locked_until=await find_lock_end_time(session, user),
            id_last4=profile.id_last4,
        )


@router.post("/kyc/attempts", status_code=201)
async def start_kyc_attempt(user: UnlockedProfessional, context: Context) -> KycAttemptResponse:
    return KycAttemptResponse.model_validate(await service.start_attempt(context, user))
