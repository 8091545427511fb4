from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from aangan.clock import get_current_time
from aangan.database import acquire_advisory_lock
from aangan.errors import ConflictError, ErrorCode
from aangan.geo.cells import assign_cell, measure_distance_km
from aangan.jobs.queries import find_application_id, has_applications, lock_owned_job
from aangan.jobs.schemas import JobCreateRequest, JobUpdateRequest
from aangan.models import (
    ACTIVE_APPLICATION_STATUSES,
    Application,
    Job,
    JobInvitation,
    JobStatus,
    Notification,
    NotificationKind,
    User,
)
from aangan.notifications.service import send_notification
from aangan.professionals.queries import get_visible_professional
from aangan.professionals.service import measure_reachable_distance_km
from aangan.users.queries import lock_user_against_deletion

JOB_LIFETIME = timedelta(days=30)


def check_job_status(job: Job, *allowed_statuses: JobStatus) -> None:
    if job.effective_status not in allowed_statuses:
        raise ConflictError(ErrorCode.JOB_NOT_OPEN, f"job {job.id} is {job.effective_status}")


def assign_details(job: Job, request: JobUpdateRequest) -> None:
    job.assign_columns(request.model_dump(exclude={"id", "location"}, by_alias=False))
    job.lat, job.lng = request.location.to_point()
    assign_cell(job, job.location)


async def create_job(session: AsyncSession, owner: User, request: JobCreateRequest) -> None:
    """Create the job. A retry with the same id updates it, as the form may have changed."""
    await acquire_advisory_lock(session, f"job:{request.id}")
    job = await session.get(Job, request.id)
    if job is None:
        job = Job(id=request.id, owner_id=owner.id, expires_at=get_current_time() + JOB_LIFETIME)
        assign_details(job, request)
        session.add(job)
    elif job.owner_id != owner.id:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id {request.id} is already in use")
    elif job.effective_status == JobStatus.OPEN:
        await update_job(session, owner, job.id, request)


async def update_job(
    session: AsyncSession, owner: User, job_id: UUID, request: JobUpdateRequest
) -> None:
    job = await lock_owned_job(session, owner, job_id)
    check_job_status(job, JobStatus.OPEN)
    if request.category != job.category and await has_applications(session, job):
        raise ConflictError(
            ErrorCode.JOB_CATEGORY_LOCKED,
            f"category must stay {job.category} because job {job.id} has applications",
        )
    previous_geohash = job.geohash
    assign_details(job, request)
    if job.geohash != previous_geohash:
        await update_applicant_distances(session, job)


async def update_applicant_distances(session: AsyncSession, job: Job) -> None:
    applications = await session.scalars(
        select(Application)
        .where(Application.job_id == job.id, Application.status.in_(ACTIVE_APPLICATION_STATUSES))
        .options(joinedload(Application.professional))
    )
    for application in applications:
        application.distance_km = measure_distance_km(
            application.professional.cell_center, job.cell_center
        )


async def renew_job(session: AsyncSession, owner: User, job_id: UUID) -> None:
    job = await lock_owned_job(session, owner, job_id)
    check_job_status(job, JobStatus.OPEN, JobStatus.EXPIRED)
    job.status = JobStatus.OPEN
    job.expires_at = get_current_time() + JOB_LIFETIME
    job.is_expiry_reminder_sent = False


async def invite_professional(
    session: AsyncSession, owner: User, job_id: UUID, professional_id: UUID
) -> None:
    """Invite a professional to apply. Only the first invitation notifies them."""
    job = await lock_owned_job(session, owner, job_id)
    check_job_status(job, JobStatus.OPEN)
    await lock_user_against_deletion(session, professional_id)
    profile, _ = await get_visible_professional(session, owner, professional_id)
    if await session.get(JobInvitation, (job.id, professional_id)):
        return
    if await find_application_id(session, job.id, professional_id):
        raise ConflictError(
            ErrorCode.ALREADY_APPLIED, f"professional {professional_id} applied to job {job.id}"
        )
    if measure_reachable_distance_km(profile, job.cell_center) is None:
        raise ConflictError(
            ErrorCode.OUTSIDE_RADIUS, f"job {job.id} is outside radius_km ({profile.radius_km})"
        )
    session.add(JobInvitation(job_id=job.id, professional_id=professional_id))
    await send_notification(
        session,
        Notification(
            user_id=professional_id,
            kind=NotificationKind.JOB_INVITATION,
            actor_id=owner.id,
            job_id=job.id,
        ),
    )
