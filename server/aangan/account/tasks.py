from datetime import timedelta

from sqlalchemy import select

from aangan.account.deletion import erase_account
from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.database import process_rows
from aangan.models import User

DETACHED_ACCOUNT_LIFETIME = timedelta(days=180)


async def erase_detached_accounts(context: AppContext) -> None:
    """Erase old detached accounts. `delete_unused_media` then deletes their files."""
    cutoff_time = get_current_time() - DETACHED_ACCOUNT_LIFETIME
    statement = select(User).where(User.detached_at < cutoff_time)
    await process_rows(context.session_factory, statement, erase_account)
