"""Sign-in by one-time password. These functions manage their own transactions."""

import logging
import secrets
from datetime import timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.auth.limits import check_failure_limits, check_request_limits, record_failure
from aangan.auth.phone import compute_keyed_hash
from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.database import acquire_advisory_lock
from aangan.errors import ErrorCode, InvalidInputError, ServiceUnavailableError
from aangan.models import OtpFailure, OtpRequest
from aangan.providers.sms import SmsDeliveryError
from aangan.settings import Settings

OTP_LENGTH = 6
OTP_LIFETIME = timedelta(minutes=10)

logger = logging.getLogger(__name__)


def compute_code_hash(settings: Settings, phone_hash: str, code: str) -> str:
    return compute_keyed_hash(settings, f"{phone_hash}:{code}")


async def send_otp(context: AppContext, phone_number: str, ip_address: str) -> None:
    code = str(secrets.randbelow(10**OTP_LENGTH)).zfill(OTP_LENGTH)
    phone_hash = compute_keyed_hash(context.settings, phone_number)
    ip_address_hash = compute_keyed_hash(context.settings, ip_address)
    async with context.session_factory.begin() as session:
        await acquire_advisory_lock(session, phone_hash)
        await acquire_advisory_lock(session, ip_address_hash)
        await check_request_limits(session, context.settings, phone_hash, ip_address_hash)
        otp_request = OtpRequest(
            phone_hash=phone_hash,
            ip_address_hash=ip_address_hash,
            code_hash=compute_code_hash(context.settings, phone_hash, code),
        )
        session.add(otp_request)

    # Send outside the transaction, so that a slow gateway holds no database connection.
    try:
        await context.providers.sms_sender.send_otp(phone_number, code)
    except SmsDeliveryError as error:
        logger.error("SMS delivery failed: %s", error)
        # An unsent code does not count towards the limits, so the user can retry at once.
        async with context.session_factory.begin() as session:
            await session.execute(delete(OtpRequest).where(OtpRequest.id == otp_request.id))
        raise ServiceUnavailableError(
            ErrorCode.SMS_UNAVAILABLE, "The SMS gateway did not accept the message"
        ) from error


async def consume_code(
    session: AsyncSession, settings: Settings, phone_hash: str, code: str
) -> None:
    """Invalidate the number's codes if `code` is one of them.

    Otherwise commit the failure on `session` and raise, so call this before any other write.
    """
    await acquire_advisory_lock(session, phone_hash)
    await check_failure_limits(session, phone_hash)
    valid_code_hashes = await list_valid_code_hashes(session, phone_hash)
    if not valid_code_hashes:
        raise InvalidInputError(ErrorCode.OTP_EXPIRED, "phone has no unexpired, unused code")

    if compute_code_hash(settings, phone_hash, code) not in valid_code_hashes:
        remaining_attempt_count = await record_failure(session, phone_hash)
        await session.commit()
        await check_failure_limits(session, phone_hash)
        raise InvalidInputError(
            ErrorCode.OTP_INCORRECT,
            "code does not match a code sent to phone",
            params={"remainingAttemptCount": remaining_attempt_count},
        )

    await session.execute(
        update(OtpRequest).where(OtpRequest.phone_hash == phone_hash).values(code_hash=None)
    )
    await session.execute(
        update(OtpFailure).where(OtpFailure.phone_hash == phone_hash).values(is_cleared=True)
    )


async def list_valid_code_hashes(session: AsyncSession, phone_hash: str) -> list[str | None]:
    # An SMS can arrive late, so a resend leaves the earlier codes valid.
    code_hashes = await session.scalars(
        select(OtpRequest.code_hash).where(
            OtpRequest.phone_hash == phone_hash,
            OtpRequest.code_hash.is_not(None),
            OtpRequest.created_at > get_current_time() - OTP_LIFETIME,
        )
    )
    return list(code_hashes)
