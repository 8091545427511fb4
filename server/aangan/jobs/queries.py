"""Loads jobs, and decides who can see them."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from aangan.blocks.queries import is_pair_blocked
from aangan.errors import NotFoundError
from aangan.geo.cells import measure_distance_km
from aangan.models import (
    Application,
    ApplicationStatus,
    Job,
    JobInvitation,
    JobStatus,
    ProfessionalProfile,
    Role,
    User,
)
from aangan.pagination import Page, fetch_newest_page
from aangan.professionals.service import measure_reachable_distance_km


@dataclass(frozen=True)
class JobView:
    """A job with the facts that depend on its viewer."""

    job: Job
    distance_km: float | None = None
    application_id: UUID | None = None
    has_applications: bool | None = None


@dataclass(frozen=True)
class ApplicantCounts:
    total_count: int = 0
    unread_count: int = 0


def select_job(job_id: UUID) -> Select[Job]:
    return select(Job).where(Job.id == job_id).options(joinedload(Job.owner, innerjoin=True))


async def lock_job(session: AsyncSession, job_id: UUID) -> Job:
    """Lock the job row, which serializes changes to the job, its applications and agreements."""
    job = await session.scalar(
        select_job(job_id)
        .with_for_update(key_share=True, of=Job)
        .execution_options(populate_existing=True)
    )
    if job is None:
        raise NotFoundError("job", job_id)
    return job


async def check_job_owner(session: AsyncSession, owner: User, job_id: UUID) -> None:
    if await session.scalar(select(Job.owner_id).where(Job.id == job_id)) != owner.id:
        raise NotFoundError("job", job_id)


async def lock_owned_job(session: AsyncSession, owner: User, job_id: UUID) -> Job:
    await check_job_owner(session, owner, job_id)
    return await lock_job(session, job_id)


async def has_applications(session: AsyncSession, job: Job) -> bool:
    return bool(await session.scalar(select(exists().where(Application.job_id == job.id))))


async def find_application_id(
    session: AsyncSession, job_id: UUID, professional_id: UUID
) -> UUID | None:
    return await session.scalar(
        select(Application.id).where(
            Application.job_id == job_id, Application.professional_id == professional_id
        )
    )


async def get_visible_job(session: AsyncSession, viewer: User, job_id: UUID) -> JobView:
    """Return a job to its owner, applicants and invitees, or to a viewer whose feed has it."""
    job = await session.scalar(select_job(job_id))
    if job is None:
        raise NotFoundError("job", job_id)
    if job.owner_id == viewer.id:
        return JobView(job, has_applications=await has_applications(session, job))

    profile = await session.get(ProfessionalProfile, viewer.id)
    if profile is None or await is_job_hidden(session, job, viewer):
        raise NotFoundError("job", job_id)
    application_id = await find_application_id(session, job.id, viewer.id)
    is_visible = (
        application_id is not None
        or is_in_feed(job, profile)
        or await session.get(JobInvitation, (job.id, viewer.id)) is not None
    )
    if not is_visible:
        raise NotFoundError("job", job_id)
    return JobView(job, measure_distance_km(profile.cell_center, job.cell_center), application_id)


async def is_job_hidden(session: AsyncSession, job: Job, viewer: User) -> bool:
    return (
        job.removed_at is not None
        or not job.owner.is_active
        or await is_pair_blocked(session, viewer.id, job.owner_id)
    )


def is_in_feed(job: Job, profile: ProfessionalProfile) -> bool:
    return (
        profile.user.role == Role.PROFESSIONAL
        and job.effective_status == JobStatus.OPEN
        and measure_reachable_distance_km(profile, job.cell_center) is not None
    )


async def list_owned_jobs(
    session: AsyncSession, owner: User, statuses: list[JobStatus] | None, cursor: str | None
) -> Page[Job]:
    statement = select(Job).where(Job.owner_id == owner.id)
    if statuses:
        statement = statement.where(Job.effective_status.in_(statuses))
    return await fetch_newest_page(session, Job, statement, cursor)


async def count_applicants(
    session: AsyncSession, jobs: Sequence[Job]
) -> dict[UUID, ApplicantCounts]:
    """Return the counts by job id, without withdrawn applications."""
    rows = await session.execute(
        select(Application.job_id, func.count(), func.count().filter(~Application.is_read))
        .where(
            Application.job_id.in_([job.id for job in jobs]),
            Application.status != ApplicationStatus.WITHDRAWN,
        )
        .group_by(Application.job_id)
    )
    return defaultdict(
        ApplicantCounts,
        {
            job_id: ApplicantCounts(total_count, unread_count)
            for job_id, total_count, unread_count in rows
        },
    )
