from fastapi import APIRouter

from aangan.account import sign_in
from aangan.auth.phone import normalize_phone_number
from aangan.auth.schemas import OtpVerifyRequest, TokenResponse
from aangan.dependencies import Context

router = APIRouter(tags=["auth"])


@router.post("/auth/otp/verify")
async def verify_otp(body: OtpVerifyRequest, context: Context) -> TokenResponse:
    """After 409 `account_idle` the code stays valid: repeat the request with `isAccountOwner`."""
    phone_number = normalize_phone_number(body.phone)
    token = await sign_in.verify_otp(context, phone_number, body.code, body.is_account_owner)
    return TokenResponse(token=token)
