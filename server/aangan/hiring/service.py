"""Operations that change a job, its applications and their agreements together.

Each one holds the lock on the job row, so concurrent operations on a job have one outcome.
"""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from aangan.agreements.queries import find_sent_agreement, lock_agreement
from aangan.agreements.service import (
    check_agreement_sent,
    get_offered_application,
    mark_agreement_accepted,
    mark_agreement_withdrawn,
    notify_other_party,
    withdraw_sent_agreement,
)
from aangan.applications.queries import list_active_applications, lock_application
from aangan.applications.service import (
    mark_application_hired,
    mark_application_rejected,
    mark_application_withdrawn,
)
from aangan.jobs.queries import lock_owned_job
from aangan.models import (
    Agreement,
    AgreementStatus,
    Application,
    ApplicationStatus,
    Job,
    JobStatus,
    NotificationKind,
    RejectionReason,
    Role,
    User,
)

REJECTION_REASONS = {
    JobStatus.HIRED: RejectionReason.POSITION_FILLED,
    JobStatus.CLOSED: RejectionReason.JOB_CLOSED,
    JobStatus.EXPIRED: RejectionReason.JOB_EXPIRED,
}


async def accept_agreement(
    session: AsyncSession, professional: User, agreement_id: UUID
) -> Agreement:
    """Sign as the professional. A first signature hires them and rejects the other applicants."""
    agreement = await lock_agreement(session, professional, agreement_id, Role.PROFESSIONAL)
    if agreement.status == AgreementStatus.ACCEPTED:
        return agreement
    check_agreement_sent(agreement)
    application = await get_offered_application(session, professional, agreement)
    await mark_agreement_accepted(session, agreement, application.job)
    if not agreement.is_amendment:
        mark_application_hired(application)
        application.job.hired_user_id = professional.id
        await end_job(session, application.job, JobStatus.HIRED)
    return agreement


async def close_job(session: AsyncSession, owner: User, job_id: UUID) -> None:
    """Close a job in any status. A hire and its signed agreement are unaffected."""
    job = await lock_owned_job(session, owner, job_id)
    await end_job(session, job, JobStatus.CLOSED)


async def end_job(session: AsyncSession, job: Job, status: JobStatus) -> None:
    """Set the status of a locked job and reject its active applications."""
    job.status = status
    for application in await list_active_applications(session, job):
        await reject_locked_application(session, application, REJECTION_REASONS[status])


async def reject_application(
    session: AsyncSession, owner: User, application_id: UUID
) -> Application:
    application = await lock_application(session, owner, application_id, Role.HOMEOWNER)
    if application.status != ApplicationStatus.REJECTED:
        await reject_locked_application(session, application, reason=None)
    return application


async def reject_locked_application(
    session: AsyncSession, application: Application, reason: RejectionReason | None
) -> None:
    await mark_application_rejected(session, application, reason)
    # The rejection already notifies the professional, so the withdrawal does not.
    await withdraw_sent_agreement(session, application.id)


async def withdraw_application(
    session: AsyncSession, professional: User, application_id: UUID
) -> Application:
    application = await lock_application(session, professional, application_id, Role.PROFESSIONAL)
    if application.status == ApplicationStatus.WITHDRAWN:
        return application
    mark_application_withdrawn(application)
    if agreement := await find_sent_agreement(session, application.id):
        mark_agreement_withdrawn(agreement)
        await notify_other_party(
            session, agreement, professional.id, NotificationKind.AGREEMENT_WITHDRAWN
        )
    return application
