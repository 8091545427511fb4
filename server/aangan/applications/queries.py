"""Loads applications. Only the applicant and the job's owner can see one."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from aangan.errors import ErrorCode, ForbiddenError, NotFoundError
from aangan.jobs.queries import lock_job
from aangan.models import (
    ACTIVE_APPLICATION_STATUSES,
    Application,
    ApplicationStatus,
    Job,
    Role,
    User,
)
from aangan.pagination import Page, fetch_newest_page


def build_pair_condition(user_id: UUID, other_user_id: UUID) -> ColumnElement[bool]:
    """Match either user's applications to the other's jobs. The statement must join `Job`."""
    user_ids = (user_id, other_user_id)
    return Application.professional_id.in_(user_ids) & Job.owner_id.in_(user_ids)


def build_applicant_condition(professional_id: UUID) -> ColumnElement[bool]:
    """Match the applications that their applicant can see: of a removed job, only the hire."""
    is_job_removed = Application.job.has(Job.removed_at.is_not(None))
    is_hired = Application.status == ApplicationStatus.HIRED
    return (Application.professional_id == professional_id) & (is_hired | ~is_job_removed)


def select_applications(condition: ColumnElement[bool]) -> Select[Application]:
    return (
        select(Application)
        .where(condition)
        .options(
            joinedload(Application.job, innerjoin=True),
            joinedload(Application.professional, innerjoin=True),
            selectinload(Application.agreements),
        )
    )


async def get_visible_application(
    session: AsyncSession, viewer: User, application_id: UUID
) -> Application:
    is_visible = build_applicant_condition(viewer.id) | Application.job.has(owner_id=viewer.id)
    statement = select_applications(Application.id == application_id).where(is_visible)
    application = await session.scalar(statement)
    if application is None:
        raise NotFoundError("application", application_id)
    return application


async def lock_application(
    session: AsyncSession, user: User, application_id: UUID, required_party: Role
) -> Application:
    """Lock the application's job, then load the application."""
    job_id = await session.scalar(select(Application.job_id).filter_by(id=application_id))
    if job_id is not None:
        await lock_job(session, job_id)
    application = await get_visible_application(session, user, application_id)
    party = Role.PROFESSIONAL if user.id == application.professional_id else Role.HOMEOWNER
    if party != required_party:
        raise ForbiddenError(
            ErrorCode.WRONG_ROLE,
            f"The caller must be the {required_party} of application {application_id}",
        )
    return application


async def list_applications(
    session: AsyncSession,
    condition: ColumnElement[bool],
    statuses: list[ApplicationStatus] | None,
    cursor: str | None,
) -> Page[Application]:
    statement = select_applications(condition)
    if statuses:
        statement = statement.where(Application.status.in_(statuses))
    return await fetch_newest_page(session, Application, statement, cursor)


async def list_active_applications(session: AsyncSession, job: Job) -> list[Application]:
    applications = await session.scalars(
        select(Application).where(
            Application.job_id == job.id, Application.status.in_(ACTIVE_APPLICATION_STATUSES)
        )
    )
    return list(applications)
