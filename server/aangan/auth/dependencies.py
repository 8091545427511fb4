"""Route parameters that authenticate the caller and check their role."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from aangan.auth.sessions import authenticate_token
from aangan.dependencies import Context, Session
from aangan.errors import ErrorCode, ForbiddenError, NotAuthenticatedError
from aangan.models import AuthSession, Role, User

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_auth_session(
    request: Request, context: Context, session: Session, credentials: Credentials
) -> AuthSession:
    """Authenticate the caller, and lock their user row unless the request is a GET.

    A user's writes therefore run one at a time, and none overlaps a role switch or a deletion.
    """
    if credentials is None:
        raise NotAuthenticatedError("The Authorization header must hold a bearer token")
    return await authenticate_token(
        session, context.settings, credentials.credentials, should_lock_user=request.method != "GET"
    )


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_onboarded_user(auth_session: CurrentAuthSession) -> User:
    if auth_session.user.role is None:
        raise ForbiddenError(ErrorCode.ONBOARDING_REQUIRED, "Call PUT /me/onboarding first")
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_onboarded_user)]


async def get_unlocked_user(request: Request, context: Context, credentials: Credentials) -> User:
    async with context.session_factory.begin() as session:
        auth_session = await get_auth_session(request, context, session, credentials)
    return await get_onboarded_user(auth_session)


# For routes that wait for an upload or a provider: it holds no database connection and no lock.
UnlockedUser = Annotated[User, Depends(get_unlocked_user)]


def require_role(user: User, role: Role) -> User:
    if user.role != role:
        raise ForbiddenError(ErrorCode.WRONG_ROLE, f"role must be {role}, not {user.role}")
    return user


async def get_homeowner(user: CurrentUser) -> User:
    return require_role(user, Role.HOMEOWNER)


async def get_professional(user: CurrentUser) -> User:
    return require_role(user, Role.PROFESSIONAL)


CurrentHomeowner = Annotated[User, Depends(get_homeowner)]
CurrentProfessional = Annotated[User, Depends(get_professional)]
