"""Routes that expose what the fake providers recorded."""

from datetime import timedelta

from fastapi import APIRouter, HTTPException
from sqlalchemy import update

from aangan.auth.phone import compute_keyed_hash, normalize_phone_number
from aangan.clock import get_current_time
from aangan.dependencies import Context, Session
from aangan.models import User
from aangan.providers.push import PushPayload
from dev.fakes import FakePushSender, FakeSmsSender


def create_dev_router(sms_sender: FakeSmsSender, push_sender: FakePushSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/otp-codes/{phone}")
    async def get_otp_code(phone: str) -> dict[str, str]:
        code = sms_sender.latest_codes.get(normalize_phone_number(phone))
        if code is None:
            raise HTTPException(404, "No code was sent to phone")
        return {"code": code}

    @router.get("/pushes/{token}")
    async def list_pushes(token: str) -> list[PushPayload]:
        return [push.payload for push in push_sender.sent_pushes if push.token == token]

    @router.put("/idle-accounts/{phone}", status_code=204)
    async def mark_account_idle(phone: str, context: Context, session: Session) -> None:
        phone_hash = compute_keyed_hash(context.settings, normalize_phone_number(phone))
        await session.execute(
            update(User)
            .filter_by(phone_hash=phone_hash)
            .values(last_active_at=get_current_time() - timedelta(days=365))
        )

    return router
