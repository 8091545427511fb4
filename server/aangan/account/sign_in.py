"""Decides which account a correct one-time password opens."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.account.deactivation import deactivate_account
from aangan.account.deletion import lock_related_jobs
from aangan.auth.activity import is_account_idle, record_activity
from aangan.auth.otp import consume_code
from aangan.auth.phone import compute_keyed_hash
from aangan.auth.sessions import create_session_token, revoke_all_sessions
from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.errors import ConflictError, ErrorCode, ForbiddenError
from aangan.models import Suspension, User
from aangan.settings import Settings


async def verify_otp(
    context: AppContext, phone_number: str, code: str, is_account_owner: bool | None
) -> str:
    """Consume `code` and return a session token. A refusal rolls back, so `code` stays valid."""
    phone_hash = compute_keyed_hash(context.settings, phone_number)
    async with context.session_factory() as session:
        await consume_code(session, context.settings, phone_hash, code)
        await check_not_suspended(session, context.settings, phone_hash)
        user = await resolve_account(session, phone_hash, is_account_owner)
        await record_activity(session, user.id)
        token = await create_session_token(session, context.settings, user)
        await session.commit()
    return token


async def check_not_suspended(session: AsyncSession, settings: Settings, phone_hash: str) -> None:
    if await session.scalar(select(exists().where(Suspension.phone_hash == phone_hash))):
        raise ForbiddenError(
            ErrorCode.ACCOUNT_SUSPENDED,
            "An operator suspended the account of phone",
            params={"grievanceEmail": settings.grievance_email},
        )


async def lock_user_by_phone_hash(session: AsyncSession, phone_hash: str) -> User | None:
    """Wait for the user's writes, including a deletion, after which no row matches."""
    statement = select(User).filter_by(phone_hash=phone_hash).with_for_update(key_share=True)
    return await session.scalar(statement.execution_options(populate_existing=True))


async def resolve_account(
    session: AsyncSession, phone_hash: str, is_account_owner: bool | None
) -> User:
    user = await lock_user_by_phone_hash(session, phone_hash)
    if user is None:
        return await create_user(session, phone_hash)
    if not is_account_idle(user):
        return user
    if user.role is None:
        # The account is empty, but a previous holder's login would see what the new one adds.
        await revoke_all_sessions(session, user.id)
        return user
    if is_account_owner:
        return user
    if is_account_owner is None:
        raise ConflictError(
            ErrorCode.ACCOUNT_IDLE, "phone has an idle account; repeat with is_account_owner"
        )
    await detach_account(session, user)
    return await create_user(session, phone_hash)


async def detach_account(session: AsyncSession, user: User) -> None:
    # Changing a unique column locks the row exclusively. Other users lock a job, then this row,
    # then its device tokens, so this function uses the same order.
    await lock_related_jobs(session, user.id)
    user.phone_hash = None
    user.detached_at = get_current_time()
    await session.flush()
    await deactivate_account(session, user)


async def create_user(session: AsyncSession, phone_hash: str) -> User:
    user = User(phone_hash=phone_hash)
    session.add(user)
    await session.flush()
    return user
