from datetime import timedelta

from sqlalchemy import delete

from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.models import Report

REPORT_LIFETIME = timedelta(days=180)


async def delete_expired_reports(context: AppContext) -> None:
    """Delete old reports. `delete_unused_media` then deletes the files that only they retained."""
    cutoff_time = get_current_time() - REPORT_LIFETIME
    async with context.session_factory.begin() as session:
        await session.execute(delete(Report).where(Report.created_at < cutoff_time))
