from sqlalchemy import delete

from aangan.auth.limits import DAILY_FAILURE_LIMIT, DAILY_REQUEST_LIMIT
from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.models import OtpFailure, OtpRequest


async def delete_stale_otp_records(context: AppContext) -> None:
    """Delete the requests and failures that no rate limit counts any longer."""
    now = get_current_time()
    async with context.session_factory.begin() as session:
        await session.execute(
            delete(OtpRequest).where(OtpRequest.created_at < now - DAILY_REQUEST_LIMIT.window)
        )
        await session.execute(
            delete(OtpFailure).where(OtpFailure.created_at < now - DAILY_FAILURE_LIMIT.window)
        )
