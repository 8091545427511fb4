from fastapi import APIRouter

from aangan.auth import otp, sessions
from aangan.auth.dependencies import CurrentAuthSession
from aangan.auth.limits import RESEND_LIMIT
from aangan.auth.phone import normalize_phone_number
from aangan.auth.schemas import OtpSendRequest, OtpSendResponse
from aangan.dependencies import ClientIpAddress, Context, Session

router = APIRouter(tags=["auth"])


@router.post("/auth/otp/request")
async def request_otp(
    body: OtpSendRequest, ip_address: ClientIpAddress, context: Context
) -> OtpSendResponse:
    await otp.send_otp(context, normalize_phone_number(body.phone), ip_address)
    return OtpSendResponse(resend_after_seconds=RESEND_LIMIT.window.seconds)


@router.delete("/auth/session", status_code=204)
async def revoke_session(auth_session: CurrentAuthSession, session: Session) -> None:
    await sessions.revoke_session(session, auth_session)
