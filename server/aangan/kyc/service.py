"""eKYC attempts. No transaction is open during a call to the provider."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.auth.sessions import lock_user, require_locked_user
from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.errors import ConflictError, ErrorCode, ServiceUnavailableError
from aangan.kyc.limits import check_attempt_limits, record_rejection
from aangan.models import (
    KYC_REJECTION_REASONS,
    KycAttempt,
    KycFailReason,
    KycStatus,
    Notification,
    NotificationKind,
    User,
)
from aangan.notifications.service import send_notification
from aangan.professionals.service import get_profile
from aangan.providers.kyc import KycProvider, KycResult, KycVerification

START_TIMEOUT_SECONDS = 8
RESULT_TIMEOUT_SECONDS = 4
RESTART_DELAY = timedelta(minutes=30)
MAX_PENDING_AGE = timedelta(days=7)

PENDING_RESULT = KycResult(status=KycStatus.PENDING)
EXPIRED_RESULT = KycResult(status=KycStatus.FAILED, fail_reason=KycFailReason.EXPIRED)

logger = logging.getLogger(__name__)


async def find_latest_attempt(session: AsyncSession, user: User) -> KycAttempt | None:
    statement = select(KycAttempt).filter_by(user_id=user.id)
    return await session.scalar(statement.order_by(KycAttempt.created_at.desc()).limit(1))


async def start_attempt(context: AppContext, user: User) -> KycAttempt:
    """Start an attempt, or return the pending one if it is younger than RESTART_DELAY."""
    await poll_latest_attempt(context, user)
    async with context.session_factory() as session:
        if attempt := await find_resumable_attempt(session, user):
            return attempt
        await check_attempt_allowed(session, user)

    verification = await request_verification(context.providers.kyc_provider, user)

    async with context.session_factory.begin() as session:
        # A concurrent request may have changed the state during the call to the provider.
        await require_locked_user(session, user.id)
        if attempt := await find_resumable_attempt(session, user):
            return attempt
        await check_attempt_allowed(session, user)
        return await create_attempt(session, user, verification)


async def find_resumable_attempt(session: AsyncSession, user: User) -> KycAttempt | None:
    return await session.scalar(
        select(KycAttempt)
        .filter_by(user_id=user.id, status=KycStatus.PENDING)
        .where(KycAttempt.created_at > get_current_time() - RESTART_DELAY)
    )


async def check_attempt_allowed(session: AsyncSession, user: User) -> None:
    if (await get_profile(session, user)).is_verified:
        raise ConflictError(ErrorCode.KYC_ALREADY_VERIFIED, "kyc_status is already verified")
    await check_attempt_limits(session, user)


async def request_verification(provider: KycProvider | None, user: User) -> KycVerification:
    if provider is None:
        raise ServiceUnavailableError(ErrorCode.KYC_UNAVAILABLE, "No kyc_provider is configured")
    try:
        async with asyncio.timeout(START_TIMEOUT_SECONDS):
            return await provider.start_verification(user.id)
    except Exception as error:
        logger.exception("start_verification failed for user %s", user.id)
        raise ServiceUnavailableError(
            ErrorCode.KYC_UNAVAILABLE, "The identity provider did not start a verification"
        ) from error


async def create_attempt(
    session: AsyncSession, user: User, verification: KycVerification
) -> KycAttempt:
    await session.execute(
        update(KycAttempt)
        .filter_by(user_id=user.id, status=KycStatus.PENDING)
        .values(status=KycStatus.FAILED, fail_reason=KycFailReason.EXPIRED)
    )
    profile = await get_profile(session, user)
    profile.kyc_status = KycStatus.PENDING
    attempt = KycAttempt(
        user_id=user.id,
        provider_ref=verification.provider_ref,
        consent_url=verification.consent_url,
    )
    session.add(attempt)
    return attempt


async def poll_latest_attempt(context: AppContext, user: User) -> None:
    async with context.session_factory() as session:
        attempt = await find_latest_attempt(session, user)
    if attempt and attempt.status == KycStatus.PENDING:
        await poll_attempt(context, attempt)


async def poll_attempt(context: AppContext, attempt: KycAttempt) -> None:
    """Fetch the result of a pending attempt, and store it if it is final."""
    result = await fetch_result(context.providers.kyc_provider, attempt)
    if result.status == KycStatus.PENDING:
        if get_current_time() - attempt.created_at < MAX_PENDING_AGE:
            return
        result = EXPIRED_RESULT
    async with context.session_factory.begin() as session:
        # The lock makes the API and the worker store, count and announce a result once.
        user = await lock_user(session, attempt.user_id)
        current_attempt = await session.get(KycAttempt, attempt.id)
        if user and current_attempt and current_attempt.status == KycStatus.PENDING:
            await store_result(session, user, current_attempt, result)


async def fetch_result(provider: KycProvider | None, attempt: KycAttempt) -> KycResult:
    if provider is None:
        return PENDING_RESULT
    try:
        async with asyncio.timeout(RESULT_TIMEOUT_SECONDS):
            return await provider.get_result(attempt.provider_ref)
    except Exception:
        logger.exception("get_result failed for eKYC attempt %s", attempt.id)
        return PENDING_RESULT


async def store_result(
    session: AsyncSession, user: User, attempt: KycAttempt, result: KycResult
) -> None:
    attempt.status = result.status
    attempt.fail_reason = result.fail_reason
    profile = await get_profile(session, user)
    profile.kyc_status = result.status
    if result.status == KycStatus.VERIFIED:
        profile.kyc_verified_at = get_current_time()
        profile.id_last4 = result.id_last4
    if result.fail_reason in KYC_REJECTION_REASONS:
        await record_rejection(session, user)
    await send_notification(
        session,
        Notification(user_id=user.id, kind=NotificationKind.KYC_RESULT, kyc_attempt_id=attempt.id),
    )
