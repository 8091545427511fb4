"""Routes that expose what the fake providers recorded."""

from fastapi import APIRouter, HTTPException

from aangan.auth.phone import normalize_phone_number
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

    return router
