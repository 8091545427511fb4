"""Account deletion without the app: phone number, OTP, confirmation."""

from typing import Annotated

from fastapi import APIRouter, Depends, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from aangan.account.deletion import delete_account
from aangan.account.deletion_tokens import create_deletion_token, decode_user_id
from aangan.account.page_renderer import PAGE_PATH, PageRenderer
from aangan.auth.otp import send_otp
from aangan.auth.phone import normalize_phone_number
from aangan.auth.schemas import OtpVerifyRequest
from aangan.auth.sessions import lock_user
from aangan.dependencies import ClientIpAddress, Context, Session
from aangan.errors import ApiError, ErrorCode, InvalidInputError

router = APIRouter(prefix=PAGE_PATH, include_in_schema=False)

Renderer = Annotated[PageRenderer, Depends()]
FormText = Annotated[str, Form()]


def parse_code_form(phone: str, code: str) -> OtpVerifyRequest:
    try:
        return OtpVerifyRequest(phone=normalize_phone_number(phone), code=code)
    except ValidationError:
        raise InvalidInputError(ErrorCode.OTP_INCORRECT, "code is malformed") from None


@router.get("")
async def show_phone_step(renderer: Renderer) -> HTMLResponse:
    return renderer.render_step("phone", phone="")


@router.post("")
async def submit_phone(
    renderer: Renderer, context: Context, ip_address: ClientIpAddress, phone: FormText = ""
) -> HTMLResponse:
    try:
        await send_otp(context, normalize_phone_number(phone), ip_address)
    except ApiError as error:
        # After OTP_RESEND_TOO_SOON, as on a reload, the code that was just sent still works.
        if error.code != ErrorCode.OTP_RESEND_TOO_SOON:
            return renderer.render_step("phone", error, phone=phone)
    return renderer.render_step("code", phone=phone)


@router.post("/code")
async def submit_code(
    renderer: Renderer, context: Context, phone: FormText = "", code: FormText = ""
) -> HTMLResponse:
    try:
        form = parse_code_form(phone, code)
        token = await create_deletion_token(context, form.phone, form.code)
    except ApiError as error:
        step_name = "code" if error.code == ErrorCode.OTP_INCORRECT else "phone"
        return renderer.render_step(step_name, error, phone=phone)
    return renderer.render_step("confirmation", token=token)


@router.post("/confirmation")
async def submit_confirmation(
    renderer: Renderer, context: Context, session: Session, token: FormText = ""
) -> HTMLResponse:
    try:
        user_id = decode_user_id(context.settings, token)
    except ApiError as error:
        return renderer.render_step("phone", error, phone="")
    if user := await lock_user(session, user_id):
        await delete_account(context, session, user)
    return renderer.render_step("result")
