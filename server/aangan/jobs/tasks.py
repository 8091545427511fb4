from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.database import process_rows
from aangan.jobs.alerts import send_alert_batch
from aangan.models import Job, JobStatus, Notification, NotificationKind
from aangan.notifications.service import send_notification

EXPIRY_REMINDER_LEAD_TIME = timedelta(days=3)


async def send_expiry_reminders(context: AppContext) -> None:
    now = get_current_time()
    statement = select(Job).where(
        Job.status == JobStatus.OPEN,
        Job.expires_at.between(now, now + EXPIRY_REMINDER_LEAD_TIME),
        ~Job.is_expiry_reminder_sent,
    )
    await process_rows(context.session_factory, statement, send_expiry_reminder)


async def send_expiry_reminder(session: AsyncSession, job: Job) -> None:
    job.is_expiry_reminder_sent = True
    await send_notification(
        session,
        Notification(user_id=job.owner_id, kind=NotificationKind.JOB_EXPIRING, job_id=job.id),
    )


async def send_job_alerts(context: AppContext) -> None:
    statement = select(Job).where(Job.is_alert_pending).order_by(Job.created_at)
    await process_rows(context.session_factory, statement, send_alert_batch)
