from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.applications import queries, service
from aangan.applications.responses import fetch_application_response, fetch_application_responses
from aangan.applications.schemas import ApplicationPage, ApplicationRequest, ApplicationResponse
from aangan.auth.dependencies import CurrentProfessional, CurrentUser
from aangan.database import count_by_value
from aangan.dependencies import Session
from aangan.jobs.queries import check_job_owner
from aangan.models import Application, ApplicationStatus, User

router = APIRouter(tags=["applications"])

StatusFilter = Annotated[list[ApplicationStatus] | None, Query()]


async def fetch_application_page(
    session: AsyncSession,
    viewer: User,
    condition: ColumnElement[bool],
    statuses: list[ApplicationStatus] | None,
    cursor: str | None,
) -> ApplicationPage:
    page = await queries.list_applications(session, condition, statuses, cursor)
    return ApplicationPage(
        items=await fetch_application_responses(session, page.items, viewer),
        next_cursor=page.next_cursor,
        status_counts=await count_by_value(session, Application.status, condition),
    )


@router.get("/me/applications")
async def list_own_applications(
    user: CurrentUser, session: Session, status: StatusFilter = None, cursor: str | None = None
) -> ApplicationPage:
    condition = queries.build_applicant_condition(user.id)
    return await fetch_application_page(session, user, condition, status, cursor)


@router.get("/jobs/{id}/applications")
async def list_job_applications(
    id: UUID,
    user: CurrentUser,
    session: Session,
    status: StatusFilter = None,
    cursor: str | None = None,
) -> ApplicationPage:
    await check_job_owner(session, user, id)
    return await fetch_application_page(session, user, Application.job_id == id, status, cursor)


@router.get("/applications/{id}")
async def get_application(id: UUID, user: CurrentUser, session: Session) -> ApplicationResponse:
    application = await queries.get_visible_application(session, user, id)
    return await fetch_application_response(session, application, user)


@router.post("/jobs/{id}/applications", status_code=201)
async def create_application(
    id: UUID, body: ApplicationRequest, user: CurrentProfessional, session: Session
) -> ApplicationResponse:
    application_id = await service.create_application(session, user, id, body.note)
    return await get_application(application_id, user, session)


@router.post("/jobs/{id}/applications/read", status_code=204)
async def mark_applications_read(id: UUID, user: CurrentUser, session: Session) -> None:
    await service.mark_applications_read(session, user, id)


@router.post("/applications/{id}/shortlist")
async def shortlist_application(
    id: UUID, user: CurrentUser, session: Session
) -> ApplicationResponse:
    application = await service.shortlist_application(session, user, id)
    return await fetch_application_response(session, application, user)
