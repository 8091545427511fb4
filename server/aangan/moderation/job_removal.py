from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_time
from aangan.hiring.service import end_job
from aangan.models import Job, JobStatus, Notification, NotificationKind
from aangan.notifications.service import send_notification


async def remove_job(session: AsyncSession, job: Job) -> bool:
    """Close and hide a locked job, and notify its owner. Return False if it is already removed."""
    if job.removed_at is not None:
        return False
    job.removed_at = get_current_time()
    await end_job(session, job, JobStatus.CLOSED)
    await unlink_notifications(session, job)
    await send_notification(
        session,
        Notification(user_id=job.owner_id, kind=NotificationKind.JOB_REMOVED, job_id=job.id),
    )
    return True


async def unlink_notifications(session: AsyncSession, job: Job) -> None:
    """Remove the job from other users' notifications, which would otherwise show its title."""
    condition = (Notification.job_id == job.id) & (Notification.user_id != job.owner_id)
    await session.execute(update(Notification).where(condition).values(job_id=None))
