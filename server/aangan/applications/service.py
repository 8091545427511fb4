from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.applications.queries import lock_application
from aangan.blocks.queries import lock_user_pair
from aangan.errors import ConflictError, ErrorCode, NotFoundError
from aangan.jobs.queries import (
    find_application_id,
    get_visible_job,
    is_job_hidden,
    lock_job,
    lock_owned_job,
)
from aangan.jobs.service import check_job_status
from aangan.models import (
    Application,
    ApplicationStatus,
    JobStatus,
    Notification,
    NotificationKind,
    RejectionReason,
    Role,
    User,
)
from aangan.notifications.service import send_notification
from aangan.professionals.service import get_profile, measure_reachable_distance_km


def check_application_active(application: Application) -> None:
    if not application.is_active:
        raise ConflictError(
            ErrorCode.APPLICATION_NOT_ACTIVE,
            f"application {application.id} is {application.status}",
        )


async def create_application(
    session: AsyncSession, professional: User, job_id: UUID, note: str
) -> UUID:
    """Apply to a job and return the application's id. A repeat returns the first one's."""
    job = await lock_job(session, job_id)
    if application_id := await find_application_id(session, job_id, professional.id):
        return application_id
    if job.owner_id == professional.id:
        raise ConflictError(ErrorCode.OWN_JOB, f"The caller owns job {job_id}")
    await lock_user_pair(session, professional.id, job.owner_id)
    if await is_job_hidden(session, job, professional):
        raise NotFoundError("job", job_id)
    profile = await get_profile(session, professional)
    distance_km = measure_reachable_distance_km(profile, job.cell_center)
    if distance_km is None:
        # Raises NotFoundError unless an invitation makes the job visible beyond the radius.
        await get_visible_job(session, professional, job_id)
        raise ConflictError(
            ErrorCode.OUTSIDE_RADIUS, f"job {job_id} is outside radius_km ({profile.radius_km})"
        )
    check_job_status(job, JobStatus.OPEN)

    application = Application(
        job_id=job_id, professional_id=professional.id, note=note, distance_km=distance_km
    )
    session.add(application)
    await session.flush()
    await send_notification(
        session,
        Notification(
            user_id=job.owner_id,
            kind=NotificationKind.APPLICATION,
            actor_id=professional.id,
            job_id=job_id,
        ),
    )
    return application.id


async def shortlist_application(
    session: AsyncSession, owner: User, application_id: UUID
) -> Application:
    application = await lock_application(session, owner, application_id, Role.HOMEOWNER)
    if application.status == ApplicationStatus.SHORTLISTED:
        return application
    check_application_active(application)
    check_job_status(application.job, JobStatus.OPEN)
    application.status = ApplicationStatus.SHORTLISTED
    await send_notification(
        session,
        Notification(
            user_id=application.professional_id,
            kind=NotificationKind.APPLICATION_SHORTLISTED,
            actor_id=owner.id,
            job_id=application.job_id,
        ),
    )
    return application


async def mark_application_rejected(
    session: AsyncSession, application: Application, reason: RejectionReason | None
) -> None:
    check_application_active(application)
    application.status = ApplicationStatus.REJECTED
    application.status_reason = reason
    await send_notification(
        session,
        Notification(
            user_id=application.professional_id,
            kind=NotificationKind.APPLICATION_REJECTED,
            job_id=application.job_id,
            rejection_reason=reason,
        ),
    )


def mark_application_withdrawn(application: Application) -> None:
    check_application_active(application)
    application.status = ApplicationStatus.WITHDRAWN


def mark_application_hired(application: Application) -> None:
    check_application_active(application)
    application.status = ApplicationStatus.HIRED


async def mark_applications_read(session: AsyncSession, owner: User, job_id: UUID) -> None:
    await lock_owned_job(session, owner, job_id)
    await session.execute(
        update(Application)
        .where(Application.job_id == job_id, ~Application.is_read)
        .values(is_read=True)
    )
