from typing import Annotated

import phonenumbers
from pydantic import BeforeValidator, Field

from aangan.auth.otp import OTP_LENGTH
from aangan.schemas.base import Schema
from aangan.schemas.text import SINGLE_LINE, normalize_text


def extract_digits(value: object) -> str:
    return phonenumbers.normalize_digits_only(normalize_text(value))


class OtpSendRequest(Schema):
    phone: Annotated[str, Field(max_length=40), SINGLE_LINE]


class OtpSendResponse(Schema):
    resend_after_seconds: int


class OtpVerifyRequest(OtpSendRequest):
    code: Annotated[
        str, Field(min_length=OTP_LENGTH, max_length=OTP_LENGTH), BeforeValidator(extract_digits)
    ]
    is_account_owner: bool | None = None
    """The answer to `account_idle`: true signs in, false starts a new account."""


class TokenResponse(Schema):
    token: str
