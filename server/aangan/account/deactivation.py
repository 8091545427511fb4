"""The effects that a suspension and a detachment from the phone number have in common."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.account.deletion import lock_related_jobs
from aangan.agreements.service import withdraw_sent_agreement
from aangan.auth.sessions import revoke_all_sessions
from aangan.hiring.service import end_job, withdraw_application
from aangan.models import (
    ACTIVE_APPLICATION_STATUSES,
    Application,
    ApplicationStatus,
    JobStatus,
    User,
)
from aangan.professionals.service import sync_profile


async def deactivate_account(session: AsyncSession, user: User) -> None:
    """End the logins, open jobs, applications and offers of a locked user who is not active."""
    owned_jobs = [
        job for job in await lock_related_jobs(session, user.id) if job.owner_id == user.id
    ]
    for job in owned_jobs:
        if job.status == JobStatus.OPEN:
            await end_job(session, job, JobStatus.CLOSED)
    applications = await session.execute(
        select(Application.id, Application.status).where(
            (Application.professional_id == user.id)
            | Application.job_id.in_([job.id for job in owned_jobs])
        )
    )
    for application_id, status in applications:
        if status in ACTIVE_APPLICATION_STATUSES:
            await withdraw_application(session, user, application_id)
        elif status == ApplicationStatus.HIRED:
            await withdraw_sent_agreement(session, application_id)
    await sync_profile(session, user)
    await revoke_all_sessions(session, user.id)
