"""Session tokens: JWTs that name a row of `auth_sessions`."""

from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from aangan.errors import NotAuthenticatedError
from aangan.events.schemas import SessionRevokedEvent
from aangan.events.service import publish_event
from aangan.models import AuthSession, User
from aangan.settings import Settings

JWT_ALGORITHM = "HS256"

AUTH_SESSION_STATEMENT = (
    select(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"))
    .options(joinedload(AuthSession.user, innerjoin=True))
)


def load_jwt_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


async def get_or_create_user(session: AsyncSession, phone_hash: str) -> User:
    user = await session.scalar(select(User).where(User.phone_hash == phone_hash))
    if user is None:
        user = User(phone_hash=phone_hash)
        session.add(user)
        await session.flush()
    return user


async def create_session_token(session: AsyncSession, settings: Settings, user: User) -> str:
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    await session.flush()
    claims = {"sid": str(auth_session.id)}
    return jwt.encode(claims, load_jwt_key(settings), JWT_ALGORITHM)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> AuthSession:
    try:
        claims = jwt.decode(
            token,
            load_jwt_key(settings),
            [JWT_ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise NotAuthenticatedError("The bearer token is invalid") from error
    auth_session = await session.scalar(
        AUTH_SESSION_STATEMENT, {"auth_session_id": UUID(claims["sid"])}
    )
    if auth_session is None:
        raise NotAuthenticatedError("The bearer token was revoked")
    return auth_session


async def revoke_session(session: AsyncSession, auth_session: AuthSession) -> None:
    """End a login, which also deletes its device token and closes its sockets."""
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    event = SessionRevokedEvent(user_ids=[auth_session.user_id], auth_session_id=auth_session.id)
    await publish_event(session, event)
