from sqlalchemy import delete

from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.models import OperatorSession, OperatorSignInFailure
from aangan.operators.sessions import ADDRESS_FAILURE_LIMIT, SESSION_LIFETIME


async def delete_stale_operator_records(context: AppContext) -> None:
    """Delete expired logins, and the failures that no rate limit counts any longer."""
    now = get_current_time()
    is_expired = OperatorSession.created_at < now - SESSION_LIFETIME
    is_uncounted = OperatorSignInFailure.created_at < now - ADDRESS_FAILURE_LIMIT.window
    async with context.session_factory.begin() as session:
        await session.execute(delete(OperatorSession).where(is_expired))
        await session.execute(delete(OperatorSignInFailure).where(is_uncounted))
