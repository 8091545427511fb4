"""Session tokens: JWTs that name a row of `auth_sessions`."""

from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from aangan.auth.activity import is_activity_stale, record_activity
from aangan.errors import NotAuthenticatedError
from aangan.events.schemas import SessionRevokedEvent
from aangan.events.service import publish_event
from aangan.models import AuthSession, User
from aangan.settings import Settings

JWT_ALGORITHM = "HS256"

AUTH_SESSION_STATEMENT = (
    select(AuthSession)
    .join(AuthSession.user)
    .where(AuthSession.id == bindparam("auth_session_id"))
    .options(contains_eager(AuthSession.user))
)
# PostgreSQL evaluates the condition again after waiting for the lock, so it sees a change.
LOCKING_AUTH_SESSION_STATEMENT = AUTH_SESSION_STATEMENT.where(User.is_active).with_for_update(
    key_share=True, of=User
)


def load_jwt_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


async def lock_user(session: AsyncSession, user_id: UUID) -> User | None:
    """Take the lock that serializes a user's writes. Return None if the account was deleted."""
    statement = select(User).filter_by(id=user_id, deleted_at=None)
    return await session.scalar(statement.with_for_update(key_share=True))


async def require_locked_user(session: AsyncSession, user_id: UUID) -> None:
    if await lock_user(session, user_id) is None:
        raise NotAuthenticatedError(f"user {user_id} was deleted")


async def create_session_token(session: AsyncSession, settings: Settings, user: User) -> str:
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    await session.flush()
    claims = {"sid": str(auth_session.id)}
    return jwt.encode(claims, load_jwt_key(settings), JWT_ALGORITHM)


async def authenticate_token(
    session: AsyncSession, settings: Settings, token: str, *, should_lock_user: bool = False
) -> AuthSession:
    try:
        claims = jwt.decode(
            token,
            load_jwt_key(settings),
            [JWT_ALGORITHM],
            options={"require": ["sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise NotAuthenticatedError("The bearer token is invalid") from error
    statement = LOCKING_AUTH_SESSION_STATEMENT if should_lock_user else AUTH_SESSION_STATEMENT
    auth_session = await session.scalar(statement, {"auth_session_id": UUID(claims["sid"])})
    if auth_session is None:
        raise NotAuthenticatedError("The bearer token was revoked")
    if is_activity_stale(auth_session.user.last_active_at):
        await record_activity(session, auth_session.user_id)
    return auth_session


async def revoke_session(session: AsyncSession, auth_session: AuthSession) -> None:
    """End a login, which also deletes its device token and closes its sockets."""
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))
    event = SessionRevokedEvent(user_ids=[auth_session.user_id], auth_session_id=auth_session.id)
    await publish_event(session, event)


async def revoke_all_sessions(session: AsyncSession, user_id: UUID) -> None:
    for auth_session in await session.scalars(select(AuthSession).filter_by(user_id=user_id)):
        await revoke_session(session, auth_session)
