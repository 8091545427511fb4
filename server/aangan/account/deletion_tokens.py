"""Tokens that carry a verified phone number from the deletion page's code step to its last step."""

from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import select

from aangan.auth.otp import consume_code
from aangan.auth.phone import compute_keyed_hash
from aangan.auth.sessions import JWT_ALGORITHM, load_jwt_key
from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.errors import ErrorCode, InvalidInputError
from aangan.models import User
from aangan.settings import Settings

TOKEN_AUDIENCE = "account_deletion"
TOKEN_LIFETIME = timedelta(minutes=10)


async def create_deletion_token(context: AppContext, phone_number: str, code: str) -> str:
    """Consume `code` and return a token that names the number's current account."""
    phone_hash = compute_keyed_hash(context.settings, phone_number)
    async with context.session_factory() as session:
        await consume_code(session, context.settings, phone_hash, code)
        user_id = await session.scalar(select(User.id).filter_by(phone_hash=phone_hash))
        await session.commit()
    claims = {
        # A random id makes the token of a number without an account indistinguishable.
        "sub": str(user_id or uuid4()),
        "aud": TOKEN_AUDIENCE,
        "exp": get_current_time() + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_jwt_key(context.settings), JWT_ALGORITHM)


def decode_user_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(token, load_jwt_key(settings), [JWT_ALGORITHM], audience=TOKEN_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise InvalidInputError(ErrorCode.OTP_EXPIRED, "token is invalid or expired") from error
    return UUID(claims["sub"])
