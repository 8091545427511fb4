"""Rate limits on OTP requests and attempts. Callers hold an advisory lock on each hash."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.errors import ErrorCode
from aangan.models import OtpFailure, OtpRequest
from aangan.rate_limit import RateLimit, check_rate_limit
from aangan.settings import Settings

MAX_CONSECUTIVE_FAILURES = 5

RESEND_LIMIT = RateLimit(1, timedelta(seconds=30), ErrorCode.OTP_RESEND_TOO_SOON)
DAILY_REQUEST_LIMIT = RateLimit(10, timedelta(days=1), ErrorCode.OTP_DAILY_LIMIT)
DAILY_FAILURE_LIMIT = RateLimit(20, timedelta(days=1), ErrorCode.OTP_DAILY_LIMIT)
LOCK_LIMIT = RateLimit(1, timedelta(minutes=15), ErrorCode.OTP_LOCKED)


async def check_failure_limits(session: AsyncSession, phone_hash: str) -> None:
    is_same_number = OtpFailure.phone_hash == phone_hash
    is_last_attempt = OtpFailure.attempt_number == MAX_CONSECUTIVE_FAILURES
    await check_rate_limit(session, DAILY_FAILURE_LIMIT, OtpFailure, is_same_number)
    await check_rate_limit(session, LOCK_LIMIT, OtpFailure, is_same_number & is_last_attempt)


async def check_request_limits(
    session: AsyncSession, settings: Settings, phone_hash: str, ip_address_hash: str
) -> None:
    is_same_number = OtpRequest.phone_hash == phone_hash
    is_same_address = OtpRequest.ip_address_hash == ip_address_hash
    address_limit = RateLimit(
        settings.otp_requests_per_ip_per_hour, timedelta(hours=1), ErrorCode.RATE_LIMITED
    )
    await check_failure_limits(session, phone_hash)
    await check_rate_limit(session, DAILY_REQUEST_LIMIT, OtpRequest, is_same_number)
    await check_rate_limit(session, address_limit, OtpRequest, is_same_address)
    # After a sign-in no code is valid, so a user who signs out can request one at once.
    is_unused = OtpRequest.code_hash.is_not(None)
    await check_rate_limit(session, RESEND_LIMIT, OtpRequest, is_same_number & is_unused)


async def record_failure(session: AsyncSession, phone_hash: str) -> int:
    """Record an incorrect code and return the number of attempts left before the lock."""
    previous_attempt_number = await session.scalar(
        select(OtpFailure.attempt_number)
        .where(OtpFailure.phone_hash == phone_hash, ~OtpFailure.is_cleared)
        .order_by(OtpFailure.created_at.desc())
        .limit(1)
    )
    attempt_number = (previous_attempt_number or 0) % MAX_CONSECUTIVE_FAILURES + 1
    session.add(OtpFailure(phone_hash=phone_hash, attempt_number=attempt_number))
    return MAX_CONSECUTIVE_FAILURES - attempt_number
