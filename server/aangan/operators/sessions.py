"""Operators' sign-in, its rate limits, and their logins."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.auth.phone import compute_keyed_hash
from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.database import acquire_advisory_lock
from aangan.errors import ErrorCode, NotAuthenticatedError
from aangan.models import Operator, OperatorSession, OperatorSignInFailure
from aangan.operators.schemas import OperatorCredentials
from aangan.operators.service import PASSWORD_CONTEXT, find_operator
from aangan.rate_limit import RateLimit, check_rate_limit

SESSION_LIFETIME = timedelta(hours=12)
USERNAME_FAILURE_LIMIT = RateLimit(5, timedelta(minutes=15), ErrorCode.RATE_LIMITED)
ADDRESS_FAILURE_LIMIT = RateLimit(20, timedelta(hours=1), ErrorCode.RATE_LIMITED)


async def sign_in_operator(
    context: AppContext, credentials: OperatorCredentials, ip_address: str
) -> OperatorSession:
    # The attempt counts as a failure until it succeeds. Concurrent guesses therefore cannot
    # exceed the limits, although hashing holds no lock and no database connection.
    failure = OperatorSignInFailure(
        username_hash=compute_keyed_hash(context.settings, f"operator:{credentials.username}"),
        ip_address_hash=compute_keyed_hash(context.settings, ip_address),
    )
    async with context.session_factory.begin() as session:
        await check_failure_limits(session, failure)
        session.add(failure)
        operator = await find_operator(session, credentials.username)
    password_hash = operator.password_hash if operator else None
    # For None, passlib verifies a dummy hash, so the duration does not reveal the usernames.
    if not await asyncio.to_thread(PASSWORD_CONTEXT.verify, credentials.password, password_hash):
        raise NotAuthenticatedError("username or password is incorrect")

    async with context.session_factory.begin() as session:
        operator_id = await session.scalar(
            select(Operator.id)
            .filter_by(username=credentials.username, password_hash=password_hash)
            .with_for_update(read=True)
        )
        if operator_id is None:
            raise NotAuthenticatedError("password changed during its verification")
        await session.execute(delete(OperatorSignInFailure).filter_by(id=failure.id))
        operator_session = OperatorSession(operator_id=operator_id)
        session.add(operator_session)
    return operator_session


async def check_failure_limits(session: AsyncSession, failure: OperatorSignInFailure) -> None:
    for limit, column, value in [
        (USERNAME_FAILURE_LIMIT, OperatorSignInFailure.username_hash, failure.username_hash),
        (ADDRESS_FAILURE_LIMIT, OperatorSignInFailure.ip_address_hash, failure.ip_address_hash),
    ]:
        await acquire_advisory_lock(session, value)
        await check_rate_limit(session, limit, OperatorSignInFailure, column == value)


async def find_session_operator(session: AsyncSession, session_id: UUID) -> Operator | None:
    """Return None if the login was revoked or has expired."""
    return await session.scalar(
        select(Operator)
        .join(OperatorSession)
        .where(
            OperatorSession.id == session_id,
            OperatorSession.created_at > get_current_time() - SESSION_LIFETIME,
        )
    )
